import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Subject } from '@/types/clients';
import { useContactBook } from '../contacts/useContactBook';
import { useAttempt } from '../useAttempt';
import { useRefetchOn } from '../useRefetchOn';

/** The client that a room, event or person is tied to, or else the one that is suggested. */
export function useTie(subject: Subject) {
  const options = useServices().trpc.clients.tieOf.queryOptions(subject, { staleTime: 0 });
  const { data, isFetched } = useQuery(options);
  const book = useContactBook({ enabled: !!(data?.clientId ?? data?.suggestedId) });
  useRefetchOn(options.queryKey, ({ type }) => type === 'contacts.changed');

  const find = (id: string | null | undefined) =>
    id ? book.data?.contacts.find((contact) => contact.id === id) : undefined;
  return {
    client: find(data?.clientId),
    suggested: find(data?.suggestedId),
    isPending: !isFetched || book.isLoading,
    isUntied: data?.clientId === null,
  };
}

export function useTying() {
  const { api, trpc, queryClient } = useServices();
  const attempt = useAttempt();
  return async (subject: Subject, clientId: string | null) => {
    await attempt(api.clients.tie.mutate({ ...subject, clientId }));
    await queryClient.invalidateQueries(trpc.clients.pathFilter());
  };
}
