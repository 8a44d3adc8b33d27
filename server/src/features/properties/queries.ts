import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { isAccessibleProperty } from '../access/queries.ts';
import type { PropertySortKey } from './schemas.ts';

interface PropertyFilter {
  userId: string;
  now: Date;
  after: PropertySortKey | undefined;
  limit: number;
}

export function isAfterProperty(
  sortKey: PropertySortKey | undefined,
): SQL | undefined {
  return (
    sortKey &&
    sql`(${properties.name}, ${properties.id}) > (${sortKey.name}, ${sortKey.id})`
  );
}

export function selectProperties(
  executor: Executor,
  { userId, now, after, limit }: PropertyFilter,
): Promise<PropertyRow[]> {
  return executor
    .select()
    .from(properties)
    .where(
      and(
        isAccessibleProperty(properties.id, userId, now),
        isNull(properties.archivedAt),
        isAfterProperty(after),
      ),
    )
    .orderBy(properties.name, properties.id)
    .limit(limit);
}
