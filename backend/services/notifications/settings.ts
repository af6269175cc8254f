import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, onlyRow } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { notificationSettings } from '@/backend/db/schema/notifications';
import type { NotificationChanges, NotificationSettings } from '@/types/notifications';
import type { Actor, ServiceContext } from '../context';

const DEFAULTS: NotificationSettings = {
  directMail: true,
  mentionMail: true,
  invitationMail: true,
  helpRequestMail: true,
  eventChangeMail: true,
  directPush: true,
  mentionPush: true,
  groupPush: true,
  invitationPush: true,
  helpRequestPush: true,
  eventChangePush: true,
  showText: true,
  quietHours: null,
};

const withDefaults = (chosen?: NotificationChanges | null): NotificationSettings => ({ ...DEFAULTS, ...chosen });

export async function readNotificationSettings({ db }: ServiceContext, actor: Actor) {
  const [row] = await db.select().from(notificationSettings).where(eq(notificationSettings.userId, actor.id));
  return withDefaults(row?.chosen);
}

/** Changes only what is named, so two devices do not undo each other. */
export async function changeNotificationSettings(context: ServiceContext, actor: Actor, changes: NotificationChanges) {
  const saved = await context.db
    .insert(notificationSettings)
    .values({ userId: actor.id, chosen: changes })
    .onConflictDoUpdate({
      target: notificationSettings.userId,
      set: { chosen: sql`${notificationSettings.chosen} || excluded.chosen` },
    })
    .returning();
  await context.publisher.publish([actor.id], { type: 'notifications.changed' });
  return withDefaults(onlyRow(saved).chosen);
}

export const eraseNotificationSettings = (db: Database, userId: string) =>
  db.delete(notificationSettings).where(eq(notificationSettings.userId, userId));

/** Those of these people who may be written to, each with their settings. */
export async function readRecipients(db: Database, userIds: string[], which?: SQL) {
  const { id, email, displayName, language } = users;
  const { chosen, quietFromSeq } = notificationSettings;
  const people = await db
    .select({ id, email, displayName, language, chosen, quietFromSeq })
    .from(users)
    .leftJoin(notificationSettings, eq(notificationSettings.userId, id))
    .where(and(isAnyId(id, userIds), isNull(users.deactivatedAt), which))
    // So that addresses which the mail server refuses cannot stand before the others at every try.
    .orderBy(sql`random()`);
  return people.map(({ chosen, ...person }) => ({ ...person, settings: withDefaults(chosen) }));
}

export type Recipient = Awaited<ReturnType<typeof readRecipients>>[number];
