import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  properties,
  propertyManagers,
} from '../../database/schema/properties.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { UserRow } from '../auth/queries.ts';
import type { UserDetail } from './schemas.ts';

function isCompanyProperty(
  companyId: string,
  propertyIds: string[],
): SQL | undefined {
  return and(
    eq(properties.companyId, companyId),
    isAnyId(properties.id, propertyIds),
  );
}

/** Returns those of `propertyIds` that belong to the company. */
export async function selectCompanyPropertyIds(
  executor: Executor,
  companyId: string,
  propertyIds: string[],
): Promise<Set<string>> {
  const rows = await executor
    .select({ id: properties.id })
    .from(properties)
    .where(isCompanyProperty(companyId, propertyIds));
  return new Set(rows.map(row => row.id));
}

export function selectManagedProperties(
  executor: Executor,
  userId: string,
): Promise<UserDetail['managedProperties']> {
  return executor
    .select({ id: properties.id, name: properties.name })
    .from(propertyManagers)
    .innerJoin(properties, eq(properties.id, propertyManagers.propertyId))
    .where(eq(propertyManagers.userId, userId))
    .orderBy(properties.name);
}

/** Ignores an id that is not a property of the user's company. */
export async function replaceManagedProperties(
  transaction: Executor,
  user: UserRow,
  propertyIds: string[],
): Promise<void> {
  await transaction
    .delete(propertyManagers)
    .where(eq(propertyManagers.userId, user.id));
  await transaction.execute(sql`
    insert into property_managers (property_id, user_id)
    select id, ${user.id} from properties where ${isCompanyProperty(user.companyId, propertyIds)}
    on conflict do nothing
  `);
}
