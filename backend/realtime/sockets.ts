import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { setImmediate as afterPendingInput } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import { describeFailure } from '@/backend/http/failures';
import { requireOwnOrigin } from '@/backend/http/origin';
import { authenticate, findEndedSignIns } from '@/backend/services/account/signIns';
import { MessageWriter } from '@/backend/services/chat/MessageWriter';
import type { Actor, ServiceContext } from '@/backend/services/context';
import { rateLimited } from '@/backend/services/refusal';
import { SECOND } from '@/constants/time';
import { Connection } from './Connection';
import { createFrameHandler } from './frames';
import type { Hub } from './Hub';

// Far above the longest valid frame, so that an over-long text gets its own refusal rather than a closed socket.
const MAX_FRAME_BYTES = 256 * 1024;
const SOCKETS_PER_USER = 30;
const PING_MS = 30 * SECOND;

export function startSockets(context: ServiceContext, hub: Hub) {
  const server = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: MAX_FRAME_BYTES });
  const writer = new MessageWriter(context);
  const handleFrame = createFrameHandler(context, writer);
  let closing = false;
  let reading: Promise<void> | null = null;

  /** Frames take less CPU in one run, once every ready socket has been read, than between system calls. */
  const afterReading = () => (reading ??= afterPendingInput().finally(() => (reading = null)));

  async function admit(request: IncomingMessage): Promise<Actor> {
    requireOwnOrigin(context.settings, request.headers);
    const token = new URLSearchParams(request.url?.split('?')[1]).get('token') ?? undefined;
    const revocations = hub.revocations;
    const actor = await authenticate(context, token);
    if (hub.revocations !== revocations) return admit(request);
    if (hub.countFor(actor.id) >= context.limiter.scaled(SOCKETS_PER_USER)) throw rateLimited();
    return actor;
  }

  function serve(actor: Actor, socket: WebSocket, stream: Duplex) {
    const connection = new Connection(actor, socket, stream);
    hub.add(connection);
    socket.on('close', () => hub.remove(connection));
    // ws closes the socket itself, with a code that tells the client why.
    socket.on('error', ignore);
    socket.on('ping', () => connection.dropIfBehind());
    socket.on('pong', () => (connection.answeredLastPing = true));
    socket.on('message', (data) => {
      // A closing socket still delivers frames, and it may be closing because its sign-in was revoked.
      if (connection.isOpen && !closing) void afterReading().then(() => handleFrame(connection, data.toString()));
    });
  }

  /** The process that ended a sign-in may have died before it could tell the others. */
  async function closeEndedSignIns() {
    const signInIds = [...hub.connections()].map(({ actor }) => actor.signInId);
    const ended = await findEndedSignIns(context, signInIds);
    if (ended.length > 0) hub.disconnect(ended);
  }

  const heartbeat = setInterval(() => {
    closeEndedSignIns().catch((error: unknown) => context.log.warn({ err: error }, 'Could not check open sockets'));
    for (const connection of hub.connections()) {
      if (connection.answeredLastPing) connection.socket.ping();
      else connection.socket.terminate();
      connection.answeredLastPing = false;
    }
  }, PING_MS);

  return {
    async upgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
      stream.on('error', ignore);
      try {
        const actor = await admit(request);
        server.handleUpgrade(request, stream, head, (socket) => serve(actor, socket, stream));
      } catch (error) {
        const { status, body } = describeFailure(context, error);
        const headers = 'Connection: close\r\nContent-Type: application/json';
        stream.once('finish', () => stream.destroy());
        stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${JSON.stringify(body)}`);
      }
    },

    /** Stores and acknowledges what has already arrived, then lets the clients go. */
    async close() {
      closing = true;
      clearInterval(heartbeat);
      server.close();
      await afterPendingInput();
      await writer.finish();
      hub.disconnectAll();
    },
  };
}

function ignore() {}
