import { sql } from 'drizzle-orm';
import {
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { NotificationContent } from '../../features/notifications/contentSchemas.ts';
import { instant } from '../columns.ts';
import { sessions, users } from './accounts.ts';

/** A notification that a feature requested. A job passes it to the push gateway. */
export const pushRequests = pgTable(
  'push_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    idempotencyKey: text().notNull(),
    content: jsonb().$type<NotificationContent>().notNull(),
    sentAt: instant(),
  },
  table => [
    unique('push_requests_idempotency_key_unique').on(
      table.userId,
      table.idempotencyKey,
    ),
    index().on(table.sentAt),
  ],
);

/** A user's inbox. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    content: jsonb().$type<NotificationContent>().notNull(),
    createdAt: instant().notNull(),
    /** Time of the first device receipt. */
    receivedAt: instant(),
    readAt: instant(),
  },
  table => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.createdAt),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`read_at is null`),
  ],
);

/** A session whose device shows system notifications. Sign-out deletes the row. */
export const pushRegistrations = pgTable(
  'push_registrations',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
  },
  table => [index().on(table.userId)],
);

/** A notification for which a registered session has sent no receipt yet. */
export const pendingPushes = pgTable(
  'pending_pushes',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.sessionId, table.notificationId] }),
    index().on(table.notificationId),
  ],
);
