import type { Page } from '@/types/fields';

/** For rows that were read with a limit of `size + 1`: the extra one only tells that another page follows. */
export function cutPage<Item>(found: Item[], size: number, cursorAfter: (last: Item) => string): Page<Item> {
  const items = found.slice(0, size);
  const last = items.at(-1);
  return { items, nextCursor: last && found.length > size ? cursorAfter(last) : null };
}
