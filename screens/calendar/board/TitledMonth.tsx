import moment from 'moment';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Touchable } from '@/components/design-system/Touchable';
import { toneOfDay, WeekdayHeadings } from '@/components/pickers/MonthGrid';
import { useDayKeys } from '@/components/pickers/useDayKeys';
import { dayOf, isInMonthOf, type Day } from '@/domain/calendar/days';
import { placeAcrossDays } from '@/domain/calendar/layout';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { formatDate } from '@/lib/dates';
import { listFrom } from '@/stores/calendarView';
import { BAR_HEIGHT, DayBars } from './DayBars';
import type { BoardViewProps } from './viewProps';

const DATE_HEIGHT = 26;
const LEAST_WEEK_HEIGHT = DATE_HEIGHT + 2 * BAR_HEIGHT + 2;
// In a narrower day, an event's time would leave no room for its title.
const ROOMY_DAY_WIDTH = 100;

/** A wide screen's month, with each event's title in its days. */
export function TitledMonth({ focus, days, occurrences, onOpen, onCreate }: BoardViewProps) {
  const t = useTranslate();
  const today = dayOf(useNow());
  const keys = useDayKeys(focus);
  const [{ width, height }, setSize] = useState({ width: Infinity, height: 0 });
  const isRoomy = width / 7 >= ROOMY_DAY_WIDTH;
  const weeks = useMemo(
    () =>
      Array.from({ length: days.length / 7 }, (_, index) => days.slice(7 * index, 7 * index + 7))
        .filter((week) => week.some((day) => isInMonthOf(day, focus)))
        .map((week) => ({ week, bars: placeAcrossDays(occurrences, week) })),
    [days, focus, occurrences],
  );
  const weekHeight = Math.max(Math.floor(height / weeks.length), LEAST_WEEK_HEIGHT);
  const tracksShown = Math.floor((weekHeight - DATE_HEIGHT) / BAR_HEIGHT);

  function renderDay(day: Day, hidden: number) {
    const name = formatDate(t, day, 'longDay');
    const more = t('calendar.moreEvents', { count: hidden });
    return (
      <View key={day} className="flex-1 border-r border-inset">
        <Touchable
          {...keys.forDay(day)}
          label={t('calendar.newEventOn', { day: name })}
          onPress={() => onCreate({ day })}
          className="flex-1 items-start px-1 py-0.5 web:hover:bg-card-fade"
        >
          <View
            className={classes(
              'h-[22px] min-w-[22px] items-center justify-center rounded-full',
              day === today && 'bg-filled',
            )}
          >
            <AppText variant="detail" weight="semibold" tone={day === today ? 'on-filled' : toneOfDay(day, focus)}>
              {moment(day).date()}
            </AppText>
          </View>
        </Touchable>
        {hidden > 0 && (
          <Touchable
            label={`${more}, ${name}`}
            onPress={() => listFrom(day)}
            className="absolute left-7 right-0 items-end p-1.5"
          >
            <AppText variant="tag" tone="link" numberOfLines={1}>
              {isRoomy ? more : `+${hidden}`}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View className="flex-1 bg-card" {...keys.forGrid}>
      <WeekdayHeadings />
      <ScrollView onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {weeks.map(({ week, bars }) => {
          const overflow = bars.filter(({ track }) => track >= tracksShown);
          const hiddenIn = (column: number) => overflow.filter(({ from, to }) => from <= column && column < to).length;
          return (
            <View key={week[0]} className="flex-row border-t border-inset" style={{ height: weekHeight }}>
              {week.map((day, column) => renderDay(day, hiddenIn(column)))}
              <DayBars
                bars={bars.filter(({ track }) => track < tracksShown)}
                top={DATE_HEIGHT}
                withTime={isRoomy}
                onOpen={onOpen}
              />
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}
