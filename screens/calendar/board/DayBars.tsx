import type { Placed } from '@/domain/calendar/layout';
import { keyOf } from '@/domain/calendar/paths';
import type { Occurrence } from '@/types/calendar';
import { EventBlock, percent } from './EventBlock';
import type { ViewActions } from './viewProps';

export const BAR_HEIGHT = 24;

type DayBarsProps = Pick<ViewActions, 'onOpen'> & { bars: Placed<Occurrence>[]; top?: number; withTime?: boolean };

/** Events as bars across the seven columns of their parent. */
export function DayBars({ bars, top = 0, withTime = true, onOpen }: DayBarsProps) {
  return bars.map(({ event, from, to, track }) => (
    <EventBlock
      key={keyOf(event)}
      withTime={withTime}
      occurrence={event}
      frame={{
        top: top + track * BAR_HEIGHT,
        height: BAR_HEIGHT,
        left: percent(from / 7),
        width: percent((to - from) / 7),
      }}
      onOpen={onOpen}
    />
  ));
}
