import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { LIMITS } from '@/constants/limits';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { runAround, type HeldRoom } from '@/stores/chat/heldRoom';
import { useIsOffline } from '../useIsOffline';

const PAGE = LIMITS.messagesPerPage;
const LONGEST_RUN = 400;

export type ThreadEdge = { hasMore: boolean; error: unknown; load(): void };

function usePageBefore(roomId: string) {
  const { sync } = useWorkspace().chat;
  return useMutation({ mutationFn: (seq: number) => sync.loadBefore(roomId, seq) });
}

/**
 * The unbroken run of messages to show: at each visit the one around `aroundSeq`, or else the newest. It grows at the
 * edge that the reader reaches and, once it is long, lets go of what is far from there.
 */
export function useThreadWindow(
  { id, thread, apart, sinceSeq, lastSeq }: HeldRoom,
  aroundSeq: number | undefined,
  visit: number,
) {
  const { sync } = useWorkspace().chat;
  useEffect(() => sync.view(id), [sync, id]);

  const isOffline = useIsOffline();
  const olderPages = usePageBefore(id);
  const newerPages = usePageBefore(id);
  const [cut, setCut] = useState<{ visit: number; aroundSeq?: number }>();
  const isCut = cut?.visit === visit;
  const centre = Math.min((isCut ? cut.aroundSeq : aroundSeq) ?? lastSeq, lastSeq);
  useEffect(() => cut && sync.shedAround(id, cut.aroundSeq), [sync, id, cut]);
  const messages = useMemo(() => runAround({ thread, apart }, centre), [thread, apart, centre]);
  const oldestSeq = messages[0]?.seq ?? centre + 1;
  const newestSeq = messages.at(-1)?.seq ?? centre;

  const firstPageEnd = Math.min(centre + PAGE / 2, lastSeq);
  const lacksFirstPage = isCut
    ? messages.length < PAGE / 2
    : newestSeq < firstPageEnd || oldestSeq > Math.max(sinceSeq, firstPageEnd - PAGE) + 1;
  const { mutate: loadBefore } = olderPages;
  useEffect(() => {
    if (lacksFirstPage) loadBefore(firstPageEnd + 1);
  }, [lacksFirstPage, firstPageEnd, isOffline, loadBefore]);

  function edgeAt(seq: number, pages: typeof olderPages, hasMore: boolean, beforeSeq: number): ThreadEdge {
    function load() {
      if (messages.length > LONGEST_RUN) setCut({ visit, aroundSeq: seq < lastSeq ? seq : undefined });
      if (hasMore && !pages.isPending) pages.mutate(beforeSeq);
    }
    return { hasMore, error: pages.error, load };
  }

  return {
    messages,
    isCut,
    lacksFirstPage,
    older: edgeAt(oldestSeq, olderPages, oldestSeq > sinceSeq + 1, lacksFirstPage ? firstPageEnd + 1 : oldestSeq),
    newer: edgeAt(newestSeq, newerPages, newestSeq < lastSeq, newestSeq + PAGE + 1),
  };
}
