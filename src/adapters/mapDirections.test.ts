import { buildDirectionsUrl } from './mapDirections';

describe('buildDirectionsUrl', () => {
  const destination = { lat: 30.2672, lng: -97.7431 };

  it('links to Apple Maps on iOS', () => {
    expect(buildDirectionsUrl('ios', destination)).toBe(
      'https://maps.apple.com/?daddr=30.267200,-97.743100&dirflg=d',
    );
  });

  it('links to Google Maps on Android', () => {
    expect(buildDirectionsUrl('android', destination)).toBe(
      'https://www.google.com/maps/dir/?api=1&destination=30.267200,-97.743100&travelmode=driving',
    );
  });

  it('writes a coordinate near zero without an exponent', () => {
    expect(buildDirectionsUrl('ios', { lat: 51.4779, lng: 1e-7 })).toContain(
      'daddr=51.477900,0.000000',
    );
  });
});
