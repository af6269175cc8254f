import { useState } from 'react';
import { View } from 'react-native';
import { RoomLink } from '@/components/chat/RoomLink';
import { LongList } from '@/components/design-system/LongList';
import { Row } from '@/components/design-system/Row';
import { SearchBox } from '@/components/design-system/SearchBox';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { Sheet } from '@/components/design-system/Sheet';
import { useUser } from '@/contexts/WorkspaceContext';
import { usePeopleSearch } from '@/hooks/account/usePeopleSearch';
import { useWhoIsBusy } from '@/hooks/calendar/useWhoIsBusy';
import { useRoomSearch } from '@/hooks/chat/useRoomSearch';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import type { CalendarEvent } from '@/types/calendar';
import type { Room } from '@/types/chat';
import { ColleagueToAsk } from './ColleagueToAsk';
import { RoomInvitationSheet, type Sharing } from './RoomInvitationSheet';

type Heading = 'free' | 'chats' | 'others';
type Entry = Heading | Person | Room;

const section = (heading: Heading, entries: Entry[]) => (entries.length > 0 ? [heading, ...entries] : []);

/** Leaves out only those known to be busy, and the direct chats of those who are listed by name. */
function useWhoToAsk(event: CalendarEvent, query: string, rooms: Room[]) {
  const user = useUser();
  const busy = useWhoIsBusy(event, event.id);
  const { people } = usePeopleSearch(query, { withOutsiders: false });
  const colleagues = people.filter(({ id }) => id !== user.id && !busy.get(id));
  const listedIds = new Set(colleagues.map(({ id }) => id));
  const free = colleagues.filter(({ id }) => busy.has(id));
  const others = colleagues.filter(({ id }) => !busy.has(id));
  const chats = rooms.filter(({ type, memberIds }) => type === 'group' || !memberIds.some((id) => listedIds.has(id)));
  return [...section('free', free), ...section('chats', chats), ...section('others', others)];
}

/** Where an event's card is to go. A request for help can go straight to a colleague. */
export function ShareSheet(sharing: Sharing) {
  const { event, askForHelp, onClose } = sharing;
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Room>();
  const rooms = useRoomSearch(query).filter(({ readOnly }) => !readOnly);
  const whoToAsk = useWhoToAsk(event, query, rooms);
  if (chosen) return <RoomInvitationSheet room={chosen} {...sharing} />;

  function renderEntry({ item }: { item: Entry }) {
    if (typeof item === 'string') {
      return (
        <View className="px-4 pt-2">
          <SectionLabel>{t(`cards.share.${item}`)}</SectionLabel>
        </View>
      );
    }
    if ('email' in item) return <ColleagueToAsk key={item.id} event={event} person={item} />;
    return <RoomLink roomId={item.id} onPress={() => setChosen(item)} />;
  }

  return (
    <Sheet holdsList title={t(askForHelp ? 'cards.share.askTitle' : 'cards.share.title')} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchBox
          label={t(askForHelp ? 'cards.share.findHelp' : 'cards.share.findChat')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <LongList
        data={askForHelp ? whoToAsk : rooms}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        renderItem={renderEntry}
        ListEmptyComponent={<Row label={t(query ? 'common.noMatches' : 'clients.noChats')} tone="secondary" />}
      />
    </Sheet>
  );
}
