import type { ContactDetails } from '@/types/contacts/details';
import { fold, wordPatternsOf } from '../textMatch';
import { emailsOf, phonesOf } from './details';

const LOOKS_LIKE_NUMBER = /^[\d\s()+./-]*\d[\d\s()+./-]*$/;

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** What a search looks through. Make it once for each contact, not at each key. */
type Searchable = { words: string; digits: string };

/** A number of the company's own region is found with its country code and without. */
function spellingsOf(phone: string, callingCode: string) {
  const digits = digitsOf(phone);
  const isInternational = phone.includes('+');
  if (isInternational && !digits.startsWith(callingCode)) return digits;
  const national = digits.slice(isInternational ? callingCode.length : 0).replace(/^0/, '');
  return `${callingCode}${national} 0${national}`;
}

export const searchable = (words: (string | null)[], phones: string[] = [], callingCode = ''): Searchable => ({
  words: fold(words.join('\n')),
  digits: phones.map((phone) => spellingsOf(phone, callingCode)).join(' '),
});

export function searchableContact(contact: ContactDetails, callingCode: string): Searchable {
  const { name, orgName, title, representative, businessNumber } = contact;
  const found = searchable(
    [name, orgName, title, representative, ...emailsOf(contact)],
    phonesOf(contact),
    callingCode,
  );
  return { ...found, digits: `${found.digits} ${businessNumber ?? ''}` };
}

/** A test for what was typed into a search field: all of its words, or its digits as one number. */
export function matching(query: string) {
  const patterns = wordPatternsOf(query);
  // Without its leading zero, a long number is also found behind a foreign country code.
  const number = LOOKS_LIKE_NUMBER.test(query) ? digitsOf(query).replace(/^0+(?=\d{6})/, '') : null;
  return ({ words, digits }: Searchable) =>
    (number !== null && digits.includes(number)) || patterns.every((pattern) => pattern.test(words));
}
