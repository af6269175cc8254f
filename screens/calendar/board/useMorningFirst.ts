import { useRef } from 'react';
import type { ScrollView } from 'react-native';

const FIRST_HOUR_IN_VIEW = 7.75;

/** Props for a scroll view of a day's hours, which make it open at the start of the working day. */
export function useMorningFirst(axis: 'x' | 'y', hourSize: number) {
  const ref = useRef<ScrollView>(null);
  const hasOpened = useRef(false);

  function onContentSizeChange(width: number) {
    // A screen that lies behind another has no size yet.
    if (hasOpened.current || width === 0) return;
    hasOpened.current = true;
    ref.current?.scrollTo({ [axis]: FIRST_HOUR_IN_VIEW * hourSize, animated: false });
  }
  return { ref, onContentSizeChange };
}
