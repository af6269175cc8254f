import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/design-system/EmptyState';
import { ErrorState } from '@/components/design-system/ErrorState';
import { LongList } from '@/components/design-system/LongList';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useUnsent } from '@/hooks/chat/useChat';
import { useFirstNewSeq } from '@/hooks/chat/useFirstNewSeq';
import { useReadMark } from '@/hooks/chat/useReadMark';
import { useThreadWindow } from '@/hooks/chat/useThreadWindow';
import { useTranslate } from '@/hooks/useTranslate';
import type { HeldRoom } from '@/stores/chat/heldRoom';
import { MessageRow } from '../message/MessageRow';
import { UnsentRow } from '../message/UnsentRow';
import { JumpButton, MoreMessages } from './ThreadControls';
import { seqUnderNewLine, threadRows, type ThreadRow } from './threadRows';
import { RoomForTypingLine } from './TypingLine';
import { useGrowthAtEnd } from './useGrowthAtEnd';
import type { ThreadTarget } from './useThreadTarget';

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
const ROWS_ABOVE_TARGET = 1;
/** With more messages than this below the screen, there is a button to the end. */
const FAR_FROM_END = 3;

const renderRow = ({ item }: { item: ThreadRow }) =>
  item.kind === 'unsent' ? <UnsentRow unsent={item.unsent} opensRun={item.opensRun} /> : <MessageRow {...item.place} />;

/** The newest `seq` on screen now, and the oldest that has been. */
function useShownSeqs() {
  const [shown, setShown] = useState<{ newest: number; oldestEver: number } | null>(null);
  const noteShown = useCallback(({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) => {
    const seqs = viewableItems.flatMap(({ item }) => (item?.kind === 'message' ? item.place.message.seq : []));
    if (seqs.length === 0) return;
    setShown((before) => ({
      newest: Math.max(...seqs),
      oldestEver: Math.min(before?.oldestEver ?? Infinity, ...seqs),
    }));
  }, []);
  return { shown, noteShown };
}

type ThreadProps = { room: HeldRoom; target: ThreadTarget; onJump(seq?: number): void };

export function Thread({ room, target, onJump }: ThreadProps) {
  const t = useTranslate();
  const { userId, chat } = useWorkspace();
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const targetSeq = target.seq !== undefined && target.seq > room.sinceSeq ? target.seq : undefined;
  const { messages, isCut, lacksFirstPage, older, newer } = useThreadWindow(room, targetSeq, target.visit);
  const unsent = useUnsent(room.id);
  const firstNewSeq = useFirstNewSeq(room);
  const { shown, noteShown } = useShownSeqs();
  const reachesEnd = !newer.hasMore;
  const rows = useMemo(
    () => threadRows(messages, reachesEnd ? unsent : [], { userId, firstNewSeq, targetSeq }),
    [messages, reachesEnd, unsent, userId, firstNewSeq, targetSeq],
  );
  useReadMark(room.id, shown?.newest ?? 0);

  const goToEnd = () =>
    targetSeq === undefined && reachesEnd ? list.current?.scrollToEnd({ animated: false }) : onJump();

  // Sending takes the writer to the end, however far up they were reading.
  const followOwn = useEffectEvent((roomId: string) => roomId === room.id && goToEnd());
  useEffect(() => chat.queue.queued.listen((roomId) => followOwn(roomId)), [chat]);

  const isFarFromEnd = shown !== null && room.lastSeq - shown.newest > FAR_FROM_END;
  const stayAtEnd = () => targetSeq === undefined && list.current?.scrollToEnd({ animated: false });
  // The keyboard or a growing composer must not cover the message that was last in view.
  const keepEndInView = () => shown?.newest === room.lastSeq && stayAtEnd();
  // Nor must a card push it out by growing as it loads, which can be before the list has reported it as shown.
  const growth = useGrowthAtEnd(() => !isFarFromEnd && stayAtEnd());

  if (rows.length === 0) {
    if (!lacksFirstPage)
      return (
        <EmptyState icon={MessageCircle} title={t('chat.room.emptyTitle')} message={t('chat.room.emptyMessage')} />
      );
    return older.error ? (
      <ErrorState error={older.error} onRetry={older.load} />
    ) : (
      <SkeletonRows count={3} className="flex-1 p-4" />
    );
  }

  const targetIndex = messages.findIndex(({ seq }) => seq === targetSeq);
  const awaitsTarget = targetSeq !== undefined && targetIndex < 0 && !isCut;
  return (
    <View role="log" aria-label={t('chat.room.thread')} onLayout={keepEndInView} className="flex-1">
      <LongList
        // The list only finds its place when it mounts, so it starts anew at a jump, and once the first page has filled it.
        key={`${target.visit} ${lacksFirstPage} ${awaitsTarget}`}
        ref={list}
        {...growth}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        initialScrollIndex={targetIndex < 0 ? undefined : Math.max(0, targetIndex - ROWS_ABOVE_TARGET)}
        ListHeaderComponent={
          <>
            {/* A short list is pushed up by its footer's height, which would hide half of the button. */}
            {lacksFirstPage && <RoomForTypingLine />}
            <MoreMessages edge={older} label={t('chat.room.loadEarlier')} />
          </>
        }
        ListFooterComponent={
          reachesEnd ? <RoomForTypingLine /> : <MoreMessages edge={newer} label={t('chat.room.loadLater')} />
        }
        maintainVisibleContentPosition={reachesEnd ? FROM_THE_BOTTOM : undefined}
        onStartReached={older.load}
        onStartReachedThreshold={0.5}
        onEndReached={newer.load}
        onViewableItemsChanged={noteShown}
        keyboardDismissMode="interactive"
      />
      {/* After a failure it would cover the button that loads the earlier messages. */}
      {shown && !older.error && firstNewSeq !== null && seqUnderNewLine(rows, firstNewSeq) < shown.oldestEver && (
        <JumpButton at="top" icon={ArrowUp} label={t('chat.room.jumpToUnread')} onPress={() => onJump(firstNewSeq)} />
      )}
      {isFarFromEnd && (
        <JumpButton at="bottom" icon={ArrowDown} label={t('chat.room.jumpToLatest')} onPress={goToEnd} />
      )}
    </View>
  );
}
