import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { SectionLabel } from './SectionLabel';

type GroupedItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card of rows, for a long list that draws its rows one by one. */
export function GroupedItem({ isFirst, isLast, children }: GroupedItemProps) {
  return (
    <View
      className={classes(
        'overflow-hidden bg-card',
        isFirst ? 'rounded-t-card' : 'border-t border-inset',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}

type RowGroupProps = { label?: string; children: ReactNode };

export function RowGroup({ label, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {!!label && <SectionLabel>{label}</SectionLabel>}
      <View className="rounded-card bg-card shadow-resting">
        {rows.map((row, index) => (
          <GroupedItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
            {row}
          </GroupedItem>
        ))}
      </View>
    </View>
  );
}
