import { PICKUP_STATUSES, type PickupStatus } from '../domain';
import type { RouteBuilding, RouteUnit } from '../sync/assignmentOverlay';

const MIN_PACE_SAMPLE_COUNT = 5;

export function listUnits(
  buildings: readonly RouteBuilding[],
  isReversed = false,
): RouteUnit[] {
  const units = buildings.flatMap(building => building.units);
  return isReversed ? units.reverse() : units;
}

/** True without a result, and when a return visit was requested after every result. */
export function needsVisit({
  pickup,
  ownResultAt,
  returnVisit,
}: RouteUnit): boolean {
  if (pickup === null) {
    return true;
  }
  return (
    returnVisit !== null &&
    pickup.capturedAt < returnVisit.requestedAt &&
    (ownResultAt === null || ownResultAt < returnVisit.requestedAt)
  );
}

/** Returns the first other unit after `unitId` that needs a visit, wrapping at the end of `units`. */
export function findUnitAfter(
  units: readonly RouteUnit[],
  unitId: string,
): RouteUnit | null {
  const unitIndex = units.findIndex(unit => unit.id === unitId);
  return (
    units.find((unit, index) => index > unitIndex && needsVisit(unit)) ??
    units.find((unit, index) => index < unitIndex && needsVisit(unit)) ??
    null
  );
}

/** Continues from the porter's own latest pickup, so a route can be started in any building. */
export function findNextUnit(units: readonly RouteUnit[]): RouteUnit | null {
  let latest: { unitId: string; capturedAt: string } | null = null;
  for (const { id, pickup } of units) {
    const isOwn = pickup !== null && pickup.teammateName === null;
    if (isOwn && (latest === null || pickup.capturedAt >= latest.capturedAt)) {
      latest = { unitId: id, capturedAt: pickup.capturedAt };
    }
  }
  const followingUnit = latest && findUnitAfter(units, latest.unitId);
  return followingUnit ?? units.find(needsVisit) ?? null;
}

/** Extrapolates the crew's pace since `clockInAt`. Null with too few pickups or no unit left. */
export function estimateRemainingMs(
  units: readonly RouteUnit[],
  clockInAt: string,
): number | null {
  let sampleCount = 0;
  let lastCapturedAt = clockInAt;
  for (const { pickup } of units) {
    if (pickup !== null && pickup.capturedAt >= clockInAt) {
      sampleCount += 1;
      if (pickup.capturedAt > lastCapturedAt) {
        lastCapturedAt = pickup.capturedAt;
      }
    }
  }
  const remainingCount = units.filter(needsVisit).length;
  if (sampleCount < MIN_PACE_SAMPLE_COUNT || remainingCount === 0) {
    return null;
  }
  const elapsedMs = Date.parse(lastCapturedAt) - Date.parse(clockInAt);
  return (elapsedMs / sampleCount) * remainingCount;
}

/** Returns the statuses that would change `unit`. A teammate's result yields only to a higher precedence. */
export function listAvailableStatuses(unit: RouteUnit): PickupStatus[] {
  if (unit.pickup?.teammateName === null) {
    return [...PICKUP_STATUSES];
  }
  const currentStatus = unit.returnVisit ? 'pending' : unit.status;
  return PICKUP_STATUSES.slice(0, PICKUP_STATUSES.indexOf(currentStatus));
}
