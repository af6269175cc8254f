import { eq } from 'drizzle-orm';
import { users } from '@/backend/db/schema/account';
import type { Actor, ServiceContext } from '../context';
import { eraseUnusedFiles } from '../files/erasing';
import { attachFiles, releaseAttachments } from '../files/uses';
import { badRequest } from '../refusal';
import { announceProfile, readUser } from './profile';

/** Null removes the photo. */
export async function setPhoto(context: ServiceContext, actor: Actor, attachmentId: string | null) {
  const released = await context.db.transaction(async (tx) => {
    const [before] = await tx.select().from(users).where(eq(users.id, actor.id)).for('no key update');
    const [photo] = await attachFiles(tx, actor, 'profile', attachmentId ? [{ attachmentId, useId: actor.id }] : []);
    if (photo && photo.kind !== 'image') throw badRequest('not_a_photo');

    await tx
      .update(users)
      .set({ photoId: photo?.id ?? null })
      .where(eq(users.id, actor.id));
    return releaseAttachments(tx, before?.photoId ? [before.photoId] : []);
  });
  await eraseUnusedFiles(context, released);
  await announceProfile(context, actor.id);
  return readUser(context, actor.id);
}
