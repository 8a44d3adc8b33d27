import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Actor } from '../auth/actor.ts';
import { findCompanyProperty, type PropertyRow } from './propertyQueries.ts';

/**
 * Loads a property that `actor` may read. Throws `not_found` for another company's
 * property and `forbidden` for one outside the actor's list or assignments.
 */
export async function getAccessibleProperty(
  { database, clock }: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<PropertyRow> {
  const { property, isAccessible } = requireFound(
    await findCompanyProperty(database, actor, propertyId, clock.now()),
    `property ${propertyId}`,
  );
  if (!isAccessible) {
    throw new ApiError(
      'forbidden',
      `user ${actor.userId} has no access to property ${propertyId}`,
    );
  }
  return property;
}
