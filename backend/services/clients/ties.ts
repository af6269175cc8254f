import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { awaitLock } from '@/backend/db/locks';
import { isAnyId } from '@/backend/db/queries';
import { clientTies } from '@/backend/db/schema/clients';
import { contacts } from '@/backend/db/schema/contacts';
import { MINUTE } from '@/constants/time';
import type { Subject, Tie, TieChange } from '@/types/clients';
import { requireEditableEvent, requireEvent } from '../calendar/gate';
import { requireRoom } from '../chat/gate';
import { announceChange } from '../contacts/announce';
import { isContactVisibleTo } from '../contacts/gate';
import { readContact } from '../contacts/views';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { badRequest } from '../refusal';
import { isClientOf, requireClient } from './gate';

const TIES_PER_USER: Allowance = { name: 'client-ties', points: 300, perMs: MINUTE, inMemory: true };

const isOn = ({ kind, id }: Subject) => eq(clientTies[`${kind}Id`], id);

/** The company's come before the actor's private ones. */
const visibleTies = (db: Database, actor: Actor, which: SQL) =>
  db
    .select({ id: clientTies.id, clientId: contacts.id, companyId: contacts.companyId })
    .from(clientTies)
    .innerJoin(contacts, and(eq(contacts.id, clientTies.clientId), isClientOf(actor)))
    .where(which)
    .orderBy(isNull(contacts.companyId), contacts.name);

async function suggestClient(db: Database, actor: Actor, memberIds: string[]) {
  const otherIds = memberIds.filter((id) => id !== actor.id);
  const linkedPeople = db
    .select({ id: contacts.id })
    .from(contacts)
    .where(and(isContactVisibleTo(actor), isAnyId(contacts.linkedUserId, otherIds)));
  const [tie] = await visibleTies(db, actor, inArray(clientTies.personId, linkedPeople));
  return tie?.clientId ?? null;
}

export async function readTie({ db }: ServiceContext, actor: Actor, subject: Subject): Promise<Tie> {
  const { kind, id } = subject;
  const room = kind === 'room' ? await requireRoom(db, actor, id) : undefined;
  if (kind === 'event') await requireEvent(db, actor, id);
  if (kind === 'person') await readContact(db, actor, id);

  const [tie] = await visibleTies(db, actor, isOn(subject));
  if (tie) return { clientId: tie.clientId, suggestedId: null };
  return { clientId: null, suggestedId: room ? await suggestClient(db, actor, room.memberIds) : null };
}

async function requirePerson(db: Database, actor: Actor, id: string) {
  if ((await readContact(db, actor, id)).type !== 'person') throw badRequest();
}

const TYING_GATES = { room: requireRoom, event: requireEditableEvent, person: requirePerson };

/** Replaces the ties that the actor can see. Another company's, and colleagues' private ones, stay. */
export async function setTie(context: ServiceContext, actor: Actor, { clientId, ...subject }: TieChange) {
  await context.limiter.spend(TIES_PER_USER, actor.id);
  const touched = await context.db.transaction(async (tx) => {
    await TYING_GATES[subject.kind](tx, actor, subject.id);
    await awaitLock(tx, `tie.${subject.id}`);
    const earlier = await visibleTies(tx, actor, isOn(subject));
    const earlierIds = earlier.map(({ id }) => id);
    await tx.delete(clientTies).where(isAnyId(clientTies.id, earlierIds));
    if (!clientId) return earlier;

    const client = await requireClient(tx, actor, clientId);
    await tx.insert(clientTies).values({ clientId, [`${subject.kind}Id`]: subject.id });
    return [...earlier, client];
  });
  await announceChange(context, actor, touched);
}

/** For a series that is cut in two. */
export async function copyEventTies(tx: Database, fromId: string, eventId: string) {
  const ties = await tx.select().from(clientTies).where(eq(clientTies.eventId, fromId));
  if (ties.length > 0) await tx.insert(clientTies).values(ties.map(({ clientId }) => ({ clientId, eventId })));
}
