import type { RouteUnit } from '../sync/assignmentOverlay';
import { estimateRemainingMs, findNextUnit, needsVisit } from './routeProgress';

const formatMinute = (minute: number) =>
  new Date(Date.UTC(2027, 0, 8, 2, minute)).toISOString();

/** `doneMinute` is null for a pending unit. */
function buildRouteUnit(
  id: string,
  doneMinute: number | null,
  teammateName: string | null = null,
): RouteUnit {
  const pickup = {
    id,
    teammateName,
    reason: null,
    photoUri: null,
    thumbnailUri: null,
  };
  return {
    id,
    number: id,
    buildingId: 'building',
    buildingLabel: '1',
    status: doneMinute === null ? 'pending' : 'collected',
    revision: 0,
    ownResultAt: null,
    syncState: 'synced',
    returnVisit: null,
    pickup:
      doneMinute === null
        ? null
        : { ...pickup, capturedAt: formatMinute(doneMinute) },
  };
}

const buildRoute = (doneMinutes: (number | null)[]) =>
  doneMinutes.map((minute, index) => buildRouteUnit(String(index), minute));

describe('findNextUnit', () => {
  it("continues after the porter's latest pickup", () => {
    expect(findNextUnit(buildRoute([null, 1, null, 2, null]))?.id).toBe('4');
  });

  it('wraps to a unit that was passed over', () => {
    expect(findNextUnit(buildRoute([1, null, 2]))?.id).toBe('1');
  });

  it('does not follow a teammate', () => {
    const units = [
      buildRouteUnit('0', null),
      buildRouteUnit('1', 5, 'Dana Reyes'),
      buildRouteUnit('2', null),
    ];

    expect(findNextUnit(units)?.id).toBe('0');
  });

  it('returns null on a finished route', () => {
    expect(findNextUnit(buildRoute([1, 2]))).toBeNull();
  });
});

describe('needsVisit', () => {
  it.each([
    [4, true],
    [6, false],
  ])(
    'with a result at minute %i and a request at minute 5 is %s',
    (minute, expected) => {
      const returnVisit = {
        id: 'visit',
        note: '',
        requestedAt: formatMinute(5),
      };

      expect(needsVisit({ ...buildRouteUnit('0', minute), returnVisit })).toBe(
        expected,
      );
    },
  );
});

describe('estimateRemainingMs', () => {
  it('extrapolates the pace of this shift alone', () => {
    const units = buildRoute([1, 12, 14, 16, 18, 20, null, null, null]);

    expect(estimateRemainingMs(units, formatMinute(10))).toBe(6 * 60_000);
  });

  it('returns null before five pickups', () => {
    expect(
      estimateRemainingMs(buildRoute([1, 2, 3, 4, null]), formatMinute(0)),
    ).toBeNull();
  });
});
