import { Button } from '@/components/design-system/Button';
import { Tag } from '@/components/design-system/Tag';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useShareEvent } from '@/hooks/cards/useShareEvent';
import { useStartChat } from '@/hooks/chat/useStartChat';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import type { CalendarEvent } from '@/types/calendar';
import { PersonRow } from '../calendar/PersonRow';

type ColleagueToAskProps = { event: CalendarEvent; person: Person };

/** One tap invites a colleague, and sends them the card in a direct chat. */
export function ColleagueToAsk({ event, person }: ColleagueToAskProps) {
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
