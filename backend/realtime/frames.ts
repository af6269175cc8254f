import type { MessageWriter } from '@/backend/services/chat/MessageWriter';
import { markRead } from '@/backend/services/chat/marks';
import { announceTyping } from '@/backend/services/chat/typing';
import type { ServiceContext } from '@/backend/services/context';
import { refusalFor } from '@/backend/services/faults';
import type { Allowance } from '@/backend/services/limiter';
import { parseOrRefuse, type RefusalKind } from '@/backend/services/refusal';
import { SECOND } from '@/constants/time';
import { parseJson } from '@/domain/json';
import { clientFrameSchema, type ClientFrame, type ServerEvent } from '@/types/events';
import { sendHeaderSchema } from '@/types/events/chat';
import type { Connection } from './Connection';

const FRAMES_PER_USER: Allowance = { name: 'frames', points: 600, perMs: 10 * SECOND, inMemory: true };
const PASSING: RefusalKind[] = ['TOO_MANY_REQUESTS', 'SERVICE_UNAVAILABLE'];

/** Answers one frame from a client. A bad frame gets an error, and the socket stays open. */
export function createFrameHandler(context: ServiceContext, writer: MessageWriter) {
  async function act(connection: Connection, frame: ClientFrame) {
    switch (frame.type) {
      case 'message.send': {
        const id = await writer.write(connection.actor, frame);
        return connection.send({ type: 'message.ack', clientId: frame.clientId, id });
      }
      case 'room.read':
        return markRead(context, connection.actor, frame.roomId, frame.seq);
      case 'room.typing':
        return announceTyping(context, connection.actor, frame.roomId);
      case 'ping':
        return connection.send({ type: 'pong' });
    }
  }

  function explain(error: unknown, json: unknown): ServerEvent {
    const refusal = refusalFor(context, error);
    const reason = refusal?.reason ?? 'server_error';
    const send = sendHeaderSchema.safeParse(json);
    if (!send.success) return { type: 'error', error: reason };
    const final = refusal !== undefined && !PASSING.includes(refusal.kind);
    return { type: 'message.refused', clientId: send.data.clientId, reason, final };
  }

  return async (connection: Connection, text: string) => {
    const json = parseJson(text);
    try {
      await context.limiter.spend(FRAMES_PER_USER, connection.actor.id);
      await act(connection, parseOrRefuse(clientFrameSchema, json));
    } catch (error) {
      connection.send(explain(error, json));
    }
  };
}
