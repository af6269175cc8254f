import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { View } from 'react-native';
import { shiftDay, type Day } from '@/domain/calendar/days';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import { AppText } from '../design-system/AppText';
import { IconButton } from '../design-system/IconButton';
import { MonthGrid } from './MonthGrid';

type PagedMonthProps = { chosen: Day; onChoose(day: Day): void };

/** A month grid that opens at the chosen day, and is leafed by month or by year. */
export function PagedMonth({ chosen, onChoose }: PagedMonthProps) {
  const t = useTranslate();
  const [month, setMonth] = useState(chosen);
  const leaf = (months: number) => () => setMonth(shiftDay(month, months, 'months'));
  return (
    <View>
      <View className="flex-row items-center px-1.5">
        <IconButton icon={ChevronsLeft} label={t('dates.previousYear')} onPress={leaf(-12)} />
        <IconButton icon={ChevronLeft} label={t('dates.previousMonth')} onPress={leaf(-1)} />
        <AppText aria-live="polite" variant="label" className="flex-1 text-center">
          {formatDate(t, month, 'month')}
        </AppText>
        <IconButton icon={ChevronRight} label={t('dates.nextMonth')} onPress={leaf(1)} />
        <IconButton icon={ChevronsRight} label={t('dates.nextYear')} onPress={leaf(12)} />
      </View>
      <MonthGrid month={month} chosen={chosen} onChoose={onChoose} onTurn={setMonth} />
    </View>
  );
}
