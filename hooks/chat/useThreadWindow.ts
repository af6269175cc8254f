import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { LIMITS } from '@/constants/limits';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { runAround, type HeldRoom } from '@/stores/chat/heldRoom';
import { useIsOffline } from '../useIsOffline';

const PAGE = LIMITS.messagesPerPage;

export type ThreadEdge = { hasMore: boolean; error: unknown; load(): void };

function usePageBefore(roomId: string) {
  const { sync } = useWorkspace().chat;
  return useMutation({ mutationFn: (seq: number) => sync.loadBefore(roomId, seq) });
}

function edgeOf(pages: ReturnType<typeof usePageBefore>, hasMore: boolean, beforeSeq: number): ThreadEdge {
  return { hasMore, error: pages.error, load: () => hasMore && !pages.isPending && pages.mutate(beforeSeq) };
}

/** The unbroken run of messages to show: the one around `aroundSeq`, or else the newest. It grows at either edge. */
export function useThreadWindow({ id, thread, apart, sinceSeq, lastSeq }: HeldRoom, aroundSeq: number | undefined) {
  const { sync } = useWorkspace().chat;
  useEffect(() => sync.view(id), [sync, id]);

  const isOffline = useIsOffline();
  const olderPages = usePageBefore(id);
  const newerPages = usePageBefore(id);
  const centre = Math.min(aroundSeq ?? lastSeq, lastSeq);
  const messages = useMemo(() => runAround({ thread, apart }, centre), [thread, apart, centre]);
  const oldestSeq = messages[0]?.seq ?? centre + 1;
  const newestSeq = messages.at(-1)?.seq ?? centre;

  const firstPageEnd = Math.min(centre + PAGE / 2, lastSeq);
  const lacksFirstPage = newestSeq < firstPageEnd || oldestSeq > Math.max(sinceSeq, firstPageEnd - PAGE) + 1;
  const { mutate: loadBefore } = olderPages;
  useEffect(() => {
    if (lacksFirstPage) loadBefore(firstPageEnd + 1);
  }, [lacksFirstPage, firstPageEnd, isOffline, loadBefore]);

  return {
    messages,
    lacksFirstPage,
    older: edgeOf(olderPages, oldestSeq > sinceSeq + 1, lacksFirstPage ? firstPageEnd + 1 : oldestSeq),
    newer: edgeOf(newerPages, newestSeq < lastSeq, newestSeq + PAGE + 1),
  };
}
