import type { Fault } from '../../dev/server/faults';
import {
  buildAssignmentWithOpenShift,
  buildBuildings,
} from '../../test/factories';
import { signIn } from '../../test/testPhone';
import {
  goOffline,
  goOnline,
  listWritePaths,
  NO_BIN,
  startTestPorter,
  type TestPorter,
} from '../../test/testPorter';
import { runBackgroundTasks } from '../services/backgroundTasks';

const SERVER_ERROR: Fault = {
  type: 'refuse',
  status: 500,
  code: 'internal_error',
};
const HOUR_MS = 3_600_000;

/** Returns an offline porter with a queued pickup for each of 20 units. */
async function queueTwentyPickups() {
  const assignment = buildAssignmentWithOpenShift({
    buildings: buildBuildings([20]),
  });
  const porter = await startTestPorter(assignment);
  const pickupIds: string[] = [];
  goOffline(porter);
  for (const unit of assignment.buildings.flatMap(({ units }) => units)) {
    pickupIds.push(await porter.recordPickup(unit.number, NO_BIN));
  }
  return { porter, pickupIds };
}

/** Returns a porter whose pickup was refused with a Retry-After of 60 seconds. */
async function queueRateLimitedPickup(): Promise<TestPorter> {
  const porter = await startTestPorter();
  porter.server.injectFault(
    {
      type: 'refuse',
      status: 429,
      code: 'rate_limited',
      retryAfterSeconds: 60,
    },
    { path: '/pickups', count: 1 },
  );
  await porter.recordPickup('101', NO_BIN);
  await jest.advanceTimersByTimeAsync(0);
  return porter;
}

/** Returns a porter with a working network and a pickup that is minutes from its next retry. */
async function queuePickupInLongBackoff(): Promise<TestPorter> {
  const porter = await startTestPorter();
  porter.server.injectFault({ type: 'drop_request' });
  await porter.recordPickup('101');
  await jest.advanceTimersByTimeAsync(320_000);
  porter.server.clearFaults();
  return porter;
}

