import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';

export const photos = pgTable(
  'photos',
  {
    photoKey: uuid().primaryKey(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    /** Key of the JPEG in the media store. */
    storageKey: text().notNull(),
    /** SHA-256 of the uploaded bytes, in hexadecimal. */
    sha256: text().notNull(),
    uploadedAt: instant().notNull(),
    appVersion: text(),
    deviceModel: text(),
  },
  table => [index().using('hash', table.sha256)],
);
