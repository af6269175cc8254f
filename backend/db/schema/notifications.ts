import { bigint, bigserial, integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { NotificationChanges } from '@/types/notifications';
import { instant } from '../columns';
import { userReference } from './account';
import type { events } from './calendar';
import { rooms } from './chat';

export const notificationSettings = pgTable('notification_settings', {
  userId: userReference().primaryKey(),
  // Only what the person has set. All else is the default.
  chosen: jsonb().$type<NotificationChanges>().notNull(),
  // Marks in `event_history`: the first change that fell into quiet hours, and the last that was mailed after them.
  quietFromSeq: bigint({ mode: 'number' }),
  mailedSeq: bigint({ mode: 'number' }).notNull().default(0),
});

/** No message of the room up to `checkedSeq` still calls for a mail. Kept apart from `rooms`, whose rows sends lock. */
export const unreadChecks = pgTable('unread_checks', {
  roomId: uuid()
    .primaryKey()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  checkedSeq: integer().notNull(),
});

/** How each event with invitees stood before each change of the last few days. */
export const eventHistory = pgTable('event_history', {
  seq: bigserial({ mode: 'number' }).primaryKey(),
  // No foreign key, since the change may be that the event was deleted.
  eventId: uuid().notNull(),
  // Null for the whole event.
  originalStart: bigint({ mode: 'number' }),
  // The series that this event was cut from.
  earlierEventId: uuid(),
  // Empty for a new event.
  rowsBefore: jsonb().$type<Omit<typeof events.$inferSelect, 'spanStart' | 'spanEnd' | 'hasLongSpan'>[]>().notNull(),
  // The version that the change made.
  version: integer().notNull(),
  changedBy: userReference(),
  changedAt: instant().notNull(),
});
