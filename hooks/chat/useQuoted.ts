import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { heldMessage } from '@/stores/chat/heldRoom';
import { useChat } from './useChat';

/** The message that a reply quotes. It is fetched into the store, where later edits and deletion reach it. */
export function useQuoted(roomId: string, id: string) {
  const { sync } = useWorkspace().chat;
  const quoted = useChat(({ rooms }) => rooms[roomId] && heldMessage(rooms[roomId], id));
  const { isFetching } = useQuery({
    queryKey: ['quoted', roomId, id],
    queryFn: () => sync.loadQuoted(roomId, id).then(() => null),
    enabled: !quoted,
    staleTime: 0,
    gcTime: 0,
  });
  return { quoted, isLoading: isFetching };
}
