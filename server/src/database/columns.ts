import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Defines a `timestamptz` column. Named as a noun like Drizzle's own column builders. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
