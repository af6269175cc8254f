import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { View } from 'react-native';
import { ArrowKeys } from '@/components/design-system/ArrowKeys';
import { EmptyState } from '@/components/design-system/EmptyState';
import { IconButton } from '@/components/design-system/IconButton';
import { LargeHeader } from '@/components/design-system/LargeHeader';
import { LongList } from '@/components/design-system/LongList';
import { GroupedItem } from '@/components/design-system/RowGroup';
import { SearchBox } from '@/components/design-system/SearchBox';
import { OfflineBanner } from '@/components/OfflineBanner';
import { latestFirst, titleOf } from '@/domain/chat/rooms';
import { containing } from '@/domain/textMatch';
import { useChat } from '@/hooks/chat/useChat';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useOpenId } from '@/hooks/useOpenId';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import type { HeldRoom } from '@/stores/chat/heldRoom';
import type { ChatState } from '@/stores/chat/state';
import { AwaitingRooms } from '../AwaitingRooms';
import { RoomItem, RoomItemMenu } from './RoomItem';
import { StrandedMessages } from './StrandedMessages';

function listedRooms(state: ChatState, query: string) {
  const matches = containing(query);
  return Object.values(state.rooms)
    .filter((room) => room.hiddenAtSeq !== room.lastSeq && matches(titleOf(room, state)))
    .sort((a, b) => Number(b.pinned) - Number(a.pinned) || latestFirst(a, b));
}

export function RoomList() {
  const t = useTranslate();
  const now = useNow();
  const isWide = useIsWide();
  const open = useOpenDetail('/chats');
  const openRoomId = useOpenId('roomId');
  const [query, setQuery] = useState('');
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [menuRoomId, setMenuRoomId] = useState<string | null>(null);
  const rooms = useChat((state) => listedRooms(state, query));
  const menuRoom = rooms.find(({ id }) => id === menuRoomId);
  const isOpen = ({ id }: HeldRoom) => isWide && id === openRoomId;
  const isKnown = useChat(({ epoch }) => epoch !== null);
  const newChat = { icon: Plus, label: t('chat.new.title'), onPress: () => open('new') };
  const searchMessages = {
    icon: TextSearch,
    label: t('search.title'),
    onPress: () => open(`search?${new URLSearchParams({ q: query })}`),
  };

  function renderWithoutRooms() {
    if (!isKnown) return <AwaitingRooms />;
    if (query)
      return (
        <EmptyState
          icon={SearchX}
          title={t('common.noMatches')}
          message={t('chat.list.noMatch', { query })}
          action={searchMessages}
        />
      );
    return (
      <EmptyState
        icon={MessageCircle}
        title={t('chat.list.emptyTitle')}
        message={t('chat.list.emptyMessage')}
        action={newChat}
      />
    );
  }

  function renderRoom({ item: room, index }: { item: HeldRoom; index: number }) {
    const row = (
      <RoomItem
        room={room}
        now={now}
        isOpen={isOpen(room)}
        isSwiped={room.id === swipedId}
        onOpen={open}
        onMenu={setMenuRoomId}
        onSwipe={setSwipedId}
      />
    );
    if (isWide) return <View className="border-b border-inset">{row}</View>;
    return (
      <GroupedItem isFirst={index === 0} isLast={index === rooms.length - 1}>
        {row}
      </GroupedItem>
    );
  }

  return (
    <View className={classes('flex-1', isWide && 'bg-card')}>
      <LargeHeader
        title={t('common.tabs.chats')}
        actions={
          <>
            <IconButton kind="inset" {...searchMessages} />
            <IconButton kind="filled" {...newChat} />
          </>
        }
      >
        <SearchBox label={t('chat.list.search')} value={query} onChangeText={setQuery} />
      </LargeHeader>
      <OfflineBanner message={t('chat.offline')} />
      <StrandedMessages onOpen={open} />
      {rooms.length === 0 ? (
        renderWithoutRooms()
      ) : (
        <ArrowKeys>
          <LongList
            data={rooms}
            keyExtractor={({ id }) => id}
            onScrollBeginDrag={() => setSwipedId(null)}
            renderItem={renderRoom}
            contentContainerStyle={{ padding: isWide ? 0 : 16 }}
          />
        </ArrowKeys>
      )}
      {menuRoom && <RoomItemMenu room={menuRoom} isOpen={isOpen(menuRoom)} onClose={() => setMenuRoomId(null)} />}
    </View>
  );
}
