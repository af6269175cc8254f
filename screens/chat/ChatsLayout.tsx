import { SplitStack } from '@/components/SplitStack';
import { RoomList } from './list/RoomList';

export function ChatsLayout() {
  return <SplitStack list={<RoomList />} />;
}
