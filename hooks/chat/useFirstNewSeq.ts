import { useState } from 'react';
import type { Room } from '@/types/chat';
import { useIsInForeground } from '../useIsInForeground';

/** Where the messages begin that the user had not read when they came. It stays put while they read on. */
export function useFirstNewSeq({ unreadCount, readSeq }: Room) {
  const [firstNewSeq, setFirstNewSeq] = useState(unreadCount > 0 ? readSeq + 1 : null);
  // One message that arrives before their eyes is not something that they missed.
  const hasMissedSome = unreadCount > (useIsInForeground() ? 1 : 0);
  if (firstNewSeq === null && hasMissedSome) setFirstNewSeq(readSeq + 1);
  return firstNewSeq;
}
