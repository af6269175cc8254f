import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ServerEvent } from '@/types/events';

/** Fetches a query anew at each socket event that may outdate it. */
export function useRefetchOn(queryKey: QueryKey, outdates: (event: ServerEvent) => boolean) {
  const { queryClient } = useServices();
  const { socket } = useWorkspace();
  const hear = useEffectEvent(async (event: ServerEvent) => {
    if (!outdates(event)) return;
    // A first fetch that is under way could bring what was true before.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  });
  useEffect(() => socket.events.listen((event) => void hear(event)), [socket]);
}
