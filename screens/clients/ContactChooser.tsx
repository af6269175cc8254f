import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/design-system/Glyph';
import { LongList } from '@/components/design-system/LongList';
import { Row } from '@/components/design-system/Row';
import { SearchBox } from '@/components/design-system/SearchBox';
import { Sheet } from '@/components/design-system/Sheet';
import { useContactSearch } from '@/hooks/contacts/useContactSearch';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { ContactLink } from './ContactLink';
import { NewContactRow } from './NewContactRow';

type ContactChooserProps = {
  title: string;
  whenNone: string;
  offers?(contact: Contact): boolean;
  /** With it, a name that is typed can become a new contact of this type. */
  newType?: Contact['type'];
  chosenId?: string;
  note?: ReactNode;
  footer?: ReactNode;
  onChoose(contact: Contact): void;
  onClose(): void;
};

export function ContactChooser({
  whenNone,
  offers = () => true,
  newType,
  chosenId,
  note,
  onChoose,
  ...sheet
}: ContactChooserProps) {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const found = useContactSearch(query).filter(offers);
  const name = query.trim();
  const isNew = name !== '' && !found.some((contact) => contact.name.toLowerCase() === name.toLowerCase());

  return (
    <Sheet holdsList {...sheet}>
      <View className="gap-2 px-4 pb-2">
        {note}
        <SearchBox label={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      <LongList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ContactLink
            contact={item}
            trailing={item.id === chosenId && <Glyph icon={Check} tone="link" />}
            onPress={() => onChoose(item)}
          />
        )}
        ListFooterComponent={newType && isNew ? <NewContactRow type={newType} name={name} onAdded={onChoose} /> : null}
        ListEmptyComponent={<Row label={query ? t('common.noMatches') : whenNone} tone="secondary" />}
      />
    </Sheet>
  );
}
