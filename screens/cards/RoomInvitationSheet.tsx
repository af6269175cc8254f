import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { Banner } from '@/components/design-system/Banner';
import type { ButtonProps } from '@/components/design-system/Button';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { Sheet } from '@/components/design-system/Sheet';
import { titleOf } from '@/domain/chat/rooms';
import { shortened } from '@/domain/names';
import { useCalendarAction } from '@/hooks/calendar/useCalendarAction';
import { useCalendars } from '@/hooks/calendar/useCalendars';
import { useShareEvent } from '@/hooks/cards/useShareEvent';
import { useViewpoint } from '@/hooks/chat/useChat';
import { useOthersInRoom } from '@/hooks/chat/useOthersInRoom';
import { useOpenInTab } from '@/hooks/useOpenInTab';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import type { CalendarEvent } from '@/types/calendar';
import type { Room } from '@/types/chat';
import { OutsiderRow } from './OutsiderRow';

export type Sharing = { event: CalendarEvent; askForHelp: boolean; onClose(): void };

/** Says whom a card will invite, before it is sent. */
export function RoomInvitationSheet({ event, room, askForHelp, onClose }: Sharing & { room: Room }) {
  const t = useTranslate();
  const open = useOpenInTab();
  const title = titleOf(room, useViewpoint());
  const { colleagues, outsiders } = useOthersInRoom(room.id);
  const isCompanys = useCalendars().some(({ id, scope }) => id === event.calendarId && scope === 'company');
  const offered = isCompanys ? [] : outsiders.filter(({ id }) => !event.inviteeIds.includes(id));
  const [outsiderIds, setOutsiderIds] = useState<string[]>([]);
  const [isWholeSeries, setIsWholeSeries] = useState(false);
  const share = useShareEvent(event);

  const sharing = useCalendarAction(async () => {
    await share({ roomId: room.id, askForHelp, outsiderIds, scope: isWholeSeries ? 'all' : undefined });
    onClose();
    const action = { label: t('cards.share.open'), onPress: () => open(`/chats/${room.id}`) };
    showToast({ tone: 'good', message: t('cards.share.done', { title: shortened(title) }), action });
  });
  const send: ButtonProps = {
    kind: askForHelp ? 'help' : 'filled',
    label: t(askForHelp ? 'cards.share.ask' : 'cards.share.action'),
    busy: sharing.isPending,
    onPress: () => sharing.mutate(),
  };

  return (
    <Sheet title={title} onClose={onClose} footer={<ActionPair onCancel={onClose} action={send} />}>
      <Row
        label={t('cards.share.invites')}
        detail={colleagues.map(({ displayName }) => displayName).join(', ') || t('cards.share.nobodyNew')}
        leading={<IconDisc icon={Users} />}
      />
      {offered.map((person) => (
        <OutsiderRow
          key={person.id}
          person={person}
          checked={outsiderIds.includes(person.id)}
          onChange={(checked) =>
            setOutsiderIds((ids) => (checked ? [...ids, person.id] : ids.filter((id) => id !== person.id)))
          }
        />
      ))}
      {event.repeats && (
        <SwitchRow
          label={t('cards.share.wholeSeries')}
          leading={<IconDisc icon={Repeat} />}
          checked={isWholeSeries}
          onChange={setIsWholeSeries}
        />
      )}
      <View className="px-4 pt-1">
        <Banner icon={Lock} message={t('cards.share.othersSee')} />
      </View>
    </Sheet>
  );
}
