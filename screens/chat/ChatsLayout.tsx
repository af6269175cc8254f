import { Suspense } from 'react';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { SplitStack } from '@/components/SplitStack';
import { RoomList } from './pages';

export function ChatsLayout() {
  const list = (
    <Suspense fallback={<SkeletonRows className="p-4" />}>
      <RoomList />
    </Suspense>
  );
  return <SplitStack list={list} />;
}
