import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lowercase. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  partnerId: uuid()
    .unique('users_partner_id_unique')
    .references((): AnyPgColumn => users.id),
  /** Shared by both partners, and new for every link. */
  partnershipId: uuid(),
  /** The highest revision among the user's records. Changes only under this row's lock. */
  revision: bigint({ mode: 'number' }).notNull().default(0),
  /** True from a database restore until a device of the user has pushed its records again. */
  isSharingPaused: boolean().notNull().default(false),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const partnerInvites = pgTable(
  'partner_invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recipientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    state: text({ enum: ['pending', 'accepted', 'declined', 'revoked'] })
      .notNull()
      .default('pending'),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('partner_invites_pending_sender_index')
      .on(table.senderId)
      .where(sql`${table.state} = 'pending'`),
    index('partner_invites_recipient_id_index').on(table.recipientId),
  ],
);
