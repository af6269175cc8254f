import { Contact, ContactField, ContactsSortOrder } from 'expo-contacts';
import { FAX } from '@/domain/contacts/entries';
import type { AddressBook } from './AddressBook';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

/** Android repeats a number for each account that holds the contact, each with its own spacing. */
const onceEach = (values: string[] = []) => [
  ...new Map(values.map((value) => [value.replace(/[\s()-]/g, ''), value])).values(),
];

export const realAddressBook: AddressBook | undefined = {
  async read(page) {
    const found = await Contact.getAllDetails(FIELDS, { ...page, sortOrder: ContactsSortOrder.UserDefault });
    return found.map(({ fullName, company, jobTitle, phones, emails }) => ({
      name: [fullName ?? ''],
      orgName: [company ?? ''],
      title: [jobTitle ?? ''],
      phone: onceEach(phones?.filter(({ label }) => !FAX.test(label ?? '')).map(({ number }) => number ?? '')),
      email: [...new Set(emails?.map(({ address }) => address ?? ''))],
    }));
  },

  async add({ name, phones, emails, orgName }) {
    await Contact.create({
      givenName: name,
      company: orgName ?? undefined,
      phones: phones.map((number) => ({ label: 'work', number })),
      emails: emails.map((address) => ({ label: 'work', address })),
    });
  },

  widenAccess: () => Contact.presentAccessPicker(),
};
