import type { EventBus } from '../../adapters/eventBus.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import { attachPickups, getUnit } from '../archive/service.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { notifyUsers } from '../notifications/service.ts';
import * as queries from './queries.ts';
import {
  returnVisitSortKeySchema,
  type ReturnVisit,
  type ReturnVisitInput,
  type ReturnVisitQuery,
} from './schemas.ts';

/** Porters see return visits as part of their assignments. */
export function publishReturnVisitChange(
  eventBus: EventBus,
  propertyId: string,
): void {
  eventBus.publish({ topic: 'returnVisits', propertyId });
  eventBus.publish({ topic: 'assignments', propertyId });
}

async function getReturnVisit(
  dependencies: Dependencies,
  actor: Actor,
  returnVisitId: string,
): Promise<ReturnVisit> {
  const row = requireFound(
    await queries.findReturnVisit(dependencies.database, returnVisitId),
    `return visit ${returnVisitId}`,
  );
  await getAccessibleProperty(dependencies, actor, row.propertyId);
  return getSingleRow(await attachPickups(dependencies, actor, [row]));
}

export async function listReturnVisits(
  dependencies: Dependencies,
  actor: Actor,
  query: ReturnVisitQuery,
): Promise<Page<ReturnVisit>> {
  assertRole(actor, 'admin', 'manager');
  await getAccessibleProperty(dependencies, actor, query.propertyId);
  const rows = await queries.selectReturnVisits(
    dependencies.database,
    { ...query, limit: query.limit + 1 },
    decodeCursor(query.cursor, returnVisitSortKeySchema),
  );
  const { items, nextCursor } = buildPage(
    rows,
    query.limit,
    ({ requestedAt, id }) => ({ requestedAt, id }),
  );
  return { items: await attachPickups(dependencies, actor, items), nextCursor };
}

/** Reports a missed pickup. When the actor has an open request for the unit, its note is replaced. */
export async function requestReturnVisit(
  dependencies: Dependencies,
  actor: Actor,
  { unitId, note }: ReturnVisitInput,
): Promise<ReturnVisit> {
  const { database, clock, eventBus } = dependencies;
  const unit = await getUnit(dependencies, actor, unitId);
  if (!unit.active || !(await queries.isOnActiveRoute(database, unit))) {
    throw new ApiError(
      'unit_not_on_route',
      `unit ${unitId} is inactive or on no active route`,
    );
  }
  const requestedAt = clock.now();
  const { propertyId, propertyName } = unit;
  const assignments = await queries.selectUnitAssignments(
    database,
    unit,
    requestedAt,
  );
  const returnVisitId = await database.transaction(async transaction => {
    const visit = await queries.saveReturnVisit(transaction, {
      unitId,
      note,
      propertyId,
      requesterId: actor.userId,
      requestedAt,
    });
    for (const { porterId, serviceDate } of assignments) {
      await notifyUsers(transaction, {
        recipients: { userIds: [porterId] },
        idempotencyKey: visit.id,
        content: {
          kind: 'return_visit_requested',
          propertyId,
          propertyName,
          serviceDate,
          unitId,
          unitNumber: unit.number,
          note: visit.note,
        },
      });
    }
    return visit.id;
  });
  publishReturnVisitChange(eventBus, propertyId);
  return getReturnVisit(dependencies, actor, returnVisitId);
}

/** Deletes an open visit. A manager can withdraw only their own request. */
export async function withdrawReturnVisit(
  dependencies: Dependencies,
  actor: Actor,
  returnVisitId: string,
): Promise<void> {
  const visit = await getReturnVisit(dependencies, actor, returnVisitId);
  if (visit.requesterId !== actor.userId) {
    assertRole(actor, 'admin');
  }
  if (
    !(await queries.deleteOpenReturnVisit(dependencies.database, returnVisitId))
  ) {
    throw new ApiError(
      'return_visit_completed',
      `return visit ${returnVisitId} is not open`,
    );
  }
  publishReturnVisitChange(dependencies.eventBus, visit.propertyId);
}
