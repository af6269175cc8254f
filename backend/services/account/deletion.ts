import { randomUUID } from 'node:crypto';
import { eq, or } from 'drizzle-orm';
import { blocks, users } from '@/backend/db/schema/account';
import { qrSessions } from '@/backend/db/schema/qrLogin';
import { eraseCalendarsOf, removeMemberFromCalendars } from '../calendar/departures';
import { eraseEventHistoryBy } from '../calendar/mail/history';
import { departFromChats } from '../chat/departure';
import { dissolveCompany } from '../company/dissolution';
import { countOtherMembers, requireAnotherAdmin, underCompanyLock } from '../company/gate';
import { eraseAddressFromLog, recordAct } from '../company/log';
import { endForbiddenLinks } from '../contacts/links';
import { erasePrivateContacts } from '../contacts/removal';
import type { Actor, Caller, ServiceContext } from '../context';
import { eraseUnusedFiles } from '../files/erasing';
import { releaseUses } from '../files/uses';
import { mailText } from '../mail';
import { eraseNotificationSettings } from '../notifications/settings';
import { confirmPassword } from './credentials';
import { hashPassword } from './passwords';
import { announceProfile } from './profile';
import { deleteSignIns } from './signIns';

/** Resolves with the files to erase after the commit. */
async function eraseBelongings(inside: ServiceContext, userId: string) {
  const { db } = inside;
  await db.delete(qrSessions).where(eq(qrSessions.approvedBy, userId));
  await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  await eraseNotificationSettings(db, userId);
  await eraseEventHistoryBy(db, userId);
  await erasePrivateContacts(db, userId);
  await endForbiddenLinks(inside, { userId });
  await removeMemberFromCalendars(inside, userId);
  return [...(await eraseCalendarsOf(inside, { userId })), ...(await releaseUses(db, 'profile', [userId]))];
}

/** The row stays, with nothing personal in it, because messages and shared contacts still point at it. */
export async function deleteAccount(context: ServiceContext, caller: Caller, actor: Actor, password: string) {
  const { id, email, language } = await confirmPassword(context, caller, actor, password);
  const nobody = {
    email: `${id}@deleted.invalid`,
    displayName: mailText(language, 'account.deletedName'),
    passwordHash: await hashPassword(randomUUID()),
    title: null,
    phone: null,
    photoId: null,
    deviceId: null,
    deactivatedAt: context.now(),
    deletedAt: context.now(),
  };

  const released = await underCompanyLock(context, actor, async (inside) => {
    const { db } = inside;
    const isLast = (await countOtherMembers(db, actor)) === 0;
    if (!isLast) await requireAnotherAdmin(db, actor);

    await db.update(users).set(nobody).where(eq(users.id, id));
    await inside.publisher.disconnect(await deleteSignIns(db, id));
    await eraseAddressFromLog(inside, actor, email);
    await recordAct(inside, actor, { kind: 'accountDeleted' });
    return [...(await eraseBelongings(inside, id)), ...(isLast ? await dissolveCompany(inside, actor) : [])];
  });
  await departFromChats(context, id, 'deleted');
  await eraseUnusedFiles(context, released);
  await announceProfile(context, id);
}
