import * as z from 'zod';
import { BOOK_SLICES } from '@/constants/contacts';
import type { Device } from '@/lib/device/Device';
import { recordsIn, tolerateCacheFailure } from '@/lib/records';
import { contactBookSchema, contactSchema, type Contact, type ContactBook } from '@/types/contacts/contact';
import { storagePrefixes } from '../storagePrefixes';
import { PATCHED, sliceOf } from './slices';

const headSchema = contactBookSchema.omit({ digests: true, contacts: true });

// A slice's record is whole in itself, so whichever tab wrote it last, its digest tells whether it is current.
const sliceSchema = z.object({ digest: z.string(), contacts: z.array(contactSchema) });

/** The contacts on disk, a record for each slice: a change rewrites only its own, and reading never holds up a frame. */
export function bookArchive({ storage }: Device, userId: string) {
  const { cache } = storagePrefixes(userId);
  const heads = recordsIn(storage, cache, headSchema);
  const slices = recordsIn(storage, `${cache}contacts/`, sliceSchema);
  let savedDigests: string[] = [];

  async function read(): Promise<ContactBook | undefined> {
    const head = await heads.get('contacts');
    if (!head) return undefined;
    const records = await Promise.all(Array.from({ length: BOOK_SLICES }, (_, slice) => slices.get(String(slice))));
    savedDigests = records.map((record) => record?.digest ?? '');
    return { ...head, digests: savedDigests, contacts: records.flatMap((record) => record?.contacts ?? []) };
  }

  function save({ digests, contacts, ...head }: ContactBook) {
    const records = digests.map((digest) => ({ digest, contacts: [] as Contact[] }));
    for (const contact of contacts) records[sliceOf(contact)]?.contacts.push(contact);
    for (const [slice, record] of records.entries()) {
      const isSaved = record.digest === savedDigests[slice] && record.digest !== PATCHED;
      if (!isSaved) slices.put(String(slice), record).catch(tolerateCacheFailure);
    }
    savedDigests = digests;
    heads.put('contacts', head).catch(tolerateCacheFailure);
  }

  // A cache that cannot be read is fetched again.
  return { read: () => read().catch(() => undefined), save };
}
