import type { Executor } from '../../database/connection.ts';
import { closesReturnVisit } from '../../domain/returnVisits.ts';
import type { Pickup } from '../pickups/schemas.ts';
import * as queries from './queries.ts';

/**
 * Closes or reopens the return visits of the pickup's unit. `capturedAt` is the capture time
 * corrected for the device's clock skew.
 */
export async function updateReturnVisits(
  transaction: Executor,
  pickup: Pickup,
  capturedAt: Date,
): Promise<void> {
  const evidence = {
    status: pickup.status,
    hasPhoto: pickup.photoKey !== null,
    capturedAt,
  };
  for (const visit of await queries.lockOpenReturnVisits(
    transaction,
    pickup.unitId,
  )) {
    if (closesReturnVisit(evidence, visit.requestedAt)) {
      await queries.closeReturnVisit(transaction, visit.id, pickup.id);
    }
  }
  // This runs last so that the replay of a cleared pickup leaves the visit open.
  await queries.reopenClearedReturnVisits(transaction, pickup);
}
