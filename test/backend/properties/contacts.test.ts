import { expect, test } from 'vitest';
import { CONTACT_TYPES } from '@/constants/contacts';
import { contactDetailsSchema, fieldsOf } from '@/types/contacts/details';
import { EXPORT_FORMATS } from '@/types/contacts/files';
import { createCompany } from '../../support/accounts';
import { download, upload } from '../../support/files';
import { awkwardText, several } from '../../support/generators';
import { suiteServer } from '../../support/suiteServer';
import { randomFor } from './seed';

const server = await suiteServer();
const COUNT = 200;

function anyContact(random) {
  const { below, pick } = random;
  const digits = (count) => several(count, () => below(10)).join('');
  const phone = () =>
    `${pick(['010-', '010', '+82 10 ', '(02) ', '+1 '])}${digits(8)}${pick(['', '', ' ext. 12', ',,3'])}`;
  const email = () => `${pick(['kim', "o'neil", 'a+b', 'a.b'])}${digits(8)}@miru.example`;
  const makers = {
    phone,
    email,
    morePhones: () => several(below(4), phone),
    moreEmails: () => several(below(4), email),
    businessNumber: () => digits(10),
    address: () => awkwardText(random, 500, { lines: true }),
    memo: () => awkwardText(random, 500, { lines: true }),
  };

  const type = pick(CONTACT_TYPES);
  const blank = Object.fromEntries(Object.keys(contactDetailsSchema.shape).map((field) => [field, null]));
  const filled = fieldsOf(type).filter((field) => field === 'name' || below(3) > 0);
  const contact = Object.fromEntries(filled.map((field) => [field, makers[field]?.() ?? awkwardText(random, 60)]));
  // A file lists numbers and addresses in order, so further ones come back as further ones only after a first.
  const further = {
    morePhones: (contact.phone && contact.morePhones) ?? [],
    moreEmails: (contact.email && contact.moreEmails) ?? [],
  };
  return { ...blank, ...contact, ...further, type };
}

async function bookOf({ api }) {
  const { contacts } = await api.contacts.sync.query({ digests: [] });
  return contacts.map((contact) => JSON.stringify(contactDetailsSchema.parse(contact))).sort();
}

test.each(EXPORT_FORMATS)('any contacts exported as %s import as the same contacts', async (format) => {
  const random = randomFor(format);
  const [exporter, importer] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  await exporter.api.contacts.createMany.mutate({ contacts: several(COUNT, () => anyContact(random)) });

  const exported = await exporter.api.contacts.exportFile.mutate({ format, language: random.pick(['en', 'ko']) });
  const { id } = await upload(importer, exported.name, (await download(exporter, exported.id)).bytes);
  await importer.api.contacts.importFile.mutate({ attachmentId: id, forceRows: several(COUNT + 2, (row) => row) });

  const original = await bookOf(exporter);
  expect(original).toHaveLength(COUNT);
  expect(await bookOf(importer)).toEqual(original);
});
