import { useMemo } from 'react';
import { sortedByName } from '@/domain/contacts/order';
import { matching, searchableContact } from '@/domain/contacts/search';
import { useContactBook } from './useContactBook';

/** The user's contacts that match, by name. It needs no network. */
export function useContactSearch(query: string) {
  const { contacts, callingCode = '' } = useContactBook().data ?? {};
  const index = useMemo(
    () => sortedByName(contacts ?? []).map((contact) => ({ contact, ...searchableContact(contact, callingCode) })),
    [contacts, callingCode],
  );
  return useMemo(() => index.filter(matching(query)).map(({ contact }) => contact), [index, query]);
}
