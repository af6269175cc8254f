import { bigint, integer, jsonb, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import type { NotificationChanges } from '@/types/notifications';
import { randomId } from '../columns';
import { users } from './account';
import type { events } from './calendar';
import { rooms } from './chat';

const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const notificationSettings = pgTable('notification_settings', {
  userId: userReference().primaryKey(),
  // Only what the person has set. All else is the default.
  chosen: jsonb().$type<NotificationChanges>().notNull(),
});

/** No message of the room up to `checkedSeq` still calls for a mail. Kept apart from `rooms`, whose rows sends lock. */
export const unreadChecks = pgTable('unread_checks', {
  roomId: uuid()
    .primaryKey()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  checkedSeq: integer().notNull(),
});

/** What a read mark is to a room: how a person last knew an event that has changed during their quiet hours. */
export const eventMarks = pgTable(
  'event_marks',
  {
    id: randomId(),
    userId: userReference(),
    // No foreign key, since the change may be that the event was deleted.
    eventId: uuid().notNull(),
    // Null for the whole event.
    originalStart: bigint({ mode: 'number' }),
    // The series that this event was cut from.
    earlierEventId: uuid(),
    // Empty if they were not invited yet.
    knownRows: jsonb().$type<Omit<typeof events.$inferSelect, 'spanStart' | 'spanEnd' | 'hasLongSpan'>[]>().notNull(),
    // Of the latest change.
    changedBy: userReference(),
    version: integer().notNull(),
  },
  (table) => [unique('event_marks_unique').on(table.userId, table.eventId, table.originalStart).nullsNotDistinct()],
);
