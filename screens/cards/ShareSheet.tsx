import { useState } from 'react';
import { View } from 'react-native';
import { RoomLink } from '@/components/chat/RoomLink';
import { LongList } from '@/components/design-system/LongList';
import { Row } from '@/components/design-system/Row';
import { SearchBox } from '@/components/design-system/SearchBox';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { Sheet } from '@/components/design-system/Sheet';
import { useRoomSearch } from '@/hooks/chat/useRoomSearch';
import { useTranslate } from '@/hooks/useTranslate';
import type { Room } from '@/types/chat';
import { FreeColleagues } from './FreeColleagues';
import { RoomInvitationSheet, type Sharing } from './RoomInvitationSheet';

/** Where an event's card is to go. A request for help can go straight to a colleague who is free. */
export function ShareSheet(sharing: Sharing) {
  const { event, askForHelp, onClose } = sharing;
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Room>();
  const rooms = useRoomSearch(query).filter(({ readOnly }) => !readOnly);
  if (chosen) return <RoomInvitationSheet room={chosen} {...sharing} />;

  const header = (
    <>
      {askForHelp && <FreeColleagues event={event} />}
      <View className="px-4 py-2">
        {askForHelp && <SectionLabel>{t('cards.share.chats')}</SectionLabel>}
        <SearchBox label={t('cards.share.findChat')} value={query} onChangeText={setQuery} />
      </View>
    </>
  );

  return (
    <Sheet holdsList title={t(askForHelp ? 'cards.share.askTitle' : 'cards.share.title')} onClose={onClose}>
      <LongList
        data={rooms}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RoomLink roomId={item.id} onPress={() => setChosen(item)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<Row label={t(query ? 'common.noMatches' : 'clients.noChats')} tone="secondary" />}
      />
    </Sheet>
  );
}
