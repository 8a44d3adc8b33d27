import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { returnVisits } from '../../database/schema/returnVisits.ts';
import type { Pickup } from '../pickups/schemas.ts';

/** Selects the pickups of one unit and date that their porter has cleared with a higher revision. */
function selectClearedPickupIds({ unitId, serviceDate }: Pickup): SQL {
  return sql`(
    select cleared.id
    from pickups as cleared
    join pickups as correction using (unit_id, service_date, porter_id)
    where (unit_id, service_date) = (${unitId}, ${serviceDate})
      and correction.status = 'pending' and correction.revision > cleared.revision
  )`;
}

/** Returns false when the visit is not open, or when `pickup` is the replay of a cleared one. */
export async function closeReturnVisit(
  transaction: Executor,
  returnVisitId: string,
  pickup: Pickup,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(returnVisits)
    .set({ pickupId: pickup.id })
    .where(
      and(
        eq(returnVisits.id, returnVisitId),
        isNull(returnVisits.pickupId),
        sql`${pickup.id} not in ${selectClearedPickupIds(pickup)}`,
      ),
    );
  return rowCount === 1;
}

/** Reopens the visits whose closing pickup is cleared by `correction`. */
export async function reopenReturnVisits(
  transaction: Executor,
  correction: Pickup,
): Promise<void> {
  await transaction
    .update(returnVisits)
    .set({ pickupId: null })
    .where(
      and(
        eq(returnVisits.unitId, correction.unitId),
        sql`${returnVisits.pickupId} in ${selectClearedPickupIds(correction)}`,
      ),
    );
}
