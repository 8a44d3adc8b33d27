import { weakMapMemoize } from '@reduxjs/toolkit';

import { sumUnitCounts, type PickupStatus, type UnitCounts } from '../domain';
import type {
  Assignment,
  AssignmentBuilding,
  AssignmentUnit,
  CurrentUser,
  Shift,
} from '../types/api';
import {
  getBuildingKey,
  type BuildingPickups,
  type QueueIndex,
} from './queueIndex';
import type { PickupItem, ShiftItem } from './queueItem';
import {
  calculateUnitResult,
  type PhotoSources,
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

export type RouteShift = Pick<
  Shift,
  'id' | 'status' | 'clockInAt' | 'clockOutAt'
>;

/** A fetched assignment with the porter's queued writes applied. */
export interface CurrentAssignment extends Omit<
  Assignment,
  'buildings' | 'shifts' | 'openShift'
> {
  buildings: RouteBuilding[];
  counts: UnitCounts;
  /** Earliest first. */
  shifts: RouteShift[];
  openShift: RouteShift | null;
}

// Each level is memoized by the identity of its arguments. A change to one pickup therefore
// recomputes one unit and one building, and every other object keeps its identity.

const overlayUnit = weakMapMemoize(
  (
    unit: AssignmentUnit,
    items: PickupItem[] | undefined,
    user: CurrentUser,
    photoSources: PhotoSources,
    buildingId: string,
    buildingLabel: string,
  ): RouteUnit => ({
    id: unit.id,
    number: unit.number,
    buildingId,
    buildingLabel,
    ...calculateUnitResult(unit, items ?? [], user, photoSources),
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

const overlayBuilding = weakMapMemoize(
  (
    building: AssignmentBuilding,
    pickups: BuildingPickups | undefined,
    user: CurrentUser,
    photoSources: PhotoSources,
  ): RouteBuilding => {
    const { id, label } = building;
    const units = building.units.map(unit =>
      overlayUnit(unit, pickups?.[unit.id], user, photoSources, id, label),
    );
    return { id, label, units, counts: countUnits(units) };
  },
);

function applyClockOut(shift: RouteShift, items: ShiftItem[]): RouteShift {
  const clockOut = items.find(
    item => item.type === 'clock_out' && item.shiftId === shift.id,
  );
  return clockOut && shift.status !== 'closed'
    ? { ...shift, status: 'closed', clockOutAt: clockOut.recordedAt }
    : shift;
}

const overlayShifts = weakMapMemoize(
  (
    fetchedShifts: Shift[],
    shiftItems: ShiftItem[],
    assignmentId: string,
  ): RouteShift[] => {
    const items = shiftItems.filter(item => item.syncState !== 'discarded');
    const localShifts = items
      .filter(
        item =>
          item.type === 'clock_in' &&
          item.assignmentId === assignmentId &&
          !fetchedShifts.some(shift => shift.id === item.id),
      )
      .map(({ id, recordedAt }): RouteShift => ({
        id,
        status: 'open',
        clockInAt: recordedAt,
        clockOutAt: null,
      }));
    return [...fetchedShifts, ...localShifts].map(shift =>
      applyClockOut(shift, items),
    );
  },
);

export const overlayAssignment = weakMapMemoize(
  (
    assignment: Assignment,
    { shiftItems, pickupsByBuilding }: QueueIndex,
    user: CurrentUser,
    photoSources: PhotoSources,
  ): CurrentAssignment => {
    const shifts = overlayShifts(assignment.shifts, shiftItems, assignment.id);
    const buildings = assignment.buildings.map(building => {
      const key = getBuildingKey(assignment.serviceDate, building.id);
      return overlayBuilding(
        building,
        pickupsByBuilding[key],
        user,
        photoSources,
      );
    });
    return {
      ...assignment,
      buildings,
      counts: sumUnitCounts(buildings.map(building => building.counts)),
      shifts,
      openShift: shifts.filter(shift => shift.status === 'open').at(-1) ?? null,
    };
  },
);
