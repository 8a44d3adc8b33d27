import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { scheduledServices } from './schedule.ts';

/** Records that admins were notified of a service's status, so that it happens once. */
export const serviceAlerts = pgTable(
  'service_alerts',
  {
    scheduledServiceId: uuid()
      .notNull()
      .references(() => scheduledServices.id, { onDelete: 'cascade' }),
    status: text({ enum: ['late', 'not_serviced'] }).notNull(),
  },
  table => [primaryKey({ columns: [table.scheduledServiceId, table.status] })],
);
