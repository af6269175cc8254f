import { FlashList } from '@shopify/flash-list';
import { useGlobalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/design-system/EmptyState';
import { IconButton } from '@/components/design-system/IconButton';
import { LargeHeader } from '@/components/design-system/LargeHeader';
import { GroupedItem } from '@/components/design-system/RowGroup';
import { SearchBox } from '@/components/design-system/SearchBox';
import { OfflineBanner } from '@/components/OfflineBanner';
import { titleOf } from '@/domain/chat/rooms';
import { containing } from '@/domain/textMatch';
import { useChat } from '@/hooks/chat/useChat';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import type { ChatState } from '@/stores/chat/state';
import { AwaitingRooms } from '../AwaitingRooms';
import { RoomRow } from './RoomRow';

function listedRoomIds(state: ChatState, query: string) {
  const matches = containing(query);
  return Object.values(state.rooms)
    .filter((room) => matches(titleOf(room, state)))
    .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt))
    .map((room) => room.id);
}

export function RoomList() {
  const t = useTranslate();
  const now = useNow();
  const isWide = useIsWide();
  const open = useOpenDetail('/chats');
  const { roomId: openRoomId } = useGlobalSearchParams<{ roomId?: string }>();
  const [query, setQuery] = useState('');
  const roomIds = useChat((state) => listedRoomIds(state, query));
  const isKnown = useChat(({ epoch }) => epoch !== null);
  const newChat = { icon: Plus, label: t('chat.new.title'), onPress: () => open('new') };

  function renderWithoutRooms() {
    if (!isKnown) return <AwaitingRooms />;
    if (query)
      return <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('chat.list.noMatch', { query })} />;
    return (
      <EmptyState
        icon={MessageCircle}
        title={t('chat.list.emptyTitle')}
        message={t('chat.list.emptyMessage')}
        action={newChat}
      />
    );
  }

  function renderRoom({ item: roomId, index }: { item: string; index: number }) {
    const row = <RoomRow roomId={roomId} now={now} isOpen={isWide && roomId === openRoomId} onOpen={open} />;
    if (isWide) return <View className="border-b border-inset">{row}</View>;
    return (
      <GroupedItem isFirst={index === 0} isLast={index === roomIds.length - 1}>
        {row}
      </GroupedItem>
    );
  }

  return (
    <View className={classes('flex-1', isWide && 'bg-card')}>
      <LargeHeader title={t('common.tabs.chats')} actions={<IconButton kind="filled" {...newChat} />}>
        <SearchBox label={t('chat.list.search')} value={query} onChangeText={setQuery} />
      </LargeHeader>
      <OfflineBanner message={t('chat.offline')} />
      {roomIds.length === 0 ? (
        renderWithoutRooms()
      ) : (
        <FlashList
          data={roomIds}
          keyExtractor={(roomId) => roomId}
          renderItem={renderRoom}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: isWide ? 0 : 16 }}
        />
      )}
    </View>
  );
}
