import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Language } from '@/constants/translations/bilingual';
import type { CodePurpose, Role, SignInMethod } from '@/types/account';
import { instant, randomId } from '../columns';
import { companies } from './company';

export const users = pgTable(
  'users',
  {
    id: randomId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    title: text(),
    // An attachment's id.
    photoId: uuid(),
    phone: text(),
    phoneSharedOutside: boolean().notNull().default(false),
    language: text().$type<Language>().notNull(),
    companyId: uuid().references(() => companies.id),
    role: text().$type<Role>().notNull().default('member'),
    // Setup tokens carry this value, so replacing it ends them.
    setupNonce: uuid().notNull().defaultRandom(),
    deviceId: text(),
    deactivatedAt: instant(),
    // A deleted account is also deactivated.
    deletedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.companyId)],
);

export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const signIns = pgTable(
  'sign_ins',
  {
    id: randomId(),
    userId: userReference(),
    // Refresh tokens are derived from these two and the server's secret; none is stored.
    salt: uuid().notNull().defaultRandom(),
    generation: integer().notNull().default(0),
    userAgent: text().notNull(),
    method: text().$type<SignInMethod>().notNull().default('password'),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    email: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    hash: text().notNull(),
    guesses: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userReference(),
    blockedId: userReference(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] })],
);
