import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

/** Where the thread opens: at a message, or else at its end. `visit` rises with each jump, even to the same place. */
export type ThreadTarget = { seq?: number; visit: number };

const toSeq = (text = '') => (/^\d{1,9}$/.test(text) ? Number(text) : undefined);

/** Follows the address's `?seq=`, and jumps made within the thread. */
export function useThreadTarget() {
  const router = useRouter();
  const linkedSeq = toSeq(useLocalSearchParams<{ seq?: string }>().seq);
  const [followedSeq, setFollowedSeq] = useState(linkedSeq);
  const [target, setTarget] = useState<ThreadTarget>({ seq: linkedSeq, visit: 0 });
  const jumpTo = useCallback((seq?: number) => setTarget(({ visit }) => ({ seq, visit: visit + 1 })), []);

  if (linkedSeq !== followedSeq) {
    setFollowedSeq(linkedSeq);
    if (linkedSeq !== undefined) jumpTo(linkedSeq);
  }

  // Once the user has moved on, the address lets go, so that the same link works again.
  const hasMovedOn = linkedSeq !== undefined && linkedSeq !== target.seq;
  useEffect(() => {
    if (hasMovedOn) router.setParams({ seq: undefined });
  }, [hasMovedOn, router]);

  return { target, jumpTo };
}
