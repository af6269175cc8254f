import { setImmediate as afterPendingInput } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { timeOrderedId } from '@/backend/db/ids';
import { isUniqueViolation, onlyRow } from '@/backend/db/queries';
import { messages } from '@/backend/db/schema/chat';
import type { SendFrame } from '@/types/events/chat';
import type { Actor, Delivery, ServiceContext } from '../context';
import { attachFiles } from '../files/uses';
import { forbidden, notFound } from '../refusal';
import { toMessage } from './messageViews';
import { MAX_BATCH, prepareSendStatement, type Send } from './sendStatement';

const MAX_ATTEMPTS = 5;

type WantedFile = { sender: Actor; attachmentId: string };
type Waiting = {
  send: Send;
  file: WantedFile | null;
  attempts: number;
  resolve(id: string): void;
  reject(error: unknown): void;
};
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
  write(sender: Actor, frame: Omit<SendFrame, 'type'> & Partial<SendFrame>): Promise<string> {
    const { type: _type, roomId, clientId, text, attachmentId, ...rest } = frame;
    const extras = Object.keys(rest).length > 0 ? rest : null;
    const lane = this.lanes[roomId.charCodeAt(0) % 2 === 0 ? 0 : 1];
    const send = {
      id: timeOrderedId(),
      roomId,
      senderId: sender.id,
      clientId: clientId.toLowerCase(),
      text: text || null,
      extras,
    };
    const file = attachmentId ? { sender, attachmentId } : null;
    return new Promise((resolve, reject) => {
      lane.waiting.push({ send, file, attempts: 0, resolve, reject });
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
    const sentAt = now().toISOString();
    const sends = batch.map(({ send }) => send);
    const [first] = batch;
    const withFile = first?.file && (await this.storeWithFile(first.send, first.file, sentAt));
    const { verdicts, audiences } = withFile ?? (await this.store(sends, sentAt, publisher.processId));
    const attachment = withFile?.attachment ?? null;

    const deliveries: Delivery[] = [];
    const undecided: Waiting[] = [];
    batch.forEach((waiting, index) => {
      const { send } = waiting;
      const outcome = verdicts[index];
      switch (outcome?.verdict) {
        case 'stored': {
          const { seq, rev } = outcome;
          const { id, roomId, senderId, clientId, text, extras } = send;
          const message = toMessage({
            id,
            roomId,
            seq,
            rev,
            senderId,
            clientId,
            text,
            attachment,
            extras,
            sentAt,
            deletedAt: null,
            notice: null,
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

  /** The file is attached only to a message that was stored just now, and a refused file undoes the message. */
  private storeWithFile(send: Send, { sender, attachmentId }: WantedFile, sentAt: string) {
    const { db, publisher } = this.context;
    return db.transaction(async (tx) => {
      const result = await prepareSendStatement(tx)([send], sentAt, publisher.processId);
      if (onlyRow(result.verdicts).verdict !== 'stored') return { ...result, attachment: null };
      const attachment = onlyRow(await attachFiles(tx, sender, 'message', [{ attachmentId, useId: send.id }]));
      await tx.update(messages).set({ attachment }).where(eq(messages.id, send.id));
      return { ...result, attachment };
    });
  }
}

/**
 * A send with a file goes alone. A batch also stops before a repeated send: the statement only recognises a duplicate
 * of what is already committed.
 */
function takeBatch(waiting: Waiting[]) {
  if (waiting[0]?.file) return waiting.splice(0, 1);
  const clientIds = new Set<string>();
  for (const { send, file } of waiting) {
    if (file || clientIds.size === MAX_BATCH || clientIds.has(send.clientId)) break;
    clientIds.add(send.clientId);
  }
  return waiting.splice(0, clientIds.size);
}
