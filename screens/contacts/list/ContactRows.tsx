import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { LongList } from '@/components/design-system/LongList';
import { GroupedItem } from '@/components/design-system/RowGroup';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { sectionOf } from '@/domain/contacts/order';
import type { Contact } from '@/types/contacts/contact';
import { ContactRow } from './ContactRow';

// Each key of a search redraws the rows beyond the screen too, and the usual margin holds more than the screen does.
const DRAW_DISTANCE = 150;

type ContactRowsProps = {
  contacts: Contact[];
  /** The list goes back to its top when this changes. */
  filterKey: string;
  header: ReactElement | null;
  /** The contact that is showing beside the list. */
  openId: string | undefined;
  selectedIds: Set<string> | null;
  onOpen(id: string): void;
  onToggle(id: string): void;
};

/** Sorted contacts under their initials. */
export function ContactRows({ contacts, filterKey, header, openId, selectedIds, ...handlers }: ContactRowsProps) {
  const list = useRef<FlashListRef<Contact>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  function renderContact({ item, index }: { item: Contact; index: number }) {
    const section = sectionOf(item.name);
    const differs = (other: Contact | undefined) => !other || sectionOf(other.name) !== section;
    const isFirst = differs(contacts[index - 1]);
    return (
      <>
        {isFirst && (
          <View className="pt-3">
            <SectionLabel>{section}</SectionLabel>
          </View>
        )}
        <GroupedItem isFirst={isFirst} isLast={differs(contacts[index + 1])}>
          <ContactRow contact={item} isOpen={item.id === openId} isSelected={selectedIds?.has(item.id)} {...handlers} />
        </GroupedItem>
      </>
    );
  }

  return (
    <LongList
      ref={list}
      data={contacts}
      keyExtractor={({ id }) => id}
      renderItem={renderContact}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      contentContainerStyle={{ padding: 16, paddingTop: 0 }}
    />
  );
}
