import { useQuery } from '@tanstack/react-query';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { AnswerButtons } from '@/components/calendar/AnswerButtons';
import { AppText } from '@/components/design-system/AppText';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useServices } from '@/contexts/ServicesContext';
import { eventPath } from '@/domain/calendar/paths';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { describeHours, titleOf } from '@/lib/calendar/wording';
import { formatDate } from '@/lib/dates';
import type { CalendarEvent } from '@/types/calendar';
import type { EventCardRequest } from '@/types/cards';
import { HelpCard } from '../calendar/event/HelpCard';

function Answers({ event: { responses, people } }: { event: CalendarEvent }) {
  const t = useTranslate();
  return (['accepted', 'declined'] as const).map((answer) => {
    const names = people
      .filter(({ id }) => responses.some((response) => response.userId === id && response.answer === answer))
      .map(({ displayName }) => displayName)
      .join(', ');
    return (
      names !== '' && (
        <AppText key={answer} variant="detail" tone="secondary" numberOfLines={2}>
          {t(`cards.event.${answer}`, { names })}
        </AppText>
      )
    );
  });
}

/** An event as it is now, and as this reader may see it. */
export function EventCard({ onLongPress, ...request }: EventCardRequest & { onLongPress?(): void }) {
  const t = useTranslate();
  const open = useOpenInTab();
  const { data: card, error, refetch } = useQuery(useServices().trpc.cards.event.queryOptions(request));

  if (!card) {
    if (!error) return <SkeletonRows count={1} />;
    return (
      <Row
        label={t('common.loadFailed')}
        detail={t('common.retry')}
        leading={<IconDisc icon={CloudAlert} />}
        trailing={null}
        onPress={() => void refetch()}
      />
    );
  }
  if (card.state !== 'open') {
    const icon = card.state === 'cancelled' ? CalendarX : Lock;
    return (
      <Row
        label={t(`cards.event.${card.state}`)}
        tone="secondary"
        leading={<IconDisc icon={icon} tone="secondary" />}
      />
    );
  }

  const { event, isInvitedToAll } = card;
  const scope = isInvitedToAll ? undefined : 'this';
  const facts = [formatDate(t, event.start, 'weekdayDate'), describeHours(t, event), event.location];
  const hasMore =
    event.supportRequested || event.answer !== null || event.responses.some(({ answer }) => answer !== 'pending');

  return (
    <>
      <Row
        label={titleOf(t, event)}
        detail={facts.filter(Boolean).join('\n')}
        leading={<IconDisc icon={CalendarIcon} />}
        className="rounded-card"
        onPress={() => open(eventPath(event))}
        onLongPress={onLongPress}
      />
      {hasMore && (
        <View className="gap-2 px-3 pb-3">
          {event.supportRequested && <HelpCard event={event} scope={scope} />}
          <Answers event={event} />
          {event.answer && <AnswerButtons occurrence={event} scope={scope} />}
        </View>
      )}
    </>
  );
}
