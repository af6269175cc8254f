import type { Entry } from '@/types/contacts/files';

type PhoneContact = { name: string; phones: string[]; emails: string[]; orgName: string | null };

/** The phone's own contacts. Ask for the `contacts` permission first. */
export type AddressBook = {
  /** A page shorter than `limit` is the last. */
  read(page: { offset: number; limit: number }): Promise<Entry[]>;
  add(contact: PhoneContact): Promise<void>;
  /** Under limited access, lets the user choose more contacts for the app to see. */
  widenAccess(): Promise<unknown>;
};
