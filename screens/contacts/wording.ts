import { formatBusinessNumber } from '@/domain/contacts/details';
import type { Translate } from '@/lib/i18n';
import type { ContactDetails, ContactField, ContactType } from '@/types/contacts/details';

export const dotted = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');

export const labelOf = (t: Translate, field: ContactField, type: ContactType) =>
  t(`contactFields.${field === 'orgName' && type === 'corporation' ? 'registeredName' : field}`);

/** The line under a contact's name. */
export function summaryOf(contact: ContactDetails) {
  const { type, title, orgName, representative, industry, businessNumber, phone, email } = contact;
  const about =
    type === 'person'
      ? dotted(title, orgName)
      : dotted(representative, industry) || formatBusinessNumber(businessNumber ?? '');
  return about || (phone ?? email);
}
