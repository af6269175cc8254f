import { SplitStack } from '@/components/SplitStack';
import { RoomList } from './pages';

export function ChatsLayout() {
  return <SplitStack list={<RoomList />} />;
}
