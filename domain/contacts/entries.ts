import type { ContactDetails, ContactType } from '@/types/contacts/details';
import type { ColumnRole, Entry } from '@/types/contacts/files';

export const FAX = /fax|팩스/i;

export const HANGUL = /[가-힣]/;
const HANGUL_OR_HANJA = /^[가-힣\u4E00-\u9FFF\s]+$/;

const TYPE_WORDS: [RegExp, ContactType][] = [
  [/^(individual ?business|개인 ?사업자)$/i, 'individualBusiness'],
  [/^(corporation|법인( ?사업자)?)$/i, 'corporation'],
  [/^(person|개인)$/i, 'person'],
];
const SOME_BUSINESS = /^(company|org|business)$/i;

// The middle two digits of a Korean business number are 81 to 88 for a corporation.
const SOLE_TRADERS_NUMBER = /^\d{3}[\s-]?(?!8[1-8])\d{2}[\s-]?\d{5}$/;

// A cell that was wrapped by hand, or pasted from a web page.
const LAYOUT_SPACE = /[\r\n\u00A0]+/g;

const cleaned = (values: string[] = []) => values.map((value) => value.trim().normalize('NFC')).filter(Boolean);

function nameFromParts(family: string | null, given: string | null, middle: string | null) {
  // A column headed "Name" beside "Last name" may hold either the given name or the whole one.
  if (family && !middle && given?.endsWith(` ${family}`)) return given;
  const familyFirst = [family, middle, given].join('');
  return HANGUL_OR_HANJA.test(familyFirst) ? familyFirst : [given, middle, family].filter(Boolean).join(' ');
}

/** The type that the entry states; else a business if it names no person, or has only a business's details. */
function typeOf(stated: string[], details: Omit<ContactDetails, 'type'>): ContactType {
  const known = TYPE_WORDS.find(([words]) => stated.some((value) => words.test(value)));
  if (known) return known[1];

  const { name, orgName, businessNumber, representative, industry } = details;
  const looksLikeBusiness = orgName ? name === orgName : Boolean(businessNumber ?? representative ?? industry);
  if (!looksLikeBusiness && !stated.some((value) => SOME_BUSINESS.test(value))) return 'person';
  return SOLE_TRADERS_NUMBER.test(businessNumber ?? '') ? 'individualBusiness' : 'corporation';
}

export function detailsOfEntry(entry: Entry): ContactDetails {
  const joined = (role: ColumnRole, separator: string) =>
    (entry[role] && [...new Set(cleaned(entry[role]))].join(separator)) || null;
  const oneLine = (role: ColumnRole) => joined(role, ' / ')?.replace(LAYOUT_SPACE, ' ') ?? null;
  const [phone = null, ...morePhones] = cleaned(entry.phone);
  const [email = null, ...moreEmails] = cleaned(entry.email);
  const orgName = oneLine('orgName');
  const name = oneLine('name') ?? nameFromParts(oneLine('familyName'), oneLine('givenName'), oneLine('middleName'));

  const details = {
    name: name || (orgName ?? ''),
    phone,
    email,
    morePhones,
    moreEmails,
    orgName,
    title: oneLine('title'),
    businessNumber: oneLine('businessNumber'),
    representative: oneLine('representative'),
    industry: oneLine('industry'),
    address: joined('address', entry.address?.some((part) => HANGUL.test(part)) ? ' ' : ', '),
    memo: joined('memo', '\n'),
  };
  return { type: typeOf(cleaned(entry.type), details), ...details };
}
