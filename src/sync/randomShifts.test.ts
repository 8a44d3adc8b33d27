import fc from 'fast-check';

import type { Fault } from '../../dev/server/faults';
import { buildAssignment } from '../../test/factories';
import { signIn } from '../../test/testPhone';
import {
  goOffline,
  startTestPorter,
  type TestPorter,
} from '../../test/testPorter';
import { isExceptionStatus, PICKUP_STATUSES } from '../domain';

const faultArbitrary = fc.constantFrom<Fault>(
  { type: 'drop_request' },
  { type: 'lose_response' },
  { type: 'hang' },
  { type: 'captive_portal' },
  { type: 'delay', delayMs: 4_000 },
  { type: 'delay', delayMs: 20_000 },
  { type: 'refuse', status: 500, code: 'internal_error' },
  { type: 'refuse', status: 429, code: 'rate_limited', retryAfterSeconds: 30 },
);

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('pickup'),
      unitNumber: fc.constantFrom('101', '102', '103', '201', '202'),
      status: fc.constantFrom('collected', ...PICKUP_STATUSES),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      fault: faultArbitrary,
      path: fc.constantFrom(undefined, '/media', '/pickups', '/auth/refresh'),
      count: fc.integer({ min: 1, max: 3 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      durationMs: fc.constantFrom(0, 1_000, 6_000, 40_000),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'issue',
        'message',
        'next_shift',
        'toggle_network',
        'expire_token',
        'restart',
        'restart_offline',
        'sign_in_again',
      ),
    }),
  },
);

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Records by id. A photo is identified by its content. */
interface Records {
  shifts: Record<string, { status: string }>;
  pickups: Record<
    string,
    {
      unitNumber: string;
      status: string;
      revision: number;
      photoText: string | null;
    }
  >;
  issues: Record<string, { photoTexts: string[] }>;
  messageIds: string[];
}

function readServerRecords({
  server: { state },
  assignment,
}: TestPorter): Records {
  const units = assignment.buildings.flatMap(building => building.units);
  const readPhotoText = (photoKey: string) =>
    new TextDecoder().decode(state.photos.get(photoKey)?.bytes);
  const records: Records = {
    shifts: {},
    pickups: {},
    issues: {},
    messageIds: [...state.messages.keys()],
  };
  state.shifts.forEach(({ id, status }) => {
    records.shifts[id] = { status };
  });
  state.pickups.forEach(({ id, unitId, status, revision, photoKey }) => {
    records.pickups[id] = {
      unitNumber: units.find(unit => unit.id === unitId)?.number ?? '',
      status,
      revision,
      photoText: photoKey && readPhotoText(photoKey),
    };
  });
  state.issues.forEach(({ id, photos }) => {
    records.issues[id] = {
      photoTexts: photos.map(photo => readPhotoText(photo.photoKey)),
    };
  });
  return records;
}

/** Runs `step` and adds what the porter recorded to `expected`. Returns the porter's current process. */
async function runStep(
  porter: TestPorter,
  step: Step,
  expected: Records,
): Promise<TestPorter> {
  const {
    server,
    dependencies: { connectivity },
  } = porter;
  const capturePhoto = (text: string) =>
    porter.capturePhoto(new TextEncoder().encode(text));

  switch (step.type) {
    case 'pickup': {
      const { unitNumber, status } = step;
      const photoText = status === 'collected' ? crypto.randomUUID() : null;
      const id = await porter.recordPickup(unitNumber, {
        status,
        reason: isExceptionStatus(status) ? 'no_access' : undefined,
        photoUri: photoText ? capturePhoto(photoText) : undefined,
      });
      const earlierPickups = Object.values(expected.pickups).filter(
        pickup => pickup.unitNumber === unitNumber,
      );
      expected.pickups[id] = {
        unitNumber,
        status,
        photoText,
        revision: earlierPickups.length + 1,
      };
      break;
    }
    case 'issue': {
      const photoTexts = [crypto.randomUUID(), crypto.randomUUID()];
      const photos = await Promise.all(
        photoTexts.map(capturePhoto).map(porter.getEngine().savePhoto),
      );
      expected.issues[await porter.submitIssue({ photos })] = { photoTexts };
      break;
    }
    case 'message':
      expected.messageIds.push(await porter.sendMessage());
      break;
    case 'next_shift':
      await porter.clockOut();
      expected.shifts[await porter.clockIn()] = { status: 'closed' };
      break;
    case 'fault':
      server.injectFault(step.fault, step);
      break;
    case 'wait':
      await jest.advanceTimersByTimeAsync(step.durationMs);
      break;
    case 'toggle_network':
      connectivity.setOnline(!connectivity.isOnline());
      break;
    case 'expire_token':
      server.expireAccessTokens();
      break;
    case 'sign_in_again':
      await porter.services.auth.signOut();
      server.clearFaults();
      connectivity.setOnline(true);
      await signIn(porter, porter.user);
      break;
    case 'restart':
      return porter.restart();
    case 'restart_offline':
      return porter.restart(goOffline);
  }
  return porter;
}

async function checkDelivery(steps: Step[]): Promise<void> {
  let porter = await startTestPorter(buildAssignment());
  const expected: Records = {
    shifts: { [await porter.clockIn()]: { status: 'closed' } },
    pickups: {},
    issues: {},
    messageIds: [],
  };
  for (const step of steps) {
    porter = await runStep(porter, step, expected);
  }
  await porter.clockOut();

  // The remaining faults stay, so the queue has to outlast them without the user's help.
  porter.dependencies.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(6 * 3_600_000);

  expect(readServerRecords(porter)).toEqual(expected);
  expect(porter.getStatus().unsentCount).toBe(0);
  const photoTexts = [
    ...Object.values(expected.pickups).flatMap(
      pickup => pickup.photoText ?? [],
    ),
    ...Object.values(expected.issues).flatMap(issue => issue.photoTexts),
  ];
  expect(porter.server.state.photos.size).toBe(photoTexts.length);
}

it('delivers exactly the recorded work on 200 random service dates with faults and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 10,
    maxLength: 50,
    size: 'max',
  });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkDelivery), {
    seed: 20270107,
    numRuns: 200,
  });
}, 180_000);
