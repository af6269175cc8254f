import { createStore } from 'zustand/vanilla';
import { SECOND } from '@/constants/time';
import { parseJsonAs } from '@/domain/json';
import { backoffMs } from '@/lib/backoff';
import type { CancelTimer } from '@/lib/clock';
import type { Device, SocketLine } from '@/lib/device/Device';
import { Signal, unsubscribeAll } from '@/lib/Signal';
import { serverEventSchema, SIGN_IN_ENDED, type ClientFrame, type ServerEvent } from '@/types/events';

const QUIET_BEFORE_PING_MS = 20 * SECOND;
const ANSWER_WITHIN_MS = 10 * SECOND;

export type SocketStatus = 'connecting' | 'online' | 'offline';

type Dialer = {
  address(): Promise<string>;
  /** Called when the server may have refused the token: a WebSocket is never told why its handshake failed. */
  checkSignIn(): void;
};

/** Keeps one socket open. It only carries frames: what was missed while it was closed is for others to fetch. */
export class LiveSocket {
  readonly store = createStore<{ status: SocketStatus }>(() => ({ status: 'connecting' }));
  readonly opened = new Signal();
  readonly closed = new Signal();
  readonly events = new Signal<ServerEvent>();

  private line: SocketLine | null = null;
  /** Identifies the current attempt, so that late news from an abandoned one is ignored. */
  private attempt = 0;
  private failures = 0;
  private cancelTimer: CancelTimer = () => {};

  constructor(
    private readonly device: Device,
    private readonly dialer: Dialer,
  ) {}

  get isOpen() {
    return this.store.getState().status === 'online';
  }

  start() {
    void this.connect();
    return unsubscribeAll(
      // The network state only hurries things along: it can say "offline" while the server answers.
      this.device.onNetworkChange((isConnected) => (isConnected ? this.verify() : this.reconnectLater())),
      this.device.onForeground(() => this.verify()),
      () => this.hangUp(),
    );
  }

  /** Does nothing while the socket is closed. */
  send(frame: ClientFrame) {
    if (this.isOpen) this.line?.send(JSON.stringify(frame));
  }

  private verify() {
    if (this.isOpen) this.ping();
    else void this.connect();
  }

  private async connect() {
    this.hangUp();
    const attempt = this.attempt;
    const isCurrent = () => attempt === this.attempt;
    const address = await this.dialer.address().catch(() => null);
    if (!isCurrent()) return;
    if (!address) return this.reconnectLater();

    this.setTimer(ANSWER_WITHIN_MS, () => this.reconnectLater());
    this.line = this.device.openSocket(address, {
      onOpen: () => isCurrent() && this.handleOpen(),
      onFrame: (text) => isCurrent() && this.handleFrame(text),
      onClose: (code) => isCurrent() && this.handleClose(code),
    });
  }

  private handleOpen() {
    this.failures = 0;
    this.setTimer(QUIET_BEFORE_PING_MS, () => this.ping());
    this.store.setState({ status: 'online' });
    this.opened.emit();
  }

  private handleFrame(text: string) {
    this.setTimer(QUIET_BEFORE_PING_MS, () => this.ping());
    // An event that this version of the app does not know is skipped.
    const event = parseJsonAs(serverEventSchema, text);
    if (event) this.events.emit(event);
  }

  private handleClose(code: number) {
    if (!this.isOpen || code === SIGN_IN_ENDED) this.dialer.checkSignIn();
    this.reconnectLater();
  }

  private ping() {
    this.setTimer(ANSWER_WITHIN_MS, () => this.reconnectLater());
    this.send({ type: 'ping' });
  }

  private reconnectLater() {
    const wasOpen = this.isOpen;
    this.hangUp();
    this.store.setState({ status: 'offline' });
    this.setTimer(backoffMs(this.failures++), () => void this.connect());
    if (wasOpen) this.closed.emit();
  }

  private hangUp() {
    this.attempt++;
    this.cancelTimer();
    this.line?.close();
    this.line = null;
  }

  private setTimer(milliseconds: number, task: () => void) {
    this.cancelTimer();
    this.cancelTimer = this.device.clock.after(milliseconds, task);
  }
}
