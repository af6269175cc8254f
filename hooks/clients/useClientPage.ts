import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { deviceTimeZone } from '@/lib/dates';
import { useRefetchOn } from '../useRefetchOn';

export function useClientPage(clientId: string | undefined) {
  const request = clientId ? { clientId, timeZone: deviceTimeZone() } : skipToken;
  // Not kept while nothing shows it, since only then do events renew it.
  const options = useServices().trpc.clients.page.queryOptions(request, { gcTime: 0 });
  const query = useQuery(options);

  useRefetchOn(options.queryKey, (event) => {
    const isTied = (roomId: string) => query.data?.roomIds.includes(roomId) ?? false;
    if (event.type === 'message.new') return event.message.attachment !== null && isTied(event.message.roomId);
    if (event.type === 'message.deleted') return isTied(event.roomId);
    return event.type === 'contacts.changed' || event.type === 'room.updated';
  });
  return query;
}