describe('backoff', () => {
  it('sends one request per delay, from 5 seconds to 5 minutes, while the connection is down', async () => {
    const { porter } = await queueTwentyPickups();
    const startMs = Date.now();
    porter.server.injectFault({ type: 'drop_request' }, { path: '/pickups' });

    await goOnline(porter);
    await jest.advanceTimersByTimeAsync(1_000_000);

    const requestSeconds = porter.server.requests
      .filter(request => request.path === '/pickups')
      .map(request => Date.parse(request.headers.get('x-device-time') ?? ''))
      .map(timeMs => (timeMs - startMs) / 1000);
    expect(requestSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  });

  it('pauses after three items when the server fails every request', async () => {
    const { porter } = await queueTwentyPickups();
    porter.server.injectFault(SERVER_ERROR, { path: '/pickups' });

    await goOnline(porter);

    expect(listWritePaths(porter)).toHaveLength(3);
  });

  it('sends the other items at once when one always gets a 5xx', async () => {
    const { porter, pickupIds } = await queueTwentyPickups();
    porter.server.injectFault(SERVER_ERROR, {
      matches: ({ body }) => body.id === pickupIds[0],
    });

    await goOnline(porter);

    expect(porter.listUnsentItems()).toMatchObject([
      { id: pickupIds[0], syncState: 'local' },
    ]);
  });

  it.each<Fault>([SERVER_ERROR, { type: 'hang' }])(
    'sends the other items when the first five always get "$type"',
    async fault => {
      const { porter, pickupIds } = await queueTwentyPickups();
      const failingIds: unknown[] = pickupIds.slice(0, 5);
      porter.server.injectFault(fault, {
        matches: ({ body }) => failingIds.includes(body.id),
      });

      await goOnline(porter);
      await jest.advanceTimersByTimeAsync(600_000);

      expect(porter.listUnsentItems().map(item => item.id)).toEqual(failingIds);
    },
  );

  it('never gives up on a 5xx', async () => {
    const porter = await startTestPorter();
    porter.server.injectFault(SERVER_ERROR, { path: '/pickups', count: 50 });

    await porter.recordPickup('101', NO_BIN);
    await jest.advanceTimersByTimeAsync(5 * HOUR_MS);

    expect(porter.server.state.pickups.size).toBe(1);
  });

  it('waits for Retry-After, despite a new record and a reconnect', async () => {
    const porter = await queueRateLimitedPickup();

    await porter.recordPickup('102', NO_BIN);
    goOffline(porter);
    await goOnline(porter);
    await jest.advanceTimersByTimeAsync(59_000);
    expect(porter.server.state.pickups.size).toBe(0);

    await jest.advanceTimersByTimeAsync(1_000);
    expect(porter.server.state.pickups.size).toBe(2);
  });

  it('sends in the background task once Retry-After has passed with timers suspended', async () => {
    const porter = await queueRateLimitedPickup();

    porter.dependencies.clock.advanceTime(60_000);
    await runBackgroundTasks(porter.dependencies);

    expect(porter.server.state.pickups.size).toBe(1);
  });

  it('retries on time after the device clock is set back', async () => {
    const porter = await queuePickupInLongBackoff();

    porter.dependencies.clock.advanceTime(-3 * HOUR_MS);
    await jest.advanceTimersByTimeAsync(300_000);

    expect(porter.getStatus().unsentCount).toBe(0);
  });
});

describe('a long backoff ends', () => {
  it.each<[string, (porter: TestPorter) => unknown]>([
    ['on Send now', porter => porter.getEngine().sendNow()],
    [
      'in the background task',
      porter => runBackgroundTasks(porter.dependencies),
    ],
    [
      'on reconnect',
      porter => {
        goOffline(porter);
        return goOnline(porter);
      },
    ],
    [
      'on foreground',
      ({ dependencies: { appState } }) => {
        appState.setForeground(false);
        appState.setForeground(true);
      },
    ],
  ])('%s', async (_trigger, runTrigger) => {
    const porter = await queuePickupInLongBackoff();

    await runTrigger(porter);
    await jest.advanceTimersByTimeAsync(0);

    expect(porter.getStatus().unsentCount).toBe(0);
  });

  it('within 5 seconds of a new record', async () => {
    const porter = await queuePickupInLongBackoff();

    await porter.recordPickup('102');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(porter.getStatus().unsentCount).toBe(0);
  });
});

describe('unreliable networks', () => {
  it('drains while the OS reports a working network as offline', async () => {
    const porter = await startTestPorter();
    porter.dependencies.connectivity.setReportedOnline(false);

    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(0);

    expect(porter.server.state.pickups.size).toBe(1);
  });

  it.each(['/media', '/pickups'])(
    'marks nothing synced when a captive portal answers %s',
    async path => {
      const porter = await startTestPorter();
      porter.server.injectFault({ type: 'captive_portal' }, { path });

      await porter.recordPickup('101');
      await jest.advanceTimersByTimeAsync(60_000);

      expect(porter.listUnsentItems()).toMatchObject([{ syncState: 'local' }]);
    },
  );

  it('marks nothing synced when a proxy answers 200 with other JSON', async () => {
    const porter = await startTestPorter();
    const { http } = porter.dependencies;
    const sendRequest = http.fetch;
    http.fetch = async request =>
      request.url.endsWith('/pickups')
        ? Response.json({ captive: true })
        : sendRequest(request);

    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(porter.listUnsentItems()).toMatchObject([{ syncState: 'local' }]);
  });

  it('uploads a 400 kB photo on a 64 kbit/s link', async () => {
    const porter = await startTestPorter();
    porter.dependencies.http.setUploadBytesPerSecond(8_000);

    await porter.recordPickup('101', {
      photoUri: porter.capturePhoto(new Uint8Array(400_000)),
    });
    await jest.advanceTimersByTimeAsync(51_000);

    expect(porter.server.state.pickups.size).toBe(1);
  });

  it('waits for a 400 kB photo that the send buffer accepted at once', async () => {
    const porter = await startTestPorter();
    porter.server.injectFault(
      { type: 'delay', delayMs: 50_000 },
      { path: '/media' },
    );

    await porter.recordPickup('101', {
      photoUri: porter.capturePhoto(new Uint8Array(400_000)),
    });
    await jest.advanceTimersByTimeAsync(51_000);

    expect(porter.server.state.pickups.size).toBe(1);
  });

  it('uploads a photo once when only its record needs a retry', async () => {
    const porter = await startTestPorter();
    porter.server.injectFault(
      { type: 'lose_response' },
      { path: '/pickups', count: 1 },
    );

    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(listWritePaths(porter)).toEqual(['/media', '/pickups', '/pickups']);
  });

  it('uploads a photo again after checksum_mismatch', async () => {
    const porter = await startTestPorter();
    porter.server.injectFault(
      { type: 'refuse', status: 422, code: 'checksum_mismatch' },
      { path: '/media', count: 1 },
    );

    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(porter.server.state.pickups.size).toBe(1);
  });

  it('uploads a photo again after the server removed the unreferenced upload', async () => {
    const porter = await startTestPorter();
    porter.server.injectFault(
      { type: 'drop_request' },
      { path: '/pickups', count: 1 },
    );
    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(0);

    porter.server.state.photos.clear();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(porter.server.state.pickups.size).toBe(1);
  });
});

describe('expired tokens', () => {
  it('keeps the items through an ended session and sends them after sign-in', async () => {
    const porter = await startTestPorter();
    porter.server.endSessions();
    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(0);
    expect(porter.services.auth.getUserServices()).toBeNull();

    await signIn(porter, porter.user);
    await jest.advanceTimersByTimeAsync(0);

    expect(porter.server.state.pickups.size).toBe(1);
  });
});
