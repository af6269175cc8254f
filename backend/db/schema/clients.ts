import { sql } from 'drizzle-orm';
import { check, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { randomId } from '../columns';
import { userReference } from './account';
import { calendars, events } from './calendar';
import { rooms } from './chat';
import { contacts } from './contacts';

const contactId = () => uuid().references(() => contacts.id, { onDelete: 'cascade' });

/** Kept apart from rooms and events, which outsiders read. Only those who see the client see its ties. */
export const clientTies = pgTable(
  'client_ties',
  {
    id: randomId(),
    clientId: contactId().notNull(),
    roomId: uuid().references(() => rooms.id, { onDelete: 'cascade' }),
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    personId: contactId(),
  },
  (table) => [
    index().on(table.clientId),
    uniqueIndex().on(table.roomId, table.clientId),
    uniqueIndex().on(table.eventId, table.clientId),
    uniqueIndex().on(table.personId, table.clientId),
    check('client_ties_one_subject', sql`num_nonnulls(room_id, event_id, person_id) = 1`),
  ],
);

/** Who looks after a shared client. With no row here, its owner does. */
export const clientKeepers = pgTable(
  'client_keepers',
  {
    clientId: contactId().primaryKey(),
    userId: userReference(),
  },
  (table) => [index().on(table.userId)],
);

/** Who could see a deleted event, so that its cards tell them, and nobody else, that it was cancelled. */
export const cancelledEvents = pgTable(
  'cancelled_events',
  {
    eventId: uuid().primaryKey(),
    calendarId: uuid()
      .notNull()
      .references(() => calendars.id, { onDelete: 'cascade' }),
    inviteeIds: uuid().array().notNull(),
  },
  (table) => [index().on(table.calendarId)],
);
