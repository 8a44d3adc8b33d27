import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  DELIVERY_CHANNELS,
  ISSUE_CATEGORIES,
  ISSUE_EVENT_KINDS,
  ISSUE_OUTCOMES,
  ISSUE_STATUSES,
  ISSUE_TYPES,
} from '../../domain/issues.ts';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { properties, units } from './properties.ts';

export const issueType = pgEnum('issue_type', ISSUE_TYPES);
export const issueStatus = pgEnum('issue_status', ISSUE_STATUSES);
export const issueOutcome = pgEnum('issue_outcome', ISSUE_OUTCOMES);

export const issues = pgTable(
  'issues',
  {
    id: uuid().primaryKey(),
    /** Copied from the property, so that one index orders a company's issues. */
    companyId: uuid().notNull(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    unitId: uuid().references(() => units.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    type: issueType().notNull(),
    category: text({ enum: ISSUE_CATEGORIES }),
    note: text().notNull(),
    photoKeys: uuid().array().notNull(),
    serviceDate: date().notNull(),
    /** Time of the report on the device, corrected for its clock skew. */
    createdAt: instant().notNull(),
    receivedAt: instant().notNull(),
    status: issueStatus().notNull().default('open'),
    outcome: issueOutcome(),
    outcomeNote: text().notNull().default(''),
    isUrgent: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`category is not distinct from 'hazard' and status <> 'resolved'`,
      ),
    /** When to check that a manager received the issue; null once checked. */
    deliveryCheckAt: instant(),
  },
  table => [
    index().on(table.companyId, table.isUrgent, table.createdAt, table.id),
    index().on(table.propertyId, table.isUrgent, table.createdAt, table.id),
    index().on(table.reporterId, table.isUrgent, table.createdAt, table.id),
    index().on(table.propertyId, table.serviceDate),
    index().on(table.unitId, table.createdAt),
    index().using('gin', table.photoKeys),
    index('issues_unresolved_index')
      .on(table.companyId, table.propertyId, table.status)
      .where(sql`status <> 'resolved'`),
    index('issues_open_index')
      .on(table.receivedAt)
      .where(sql`status = 'open'`),
    index('issues_delivery_check_index')
      .on(table.deliveryCheckAt)
      .where(sql`delivery_check_at is not null`),
  ],
);

/** The timeline of an issue, in `id` order. */
export const issueEvents = pgTable(
  'issue_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    issueId: uuid()
      .notNull()
      .references(() => issues.id),
    kind: text({ enum: ISSUE_EVENT_KINDS }).notNull(),
    /** The acting user; for `sent`, the first manager who was reached. */
    userId: uuid()
      .notNull()
      .references(() => users.id),
    occurredAt: instant().notNull(),
    outcome: issueOutcome(),
    note: text().notNull().default(''),
  },
  table => [index().on(table.issueId)],
);

/** The notice of an issue to one manager on one channel. A push has its delivery's id. */
export const issueDeliveries = pgTable(
  'issue_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    issueId: uuid()
      .notNull()
      .references(() => issues.id),
    managerId: uuid()
      .notNull()
      .references(() => users.id),
    channel: text({ enum: DELIVERY_CHANNELS }).notNull(),
    acceptedAt: instant(),
  },
  table => [
    unique('issue_deliveries_channel_unique').on(
      table.issueId,
      table.managerId,
      table.channel,
    ),
  ],
);
