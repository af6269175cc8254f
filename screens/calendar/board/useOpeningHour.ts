import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { dayOf, minuteOfDay, type Day } from '@/domain/calendar/days';
import { useNow } from '@/hooks/useNow';

const MORNING = 7.75;
const EVENING = 19;
const HOURS_AHEAD = 2;

type Hours = {
  axis: 'x' | 'y';
  days: Day[];
  hourSize: number;
  /** How much of the scroll view its pinned headings take. */
  headingSize: number;
};

/** Props for a scroll view of hours. It opens in the morning, or as much later as shows what comes next today. */
export function useOpeningHour({ axis, days, hourSize, headingSize }: Hours) {
  const now = useNow();
  const ref = useRef<ScrollView>(null);
  const progress = useRef({ viewSize: 0, hasContent: false, hasOpened: false });

  function note(news: Partial<typeof progress.current>) {
    const { viewSize, hasContent, hasOpened } = Object.assign(progress.current, news);
    // A screen that lies behind another has no size yet.
    if (hasOpened || !hasContent || viewSize === 0) return;
    progress.current.hasOpened = true;

    const lastNeeded = days.includes(dayOf(now)) ? Math.min(minuteOfDay(now) / 60 + HOURS_AHEAD, EVENING) : 0;
    const offset = Math.max(MORNING * hourSize, lastNeeded * hourSize + headingSize - viewSize);
    ref.current?.scrollTo({ [axis]: offset, animated: false });
  }

  return {
    ref,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      note({ viewSize: axis === 'x' ? layout.width : layout.height }),
    onContentSizeChange: (width: number) => note({ hasContent: width > 0 }),
  };
}
