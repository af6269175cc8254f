import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Touchable } from '@/components/design-system/Touchable';
import { TEXT_GROWTH } from '@/constants/tokens';
import { useWeekStart } from '@/hooks/calendar/useWeekStart';
import { useTranslate } from '@/hooks/useTranslate';
import { weekdayName } from '@/lib/calendar/wording';
import { classes } from '@/lib/classes';

type WeekdayChoiceProps = { chosen: number[]; onChange(chosen: number[]): void };

/** A week on one line. Its last chosen day stays chosen. */
export function WeekdayChoice({ chosen, onChange }: WeekdayChoiceProps) {
  const t = useTranslate();
  const weekStart = useWeekStart();

  function renderWeekday(weekday: number) {
    const isChosen = chosen.includes(weekday);
    const toggled = isChosen ? chosen.filter((each) => each !== weekday) : [...chosen, weekday].sort();
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isChosen}
        label={weekdayName(t, weekday, 'longWeekday')}
        onPress={() => toggled.length > 0 && onChange(toggled)}
        className={classes(
          'min-h-11 flex-1 items-center justify-center rounded-cell',
          isChosen ? 'bg-filled' : 'bg-inset',
        )}
      >
        <AppText
          variant="detail"
          weight="semibold"
          tone={isChosen ? 'on-filled' : 'secondary'}
          maxFontSizeMultiplier={TEXT_GROWTH.slight}
        >
          {weekdayName(t, weekday)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View className="flex-row gap-1">
      {Array.from({ length: 7 }, (_, column) => renderWeekday((weekStart + column) % 7))}
    </View>
  );
}
