import { hash } from 'node:crypto';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { takingTurns } from '@/domain/turns';
import type { CatchUp, CatchUpRequest } from '@/types/chat';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { catchUpStatement } from './catchUpStatement';
import { peopleNamedIn, toMessage } from './messageViews';
import { tallyBacklogs } from './unread';

// A crowd waits here and not for the pool, where those who are already back would wait behind it to send.
const inTurn = takingTurns(6);

async function readDifference(db: Database, userId: string, held: CatchUpRequest): Promise<CatchUp> {
  await tallyBacklogs(db, userId);
  const found = onlyRow(
    await catchUpStatement(db).execute({ userId, epoch: held.epoch, heldRooms: JSON.stringify(held.rooms) }),
  );
  const changes = found.changes.map(({ room, reload, rows }) => ({ room, reload, messages: rows.map(toMessage) }));

  const namedIds = changes.flatMap(({ messages }) => peopleNamedIn(messages));
  const people = await readPeople(db, [...found.partnerIds, ...namedIds]);
  const peopleVersion = hash('sha1', JSON.stringify(people), 'base64url');
  const holdsPeople = held.epoch === found.epoch && held.peopleVersion === peopleVersion;

  return { epoch: found.epoch, marks: found.marks, changes, people: holdsPeople ? [] : people, peopleVersion };
}

/** Everything that differs between what a client holds and the actor's chats now. */
export const catchUp = ({ db }: ServiceContext, actor: Actor, held: CatchUpRequest) =>
  inTurn(() => readDifference(db, actor.id, held));
