import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ANOMALY_CODES } from '../../domain/anomalies.ts';
import { PICKUP_STATUSES } from '../../domain/pickups.ts';
import { instant } from '../columns.ts';
import { photos } from './photos.ts';
import { buildings, properties, units } from './properties.ts';
import { shifts } from './shifts.ts';

export const pickupStatus = pgEnum('pickup_status', PICKUP_STATUSES);

/** Every record that a porter made, superseded revisions included. */
export const pickups = pgTable(
  'pickups',
  {
    id: uuid().primaryKey(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    /** `porterId` and `serviceDate` are copied from the shift. */
    porterId: uuid().notNull(),
    serviceDate: date().notNull(),
    revision: integer().notNull(),
    status: pickupStatus().notNull(),
    reason: text(),
    photoKey: uuid()
      .unique('pickups_photo_key_unique')
      .references(() => photos.photoKey),
    capturedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    anomalyCodes: text({ enum: ANOMALY_CODES }).array().notNull().default([]),
  },
  table => [index().on(table.unitId, table.serviceDate)],
);

/** The unit snapshot of each service date, with the result that `selectUnitResult` chose. */
export const unitResults = pgTable(
  'unit_results',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    serviceDate: date().notNull(),
    /** `propertyId` and `buildingId` are copied from the unit. */
    propertyId: uuid().notNull(),
    buildingId: uuid().notNull(),
    /** False for work at a unit outside the snapshot, which is kept but not counted. */
    isScheduled: boolean().notNull(),
    /** The remaining columns are copied from the selected pickup. */
    status: pickupStatus().notNull().default('pending'),
    pickupId: uuid(),
    shiftId: uuid(),
    hasPhoto: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.unitId, table.serviceDate] }),
    index().on(table.propertyId, table.serviceDate, table.buildingId),
  ],
);

/** Counts of the scheduled `unit_results` of one building and service date. */
export const buildingSummaries = pgTable(
  'building_summaries',
  {
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    serviceDate: date().notNull(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id),
    unitCount: integer().notNull().default(0),
    collectedCount: integer().notNull().default(0),
    noBinCount: integer().notNull().default(0),
    skippedCount: integer().notNull().default(0),
    photoCount: integer().notNull().default(0),
    /** True when every service of this building and date is cancelled. Figures exclude such rows. */
    isCancelled: boolean().notNull().default(false),
  },
  table => [
    primaryKey({
      columns: [table.propertyId, table.serviceDate, table.buildingId],
    }),
  ],
);
