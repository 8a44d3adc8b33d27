import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ANOMALY_CODES } from '../../domain/anomalies.ts';
import { SHIFT_STATUSES } from '../../domain/shifts.ts';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { properties } from './properties.ts';
import { assignments } from './schedule.ts';

export const shiftStatus = pgEnum('shift_status', SHIFT_STATUSES);

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
    porterId: uuid()
      .notNull()
      .references(() => users.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    serviceDate: date().notNull(),
    status: shiftStatus().notNull().default('open'),
    clockInAt: instant().notNull(),
    clockInLat: doublePrecision().notNull(),
    clockInLng: doublePrecision().notNull(),
    clockInAccuracyM: doublePrecision().notNull(),
    clockInAnomalyCodes: text({ enum: ANOMALY_CODES })
      .array()
      .notNull()
      .default([]),
    clockOutAt: instant(),
    clockOutLat: doublePrecision(),
    clockOutLng: doublePrecision(),
    clockOutAnomalyCodes: text({ enum: ANOMALY_CODES })
      .array()
      .notNull()
      .default([]),
    /** The latest location fix of a clock-in, pickup or heartbeat, in server time. */
    lastLocationAt: instant().notNull(),
    lastLat: doublePrecision().notNull(),
    lastLng: doublePrecision().notNull(),
    /** Server time of the latest clock-in or pickup. */
    lastActivityAt: instant().notNull(),
    /** Number of units whose result is a collected pickup of this shift. */
    collectedCount: integer().notNull().default(0),
  },
  table => [
    index().on(table.assignmentId),
    index().on(table.propertyId, table.serviceDate),
    index().on(table.porterId, table.serviceDate),
    index().on(table.porterId, table.clockInAt),
    index('shifts_open_index')
      .on(table.propertyId)
      .where(sql`status = 'open'`),
  ],
);
