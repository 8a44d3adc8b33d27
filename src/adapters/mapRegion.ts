import type { MapViewProps } from './mapView';

/** A viewport as its center and its spans, in degrees. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export const METERS_PER_LATITUDE_DEGREE = 111_195;
const PADDING_FACTOR = 1.5;
const MIN_MARKER_SPAN_DEGREES = 0.01;
const CONTIGUOUS_US_REGION: MapRegion = {
  latitude: 39,
  longitude: -97,
  latitudeDelta: 28,
  longitudeDelta: 58,
};

/** Returns the viewport that shows `geofence`, or else all `markers`. */
export function getMapRegion({
  markers = [],
  geofence,
}: Pick<MapViewProps, 'markers' | 'geofence'>): MapRegion {
  if (geofence) {
    const { center, radiusM } = geofence;
    const latitudeDelta =
      (2 * radiusM * PADDING_FACTOR) / METERS_PER_LATITUDE_DEGREE;
    return {
      latitude: center.lat,
      longitude: center.lng,
      latitudeDelta,
      // The cosine is 0 at the poles, and MapKit throws on a span over 360.
      longitudeDelta: Math.min(
        latitudeDelta / Math.cos((center.lat * Math.PI) / 180),
        360,
      ),
    };
  }
  if (markers.length === 0) {
    return CONTIGUOUS_US_REGION;
  }
  const latitudeRange = getPaddedRange(
    markers.map(marker => marker.lat),
    180,
  );
  const longitudeRange = getPaddedRange(
    markers.map(marker => marker.lng),
    360,
  );
  return {
    latitude: latitudeRange.center,
    longitude: longitudeRange.center,
    latitudeDelta: latitudeRange.span,
    longitudeDelta: longitudeRange.span,
  };
}

function getPaddedRange(
  values: number[],
  maxSpan: number,
): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * PADDING_FACTOR, MIN_MARKER_SPAN_DEGREES);
  return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
}
