import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/lib/api/client';
import { backoffMs } from '@/lib/backoff';
import type { CancelTimer, Clock } from '@/lib/clock';
import { unsubscribeAll, type Unsubscribe } from '@/lib/Signal';
import {
  applyCatchUp,
  applyEvent,
  applyHistoryPage,
  applyRead,
  isBehind,
  shedAround,
  shedHistory,
} from '@/stores/chat/reducer';
import type { ChatState, ChatStore } from '@/stores/chat/state';
import { revisionsOf, type CatchUp, type CatchUpRequest, type HistoryPage } from '@/types/chat';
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
  private readonly viewedIds: string[] = [];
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

  /** While a room is viewed, what it has loaded stays in memory, until its viewer sheds some. */
  view(roomId: string): Unsubscribe {
    this.viewedIds.push(roomId);
    return () => {
      this.viewedIds.splice(this.viewedIds.indexOf(roomId), 1);
      this.shedUnlessViewed(roomId);
    };
  }

  shedAround(roomId: string, shownSeq?: number) {
    this.store.setState((state) => shedAround(state, roomId, shownSeq), true);
  }

  loadBefore(roomId: string, seq: number) {
    return this.loadPage(roomId, () => this.api.messages.list.query({ roomId, cursor: String(seq) }));
  }

  loadQuoted(roomId: string, id: string) {
    return this.loadPage(roomId, () => this.api.messages.quoted.query({ roomId, id }));
  }

  /** Takes effect here at once; if the server misses it, the next catch-up tells it again. */
  markRead(roomId: string, seq: number) {
    if (seq <= (this.store.getState().rooms[roomId]?.readSeq ?? seq)) return;
    this.apply((state) => applyRead(state, roomId, seq));
    this.socket.send({ type: 'room.read', roomId, seq });
  }

  private async loadPage(roomId: string, fetchPage: () => Promise<HistoryPage>): Promise<void> {
    const before = this.store.getState().rooms[roomId];
    const page = await fetchPage();
    const room = this.store.getState().rooms[roomId];
    if (!before || !room) return;
    if (page.revisions >= revisionsOf(room)) return this.apply((state) => applyHistoryPage(state, roomId, page));
    // Either the room changed under the page, or the server is behind what is held, as after a restore.
    return revisionsOf(room) > revisionsOf(before) ? this.loadPage(roomId, fetchPage) : this.catchUp();
  }

  private hear(event: ServerEvent) {
    this.apply((state) => applyEvent(state, event));
    if (isBehind(this.store.getState(), event)) void this.catchUp();
    if (event.type === 'message.new') this.shedUnlessViewed(event.message.roomId);
  }

  /** Not a step for the journal: by the time of the catch-up's reply, the room may be in view. */
  private shedUnlessViewed(roomId: string) {
    if (!this.viewedIds.includes(roomId)) this.store.setState((state) => shedHistory(state, roomId), true);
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
      // Around a restore, a step may be about the former data or the present. Asking again is right for both.
      const steps = asked.epoch === reply.epoch ? this.journal : [];
      if (steps.length < this.journal.length) void this.catchUp();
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
