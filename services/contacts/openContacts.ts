import { QueryObserver, queryOptions } from '@tanstack/react-query';
import { SLICE_WIDTH } from '@/constants/contacts';
import type { ApiClient } from '@/lib/api/client';
import { unsubscribeAll } from '@/lib/Signal';
import type { Contact, ContactBook } from '@/types/contacts/contact';
import type { ServerEvent } from '@/types/events';
import type { LiveSocket } from '../LiveSocket';

const queryKey = [['contacts', 'sync']];

/** Equals no digest of the server's, so that the slice is fetched again. */
const PATCHED = '?';

const sliceOf = ({ id }: Contact) => Math.floor(parseInt(id.slice(0, 2), 16) / SLICE_WIDTH);

/** All of one user's contacts, as one query that is kept fresh whichever screen is open. */
export function openContacts({ api, queryClient }: Pick<ApiClient, 'api' | 'queryClient'>, socket: LiveSocket) {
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
    queryFn: ({ signal }) => revalidate(held(), signal),
    structuralSharing: false,
  });

  /** Resolves once the book holds every change made before the call, or the server proves out of reach. */
  async function refresh() {
    // Invalidating does not restart a first load, which may have begun before the change.
    if (!held()) await queryClient.prefetchQuery(query);
    await queryClient.invalidateQueries({ queryKey });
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

  const start = () =>
    unsubscribeAll(
      new QueryObserver(queryClient, query).subscribe(() => {}),
      socket.opened.listen(() => void (held() ?? refresh())),
      socket.events.listen(hear),
    );

  /** Rejects when the server cannot confirm it. */
  const latest = () => queryClient.fetchQuery({ ...query, staleTime: 0 });

  return { query, refresh, latest, put, find, start };
}
