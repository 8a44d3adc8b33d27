import type { Dependencies } from '../../dependencies.ts';
import type { Page } from '../../http/pagination.ts';
import type { Actor } from '../auth/actor.ts';
import { signPhotoUrls } from '../media/signedUrls.ts';
import { serializeProperty } from '../properties/serializers.ts';
import { selectAssignmentShifts } from '../shifts/queries.ts';
import * as queries from './queries.ts';
import type {
  Assignment,
  AssignmentBuilding,
  AssignmentUnit,
} from './schemas.ts';

function serializeUnit(
  dependencies: Dependencies,
  row: queries.AssignmentUnitRow,
): AssignmentUnit {
  const { id, number, revision, porterName } = row;
  const unit = {
    id,
    number,
    revision,
    returnVisit: row.returnVisit ?? undefined,
  };
  if (row.pickup === null || porterName === null) {
    return { ...unit, status: 'pending', pickup: null };
  }
  const { status, photoKey, ...pickup } = row.pickup;
  const photo = photoKey ? signPhotoUrls(dependencies, photoKey) : null;
  return { ...unit, status, pickup: { ...pickup, porterName, photo } };
}

function groupByBuilding(
  dependencies: Dependencies,
  rows: queries.AssignmentUnitRow[],
): AssignmentBuilding[] {
  const buildings = new Map<string, AssignmentBuilding>();
  for (const row of rows) {
    const building = buildings.get(row.buildingId) ?? {
      id: row.buildingId,
      label: row.buildingLabel,
      units: [],
    };
    building.units.push(serializeUnit(dependencies, row));
    buildings.set(building.id, building);
  }
  return [...buildings.values()];
}

async function loadAssignment(
  dependencies: Dependencies,
  actor: Actor,
  row: queries.AssignmentRow,
): Promise<Assignment> {
  const { database } = dependencies;
  const { assignment, service, route, property } = row;
  const [shifts, teammateNames, unitRows] = await Promise.all([
    selectAssignmentShifts(database, assignment.id),
    queries.selectTeammateNames(database, row),
    queries.selectAssignmentUnits(database, row),
  ]);
  return {
    id: assignment.id,
    serviceDate: service.serviceDate,
    routeName: route.name,
    windowStartAt: service.windowStartAt,
    windowEndAt: service.windowEndAt,
    autoCloseAt: service.autoCloseAt,
    revokedAt: assignment.revokedAt,
    cancelledAt: service.cancelledAt,
    cancelReason: service.cancelReason,
    property: serializeProperty(property, actor),
    teammateNames,
    openShift: shifts.findLast(shift => shift.status === 'open') ?? null,
    shifts,
    buildings: groupByBuilding(dependencies, unitRows),
  };
}

/** Lists the porter's current assignments. `serviceDate` filters that list and never widens it. */
export async function listAssignments(
  dependencies: Dependencies,
  actor: Actor,
  serviceDate?: string,
): Promise<Page<Assignment>> {
  const { database, clock } = dependencies;
  const rows = await queries.selectCurrentAssignments(
    database,
    actor.userId,
    clock.now(),
  );
  const items = await Promise.all(
    rows
      .filter(
        row =>
          serviceDate === undefined || row.service.serviceDate === serviceDate,
      )
      .map(row => loadAssignment(dependencies, actor, row)),
  );
  return { items, nextCursor: null };
}
