import type { AppDependencies } from '../../adapters/appDependencies';
import { LocationError } from '../../adapters/location';
import { MAX_ACCURACY_M, type Coordinates } from '../../domain';
import { isFixFresh } from '../../utils/sitePresence';

const LOCATION_TIMEOUT_MS = 15_000;

export type LocateProblem =
  'permission' | 'approximate' | 'services_off' | 'weak_signal';

export type LocateResult =
  | { coordinates: Coordinates; problem: null }
  | { coordinates: null; problem: LocateProblem };

/** Requests one location fix. A stale or inaccurate one is refused, because it would misplace the geofence. */
export async function locateDevice({
  clock,
  location,
  permissions,
}: AppDependencies): Promise<LocateResult> {
  if ((await permissions.requestPermission('location')) !== 'granted') {
    return { coordinates: null, problem: 'permission' };
  }
  if ((await permissions.getLocationPrecision()) === 'approximate') {
    return { coordinates: null, problem: 'approximate' };
  }
  try {
    const locationFix = await location.getCurrentFix({
      timeoutMs: LOCATION_TIMEOUT_MS,
    });
    const isUsable =
      locationFix.accuracyM <= MAX_ACCURACY_M &&
      isFixFresh(locationFix, clock.getCurrentTime());
    return isUsable
      ? { coordinates: locationFix, problem: null }
      : { coordinates: null, problem: 'weak_signal' };
  } catch (error) {
    const areServicesOff =
      error instanceof LocationError && error.code === 'services_off';
    return {
      coordinates: null,
      problem: areServicesOff ? 'services_off' : 'weak_signal',
    };
  }
}
