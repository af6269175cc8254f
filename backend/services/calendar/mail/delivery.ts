import { hash } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { DAY, HOUR } from '@/constants/time';
import { alertKindOf, isQuiet } from '@/domain/notifications';
import type { Unmailed } from '@/types/calendar';
import { readUser } from '../../account/profile';
import { fromNow } from '../../clock';
import type { Actor, ServiceContext } from '../../context';
import type { Allowance } from '../../limiter';
import { sendMail } from '../../mail';
import { readHearers } from '../../notifications/eventNews';
import { sendInRounds } from '../../notifications/rounds';
import { badRequest } from '../../refusal';
import { composeNotice } from './compose';
import type { RecordedNotice } from './history';
import { markQuietFrom } from './quietHours';

const EVENT_MAILS_PER_USER: Allowance = { name: 'event-mails', points: 2000, perMs: DAY };
const TICKET_LIFE_MS = HOUR;

const ticketKey = ({ settings }: ServiceContext) => hash('sha256', `event-mail ${settings.JWT_SECRET}`, 'buffer');

/** Mail is never queued, and a cancelled event is gone, so the sender holds what is left to send, sealed. */
const sealTicket = (context: ServiceContext, actor: Actor, notices: RecordedNotice[]) =>
  new EncryptJWT({ notices })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setSubject(actor.id)
    .setExpirationTime(fromNow(context, TICKET_LIFE_MS))
    .encrypt(ticketKey(context));

async function openTicket(context: ServiceContext, actor: Actor, ticket: string) {
  try {
    const expected = { subject: actor.id, currentDate: context.now() };
    const { payload } = await jwtDecrypt<{ notices: RecordedNotice[] }>(ticket, ticketKey(context), expected);
    return payload.notices;
  } catch {
    throw badRequest('resend_expired');
  }
}

/** All of the calendar's mail leaves through here, after the commit. A failure is reported, never thrown. */
export async function mailNotices(
  context: ServiceContext,
  actor: Actor,
  notices: RecordedNotice[],
): Promise<Unmailed | null> {
  const recipients = await readHearers(context, actor, notices);
  const letters = notices.flatMap((notice) =>
    recipients
      .filter(({ id, settings }) => notice.userIds.includes(id) && settings[`${alertKindOf(notice)}Mail`])
      .map((recipient) => ({ notice, recipient })),
  );
  if (letters.length === 0) return null;

  const sender = await readUser(context, actor.id);
  const unsent = await sendInRounds(context, letters, async ({ notice, recipient }) => {
    await context.limiter.spend(EVENT_MAILS_PER_USER, actor.id);
    // News must not overtake that of the quiet hours, which would then repeat it.
    const mustWait = recipient.quietFromSeq !== null || isQuiet(recipient.settings, context.now());
    if (mustWait) await markQuietFrom(context.db, recipient.id, notice.seq);
    else await sendMail(context, composeNotice(notice, sender, recipient, context.settings.PUBLIC_URL));
  });
  if (unsent.length === 0) return null;

  const owedTo = (notice: RecordedNotice) => unsent.filter((letter) => letter.notice === notice);
  const owed = notices
    .map((notice) => ({ ...notice, userIds: owedTo(notice).map(({ recipient }) => recipient.id) }))
    .filter(({ userIds }) => userIds.length > 0);
  const names = [...new Set(unsent.map(({ recipient }) => recipient.displayName))];
  return { names, ticket: await sealTicket(context, actor, owed) };
}

export async function resendMail(context: ServiceContext, actor: Actor, ticket: string) {
  return { unmailed: await mailNotices(context, actor, await openTicket(context, actor, ticket)) };
}
