import { SECOND } from '@/constants/time';
import type { ApiClient } from '@/lib/api/client';
import { fetchAllAnew } from '@/lib/api/fetchAnew';
import type { Device } from '@/lib/device/Device';
import { unsubscribeAll } from '@/lib/Signal';
import type { ServerEvent } from '@/types/events';
import type { Account } from './account/Account';
import { openChat } from './chat/openChat';
import { openContacts } from './contacts/openContacts';
import { openFiles } from './files/openFiles';
import { LiveSocket } from './LiveSocket';
import { queryArchive } from './queryArchive';

/** What is fetched before the socket opens must be fetched again, but a network may be slow to let one through, or never. */
const SOCKET_AWAITED_MS = SECOND;

export type Foundation = ApiClient & { device: Device; account: Account };

/** Everything that belongs to one signed-in user. Opening reads the device only; `start` goes to the network. */
export async function openWorkspace({ device, account, api, queryClient }: Foundation, userId: string) {
  function refreshUser() {
    api.account.me.query().then(
      (user) => account.updateUser(user),
      () => {
        // Offline, the stored profile serves. If the sign-in has ended, the refused refresh has signed the user out.
      },
    );
  }

  const socket = new LiveSocket(device, {
    address: async () => `${account.serverUrl.replace(/^http/, 'ws')}/ws?token=${await account.accessToken()}`,
    checkSignIn: refreshUser,
  });
  const files = openFiles(device, account, userId);
  const contacts = openContacts({ device, api, queryClient }, socket, userId);
  const queries = queryArchive(device, queryClient, userId);
  const [chat, storedQueries] = await Promise.all([openChat(device, api, socket, files, userId), queries.read()]);

  /** The one path for whatever may have been missed. */
  function catchUp() {
    void chat.sync.catchUp();
    fetchAllAnew(queryClient);
    refreshUser();
  }

  function hear(event: ServerEvent) {
    if (event.type === 'stale') catchUp();
    if (event.type === 'person.updated' && event.person.id === userId) refreshUser();
  }

  function start() {
    const stop = unsubscribeAll(
      queries.start(storedQueries),
      files.start(),
      chat.start(),
      // Ahead of the contacts, which are read at the same moment and would be fetched twice.
      device.clock.after(SOCKET_AWAITED_MS, () => socket.isOpen || catchUp()),
      contacts.start(),
      socket.opened.listen(catchUp),
      socket.events.listen(hear),
      device.onForeground(catchUp),
      socket.start(),
      () => queryClient.clear(),
    );
    // With no rooms to show meanwhile, they are worth asking for twice.
    if (chat.store.getState().epoch === null) void chat.sync.catchUp();
    return stop;
  }

  return { userId, socket, files, chat, contacts, start };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
