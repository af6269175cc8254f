import { createStore } from 'zustand/vanilla';
import { SECOND } from '@/constants/time';
import { Failure } from '@/lib/api/failures';
import type { CancelTimer } from '@/lib/clock';
import type { Device } from '@/lib/device/Device';
import { recordsIn } from '@/lib/records';
import { unsubscribeAll } from '@/lib/Signal';
import { unsentSchema, type Unsent, type UnsentState } from '@/stores/chat/unsent';
import type { ServerEvent } from '@/types/events';
import type { LiveSocket } from '../LiveSocket';
import { storagePrefixes } from '../storagePrefixes';

const MAX_TRIES = 3;
const ACK_WITHIN_MS = 10 * SECOND;
const PAUSE_AFTER_REFUSAL_MS = 2 * SECOND;

/** A room waits either for the ack of one message or, with no `clientId`, for a pause to end. */
type Hold = { clientId?: string; cancel: CancelTimer };

/**
 * Messages that the server has not confirmed. Each is its own record on disk, so tabs cannot overwrite each other's,
 * and a room has one unacknowledged message at a time, so they arrive in order.
 */
export class SendQueue {
  readonly store = createStore<UnsentState>(() => ({ messages: [] }));
  private readonly records;
  private readonly topic;
  private readonly holds = new Map<string, Hold>();
  private lastChange: Promise<unknown> = Promise.resolve();
  private isSender = false;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'tabs' | 'clock' | 'randomId'>,
    private readonly socket: LiveSocket,
    userId: string,
  ) {
    this.topic = `${storagePrefixes(userId).own}unsent/`;
    this.records = recordsIn(device.storage, this.topic, unsentSchema);
  }

  private get messages() {
    return this.store.getState().messages;
  }

  load() {
    return this.inTurn(async () => {
      this.store.setState({ messages: (await this.records.all()).sort((a, b) => a.queuedAt - b.queuedAt) });
    });
  }

  start() {
    const stopped = new AbortController();
    // One tab sends for all. The lock passes to another when that tab closes.
    void this.device.tabs.exclusive(this.topic, async () => {
      if (stopped.signal.aborted) return;
      this.isSender = true;
      void this.load();
      await new Promise((release) => stopped.signal.addEventListener('abort', release));
    });
    return unsubscribeAll(
      this.device.tabs.listen(this.topic, () => void this.load()),
      this.socket.events.listen((event) => this.hear(event)),
      this.socket.opened.listen(() => this.sendNext()),
      this.socket.closed.listen(() => {
        for (const { clientId } of this.holds.values()) if (clientId) this.countFailedTry(clientId, 'unreachable');
      }),
      () => {
        this.isSender = false;
        stopped.abort();
        for (const roomId of this.holds.keys()) this.release(roomId);
      },
    );
  }

  /** Resolves once the message is on disk. If it rejects, the caller still has the only copy. */
  enqueue(content: Pick<Unsent, 'roomId' | 'text'>) {
    return this.inTurn(async () => {
      const queuedAt = Math.max(this.device.clock.now(), (this.messages.at(-1)?.queuedAt ?? 0) + 1);
      const message: Unsent = { ...content, clientId: this.device.randomId(), queuedAt, tries: 0, failure: null };
      await this.records.put(message.clientId, message).catch(() => {
        throw new Failure('storage_failed');
      });
      this.show([...this.messages, message]);
    });
  }

  retry(clientId: string) {
    return this.change(clientId, (message) => ({ ...message, tries: 0, failure: null }));
  }

  /** Takes a message off the queue, because the server has it or the user gave it up. */
  remove(clientId: string) {
    return this.change(clientId, ({ roomId }) => {
      if (this.holds.get(roomId)?.clientId === clientId) this.release(roomId);
      return null;
    });
  }

  private hear(event: ServerEvent) {
    if (event.type === 'message.ack') void this.remove(event.clientId);
    if (event.type === 'message.refused') this.countFailedTry(event.clientId, event.reason, event);
  }

  private sendNext() {
    if (!this.isSender || !this.socket.isOpen) return;
    for (const { clientId, roomId, text, failure } of this.messages) {
      if (failure || this.holds.has(roomId)) continue;
      const cancel = this.device.clock.after(ACK_WITHIN_MS, () => this.countFailedTry(clientId, 'unreachable'));
      this.holds.set(roomId, { clientId, cancel });
      this.socket.send({ type: 'message.send', clientId, roomId, text });
    }
  }

  private countFailedTry(clientId: string, reason: string, refusal?: { final: boolean }) {
    void this.change(clientId, (message) => {
      const { roomId } = message;
      if (this.holds.get(roomId)?.clientId !== clientId) return message;
      this.release(roomId);
      const tries = message.tries + 1;
      if (refusal?.final || tries >= MAX_TRIES) return { ...message, tries, failure: reason };
      if (refusal) this.pause(roomId, tries * PAUSE_AFTER_REFUSAL_MS);
      return { ...message, tries };
    });
  }

  private pause(roomId: string, milliseconds: number) {
    const cancel = this.device.clock.after(milliseconds, () => {
      this.release(roomId);
      this.sendNext();
    });
    this.holds.set(roomId, { cancel });
  }

  private release(roomId: string) {
    this.holds.get(roomId)?.cancel();
    this.holds.delete(roomId);
  }

  /** Replaces or, given null, removes a message that is still queued. */
  private change(clientId: string, revise: (message: Unsent) => Unsent | null) {
    return this.inTurn(async () => {
      const message = this.messages.find((queued) => queued.clientId === clientId);
      if (!message) return;
      const revised = revise(message);
      await (revised ? this.records.put(clientId, revised) : this.records.remove(clientId)).catch(() => {
        // An outdated record costs one repeated send after a restart, which the server recognises.
      });
      this.show(this.messages.flatMap((queued) => (queued === message ? (revised ?? []) : queued)));
    });
  }

  private show(messages: Unsent[]) {
    this.store.setState({ messages });
    this.device.tabs.tell(this.topic);
  }

  /** Changes run one at a time, so that a slow disk cannot reorder them. */
  private inTurn(change: () => Promise<void>) {
    const done = this.lastChange.then(change).finally(() => this.sendNext());
    this.lastChange = done.catch(() => {});
    return done;
  }
}
