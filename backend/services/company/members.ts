import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import type { Deactivation, Member, RoleChange } from '@/types/company';
import { publicProfileColumns } from '../account/people';
import { announceProfile } from '../account/profile';
import { deleteSignIns } from '../account/signIns';
import { removeMemberFromCalendars } from '../calendar/departures';
import { departFromChats } from '../chat/departure';
import { countHandover, handOver } from '../clients/handover';
import { endForbiddenLinks } from '../contacts/links';
import type { Actor, ServiceContext } from '../context';
import { badRequest, notFound } from '../refusal';
import { asAdmin, countOtherMembers, requireAdmin, requireAnotherAdmin } from './gate';
import { recordAct } from './log';

function selectMembers(db: Database, { companyId }: Actor, userId?: string): Promise<Member[]> {
  return db
    .select({ ...publicProfileColumns, role: users.role, active: sql<boolean>`${isNull(users.deactivatedAt)}` })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(users.companyId, companyId), isNull(users.deletedAt), userId ? eq(users.id, userId) : undefined))
    .orderBy(asc(users.displayName), asc(users.id));
}

async function requireMember(db: Database, actor: Actor, userId: string) {
  const [member] = await selectMembers(db, actor, userId);
  if (!member) throw notFound();
  return member;
}

/** Deactivated members included. */
export function listMembers({ db }: ServiceContext, actor: Actor) {
  requireAdmin(actor);
  return selectMembers(db, actor);
}

export async function setRole(context: ServiceContext, actor: Actor, { userId, role }: RoleChange) {
  await asAdmin(context, actor, async (inside) => {
    const member = await requireMember(inside.db, actor, userId);
    if (member.role === role) return;
    if (!member.active) throw badRequest('member_deactivated');
    if (role === 'member') await requireAnotherAdmin(inside.db, member);

    await inside.db.update(users).set({ role }).where(eq(users.id, userId));
    await recordAct(inside, actor, { kind: role === 'admin' ? 'madeAdmin' : 'madeMember', personId: userId });
  });
  await announceProfile(context, userId);
}

/**
 * Their access ends at once, and their messages stay. They lose their role, and so come back as a plain member.
 * A successor can be named now, or in a later call.
 */
export async function deactivate(context: ServiceContext, actor: Actor, { userId, successorId }: Deactivation) {
  await asAdmin(context, actor, async (inside) => {
    const { db } = inside;
    const member = await requireMember(db, actor, userId);
    if (successorId && (await countOtherMembers(db, member, eq(users.id, successorId))) === 0) {
      throw badRequest('invalid_successor');
    }
    if (successorId) await handOver(inside, actor, member, successorId);
    if (!member.active) return;
    await requireAnotherAdmin(db, member);

    await db.update(users).set({ deactivatedAt: context.now(), role: 'member' }).where(eq(users.id, userId));
    await inside.publisher.disconnect(await deleteSignIns(db, userId));
    await removeMemberFromCalendars(inside, userId);
    await endForbiddenLinks(inside, { userId });
    await recordAct(inside, actor, { kind: 'deactivated', personId: userId });
  });
  await departFromChats(context, userId, 'deactivated');
  await announceProfile(context, userId);
}

export async function previewHandover(context: ServiceContext, actor: Actor, userId: string) {
  requireAdmin(actor);
  const member = await requireMember(context.db, actor, userId);
  if (member.active) throw badRequest('member_still_active');
  return countHandover(context, member);
}

export async function reactivate(context: ServiceContext, actor: Actor, userId: string) {
  await asAdmin(context, actor, async (inside) => {
    if ((await requireMember(inside.db, actor, userId)).active) return;
    await inside.db.update(users).set({ deactivatedAt: null }).where(eq(users.id, userId));
    await recordAct(inside, actor, { kind: 'reactivated', personId: userId });
  });
  await announceProfile(context, userId);
}
