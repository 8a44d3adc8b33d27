import type { Coordinates } from '../../src/adapters/location';
import {
  METERS_PER_LATITUDE_DEGREE,
  type MapRegion,
} from '../../src/adapters/mapRegion';

interface Point {
  left: number;
  top: number;
}

export interface MapProjection {
  pixelsPerMeter: number;
  toPoint(coordinates: Coordinates): Point;
  toCoordinates(point: Point): Coordinates;
}

/** Returns the equirectangular projection that fits `region` into a view of `width` by `height`. */
export function createMapProjection(
  region: MapRegion,
  { width, height }: { width: number; height: number },
): MapProjection {
  const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const pixelsPerLatitude = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * longitudeScale),
  );
  const pixelsPerLongitude = pixelsPerLatitude * longitudeScale;
  return {
    pixelsPerMeter: pixelsPerLatitude / METERS_PER_LATITUDE_DEGREE,
    toPoint: ({ lat, lng }) => ({
      left: width / 2 + (lng - region.longitude) * pixelsPerLongitude,
      top: height / 2 - (lat - region.latitude) * pixelsPerLatitude,
    }),
    toCoordinates: ({ left, top }) => ({
      lat: region.latitude - (top - height / 2) / pixelsPerLatitude,
      lng: region.longitude + (left - width / 2) / pixelsPerLongitude,
    }),
  };
}
