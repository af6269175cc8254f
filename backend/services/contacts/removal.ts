import { and, eq, isNull, lt } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { contactGroups, contacts } from '@/backend/db/schema/contacts';
import { DAY } from '@/constants/time';
import { ago } from '../clock';
import type { Actor, ServiceContext } from '../context';
import { announceChange } from './announce';
import { groupHolderId, isInBookOf, lockContacts, requireEditable } from './gate';

const UNDO_FOR_MS = DAY;

async function setDeletedAt(context: ServiceContext, actor: Actor, ids: string[], deletedAt: Date | null) {
  const touched = await context.db.transaction(async (tx) => {
    const locked = await lockContacts(tx, actor, ids, isInBookOf(actor));
    requireEditable(actor, locked);
    await tx.update(contacts).set({ deletedAt }).where(isAnyId(contacts.id, ids));
    return locked;
  });
  await announceChange(context, actor, touched);
}

export const deleteContacts = (context: ServiceContext, actor: Actor, ids: string[]) =>
  setDeletedAt(context, actor, ids, context.now());

export const restoreContacts = (context: ServiceContext, actor: Actor, ids: string[]) =>
  setDeletedAt(context, actor, ids, null);

export async function eraseDeletedContacts(context: ServiceContext) {
  await context.db.delete(contacts).where(lt(contacts.deletedAt, ago(context, UNDO_FOR_MS)));
}

/** For the transaction that deletes an account. What it shared with the company stays. */
export async function erasePrivateContacts(tx: Database, userId: string) {
  await tx.delete(contactGroups).where(eq(groupHolderId, userId));
  await tx.delete(contacts).where(and(eq(contacts.ownerId, userId), isNull(contacts.companyId)));
}
