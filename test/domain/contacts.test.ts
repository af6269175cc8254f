import { expect, test } from 'vitest';
import { BLANK_DETAILS } from '@/domain/contacts/details';
import { KnownContacts } from '@/domain/contacts/KnownContacts';
import { sectionOf, sortedByName } from '@/domain/contacts/order';
import { matching, searchableContact } from '@/domain/contacts/search';

const contact = (fields) => ({ ...BLANK_DETAILS, ...fields });

const BOOK = [
  contact({ name: '김민수', phone: '010-5550-0144', orgName: '(주)누리결인쇄' }),
  contact({ name: 'Bora Han', morePhones: ['+82 2 555 0190'], email: 'bora@miru.example' }),
  contact({ name: 'Inès Valcourt', phone: '+33 6 39 98 01 05' }),
  contact({ name: 'Daon Foods', type: 'corporation', businessNumber: '1234567890' }),
];

test.each([
  ['ㄱㅁㅅ', ['김민수']],
  ['김ㅁ', ['김민수']],
  ['김미', ['김민수']],
  ['김민수'.normalize('NFD'), ['김민수']],
  ['(주)누리', ['김민수']],
  ['01055500144', ['김민수']],
  ['+82 10-5550', ['김민수']],
  ['(02) 555', ['Bora Han']],
  ['HAN bora', ['Bora Han']],
  ['@miru', ['Bora Han']],
  ['ines', ['Inès Valcourt']],
  ['06.39.98.01', ['Inès Valcourt']],
  ['123-45-678', ['Daon Foods']],
  ['ㄱㅅ', []],
  ['.*', []],
])('searching for %s finds %j', (query, names) => {
  const found = BOOK.filter((one) => matching(query)(searchableContact(one, '82')));
  expect(found.map(({ name }) => name)).toEqual(names);
});

test.each([
  [{ phone: '+82 (0)10 5550 0144' }, { by: 'phone', name: '김민수' }],
  [{ phone: '０１０－５５５０－０１４４' }, { by: 'phone', name: '김민수' }],
  [
    { phone: '1', morePhones: ['02-555-0190 내선 3'] },
    { by: 'phone', name: 'Bora Han' },
  ],
  [{ moreEmails: ['BORA@miru.example'] }, { by: 'email', name: 'Bora Han' }],
  [{ phone: '031-555-0190' }, undefined],
  [{ phone: '+1 105 550 0144' }, undefined],
  [{ name: 'Bora Han' }, undefined],
  [{ name: 'Daon Foods' }, undefined],
  [BOOK[3], { by: 'details', name: 'Daon Foods' }],
])('%j is a duplicate of %j', (fields, match) => {
  expect(new KnownContacts('KR', BOOK).match(contact(fields))).toEqual(match);
});

test('names sort under their initials, Hangul first and signs last', () => {
  const sorted = sortedByName(['3M', 'eve', '한서윤', 'Émile', 'Ara', '김민수'].map((name) => ({ id: name, name })));
  expect(sorted.map(({ name }) => `${sectionOf(name)} ${name}`)).toEqual([
    'ㄱ 김민수',
    'ㅎ 한서윤',
    'A Ara',
    'E Émile',
    'E eve',
    '# 3M',
  ]);
});
