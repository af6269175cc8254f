import { randomUUID } from 'node:crypto';
import { eq, or } from 'drizzle-orm';
import { blocks, users } from '@/backend/db/schema/account';
import { qrSessions } from '@/backend/db/schema/qrLogin';
import { dissolveCompany } from '../company/dissolution';
import { countOtherMembers, requireAnotherAdmin, underCompanyLock } from '../company/gate';
import { recordAct } from '../company/log';
import type { Actor, Caller, ServiceContext } from '../context';
import { eraseUnusedFiles } from '../files/erasing';
import { releaseUses } from '../files/uses';
import { mailText } from '../mail';
import { confirmPassword } from './credentials';
import { hashPassword } from './passwords';
import { announceProfile } from './profile';
import { deleteSignIns } from './signIns';

/** The row stays, with nothing personal in it, because messages and shared contacts still point at it. */
export async function deleteAccount(context: ServiceContext, caller: Caller, actor: Actor, password: string) {
  const { id, language } = await confirmPassword(context, caller, actor, password);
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
    await db.delete(qrSessions).where(eq(qrSessions.approvedBy, id));
    await db.delete(blocks).where(or(eq(blocks.blockerId, id), eq(blocks.blockedId, id)));
    if (isLast) await dissolveCompany(inside, actor);
    else await recordAct(inside, actor, { kind: 'accountDeleted' });
    return releaseUses(db, 'profile', [id]);
  });
  await eraseUnusedFiles(context, released);
  await announceProfile(context, id);
}
