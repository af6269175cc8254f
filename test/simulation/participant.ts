import { WebSocket } from 'ws';
import { createServices } from '@/services/createServices';
import { until } from '../support/client';
import { testPhone } from '../support/device';

// The app's time-outs and backoff run this much faster, so that a fault costs moments and not half a minute.
const HASTE = 5;

/** The app's real services on a phone whose every request and socket goes to either server. */
export async function joinAs(member, cluster, random) {
  const anywhere = (url) => url.replace(new URL(cluster.url).host, new URL(random.pick(cluster.servers).url).host);
  const phone = testPhone(cluster, { fetch: (url, init) => fetch(anywhere(url), init), WebSocket });
  const services = createServices({
    ...phone,
    openSocket: (url, handlers) => phone.openSocket(anywhere(url), handlers),
    clock: { ...phone.clock, after: (milliseconds, task) => phone.clock.after(milliseconds / HASTE, task) },
  });

  const quit = services.start();
  await until('the stored sign-in', () => services.account.store.getState().restored);
  await services.account.signIn({ email: member.email, password: member.password });
  const { chat, socket } = await until('the workspace', () => services.current.getState().workspace);
  await chat.sync.catchUp();

  return {
    member,
    phone,
    chat,
    socket,
    quit,
    api: services.api,
    rooms: () => chat.store.getState().rooms,
    unsent: () => chat.queue.store.getState().messages,
  };
}
