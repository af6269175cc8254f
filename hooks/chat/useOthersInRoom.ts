import { useUser } from '@/contexts/WorkspaceContext';
import { isExternal } from '@/domain/chat/rooms';
import { useMembers } from './useChat';

/** A room's other active members. */
export function useOthersInRoom(roomId: string) {
  const user = useUser();
  const others = useMembers(roomId).filter(({ id, active }) => active && id !== user.id);
  return {
    colleagues: others.filter((person) => !isExternal(person, user)),
    outsiders: others.filter((person) => isExternal(person, user)),
  };
}
