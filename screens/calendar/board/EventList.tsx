import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { use, useMemo } from 'react';
import { View } from 'react-native';
import { OccurrenceCard } from '@/components/calendar/OccurrenceCard';
import { AppText } from '@/components/design-system/AppText';
import { EmptyState } from '@/components/design-system/EmptyState';
import { LongList } from '@/components/design-system/LongList';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { Tag } from '@/components/design-system/Tag';
import { groupByDay, type Day } from '@/domain/calendar/days';
import { isAddressed, keyOf } from '@/domain/calendar/paths';
import { colorOf } from '@/hooks/calendar/useCalendarLook';
import { useCalendars } from '@/hooks/calendar/useCalendars';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { dayHeading } from '@/lib/calendar/wording';
import type { Occurrence } from '@/types/calendar';
import { OpenEvent } from './OpenEvent';
import type { BoardViewProps } from './viewProps';

type Line = { day: Day; count: number } | { day: Day; occurrence: Occurrence };

const linesOf = (occurrences: Occurrence[], days: Day[]) =>
  [...groupByDay(occurrences, days)]
    .filter(([, onDay]) => onDay.length > 0)
    .flatMap(([day, onDay]): Line[] => [
      { day, count: onDay.length },
      ...onDay.map((occurrence) => ({ day, occurrence })),
    ]);

export function EventList({ focus, days, occurrences, isComplete, isLoading, onOpen, onCreate }: BoardViewProps) {
  const t = useTranslate();
  const now = useNow();
  const calendars = useCalendars();
  const openEvent = use(OpenEvent);
  const lines = useMemo(() => linesOf(occurrences, days), [occurrences, days]);

  if (lines.length === 0 && isLoading) return <SkeletonRows className="p-4" />;
  if (lines.length === 0 && !isComplete) {
    return (
      <AppText tone="secondary" className="p-6 text-center">
        {t('calendar.notLoaded')}
      </AppText>
    );
  }
  if (lines.length === 0) {
    const action = { icon: Plus, label: t('calendar.addEvent'), onPress: () => onCreate({ day: focus }) };
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('calendar.emptyList.title')}
        message={t('calendar.emptyList.message')}
        action={action}
      />
    );
  }

  const renderLine = (line: Line) =>
    'count' in line ? (
      <View className="flex-row items-center gap-2 py-3">
        <AppText role="heading" aria-level={2} variant="heading" className="shrink">
          {dayHeading(t, line.day, now)}
        </AppText>
        <Tag label={String(line.count)} />
      </View>
    ) : (
      <View className="flex-row gap-3">
        <View className="items-center gap-1 pt-4">
          <View
            className="h-3 w-3 rounded-full"
            style={{ backgroundColor: colorOf(calendars, line.occurrence.calendarId) }}
          />
          <View className="w-0.5 flex-1 bg-inset" />
        </View>
        <View className="flex-1 pb-3">
          <OccurrenceCard
            occurrence={line.occurrence}
            isOpen={isAddressed(line.occurrence, openEvent)}
            onOpen={onOpen}
          />
        </View>
      </View>
    );
  return (
    <LongList
      key={focus}
      data={lines}
      keyExtractor={(line) => ('count' in line ? line.day : `${line.day} ${keyOf(line.occurrence)}`)}
      getItemType={(line) => ('count' in line ? 'day' : 'event')}
      renderItem={({ item }) => <View className="w-full max-w-2xl self-center px-4">{renderLine(item)}</View>}
      contentContainerStyle={{ paddingVertical: 8 }}
    />
  );
}
