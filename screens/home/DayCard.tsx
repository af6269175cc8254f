import { useRouter } from 'expo-router';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { FadedCard } from '@/components/design-system/Card';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { daysTouched, type Day } from '@/domain/calendar/days';
import { eventPath, keyOf } from '@/domain/calendar/paths';
import { isOver, mostPressing } from '@/domain/home';
import { useCalendarLook } from '@/hooks/calendar/useCalendarLook';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { dayHeading, spokenSummary, titleOf } from '@/lib/calendar/wording';
import { classes } from '@/lib/classes';
import { formatDate } from '@/lib/dates';
import type { Translate } from '@/lib/i18n';
import { focusOn } from '@/stores/calendarView';
import type { Occurrence } from '@/types/calendar';
import type { AgendaEntry } from '@/types/home';

const LINE = 'min-h-11 flex-row items-center gap-3 border-t border-inset';

/** An event that began on an earlier day shows its end instead. */
function describeTimeOn(t: Translate, day: Day, occurrence: Occurrence) {
  const { first, last } = daysTouched(occurrence);
  if (occurrence.allDay || (first < day && day < last)) return t('calendar.allDay');
  return first === day ? formatDate(t, occurrence.start, 'time') : `– ${formatDate(t, occurrence.end, 'time')}`;
}

function EventLine({ day, occurrence, now }: { day: Day; occurrence: AgendaEntry; now: number }) {
  const t = useTranslate();
  const openInTab = useOpenInTab();
  const { color, label: calendarName } = useCalendarLook(occurrence.calendarId);
  const isPast = isOver(occurrence, now);
  const summary = spokenSummary(t, occurrence);
  return (
    <Touchable
      label={occurrence.isOwn ? summary : `${summary}, ${calendarName}`}
      onPress={() => openInTab(eventPath(occurrence))}
      className={LINE}
    >
      <AppText variant="detail" weight="semibold" tone="secondary" className="min-w-12">
        {describeTimeOn(t, day, occurrence)}
      </AppText>
      <View className={classes('h-2 w-2 rounded-full', isPast && 'opacity-40')} style={{ backgroundColor: color }} />
      <AppText
        variant={isPast || !occurrence.isOwn ? 'body' : 'label'}
        tone={isPast ? 'secondary' : 'main'}
        numberOfLines={1}
        className="flex-1"
      >
        {titleOf(t, occurrence)}
      </AppText>
      {!occurrence.isOwn && (
        <AppText variant="detail" tone="secondary" numberOfLines={1} className="max-w-[25%]">
          {calendarName}
        </AppText>
      )}
    </Touchable>
  );
}

function LinkLine({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable label={label} onPress={onPress} className={LINE}>
      <AppText variant="label" tone="link">
        {label}
      </AppText>
    </Touchable>
  );
}

export function DayCard({ day, events, now }: { day: Day; events: AgendaEntry[]; now: number }) {
  const t = useTranslate();
  const router = useRouter();
  const openInTab = useOpenInTab();
  const heading = dayHeading(t, day, now);
  const listed = mostPressing(events, now);

  function openCalendar() {
    focusOn(day);
    router.navigate('/calendar');
  }

  return (
    <FadedCard role="group" aria-label={heading} className="py-1.5">
      <Touchable
        label={t('home.day.open', { day: heading })}
        onPress={openCalendar}
        className="min-h-12 flex-row items-center gap-2"
      >
        <Glyph icon={CalendarIcon} tone="link" />
        <AppText variant="heading" className="flex-1">
          {heading}
        </AppText>
        <Glyph icon={ChevronRight} tone="quiet" />
      </Touchable>
      {listed.map((occurrence) => (
        <EventLine key={keyOf(occurrence)} day={day} occurrence={occurrence} now={now} />
      ))}
      {events.length > listed.length && (
        <LinkLine label={t('home.day.more', { count: events.length - listed.length })} onPress={openCalendar} />
      )}
      {events.length === 0 && <LinkLine label={t('home.day.empty')} onPress={() => openInTab('/calendar/new')} />}
    </FadedCard>
  );
}
