import { useLayoutEffect, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

/** The index of each cell that stands in its place. */
const placed = new WeakMap<Element, number>();

function takePlace(cell: Element, index: number) {
  const cells = [...(cell.parentElement?.children ?? [])].filter((other) => other === cell || placed.has(other));
  const follower = cells.find((other) => (placed.get(other) ?? index) > index);
  placed.set(cell, index);
  if (cells[cells.indexOf(cell) + 1] === follower) return;

  const focused = cell.querySelector<HTMLElement>(':focus');
  cell.parentElement?.insertBefore(cell, follower ?? null);
  focused?.focus({ preventScroll: true });
}

type ListCellProps = ViewProps & { index: number; ref: RefObject<View | null> };

/**
 * The list draws a reused cell somewhere else but leaves it where it was in the document, which is the order that Tab,
 * a screen reader and a selection follow. React never reorders these cells, so each can move itself.
 */
export function ListCell({ index, ref, ...props }: ListCellProps) {
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!(cell instanceof Element)) return;
    takePlace(cell, index);
    return () => void placed.delete(cell);
  }, [index, ref]);

  return <View ref={ref} {...props} />;
}
