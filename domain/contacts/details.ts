import type { Role } from '@/types/account';
import type { Contact, ContactGroup } from '@/types/contacts/contact';
import type { ContactDetails } from '@/types/contacts/details';

export const BLANK_DETAILS: ContactDetails = {
  type: 'person',
  name: '',
  phone: null,
  email: null,
  morePhones: [],
  moreEmails: [],
  orgName: null,
  title: null,
  businessNumber: null,
  representative: null,
  industry: null,
  address: null,
  memo: null,
};

export const phonesOf = ({ phone, morePhones }: ContactDetails) => (phone ? [phone, ...morePhones] : morePhones);
export const emailsOf = ({ email, moreEmails }: ContactDetails) => (email ? [email, ...moreEmails] : moreEmails);

export const formatBusinessNumber = (digits: string) => digits.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');

/** For a contact that the user can see. */
export const mayEditContact = (user: { id: string; role: Role }, contact: Pick<Contact, 'ownerId'>) =>
  contact.ownerId === user.id || user.role === 'admin';

/** For a group that the user can see. */
export const mayManageGroup = (user: { role: Role }, group: Pick<ContactGroup, 'scope'>) =>
  group.scope === 'personal' || user.role === 'admin';
