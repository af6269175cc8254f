import moment from 'moment';
import { View } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { dayOf, isInMonthOf, weeksOfMonth, type Day } from '@/domain/calendar/days';
import { useWeekStart } from '@/hooks/calendar/useWeekStart';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { weekdayName } from '@/lib/calendar/wording';
import { classes } from '@/lib/classes';
import { formatDate } from '@/lib/dates';
import { AppText, type Tone } from '../design-system/AppText';
import { Touchable } from '../design-system/Touchable';
import { useDayKeys } from './useDayKeys';
import { useMonthSwipe } from './useMonthSwipe';

const DOTS_SHOWN = 3;

export function toneOfDay(day: Day, month: Day): Tone {
  if (!isInMonthOf(day, month)) return 'quiet';
  return moment(day).day() === 0 ? 'bad' : 'main';
}

export function WeekdayHeadings() {
  const t = useTranslate();
  const weekStart = useWeekStart();
  return (
    <View aria-hidden className="flex-row py-1.5">
      {Array.from({ length: 7 }, (_, column) => (
        <AppText
          key={column}
          variant="caption"
          weight="semibold"
          tone="quiet"
          maxFontSizeMultiplier={TEXT_GROWTH.slight}
          className="flex-1 text-center"
        >
          {weekdayName(t, weekStart + column)}
        </AppText>
      ))}
    </View>
  );
}

type MonthGridProps = {
  /** Any day of the month to show. */
  month: Day;
  chosen: Day;
  onChoose(day: Day): void;
  onTurn(month: Day): void;
  /** The colour of each of a day's events. */
  colorsOn?(day: Day): string[];
  /** Leaves out the weeks that only keep every month the same height. */
  isTrimmed?: boolean;
};

export function MonthGrid({ month, chosen, onChoose, onTurn, colorsOn, isTrimmed }: MonthGridProps) {
  const t = useTranslate();
  const today = dayOf(useNow());
  const weeks = weeksOfMonth(month, useWeekStart()).filter(
    (week) => !isTrimmed || week.some((day) => isInMonthOf(day, month)),
  );
  const keys = useDayKeys(isInMonthOf(chosen, month) ? chosen : month);
  const swipe = useMonthSwipe(month, onTurn);

  function renderDay(day: Day) {
    const isChosen = day === chosen;
    const isToday = day === today;
    const colors = colorsOn?.(day) ?? [];
    const count = colors.length > 0 && t('calendar.eventCount', { count: colors.length });
    const usualTone = isToday ? 'link' : toneOfDay(day, month);
    return (
      <Touchable
        key={day}
        {...keys.forDay(day)}
        role="radio"
        aria-checked={isChosen}
        label={[formatDate(t, day, 'longDate'), isToday && t('dates.today'), count].filter(Boolean).join(', ')}
        onPress={() => onChoose(day)}
        className={classes(
          'min-h-11 flex-1 items-center justify-center rounded-cell',
          isChosen ? 'bg-filled' : isToday && 'bg-wash',
        )}
      >
        <AppText
          tone={isChosen ? 'on-filled' : usualTone}
          weight={isChosen || isToday ? 'bold' : 'regular'}
          maxFontSizeMultiplier={TEXT_GROWTH.limited}
        >
          {moment(day).date()}
        </AppText>
        {colorsOn && (
          <View className="h-1.5 flex-row gap-0.5">
            {colors.slice(0, DOTS_SHOWN).map((color, index) => (
              <View
                key={index}
                className="h-1.5 w-1.5 rounded-full bg-on-filled"
                style={isChosen ? undefined : { backgroundColor: color }}
              />
            ))}
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={formatDate(t, month, 'month')}
      className="px-1.5 web:touch-pan-y web:touch-pinch-zoom web:select-none"
      {...keys.forGrid}
      {...swipe}
    >
      <WeekdayHeadings />
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
