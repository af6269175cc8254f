import { useDeferredValue, useMemo } from 'react';
import { sortedByName } from '@/domain/contacts/order';
import { matching, searchableContact } from '@/domain/contacts/search';
import { useContactBook } from './useContactBook';

/** The user's contacts that match, by name. It needs no network. */
export function useContactSearch(query: string) {
  const { contacts, callingCode = '' } = useContactBook().data ?? {};
  const sorted = useMemo(() => sortedByName(contacts ?? []), [contacts]);
  // The list is drawn first, and the index is ready before the first key.
  const needsIndex = useDeferredValue(true, false) || query !== '';
  const index = useMemo(
    () => (needsIndex ? sorted.map((contact) => ({ contact, ...searchableContact(contact, callingCode) })) : []),
    [needsIndex, sorted, callingCode],
  );
  return useMemo(
    () => (query ? index.filter(matching(query)).map(({ contact }) => contact) : sorted),
    [index, query, sorted],
  );
}
