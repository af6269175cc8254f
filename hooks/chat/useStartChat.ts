import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { NewRoom } from '@/types/chat';

/** Creates a room, or finds the pair's, and resolves with its id once the store holds it. */
export function useStartChat() {
  const { api } = useServices();
  const { sync } = useWorkspace().chat;
  return async (request: NewRoom) => {
    const room = await api.rooms.create.mutate(request);
    await sync.catchUp();
    return room.id;
  };
}
