import * as z from 'zod';
import type { CancelTimer } from '@/lib/clock';
import type { Device } from '@/lib/device/Device';
import { recordsIn, tolerateCacheFailure } from '@/lib/records';
import { unsubscribeAll } from '@/lib/Signal';
import { heldRoomSchema, withRecentMessages } from '@/stores/chat/heldRoom';
import { emptyChat, type ChatState, type ChatStore } from '@/stores/chat/state';
import { personSchema } from '@/types/account';
import { storagePrefixes } from '../storagePrefixes';

const SAVE_AFTER_MS = 250;

const headSchema = z.object({
  epoch: z.string().nullable(),
  people: z.record(z.string(), personSchema),
  peopleVersion: z.string().nullable(),
});

// A room's record is whole in itself, so whichever tab wrote it last, a catch-up from its `rev` completes it.
const roomRecordSchema = z.object({ epoch: z.string().nullable(), room: heldRoomSchema });

/** Rooms and their recent messages on disk, so that the app opens without a network. */
export function chatArchive({ storage, clock }: Device, userId: string) {
  const { cache } = storagePrefixes(userId);
  const heads = recordsIn(storage, cache, headSchema);
  const roomRecords = recordsIn(storage, `${cache}rooms/`, roomRecordSchema);

  function* writesBetween(saved: ChatState, { epoch, rooms, people, peopleVersion }: ChatState) {
    if (epoch !== saved.epoch || people !== saved.people || peopleVersion !== saved.peopleVersion) {
      yield heads.put('chat', { epoch, people, peopleVersion });
    }
    for (const id of Object.keys(saved.rooms)) if (!rooms[id]) yield roomRecords.remove(id);
    for (const room of Object.values(rooms)) {
      if (room === saved.rooms[room.id]) continue;
      yield roomRecords.put(room.id, { epoch, room: withRecentMessages(room) });
    }
  }

  return {
    async read(): Promise<ChatState> {
      const saved = await Promise.all([heads.get('chat'), roomRecords.all()]).catch(() => null);
      if (!saved) return emptyChat(userId);
      const [head, records] = saved;
      const rooms = records.filter(({ epoch }) => epoch === head?.epoch).map(({ room }) => [room.id, room] as const);
      return { ...emptyChat(userId), ...head, rooms: Object.fromEntries(rooms) };
    },

    /** Writes the rooms that change, a moment after they do. */
    follow(store: ChatStore) {
      let saved = store.getState();
      let cancelSave: CancelTimer | null = null;
      function save() {
        cancelSave = null;
        Promise.all([...writesBetween(saved, store.getState())]).catch(tolerateCacheFailure);
        saved = store.getState();
      }
      return unsubscribeAll(
        store.subscribe(() => (cancelSave ??= clock.after(SAVE_AFTER_MS, save))),
        () => cancelSave?.(),
      );
    },
  };
}
