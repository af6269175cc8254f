import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createServices } from '@/services/createServices';
import { until } from './client';
import { testPhone } from './device';

export const newPhone = (server) => testPhone(server, { fetch, WebSocket });

/** The app's real services on a device, without screens. Signs the member in, if one is given. */
export async function launchApp(device, member) {
  const services = createServices(device);
  const quit = services.start();
  onTestFinished(quit);
  await until('the stored sign-in', () => services.account.store.getState().restored);
  if (member) await services.account.signIn({ email: member.email, password: member.password });

  const user = () => services.account.store.getState().user;
  const workspace = user() && (await until('the workspace', () => services.current.getState().workspace));
  return {
    ...services,
    ...workspace,
    quit,
    user,
    room: (roomId) => workspace.chat.store.getState().rooms[roomId],
    unsent: () => workspace.chat.queue.store.getState().messages,
    /** Resolves once the socket is open and a catch-up after that has finished. */
    settled: () => until('the socket', () => workspace.socket.isOpen).then(() => workspace.chat.sync.catchUp()),
  };
}
