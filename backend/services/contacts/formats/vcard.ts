import ICAL from 'ical.js';
import { CONTACT_LIMITS } from '@/constants/contacts';
import { emailsOf, phonesOf } from '@/domain/contacts/details';
import { FAX, HANGUL } from '@/domain/contacts/entries';
import type { NumberedEntry } from '@/domain/contacts/review';
import type { ColumnRole, Entry } from '@/types/contacts/files';
import { badRequest } from '../../refusal';
import type { ExportedContact } from './exportTable';
import { linesOf, type CardLine } from './vcardLines';

export const CARD_START = /^[\uFEFF \t]*BEGIN:VCARD[ \t]*$/im;
const CARD_END = /^[ \t]*END:VCARD/im;
const GROUP_CARD = /^(X-ADDRESSBOOKSERVER-)?KIND:group/im;

const ROLES = new Map<string, ColumnRole>([
  ['fn', 'name'],
  ['n', 'familyName'],
  ['tel', 'phone'],
  ['email', 'email'],
  ['org', 'orgName'],
  ['title', 'title'],
  ['adr', 'address'],
  ['note', 'memo'],
  ['categories', 'groups'],
  ['kind', 'type'],
  ['x-abshowas', 'type'],
  ['x-madang-type', 'type'],
  ['x-madang-business-number', 'businessNumber'],
  ['x-madang-representative', 'representative'],
  ['x-madang-industry', 'industry'],
]);

const STRUCTURED = ['n', 'org', 'adr'];
const BOOKKEEPING = /^(version|prodid|rev|uid|label|x-.*)$/;

// ical.js takes a separator after an escaped backslash for an escaped separator, so backslashes pass in disguise.
const BACKSLASH = '\0';

function asVersion4({ name, value }: CardLine) {
  // Apple and Google also escape colons, and semicolons that separate nothing, which ical.js would leave in.
  const needless = STRUCTURED.includes(name) ? /\\(:)/g : /\\([:;])/g;
  const text = value.replaceAll('\\\\', BACKSLASH).replace(needless, '$1');
  return `${name};VALUE=text:${text}`;
}

function inKoreanOrder([box, unit, street, city, region, postalCode, country, ...rest]: string[]) {
  return [country, region, city, street, unit, box, postalCode, ...rest].filter((part) => part !== undefined);
}

function entryOf(lines: CardLine[]): Entry {
  const source = ['BEGIN:VCARD', 'VERSION:4.0', ...lines.map(asVersion4), 'END:VCARD'].join('\r\n');
  const [, properties]: [string, [string, object, string, ...(string | string[])[]][]] = ICAL.parse(source);
  const entry: Entry = {};
  const add = (role: ColumnRole, values: string[]) => (entry[role] = [...(entry[role] ?? []), ...values]);

  for (const [name, , , ...values] of properties) {
    const role = ROLES.get(name);
    const parts = values.flat().map((value) => String(value).replaceAll(BACKSLASH, '\\'));
    if (name === 'n') {
      add('familyName', parts.slice(0, 1));
      add('givenName', parts.slice(1, 2));
      add('middleName', parts.slice(2, 3));
    } else if (role === 'phone' || role === 'email') {
      add(role, [parts.join().replace(/^\s*(tel|mailto):/i, '')]);
    } else if (role === 'name') {
      // Any further one is the same name in another language.
      entry.name ??= parts;
    } else if (role === 'address') {
      add(role, HANGUL.test(parts.join()) ? inKoreanOrder(parts) : parts);
    } else if (role) {
      add(role, role === 'orgName' ? parts.slice(0, 1) : parts);
    }
  }
  return entry;
}

/** Each card's text. Files that were joined end to end may have no line break between two cards. */
const cardsIn = (text: string) =>
  text
    .replace(/^END:VCARD(?=.)/gim, '$&\n')
    .split(CARD_START)
    .slice(1);

/** Apple and Google write some labels on a line of their own. */
const isFax = ({ group, parameters }: CardLine, lines: CardLine[]) =>
  FAX.test(parameters) ||
  (group !== '' && lines.some((line) => line.group === group && line.name === 'x-ablabel' && FAX.test(line.value)));

export function readVCards(text: string) {
  const cards = cardsIn(text);
  if (cards.length > CONTACT_LIMITS.fileRows) throw badRequest('contact_file_too_many_rows');
  const leftOut = new Set<string>();

  function isWanted(line: CardLine, _index: number, lines: CardLine[]) {
    const kind = line.name === 'tel' && isFax(line, lines) ? 'fax' : line.name;
    if (!ROLES.has(kind) && !BOOKKEEPING.test(kind)) leftOut.add(kind.toUpperCase());
    return ROLES.has(kind);
  }

  const entries = cards.flatMap((card, index): NumberedEntry | [] => {
    const [body = '', afterEnd] = card.split(CARD_END);
    if (GROUP_CARD.test(body)) {
      leftOut.add('GROUP');
      return [];
    }
    const entry = entryOf(linesOf(body).filter(isWanted));
    return { row: index + 1, entry, damage: afterEnd === undefined ? 'contact_card_broken' : undefined };
  });
  return { entries, leftOut: [...leftOut] };
}

function writeCard(contact: ExportedContact) {
  const { type, name, orgName, address, groups } = contact;
  const text = (property: string, ...values: (string | string[] | null)[]) =>
    values[0] ? [[property, {}, 'text', ...values]] : [];
  const properties = [
    ...text('version', '3.0'),
    ...text('fn', name),
    ...text('n', ['', name, '', '', '']),
    ...text('org', orgName && [orgName]),
    ...text('title', contact.title),
    ...phonesOf(contact).map((phone) => ['tel', {}, 'phone-number', phone]),
    ...emailsOf(contact).flatMap((email) => text('email', email)),
    ...text('adr', address && ['', '', address, '', '', '', '']),
    ...text('note', contact.memo),
    ...text('categories', ...groups),
    ...text('x-madang-type', type),
    ...text('x-madang-business-number', contact.businessNumber),
    ...text('x-madang-representative', contact.representative),
    ...text('x-madang-industry', contact.industry),
  ];
  return ICAL.stringify(['vcard', properties, []]);
}

export const writeVCards = (contacts: ExportedContact[]) => contacts.map(writeCard).join('');
