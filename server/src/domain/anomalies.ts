import { checkGeofence, type Coordinates } from './geofence.ts';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;
const MAX_UPLOAD_DELAY_MS = 6 * 3_600_000;

export const ANOMALY_CODES = [
  'off_site',
  'no_location_fix',
  'mock_location',
  'clock_skew',
  'duplicate_photo',
  'late_upload',
] as const;
export type AnomalyCode = (typeof ANOMALY_CODES)[number];

export interface ReportedLocation {
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  isLocationMocked?: boolean;
}

export interface AnomalyInput {
  property: Coordinates & { geofenceRadiusM: number };
  location: ReportedLocation;
  /** Device time when the porter made the record. */
  recordedAt: Date;
  /** Device time when the request was sent; null when the client did not report it. */
  sentAt: Date | null;
  /** Server time when the request arrived. */
  receivedAt: Date;
}

function detectGeofenceAnomaly({
  property,
  location,
}: AnomalyInput): AnomalyCode | null {
  if (typeof location.lat !== 'number' || typeof location.lng !== 'number') {
    return 'no_location_fix';
  }
  const accuracyM = location.accuracyM ?? 0;
  const { result, distanceM } = checkGeofence({
    center: property,
    radiusM: property.geofenceRadiusM,
    locationFix: { lat: location.lat, lng: location.lng, accuracyM },
  });
  if (result === 'inside') {
    return null;
  }
  const isInconclusive =
    result === 'low_accuracy' &&
    distanceM <= property.geofenceRadiusM + accuracyM;
  return isInconclusive ? 'no_location_fix' : 'off_site';
}

/** Returns the location and time anomalies of a clock-in, pickup or clock-out. */
export function detectAnomalies(input: AnomalyInput): AnomalyCode[] {
  const anomalyCodes: AnomalyCode[] = [];
  const geofenceAnomaly = detectGeofenceAnomaly(input);
  if (geofenceAnomaly) {
    anomalyCodes.push(geofenceAnomaly);
  }
  if (input.location.isLocationMocked) {
    anomalyCodes.push('mock_location');
  }
  const sentAtMs = (input.sentAt ?? input.receivedAt).getTime();
  const uploadDelayMs = sentAtMs - input.recordedAt.getTime();
  const requestSkewMs = Math.abs(sentAtMs - input.receivedAt.getTime());
  // A negative delay means that the device clock was set back after the record was made.
  if (Math.max(requestSkewMs, -uploadDelayMs) > MAX_CLOCK_SKEW_MS) {
    anomalyCodes.push('clock_skew');
  }
  if (uploadDelayMs > MAX_UPLOAD_DELAY_MS) {
    anomalyCodes.push('late_upload');
  }
  return anomalyCodes;
}
