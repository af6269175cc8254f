import { createStore } from 'zustand/vanilla';
import { SECOND } from '@/constants/time';
import type { ApiClient } from '@/lib/api/client';
import type { CancelTimer, Clock } from '@/lib/clock';
import { unsubscribeAll } from '@/lib/Signal';
import type { Reader } from '@/types/chat';
import type { ServerEvent } from '@/types/events';
import type { LiveSocket } from '../LiveSocket';

const ANNOUNCE_EVERY_MS = 4 * SECOND;
const TYPING_LASTS_MS = 6 * SECOND;

type Typist = { roomId: string; userId: string; cancelExpiry: CancelTimer };
type Presence = { typists: Typist[]; readers: Record<string, Record<string, Reader> | undefined> };

/** Who is typing, and how far each member has read. Neither takes a room's `rev`, nor is kept on the device. */
export function createPresence(api: ApiClient['api'], socket: LiveSocket, clock: Clock) {
  const store = createStore<Presence>(() => ({ typists: [], readers: {} }));
  const announcedAt = new Map<string, number>();

  function noteReaders(roomId: string, heard: Reader[]) {
    const { readers } = store.getState();
    const inRoom = { ...readers[roomId] };
    for (const reader of heard)
      if (reader.readSeq >= (inRoom[reader.userId]?.readSeq ?? 0)) inRoom[reader.userId] = reader;
    store.setState({ readers: { ...readers, [roomId]: inRoom } });
  }

  function endTyping(roomId: string, userId: string) {
    const { typists } = store.getState();
    const ended = typists.find((typist) => typist.roomId === roomId && typist.userId === userId);
    if (!ended) return;
    ended.cancelExpiry();
    store.setState({ typists: typists.filter((typist) => typist !== ended) });
  }

  function beginTyping(roomId: string, userId: string) {
    endTyping(roomId, userId);
    const cancelExpiry = clock.after(TYPING_LASTS_MS, () => endTyping(roomId, userId));
    store.setState(({ typists }) => ({ typists: [...typists, { roomId, userId, cancelExpiry }] }));
  }

  function hear(event: ServerEvent) {
    if (event.type === 'room.seen') noteReaders(event.roomId, [event.reader]);
    if (event.type === 'room.typing') beginTyping(event.roomId, event.userId);
    if (event.type === 'message.new') endTyping(event.message.roomId, event.message.senderId);
    if (event.type === 'message.ack') announcedAt.clear();
  }

  return {
    store,
    loadReaders: async (roomId: string) => noteReaders(roomId, await api.rooms.readers.query({ roomId })),

    announceTyping(roomId: string) {
      if (clock.now() - (announcedAt.get(roomId) ?? 0) < ANNOUNCE_EVERY_MS) return;
      announcedAt.set(roomId, clock.now());
      socket.send({ type: 'room.typing', roomId });
    },

    start: () =>
      unsubscribeAll(socket.events.listen(hear), () =>
        store.getState().typists.forEach((typist) => typist.cancelExpiry()),
      ),
  };
}
