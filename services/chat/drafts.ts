import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/lib/device/Device';
import { recordsIn } from '@/lib/records';
import { storagePrefixes } from '../storagePrefixes';

const draftSchema = z.object({ roomId: z.string(), text: z.string(), replyToId: z.string().optional() });
type Draft = z.infer<typeof draftSchema>;

/** What is typed and not yet sent. Each room's is its own record, and all tabs show the same one. */
export async function openDrafts({ storage, tabs }: Pick<Device, 'storage' | 'tabs'>, userId: string) {
  const topic = `${storagePrefixes(userId).own}drafts/`;
  const records = recordsIn(storage, topic, draftSchema);
  const saved = await records.all();
  const store = createStore<Record<string, Draft | undefined>>(() =>
    Object.fromEntries(saved.map((draft) => [draft.roomId, draft])),
  );

  function change(roomId: string, changes: Partial<Draft>) {
    const draft = { roomId, text: '', ...store.getState()[roomId], ...changes };
    const isEmpty = !draft.text && !draft.replyToId;
    store.setState({ [roomId]: isEmpty ? undefined : draft });
    (isEmpty ? records.remove(roomId) : records.put(roomId, draft)).then(
      () => tabs.tell(topic, roomId),
      () => {
        // The draft is still on screen, and sending it says so if the device is full.
      },
    );
  }

  async function adopt(roomId: string) {
    const shown = store.getState()[roomId];
    const draft = await records.get(roomId);
    const wasTypedHereMeanwhile = store.getState()[roomId] !== shown;
    if (!wasTypedHereMeanwhile) store.setState({ [roomId]: draft });
  }

  return {
    store,
    change,
    clear: (roomId: string) => change(roomId, { text: '', replyToId: undefined }),
    start: () => tabs.listen(topic, (roomId = '') => void adopt(roomId)),
  };
}
