import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { DAY } from '@/constants/time';
import type { ShareLevel } from '@/types/calendar';
import { instant, randomId, SHORT_PENDING_LIST, trigramsOf } from '../columns';
import { userReference, users } from './account';
import { companyReference } from './company';

export const calendars = pgTable(
  'calendars',
  {
    id: randomId(),
    companyId: companyReference(),
    // Null for the company calendar.
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    name: text(),
    color: text().notNull(),
    permanent: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.companyId, table.ownerId)],
);

const calendarId = () =>
  uuid()
    .notNull()
    .references(() => calendars.id, { onDelete: 'cascade' });

export const calendarShares = pgTable(
  'calendar_shares',
  { calendarId: calendarId(), userId: userReference(), access: text().$type<ShareLevel>().notNull() },
  (table) => [primaryKey({ columns: [table.calendarId, table.userId] }), index().on(table.userId)],
);

/** A zone that only an imported file defines: its VTIMEZONE, and each offset with the instant from which it holds. */
export type FileZone = { name: string; definition: string; offsets: [from: number, offset: number][] };

/** A "wall" time is what the event's own clock shows, counted in milliseconds as if that clock were in UTC. */
export type Repetition = {
  /** An RRULE with neither COUNT nor UNTIL. */
  pattern: string;
  firstWall: number;
  /** The pattern gives nothing after this. A `count` is worked out into it, so no read counts from the beginning. */
  lastWall: number | null;
  count: number | null;
  /** Starts beside the pattern's, and starts that were cancelled. */
  added: number[];
  removed: number[];
  fileZone?: FileZone;
};

// Not a timestamp: an all-day event's days are in no zone, and are kept as their midnights in UTC.
const epochMs = () => bigint({ mode: 'number' });
const ids = () => uuid().array().notNull();

/** Longer spans have an index of their own, so that a search for short ones can stop this far past its range. */
export const SHORT_SPAN_MS = 7 * DAY;

/** What a search reads of an event. */
export const EVENT_TEXT = sql`title || ' ' || coalesce(location, '') || ' ' || coalesce(notes, '')`;

/** An event, or an exception: a whole copy of one occurrence, which stands in for it. */
export const events = pgTable(
  'events',
  {
    id: randomId(),
    calendarId: calendarId(),
    // An exception has these two: its event, and the start that it replaces.
    seriesId: uuid().references((): AnyPgColumn => events.id, { onDelete: 'cascade' }),
    originalStart: epochMs(),
    uid: text().notNull(),
    title: text().notNull(),
    location: text(),
    notes: text(),
    allDay: boolean().notNull(),
    start: epochMs().notNull(),
    // Exclusive, for an all-day event too.
    end: epochMs().notNull(),
    timeZone: text().notNull(),
    repetition: jsonb().$type<Repetition>(),
    // Every occurrence lies between these two.
    spanStart: epochMs().notNull(),
    spanEnd: epochMs().notNull(),
    // A column rather than an expression, so that the planner knows how few are long.
    hasLongSpan: boolean().notNull(),
    // Stored files. The row has an attachment of its own for each.
    fileIds: ids(),
    inviteeIds: ids(),
    acceptedIds: ids(),
    declinedIds: ids(),
    helperIds: ids(),
    supportRequested: boolean().notNull(),
    createdBy: uuid().notNull(),
    // The event's own counts for its exceptions too.
    version: integer().notNull(),
  },
  (table) => [
    index().on(table.calendarId, table.spanEnd),
    index('events_long_index')
      .on(table.calendarId, table.spanEnd)
      .where(sql`has_long_span`),
    uniqueIndex()
      .on(table.calendarId, table.uid)
      .where(sql`series_id is null`),
    index()
      .on(table.seriesId, table.originalStart)
      .where(sql`series_id is not null`),
    index()
      .using('gin', table.inviteeIds)
      .with({ fastupdate: false })
      .where(sql`invitee_ids <> '{}'`),
    index('events_with_invitees_index')
      .on(table.spanEnd)
      .where(sql`invitee_ids <> '{}'`),
    index('events_text_index').using('gin', trigramsOf(EVENT_TEXT)).with(SHORT_PENDING_LIST),
  ],
);

export const calendarReminders = pgTable(
  'calendar_reminders',
  { userId: userReference(), calendarId: calendarId(), minutes: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.calendarId] })],
);

export const eventReminders = pgTable(
  'event_reminders',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: userReference(),
    // Null turns the calendar's reminder off for this event.
    minutes: integer(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
