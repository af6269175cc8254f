import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { contactDetailsSchema } from '@/types/contacts/details';
import { addColleague, createCompany } from '../../support/accounts';
import { refusalOf } from '../../support/client';
import { download, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';
import { casePath, expectedRows } from './cases';

const server = await suiteServer({ RATE_LIMIT_SCALE: '20' });
const [admin, reader, exporter] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun', 'Hana']);

const fileOf = async (member, content) => ({ attachmentId: (await upload(member, 'list', content)).id });

async function bookOf(member) {
  const { contacts, groups } = await member.api.contacts.sync.query({ digests: [] });
  return contacts
    .map((contact) => ({
      ...contactDetailsSchema.parse(contact),
      groups: groups.filter(({ id }) => contact.groupIds.includes(id)).map(({ name }) => name),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

test('a preview gives the file’s rows and saves nothing', async () => {
  const name = 'naver-cp949.csv';
  const { rows } = await reader.api.contacts.previewFile.mutate(await fileOf(reader, readFileSync(casePath(name))));
  expect(rows).toMatchObject(expectedRows(name));
  expect(await bookOf(reader)).toEqual([]);
});

test('duplicates stay out unless forced, bad rows stay out, and a second import adds nothing', async () => {
  const [member, colleague] = await createCompany(server, 'Daon Foods', ['Yuna', 'Sora']);
  await colleague.api.contacts.create.mutate({ type: 'person', name: 'Shared', phone: '010-5550-0101', shared: true });
  await colleague.api.contacts.create.mutate({ type: 'person', name: 'Private', phone: '010-5550-0102' });
  const lines = ['A,+82 10 5550 0101,', 'B,01055500102,b@miru.example', 'C,,B@Miru.example', 'D,,', 'E,,', 'F,,f@'];
  const file = await fileOf(member, ['Name,Phone,Email', ...lines].join('\n'));
  expect(await refusalOf(colleague.api.contacts.previewFile.mutate(file))).toBe('NOT_FOUND attachment_not_found');

  const first = await member.api.contacts.importFile.mutate({ ...file, forceRows: [4, 7], skipRows: [6] });
  expect(first).toEqual({ imported: 3, duplicates: 1, skipped: 1, problems: 1 });
  expect(await member.api.contacts.importFile.mutate({ ...file, skipRows: [6] })).toMatchObject({ imported: 0 });
  expect((await bookOf(member)).map(({ name }) => name)).toEqual(['B', 'C', 'D', 'Shared']);
});

test('a file without known columns says so and offers them; two imports at once add it once', async () => {
  const member = await addColleague(server, admin, 'Daeho');
  const file = await fileOf(member, 'Oh Bakery;Sung-min Oh;105-12-00002;02-555-0190');
  const { data } = await member.api.contacts.previewFile.mutate(file).catch((error) => error);
  expect(data).toMatchObject({ reason: 'contact_file_no_columns', details: { layout: { hasHeadings: false } } });
  expect(data.details.layout.columns[1]).toEqual({ heading: '', sample: 'Sung-min Oh', role: null });

  const mapped = { ...file, roles: ['name', 'representative', 'businessNumber', 'phone'] };
  await Promise.allSettled([1, 2].map(() => member.api.contacts.importFile.mutate(mapped)));
  expect(await bookOf(member)).toMatchObject([
    { type: 'individualBusiness', name: 'Oh Bakery', representative: 'Sung-min Oh', businessNumber: '1051200002' },
  ]);
});

const AWKWARD = 'a;b,c\\n "d" \\; e:f <g> & _x000A_ 😀 \\';
const { id: groupId } = await exporter.api.contactGroups.create.mutate({ name: '거래처, A; B' });
for (const contact of [
  { name: '=SUM(A1)', phone: '+82 10-5550-0101', morePhones: ['01055500102', '1055500103', '02-555-0100,,12;3'] },
  {
    name: "'@quoted",
    email: 'a@miru.example',
    moreEmails: ['b@miru.example'],
    memo: `- one\n${'똠'.repeat(90)}\nEND:VCARD`,
  },
  { name: AWKWARD, orgName: AWKWARD, title: AWKWARD, address: AWKWARD, industry: AWKWARD, businessNumber: '123' },
  { type: 'corporation', name: '똠얌푸드', orgName: '(주)똠얌', businessNumber: '0123456789', groupIds: [groupId] },
  { type: 'individualBusiness', name: '1984', representative: '오성민', address: '서울 중구\n2층', phone: '1588-0108' },
]) {
  await exporter.api.contacts.create.mutate({ type: 'person', ...contact });
}

const SAFE_IN = {
  csv: (bytes) => expect(String(bytes)).toMatch(/^\uFEFF[^]*"'=SUM\(A1\)"/),
  xlsx: (bytes) => expect(String(Buffer.from(unzipSync(bytes)['xl/worksheets/sheet1.xml']))).not.toContain('<f>'),
  vcf: (bytes) => expect(String(bytes)).toContain('BEGIN:VCARD\r\nVERSION:3.0\r\nFN:똠얌푸드\r\n'),
};

test.each([
  ['vcf', 'en'],
  ['csv', 'ko'],
  ['xlsx', 'en'],
])('an export as %s (%s) keeps text as text, is logged, and imports back unchanged', async (format, language) => {
  const attachment = await exporter.api.contacts.exportFile.mutate({ format, language });
  expect((await download(admin, attachment.id)).status).toBe(404);
  expect((await admin.api.company.log.query({})).items[0]).toMatchObject({ kind: 'contactsExported', count: 5 });
  const { bytes } = await download(exporter, attachment.id);
  SAFE_IN[format](bytes);

  const importer = await addColleague(server, admin, 'Importer');
  await importer.api.contacts.importFile.mutate(await fileOf(importer, bytes));
  expect(await bookOf(importer)).toEqual(await bookOf(exporter));
});

test('nobody exports a contact that they cannot see', async () => {
  const ids = (await exporter.api.contacts.list.query({})).items.map(({ id }) => id);
  expect(await refusalOf(admin.api.contacts.exportFile.mutate({ format: 'csv', ids }))).toBe('NOT_FOUND not_found');
});
