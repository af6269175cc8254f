import { KnownContacts } from '@/domain/contacts/KnownContacts';
import type { CardContact } from '@/types/cards';
import type { ContactBook } from '@/types/contacts/contact';
import { useContactBook } from '../contacts/useContactBook';

// All the cards of a thread share one index.
const indexes = new WeakMap<ContactBook, KnownContacts>();

function indexOf(book: ContactBook) {
  const known = indexes.get(book) ?? new KnownContacts(book.region, book.contacts);
  indexes.set(book, known);
  return known;
}

/** Which of the user's contacts a card repeats, by the rule of imports. */
export function useDuplicateOf(card: CardContact) {
  const { data: book, isLoading } = useContactBook();
  return { duplicate: book && indexOf(book).match({ ...card, memo: null }), isLoading };
}
