import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/design-system/EmptyState';
import { ErrorState } from '@/components/design-system/ErrorState';
import { LongList } from '@/components/design-system/LongList';
import { GroupedItem } from '@/components/design-system/RowGroup';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { Spinner } from '@/components/design-system/Spinner';
import { useMessageSearch } from '@/hooks/search/useMessageSearch';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import type { Message } from '@/types/chat';
import { HitRow } from './HitRow';

type SearchResultsProps = { query: string; roomId: string | undefined };

export function SearchResults({ query, roomId }: SearchResultsProps) {
  const t = useTranslate();
  const now = useNow();
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const { search, hits } = useMessageSearch(query, roomId);
  const open = (message: Message) => router.push(`/chats/${message.roomId}?seq=${message.seq}`);
  const loadMore = () => void search.fetchNextPage({ cancelRefetch: false });

  if (!hits)
    return search.isError ? (
      <ErrorState error={search.error} onRetry={search.refetch} />
    ) : (
      <SkeletonRows className="px-4" />
    );
  if (hits.length === 0)
    return <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('search.noMatch', { query })} />;

  return (
    <LongList
      data={hits}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === hits.length - 1}>
          <HitRow {...item} query={query} now={now} onPress={() => open(item.message)} />
        </GroupedItem>
      )}
      // The list reports its end again at each redraw, which would repeat a failed request without pause.
      onEndReached={search.hasNextPage && !search.isFetchNextPageError ? loadMore : undefined}
      ListFooterComponent={
        <View className="pt-4">
          {search.isFetchingNextPage ? (
            <Spinner />
          ) : (
            search.isFetchNextPageError && <ErrorState error={search.error} onRetry={loadMore} />
          )}
        </View>
      }
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom }}
    />
  );
}
