import { canBeChoseong, combineCharacter, hasBatchim } from 'es-hangul';
import type { ContactDetails } from '@/types/contacts/details';
import { emailsOf, phonesOf } from './details';

const FINAL_CONSONANTS = 27;
const LOOKS_LIKE_NUMBER = /^[\d\s()+./-]*\d[\d\s()+./-]*$/;

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase();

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

/** A lone consonant stands for any syllable that it begins, and a last syllable may still be short of its final one. */
function patternOf(character: string, index: number, word: string[]) {
  if (canBeChoseong(character))
    return `[${character}${combineCharacter(character, 'ㅏ')}-${combineCharacter(character, 'ㅣ', 'ㅎ')}]`;
  if (index === word.length - 1 && /[가-힣]/.test(character) && !hasBatchim(character))
    return `[${character}-${String.fromCharCode(character.charCodeAt(0) + FINAL_CONSONANTS)}]`;
  return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** A test for what was typed into a search field: all of its words, or its digits as one number. */
export function matching(query: string) {
  const patterns = fold(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => new RegExp([...word].map(patternOf).join('')));
  // Without its leading zero, a long number is also found behind a foreign country code.
  const number = LOOKS_LIKE_NUMBER.test(query) ? digitsOf(query).replace(/^0+(?=\d{6})/, '') : null;
  return ({ words, digits }: Searchable) =>
    (number !== null && digits.includes(number)) || patterns.every((pattern) => pattern.test(words));
}
