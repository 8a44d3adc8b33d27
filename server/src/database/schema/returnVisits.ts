import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { pickups } from './pickups.ts';
import { units } from './properties.ts';

export const returnVisits = pgTable(
  'return_visits',
  {
    id: uuid().primaryKey().defaultRandom(),
    unitId: uuid()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    /** Copied from the unit. */
    propertyId: uuid().notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    note: text().notNull(),
    requestedAt: instant().notNull(),
    /** The pickup that closed the visit; null while it is open. */
    pickupId: uuid().references(() => pickups.id),
  },
  table => [
    index().on(table.unitId),
    index().on(table.propertyId, table.requestedAt),
  ],
);
