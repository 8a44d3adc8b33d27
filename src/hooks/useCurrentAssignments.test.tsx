import { act } from '@testing-library/react-native';

import {
  buildAssignment,
  buildAssignmentWithOpenShift,
  buildBuildings,
  buildUnit,
} from '../../test/factories';
import { advanceTime } from '../../test/renderApp';
import { renderAssignments } from '../../test/renderAssignments';
import { goOffline, NO_BIN, startTestPorter } from '../../test/testPorter';
import { RETAINED_ITEM_COUNT } from '../sync/photoStore';
import type { Assignment, AssignmentUnit } from '../types/api';

async function openRoute(assignment?: Assignment) {
  const porter = await startTestPorter(assignment);
  return { porter, route: await renderAssignments(porter) };
}

function buildRouteWithUnit(unit: Partial<AssignmentUnit>): Assignment {
  return buildAssignmentWithOpenShift({
    teammateNames: ['Dana Reyes'],
    buildings: [
      { id: crypto.randomUUID(), label: '1', units: [buildUnit(unit)] },
    ],
  });
}

const TEAMMATE_PICKUP: AssignmentUnit['pickup'] = {
  id: crypto.randomUUID(),
  porterId: crypto.randomUUID(),
  porterName: 'Dana Reyes',
  reason: 'nothing_at_door',
  capturedAt: '2027-01-08T02:30:00.000Z',
  photo: null,
};

describe('queued writes', () => {
  it('shows an offline pickup with its local photo, and counts it', async () => {
    const { porter, route } = await openRoute();
    goOffline(porter);

    await act(() => porter.recordPickup('101'));
    await act(() => porter.recordPickup('201', NO_BIN));

    expect(route.getUnit('101')).toMatchObject({
      status: 'collected',
      syncState: 'local',
      pickup: { thumbnailUri: expect.stringMatching(/^file:/) },
    });
    expect(route.getAssignment()).toMatchObject({
      counts: { unitCount: 5, collectedCount: 1, noBinCount: 1 },
      buildings: [
        { counts: { collectedCount: 1, noBinCount: 0 } },
        { counts: { collectedCount: 0, noBinCount: 1 } },
      ],
    });
  });

  it('returns a cleared unit to pending', async () => {
    const { porter, route } = await openRoute();
    await act(() => porter.recordPickup('101'));
    await route.refetch();
    goOffline(porter);

    await act(() => porter.recordPickup('101', { status: 'pending' }));

    expect(route.getUnit('101')).toMatchObject({
      status: 'pending',
      pickup: null,
    });
  });

  it('closes a return visit with a photo taken offline', async () => {
    const returnVisit = {
      id: crypto.randomUUID(),
      note: '',
      requestedAt: '2027-01-08T02:30:00.000Z',
    };
    const { porter, route } = await openRoute(
      buildRouteWithUnit({ returnVisit }),
    );
    goOffline(porter);
    expect(route.getUnit('101').returnVisit).toEqual(returnVisit);

    await act(() => porter.recordPickup('101'));

    expect(route.getUnit('101').returnVisit).toBeNull();
  });

  it('opens and closes a shift offline', async () => {
    const { porter, route } = await openRoute(buildAssignment());
    goOffline(porter);

    await act(() => porter.clockIn());
    expect(route.getAssignment()?.openShift?.status).toBe('open');

    await act(() => porter.clockOut());
    expect(route.getAssignment()).toMatchObject({
      openShift: null,
      shifts: [{ status: 'closed' }],
    });
  });

  it('keeps the identity of the other units and buildings through a pickup and a refetch', async () => {
    const { porter, route } = await openRoute();
    const neighbor = route.getUnit('102');
    const otherBuilding = route.getAssignment()?.buildings[1];

    await act(() => porter.recordPickup('101'));
    await route.refetch();

    expect(route.getUnit('102')).toBe(neighbor);
    expect(route.getAssignment()?.buildings[1]).toBe(otherBuilding);
  });

  it('opens with the progress of 2,000 queued pickups after an offline restart', async () => {
    const buildings = buildBuildings(Array(50).fill(40));
    const { porter, route } = await openRoute(
      buildAssignmentWithOpenShift({ buildings }),
    );
    await route.unmount();
    goOffline(porter);
    for (const unit of buildings.flatMap(building => building.units)) {
      await porter.recordPickup(unit.number);
    }

    const restarted = await porter.restart(goOffline);
    const reopenedRoute = await renderAssignments(restarted);

    expect(restarted.getStatus().unsentCount).toBe(2000);
    expect(reopenedRoute.getAssignment()?.counts.collectedCount).toBe(2000);
  });

  it("continues from the server's revision after a reinstall", async () => {
    const { porter, route } = await openRoute(
      buildRouteWithUnit({ revision: 4 }),
    );

    await act(() => porter.recordPickup('101', { unit: route.getUnit('101') }));

    expect(route.getUnit('101').revision).toBe(5);
  });
});

