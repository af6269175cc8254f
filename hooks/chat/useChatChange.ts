import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ApiClient } from '@/lib/api/client';

/** Makes a change on the server. Its event brings it to the screen or, while the socket is down, a catch-up does. */
export function useChatChange() {
  const { api } = useServices();
  const { chat, socket } = useWorkspace();
  return async (change: (api: ApiClient['api']) => Promise<unknown>) => {
    await change(api);
    if (!socket.isOpen) await chat.sync.catchUp();
  };
}
