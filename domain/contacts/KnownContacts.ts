import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { ContactDetails } from '@/types/contacts/details';
import type { DuplicateMatch } from '@/types/contacts/files';
import { emailsOf, phonesOf } from './details';

// However one number is written, it ends the same.
const TAIL_DIGITS = 6;
const EXTENSION = /\s*\(?(;|,|#|~|x|ext|내선).*$/i;

/** Only the digits that are dialled first, and a leading plus. */
const dialled = (phone: string) =>
  phone
    .normalize('NFKC')
    .replace(/^[^\d+]+/, '')
    .replace(EXTENSION, '')
    .replace(/(?!^\+)\D/g, '');

/** What tells apart two contacts with neither a number nor an email. */
const identityOf = ({ name, orgName, title, businessNumber, representative, address }: ContactDetails) =>
  JSON.stringify([name, orgName, title, businessNumber, representative, address]);

const isUnreachable = (contact: ContactDetails) => phonesOf(contact).length + emailsOf(contact).length === 0;

/** Finds duplicates. Reading a number as E.164 is slow, so only numbers that end alike and are written differently are. */
export class KnownContacts {
  private readonly byEmail = new Map<string, string>();
  private readonly byIdentity = new Map<string, string>();
  private readonly byDialled = new Map<string, string>();
  private readonly byE164 = new Map<string, string>();
  private readonly unreadByTail = new Map<string, [number: string, name: string][]>();

  constructor(
    private readonly region: string,
    saved: ContactDetails[],
  ) {
    for (const contact of saved) {
      this.add(contact);
      // Or else importing the same list again would add these each time.
      if (isUnreachable(contact)) this.byIdentity.set(identityOf(contact), contact.name);
    }
  }

  add(contact: ContactDetails) {
    for (const email of emailsOf(contact)) {
      if (!this.byEmail.has(email.toLowerCase())) this.byEmail.set(email.toLowerCase(), contact.name);
    }
    for (const number of phonesOf(contact).map(dialled)) {
      if (!number || this.byDialled.has(number)) continue;
      this.byDialled.set(number, contact.name);
      const tail = number.slice(-TAIL_DIGITS);
      const unread = this.unreadByTail.get(tail) ?? [];
      unread.push([number, contact.name]);
      this.unreadByTail.set(tail, unread);
    }
  }

  match(contact: ContactDetails): DuplicateMatch | undefined {
    for (const phone of phonesOf(contact)) {
      const name = this.ownerOf(dialled(phone));
      if (name !== undefined) return { by: 'phone', name };
    }
    for (const email of emailsOf(contact)) {
      const name = this.byEmail.get(email.toLowerCase());
      if (name !== undefined) return { by: 'email', name };
    }
    const name = isUnreachable(contact) ? this.byIdentity.get(identityOf(contact)) : undefined;
    return name === undefined ? undefined : { by: 'details', name };
  }

  private ownerOf(number: string) {
    const unread = this.unreadByTail.get(number.slice(-TAIL_DIGITS));
    if (!unread || this.byDialled.has(number)) return this.byDialled.get(number);
    for (const [other, name] of unread.splice(0)) {
      const e164 = this.toE164(other);
      if (!this.byE164.has(e164)) this.byE164.set(e164, name);
    }
    return this.byE164.get(this.toE164(number));
  }

  private toE164(number: string): string {
    return (
      parsePhoneNumberFromString(number, isSupportedCountry(this.region) ? this.region : undefined)?.number ?? number
    );
  }
}
