import { hash } from 'node:crypto';
import { and, isNull } from 'drizzle-orm';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { isAnyId } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { DAY, HOUR } from '@/constants/time';
import type { Unmailed } from '@/types/calendar';
import { hasNotBlocked } from '../../account/people';
import { readUser } from '../../account/profile';
import type { Actor, ServiceContext } from '../../context';
import type { Allowance } from '../../limiter';
import { sendMail } from '../../mail';
import { badRequest } from '../../refusal';
import { composeNotice } from './compose';
import type { Notice } from './notices';

const EVENT_MAILS_PER_USER: Allowance = { name: 'event-mails', points: 2000, perMs: DAY };
const MAILS_AT_ONCE = 10;
const TICKET_LIFE_MS = HOUR;

const ticketKey = ({ settings }: ServiceContext) => hash('sha256', `event-mail ${settings.JWT_SECRET}`, 'buffer');

/** Mail is never queued, and a cancelled event is gone, so the sender holds what is left to send, sealed. */
const sealTicket = (context: ServiceContext, actor: Actor, notices: Notice[]) =>
  new EncryptJWT({ notices })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setSubject(actor.id)
    .setExpirationTime(new Date(context.now().getTime() + TICKET_LIFE_MS))
    .encrypt(ticketKey(context));

const readRecipients = ({ db }: ServiceContext, sender: Actor, userIds: string[]) =>
  db
    .select({ id: users.id, email: users.email, displayName: users.displayName, language: users.language })
    .from(users)
    .where(and(isAnyId(users.id, userIds), isNull(users.deactivatedAt), hasNotBlocked(sender)));

/** All of the calendar's mail leaves through here, after the commit. A failure is reported, never thrown. */
export async function mailNotices(context: ServiceContext, actor: Actor, notices: Notice[]): Promise<Unmailed | null> {
  const others = notices.flatMap(({ userIds }) => userIds).filter((id) => id !== actor.id);
  if (others.length === 0) return null;
  const [sender, recipients] = await Promise.all([readUser(context, actor.id), readRecipients(context, actor, others)]);
  const letters = notices.flatMap((notice) =>
    recipients.filter(({ id }) => notice.userIds.includes(id)).map((recipient) => ({ notice, recipient })),
  );

  const unsent = new Set(letters);
  for (let start = 0; start < letters.length; start += MAILS_AT_ONCE) {
    const results = await Promise.allSettled(
      letters.slice(start, start + MAILS_AT_ONCE).map(async (letter) => {
        await context.limiter.spend(EVENT_MAILS_PER_USER, actor.id);
        await sendMail(context, composeNotice(letter.notice, sender, letter.recipient, context.settings.PUBLIC_URL));
        unsent.delete(letter);
      }),
    );
    // A whole round failing means the mail server is down; the sender should not wait for every time-out.
    if (results.every(({ status }) => status === 'rejected')) break;
  }
  if (unsent.size === 0) return null;

  const owedTo = (notice: Notice) => [...unsent].filter((letter) => letter.notice === notice);
  const owed = notices
    .map((notice) => ({ ...notice, userIds: owedTo(notice).map(({ recipient }) => recipient.id) }))
    .filter(({ userIds }) => userIds.length > 0);
  const names = [...new Set([...unsent].map(({ recipient }) => recipient.displayName))];
  return { names, ticket: await sealTicket(context, actor, owed) };
}

export async function resendMail(context: ServiceContext, actor: Actor, ticket: string) {
  const expected = { subject: actor.id, currentDate: context.now() };
  const { payload } = await jwtDecrypt<{ notices: Notice[] }>(ticket, ticketKey(context), expected).catch(() => {
    throw badRequest('resend_expired');
  });
  return { unmailed: await mailNotices(context, actor, payload.notices) };
}
