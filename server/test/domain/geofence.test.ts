import { describe, expect, it } from 'vitest';
import { checkGeofence } from '../../src/domain/geofence.ts';

const REFERENCE_CASES = [
  {
    name: '400 m from center',
    center: { lat: 32.7767, lng: -96.797 },
    radiusM: 150,
    locationFix: { lat: 32.7802973, lng: -96.797, accuracyM: 10 },
    expectedDistanceM: 400.002,
    expectedResult: 'outside',
  },
  {
    name: 'locationFix at center with accuracyM 0',
    center: { lat: 32.7767, lng: -96.797 },
    radiusM: 150,
    locationFix: { lat: 32.7767, lng: -96.797, accuracyM: 0 },
    expectedDistanceM: 0,
    expectedResult: 'inside',
  },
  {
    name: 'accuracyM 0, above limit',
    center: { lat: 32.7767, lng: -96.797 },
    radiusM: 150,
    locationFix: { lat: 32.7753402, lng: -96.797, accuracyM: 0 },
    expectedDistanceM: 151.203,
    expectedResult: 'outside',
  },
  {
    name: 'accuracyM 20 extends limit to 170 m, above limit',
    center: { lat: 32.7767, lng: -96.797 },
    radiusM: 150,
    locationFix: { lat: 32.7756113, lng: -96.7982948, accuracyM: 20 },
    expectedDistanceM: 171.199,
    expectedResult: 'outside',
  },
  {
    name: 'accuracyM 80 is capped at 50, above limit',
    center: { lat: 32.7767, lng: -96.797 },
    radiusM: 150,
    locationFix: { lat: 32.7767, lng: -96.7991521, accuracyM: 80 },
    expectedDistanceM: 201.203,
    expectedResult: 'outside',
  },
  {
    name: 'accuracyM 100.1 near center',
    center: { lat: 32.7767, lng: -96.797 },
    radiusM: 150,
    locationFix: { lat: 32.7767899, lng: -96.797, accuracyM: 100.1 },
    expectedDistanceM: 9.996,
    expectedResult: 'low_accuracy',
  },
  {
    name: 'minimum radiusM, below limit',
    center: { lat: 21.3069, lng: -157.8583 },
    radiusM: 50,
    locationFix: { lat: 21.3071419, lng: -157.8578502, accuracyM: 5 },
    expectedDistanceM: 53.803,
    expectedResult: 'inside',
  },
  {
    name: 'maximum radiusM, below limit',
    center: { lat: 47.6062, lng: -122.3321 },
    radiusM: 1000,
    locationFix: { lat: 47.6061991, lng: -122.3181104, accuracyM: 50 },
    expectedDistanceM: 1048.803,
    expectedResult: 'inside',
  },
  {
    name: 'latitude 71 N, eastward, below limit',
    center: { lat: 71.2906, lng: -156.7886 },
    radiusM: 150,
    locationFix: { lat: 71.2905999, lng: -156.7841702, accuracyM: 10 },
    expectedDistanceM: 158.002,
    expectedResult: 'inside',
  },
  {
    name: 'path crosses the North Pole',
    center: { lat: 89.9995, lng: 10 },
    radiusM: 150,
    locationFix: { lat: 89.9994208, lng: -170, accuracyM: 10 },
    expectedDistanceM: 120.002,
    expectedResult: 'inside',
  },
  {
    name: 'antimeridian crossed westward, southern hemisphere',
    center: { lat: -16.8, lng: -179.9995 },
    radiusM: 150,
    locationFix: { lat: -16.8, lng: 179.9976818, accuracyM: 10 },
    expectedDistanceM: 299.995,
    expectedResult: 'outside',
  },
  {
    name: 'locationFix at latitude 0, longitude 0',
    center: { lat: 32.7767, lng: -96.797 },
    radiusM: 150,
    locationFix: { lat: 0, lng: 0, accuracyM: 5 },
    expectedDistanceM: 10642579.505,
    expectedResult: 'outside',
  },
];

describe('checkGeofence', () => {
  it.each(REFERENCE_CASES)(
    'returns $expectedResult for $name',
    ({ expectedResult, expectedDistanceM, ...input }) => {
      expect(checkGeofence(input)).toEqual({
        result: expectedResult,
        distanceM: expect.closeTo(expectedDistanceM, 2),
      });
    },
  );
});
