import { randomUUID } from 'node:crypto';
import { setImmediate as afterPendingInput } from 'node:timers/promises';
import { isUniqueViolation } from '@/backend/db/queries';
import type { SendFrame } from '@/types/events/chat';
import type { Delivery, ServiceContext } from '../context';
import { forbidden, notFound } from '../refusal';
import { toMessage } from './messageViews';
import { MAX_BATCH, prepareSendStatement, type Send } from './sendStatement';

const MAX_ATTEMPTS = 5;

type Waiting = { send: Send; attempts: number; resolve(id: string): void; reject(error: unknown): void };
type Lane = { waiting: Waiting[]; draining: Promise<void> | null };

/**
 * The one way by which a person's message is stored. Whatever arrives during one write goes into the next, so batches
 * grow with the load and no timer delays a lone message. A room always takes the same lane, which keeps its order.
 */
export class MessageWriter {
  private readonly lanes: [Lane, Lane] = [
    { waiting: [], draining: null },
    { waiting: [], draining: null },
  ];
  private readonly store: ReturnType<typeof prepareSendStatement>;

  constructor(private readonly context: ServiceContext) {
    this.store = prepareSendStatement(context.db);
  }

  /** Resolves with the message's id once it is committed and fanned out. A repeat resolves with the first one's id. */
  write(senderId: string, frame: Omit<SendFrame, 'type'> & Partial<SendFrame>): Promise<string> {
    const { type: _type, roomId, clientId, text, ...rest } = frame;
    const extras = Object.keys(rest).length > 0 ? rest : null;
    const lane = this.lanes[roomId.charCodeAt(0) % 2 === 0 ? 0 : 1];
    const send = { id: randomUUID(), roomId, senderId, clientId: clientId.toLowerCase(), text: text || null, extras };
    return new Promise((resolve, reject) => {
      lane.waiting.push({ send, attempts: 0, resolve, reject });
      lane.draining ??= this.drain(lane);
    });
  }

  async finish() {
    await Promise.all(this.lanes.map((lane) => lane.draining));
  }

  private async drain(lane: Lane) {
    while (lane.waiting.length > 0) {
      await afterPendingInput();
      const batch = takeBatch(lane.waiting);
      try {
        lane.waiting.unshift(...(await this.commit(batch)));
      } catch (error) {
        // Another lane or process stored one of these first. The next attempt sees it as a duplicate.
        const isRace = isUniqueViolation(error) && batch.every((waiting) => ++waiting.attempts < MAX_ATTEMPTS);
        if (isRace) lane.waiting.unshift(...batch);
        else batch.forEach((waiting) => waiting.reject(error));
      }
    }
    lane.draining = null;
  }

  /** Returns the sends that have to be judged again. */
  private async commit(batch: Waiting[]) {
    const { publisher, now } = this.context;
    const sentAt = now();
    const sends = batch.map(({ send }) => send);
    const { verdicts, audiences } = await this.store(sends, sentAt, publisher.processId);

    const deliveries: Delivery[] = [];
    const undecided: Waiting[] = [];
    batch.forEach((waiting, index) => {
      const { send } = waiting;
      const outcome = verdicts[index];
      switch (outcome?.verdict) {
        case 'stored': {
          const message = toMessage({
            seq: outcome.seq,
            rev: outcome.rev,
            sentAt,
            deletedAt: null,
            notice: null,
            ...send,
          });
          deliveries.push({ userIds: audiences?.[send.roomId] ?? [], event: { type: 'message.new', message } });
          return waiting.resolve(send.id);
        }
        case 'duplicate':
          return waiting.resolve(outcome.earlierId);
        case 'members_changed':
          return undecided.push(waiting);
        case 'not_a_member':
          return waiting.reject(notFound('not_a_member'));
        default:
          return waiting.reject(forbidden(outcome?.verdict));
      }
    });
    publisher.deliverHere(deliveries);
    return undecided;
  }
}

/** Stops before a repeated send: the statement only recognises a duplicate of what is already committed. */
function takeBatch(waiting: Waiting[]) {
  const clientIds = new Set<string>();
  for (const { send } of waiting) {
    if (clientIds.size === MAX_BATCH || clientIds.has(send.clientId)) break;
    clientIds.add(send.clientId);
  }
  return waiting.splice(0, clientIds.size);
}
