import { randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { onlyRow } from '@/backend/db/queries';
import { signIns, users } from '@/backend/db/schema/account';
import { qrSessions } from '@/backend/db/schema/qrLogin';
import { QR_LIFE_MS } from '@/constants/qrLogin';
import { DAY, HOUR, SECOND } from '@/constants/time';
import type { NewQrSession, QrApproval, QrRequest } from '@/types/qrLogin';
import { ago, fromNow } from '../clock';
import type { Actor, Caller, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { mailText } from '../mail';
import { forbidden, notFound } from '../refusal';
import { nameDevice } from './deviceNames';
import { isSameNetwork, networkOf, rememberNetwork } from './networks';
import { mailNotice } from './notices';
import { startSignIn } from './signIns';
import { isSameSecret, keyedHash } from './tokens';

const SESSIONS_PER_NETWORK: Allowance = { name: 'qr-sessions', points: 2000, perMs: HOUR };
// A browser learns of a last-second approval only when it next asks.
const REDEEM_GRACE_MS = 5 * SECOND;
const APPROVALS_KEPT_MS = 90 * DAY;

type QrSession = typeof qrSessions.$inferSelect;

const expired = () => notFound('qr_expired');

export async function createQrSession(context: ServiceContext, caller: Caller): Promise<NewQrSession> {
  await context.limiter.spend(SESSIONS_PER_NETWORK, networkOf(caller));
  const webNonce = randomBytes(32).toString('base64url');
  const expiresAt = fromNow(context, QR_LIFE_MS);
  const values = { ...caller, nonceHash: keyedHash(context, 'qr', webNonce), expiresAt };
  const { id } = onlyRow(await context.db.insert(qrSessions).values(values).returning());
  return { id, webNonce, expiresAt: expiresAt.toISOString() };
}

async function requireSession({ db }: ServiceContext, id: string) {
  const [session] = await db.select().from(qrSessions).where(eq(qrSessions.id, id));
  if (!session) throw notFound('qr_unknown');
  return session;
}

export async function readQrRequest(context: ServiceContext, phone: Caller, id: string): Promise<QrRequest> {
  const { state, expiresAt, userAgent, ip } = await requireSession(context, id);
  const leftMs = expiresAt.getTime() - context.now().getTime();
  if (state !== 'pending' || leftMs <= 0) throw expired();
  return {
    ...nameDevice(userAgent),
    id,
    state,
    expiresAt: expiresAt.toISOString(),
    ageSeconds: Math.max(0, Math.round((QR_LIFE_MS - leftMs) / SECOND)),
    sameNetwork: isSameNetwork(ip, phone.ip),
  };
}

async function answer(context: ServiceContext, id: string, outcome: Partial<QrSession>) {
  await requireSession(context, id);
  const isOpen = and(eq(qrSessions.id, id), eq(qrSessions.state, 'pending'), gt(qrSessions.expiresAt, context.now()));
  const answered = await context.db.update(qrSessions).set(outcome).where(isOpen);
  if (!answered.rowCount) throw expired();
}

export async function approveQrSession(context: ServiceContext, actor: Actor, id: string, approval: QrApproval) {
  await answer(context, id, {
    ...approval,
    state: 'approved',
    approvedBy: actor.id,
    approvingSignInId: actor.signInId,
  });
  const { deviceId } = approval;
  if (deviceId) await context.db.update(users).set({ deviceId }).where(eq(users.id, actor.id));
}

export const rejectQrSession = (context: ServiceContext, id: string) => answer(context, id, { state: 'rejected' });

function signInOnce(context: ServiceContext, session: QrSession) {
  const { id, approvedBy, approvingSignInId, deviceId } = session;
  if (!approvedBy || !approvingSignInId || session.expiresAt <= ago(context, REDEEM_GRACE_MS)) throw expired();

  return context.db.transaction(async (tx) => {
    // Waits for a password reset or a deactivation that is under way, which ends the approving sign-in.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, approvedBy)).for('share');
    if ((await tx.$count(signIns, eq(signIns.id, approvingSignInId))) === 0) throw expired();

    const isUnused = and(eq(qrSessions.id, id), eq(qrSessions.state, 'approved'));
    if (!(await tx.update(qrSessions).set({ state: 'redeemed' }).where(isUnused)).rowCount) throw expired();
    return startSignIn({ ...context, db: tx }, session, approvedBy, deviceId ? 'qr' : 'lowerTrustQr');
  });
}

/** Null while nobody has answered. */
export async function redeemQrSession(context: ServiceContext, id: string, webNonce: string) {
  const session = await requireSession(context, id);
  if (!isSameSecret(keyedHash(context, 'qr', webNonce), session.nonceHash)) throw notFound('qr_unknown');
  if (session.state === 'rejected') throw forbidden('qr_rejected');
  if (session.state === 'pending' && session.expiresAt > context.now()) return null;

  const reply = await signInOnce(context, session);
  await rememberNetwork(context, session, reply.user.id);
  const { browser, system } = nameDevice(session.userAgent);
  const device = [browser ?? mailText(reply.user.language, 'account.unknownBrowser'), system].filter(Boolean);
  mailNotice(context, reply.user, 'qrSignIn', { device: device.join(', '), ip: session.ip });
  return { ...reply, lowerTrust: !session.deviceId };
}

/** An approval, with its device and place, stays on record for longer than a code that nobody approved. */
export async function forgetOldQrSessions(context: ServiceContext) {
  const neverApproved = and(isNull(qrSessions.approvedBy), lt(qrSessions.expiresAt, ago(context, DAY)));
  await context.db
    .delete(qrSessions)
    .where(or(neverApproved, lt(qrSessions.expiresAt, ago(context, APPROVALS_KEPT_MS))));
}
