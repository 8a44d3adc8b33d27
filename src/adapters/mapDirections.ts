import type { Coordinates } from './location';

export interface MapDirections {
  /** Opens the device's map app. Rejects when no app can open the link. */
  openDirections(destination: Coordinates): Promise<void>;
}

/** Returns a driving directions link, which opens in the browser when the map app is not installed. */
export function buildDirectionsUrl(
  platform: 'ios' | 'android',
  { lat, lng }: Coordinates,
): string {
  // toFixed avoids exponent notation near the equator and the prime meridian.
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`;
}