describe('after the acknowledgement', () => {
  it('keeps the result when a response from before the pickup arrives', async () => {
    const { porter, route } = await openRoute();
    porter.server.injectFault(
      { type: 'delay', delayMs: 5_000 },
      { path: '/assignments' },
    );
    await route.refetch();

    await act(() => porter.recordPickup('101'));
    await advanceTime(5_000);

    expect(route.getUnit('101')).toMatchObject({
      status: 'collected',
      syncState: 'synced',
    });
  });

  it('keeps the result and its revision through an offline restart with a stale cache', async () => {
    const { porter, route } = await openRoute();
    await route.unmount();
    await porter.recordPickup('101');
    await porter.getEngine().drain();

    const restarted = await porter.restart(goOffline);
    const reopenedRoute = await renderAssignments(restarted);
    expect(reopenedRoute.getUnit('101').status).toBe('collected');

    await act(() => restarted.recordPickup('101', NO_BIN));
    expect(restarted.listUnsentItems()).toMatchObject([{ revision: 2 }]);
  });

  it('lets a correction win over a pickup whose response was lost', async () => {
    const { porter, route } = await openRoute();
    porter.server.injectFault(
      { type: 'lose_response' },
      { path: '/pickups', count: 1 },
    );
    await act(() => porter.recordPickup('101'));
    await advanceTime(0);

    await act(() => porter.recordPickup('101', NO_BIN));
    await advanceTime(5_000);
    await route.refetch();

    expect(route.getUnit('101')).toMatchObject({
      status: 'no_bin',
      syncState: 'synced',
    });
  });

  it('shows a readable local thumbnail', async () => {
    const { porter, route } = await openRoute();

    await act(() => porter.recordPickup('101'));
    await advanceTime(0);

    const { pickup, syncState } = route.getUnit('101');
    expect(syncState).toBe('synced');
    expect(
      porter.dependencies.photoFiles.readFile(pickup?.thumbnailUri ?? ''),
    ).not.toHaveLength(0);
  });

  it("shows the server's thumbnail once the local photo is deleted", async () => {
    const { porter, route } = await openRoute();

    for (const unitNumber of [
      '101',
      ...Array(RETAINED_ITEM_COUNT).fill('102'),
    ]) {
      await act(() => porter.recordPickup(unitNumber));
      await advanceTime(1_000);
    }

    expect(route.getUnit('101').pickup?.thumbnailUri).toMatch(
      /^https:.*thumbnail/,
    );
  });
});

describe('a shared route', () => {
  it.each([
    ['collected', 'collected', null],
    ['no_bin', 'no_bin', 'Dana Reyes'],
    ['skipped', 'no_bin', 'Dana Reyes'],
    ['pending', 'no_bin', 'Dana Reyes'],
  ] as const)(
    "merges %s and a teammate's earlier no_bin into %s",
    async (status, expectedStatus, teammateName) => {
      const { porter, route } = await openRoute(
        buildRouteWithUnit({ status: 'no_bin', pickup: TEAMMATE_PICKUP }),
      );
      goOffline(porter);

      await act(() => porter.recordPickup('101', { status, reason: 'unsafe' }));

      expect(route.getUnit('101')).toMatchObject({
        status: expectedStatus,
        pickup: { teammateName },
      });
    },
  );

  it.each([
    [['Dana Reyes'], 1],
    [[], 0],
  ])(
    'with teammates %j, a progress event causes %i refetches',
    async (teammateNames, expectedCount) => {
      const { porter } = await openRoute(
        buildAssignmentWithOpenShift({ teammateNames }),
      );
      const { server, assignment } = porter;
      await advanceTime(5_000);
      server.requests.length = 0;

      server.publishChange({
        topic: 'progress',
        propertyId: assignment.property.id,
      });
      await advanceTime(2_000);

      expect(
        server.requests.filter(({ path }) => path === '/assignments'),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('the list of assignments', () => {
  it('keeps an assignment that the server dropped before it received the clock-in', async () => {
    const { porter, route } = await openRoute(buildAssignment());
    porter.server.injectFault({ type: 'drop_request' }, { path: '/shifts' });
    await act(() => porter.clockIn());

    porter.server.state.assignments.clear();
    await route.refetch();

    expect(route.getAssignment()?.openShift?.status).toBe('open');
  });

  it('loses an assignment that the server dropped without a clock-in', async () => {
    const { porter, route } = await openRoute(buildAssignment());

    porter.server.state.assignments.clear();
    await route.refetch();

    expect(route.getAssignment()).toBeUndefined();
  });

  it.each([
    ['no shift', buildAssignment()],
    ['a shift that was left open', buildAssignmentWithOpenShift()],
  ])(
    "hides the previous day's cached assignment with %s",
    async (_, assignment) => {
      const { porter, route } = await openRoute(assignment);
      await route.unmount();

      jest.setSystemTime(Date.now() + 24 * 3_600_000);
      const reopenedRoute = await renderAssignments(
        await porter.restart(goOffline),
      );

      expect(reopenedRoute.getAssignment()).toBeUndefined();
    },
  );

  it('keeps an offline shift open when a fast device clock passes the auto-close time', async () => {
    const { porter, route } = await openRoute(buildAssignment());
    goOffline(porter);
    porter.dependencies.clock.advanceTime(12 * 3_600_000);
    await act(() => porter.clockIn());

    porter.dependencies.clock.advanceTime(2 * 3_600_000);
    await act(() => porter.recordPickup('101'));

    expect(route.getAssignment()?.openShift?.status).toBe('open');
  });

  it('shows a fetched assignment although the device clock is a day ahead', async () => {
    const porter = await startTestPorter(buildAssignment());
    porter.dependencies.clock.advanceTime(24 * 3_600_000);

    const route = await renderAssignments(porter);

    expect(route.getAssignment()?.id).toBe(porter.assignment.id);
  });
});
