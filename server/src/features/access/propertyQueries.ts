import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import type { Actor } from '../auth/actor.ts';
import { isAccessibleProperty } from './queries.ts';

export type PropertyRow = typeof properties.$inferSelect;

export async function findCompanyProperty(
  executor: Executor,
  actor: Actor,
  propertyId: string,
  now: Date,
): Promise<{ property: PropertyRow; isAccessible: boolean } | undefined> {
  const [row] = await executor
    .select({
      property: properties,
      isAccessible: isAccessibleProperty(properties.id, actor.userId, now),
    })
    .from(properties)
    .where(
      and(
        eq(properties.id, propertyId),
        eq(properties.companyId, actor.companyId),
      ),
    );
  return row;
}
