import {
  and,
  desc,
  eq,
  isNotNull,
  isNull,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import {
  buildings,
  properties,
  units,
} from '../../database/schema/properties.ts';
import { returnVisits } from '../../database/schema/returnVisits.ts';
import {
  assignments,
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import { isCurrentAssignment, isPropertyReader } from '../access/queries.ts';
import type { ArchiveUnit } from '../archive/schemas.ts';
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

function selectRows(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      id: returnVisits.id,
      propertyId: returnVisits.propertyId,
      propertyName: properties.name,
      timezone: properties.timezone,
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
    .innerJoin(properties, eq(properties.id, buildings.propertyId))
    .innerJoin(users, eq(users.id, returnVisits.requesterId))
    .where(condition)
    .orderBy(desc(returnVisits.requestedAt), desc(returnVisits.id));
}

export async function findReturnVisit(
  executor: Executor,
  returnVisitId: string,
): Promise<ReturnVisitRow | undefined> {
  const [row] = await selectRows(executor, eq(returnVisits.id, returnVisitId));
  return row;
}

export function selectOpenReturnVisits(
  executor: Executor,
  unitId: string,
): Promise<ReturnVisitRow[]> {
  return selectRows(executor, and(eq(returnVisits.unitId, unitId), isOpen));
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
  return selectRows(executor, condition).limit(limit);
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

/** Replaces the note of the requester's open visit at that unit, or inserts a visit. */
export async function saveReturnVisit(
  transaction: Executor,
  visit: typeof returnVisits.$inferInsert,
): Promise<typeof returnVisits.$inferSelect> {
  // The lock makes parallel requests find each other's visit.
  await transaction
    .select({ id: units.id })
    .from(units)
    .where(eq(units.id, visit.unitId))
    .for('no key update');
  const [existing] = await transaction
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
    existing ??
    getSingleRow(
      await transaction.insert(returnVisits).values(visit).returning(),
    )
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

/** Returns undefined when the requester is no longer an admin or manager of the property. */
export async function findRequesterWithAccess(
  executor: Executor,
  { requesterId, propertyId }: ReturnVisitRow,
  now: Date,
): Promise<{ email: string; companyId: string } | undefined> {
  const [requester] = await executor
    .select({ email: users.email, companyId: users.companyId })
    .from(users)
    .where(
      and(
        eq(users.id, requesterId),
        ne(users.role, 'porter'),
        isPropertyReader(users.id, propertyId, now),
      ),
    );
  return requester;
}

/** Returns the current assignments whose route covers the unit's building. */
export function selectUnitAssignments(
  executor: Executor,
  unit: ArchiveUnit,
  now: Date,
): Promise<{ porterId: string; serviceDate: string }[]> {
  return executor
    .select({
      porterId: assignments.porterId,
      serviceDate: assignments.serviceDate,
    })
    .from(assignments)
    .innerJoin(
      scheduledServices,
      eq(scheduledServices.id, assignments.scheduledServiceId),
    )
    .innerJoin(properties, eq(properties.id, scheduledServices.propertyId))
    .innerJoin(
      serviceRoutes,
      eq(serviceRoutes.id, scheduledServices.serviceRouteId),
    )
    .where(
      and(
        eq(properties.id, unit.propertyId),
        isNull(scheduledServices.cancelledAt),
        isCurrentAssignment(now),
        sql`${unit.buildingId} = any(coalesce(snapshot_building_ids, building_order))`,
      ),
    );
}
