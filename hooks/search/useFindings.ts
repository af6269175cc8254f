import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { matching, searchable } from '@/domain/contacts/search';
import { deviceTimeZone } from '@/lib/dates';
import { useColleagues } from '../account/useColleagues';
import { useRoomSearch } from '../chat/useRoomSearch';
import { useContactSearch } from '../contacts/useContactSearch';
import { useRefetchOn } from '../useRefetchOn';
import { useSettled } from '../useSettled';

const OUTDATING = ['message.deleted', 'message.updated', 'room.updated', 'calendar.changed'];

/** What the device holds is found at each key, also offline. The server is asked once typing pauses. */
export function useFindings(query: string) {
  const user = useUser();
  const isSettled = useSettled(query) === query;
  const options = useServices().trpc.search.everything.queryOptions(
    { query, timeZone: deviceTimeZone() },
    { enabled: isSettled && query !== '', gcTime: 0 },
  );
  const remote = useQuery(options);
  useRefetchOn(options.queryKey, ({ type }) => OUTDATING.includes(type));

  const matches = matching(query);
  const colleagues = (useColleagues().data ?? []).filter(
    ({ id, displayName, title, email }) => id !== user.id && matches(searchable([displayName, title, email])),
  );
  return { colleagues, contacts: useContactSearch(query), rooms: useRoomSearch(query), remote };
}
