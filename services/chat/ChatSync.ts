import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/lib/api/client';
import { backoffMs } from '@/lib/backoff';
import type { CancelTimer, Clock } from '@/lib/clock';
import { unsubscribeAll } from '@/lib/Signal';
import { applyCatchUp, applyEvent, applyHistoryPage, isBehind } from '@/stores/chat/reducer';
import { hasOlderMessages, oldestHeldSeq, type ChatState, type ChatStore } from '@/stores/chat/state';
import type { CatchUp, CatchUpRequest } from '@/types/chat';
import type { ServerEvent } from '@/types/events';
import type { LiveSocket } from '../LiveSocket';

type Step = (state: ChatState) => ChatState;

const describe = ({ epoch, peopleVersion, rooms }: ChatState): CatchUpRequest => ({
  epoch,
  peopleVersion,
  rooms: Object.fromEntries(Object.values(rooms).map(({ id, rev, readSeq }) => [id, { rev, readSeq }])),
});

/** Keeps the chat store equal to the server: by events while they come in order, and otherwise by catching up. */
export class ChatSync {
  /** Why the latest catch-up failed, or null. */
  readonly status = createStore<{ error: unknown }>(() => ({ error: null }));

  private running: Promise<void> | null = null;
  private following: Promise<void> | null = null;
  /** The steps applied since the running catch-up described the state; they are applied again on top of its reply. */
  private journal: Step[] = [];
  private failures = 0;
  private cancelRetry: CancelTimer = () => {};
  private stopped = false;

  constructor(
    private readonly store: ChatStore,
    private readonly api: ApiClient['api'],
    private readonly socket: LiveSocket,
    private readonly clock: Clock,
  ) {}

  start() {
    return unsubscribeAll(
      this.socket.events.listen((event) => this.hear(event)),
      () => {
        this.stopped = true;
        this.cancelRetry();
      },
    );
  }

  /** Resolves after a catch-up that began no earlier than this call. One that fails is tried again with backoff. */
  catchUp(): Promise<void> {
    if (!this.running) return (this.running = this.fetchChanges().finally(() => (this.running = null)));
    return (this.following ??= this.running.then(() => {
      this.following = null;
      return this.catchUp();
    }));
  }

  async loadOlder(roomId: string) {
    const held = () => this.store.getState().rooms[roomId];
    const before = held();
    // A page is asked for again when the room changed under it.
    for (
      let room = before;
      room && hasOlderMessages(room) && room.thread[0]?.id === before?.thread[0]?.id;
      room = held()
    ) {
      const page = await this.api.messages.list.query({ roomId, cursor: String(oldestHeldSeq(room)) });
      this.apply((state) => applyHistoryPage(state, roomId, page));
      if (held() === room) return this.catchUp();
    }
  }

  /** Takes effect here at once; if the server misses it, the next catch-up tells it again. */
  markRead(roomId: string, seq: number) {
    if (seq <= (this.store.getState().rooms[roomId]?.readSeq ?? seq)) return;
    this.apply((state) => applyEvent(state, { type: 'room.marked', mark: { id: roomId, readSeq: seq } }));
    this.socket.send({ type: 'room.read', roomId, seq });
  }

  private hear(event: ServerEvent) {
    this.apply((state) => applyEvent(state, event));
    if (isBehind(this.store.getState(), event)) void this.catchUp();
  }

  private apply(step: Step) {
    if (this.running) this.journal.push(step);
    this.store.setState(step, true);
  }

  private async fetchChanges() {
    if (this.stopped) return;
    this.cancelRetry();
    this.journal = [];
    const asked = this.store.getState();
    try {
      const reply = await this.api.rooms.catchUp.query(describe(asked));
      // Steps taken on a restored server's former data do not belong on its present data.
      const steps = asked.epoch === reply.epoch ? this.journal : [];
      this.store.setState(
        steps.reduce((state, step) => step(state), applyCatchUp(asked, reply)),
        true,
      );
      this.failures = 0;
      this.status.setState({ error: null });
      this.resendReadMarks(reply);
    } catch (error) {
      this.status.setState({ error });
      if (!this.stopped) this.cancelRetry = this.clock.after(backoffMs(this.failures++), () => void this.catchUp());
    }
  }

  private resendReadMarks({ marks }: CatchUp) {
    const { rooms } = this.store.getState();
    for (const mark of marks) {
      const seq = rooms[mark.id]?.readSeq ?? 0;
      if (seq > mark.readSeq) this.socket.send({ type: 'room.read', roomId: mark.id, seq });
    }
  }
}
