import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Actor } from '../auth/actor.ts';
import { assertOwnPhotos } from '../media/service.ts';
import { findCompanyProperty, type PropertyRow } from './propertyQueries.ts';
import { findPropertyUnit, hasAnyAssignment } from './uploadQueries.ts';

interface UploadReferences {
  propertyId: string;
  unitId?: string | null;
  photoKeys: string[];
}

/**
 * Loads the property of an issue or message after checking each of its ids against `actor`.
 * A queued record can arrive days late, so any past assignment at the property suffices.
 */
export async function getUploadProperty(
  { database, clock }: Dependencies,
  actor: Actor,
  { propertyId, unitId, photoKeys }: UploadReferences,
): Promise<PropertyRow> {
  const { property, isAccessible } = requireFound(
    await findCompanyProperty(database, actor, propertyId, clock.now()),
    `property ${propertyId}`,
  );
  const canUpload =
    isAccessible ||
    (await hasAnyAssignment(database, actor.userId, propertyId));
  if (!canUpload) {
    throw new ApiError(
      'forbidden',
      `user ${actor.userId} has neither access to property ${propertyId} nor a past assignment at it`,
    );
  }
  if (unitId) {
    requireFound(
      await findPropertyUnit(database, propertyId, unitId),
      `unit ${unitId} of property ${propertyId}`,
    );
  }
  await assertOwnPhotos(database, actor, photoKeys, clock.now());
  return property;
}
