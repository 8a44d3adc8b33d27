import type { LocationFix } from '../adapters/location';
import { checkGeofence, type GeofenceCheck } from '../domain';
import type { Property } from '../types/api';

const MAX_FIX_AGE_MS = 30_000;
/** How often a screen checks whether the fix that it shows has expired. */
export const FIX_AGE_CHECK_INTERVAL_MS = 2_000;

export type SitePresence = GeofenceCheck | { result: 'no_fix' | 'stale_fix' };

export function isFixFresh(locationFix: LocationFix, now: Date): boolean {
  // The age is negative after the device clock was set back.
  return Math.abs(now.getTime() - locationFix.timestampMs) < MAX_FIX_AGE_MS;
}

export function getSitePresence(
  property: Property,
  locationFix: LocationFix | null,
  now: Date,
): SitePresence {
  if (locationFix === null) {
    return { result: 'no_fix' };
  }
  if (!isFixFresh(locationFix, now)) {
    return { result: 'stale_fix' };
  }
  return checkGeofence({
    center: property,
    radiusM: property.geofenceRadiusM,
    locationFix,
  });
}
