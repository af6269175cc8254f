import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/design-system/AppText';
import { LongList } from '@/components/design-system/LongList';
import { GroupedItem } from '@/components/design-system/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';

const COLUMN = 'w-full max-w-2xl self-center px-4';

type ColumnListProps<Item> = {
  header: ReactNode;
  items: Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
};

/** A long card of rows at a readable width, below a header that scrolls with it. */
export function ColumnList<Item>({ header, items, keyOf, renderRow }: ColumnListProps<Item>) {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  return (
    <LongList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View className={COLUMN}>
          <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </GroupedItem>
        </View>
      )}
      ListHeaderComponent={<View className={classes(COLUMN, 'gap-3 pb-3')}>{header}</View>}
      ListEmptyComponent={
        <AppText tone="secondary" className="p-6 text-center">
          {t('common.noMatches')}
        </AppText>
      }
      contentContainerStyle={{ paddingTop: 16, paddingBottom: 16 + bottom }}
    />
  );
}
