import type { Locator } from '@playwright/test';

import { readData } from '../../src/services/apiClient';
import type { Assignment, AssignmentUnit } from '../../src/types/api';
import { buildShift } from '../../test/factories';
import { connectApi } from './api';
import type { Phone } from './phone';

const CLOCK_IN_AT = '2027-01-08T02:01:00.000Z';
const UNIT_INTERVAL_MS = 26_000;

export function findButton({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

export function mapUnits(
  assignment: Assignment,
  getChanges: (unit: AssignmentUnit, index: number) => Partial<AssignmentUnit>,
): Assignment {
  const units = assignment.buildings.flatMap(building => building.units);
  const buildings = assignment.buildings.map(building => ({
    ...building,
    units: building.units.map(unit => ({
      ...unit,
      ...getChanges(unit, units.indexOf(unit)),
    })),
  }));
  return { ...assignment, buildings };
}

interface RouteScenes {
  /** Alder Creek, where the phone is. */
  notStarted: Assignment;
  /** The Marlowe, 400 m away. */
  distant: Assignment;
  /** Returns Alder Creek with an open shift and its first `doneCount` units done. */
  buildOpenRoute(doneCount: number): Assignment;
}

/** Derives assignments to stub from the seeded ones, whose photo URLs are real. */
export async function loadRouteScenes(): Promise<RouteScenes> {
  const api = await connectApi('porter');
  const user = await readData(api.GET('/me'));
  const { items } = await readData(api.GET('/assignments'));
  const [nearby, distant] = ['Alder Creek', 'The Marlowe'].map(name =>
    items.find(item => item.property.name === name),
  );
  if (!nearby || !distant) {
    throw new Error('the seeded porter lacks an assignment');
  }

  function resetAssignment(
    assignment: Assignment,
    doneCount: number,
  ): Assignment {
    const base = {
      ...assignment,
      teammateNames: [],
      shifts: [],
      openShift: null,
    };
    return mapUnits(base, ({ id, status, pickup }, index) => {
      if (index >= doneCount) {
        return { status: 'pending', pickup: null, returnVisit: undefined };
      }
      const offsetMs = Math.min(index, 92) * UNIT_INTERVAL_MS;
      return {
        status: pickup ? status : 'collected',
        returnVisit: undefined,
        pickup: {
          id,
          reason: null,
          photo: null,
          ...pickup,
          porterId: user.id,
          porterName: user.displayName,
          capturedAt: new Date(
            Date.parse(CLOCK_IN_AT) + offsetMs,
          ).toISOString(),
        },
      };
    });
  }

  return {
    notStarted: resetAssignment(nearby, 0),
    distant: resetAssignment(distant, 0),
    buildOpenRoute(doneCount) {
      const openShift = buildShift({
        assignmentId: nearby.id,
        clockInAt: CLOCK_IN_AT,
      });
      return {
        ...resetAssignment(nearby, doneCount),
        openShift,
        shifts: [openShift],
      };
    },
  };
}

export async function signInWithAssignments(
  phone: Phone,
  items: Assignment[],
): Promise<void> {
  await phone.stubRoute('/assignments', { items, nextCursor: null });
  await phone.signIn('porter');
  await phone.waitForRequests();
}

/** Opens Route Run without a network, so that nothing recorded reaches the server. */
export async function resumeOffline(
  phone: Phone,
  assignment: Assignment,
): Promise<void> {
  await signInWithAssignments(phone, [assignment]);
  await findButton(phone, 'Resume').click();
  await phone.waitForRequests();
  await phone.updateSettings({ isOnline: false });
}

export function addReturnVisit(
  assignment: Assignment,
  unitIndex: number,
): Assignment {
  const note = 'Resident put two bags out late';
  return mapUnits(assignment, ({ id }, index) =>
    index === unitIndex
      ? { returnVisit: { id, note, requestedAt: '2027-01-08T02:41:30.000Z' } }
      : {},
  );
}
