import { useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { AnswerButtons } from '@/components/calendar/AnswerButtons';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { Card } from '@/components/design-system/Card';
import { EmptyState } from '@/components/design-system/EmptyState';
import { ScreenBody, ScreenFooter } from '@/components/design-system/Screen';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useTranslate } from '@/hooks/useTranslate';
import { EventSharing } from '../cards/EventSharing';
import { TiedClient } from '../clients/TiedClient';
import { EventActions } from './event/EventActions';
import { EventFacts } from './event/EventFacts';
import { EventPeople } from './event/EventPeople';
import { HelpCard } from './event/HelpCard';
import { LinkedText } from './event/LinkedText';
import { useRoutedEvent } from './event/useRoutedEvent';
import { InnerScreen, WaitingScreen } from './InnerScreen';

export function EventScreen() {
  const t = useTranslate();
  const router = useRouter();
  const { query, event, outline, isGone } = useRoutedEvent();
  const title = t('calendar.event.title');

  if (isGone) {
    const action = { label: t('calendar.event.showCalendar'), onPress: () => router.dismissTo('/calendar') };
    return (
      <InnerScreen title={title}>
        <EmptyState
          icon={CalendarX}
          title={t('calendar.event.gone')}
          message={t('errors.event_not_found')}
          action={action}
        />
      </InnerScreen>
    );
  }
  if (!outline) return <WaitingScreen title={title} query={query} />;

  const retry = <Button kind="link" label={t('common.retry')} onPress={() => void query.refetch()} />;
  const awaitedRest = query.error ? (
    <Banner icon={CloudAlert} message={t('calendar.event.restNeedsNetwork')} action={retry} />
  ) : (
    <SkeletonRows count={1} />
  );
  return (
    <InnerScreen title={title} actions={event?.canEdit && <EventActions event={event} />}>
      <ScreenBody>
        <EventFacts outline={outline} event={event} />
        {event?.canEdit && <EventSharing event={event} />}
        {event?.supportRequested && <HelpCard event={event} />}
        {!!event?.notes && (
          <Card>
            <LinkedText text={event.notes} />
          </Card>
        )}
        {event ? <EventPeople event={event} /> : awaitedRest}
        {event && <TiedClient subject={{ kind: 'event', id: event.id }} readOnly={!event.canEdit} />}
      </ScreenBody>
      {event?.answer && (
        <ScreenFooter>
          <AnswerButtons occurrence={event} />
        </ScreenFooter>
      )}
    </InnerScreen>
  );
}
