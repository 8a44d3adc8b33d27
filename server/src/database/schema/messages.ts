import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { pickups } from './pickups.ts';
import { properties, units } from './properties.ts';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    /** Position in the property's thread by arrival: 1, 2, 3, without gaps. */
    sequence: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    photoKeys: uuid().array().notNull(),
    /** Set for a link to a pickup too. */
    refUnitId: uuid().references(() => units.id),
    refPickupId: uuid().references(() => pickups.id),
    /** Time of writing on the device, corrected for its clock skew. */
    createdAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  table => [
    unique('messages_sequence_unique').on(table.propertyId, table.sequence),
    index().on(table.senderId, table.propertyId, table.sequence),
    index().using('gin', table.photoKeys),
  ],
);

/** The last message that a user has read in a property's thread. */
export const threadReadPositions = pgTable(
  'thread_read_positions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    lastReadSequence: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.propertyId] })],
);
