import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';
import { listUnits, needsVisit } from '../utils/routeProgress';
import { getSitePresence } from '../utils/sitePresence';
import { useFreshFixGetter } from './useLocationFix';
import type { OpenAssignment } from './useOpenAssignment';
import { useQueueActions } from './useQueueActions';
import { useSaveAction } from './useSaveAction';

interface ClockOutWarnings {
  remainingCount: number;
  /** Null unless a fresh fix is outside the geofence. */
  offSiteDistanceM: number | null;
}

export interface ClockOut {
  /** Set while the clock-out awaits confirmation. */
  warnings: ClockOutWarnings | null;
  isSaving: boolean;
  /** Clocks out at once unless there are warnings. */
  requestClockOut: () => void;
  confirmClockOut: () => void;
  cancelClockOut: () => void;
}

/** A completed clock-out replaces the route's screens with the shift summary. */
export function useClockOut(assignment: OpenAssignment): ClockOut {
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const { clockOut } = useQueueActions();
  const getFreshFix = useFreshFixGetter();
  const { isSaving, runSave } = useSaveAction();
  const [warnings, setWarnings] = useState<ClockOutWarnings | null>(null);
  const { property, openShift, buildings, counts } = assignment;

  async function saveClockOut(): Promise<void> {
    await clockOut({
      assignment,
      shiftId: openShift.id,
      locationFix: getFreshFix(),
    });
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('ShiftSummary', {
      propertyName: property.name,
      timezone: property.timezone,
      clockInAt: openShift.clockInAt,
      clockOutAt: clock.getCurrentTime().toISOString(),
      counts,
    });
  }

  function requestClockOut(): void {
    const remainingCount = listUnits(buildings).filter(needsVisit).length;
    const presence = getSitePresence(
      property,
      getFreshFix(),
      clock.getCurrentTime(),
    );
    const offSiteDistanceM =
      presence.result === 'outside' ? presence.distanceM : null;
    if (remainingCount > 0 || offSiteDistanceM !== null) {
      setWarnings({ remainingCount, offSiteDistanceM });
    } else {
      void runSave(saveClockOut);
    }
  }

  return {
    warnings,
    isSaving,
    requestClockOut,
    confirmClockOut: () => runSave(saveClockOut),
    cancelClockOut: () => setWarnings(null),
  };
}
