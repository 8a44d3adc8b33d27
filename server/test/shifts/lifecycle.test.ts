import { describe, expect, it } from 'vitest';
import { assignments } from '../../src/database/schema/schedule.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import {
  buildClockIn,
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import {
  runScheduler,
  SERVICE_DATE,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

const OFF_SITE_LAT = 32.79;
const AUTO_CLOSE_TIME = '2027-01-09T15:00:00.000Z';

function selectShifts() {
  return server.database.select().from(shifts);
}

describe('clock-in', () => {
  it('opens a shift with its time and location', async () => {
    const scenario = await createScenario(server);

    const response = await scenario.porter.client.post(
      '/shifts',
      await buildClockIn(server, scenario),
    );

    expect(response.body).toMatchObject({
      status: 'open',
      clockInAt: START_TIME,
      clockInLat: 32.7767,
      clockInLng: -96.797,
    });
  });

  it('stores ten identical parallel requests once', async () => {
    const scenario = await createScenario(server);
    const clockIn = await buildClockIn(server, scenario);

    await Promise.all(
      Array.from({ length: 10 }, () => openShift(server, scenario, clockIn)),
    );

    expect(await selectShifts()).toHaveLength(1);
  });

  it('flags a clock-in outside the geofence instead of refusing it', async () => {
    await openShift(server, await createScenario(server), {
      clockInLat: OFF_SITE_LAT,
    });

    expect(await selectShifts()).toMatchObject([
      { clockInAnomalyCodes: ['off_site'] },
    ]);
  });

  it('is accepted days later for a revoked assignment', async () => {
    const scenario = await createScenario(server);
    const clockIn = await buildClockIn(server, scenario);
    await server.database
      .update(assignments)
      .set({ revokedAt: server.clock.now() });
    server.clock.advanceTime({ days: 3 });

    const response = await scenario.porter.client.post('/shifts', clockIn);

    expect(response.body.serviceDate).toBe(SERVICE_DATE);
  });

  it("is refused for another company's assignment", async () => {
    const clockIn = await buildClockIn(server, await createScenario(server));
    const other = await createScenario(server);

    const response = await other.porter.client.post('/shifts', clockIn);

    expect(response.status).toBe(404);
    expect(await selectShifts()).toEqual([]);
  });

  it("is refused with the id of another porter's shift", async () => {
    const { shift } = await createOpenShift(server);
    const other = await createScenario(server);

    const response = await other.porter.client.post(
      '/shifts',
      await buildClockIn(server, other, { id: shift.id }),
    );

    expect(response.body.code).toBe('id_conflict');
  });
});

describe('clock-out', () => {
  it('keeps the service date at 1 AM', async () => {
    const { shift } = await createOpenShift(server);
    server.clock.setTime('2027-01-09T07:00:00.000Z');

    const response = await shift.clockOut();

    expect(response.body).toMatchObject({
      status: 'closed',
      serviceDate: SERVICE_DATE,
      clockOutAt: '2027-01-09T07:00:00.000Z',
    });
  });

  it('stores the elapsed time across the start of daylight saving time', async () => {
    server.clock.setTime('2027-03-13T22:00:00-06:00');
    const shift = await openShift(server, {
      ...(await createScenario(server)),
      serviceDate: '2027-03-13',
    });
    server.clock.setTime('2027-03-14T03:30:00-05:00');

    const { body } = await shift.clockOut({
      clockOutAt: '2027-03-14T03:30:00-05:00',
    });

    expect(body.serviceDate).toBe('2027-03-13');
    expect(Date.parse(body.clockOutAt) - Date.parse(body.clockInAt)).toBe(
      4.5 * 3_600_000,
    );
  });

  it('keeps the first time when it is repeated', async () => {
    const { shift } = await createOpenShift(server);
    await shift.clockOut();
    server.clock.advanceTime({ hours: 1 });

    const response = await shift.clockOut();

    expect(response.body.clockOutAt).toBe(START_TIME);
  });

  it('is flagged but not blocked outside the geofence', async () => {
    const { shift } = await createOpenShift(server);

    await shift.clockOut({ clockOutLat: OFF_SITE_LAT });

    expect(await selectShifts()).toMatchObject([
      { status: 'closed', clockOutAnomalyCodes: ['off_site'] },
    ]);
  });

  it('stores no negative duration when the device clock was set back', async () => {
    const { shift } = await createOpenShift(server);

    await shift.clockOut({ clockOutAt: '2027-01-09T01:00:00.000Z' });

    expect(await selectShifts()).toMatchObject([
      {
        clockOutAt: new Date(START_TIME),
        clockOutAnomalyCodes: ['clock_skew'],
      },
    ]);
  });
});

describe('auto-close', () => {
  it('closes a shift 10 hours after the window end, without a clock-out time', async () => {
    await createOpenShift(server);
    server.clock.setTime(AUTO_CLOSE_TIME);

    await runScheduler(server);

    expect(await selectShifts()).toMatchObject([
      { status: 'auto_closed', clockOutAt: null },
    ]);
  });

  it('leaves a shift open one minute earlier', async () => {
    await createOpenShift(server);
    server.clock.setTime('2027-01-09T14:59:00.000Z');

    await runScheduler(server);

    expect(await selectShifts()).toMatchObject([{ status: 'open' }]);
  });

  it('is replaced by a clock-out that arrives later', async () => {
    const { shift } = await createOpenShift(server);
    server.clock.setTime(AUTO_CLOSE_TIME);
    await runScheduler(server);

    const response = await shift.clockOut({
      clockOutAt: '2027-01-09T04:00:00.000Z',
    });

    expect(response.body).toMatchObject({
      status: 'closed',
      clockOutAt: '2027-01-09T04:00:00.000Z',
    });
  });
});

describe('heartbeat', () => {
  it('stores the location with the time corrected for the device clock', async () => {
    const { porter, shift } = await createOpenShift(server);
    const deviceTime = '2027-01-09T05:31:00.000Z';
    server.clock.advanceTime({ minutes: 1 });

    await porter.client
      .withHeaders({ 'X-Device-Time': deviceTime })
      .post(`/shifts/${shift.id}/heartbeat`, {
        recordedAt: deviceTime,
        lat: 32.777,
        lng: -96.798,
      });

    expect(await selectShifts()).toMatchObject([
      { lastLocationAt: server.clock.now(), lastLat: 32.777, lastLng: -96.798 },
    ]);
  });
});

describe('GET /me/shifts', () => {
  it("pages through the caller's shifts, latest first", async () => {
    const scenario = await createOpenShift(server);
    await createOpenShift(server);
    server.clock.advanceTime({ hours: 1 });
    const laterShift = await openShift(server, scenario);

    const firstPage = await scenario.porter.client.get('/me/shifts?limit=1');
    const secondPage = await scenario.porter.client.get(
      `/me/shifts?limit=1&cursor=${firstPage.body.nextCursor}`,
    );

    expect(firstPage.body.items).toMatchObject([{ id: laterShift.id }]);
    expect(secondPage.body).toMatchObject({
      items: [{ id: scenario.shift.id }],
      nextCursor: null,
    });
  });
});
