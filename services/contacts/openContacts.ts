import { CancelledError, QueryObserver, queryOptions } from '@tanstack/react-query';
import { SECOND } from '@/constants/time';
import type { ApiClient } from '@/lib/api/client';
import type { Device } from '@/lib/device/Device';
import { unsubscribeAll } from '@/lib/Signal';
import type { Contact, ContactBook } from '@/types/contacts/contact';
import type { ServerEvent } from '@/types/events';
import type { LiveSocket } from '../LiveSocket';
import { bookArchive } from './bookArchive';
import { PATCHED, sliceOf } from './slices';

const queryKey = [['contacts', 'sync']];

/** Unless a screen asks for the book sooner, it is read this long after the start, when the first screen is drawn. */
const READ_AFTER_MS = SECOND;

type Parts = Pick<ApiClient, 'api' | 'queryClient'> & { device: Device };

/** All of one user's contacts, as one query that is kept fresh whichever screen is open. */
export function openContacts({ device, api, queryClient }: Parts, socket: LiveSocket, userId: string) {
  const archive = bookArchive(device, userId);
  const held = () => queryClient.getQueryData<ContactBook>(queryKey);

  async function revalidate(book: ContactBook | undefined, signal: AbortSignal): Promise<ContactBook> {
    const { digests = [], contacts: old = [] } = book ?? {};
    const { hasMore, ...changes } = await api.contacts.sync.query({ digests });
    const kept = old.filter((contact) => digests[sliceOf(contact)] === changes.digests[sliceOf(contact)]);
    const isSame = kept.length === old.length && changes.contacts.length === 0;
    const next = { ...changes, contacts: isSame ? old : [...kept, ...changes.contacts] };
    return hasMore && !signal.aborted ? revalidate(next, signal) : next;
  }

  const query = queryOptions({
    queryKey,
    async queryFn({ signal }) {
      const archived = held() ? undefined : await archive.read();
      // Signing out cancels the query, and the cache is then the next user's.
      if (signal.aborted) throw new CancelledError();
      if (archived) queryClient.setQueryData(queryKey, archived, { updatedAt: 0 });
      return revalidate(held(), signal);
    },
    structuralSharing: false,
  });

  /** Resolves once the book holds every change made before the call, or the server proves out of reach. */
  async function refresh() {
    // Invalidating does not restart a first load, which may have begun before the change.
    if (!held()) await queryClient.prefetchQuery(query);
    await queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
  }

  /** Shows a saved contact without waiting for the next revalidation. */
  function put(contact: Contact) {
    const book = held();
    if (book) {
      queryClient.setQueryData<ContactBook>(queryKey, {
        ...book,
        digests: book.digests.map((digest, slice) => (slice === sliceOf(contact) ? PATCHED : digest)),
        contacts: [...book.contacts.filter(({ id }) => id !== contact.id), contact],
      });
    }
    void refresh();
  }

  const find = (id: string) => held()?.contacts.find((contact) => contact.id === id);

  function hear(event: ServerEvent) {
    if (event.type === 'contacts.changed') void refresh();
    if (event.type !== 'contact.updated') return;
    const contact = find(event.id);
    if (contact) put({ ...contact, ...event.fields });
    else void refresh();
  }

  function start() {
    const observer = new QueryObserver(queryClient, { ...query, enabled: false, notifyOnChangeProps: ['data'] });
    return unsubscribeAll(
      observer.subscribe(({ data }) => data && archive.save(data)),
      device.clock.after(READ_AFTER_MS, () => observer.setOptions({ ...observer.options, enabled: true })),
      socket.events.listen(hear),
    );
  }

  /** Rejects when the server cannot confirm it. */
  const latest = () => queryClient.fetchQuery({ ...query, staleTime: 0 });

  return { query, refresh, latest, put, find, start };
}
