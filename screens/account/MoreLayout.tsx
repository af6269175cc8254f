import { SplitStack } from '@/components/SplitStack';
import { MoreMenu } from './MoreMenu';

export function MoreLayout() {
  return <SplitStack list={<MoreMenu />} />;
}
