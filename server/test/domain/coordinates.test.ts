import { describe, expect, it } from 'vitest';
import { parseCoordinates } from '../../src/domain/coordinates.ts';

describe('parseCoordinates', () => {
  it.each([
    '32.7767, -96.797',
    ' (32.7767,-96.797) ',
    '32.7767 −96.797',
    '32,7767, -96,797',
    '32.7767° N, 96.7970° W',
    '32,7767° N, 96,7970° O',
    'n32.7767 w96.797',
    `32°46'36.1"N 96°47'49.2"W`,
    '32° 46′ 36.1″ N, 96° 47′ 49.2″ W',
    "N 32° 46.602' W 96° 47.820'",
    'https://www.google.com/maps/@32.7767,-96.797,17z',
    'https://www.google.com/maps/place/Alder/@32.9,-96.5,12z/data=!8m2!3d32.7767!4d-96.797',
    'https://www.google.com/maps/search/?api=1&query=32.7767%2C-96.797',
    'Alder Creek https://maps.apple.com/?q=Alder&ll=32.7767,-96.797',
    'https://maps.apple.com/place?coordinate=32.7767,-96.797',
    'https://www.openstreetmap.org/#map=17/32.7767/-96.797',
    'geo:32.7767,-96.797',
  ])('reads %s', text => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(32.7767, 4),
      lng: expect.closeTo(-96.797, 4),
    });
  });

  it.each([
    '',
    '32.7767',
    '32,7767',
    '-96.797, 32.7767',
    '32.7767, -196.797',
    '4100 Alder Creek Dr',
    'https://maps.app.goo.gl/a1B2c3',
  ])('refuses "%s"', text => {
    expect(parseCoordinates(text)).toBeNull();
  });
});
