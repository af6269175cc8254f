import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { View } from 'react-native';
import { OccurrenceCard } from '@/components/calendar/OccurrenceCard';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { Card } from '@/components/design-system/Card';
import { LongList } from '@/components/design-system/LongList';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { MonthGrid } from '@/components/pickers/MonthGrid';
import { groupByDay } from '@/domain/calendar/days';
import { keyOf } from '@/domain/calendar/paths';
import { colorOf } from '@/hooks/calendar/useCalendarLook';
import { useCalendars } from '@/hooks/calendar/useCalendars';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import { focusOn } from '@/stores/calendarView';
import type { BoardViewProps } from './viewProps';

/** A phone's month: a dot for each event, and the chosen day's events below. Pressing that day again adds one. */
export function DottedMonth({ focus, days, occurrences, isComplete, isLoading, onOpen, onCreate }: BoardViewProps) {
  const t = useTranslate();
  const calendars = useCalendars();
  const byDay = useMemo(() => groupByDay(occurrences, days), [occurrences, days]);

  const grid = (
    <>
      <View className="bg-card pb-2 pt-1">
        <MonthGrid
          isTrimmed
          month={focus}
          chosen={focus}
          onChoose={(day) => (day === focus ? onCreate({ day }) : focusOn(day))}
          onTurn={focusOn}
          colorsOn={(day) => (byDay.get(day) ?? []).map(({ calendarId }) => colorOf(calendars, calendarId))}
        />
      </View>
      <View className="px-4 pt-4">
        <SectionLabel>{formatDate(t, focus, 'longDay')}</SectionLabel>
      </View>
    </>
  );
  const nothing = (
    <Card className="mx-4 mb-4 items-center pb-2">
      <AppText tone="secondary">{t('calendar.emptyDay')}</AppText>
      <Button kind="link" icon={Plus} label={t('calendar.addEvent')} onPress={() => onCreate({ day: focus })} />
    </Card>
  );
  const awaited = isLoading ? (
    <SkeletonRows count={2} className="px-4" />
  ) : (
    <AppText tone="secondary" className="px-5 pb-4">
      {t('calendar.notLoaded')}
    </AppText>
  );
  return (
    <LongList
      data={byDay.get(focus)}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View className="px-4 pb-3">
          <OccurrenceCard occurrence={item} onOpen={onOpen} />
        </View>
      )}
      ListHeaderComponent={grid}
      ListEmptyComponent={isComplete ? nothing : awaited}
    />
  );
}
