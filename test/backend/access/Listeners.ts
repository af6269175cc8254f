import { until } from '../../support/client';
import { MEMBERS } from './roles';

const isClosed = ({ socket }) => socket.readyState !== socket.OPEN;

/** A socket for each signed-in role, on one server process. */
export class Listeners {
  lines = {};

  constructor(instance, world) {
    this.instance = instance;
    this.world = world;
  }

  async reset() {
    for (const role of MEMBERS) {
      if (!this.lines[role] || isClosed(this.lines[role]))
        this.lines[role] = await this.world[role].connect(this.instance);
      this.lines[role].events.length = 0;
    }
  }

  hasHeard(type) {
    return Object.values(this.lines).some((line) => line.received(type).length > 0);
  }

  /** What each role heard before the `pong` that is published after a call. A socket's end counts as an event. */
  async collect() {
    const isDone = (line) => isClosed(line) || line.received('pong').length > 0;
    await until('every socket', () => Object.values(this.lines).every(isDone));
    return Object.entries(this.lines).flatMap(([role, line]) =>
      [...line.events, ...(isClosed(line) ? [{ type: 'closed' }] : [])]
        .filter(({ type }) => type !== 'pong')
        .map((event) => ({ role, event })),
    );
  }
}
