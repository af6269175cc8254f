import type { CardContact } from '@/types/cards';
import { fieldsOf, type ContactField } from '@/types/contacts/details';
import { BLANK_DETAILS } from './contacts/details';

export type CardField = Exclude<ContactField, 'name' | 'memo'>;

/** What a card can show beside the name: the filled fields of the contact's type, and never the memo. */
export const cardFieldsOf = (contact: CardContact) =>
  fieldsOf(contact.type)
    .filter((field) => field !== 'name' && field !== 'memo')
    .filter((field) => contact[field]?.length);

/** The contact with these fields, and all others blank. */
export function cardOf(contact: CardContact, fields = cardFieldsOf(contact)): CardContact {
  const { memo: _memo, ...blank } = BLANK_DETAILS;
  const chosen = Object.fromEntries(fields.map((field) => [field, contact[field]]));
  return { ...blank, ...chosen, type: contact.type, name: contact.name };
}
