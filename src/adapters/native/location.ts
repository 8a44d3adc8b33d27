import { isLocationEnabled } from 'react-native-device-info';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import {
  LocationError,
  type LocationErrorCode,
  type LocationFix,
  type LocationProvider,
} from '../location';

const WATCH_INTERVAL_MS = 3000;
const WATCH_RESTART_DELAY_MS = 5000;
const MAX_CACHED_FIX_AGE_MS = 5000;
/** Replaces the negative accuracy with which iOS marks an invalid fix. */
const INVALID_FIX_ACCURACY_M = 10_000;

const REQUEST_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  enableHighAccuracy: true,
  // The default of 100 m would withhold fixes from a porter who walks from door to door.
  distanceFilter: 0,
  // Use plain GPS, without a system dialog, when Google Location Accuracy is off.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

function convertPosition({
  coords,
  timestamp,
  mocked,
}: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy < 0 ? INVALID_FIX_ACCURACY_M : coords.accuracy,
    timestampMs: timestamp,
    isMocked: mocked ?? false,
  };
}

async function getErrorCode({ code }: GeoError): Promise<LocationErrorCode> {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permission_denied';
  }
  if (code === PositionError.TIMEOUT) {
    return 'timeout';
  }
  // The library has one code for "no signal" and for "location is turned off".
  return (await isLocationEnabled()) ? 'unavailable' : 'services_off';
}

async function convertError(error: GeoError): Promise<LocationError> {
  return new LocationError(await getErrorCode(error), error.message);
}

export const location: LocationProvider = {
  getCurrentFix: ({ timeoutMs }) =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => convertError(error).then(reject, reject),
        {
          ...REQUEST_OPTIONS,
          timeout: timeoutMs,
          maximumAge: MAX_CACHED_FIX_AGE_MS,
        },
      );
    }),

  watchFixes(onFix, onError) {
    let isSubscribed = true;
    let watchId: number | null = null;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;

    function startWatch(): void {
      watchId = Geolocation.watchPosition(
        position => onFix(convertPosition(position)),
        handleError,
        {
          ...REQUEST_OPTIONS,
          interval: WATCH_INTERVAL_MS,
          fastestInterval: WATCH_INTERVAL_MS,
        },
      );
    }

    function stopWatch(): void {
      clearTimeout(restartTimer);
      // The library reuses ids, so clearing one twice would end another caller's watch.
      if (watchId !== null) {
        Geolocation.clearWatch(watchId);
        watchId = null;
      }
    }

    // On Android a watch that failed to start stays silent after location is turned on.
    async function handleError(error: GeoError): Promise<void> {
      stopWatch();
      restartTimer = setTimeout(startWatch, WATCH_RESTART_DELAY_MS);
      const locationError = await convertError(error);
      if (isSubscribed) {
        onError(locationError);
      }
    }

    startWatch();
    return () => {
      isSubscribed = false;
      stopWatch();
    };
  },
};
