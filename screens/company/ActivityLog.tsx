import { useInfiniteQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { EmptyState } from '@/components/design-system/EmptyState';
import { ErrorState } from '@/components/design-system/ErrorState';
import { IconDisc } from '@/components/design-system/IconDisc';
import { LongList } from '@/components/design-system/LongList';
import { GroupedItem } from '@/components/design-system/RowGroup';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import type { LoggedAct } from '@/types/company';

/** Unlike a `Row`, it cuts nothing short: what was done comes after the name, and is told nowhere else. */
function ActRow({ act: { kind, actorName, personName, successorName, count, emails, at } }: { act: LoggedAct }) {
  const t = useTranslate();
  const names = { actor: actorName, person: personName ?? '', successor: successorName ?? '' };
  const isExport = kind === 'contactsExported' || kind === 'calendarExported';
  return (
    <View className="flex-row gap-3 px-4 py-3">
      {isExport ? <IconDisc icon={Download} tone="caution" /> : <IconDisc icon={Shield} />}
      <View className="flex-1">
        <AppText variant="label">{t(`admin.log.acts.${kind}`, { ...names, count: count ?? 0 })}</AppText>
        {emails.length > 0 && <AppText variant="detail">{emails.join(', ')}</AppText>}
        <AppText variant="detail" tone="secondary">
          {`${formatDate(t, at, 'fullDate')} · ${formatDate(t, at, 'time')}`}
        </AppText>
      </View>
    </View>
  );
}

export function ActivityLog() {
  const t = useTranslate();
  const { trpc } = useServices();
  const log = useInfiniteQuery(
    trpc.company.log.infiniteQueryOptions({}, { getNextPageParam: (page) => page.nextCursor }),
  );
  const acts = log.data?.pages.flatMap(({ items }) => items) ?? [];

  if (log.isLoadingError) return <ErrorState error={log.error} onRetry={log.refetch} />;
  if (log.isSuccess && acts.length === 0) {
    return <EmptyState icon={ScrollText} title={t('admin.log.empty')} message={t('admin.log.emptyDetail')} />;
  }
  return (
    <View className="w-full max-w-2xl flex-1 self-center">
      <LongList
        // No entry takes the focus, so the keyboard scrolls the list itself.
        tabIndex={0}
        data={acts}
        keyExtractor={({ id }) => String(id)}
        onEndReached={() =>
          log.hasNextPage && !log.isFetchNextPageError && void log.fetchNextPage({ cancelRefetch: false })
        }
        contentContainerStyle={{ padding: 16 }}
        ListEmptyComponent={<SkeletonRows />}
        ListFooterComponent={
          log.isFetchNextPageError ? <ErrorState error={log.error} onRetry={log.fetchNextPage} /> : null
        }
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === acts.length - 1}>
            <ActRow act={item} />
          </GroupedItem>
        )}
      />
    </View>
  );
}
