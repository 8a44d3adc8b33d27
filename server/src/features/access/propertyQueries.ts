import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { definePreparedQuery } from '../../database/preparedQueries.ts';
import { properties } from '../../database/schema/properties.ts';
import type { Actor } from '../auth/actor.ts';
import { selectPropertyAccess } from './queries.ts';

export type PropertyRow = typeof properties.$inferSelect;

const prepareCompanyProperty = definePreparedQuery(
  'company_property',
  executor => {
    const propertyId = sql.placeholder('propertyId');
    return executor
      .select({
        property: properties,
        isAccessible: sql<boolean>`exists (
        select from ${selectPropertyAccess(sql.placeholder('now'))}
        where user_id = ${sql.placeholder('userId')} and property_id = ${propertyId}
      )`,
      })
      .from(properties)
      .where(
        and(
          eq(properties.id, propertyId),
          eq(properties.companyId, sql.placeholder('companyId')),
        ),
      );
  },
);

export async function findCompanyProperty(
  executor: Executor,
  { userId, companyId }: Actor,
  propertyId: string,
  now: Date,
): Promise<{ property: PropertyRow; isAccessible: boolean } | undefined> {
  const [row] = await prepareCompanyProperty(executor).execute({
    userId,
    companyId,
    propertyId,
    now,
  });
  return row;
}
