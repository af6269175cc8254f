import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { fetchAnew } from '@/lib/api/fetchAnew';
import type { ServerEvent } from '@/types/events';

/** Fetches a query anew at each socket event that may outdate it. */
export function useRefetchOn(queryKey: QueryKey, outdates: (event: ServerEvent) => boolean) {
  const { queryClient } = useServices();
  const { socket } = useWorkspace();
  const hear = useEffectEvent((event: ServerEvent) => {
    if (outdates(event)) void fetchAnew(queryClient, queryKey);
  });
  useEffect(() => socket.events.listen((event) => hear(event)), [socket]);
}
