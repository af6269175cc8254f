import { getUntypedClient } from '@trpc/client';
import { apiRouter } from '@/backend/trpc/router';
import { until } from '../../support/client';
import { download } from '../../support/files';

export const PROCEDURES = apiRouter._def.procedures;
/** The events that answer a frame, on the socket that sent it. */
export const REPLIES = ['pong', 'error', 'message.ack', 'message.refused'];

const OUTCOMES = { 101: 'OK', 200: 'OK', 202: 'OK', 401: 'UNAUTHORIZED', 403: 'FORBIDDEN', 404: 'NOT_FOUND' };

/** Gives a refused handshake as a reply. */
export const openSocket = (caller) =>
  caller.connect().then(
    (line) => ({ status: 101, line }),
    ({ message }) => ({ status: /\d{3}$/.exec(message)?.[0] ?? message }),
  );

async function callProcedure({ name }, caller, input) {
  try {
    const reply = await getUntypedClient(caller.api)[PROCEDURES[name]._def.type](name, input);
    const exported = name.endsWith('.exportFile') ? (await download(caller, reply.id)).bytes : '';
    return { outcome: 'OK', text: `${JSON.stringify(reply)}${exported}` };
  } catch (error) {
    return { outcome: error.data?.code ?? error.message, text: JSON.stringify(error.shape) };
  }
}

async function sendFrame({ name, hears = {} }, caller, fields, farListeners) {
  const { status, line } = await openSocket(caller);
  if (!line) return { outcome: OUTCOMES[status] ?? status, text: '' };

  line.write({ type: name, ...fields });
  const findReply = () => line.events.find(({ type }) => REPLIES.includes(type));
  // A frame that has no reply is done once its last event has arrived.
  await until(name, () => findReply() || farListeners.hasHeard(Object.keys(hears).at(-1)));
  line.socket.close();
  const reason = findReply()?.error ?? findReply()?.reason ?? 'OK';
  return {
    outcome: /^not_a_member$|not_found$/.test(reason) ? 'NOT_FOUND' : reason,
    text: JSON.stringify(line.events),
  };
}

/** Makes a row's call, and resolves with how it ended and with all the text that came back. */
export async function makeCall(row, world, caller, farListeners) {
  if (row.request) {
    const { status, bytes = '' } = await row.request(world, caller);
    return { outcome: OUTCOMES[status] ?? status, text: String(bytes) };
  }
  const send = row.name in PROCEDURES ? callProcedure : sendFrame;
  return send(row, caller, await row.input?.(world, caller), farListeners);
}
