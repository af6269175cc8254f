import { latestFirst, titleOf } from '@/domain/chat/rooms';
import { containing } from '@/domain/textMatch';
import { useChat, useViewpoint } from './useChat';

/** The user's rooms whose title matches, the latest first. */
export function useRoomSearch(query: string) {
  const viewpoint = useViewpoint();
  const matches = containing(query);
  return useChat(({ rooms }) => Object.values(rooms))
    .filter((room) => matches(titleOf(room, viewpoint)))
    .sort(latestFirst);
}
