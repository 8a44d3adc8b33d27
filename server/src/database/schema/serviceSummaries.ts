import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { scheduledServices } from './schedule.ts';

/** The `building_summaries` of each started service that is not cancelled, summed for reads over many dates. */
export const serviceSummaries = pgTable(
  'service_summaries',
  {
    scheduledServiceId: uuid()
      .primaryKey()
      .references(() => scheduledServices.id, { onDelete: 'cascade' }),
    /** `propertyId`, `serviceDate` and `windowEndAt` are copied from the service. */
    propertyId: uuid().notNull(),
    serviceDate: date().notNull(),
    windowEndAt: instant().notNull(),
    /** A building on several routes counts here only for the service that ends last, so rows can be summed. */
    unitCount: integer().notNull(),
    collectedCount: integer().notNull(),
    noBinCount: integer().notNull(),
    /** Counts of all buildings of the route. */
    routeUnitCount: integer().notNull(),
    routeCollectedCount: integer().notNull(),
    routeNoBinCount: integer().notNull(),
    /** Each recount resets it, so that the report scheduler finds new and changed figures. */
    isReportRequested: boolean().notNull().default(false),
  },
  table => [
    index().on(table.propertyId, table.serviceDate),
    index('service_summaries_report_due_index')
      .on(table.windowEndAt)
      .where(sql`not is_report_requested`),
  ],
);
