import { getMapRegion } from './mapRegion';

const buildMarker = (lat: number, lng: number) => ({
  id: `${lat},${lng}`,
  lat,
  lng,
  color: '#3DD68C',
  label: 'Property',
});

describe('getMapRegion', () => {
  it('centers on the markers and pads their extent by half', () => {
    expect(
      getMapRegion({ markers: [buildMarker(30, -98), buildMarker(32, -94)] }),
    ).toEqual({
      latitude: 31,
      longitude: -96,
      latitudeDelta: 3,
      longitudeDelta: 6,
    });
  });

  it('keeps a minimum span around a single marker', () => {
    expect(
      getMapRegion({ markers: [buildMarker(30, -98)] }).latitudeDelta,
    ).toBe(0.01);
  });

  it('limits the span to the size of the world', () => {
    const region = getMapRegion({
      markers: [buildMarker(-80, -170), buildMarker(80, 170)],
    });

    expect(region).toMatchObject({ latitudeDelta: 180, longitudeDelta: 360 });
  });

  it('doubles the longitude span of a geofence at latitude 60', () => {
    const geofence = {
      center: { lat: 60, lng: 10 },
      radiusM: 150,
      color: '#FFA13D',
    };

    const region = getMapRegion({ geofence });

    expect(region.longitudeDelta / region.latitudeDelta).toBeCloseTo(2);
  });
});
