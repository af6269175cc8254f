import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import moment from 'moment';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStore } from 'zustand';
import { AppText } from '@/components/design-system/AppText';
import { Banner } from '@/components/design-system/Banner';
import { Touchable } from '@/components/design-system/Touchable';
import { DAY } from '@/constants/time';
import { dayOf, groupByDay, HOURS, minuteOfDay, type Day } from '@/domain/calendar/days';
import { placeAcrossDays, placeInDay, type Placed } from '@/domain/calendar/layout';
import { keyOf } from '@/domain/calendar/paths';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { formatDate } from '@/lib/dates';
import { listFrom } from '@/stores/calendarView';
import type { Occurrence } from '@/types/calendar';
import { BAR_HEIGHT, DayBars } from './DayBars';
import { EventBlock, percent } from './EventBlock';
import { EventsOutOfView } from './EventsOutOfView';
import { useOpeningHour } from './useOpeningHour';
import { pressedMinute, type BoardViewProps, type ViewActions } from './viewProps';

const HOUR_HEIGHT = 52;
const HEADING_HEIGHT = 64;
const LEAST_MINUTES = 30;
const BARS_IN_VIEW = 3.5;
const FANNED_SPREAD = 0.25;

const heightOf = (minutes: number) => (minutes / 60) * HOUR_HEIGHT;
const fillsADay = ({ allDay, start, end }: Occurrence) => allDay || Date.parse(end) - Date.parse(start) >= DAY;

/** Half of a phone's column holds no word, so there events lie over each other wherever that hides no title. */
function shapeOf({ from, to, track, tracks, stagger }: Placed<Occurrence>, isWide: boolean) {
  const isFanned = !isWide && stagger >= LEAST_MINUTES;
  const left = (track / tracks) * (isFanned ? FANNED_SPREAD : 1);
  const width = isFanned ? 1 - left : 1 / tracks;
  return {
    frame: { top: heightOf(from), height: heightOf(to - from), left: percent(left), width: percent(width) },
    isSideways: !isWide && !isFanned,
  };
}

type ColumnHeadingProps = { day: Day; isToday: boolean };

function ColumnHeading({ day, isToday }: ColumnHeadingProps) {
  const t = useTranslate();
  const tone = isToday ? 'on-filled' : 'main';
  return (
    <Touchable
      label={formatDate(t, day, 'longDay')}
      onPress={() => listFrom(day)}
      className={classes('mx-px flex-1 items-center rounded-control py-1', isToday ? 'bg-filled' : 'bg-page')}
    >
      <AppText variant="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.2}>
        {formatDate(t, day, 'shortWeekday')}
      </AppText>
      <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.2}>
        {moment(day).date()}
      </AppText>
    </Touchable>
  );
}

type HoursColumnProps = ViewActions & { day: Day; blocks: Placed<Occurrence>[]; now: number };

function HoursColumn({ day, blocks, now, onOpen, onCreate }: HoursColumnProps) {
  const t = useTranslate();
  const isWide = useIsWide();
  return (
    <View className="flex-1 border-l border-inset">
      <Touchable
        label={t('calendar.newEventOn', { day: formatDate(t, day, 'longDay') })}
        onPress={(press) => onCreate({ day, minute: pressedMinute(press, 'Y', HOUR_HEIGHT) })}
        className="flex-1"
      />
      {blocks.map((block) => (
        <EventBlock key={keyOf(block.event)} occurrence={block.event} {...shapeOf(block, isWide)} onOpen={onOpen} />
      ))}
      {day === dayOf(now) && (
        <View
          testID="now"
          className="pointer-events-none absolute h-0.5 w-full bg-filled-bad"
          style={{ top: heightOf(minuteOfDay(now)) }}
        />
      )}
    </View>
  );
}

export function WeekGrid({ days, occurrences, isComplete, onOpen, onCreate }: BoardViewProps) {
  const t = useTranslate();
  const now = useNow();
  const opening = useOpeningHour({ axis: 'y', days, hourSize: HOUR_HEIGHT, headingSize: HEADING_HEIGHT });
  const { bars, columns } = useMemo(() => {
    const shorter = occurrences.filter((occurrence) => !fillsADay(occurrence));
    return {
      bars: placeAcrossDays(occurrences.filter(fillsADay), days),
      columns: [...groupByDay(shorter, days)].map(([day, onDay]) => ({
        day,
        blocks: placeInDay(onDay, day, LEAST_MINUTES),
      })),
    };
  }, [occurrences, days]);
  const barTracks = Math.max(0, ...bars.map(({ tracks }) => tracks));
  const tops = columns.flatMap(({ blocks }) => blocks.map(({ from }) => heightOf(from)));
  const isEmpty = isComplete && bars.length === 0 && tops.length === 0;
  const [scrolled] = useState(() => createStore(() => 0));

  const headings = (
    <View className="gap-1 border-b border-inset bg-card pb-0.5 pl-11 pt-2">
      <View className="flex-row">
        {days.map((day) => (
          <ColumnHeading key={day} day={day} isToday={day === dayOf(now)} />
        ))}
      </View>
      <ScrollView nestedScrollEnabled style={{ maxHeight: BARS_IN_VIEW * BAR_HEIGHT }}>
        <View style={{ height: barTracks * BAR_HEIGHT }}>
          <DayBars bars={bars} onOpen={onOpen} />
        </View>
      </ScrollView>
    </View>
  );
  return (
    <View className="flex-1 bg-card">
      {/* The headings scroll with the hours, so that a scroll bar narrows both alike. */}
      <ScrollView
        {...opening}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => scrolled.setState(nativeEvent.contentOffset.y)}
        stickyHeaderIndices={[0]}
        contentContainerClassName="pr-1"
      >
        <View>{headings}</View>
        <View>
          {HOURS.map((hour) => (
            <View key={hour} aria-hidden className="flex-row" style={{ height: HOUR_HEIGHT }}>
              <AppText
                variant="caption"
                tone="quiet"
                maxFontSizeMultiplier={1.1}
                className="-mt-2 w-11 pr-1.5 text-right"
              >
                {hour > 0 && formatDate(t, moment.utc(0).hour(hour), 'time')}
              </AppText>
              <View className="flex-1 border-b border-inset" />
            </View>
          ))}
          <View className="absolute inset-0 left-11 flex-row">
            {columns.map(({ day, blocks }) => (
              <HoursColumn key={day} day={day} blocks={blocks} now={now} onOpen={onOpen} onCreate={onCreate} />
            ))}
          </View>
        </View>
      </ScrollView>
      <EventsOutOfView
        axis="y"
        starts={tops}
        headingSize={HEADING_HEIGHT + Math.min(barTracks, BARS_IN_VIEW) * BAR_HEIGHT}
        scrolled={scrolled}
        onScrollTo={(y) => opening.ref.current?.scrollTo({ y })}
      />
      {isEmpty && <Banner flush icon={CalendarPlus} message={t('calendar.emptyWeek')} />}
    </View>
  );
}
