import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/design-system/Chip';
import { SearchBox } from '@/components/design-system/SearchBox';
import { matching, searchable } from '@/domain/contacts/search';
import { useContactBook } from '@/hooks/contacts/useContactBook';
import { useTranslate } from '@/hooks/useTranslate';
import type { PreviewRow } from '@/types/contacts/files';

const KINDS = ['new', 'duplicate', 'problem'] as const;
type Kind = (typeof KINDS)[number];

export function kindOf({ problem, duplicate }: PreviewRow): Kind {
  if (problem) return 'problem';
  return duplicate ? 'duplicate' : 'new';
}

/** A picker's search field and chips, and the rows that they leave. */
export function useRowFilters(rows: PreviewRow[]) {
  const t = useTranslate();
  const callingCode = useContactBook().data?.callingCode;
  const [query, setQuery] = useState('');
  const [chosenKind, setChosenKind] = useState<Kind | null>(null);

  const index = useMemo(
    () => rows.map((row) => ({ row, ...searchable([row.name, row.orgName, ...row.emails], row.phones, callingCode) })),
    [rows, callingCode],
  );
  const tallies = useMemo(
    () =>
      KINDS.map((kind) => ({ kind, count: rows.filter((row) => kindOf(row) === kind).length })).filter(
        ({ count }) => count > 0,
      ),
    [rows],
  );
  const shown = useMemo(() => {
    const found = index.filter(matching(query)).map(({ row }) => row);
    return chosenKind ? found.filter((row) => kindOf(row) === chosenKind) : found;
  }, [index, query, chosenKind]);

  const controls = (
    <>
      <SearchBox label={t('contacts.picker.search', { count: rows.length })} value={query} onChangeText={setQuery} />
      <View className="-my-1.5 flex-row flex-wrap gap-x-2">
        {tallies.map(({ kind, count }) => (
          <Chip
            key={kind}
            role="checkbox"
            aria-checked={kind === chosenKind}
            label={t(`contacts.picker.tally.${kind}`, { count })}
            chosen={kind === chosenKind}
            onPress={() => setChosenKind(kind === chosenKind ? null : kind)}
          />
        ))}
      </View>
    </>
  );
  return { shown, controls };
}
