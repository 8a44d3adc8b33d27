const EARTH_RADIUS_M = 6_371_008.8;
const MAX_ACCURACY_ALLOWANCE_M = 50;

export const MAX_ACCURACY_M = 100;
export const DEFAULT_GEOFENCE_RADIUS_M = 150;
export const MIN_GEOFENCE_RADIUS_M = 50;
export const MAX_GEOFENCE_RADIUS_M = 1000;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface GeofenceInput {
  center: Coordinates;
  radiusM: number;
  locationFix: Coordinates & { accuracyM: number };
}

export interface GeofenceCheck {
  result: 'inside' | 'outside' | 'low_accuracy';
  /** Distance from `center`, not from the edge of the geofence. */
  distanceM: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two points. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function checkGeofence({
  center,
  radiusM,
  locationFix,
}: GeofenceInput): GeofenceCheck {
  const distanceM = calculateDistanceM(center, locationFix);
  if (locationFix.accuracyM > MAX_ACCURACY_M) {
    return { result: 'low_accuracy', distanceM };
  }
  const limitM =
    radiusM + Math.min(locationFix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  return { result: distanceM <= limitM ? 'inside' : 'outside', distanceM };
}
