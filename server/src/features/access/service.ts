import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Actor } from '../auth/actor.ts';
import { findCompanyProperty, type PropertyRow } from './propertyQueries.ts';

/**
 * Loads a property that `actor` may read. Throws `not_found` for another company's
 * property and `forbidden` for one outside the actor's list or assignments. The messages omit `propertyId`,
 * because it can come from a record that `actor` may not read.
 */
export async function getAccessibleProperty(
  { database, clock }: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<PropertyRow> {
  const { property, isAccessible } = requireFound(
    await findCompanyProperty(database, actor, propertyId, clock.now()),
    'the requested property',
  );
  if (!isAccessible) {
    throw new ApiError(
      'forbidden',
      `user ${actor.userId} has no access to the requested property`,
    );
  }
  return property;
}
