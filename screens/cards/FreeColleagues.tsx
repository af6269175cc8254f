import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { Row } from '@/components/design-system/Row';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { Tag } from '@/components/design-system/Tag';
import { useUser } from '@/contexts/WorkspaceContext';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useColleagues } from '@/hooks/calendar/useColleagues';
import { useWhoIsBusy } from '@/hooks/calendar/useWhoIsBusy';
import { useShareEvent } from '@/hooks/cards/useShareEvent';
import { useStartChat } from '@/hooks/chat/useStartChat';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import type { CalendarEvent } from '@/types/calendar';
import { PersonRow } from '../calendar/PersonRow';

type FreeColleaguesProps = { event: CalendarEvent };

function FreeColleague({ event, person }: FreeColleaguesProps & { person: Person }) {
  const t = useTranslate();
  const startChat = useStartChat();
  const share = useShareEvent(event);
  const asking = useCalendarAction(async () =>
    share({ roomId: await startChat({ memberIds: [person.id] }), askForHelp: true, outsiderIds: [] }),
  );

  const isAsked = event.supportRequested && event.inviteeIds.includes(person.id);
  const trailing = isAsked ? (
    <Tag tone="help" label={t('cards.share.asked')} />
  ) : (
    <Button
      kind="help"
      label={t('cards.share.ask')}
      aria-label={t('cards.share.askNamed', { name: person.displayName })}
      busy={asking.isPending}
      onPress={() => asking.mutate()}
    />
  );
  return <PersonRow person={person} detail={person.title} trailing={trailing} />;
}

/** One tap invites a colleague, and sends them the card in a direct chat. */
export function FreeColleagues({ event }: FreeColleaguesProps) {
  const t = useTranslate();
  const user = useUser();
  const colleagues = useColleagues();
  const busy = useWhoIsBusy(event, event.id);
  const free = colleagues.data?.filter(({ id }) => id !== user.id && busy.get(id) === false) ?? [];
  if (colleagues.isLoading) return <SkeletonRows count={1} />;
  if (busy.size === 0) return null;

  return (
    <>
      <View className="px-4">
        <SectionLabel>{t('cards.share.free')}</SectionLabel>
      </View>
      {free.map((person) => (
        <FreeColleague key={person.id} event={event} person={person} />
      ))}
      {free.length === 0 && <Row label={t('cards.share.nobodyFree')} tone="secondary" />}
    </>
  );
}
