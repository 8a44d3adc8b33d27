import type { Clock } from '../../src/adapters/clock';
import {
  LocationError,
  type LocationErrorCode,
  type LocationFix,
  type LocationProvider,
} from '../../src/adapters/location';
import { createEmitter } from '../../src/adapters/subscription';
import type { FakePermissions } from './fakePermissions';

const APPROXIMATE_ACCURACY_M = 2000;

export interface FakeLocationState extends Omit<LocationFix, 'timestampMs'> {
  /** Repeats a fix that was measured at this time. Null measures a new fix each time. */
  cachedFixTimestampMs: number | null;
  /** Satellite time, which stamps each new fix, minus the device time. */
  satelliteTimeOffsetMs: number;
  /** Makes every request fail. With `timeout`, a watch stays silent. */
  errorCode: LocationErrorCode | null;
}

/** Has no timer: a watch reports once when it starts, then on `setState` and `emitFix`. */
export interface FakeLocation extends LocationProvider {
  setState(changes: Partial<FakeLocationState>): void;
  emitFix(): void;
  getWatchCount(): number;
}

export function createFakeLocation(
  clock: Clock,
  permissions: FakePermissions,
): FakeLocation {
  const updates = createEmitter();
  const state: FakeLocationState = {
    lat: 30.2672,
    lng: -97.7431,
    accuracyM: 6,
    isMocked: false,
    cachedFixTimestampMs: null,
    satelliteTimeOffsetMs: 0,
    errorCode: null,
  };

  function measureLocation(): LocationFix | LocationError {
    const {
      cachedFixTimestampMs,
      satelliteTimeOffsetMs,
      errorCode,
      ...locationFix
    } = state;
    const precision = permissions.getGrantedLocationPrecision();
    if (precision === null) {
      return new LocationError(
        'permission_denied',
        'location permission is not granted',
      );
    }
    if (errorCode !== null) {
      return new LocationError(
        errorCode,
        `simulated location error "${errorCode}"`,
      );
    }
    return {
      ...locationFix,
      accuracyM:
        precision === 'precise'
          ? locationFix.accuracyM
          : APPROXIMATE_ACCURACY_M,
      timestampMs:
        cachedFixTimestampMs ??
        clock.getCurrentTime().getTime() + satelliteTimeOffsetMs,
    };
  }

  return {
    async getCurrentFix() {
      const result = measureLocation();
      if (result instanceof LocationError) {
        throw result;
      }
      return result;
    },
    watchFixes(onFix, onError) {
      let isWatching = true;

      function reportLocation(): void {
        const result = measureLocation();
        if (!(result instanceof LocationError)) {
          onFix(result);
        } else if (result.code !== 'timeout') {
          onError(result);
        }
      }

      const unsubscribe = updates.subscribe(reportLocation);
      // The OS never reports synchronously.
      void Promise.resolve().then(() => isWatching && reportLocation());
      return () => {
        isWatching = false;
        unsubscribe();
      };
    },
    setState(changes) {
      Object.assign(state, changes);
      updates.emit();
    },
    emitFix: updates.emit,
    getWatchCount: updates.getListenerCount,
  };
}
