import { and, asc, eq, gt, inArray, lt } from 'drizzle-orm';
import { users } from '@/backend/db/schema/account';
import { invitations } from '@/backend/db/schema/company';
import { DAY } from '@/constants/time';
import type { User } from '@/types/account';
import type { InvitationOutcome } from '@/types/company';
import { readUser } from '../account/profile';
import { fromNow } from '../clock';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { composeMail, sendMail } from '../mail';
import { sendInRounds } from '../notifications/rounds';
import { notFound } from '../refusal';
import { asAdmin, requireAdmin } from './gate';
import { recordAct } from './log';

const INVITATION_LIFE_MS = 7 * DAY;
const INVITATIONS_PER_COMPANY: Allowance = { name: 'invitations', points: 1000, perMs: DAY };

function invitationMail({ settings }: ServiceContext, inviter: User, email: string) {
  return composeMail(email, inviter.language, 'company.invitation', {
    inviter: inviter.displayName,
    inviterEmail: inviter.email,
    company: inviter.companyName,
    site: settings.PUBLIC_URL,
    link: `${settings.PUBLIC_URL}/sign-up?${new URLSearchParams({ email })}`,
  });
}

/** Returns the addresses whose mail went out. */
async function mailInvitations(context: ServiceContext, inviter: User, emails: string[]) {
  const send = (email: string) => sendMail(context, invitationMail(context, inviter, email));
  const unsent = await sendInRounds(context, emails, send);
  return emails.filter((email) => !unsent.includes(email));
}

/** Inviting an address again renews its invitation and mails it again. */
export async function invite(context: ServiceContext, actor: Actor, emails: string[]): Promise<InvitationOutcome> {
  requireAdmin(actor);
  const { db } = context;
  const members = await db
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.companyId, actor.companyId), inArray(users.email, emails)));
  const alreadyMembers = members.map(({ email }) => email);
  const invited = [...new Set(emails)].filter((email) => !alreadyMembers.includes(email));
  if (invited.length === 0) return { mailed: [], unmailed: [], alreadyMembers };

  await context.limiter.spend(INVITATIONS_PER_COMPANY, actor.companyId, invited.length);
  const inviter = await readUser(context, actor.id);
  const terms = { inviterEmail: inviter.email, expiresAt: fromNow(context, INVITATION_LIFE_MS) };
  await asAdmin(context, actor, async (inside) => {
    await inside.db
      .insert(invitations)
      .values(invited.map((email) => ({ companyId: actor.companyId, email, ...terms })))
      .onConflictDoUpdate({ target: [invitations.companyId, invitations.email], set: terms });
    await recordAct(inside, actor, { kind: 'invited', count: invited.length, emails: invited });
  });

  const mailed = await mailInvitations(context, inviter, invited);
  return { mailed, unmailed: invited.filter((email) => !mailed.includes(email)), alreadyMembers };
}

export async function listInvitations({ db, now }: ServiceContext, actor: Actor) {
  requireAdmin(actor);
  const open = await db
    .select()
    .from(invitations)
    .where(and(eq(invitations.companyId, actor.companyId), gt(invitations.expiresAt, now())))
    .orderBy(asc(invitations.email));
  return open.map(({ email, expiresAt }) => ({ email, expiresAt: expiresAt.toISOString() }));
}

export function revokeInvitation(context: ServiceContext, actor: Actor, email: string) {
  return asAdmin(context, actor, async (inside) => {
    const thatInvitation = and(eq(invitations.companyId, actor.companyId), eq(invitations.email, email));
    if (!(await inside.db.delete(invitations).where(thatInvitation)).rowCount) throw notFound('invitation_gone');
    await recordAct(inside, actor, { kind: 'invitationRevoked', emails: [email] });
  });
}

export async function forgetExpiredInvitations({ db, now }: ServiceContext) {
  await db.delete(invitations).where(lt(invitations.expiresAt, now()));
}
