import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/lib/api/client';
import type { Device } from '@/lib/device/Device';
import { unsubscribeAll } from '@/lib/Signal';
import type { Files } from '../files/openFiles';
import type { LiveSocket } from '../LiveSocket';
import { chatArchive } from './chatArchive';
import { ChatSync } from './ChatSync';
import { openDrafts } from './drafts';
import { createPresence } from './presence';
import { queuedFiles } from './queuedFiles';
import { SendQueue } from './SendQueue';

/** One user's chat, read from the device and ready to start. */
export async function openChat(
  device: Device,
  api: ApiClient['api'],
  socket: LiveSocket,
  files: Files,
  userId: string,
) {
  const archive = chatArchive(device, userId);
  const uploads = queuedFiles(files, device.tabs);
  const queue = new SendQueue(device, socket, userId, uploads);
  const presence = createPresence(api, socket, device.clock);
  const [archived, drafts] = await Promise.all([archive.read(), openDrafts(device, userId), queue.load()]);
  const store = createStore(() => archived);
  const sync = new ChatSync(store, api, socket, device.clock);

  /** A message that shows up in its thread was delivered, even if its ack was lost and it counts as failed. */
  function settleDelivered() {
    const { rooms } = store.getState();
    for (const { roomId, clientId } of queue.store.getState().messages) {
      const thread = rooms[roomId]?.thread ?? [];
      if (thread.some((sent) => sent.clientId === clientId && sent.senderId === userId)) void queue.remove(clientId);
    }
  }

  function start() {
    settleDelivered();
    return unsubscribeAll(
      sync.start(),
      queue.start(),
      uploads.start(),
      drafts.start(),
      presence.start(),
      archive.follow(store),
      store.subscribe(settleDelivered),
    );
  }

  return { store, sync, queue, drafts, presence, uploadProgress: uploads.progress, start };
}
