import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsInForeground } from '../useIsInForeground';

/** Returns a function that takes the newest `seq` on screen. It counts as read only while someone can be looking. */
export function useReadMark(roomId: string) {
  const { sync } = useWorkspace().chat;
  const [shownSeq, setShownSeq] = useState(0);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isFocused && isInForeground) sync.markRead(roomId, shownSeq);
  }, [isFocused, isInForeground, roomId, shownSeq, sync]);

  return setShownSeq;
}
