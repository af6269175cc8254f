import { useQuery } from '@tanstack/react-query';
import { useGlobalSearchParams, usePathname, useRouter } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo } from 'react';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { Screen } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useServices } from '@/contexts/ServicesContext';
import { dayOf, timeOn } from '@/domain/calendar/days';
import { usualStartOn } from '@/domain/calendar/draft';
import { eventPath, type EventAddress } from '@/domain/calendar/paths';
import { useCalendars } from '@/hooks/calendar/useCalendars';
import { useOccurrences } from '@/hooks/calendar/useOccurrences';
import { useWeekStart } from '@/hooks/calendar/useWeekStart';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useOpenId } from '@/hooks/useOpenId';
import { useTranslate } from '@/hooks/useTranslate';
import { useCalendarView } from '@/stores/calendarView';
import { BoardHeader } from './BoardHeader';
import { DottedMonth } from './DottedMonth';
import { EventList } from './EventList';
import { NOTHING_OPEN, OpenEvent } from './OpenEvent';
import { daysInView } from './periods';
import { TeamTimeline } from './TeamTimeline';
import { TitledMonth } from './TitledMonth';
import type { Slot } from './viewProps';
import { WeekGrid } from './WeekGrid';

/** The calendar itself, in whichever view is chosen. */
export function Board() {
  const t = useTranslate();
  const router = useRouter();
  const now = useNow();
  const isWide = useIsWide();
  const hasPanelOpen = usePathname() !== '/calendar';
  const eventId = useOpenId('eventId');
  const { at } = useGlobalSearchParams<EventAddress>();
  const openEvent = useMemo(() => (isWide ? { eventId, at } : NOTHING_OPEN), [isWide, eventId, at]);
  const weekStart = useWeekStart();
  const calendars = useCalendars();
  const { view, hiddenIds, focus = dayOf(now) } = useCalendarView();
  const waiting = useQuery(useServices().trpc.events.invitations.queryOptions()).data?.length ?? 0;

  const days = useMemo(() => daysInView(view, focus, weekStart), [view, focus, weekStart]);
  const all = useOccurrences(days[0] ?? focus, days.at(-1) ?? focus);
  // A month does not wait for the few days of its neighbours.
  const ownMonth = useOccurrences(focus, focus);
  const { isComplete, error } = view === 'month' ? ownMonth : all;
  const isLoading = !isComplete && !error;
  const occurrences = useMemo(() => {
    // A month read from disk can still hold the events of a calendar that is no longer shared.
    const shownIds = new Set(calendars.map(({ id }) => id).filter((id) => !hiddenIds.includes(id)));
    // Invitations go with the user's own calendar, wherever their events lie.
    const showsInvitations = shownIds.has(calendars[0]?.id ?? '');
    return all.occurrences.filter(({ calendarId, answer }) => shownIds.has(calendarId) || (answer && showsInvitations));
  }, [all.occurrences, calendars, hiddenIds]);

  const show = (path: string) => (hasPanelOpen ? router.replace(path) : router.navigate(path));
  function create({ day, minute, inviteeId }: Slot) {
    const start = minute === undefined ? usualStartOn(day, now) : timeOn(day, minute);
    show(`/calendar/new?start=${start}${inviteeId ? `&invite=${inviteeId}` : ''}`);
  }

  const Shown = { month: isWide ? TitledMonth : DottedMonth, week: WeekGrid, list: EventList, timeline: TeamTimeline }[
    view
  ];
  return (
    <Screen>
      <BoardHeader
        view={view}
        focus={focus}
        days={days}
        isLoading={isLoading}
        onCreate={() => create({ day: focus })}
        onShowCalendars={() => show('/calendar/calendars')}
      />
      {error ? (
        <Banner
          flush
          tone="bad"
          icon={CloudAlert}
          message={t.failure(error)}
          action={<Button kind="link" label={t('common.retry')} onPress={all.retry} />}
        />
      ) : (
        <OfflineBanner />
      )}
      {waiting > 0 && (
        <Banner
          flush
          tone="link"
          icon={Inbox}
          message={t('calendar.invitations.waiting', { count: waiting })}
          action={
            <Button kind="link" label={t('calendar.invitations.show')} onPress={() => show('/calendar/invitations')} />
          }
        />
      )}
      <OpenEvent value={openEvent}>
        <Shown
          focus={focus}
          days={days}
          occurrences={occurrences}
          isComplete={isComplete}
          isLoading={isLoading}
          onOpen={(occurrence) => show(eventPath(occurrence))}
          onCreate={create}
        />
      </OpenEvent>
    </Screen>
  );
}
