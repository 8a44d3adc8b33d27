import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { sql } from 'drizzle-orm';
import { users } from './accounts.ts';
import { properties } from './properties.ts';

export const serviceRoutes = pgTable(
  'service_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    buildingOrder: uuid().array().notNull(),
    /** Weekdays; 0 is Sunday. */
    serviceDays: integer().array().notNull(),
    /** `HH:mm` in the property's time zone. */
    windowStart: text().notNull(),
    windowEnd: text().notNull(),
    /** Last date for which scheduled services were generated; null for a new route. */
    generatedThroughDate: date(),
    archivedAt: instant(),
  },
  table => [index().on(table.propertyId)],
);

export const defaultPorters = pgTable(
  'default_porters',
  {
    serviceRouteId: uuid()
      .notNull()
      .references(() => serviceRoutes.id, { onDelete: 'cascade' }),
    weekday: integer().notNull(),
    porterId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [
    primaryKey({
      columns: [table.serviceRouteId, table.weekday, table.porterId],
    }),
  ],
);

/** A service route on one service date. */
export const scheduledServices = pgTable(
  'scheduled_services',
  {
    id: uuid().primaryKey().defaultRandom(),
    serviceRouteId: uuid()
      .notNull()
      .references(() => serviceRoutes.id, { onDelete: 'cascade' }),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    serviceDate: date().notNull(),
    windowStartAt: instant().notNull(),
    windowEndAt: instant().notNull(),
    autoCloseAt: instant().notNull(),
    /** The route's buildings at window start or first clock-in; null until then. */
    snapshotBuildingIds: uuid().array(),
    cancelledAt: instant(),
    /** Null when a setup change, such as removing the route, cancelled the service. */
    cancelReason: text(),
    /** Whether an admin chose this service's porters. A route edit then keeps them. */
    isReassigned: boolean().notNull().default(false),
  },
  table => [
    unique('scheduled_services_date_unique').on(
      table.serviceRouteId,
      table.serviceDate,
    ),
    index().on(table.propertyId, table.serviceDate),
    index().on(table.windowEndAt),
    index('scheduled_services_snapshot_due_index')
      .on(table.windowStartAt)
      .where(sql`snapshot_building_ids is null and cancelled_at is null`),
  ],
);

export const assignments = pgTable(
  'assignments',
  {
    id: uuid().primaryKey().defaultRandom(),
    scheduledServiceId: uuid()
      .notNull()
      .references(() => scheduledServices.id, { onDelete: 'cascade' }),
    porterId: uuid()
      .notNull()
      .references(() => users.id),
    /** Copy of the scheduled service's date, so that one index finds a porter's current work. */
    serviceDate: date().notNull(),
    revokedAt: instant(),
  },
  table => [
    unique('assignments_porter_unique').on(
      table.scheduledServiceId,
      table.porterId,
    ),
    index().on(table.porterId, table.serviceDate),
  ],
);
