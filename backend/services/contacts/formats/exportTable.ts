import type { Language } from '@/constants/translations/bilingual';
import { contactFields } from '@/constants/translations/screens/contactFields';
import { emailsOf, formatBusinessNumber, phonesOf } from '@/domain/contacts/details';
import type { ContactDetails } from '@/types/contacts/details';
import { COLUMN_ROLES } from '@/types/contacts/files';
import { VALUE_SEPARATOR } from './cells';

export type ExportedContact = ContactDetails & { groups: string[] };

const COLUMNS = COLUMN_ROLES.filter((role) => role !== 'familyName' && role !== 'givenName' && role !== 'middleName');

/** Headings and rows that an import reads back as they were. */
export function exportTable(contacts: ExportedContact[], language: Language): string[][] {
  const words = contactFields[language];
  const rows = contacts.map((contact) => {
    const cells = {
      ...contact,
      type: words.types[contact.type],
      phone: phonesOf(contact).join(VALUE_SEPARATOR),
      email: emailsOf(contact).join(VALUE_SEPARATOR),
      businessNumber: formatBusinessNumber(contact.businessNumber ?? ''),
      groups: contact.groups.join(VALUE_SEPARATOR),
    };
    return COLUMNS.map((column) => cells[column] ?? '');
  });
  return [COLUMNS.map((column) => words[column]), ...rows];
}
