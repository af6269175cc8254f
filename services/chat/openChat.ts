import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/lib/api/client';
import type { Device } from '@/lib/device/Device';
import { unsubscribeAll } from '@/lib/Signal';
import type { LiveSocket } from '../LiveSocket';
import { chatArchive } from './chatArchive';
import { ChatSync } from './ChatSync';
import { SendQueue } from './SendQueue';

/** One user's chat, read from the device and ready to start. */
export async function openChat(device: Device, api: ApiClient['api'], socket: LiveSocket, userId: string) {
  const archive = chatArchive(device, userId);
  const queue = new SendQueue(device, socket, userId);
  const [archived] = await Promise.all([archive.read(), queue.load()]);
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
    return unsubscribeAll(sync.start(), queue.start(), archive.follow(store), store.subscribe(settleDelivered));
  }

  return { store, sync, queue, start };
}
