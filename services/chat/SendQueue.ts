import { createStore } from 'zustand/vanilla';
import { SECOND } from '@/constants/time';
import type { ErrorCode } from '@/constants/translations/errors';
import { takingTurns } from '@/domain/turns';
import { Failure, reasonOf } from '@/lib/api/failures';
import type { CancelTimer } from '@/lib/clock';
import type { Device } from '@/lib/device/Device';
import type { LocalFile } from '@/lib/device/files/DeviceFiles';
import type { Rota } from '@/lib/device/tabs/SiblingTabs';
import { recordsIn } from '@/lib/records';
import { Signal, unsubscribeAll } from '@/lib/Signal';
import { unsentSchema, type Unsent, type UnsentState } from '@/stores/chat/unsent';
import type { ServerEvent } from '@/types/events';
import type { FileDetails } from '@/types/files';
import type { LiveSocket } from '../LiveSocket';
import { storagePrefixes } from '../storagePrefixes';
import type { QueuedFiles } from './queuedFiles';

const MAX_TRIES = 3;
const ACK_WITHIN_MS = 10 * SECOND;
const PAUSE_AFTER_REFUSAL_MS = 2 * SECOND;
const REMIND_SENDER_EVERY_MS = 5 * SECOND;
const FINAL_UPLOAD_FAILURES: ErrorCode[] = ['file_too_large', 'file_unreadable', 'photo_unreadable'];

/** What a room's next message waits for. A pause belongs to no message. */
type Hold = { until: 'upload' | 'ack' | 'pause'; clientId?: string; cancel: CancelTimer };

/**
 * Messages that the server has not confirmed. Each is its own record on disk, so tabs cannot overwrite each other's,
 * and a room has one unacknowledged message at a time, so they arrive in order.
 */
export class SendQueue {
  readonly store = createStore<UnsentState>(() => ({ messages: [] }));
  /** Tells the room of each message that is queued in this tab. */
  readonly queued = new Signal<string>();
  private readonly records;
  private readonly topic;
  private readonly holds = new Map<string, Hold>();
  private readonly takeTurn = takingTurns(1);
  private rota: Rota | null = null;
  private isSender = false;
  private cancelReminder: CancelTimer = () => {};

