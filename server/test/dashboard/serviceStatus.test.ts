import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  getPropertyStatus,
  getServiceStatus,
  type ServiceState,
} from '../../src/domain/serviceStatus.ts';

/** Returns the instant `minutes` after the start of the three-hour window. */
const getInstant = (minutes: number): Date =>
  addMinutes('2027-01-09T02:00:00Z', minutes);

function buildService(overrides: Partial<ServiceState> = {}): ServiceState {
  return {
    windowStartAt: getInstant(0),
    windowEndAt: getInstant(180),
    isCancelled: false,
    isAssigned: true,
    isComplete: false,
    shifts: [],
    ...overrides,
  };
}

const openShift = { status: 'open', lastActivityAt: getInstant(10) } as const;
const closedShift = { ...openShift, status: 'closed' } as const;
const autoClosedShift = { ...openShift, status: 'auto_closed' } as const;

describe('getServiceStatus', () => {
  it.each<[string, number, Partial<ServiceState>]>([
    ['scheduled', -60, {}],
    ['scheduled', 14, {}],
    ['late', 15, {}],
    ['late', 179, {}],
    ['not_serviced', 180, {}],
    ['unassigned', -60, { isAssigned: false }],
    ['unassigned', 60, { isAssigned: false }],
    ['not_serviced', 180, { isAssigned: false }],
    ['active', 29, { shifts: [openShift] }],
    ['active', 29, { shifts: [openShift], isAssigned: false }],
    ['idle', 30, { shifts: [openShift] }],
    ['incomplete', 30, { shifts: [closedShift] }],
    ['incomplete', 900, { shifts: [autoClosedShift] }],
    ['done', 90, { shifts: [closedShift], isComplete: true }],
    ['done', 90, { shifts: [openShift], isComplete: true }],
    ['cancelled', 180, { isCancelled: true }],
  ])('returns %s at minute %i for %j', (expected, minutes, overrides) => {
    expect(getServiceStatus(buildService(overrides), getInstant(minutes))).toBe(
      expected,
    );
  });

  it('is active while one of two porters has recent activity', () => {
    const service = buildService({
      shifts: [openShift, { ...openShift, lastActivityAt: getInstant(55) }],
    });

    expect(getServiceStatus(service, getInstant(60))).toBe('active');
  });
});

describe('getPropertyStatus', () => {
  const doneService = buildService({ shifts: [closedShift], isComplete: true });

  it('returns no_service without services', () => {
    expect(getPropertyStatus([], getInstant(0))).toEqual({
      status: 'no_service',
      service: null,
    });
  });

  it('returns the most urgent service', () => {
    const lateService = buildService();

    expect(
      getPropertyStatus([doneService, lateService], getInstant(60)),
    ).toEqual({ status: 'late', service: lateService });
  });

  it('is not done while a later service is scheduled', () => {
    const laterService = buildService({
      windowStartAt: getInstant(120),
    });

    expect(
      getPropertyStatus([doneService, laterService], getInstant(60)).status,
    ).toBe('scheduled');
  });

  it('is incomplete when only one of two services had a shift', () => {
    expect(
      getPropertyStatus([doneService, buildService()], getInstant(180)).status,
    ).toBe('incomplete');
  });

  it('ignores a cancelled service beside a done one', () => {
    const services = [buildService({ isCancelled: true }), doneService];

    expect(getPropertyStatus(services, getInstant(180)).status).toBe('done');
  });
});
