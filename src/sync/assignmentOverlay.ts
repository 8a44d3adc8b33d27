import { weakMapMemoize } from '@reduxjs/toolkit';

import { sumUnitCounts, type UnitCounts } from '../domain';
import type { Assignment, CurrentUser, Shift } from '../types/api';
import { overlayBuilding, type RouteBuilding } from './buildingOverlay';
import { getBuildingKey, type QueueIndex } from './queueIndex';
import type { ShiftItem } from './queueItem';
import type { OverlayContext, PhotoSources } from './unitOverlay';

export type { RouteBuilding, RouteUnit } from './buildingOverlay';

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

const getOverlayContext = weakMapMemoize(
  (user: CurrentUser, photoSources: PhotoSources): OverlayContext => ({
    user,
    photoSources,
  }),
);

export const overlayAssignment = weakMapMemoize(
  (
    assignment: Assignment,
    { shiftItems, pickupsByBuilding }: QueueIndex,
    user: CurrentUser,
    photoSources: PhotoSources,
  ): CurrentAssignment => {
    const context = getOverlayContext(user, photoSources);
    const shifts = overlayShifts(assignment.shifts, shiftItems, assignment.id);
    const buildings = assignment.buildings.map(building => {
      const key = getBuildingKey(assignment.serviceDate, building.id);
      return overlayBuilding(building, pickupsByBuilding[key], context);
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
