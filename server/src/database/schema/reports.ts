import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { properties } from './properties.ts';

/** A property and date with figures that no report has covered yet. Deleted once they are. */
export const reportRequests = pgTable(
  'report_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    serviceDate: date().notNull(),
    /** When the scheduler last found a change of the figures. */
    changedAt: instant().notNull(),
    /** True while a job for this request is queued or running. */
    isQueued: boolean().notNull().default(false),
    /** No job is queued before this time. */
    nextAttemptAt: instant().notNull(),
    failureCount: integer().notNull().default(0),
  },
  table => [
    unique('report_requests_date_unique').on(
      table.propertyId,
      table.serviceDate,
    ),
  ],
);

/** One revision of the report of a property and date. Its PDF and figures never change. */
export const nightlyReports = pgTable(
  'nightly_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Copied from the property, so that one index orders a company's reports. */
    companyId: uuid().notNull(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    serviceDate: date().notNull(),
    revision: integer().notNull(),
    isSuperseded: boolean().notNull().default(false),
    pdfKey: text().notNull(),
    isServiced: boolean().notNull(),
    unitCount: integer().notNull(),
    collectedCount: integer().notNull(),
    noBinCount: integer().notNull(),
    skippedCount: integer().notNull(),
    issueCount: integer().notNull(),
    generatedAt: instant().notNull(),
    /** When the mail server first accepted the report for a manager. */
    deliveredAt: instant(),
  },
  table => [
    unique('nightly_reports_revision_unique').on(
      table.propertyId,
      table.serviceDate,
      table.revision,
    ),
    index().on(table.companyId, table.serviceDate),
  ],
);

/** The latest email of a report to one manager. A resend replaces the row's `id`. */
export const reportDeliveries = pgTable(
  'report_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    reportId: uuid()
      .notNull()
      .references(() => nightlyReports.id),
    managerId: uuid()
      .notNull()
      .references(() => users.id),
    failureCount: integer().notNull().default(0),
    acceptedAt: instant(),
  },
  table => [
    unique('report_deliveries_manager_unique').on(
      table.reportId,
      table.managerId,
    ),
  ],
);
