import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
});
export type User = Pick<typeof users.$inferSelect, 'id' | 'email'>;

/** A record that goes when its account does. */
export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A record that outlives its account. */
export const detachableFromUser = () =>
  uuid().references(() => users.id, { onDelete: 'set null' });

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeDigest: text().notNull(),
  createdAt: instant().notNull(),
  wrongTries: integer().notNull(),
  used: boolean().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownedByUser(),
    lastUsedAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
