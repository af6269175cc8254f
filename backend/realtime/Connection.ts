import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { Actor } from '@/backend/services/context';
import type { ServerEvent } from '@/types/events';

/** A client that has stopped reading is dropped at this backlog; it catches up when it returns. */
const MAX_BACKLOG_BYTES = 8 * 1024 * 1024;

export const encodeEvent = (event: ServerEvent) => Buffer.from(JSON.stringify(event));

const AS_TEXT = { binary: false };
const uncork = (stream: Duplex) => stream.uncork();

/** One signed-in socket. */
export class Connection {
  answeredLastPing = true;

  constructor(
    readonly actor: Actor,
    readonly socket: WebSocket,
    private readonly stream: Duplex,
  ) {}

  get isOpen() {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(event: ServerEvent) {
    this.write(encodeEvent(event));
  }

  dropIfBehind() {
    if (this.socket.bufferedAmount > MAX_BACKLOG_BYTES) this.socket.terminate();
  }

  write(frame: Buffer) {
    this.dropIfBehind();
    if (!this.isOpen) return;
    // All that one batch has for this socket leaves in one system call.
    if (!this.stream.writableCorked) {
      this.stream.cork();
      process.nextTick(uncork, this.stream);
    }
    this.socket.send(frame, AS_TEXT);
  }
}
