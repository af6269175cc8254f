import type { Delivery } from '@/backend/services/context';
import { SIGN_IN_ENDED } from '@/types/events';
import { encodeEvent, type Connection } from './Connection';

const SERVICE_RESTART = 1012;

/** The open sockets of this process, by user. */
export class Hub {
  private readonly byUser = new Map<string, Set<Connection>>();
  /** Rises whenever sockets are closed for their sign-in, so that a handshake under way can check its own again. */
  revocations = 0;

  get isEmpty() {
    return this.byUser.size === 0;
  }

  countFor(userId: string) {
    return this.byUser.get(userId)?.size ?? 0;
  }

  add(connection: Connection) {
    const { id } = connection.actor;
    this.byUser.set(id, (this.byUser.get(id) ?? new Set<Connection>()).add(connection));
  }

  remove(connection: Connection) {
    const { id } = connection.actor;
    this.byUser.get(id)?.delete(connection);
    if (this.countFor(id) === 0) this.byUser.delete(id);
  }

  *connections() {
    for (const connections of this.byUser.values()) yield* connections;
  }

  deliver(deliveries: Delivery[]) {
    for (const { userIds, event } of deliveries) {
      const frame = encodeEvent(event);
      for (const userId of userIds) this.byUser.get(userId)?.forEach((connection) => connection.write(frame));
    }
  }

  disconnect(signInIds: readonly string[]) {
    this.revocations++;
    const ended = new Set(signInIds);
    for (const { actor, socket } of this.connections()) if (ended.has(actor.signInId)) socket.close(SIGN_IN_ENDED);
  }

  /** Makes every client connect again, which checks its sign-in anew and has it catch up. */
  disconnectAll() {
    this.revocations++;
    for (const { socket } of this.connections()) socket.close(SERVICE_RESTART);
  }
}
