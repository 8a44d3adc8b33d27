import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { buildings, units } from '../../database/schema/properties.ts';
import { returnVisits } from '../../database/schema/returnVisits.ts';
import { serviceRoutes } from '../../database/schema/schedule.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { ArchiveUnit } from '../archive/schemas.ts';
import type { Pickup } from '../pickups/schemas.ts';
import type {
  ReturnVisit,
  ReturnVisitQuery,
  ReturnVisitSortKey,
} from './schemas.ts';

export type ReturnVisitRow = Omit<ReturnVisit, 'pickup'> & {
  pickupId: string | null;
};

const isOpen = isNull(returnVisits.pickupId);
const STATUS_CONDITIONS = {
  open: isOpen,
  completed: isNotNull(returnVisits.pickupId),
};

function selectRows(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<ReturnVisitRow[]> {
  return executor
    .select({
      id: returnVisits.id,
      propertyId: returnVisits.propertyId,
      unitId: returnVisits.unitId,
      unitNumber: units.number,
      buildingLabel: buildings.label,
      requesterId: returnVisits.requesterId,
      requesterName: users.displayName,
      note: returnVisits.note,
      requestedAt: returnVisits.requestedAt,
      status: sql<
        ReturnVisit['status']
      >`case when ${isOpen} then 'open' else 'completed' end`,
      pickupId: returnVisits.pickupId,
    })
    .from(returnVisits)
    .innerJoin(units, eq(units.id, returnVisits.unitId))
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .innerJoin(users, eq(users.id, returnVisits.requesterId))
    .where(condition)
    .orderBy(desc(returnVisits.requestedAt), desc(returnVisits.id))
    .limit(limit);
}

export async function findCompanyReturnVisit(
  executor: Executor,
  companyId: string,
  returnVisitId: string,
): Promise<ReturnVisitRow | undefined> {
  const [row] = await selectRows(
    executor,
    and(eq(returnVisits.id, returnVisitId), eq(users.companyId, companyId)),
    1,
  );
  return row;
}

export function selectReturnVisits(
  executor: Executor,
  { propertyId, unitId, status, limit }: ReturnVisitQuery,
  after: ReturnVisitSortKey | undefined,
): Promise<ReturnVisitRow[]> {
  const condition = and(
    eq(returnVisits.propertyId, propertyId),
    unitId ? eq(returnVisits.unitId, unitId) : undefined,
    status && STATUS_CONDITIONS[status],
    after &&
      sql`(${returnVisits.requestedAt}, ${returnVisits.id}) < (${after.requestedAt}, ${after.id})`,
  );
  return selectRows(executor, condition, limit);
}

export async function isOnActiveRoute(
  executor: Executor,
  unit: ArchiveUnit,
): Promise<boolean> {
  const routeCount = await executor.$count(
    serviceRoutes,
    and(
      eq(serviceRoutes.propertyId, unit.propertyId),
      isNull(serviceRoutes.archivedAt),
      sql`${unit.buildingId} = any(${serviceRoutes.buildingOrder})`,
    ),
  );
  return routeCount > 0;
}

/** Replaces the note of the requester's open visit at that unit, or inserts a visit. Returns its id. */
export async function saveReturnVisit(
  executor: Executor,
  visit: typeof returnVisits.$inferInsert,
): Promise<string> {
  const [existing] = await executor
    .update(returnVisits)
    .set({ note: visit.note })
    .where(
      and(
        eq(returnVisits.unitId, visit.unitId),
        eq(returnVisits.requesterId, visit.requesterId),
        isOpen,
      ),
    )
    .returning();
  return (
    existing?.id ??
    getSingleRow(await executor.insert(returnVisits).values(visit).returning())
      .id
  );
}

/** Returns false when the visit is not open. */
export async function deleteOpenReturnVisit(
  executor: Executor,
  returnVisitId: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(returnVisits)
    .where(and(eq(returnVisits.id, returnVisitId), isOpen));
  return rowCount === 1;
}

export function lockOpenReturnVisits(
  transaction: Executor,
  unitId: string,
): Promise<(typeof returnVisits.$inferSelect)[]> {
  return transaction
    .select()
    .from(returnVisits)
    .where(and(eq(returnVisits.unitId, unitId), isOpen))
    .for('update');
}

export async function closeReturnVisit(
  transaction: Executor,
  returnVisitId: string,
  pickupId: string,
): Promise<void> {
  await transaction
    .update(returnVisits)
    .set({ pickupId })
    .where(eq(returnVisits.id, returnVisitId));
}

/** Reopens the visits whose closing pickup its porter has cleared with a higher revision. */
export async function reopenClearedReturnVisits(
  transaction: Executor,
  { unitId, serviceDate }: Pickup,
): Promise<void> {
  await transaction.execute(sql`
    update return_visits
    set pickup_id = null
    where unit_id = ${unitId} and pickup_id in (
      select cleared.id
      from pickups as cleared
      join pickups as correction using (unit_id, service_date, porter_id)
      where (unit_id, service_date) = (${unitId}, ${serviceDate})
        and correction.status = 'pending' and correction.revision > cleared.revision
    )
  `);
}
