import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';
import { signIns, users } from './account';

export const qrSessions = pgTable(
  'qr_sessions',
  {
    id: randomId(),
    nonceHash: text().notNull(),
    // Expiry is no stored state: it is judged by the clock at each use.
    state: text().$type<'pending' | 'approved' | 'rejected' | 'redeemed'>().notNull().default('pending'),
    userAgent: text().notNull(),
    ip: text().notNull(),
    expiresAt: instant().notNull(),
    approvedBy: uuid().references(() => users.id),
    // An approval counts only while the phone's own sign-in stands.
    approvingSignInId: uuid().references(() => signIns.id, { onDelete: 'set null' }),
    deviceId: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [index().on(table.approvingSignInId)],
);
