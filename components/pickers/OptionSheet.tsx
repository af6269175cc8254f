import { useState } from 'react';
import { View } from 'react-native';
import { LongList } from '@/components/design-system/LongList';
import { containing } from '@/domain/textMatch';
import { useTranslate } from '@/hooks/useTranslate';
import { RadioRow } from '../design-system/ChoiceRows';
import { Row, type RowProps } from '../design-system/Row';
import { SearchBox } from '../design-system/SearchBox';
import type { Option } from '../design-system/Segments';
import { Sheet } from '../design-system/Sheet';

const SEARCHABLE_FROM = 12;
const ROWS_ABOVE_CHOSEN = 3;

type ListedOption<Value> = Option<Value> & Pick<RowProps, 'detail' | 'leading'>;

export type OptionSheetProps<Value> = {
  title: string;
  options: ListedOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  onClose(): void;
};

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const t = useTranslate();
  const [query, setQuery] = useState('');

  const rowFor = (option: ListedOption<Value>) => (
    <RadioRow
      label={option.label}
      detail={option.detail}
      leading={option.leading}
      checked={option.value === value}
      onChange={() => {
        onChange(option.value);
        onClose();
      }}
    />
  );

  if (options.length < SEARCHABLE_FROM) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.map((option) => (
          <View key={option.value}>{rowFor(option)}</View>
        ))}
      </Sheet>
    );
  }

  const matches = containing(query);
  const firstInView = query ? 0 : options.findIndex((option) => option.value === value) - ROWS_ABOVE_CHOSEN;
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchBox label={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      <LongList
        key={query}
        initialScrollIndex={Math.max(firstInView, 0)}
        data={options.filter((option) => matches(option.label, option.detail))}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => rowFor(item)}
        ListEmptyComponent={<Row label={t('common.noMatches')} tone="secondary" />}
      />
    </Sheet>
  );
}
