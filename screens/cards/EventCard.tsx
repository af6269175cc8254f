import { useQuery } from '@tanstack/react-query';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { AnswerButtons } from '@/components/calendar/AnswerButtons';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { Touchable } from '@/components/design-system/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { eventPath } from '@/domain/calendar/paths';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { describeHours, spokenSummary, titleOf } from '@/lib/calendar/wording';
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
  const hasMore =
    event.supportRequested || event.answer !== null || event.responses.some(({ answer }) => answer !== 'pending');

  return (
    <>
      <Touchable
        label={spokenSummary(t, event)}
        className="gap-0.5 rounded-card px-4 py-3"
        onPress={() => open(eventPath(event))}
        onLongPress={onLongPress}
      >
        <View className="flex-row items-center gap-1.5">
          <Glyph icon={CalendarIcon} tone="link" size={16} />
          <AppText variant="detail" weight="semibold" tone="link" className="flex-1">
            {formatDate(t, event.start, 'weekdayDate')}
          </AppText>
        </View>
        <AppText variant="control" weight="semibold" numberOfLines={3}>
          {titleOf(t, event)}
        </AppText>
        <AppText variant="detail" tone="secondary" numberOfLines={3}>
          {[describeHours(t, event), event.location].filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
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
