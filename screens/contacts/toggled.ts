export function toggled<Item>(items: Iterable<Item> | null, item: Item) {
  const next = new Set(items);
  if (!next.delete(item)) next.add(item);
  return next;
}
