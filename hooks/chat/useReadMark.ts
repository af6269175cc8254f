import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsInForeground } from '../useIsInForeground';

/** The newest `seq` on screen counts as read only while someone can be looking. */
export function useReadMark(roomId: string, shownSeq: number) {
  const { sync } = useWorkspace().chat;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isFocused && isInForeground) sync.markRead(roomId, shownSeq);
  }, [isFocused, isInForeground, roomId, shownSeq, sync]);
}
