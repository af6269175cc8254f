import { useState, type ReactElement } from 'react';
import { Button } from '@/components/design-system/Button';
import { RowGroup } from '@/components/design-system/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';

const SHOWN = { atFirst: 3, perStep: 20 };

type FoundGroupProps<Item> = {
  kind: 'colleagues' | 'contacts' | 'rooms' | 'events' | 'files' | 'messages';
  items: Item[] | undefined;
  /** Leads to a screen that lists them all. Without it, the rest show in place. */
  onShowAll?(): void;
  children(item: Item): ReactElement;
};

export function FoundGroup<Item>({ kind, items = [], onShowAll, children }: FoundGroupProps<Item>) {
  const t = useTranslate();
  const [limit, setLimit] = useState(SHOWN.atFirst);
  const showMore = () => (onShowAll ? onShowAll() : setLimit(limit + SHOWN.perStep));

  return (
    <RowGroup label={t(`search.one.kinds.${kind}`)}>
      {items.slice(0, limit).map(children)}
      {items.length > limit && <Button kind="link" label={t('search.one.more')} onPress={showMore} />}
    </RowGroup>
  );
}