  constructor(
    private readonly device: Pick<Device, 'storage' | 'tabs' | 'clock' | 'randomId'>,
    private readonly socket: LiveSocket,
    userId: string,
    private readonly files: QueuedFiles,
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
      // Another tab may have settled or discarded the message that a room waits for.
      for (const [roomId, { clientId }] of this.holds) {
        if (clientId && !this.messages.some((message) => message.clientId === clientId)) this.release(roomId);
      }
    });
  }

  start() {
    // One tab sends for all.
    this.rota = this.device.tabs.joinRota(this.topic, {
      isAble: () => this.socket.isOpen,
      begin: () => {
        this.isSender = true;
        void this.load();
      },
      end: () => {
        this.isSender = false;
        for (const roomId of this.holds.keys()) this.release(roomId);
      },
    });
    return unsubscribeAll(
      this.device.tabs.listen(this.topic, () => void this.load()),
      this.socket.events.listen((event) => this.hear(event)),
      this.socket.opened.listen(() => this.sendNext()),
      this.socket.closed.listen(() => {
        for (const [roomId, { until, clientId }] of this.holds) {
          if (until === 'ack' && clientId) this.countFailedTry(clientId, 'unreachable');
          // Time offline costs no try, so an upload just starts again when the socket is back.
          if (until === 'upload') this.release(roomId);
        }
      }),
      () => {
        this.rota?.leave();
        this.rota = null;
        this.cancelReminder();
      },
    );
  }

  /** Resolves once the message is on disk. If it rejects, the caller still has the only copy. */
  enqueue(content: Pick<Unsent, 'roomId' | 'text' | 'extras'>, picked?: LocalFile) {
    return this.inTurn(async () => {
      const queuedAt = Math.max(this.device.clock.now(), (this.messages.at(-1)?.queuedAt ?? 0) + 1);
      const clientId = this.device.randomId();
      const file = picked && (await this.files.keep(clientId, picked));
      const message: Unsent = { ...content, clientId, file, queuedAt, tries: 0, failure: null };
      await this.records.put(clientId, message).catch(async () => {
        if (file) await this.files.discard(clientId);
        throw new Failure('storage_failed');
      });
      this.show([...this.messages, message]);
      this.queued.emit(message.roomId);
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
    if (!this.socket.isOpen) return;
    if (!this.isSender) return this.remindSender();
    for (const { clientId, roomId, text, extras, file, attachmentId, failure } of this.messages) {
      if (failure || this.holds.has(roomId)) continue;
      if (file && !attachmentId) {
        void this.upload(clientId, roomId, file);
        continue;
      }
      const cancel = this.device.clock.after(ACK_WITHIN_MS, () => this.countFailedTry(clientId, 'unreachable'));
      this.holds.set(roomId, { until: 'ack', clientId, cancel });
      this.socket.send({ type: 'message.send', clientId, roomId, text, attachmentId, ...extras });
    }
  }

  /** For as long as messages wait, since the sending tab can freeze or lose its socket at any point. */
  private remindSender() {
    this.cancelReminder();
    if (!this.rota || this.messages.every(({ failure }) => failure)) return;
    this.rota.urge();
    this.cancelReminder = this.device.clock.after(REMIND_SENDER_EVERY_MS, () => this.sendNext());
  }

  private async upload(clientId: string, roomId: string, file: FileDetails) {
    const abort = new AbortController();
    this.holds.set(roomId, { until: 'upload', clientId, cancel: () => abort.abort() });
    try {
      const { id: attachmentId } = await this.files.upload(clientId, file, abort.signal);
      await this.change(clientId, (message) => {
        if (abort.signal.aborted) return message;
        this.release(roomId);
        return { ...message, attachmentId };
      });
    } catch (error) {
      if (abort.signal.aborted) return;
      const reason = reasonOf(error);
      this.countFailedTry(clientId, reason, { final: FINAL_UPLOAD_FAILURES.includes(reason) });
    }
  }

  private countFailedTry(clientId: string, reason: string, refusal?: { final: boolean }) {
    void this.change(clientId, (message) => {
      const { roomId } = message;
      if (this.holds.get(roomId)?.clientId !== clientId) return message;
      this.release(roomId);
      const tries = message.tries + 1;
      // The server sweeps an upload that waits too long. The copy here goes up again.
      const wasSwept = reason === 'attachment_not_found';
      const tried = { ...message, tries, attachmentId: wasSwept ? undefined : message.attachmentId };
      if ((refusal?.final && !wasSwept) || tries >= MAX_TRIES) return { ...tried, failure: reason };
      if (refusal) this.pause(roomId, tries * PAUSE_AFTER_REFUSAL_MS);
      return tried;
    });
  }

  private pause(roomId: string, milliseconds: number) {
    const cancel = this.device.clock.after(milliseconds, () => {
      this.release(roomId);
      this.sendNext();
    });
    this.holds.set(roomId, { until: 'pause', cancel });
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
      if (revised === message) return;
      await (revised ? this.rewrite(revised) : this.erase(message)).catch(() => {
        // An outdated record costs one repeated send after a restart, which the server recognises.
      });
      this.show(
        this.messages.map((queued) => (queued === message ? revised : queued)).filter((queued) => queued !== null),
      );
    });
  }

  /** A tab that wakes late must not bring back what another has discarded meanwhile. */
  private async rewrite(message: Unsent) {
    if (await this.records.get(message.clientId)) await this.records.put(message.clientId, message);
  }

  private async erase({ clientId, file }: Unsent) {
    await this.records.remove(clientId);
    if (file) await this.files.discard(clientId);
  }

  private show(messages: Unsent[]) {
    this.store.setState({ messages });
    this.device.tabs.tell(this.topic);
  }

  /** Changes run one at a time, so that a slow disk cannot reorder them. */
  private inTurn(change: () => Promise<void>) {
    return this.takeTurn(() => change().finally(() => this.sendNext()));
  }
}
