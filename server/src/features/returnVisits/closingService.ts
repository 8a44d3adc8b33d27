import type { Executor } from '../../database/connection.ts';
import { closesReturnVisit } from '../../domain/returnVisits.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { notifyUsers } from '../notifications/service.ts';
import type { Pickup } from '../pickups/schemas.ts';
import { closeReturnVisit, reopenReturnVisits } from './closingQueries.ts';
import {
  findRequesterWithAccess,
  selectOpenReturnVisits,
  type ReturnVisitRow,
} from './queries.ts';
import { sendReturnVisitMailJob } from './schemas.ts';

async function notifyRequester(
  transaction: Executor,
  visit: ReturnVisitRow,
  pickup: Pickup,
): Promise<void> {
  if (!(await findRequesterWithAccess(transaction, visit, pickup.receivedAt))) {
    return;
  }
  await notifyUsers(transaction, {
    recipients: { userIds: [visit.requesterId] },
    idempotencyKey: pickup.id,
    content: {
      kind: 'return_visit_completed',
      propertyId: visit.propertyId,
      propertyName: visit.propertyName,
      unitNumber: visit.unitNumber,
      pickupId: pickup.id,
    },
  });
  await enqueueJob(transaction, sendReturnVisitMailJob, {
    returnVisitId: visit.id,
  });
}

/**
 * Closes or reopens the return visits of the pickup's unit. `capturedAt` is the capture time
 * corrected for the device's clock skew.
 */
export async function updateReturnVisits(
  transaction: Executor,
  pickup: Pickup,
  capturedAt: Date,
): Promise<void> {
  if (pickup.status === 'pending') {
    await reopenReturnVisits(transaction, pickup);
    return;
  }
  const evidence = {
    status: pickup.status,
    hasPhoto: pickup.photoKey !== null,
    capturedAt,
  };
  for (const visit of await selectOpenReturnVisits(
    transaction,
    pickup.unitId,
  )) {
    if (
      closesReturnVisit(evidence, visit.requestedAt) &&
      (await closeReturnVisit(transaction, visit.id, pickup))
    ) {
      await notifyRequester(transaction, visit, pickup);
    }
  }
}
