import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { companies, users } from './accounts.ts';

export const photos = pgTable(
  'photos',
  {
    photoKey: uuid().primaryKey(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    /** Key of the JPEG in the media store; null after the retention period. */
    storageKey: text(),
    /** SHA-256 of the uploaded bytes, in hexadecimal. */
    sha256: text().notNull(),
    /** Time of the latest upload with this `photoKey`. */
    uploadedAt: instant().notNull(),
    appVersion: text(),
    deviceModel: text(),
    /** True once the cleanup job has found a record that refers to the photo. */
    isReferenceConfirmed: boolean().notNull().default(false),
  },
  table => [
    index().using('hash', table.sha256),
    index('photos_retention_index')
      .on(table.uploaderId, table.uploadedAt)
      .where(sql`storage_key is not null`),
    index('photos_cleanup_index')
      .on(table.uploadedAt)
      .where(sql`not is_reference_confirmed`),
  ],
);

/** A company without a row keeps its photos indefinitely. */
export const photoRetentionPolicies = pgTable('photo_retention_policies', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  retentionDays: integer().notNull(),
});
