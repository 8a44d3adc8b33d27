import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import {
  DEFAULT_ACCENT_COLOR,
  DEFAULT_PRIMARY_COLOR,
} from '../../domain/branding.ts';
import { LANGUAGES } from '../../domain/languages.ts';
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
    /** When the role last changed from porter to another role. */
    porterRoleEndedAt: instant(),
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

/** The columns of a token that a single-use link contains. */
const linkTokenColumns = {
  tokenHash: text().primaryKey(),
  /** The admin who received the link to share it; null for a link that was emailed. */
  issuerId: uuid().references(() => users.id),
  expiresAt: instant().notNull(),
};

export const passwordResetTokens = pgTable(
  'password_reset_tokens',
  {
    ...linkTokenColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [index().on(table.userId)],
);

/** Accepting or revoking an invitation deletes it. */
export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Lowercase. */
    email: text().notNull(),
    displayName: text().notNull(),
    role: userRole().notNull(),
    /** The properties that a manager is linked to on acceptance. */
    propertyIds: uuid().array().notNull().default([]),
    /** Language of the invitation email. */
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    /** Expiry of the newest link. */
    expiresAt: instant().notNull(),
  },
  table => [
    unique('invitations_email_unique').on(table.companyId, table.email),
  ],
);

/** A token cannot be read back, so each email and each shared link has its own. */
export const invitationTokens = pgTable(
  'invitation_tokens',
  {
    ...linkTokenColumns,
    invitationId: uuid()
      .notNull()
      .references(() => invitations.id, { onDelete: 'cascade' }),
  },
  table => [index().on(table.invitationId)],
);

/** rate-limiter-flexible prescribes these columns and their order. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
