import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { CASES, casePath, expectedRows } from './cases';
import { preview } from './reading';

const rowsOf = async (content, options) => (await preview(content, { encoding: 'utf8', ...options })).rows;
const reasonFor = (content) => preview(content).catch((refusal) => refusal.reason);

function textOf(name) {
  const bytes = readFileSync(casePath(name));
  return iconv.decode(bytes, chardet.detect(bytes));
}

test.each(CASES)('%s gives its expected rows, all of which can come in', async (name) => {
  const { rows } = await preview(readFileSync(casePath(name)));
  expect(rows).toMatchObject(expectedRows(name));
  expect(rows.filter(({ duplicate, problem }) => duplicate || problem)).toEqual([]);
});

const isHeadings = (cells) => cells.some((cell) => /^(First Name|Name|이름)$/.test(cell));
const TABLE_VARIANTS = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'bars, with Excel’s hint': (rows) => `sep=|\r\n${Papa.unparse(rows, { delimiter: '|' })}`,
  'bare line feeds': (rows) => Papa.unparse(rows, { newline: '\n' }),
  'bare carriage returns': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'headings in capitals': (rows) =>
    Papa.unparse(rows.map((cells) => (isHeadings(cells) ? cells.map((cell) => ` ${cell.toUpperCase()}`) : cells))),
  'blank rows': (rows) => Papa.unparse(rows.flatMap((cells) => [[''], cells.map(() => ' '), cells])),
  'a title': (rows) => `Contacts; exported, by "Mina"\n\n${Papa.unparse(rows, { delimiter: '\t' })}`,
  'a ruled line': (rows) => Papa.unparse([...rows, ['-----']]),
  'its headings repeated': (rows) => Papa.unparse([...rows, rows.find(isHeadings)]),
  'a cover sheet, as a workbook': (data) =>
    writeWorkbook([
      { sheet: 'About', data: [['Our list']] },
      { sheet: 'List', data },
    ]).toBuffer(),
};

describe.each(CASES.filter((name) => name.endsWith('.csv')))('%s', (name) => {
  test.each(Object.entries(TABLE_VARIANTS))('reads the same with %s', async (_variant, rewrite) => {
    const { data } = Papa.parse(textOf(name), { delimiter: name.startsWith('semicolon') ? ';' : ',' });
    expect(await rowsOf(await rewrite(data))).toMatchObject(expectedRows(name));
  });
});

const CARD_VARIANTS = {
  'bare line feeds': (text) => text.replace(/\r?\n/g, '\n'),
  'bare carriage returns': (text) => text.replace(/\r?\n/g, '\r'),
  'lower-case properties': (text) => text.replace(/^\w[^:\n]*:(VCARD)?/gm, (head) => head.toLowerCase()),
  'a title and blank lines': (text) => `My cards\n\n${text.replaceAll('END:VCARD', 'END:VCARD\r\n \r\n')}`,
  'spaces after soft line breaks': (text) => text.replace(/=$/gm, '=  '),
  'no break between cards': (text) => text.replace(/END:VCARD\s+/g, 'END:VCARD'),
};

describe.each(CASES.filter((name) => name.endsWith('.vcf')))('%s', (name) => {
  test.each(Object.entries(CARD_VARIANTS))('reads the same with %s', async (_variant, rewrite) => {
    expect(await rowsOf(rewrite(textOf(name)))).toMatchObject(expectedRows(name));
  });
});

test('a fax number is known by its label, wherever that column stands', async () => {
  const list = 'Phone 2 - Value,Phone 1 - Value,Name,Phone 1 - Label,Phone 2 - Label\n555-0101,555-0102,Ara,Home,Fax';
  expect(await rowsOf(list)).toMatchObject([{ phones: ['555-0102'] }]);
});

test('a name that was wrapped in its cell, or pasted from a web page, comes in as it would be typed', async () => {
  const list = 'Name,Company\nSøren\u00A0Halvgaard,"Nordlys\r\nEmballage"';
  expect(await rowsOf(list)).toMatchObject([{ name: 'Søren Halvgaard', orgName: 'Nordlys Emballage' }]);
});

