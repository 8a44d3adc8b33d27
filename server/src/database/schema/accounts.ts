import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  DEFAULT_ACCENT_COLOR,
  DEFAULT_PRIMARY_COLOR,
} from '../../domain/branding.ts';
import { ROLES } from '../../domain/roles.ts';
import { instant } from '../columns.ts';

export const userRole = pgEnum('user_role', ROLES);

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** Identifies the current logo in the media store; changes with every upload. */
  logoId: uuid(),
  primaryColor: text().notNull().default(DEFAULT_PRIMARY_COLOR),
  accentColor: text().notNull().default(DEFAULT_ACCENT_COLOR),
  timezone: text().notNull(),
  /** `HH:mm` in `timezone`. */
  reportSendTime: text().notNull().default('07:00'),
});

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Lowercase. */
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: userRole().notNull(),
    displayName: text().notNull(),
    deactivatedAt: instant(),
    active: boolean()
      .notNull()
      .generatedAlwaysAs(sql`deactivated_at is null`),
  },
  table => [index().on(table.companyId, table.role)],
);

/** One sign-in on one device. Deleting the row invalidates all of its tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Hash of the token that was exchanged for this one. */
    predecessorHash: text(),
  },
  table => [index().on(table.sessionId)],
);
