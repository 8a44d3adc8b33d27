import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { DEFAULT_GEOFENCE_RADIUS_M } from '../../domain/geofence.ts';
import { instant } from '../columns.ts';
import { tokenizeUnitNumber } from '../unitNumberTokens.ts';
import { companies, users } from './accounts.ts';

export const properties = pgTable(
  'properties',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    address: text().notNull(),
    region: text(),
    timezone: text().notNull(),
    accessNotes: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    geofenceRadiusM: integer().notNull().default(DEFAULT_GEOFENCE_RADIUS_M),
    qrToken: uuid()
      .notNull()
      .unique('properties_qr_token_unique')
      .defaultRandom(),
    archivedAt: instant(),
  },
  table => [index().on(table.companyId, table.name)],
);

export const propertyManagers = pgTable(
  'property_managers',
  {
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [
    primaryKey({ columns: [table.propertyId, table.userId] }),
    index().on(table.userId),
  ],
);

export const buildings = pgTable(
  'buildings',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    sortOrder: integer().notNull(),
    active: boolean().notNull().default(true),
    /** Triggers on `units` maintain it; see the migration `count_active_units`. */
    activeUnitCount: integer().notNull().default(0),
  },
  table => [unique('buildings_label_unique').on(table.propertyId, table.label)],
);

export const units = pgTable(
  'units',
  {
    id: uuid().primaryKey().defaultRandom(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    number: text().notNull(),
    sortOrder: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  table => [
    unique('units_number_unique').on(table.buildingId, table.number),
    index('units_number_search_index').using(
      'gin',
      tokenizeUnitNumber(table.number),
    ),
  ],
);
