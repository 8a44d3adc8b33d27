import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  getServiceWindow,
  getZonedInstant,
} from '../../src/features/schedule/serviceWindow.ts';
import { SERVICE_WINDOW_CASES } from '../support/serviceWindowCases.ts';

describe('getServiceWindow', () => {
  it.each(SERVICE_WINDOW_CASES)('$name', testCase => {
    expect(getServiceWindow(testCase)).toEqual({
      windowStartAt: new Date(testCase.expectedWindowStartAt),
      windowEndAt: new Date(testCase.expectedWindowEndAt),
      autoCloseAt: new Date(testCase.expectedAutoCloseAt),
    });
  });
});

describe('getZonedInstant on a host in Los Angeles', () => {
  it.each([
    ['2027-03-14', '02:00', 'America/Phoenix', '2027-03-14T09:00:00.000Z'],
    ['2027-03-14', '02:30', 'America/Chicago', '2027-03-14T08:30:00.000Z'],
    ['2027-11-07', '01:00', 'America/Chicago', '2027-11-07T06:00:00.000Z'],
  ])('reads %s %s in %s as %s', (date, time, timezone, expectedInstant) => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    onTestFinished(() => void vi.unstubAllEnvs());

    expect(getZonedInstant(date, time, timezone).toISOString()).toBe(
      expectedInstant,
    );
  });
});
