import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ListCell } from './ListCell';

// Otherwise a list follows its first row in view, wherever a filter or a new order takes that.
const FIXED_POSITION = { disabled: true };

type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** Draws only the rows in view, and reuses them as it scrolls. */
export function LongList<Item>(props: LongListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_POSITION}
      {...props}
    />
  );
}
