import { useEffect, useState } from 'react';

import type { PickupStatus } from '../../../domain';
import { useLatestRef } from '../../../hooks/useLatestRef';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import type { PickupException } from '../../../types/navigation';
import { findNextUnit, findUnitAfter } from '../../../utils/routeProgress';

/** Longer than a double tap, whose second press would otherwise mark the next unit. */
export const INPUT_LOCK_MS = 600;

export interface CaptureTarget {
  /** Null at the end of the route. */
  unitId: string | null;
  /** Makes the next photo record this exception instead of a collection. */
  exception?: PickupException;
}

interface SequenceState extends CaptureTarget {
  lastUnitId: string | null;
  /** The unit to return to after a retake. */
  interruptedUnitId: string | null;
  isNewBuilding: boolean;
  isLocked: boolean;
}

export interface CaptureSequence extends Pick<
  SequenceState,
  'exception' | 'isNewBuilding' | 'isLocked'
> {
  unit: RouteUnit | null;
  lastUnit: RouteUnit | null;
  followingUnit: RouteUnit | null;
  selectUnit: (unitId: string, exception?: PickupException) => void;
  /** Moves on from the current unit without a result. */
  leaveUnit: () => void;
  handleRecorded: (unit: RouteUnit, status: PickupStatus) => void;
}

function findUnit(units: RouteUnit[], unitId: string | null): RouteUnit | null {
  return units.find(unit => unit.id === unitId) ?? null;
}

function findFollowingUnit(
  { unitId, interruptedUnitId }: SequenceState,
  units: RouteUnit[],
): RouteUnit | null {
  if (unitId === null) {
    return null;
  }
  return findUnit(units, interruptedUnitId) ?? findUnitAfter(units, unitId);
}

function advanceSequence(
  state: SequenceState,
  units: RouteUnit[],
): SequenceState {
  const followingUnit = findFollowingUnit(state, units);
  const buildingId = findUnit(units, state.unitId)?.buildingId;
  return {
    unitId: followingUnit?.id ?? null,
    lastUnitId: state.lastUnitId,
    interruptedUnitId: null,
    isNewBuilding:
      followingUnit !== null && followingUnit.buildingId !== buildingId,
    isLocked: true,
  };
}

function retargetSequence(
  state: SequenceState,
  { unitId, exception }: CaptureTarget,
): SequenceState {
  if (unitId === state.unitId) {
    return { ...state, exception, isLocked: true };
  }
  return {
    ...state,
    unitId,
    exception,
    interruptedUnitId: state.unitId,
    isNewBuilding: false,
    isLocked: true,
  };
}

/**
 * Tracks the unit in the viewfinder. Only the porter's own action replaces it, never a
 * teammate's pickup, so a photo always belongs to the unit that was on screen.
 */
export function useCaptureSequence(
  units: RouteUnit[],
  initialTarget: CaptureTarget,
): CaptureSequence {
  const unitsRef = useLatestRef(units);
  const [state, setState] = useState<SequenceState>({
    ...initialTarget,
    lastUnitId: null,
    interruptedUnitId: null,
    isNewBuilding: false,
    // The shutter appears where the button that opened the camera was.
    isLocked: true,
  });
  const { unitId, isLocked } = state;
  const unit = findUnit(units, unitId);

  // A return visit can arrive after the end of the route, and setup can remove the current unit.
  const replacementUnit = unit ? null : findNextUnit(units);
  if (replacementUnit) {
    setState({
      ...state,
      unitId: replacementUnit.id,
      exception: undefined,
      isLocked: true,
    });
  }

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setTimeout(
      () => setState(current => ({ ...current, isLocked: false })),
      INPUT_LOCK_MS,
    );
    return () => clearTimeout(timer);
  }, [isLocked, unitId]);

  function handleRecorded({ id }: RouteUnit, status: PickupStatus): void {
    setState(current => {
      if (status === 'pending') {
        // A cleared unit is pending again, so the walking order continues from it.
        return {
          ...retargetSequence(current, { unitId: id }),
          interruptedUnitId: null,
        };
      }
      const next =
        id === current.unitId
          ? advanceSequence(current, unitsRef.current)
          : { ...current, isLocked: true };
      return { ...next, lastUnitId: id };
    });
  }

  return {
    unit,
    lastUnit: findUnit(units, state.lastUnitId),
    followingUnit: findFollowingUnit(state, units),
    exception: state.exception,
    isNewBuilding: state.isNewBuilding,
    isLocked,
    selectUnit: (selectedId, exception) =>
      setState(current =>
        retargetSequence(current, { unitId: selectedId, exception }),
      ),
    leaveUnit: () =>
      setState(current => advanceSequence(current, unitsRef.current)),
    handleRecorded,
  };
}
