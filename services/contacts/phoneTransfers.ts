import { CONTACT_LIMITS } from '@/constants/contacts';
import { BLANK_DETAILS, emailsOf, phonesOf } from '@/domain/contacts/details';
import { detailsOfEntry } from '@/domain/contacts/entries';
import { KnownContacts } from '@/domain/contacts/KnownContacts';
import { sortedByName } from '@/domain/contacts/order';
import { reviewEntry, type ReviewedEntry } from '@/domain/contacts/review';
import { inBatches } from '@/domain/lists';
import type { ApiClient } from '@/lib/api/client';
import { Failure } from '@/lib/api/failures';
import type { AddressBook } from '@/lib/device/addressBook/AddressBook';
import type { ContactBook } from '@/types/contacts/contact';
import type { Entry, PreviewRow } from '@/types/contacts/files';

const PAGE_SIZE = 500;

type TransferParts = { api: ApiClient['api']; addressBook: AddressBook; book: ContactBook; runId: string };

/** The rows to choose from, and how to move the chosen. After a failure, running again doubles nothing. */
type TransferPlan = {
  rows: PreviewRow[];
  run(ticked: Set<number>, onProgress: (done: number) => void): Promise<void>;
};

function failOnPhone(): never {
  throw new Failure('address_book_failed');
}

/** A page at a time, so that the screen stays alive over thousands of contacts. */
async function readEach(addressBook: AddressBook, take: (entry: Entry) => void) {
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await addressBook.read({ offset, limit: PAGE_SIZE }).catch(failOnPhone);
    page.forEach(take);
    if (page.length < PAGE_SIZE) return;
  }
}

/** Matches on the phone, so that only ticked contacts leave it. */
export async function planImport({ api, addressBook, book, runId }: TransferParts): Promise<TransferPlan> {
  const known = new KnownContacts(book.region, book.contacts);
  const reviewed: ReviewedEntry[] = [];
  await readEach(addressBook, (entry) => reviewed.push(reviewEntry({ row: reviewed.length + 1, entry }, known)));

  return {
    // Android gives them in the order in which they were saved.
    rows: sortedByName(reviewed.map(({ preview }) => ({ ...preview, id: String(preview.row) }))),
    async run(ticked, onProgress) {
      const chosen = reviewed
        .filter(({ preview }) => ticked.has(preview.row))
        .map(({ preview, details }) => ({ ...details, key: `${runId}/${preview.row}` }));
      let done = 0;
      for (const contacts of inBatches(chosen, CONTACT_LIMITS.createdPerCall)) {
        await api.contacts.createMany.mutate({ contacts });
        onProgress((done += contacts.length));
      }
    },
  };
}

export async function planExport({ api, addressBook, book }: TransferParts): Promise<TransferPlan> {
  const entries: Entry[] = [];
  await readEach(addressBook, (entry) => entries.push(entry));
  const onPhone = new KnownContacts(book.region, entries.map(detailsOfEntry));

  const rows = sortedByName(book.contacts).map((contact, row): PreviewRow => {
    const { type, name, orgName, title } = contact;
    const [phones, emails] = [phonesOf(contact), emailsOf(contact)];
    const match = onPhone.match({ ...BLANK_DETAILS, name, orgName, morePhones: phones, moreEmails: emails });
    return { row, type, name, phones, emails, orgName, title, duplicate: !!match, match };
  });

  const written = new Set<number>();
  return {
    rows,
    async run(ticked, onProgress) {
      const pending = rows.filter(({ row }) => ticked.has(row) && !written.has(row));
      if (pending.length > 0) await api.contacts.recordPhoneExport.mutate({ count: pending.length });
      for (const contact of pending) {
        await addressBook.add(contact).catch(failOnPhone);
        onProgress(written.add(contact.row).size);
      }
    },
  };
}
