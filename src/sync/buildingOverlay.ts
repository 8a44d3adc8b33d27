import { weakMapMemoize } from '@reduxjs/toolkit';

import type { PickupStatus, UnitCounts } from '../domain';
import type { AssignmentBuilding, AssignmentUnit } from '../types/api';
import {
  getBucketKey,
  type BuildingPickups,
  type PickupBucket,
} from './queueIndex';
import type { PickupItem } from './queueItem';
import {
  calculateUnitResult,
  type OverlayContext,
  type UnitResult,
} from './unitOverlay';

export interface RouteUnit extends UnitResult {
  id: string;
  number: string;
  buildingId: string;
  buildingLabel: string;
}

export interface RouteBuilding {
  id: string;
  label: string;
  units: RouteUnit[];
  counts: UnitCounts;
}

// Each level is memoized by the identity of its arguments. A change to one pickup therefore
// recomputes one unit, one bucket and one building, and every other object keeps its identity.

const overlayUnit = weakMapMemoize(
  (
    unit: AssignmentUnit,
    items: PickupItem[] | undefined,
    context: OverlayContext,
    buildingId: string,
    buildingLabel: string,
  ): RouteUnit => ({
    id: unit.id,
    number: unit.number,
    buildingId,
    buildingLabel,
    ...calculateUnitResult(unit, items ?? [], context),
  }),
);

function countUnits(units: RouteUnit[]): UnitCounts {
  const countStatus = (status: PickupStatus): number =>
    units.filter(unit => unit.status === status).length;
  return {
    unitCount: units.length,
    collectedCount: countStatus('collected'),
    noBinCount: countStatus('no_bin'),
    skippedCount: countStatus('skipped'),
  };
}

interface IndexedUnit<Unit> {
  /** The index in the building's `units`. */
  index: number;
  unit: Unit;
}

const groupUnitsByBucket = weakMapMemoize(({ units }: AssignmentBuilding) => {
  const groups = new Map<string, IndexedUnit<AssignmentUnit>[]>();
  units.forEach((unit, index) => {
    const bucketKey = getBucketKey(unit.id);
    const group = groups.get(bucketKey) ?? [];
    group.push({ index, unit });
    groups.set(bucketKey, group);
  });
  return groups;
});

const overlayBucket = weakMapMemoize(
  (
    group: IndexedUnit<AssignmentUnit>[],
    bucket: PickupBucket | undefined,
    context: OverlayContext,
    { id, label }: AssignmentBuilding,
  ): IndexedUnit<RouteUnit>[] =>
    group.map(({ index, unit }) => ({
      index,
      unit: overlayUnit(unit, bucket?.[unit.id], context, id, label),
    })),
);

export const overlayBuilding = weakMapMemoize(
  (
    building: AssignmentBuilding,
    pickups: BuildingPickups | undefined,
    context: OverlayContext,
  ): RouteBuilding => {
    const units = new Array<RouteUnit>(building.units.length);
    groupUnitsByBucket(building).forEach((group, bucketKey) => {
      overlayBucket(group, pickups?.[bucketKey], context, building).forEach(
        ({ index, unit }) => {
          units[index] = unit;
        },
      );
    });
    const { id, label } = building;
    return { id, label, units, counts: countUnits(units) };
  },
);
