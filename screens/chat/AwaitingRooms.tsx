import { useStore } from 'zustand';
import { ErrorState } from '@/components/design-system/ErrorState';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useWorkspace } from '@/contexts/WorkspaceContext';

/** Stands in until a catch-up has said which rooms there are. */
export function AwaitingRooms() {
  const { sync } = useWorkspace().chat;
  const { error } = useStore(sync.status);
  return error ? <ErrorState error={error} onRetry={() => sync.catchUp()} /> : <SkeletonRows className="p-4" />;
}
