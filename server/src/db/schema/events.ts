import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

export const EVENT_KINDS = ['game', 'concert'] as const;

export type EventKind = (typeof EVENT_KINDS)[number];

export const eventFeeds = pgTable('event_feeds', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** A URL or an absolute file path. */
  source: text().notNull().unique(),
  /** Null when each event's kind is inferred from its title. */
  kind: text({ enum: EVENT_KINDS }),
  /** The feed belongs to a sample region, and is deleted when a real one is imported. */
  isSample: boolean().notNull().default(false),
  refreshedAt: timestamp({ withTimezone: true }).notNull(),
  nextRefreshAt: timestamp({ withTimezone: true }).notNull(),
  /** Why the latest refresh failed, or null if it succeeded. */
  lastError: text(),
});

export const events = pgTable(
  'events',
  {
    feedId: integer()
      .notNull()
      .references(() => eventFeeds.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    title: text().notNull(),
    kind: text({ enum: EVENT_KINDS }).notNull(),
    /** In UTC, or in the venue's time zone when `isFloating`. */
    startTime: timestamp({ mode: 'string' }).notNull(),
    /** The feed names no time zone, as for every all-day event. */
    isFloating: boolean().notNull(),
    isAllDay: boolean().notNull(),
    location: text().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    /** Not a foreign key, because a region import replaces the venues table. */
    venueExternalId: text(),
  },
  (table) => [primaryKey({ columns: [table.feedId, table.id] }), index().on(table.venueExternalId)],
);
