import Paperclip from 'lucide-react-native/icons/paperclip';
import { EmptyState } from '@/components/design-system/EmptyState';
import { ErrorState } from '@/components/design-system/ErrorState';
import { LongList } from '@/components/design-system/LongList';
import { Sheet } from '@/components/design-system/Sheet';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useRoomFiles } from '@/hooks/chat/useRoomFiles';
import { useTranslate } from '@/hooks/useTranslate';
import { MoreMessages } from '../room/ThreadControls';
import { SharedFile } from './SharedFile';

type FilesSheetProps = { roomId: string; onClose(): void };

export function FilesSheet({ roomId, onClose }: FilesSheetProps) {
  const t = useTranslate();
  const { query, messages } = useRoomFiles(roomId);
  const { error, hasNextPage: hasMore } = query;
  const load = () => hasMore && void query.fetchNextPage({ cancelRefetch: false });

  function renderWithoutFiles() {
    if (error) return <ErrorState error={error} onRetry={query.refetch} />;
    if (query.isPending) return <SkeletonRows count={3} className="px-4" />;
    return <EmptyState icon={Paperclip} title={t('chat.files.emptyTitle')} message={t('chat.files.emptyMessage')} />;
  }

  return (
    <Sheet holdsList title={t('chat.files.title')} onClose={onClose}>
      {messages.length === 0 ? (
        renderWithoutFiles()
      ) : (
        <LongList
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SharedFile message={item} />}
          onEndReached={query.isFetchNextPageError ? undefined : load}
          ListFooterComponent={<MoreMessages edge={{ hasMore, error, load }} label={t('common.retry')} />}
        />
      )}
    </Sheet>
  );
}
