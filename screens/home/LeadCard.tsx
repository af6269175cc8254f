import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnswerButtons, HelpButton } from '@/components/calendar/AnswerButtons';
import { AppText } from '@/components/design-system/AppText';
import { FadedCard } from '@/components/design-system/Card';
import { Touchable } from '@/components/design-system/Touchable';
import { PersonAvatar } from '@/components/PersonAvatar';
import { dayOf, daysTouched, instantsOf } from '@/domain/calendar/days';
import { eventPath, keyOf } from '@/domain/calendar/paths';
import { nextEvent, openRequests } from '@/domain/home';
import { usePerson } from '@/hooks/chat/useChat';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { dayHeading, spokenSummary, titleOf } from '@/lib/calendar/wording';
import { formatDate } from '@/lib/dates';
import type { Translate } from '@/lib/i18n';
import type { Occurrence, OpenInvitation } from '@/types/calendar';
import type { Agenda } from '@/types/home';

function describeStart(t: Translate, occurrence: Occurrence, now: number) {
  const { first } = daysTouched(occurrence);
  if (occurrence.allDay) return dayHeading(t, first, now);
  const time = formatDate(t, occurrence.start, 'time');
  return first === dayOf(now) ? time : `${dayHeading(t, first, now)} · ${time}`;
}

type EventCardProps = { caption: string; occurrence: Occurrence; now: number; children?: ReactNode };

function EventCard({ caption, occurrence, now, children }: EventCardProps) {
  const t = useTranslate();
  const openInTab = useOpenInTab();
  return (
    <FadedCard className="gap-3">
      <Touchable
        label={`${caption}: ${spokenSummary(t, occurrence)}`}
        onPress={() => openInTab(eventPath(occurrence))}
        className="gap-1.5"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="section" tone="secondary">
            {caption}
          </AppText>
          <AppText variant="label" tone="link">
            {describeStart(t, occurrence, now)}
          </AppText>
        </View>
        <AppText variant="lead" numberOfLines={2}>
          {titleOf(t, occurrence)}
        </AppText>
        {!!occurrence.location && (
          <AppText tone="secondary" numberOfLines={1}>
            {occurrence.location}
          </AppText>
        )}
      </Touchable>
      {children}
    </FadedCard>
  );
}

function RequestCard({ request, now }: { request: OpenInvitation; now: number }) {
  const t = useTranslate();
  const { inviterId, inviterName, supportRequested, scope } = request;
  const inviter = usePerson(inviterId) ?? { id: inviterId, displayName: inviterName, photoUrl: null };
  const caption = t(supportRequested ? 'calendar.help.wanted' : 'calendar.event.invitation');
  return (
    <EventCard caption={caption} occurrence={request} now={now}>
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={inviter} size={32} />
        <AppText tone="secondary" numberOfLines={2} className="flex-1">
          {inviterName}
        </AppText>
        {supportRequested && <HelpButton occurrence={request} isHelping={false} />}
      </View>
      {!supportRequested && <AnswerButtons occurrence={request} scope={scope} />}
    </EventCard>
  );
}

/** An open help request or invitation, else the next event. */
export function LeadCard({ agenda, now }: { agenda: Agenda; now: number }) {
  const t = useTranslate();
  const [request] = openRequests(agenda, now);
  if (request) return <RequestCard key={keyOf(request)} request={request} now={now} />;

  const next = nextEvent(agenda, now);
  if (!next) return null;
  const hasBegun = instantsOf(next).from <= now;
  return <EventCard caption={t(hasBegun ? 'home.lead.now' : 'home.lead.next')} occurrence={next} now={now} />;
}