test('a list of businesses comes in as businesses', async () => {
  const list =
    '상호,대표자,사업자등록번호,업태,종목,대표 전화\n다온푸드,강유나,214-88-00001,도매,식품,15880108\n오베이커리,오성민,105-12-00002,,,25550109';
  expect(await rowsOf(list)).toMatchObject([
    { type: 'corporation', name: '다온푸드', phones: ['15880108'] },
    { type: 'individualBusiness', name: '오베이커리', phones: ['025550109'] },
  ]);
});

test('each bad row has its number and cause, and spoils no other', async () => {
  const lines = ['Name,Phone,Email', '', `${'x'.repeat(61)},,`, 'Ara,,ara@', ',010-5550-0101,', '"Open,010-5550-0102,'];
  const rows = await rowsOf(
    [...lines, 'Kim, Bora,010-5550-0103,b@miru.example', 'Eun,1.05555E+09,', '"Good",010-5550-0101,-'].join('\n'),
  );
  expect(rows.map(({ row, problem, duplicate }) => [row, problem?.reason, problem?.field, duplicate])).toEqual([
    [3, 'name_too_long', 'name', false],
    [4, 'invalid_email', 'email', false],
    [5, 'required', 'name', false],
    [6, 'contact_row_open_quote', undefined, false],
    [7, 'contact_row_extra_cells', undefined, false],
    [8, 'invalid_phone', 'phone', false],
    [9, undefined, undefined, false],
  ]);
});

test('a card that is cut short is reported, and what has no field is named', async () => {
  const { rows, leftOut } = await preview(`${textOf('iphone-groups.vcf')}BEGIN:VCARD\r\nFN:Cut\r\nTEL:010-55`);
  expect(rows.map(({ problem }) => problem?.reason)).toEqual([undefined, undefined, 'contact_card_broken']);
  expect(leftOut).toEqual(['FAX', 'BDAY']);
});

test('the encoding is found in a long file whose Korean comes last', async () => {
  const korean = readFileSync(casePath('outlook-ko-cp949.vcf'));
  const { rows } = await preview(Buffer.concat([Buffer.from(textOf('macos-folded-photo.vcf').repeat(100)), korean]));
  expect(rows.at(-1).name).toBe('문태오');
});

test('text that the chosen encoding cannot read is reported, not imported garbled', async () => {
  const [row] = await rowsOf(readFileSync(casePath('outlook-ko-cp949.vcf')));
  expect(row.problem).toEqual({ reason: 'contact_row_wrong_encoding' });
});

test('files that are empty, foreign, too long or too large inside are refused by cause', async () => {
  const workbook = unzipSync(readFileSync(casePath('customers-ko.xlsx')));
  const withSheet = (xml) => Buffer.from(zipSync({ ...workbook, 'xl/worksheets/sheet1.xml': Buffer.from(xml) }));
  const declaringTooMuch = withSheet(randomBytes(250_000));
  // In a zip's directory, a part's unpacked size stands 22 bytes before its name.
  declaringTooMuch.writeUInt32LE(201 * 1024 * 1024, declaringTooMuch.lastIndexOf('xl/worksheets/sheet1.xml') - 22);

  expect(await reasonFor('')).toBe('contact_file_empty');
  expect(await reasonFor('Name,Phone\n')).toBe('contact_file_empty');
  expect(await reasonFor(readFileSync('assets/images/favicon.png'))).toBe('contact_file_unreadable');
  expect(await reasonFor(zipSync({ 'a.txt': Buffer.from('a') }))).toBe('contact_file_unreadable');
  expect(await reasonFor(`Name\n${'A\n'.repeat(50_001)}`)).toBe('contact_file_too_many_rows');
  expect(await reasonFor(withSheet('<row><c><v>1</v></c></row>'.repeat(60_000)))).toBe('contact_file_too_many_rows');
  expect(await reasonFor(declaringTooMuch)).toBe('contact_file_unpacks_too_large');
  expect(await rowsOf(`Name\n${'A\n'.repeat(50_000)}`)).toHaveLength(50_000);
});
