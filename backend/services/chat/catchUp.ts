import { hash } from 'node:crypto';
import { asc, eq, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, onlyRow, SNAPSHOT } from '@/backend/db/queries';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { serverState } from '@/backend/db/schema/server';
import type { CatchUp, CatchUpRequest, Room, RoomChange } from '@/types/chat';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { chatPartnerIds, membershipOf } from './gate';
import { peopleNamedIn, toMessage } from './messageViews';
import { markColumns, readRooms } from './roomViews';
import { tallyBacklogs } from './unread';

/** A client that is further behind than this reloads the room. */
const MAX_REVS_BEHIND = 200;

/** Which rows of a room the client lacks. Each message takes a `rev`, so new ones are among the last `behind`. */
function gapIn(room: Room, clientRev: number | undefined) {
  const behind = clientRev === undefined ? Infinity : room.rev - clientRev;
  const reload = behind < 0 || behind > MAX_REVS_BEHIND;
  return {
    reload,
    roomId: room.id,
    sinceSeq: room.sinceSeq,
    afterSeq: Math.max(room.sinceSeq, room.lastSeq - (reload ? 1 : behind)),
    afterRev: reload ? room.rev : room.rev - behind,
  };
}

async function readChanges(db: Database, changed: Room[], held: CatchUpRequest['rooms']): Promise<RoomChange[]> {
  const changes = new Map<string, RoomChange>();
  const gaps = changed.map((room) => {
    const gap = gapIn(room, held[room.id]?.rev);
    changes.set(room.id, { room, messages: [], reload: gap.reload });
    return gap;
  });

  const lacking = sql`(
    select found.id
    from json_to_recordset(${JSON.stringify(gaps)}) gap("roomId" uuid, "sinceSeq" int, "afterSeq" int, "afterRev" int),
    lateral (
      select id from ${messages} where room_id = gap."roomId" and seq > gap."afterSeq"
      union
      select id from ${messages} where room_id = gap."roomId" and revised and rev > gap."afterRev" and seq > gap."sinceSeq"
    ) found
  )`;
  const rows = await db
    .select()
    .from(messages)
    .where(eq(messages.id, sql`any(array${lacking})`))
    .orderBy(asc(messages.seq));
  for (const row of rows) changes.get(row.roomId)?.messages.push(toMessage(row));
  return [...changes.values()];
}

/** Everything that differs between what a client holds and the actor's chats now. */
export async function catchUp({ db }: ServiceContext, actor: Actor, request: CatchUpRequest): Promise<CatchUp> {
  await tallyBacklogs(db, actor.id);
  return db.transaction(async (tx) => {
    const { epoch } = onlyRow(await tx.select().from(serverState));
    const known: CatchUpRequest = request.epoch === epoch ? request : { epoch, rooms: {}, peopleVersion: null };

    const current = await tx
      .select({ mark: markColumns, rev: rooms.rev })
      .from(rooms)
      .innerJoin(roomMembers, membershipOf(actor.id));
    const changedIds = current
      .filter(({ mark, rev }) => {
        const held = known.rooms[mark.id];
        // A mark moved on another device changes the unread count without a new `rev`.
        return held?.rev !== rev || held.readSeq < mark.readSeq;
      })
      .map(({ mark }) => mark.id);
    const changes =
      changedIds.length === 0
        ? []
        : await readChanges(tx, await readRooms(tx, actor, isAnyId(rooms.id, changedIds)), known.rooms);

    const namedIds = changes.flatMap((change) => peopleNamedIn(change.messages));
    const people = await readPeople(tx, [...(await chatPartnerIds(tx, actor.id)), ...namedIds]);
    const peopleVersion = hash('sha1', JSON.stringify(people), 'base64url');

    return {
      epoch,
      marks: current.map(({ mark }) => mark),
      changes,
      people: peopleVersion === known.peopleVersion ? [] : people,
      peopleVersion,
    };
  }, SNAPSHOT);
}
