import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { imported, preview } from './reading';

const lines = (...texts) => `${texts.join('\r\n')}\r\n`;
const card = (version, ...texts) => lines('BEGIN:VCARD', `VERSION:${version}`, ...texts, 'END:VCARD');

test.each([
  ['iCloud', '3.0', ['item1.TEL:02-555-0199', 'item1.X-ABLabel:_$!<WorkFAX>!$_']],
  ['Google', '3.0', ['item3.X-ABLabel:workFax', 'ITEM3.TEL:02-555-0199']],
  ['Samsung', '2.1', ['TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=ED=8C=A9=EC=8A=A4):025550199']],
])('a fax number as %s labels it is left out, and said to be', async (_program, version, fax) => {
  const file = card(version, 'FN:Ara', ...fax, 'item2.TEL:010-5550-0101', 'item2.X-ABLabel:Warehouse');
  expect(await preview(file)).toMatchObject({ rows: [{ phones: ['010-5550-0101'] }], leftOut: ['FAX'] });
});

test('a card that stands for a group is no contact, and a name in two languages is one name', async () => {
  const file = [
    card('3.0', 'FN:Friends', 'X-ADDRESSBOOKSERVER-KIND:group'),
    card('4.0', 'KIND:group', 'FN:Team'),
    card('4.0', 'FN;ALTID=1;LANGUAGE=ko:김민수', 'FN;ALTID=1;LANGUAGE=en:Minsu Kim'),
  ];
  expect(await preview(file.join(''))).toMatchObject({ rows: [{ row: 3, name: '김민수' }], leftOut: ['GROUP'] });
});

test('a Korean address runs from the province down, and others from the street up', async () => {
  const korean = card('3.0', 'FN:김민수', 'ADR:;2층;가람로 1;강남구;서울특별시;;');
  const other = card('3.0', 'FN:Maren', 'ADR:;;14 Sample Row;Washington;DC');
  expect(await imported(korean + other)).toMatchObject([
    { address: '서울특별시 강남구 가람로 1 2층' },
    { address: '14 Sample Row, Washington, DC' },
  ]);
});

test('a fold inside a character garbles nothing', async () => {
  const whole = Buffer.from(card('3.0', 'FN:김민수'));
  const at = whole.indexOf('민') + 1;
  const file = Buffer.concat([whole.subarray(0, at), Buffer.from('\r\n '), whole.subarray(at)]);
  expect(await imported(file)).toMatchObject([{ name: '김민수' }]);
});

test('Korean is read after megabytes of photos, and so is what follows a photo', async () => {
  const photo = ['PHOTO;ENCODING=b:', ...Array(1000).fill(` ${'QUJD'.repeat(18)}`)];
  const file = card('3.0', ...photo, 'FN:Maren').repeat(70) + card('3.0', 'FN:김민수');
  const { rows, leftOut } = await preview(file);
  expect(rows.map(({ name }) => name)).toEqual([...Array(70).fill('Maren'), '김민수']);
  expect(leftOut).toEqual(['PHOTO']);
});

test('a long CP949 list is read though only one of its early rows is Korean', async () => {
  const rows = ['김민수,', ...Array(5000).fill('John Smith,Northern Trading'), ...Array(200).fill('이지은,한국상사')];
  const contacts = await imported(iconv.encode(lines('Name,Company', ...rows), 'cp949'));
  expect([contacts[0].name, contacts.at(-1).name]).toEqual(['김민수', '이지은']);
});

test('Outlook: an Exchange path gives way to the address, and each category is a group', async () => {
  const file = lines(
    'First Name,Last Name,Categories,E-mail Address,E-mail Display Name,E-mail 2 Address,E-mail 2 Display Name',
    'Tom,Reed,Banks;Key clients,/o=ExchangeLabs/cn=Recipients/cn=tom,Tom Reed (tom@miru.example),t@reed.example,Tom',
  );
  expect(await imported(file)).toMatchObject([
    { email: 'tom@miru.example', moreEmails: ['t@reed.example'], groups: ['Banks', 'Key clients'] },
  ]);
});

test.each([
  ['회사 대표 전화', 'phone'],
  ['Phone - Work', 'phone'],
  ['Secondary Email', 'email'],
  ['근무지 주소 번지', 'address'],
  ['범주 항목', 'groups'],
  ['근무지 팩스', null],
  ['Organization 2 - Name', null],
])('the heading %s is read as %s', async (heading, role) => {
  const { columns } = await preview(lines(`Name,${heading}`, 'Ara,'));
  expect(columns[1].role).toBe(role);
});

test('"Name" beside "Last Name" may be the whole name or the given one', async () => {
  const file = lines('Name,Last Name', 'Ara Moon,Moon', 'Bora,Han');
  expect(await imported(file)).toMatchObject([{ name: 'Ara Moon' }, { name: 'Bora Han' }]);
});

test('Excel: rows that are only numbered, a failed look-up and an end-of-file mark hold nothing', async () => {
  const { rows } = await preview(`${lines('No,Name,Phone', '1,Ara,#N/A', '2,,', '3,,')}\x1A`);
  expect(rows).toMatchObject([{ name: 'Ara', phones: [] }]);
  expect(rows[0].problem).toBeUndefined();
});

test.each([
  ['a table', lines('Name', 'A\0ra', 'Bora')],
  ['cards', card('3.0', 'FN:A\0ra') + card('3.0', 'FN:Bora')],
])('a stray NUL in %s is reported, and spoils no other row', async (_kind, file) => {
  const { rows } = await preview(file);
  expect(rows.map(({ problem }) => problem?.reason)).toEqual(['contact_row_wrong_encoding', undefined]);
});
