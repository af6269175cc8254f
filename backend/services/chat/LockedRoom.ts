import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { MINUTE } from '@/constants/time';
import type { Notice } from '@/types/chat';
import type { ServerEvent } from '@/types/events';
import type { Actor, Delivery, ServiceContext } from '../context';
import { eraseUnusedFiles } from '../files/erasing';
import { releaseUses } from '../files/uses';
import type { Allowance } from '../limiter';
import { badRequest, forbidden } from '../refusal';
import { requireRoom, type RoomAccess } from './gate';
import { toMessage } from './messageViews';

const CHANGES_PER_USER: Allowance = { name: 'room-changes', points: 600, perMs: MINUTE, inMemory: true };

type RoomRow = RoomAccess['room'];

/** A room under its row lock, as one member changes it. The events that it gathers leave after the commit. */
export class LockedRoom {
  readonly deliveries: Delivery[] = [];
  readonly releasedFileIds: string[] = [];
  row: RoomRow;

  constructor(
    readonly tx: Database,
    /** As things stood when the lock was taken. */
    readonly access: RoomAccess,
    readonly now: Date,
  ) {
    this.row = access.room;
  }

  requireWritable() {
    if (this.access.bar) throw forbidden(this.access.bar);
  }

  requireGroup() {
    if (this.row.type !== 'group') throw badRequest('groups_only');
  }

  members() {
    return this.tx.select().from(roomMembers).where(eq(roomMembers.roomId, this.row.id));
  }

  /** Takes the room's next `rev`. */
  async advance(changes: Partial<RoomRow> = {}) {
    const next = { ...changes, rev: this.row.rev + 1 };
    this.row = onlyRow(await this.tx.update(rooms).set(next).where(eq(rooms.id, this.row.id)).returning());
    return next.rev;
  }

  async releaseFilesOf(messageIds: string[]) {
    for (const fileId of await releaseUses(this.tx, 'message', messageIds)) this.releasedFileIds.push(fileId);
  }

  tell(userIds: string[], event: ServerEvent) {
    this.deliveries.push({ userIds, event });
  }

  askToCatchUp(userIds: string[]) {
    this.tell(userIds, { type: 'room.updated', roomId: this.row.id, rev: this.row.rev });
  }

  /** Completes a change of title, owner or members: it shows in the thread, and whoever was or is a member hears. */
  async record(notice: Notice, changes: Partial<RoomRow> = {}) {
    const seq = this.row.lastSeq + 1;
    const rev = await this.advance({ lastSeq: seq, lastMessageAt: this.now });
    const { roomId, userId: senderId } = this.access.member;
    const stored = await this.tx
      .insert(messages)
      .values({ roomId, seq, rev, senderId, clientId: randomUUID(), notice, sentAt: this.now })
      .returning();
    const memberIds = (await this.members()).map(({ userId }) => userId);
    this.tell(memberIds, { type: 'message.new', message: toMessage(onlyRow(stored)) });

    await this.advance({ ...changes, membersRev: rev + 1 });
    this.askToCatchUp([...new Set([...this.access.memberIds, ...memberIds])]);
  }
}

type Change = (room: LockedRoom) => Promise<void>;

/** The way of every change to a room but a send. */
export async function withLockedRoom(context: ServiceContext, memberId: string, roomId: string, change: Change) {
  const { deliveries, releasedFileIds } = await context.db.transaction(async (tx) => {
    // Locked by a statement of its own, so that the gate sees whatever the previous holder changed.
    await tx.select({ id: rooms.id }).from(rooms).where(eq(rooms.id, roomId)).for('no key update');
    const room = new LockedRoom(tx, await requireRoom(tx, { id: memberId }, roomId), context.now());
    await change(room);
    return room;
  });
  for (const { userIds, event } of deliveries) await context.publisher.publish(userIds, event);
  await eraseUnusedFiles(context, releasedFileIds);
}

/** A change that the member asked for, which counts against their allowance. */
export async function changeRoom(context: ServiceContext, actor: Actor, roomId: string, change: Change) {
  await context.limiter.spend(CHANGES_PER_USER, actor.id);
  await withLockedRoom(context, actor.id, roomId, change);
}
