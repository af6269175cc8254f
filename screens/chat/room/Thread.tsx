import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Spinner } from '@/components/design-system/Spinner';
import { useUser } from '@/contexts/WorkspaceContext';
import { useUnsent } from '@/hooks/chat/useChat';
import { useOlderMessages } from '@/hooks/chat/useOlderMessages';
import { useReadMark } from '@/hooks/chat/useReadMark';
import { useTranslate } from '@/hooks/useTranslate';
import type { HeldRoom } from '@/stores/chat/heldRoom';
import { MessageRow } from './MessageRow';
import { threadRows, type ThreadRow } from './threadRows';
import { UnsentRow } from './UnsentRow';

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const renderRow = ({ item }: { item: ThreadRow }) =>
  item.kind === 'unsent' ? (
    <UnsentRow unsent={item.unsent} />
  ) : (
    <MessageRow message={item.message} opensDay={item.opensDay} opensRun={item.opensRun} />
  );

type ThreadProps = { room: HeldRoom };

export function Thread({ room }: ThreadProps) {
  const t = useTranslate();
  const userId = useUser().id;
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const unsent = useUnsent(room.id);
  const older = useOlderMessages(room);
  const markShown = useReadMark(room.id);
  const rows = useMemo(() => threadRows(room.thread, unsent, userId), [room.thread, unsent, userId]);

  // Sending takes the writer to the end, however far up they were reading.
  const newestUnsentId = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (newestUnsentId) list.current?.scrollToEnd({ animated: false });
  }, [newestUnsentId]);

  const noteShown = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) =>
      markShown(Math.max(0, ...viewableItems.map(({ item }) => (item?.kind === 'message' ? item.message.seq : 0)))),
    [markShown],
  );

  if (rows.length === 0) {
    return <EmptyState icon={MessageCircle} title={t('chat.room.emptyTitle')} message={t('chat.room.emptyMessage')} />;
  }

  const header = (
    <View className="h-12 items-center justify-center">
      {older.hasOlder &&
        (older.hasFailed ? (
          <Button kind="link" label={t('chat.room.loadEarlier')} onPress={older.load} />
        ) : (
          <Spinner />
        ))}
    </View>
  );

  return (
    <View role="log" aria-label={t('chat.room.thread')} className="flex-1">
      <FlashList
        // The list only anchors to the bottom when it mounts, so it starts anew once the first page has filled it.
        key={older.lacksFirstPage ? 'preview' : 'filled'}
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={<View className="h-3" />}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={older.load}
        onStartReachedThreshold={0.5}
        onViewableItemsChanged={noteShown}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
