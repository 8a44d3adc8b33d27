import { describe, expect, it } from 'vitest';
import { recordShift } from '../support/analytics.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import { runScheduler, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** The shift starts at 8:30 PM and has its last pickup at 9:10 PM. */
async function createAutoClosedShift() {
  const scenario = await createOpenShift(server);
  server.clock.advanceTime({ minutes: 40 });
  await scenario.shift.postPickup('101');
  server.clock.setTime('2027-01-09T18:00:00Z');
  await runScheduler(server);
  return scenario;
}

describe('GET /hours', () => {
  it("sums a porter's shifts from Sunday through Saturday", async () => {
    const scenario = await createScenario(server);
    await recordShift(server, {
      ...scenario,
      serviceDate: '2027-01-08',
      durationMinutes: 90,
    });
    await recordShift(server, {
      ...scenario,
      serviceDate: '2027-01-09',
      durationMinutes: 30,
    });
    await recordShift(server, {
      ...scenario,
      serviceDate: '2027-01-10',
      durationMinutes: 45,
    });

    const response = await scenario.admin.client.get('/hours?date=2027-01-06');

    expect(response.body).toMatchObject({
      startDate: '2027-01-03',
      endDate: '2027-01-09',
      items: [
        { porterName: 'Luis Ortega', shiftCount: 2, durationMs: 7_200_000 },
      ],
    });
  });

  it('assigns a shift to the week of its clock-in in company time', async () => {
    const scenario = await createScenario(server, {
      property: { timezone: 'America/Los_Angeles' },
    });
    // Saturday 10:30 PM at the property is Sunday 12:30 AM in Chicago.
    server.clock.setTime('2027-01-10T06:30:00Z');
    await openShift(server, { ...scenario, serviceDate: '2027-01-09' });

    const response = await scenario.admin.client.get('/hours');

    expect(response.body).toMatchObject({
      startDate: '2027-01-10',
      items: [{ openCount: 1 }],
    });
  });

  it('measures elapsed time across a daylight-saving change', async () => {
    const scenario = await createScenario(server);
    server.clock.setTime('2027-03-14T01:00:00-06:00');
    const shift = await openShift(server, scenario);
    server.clock.setTime('2027-03-14T04:00:00-05:00');
    await shift.clockOut();

    const response = await scenario.admin.client.get('/hours');

    expect(response.body.items[0].durationMs).toBe(7_200_000);
  });

  it('counts an auto-closed shift without adding hours', async () => {
    const { admin } = await createAutoClosedShift();

    expect((await admin.client.get('/hours')).body.items).toMatchObject([
      { shiftCount: 1, autoClosedCount: 1, durationMs: 0 },
    ]);
  });

  it('counts a shift with an off-site clock-out as flagged', async () => {
    const { admin, shift } = await createOpenShift(server);
    await shift.clockOut({ clockOutLat: 33 });

    expect((await admin.client.get('/hours')).body.items[0].flaggedCount).toBe(
      1,
    );
  });
});

describe('GET /hours/shifts', () => {
  it('returns the last activity of an auto-closed shift', async () => {
    const { admin, porter } = await createAutoClosedShift();

    const response = await admin.client.get(
      `/hours/shifts?porterId=${porter.id}`,
    );

    expect(response.body.items).toMatchObject([
      {
        status: 'auto_closed',
        durationMs: null,
        lastActivityAt: '2027-01-09T03:10:00.000Z',
      },
    ]);
  });

  it("refuses another company's porter", async () => {
    const { porter } = await createOpenShift(server);
    const { admin } = await createScenario(server);

    expect(
      (await admin.client.get(`/hours/shifts?porterId=${porter.id}`)).status,
    ).toBe(404);
  });
});

describe('GET /hours/export', () => {
  it('leaves the hours of an auto-closed shift empty', async () => {
    const { admin, porter } = await createAutoClosedShift();

    const { body } = await admin.client.get('/hours/export');

    expect(body.split('\n')[1]).toBe(
      `"Luis Ortega","${porter.email}","Alder Creek","2027-01-08","2027-01-08 20:30",,,"Auto-closed","2027-01-08 21:10","America/Chicago",1,"",""`,
    );
  });

  it('exports decimal hours per porter', async () => {
    const scenario = await createScenario(server);
    await recordShift(server, { ...scenario, durationMinutes: 100 });

    const { body } = await scenario.admin.client.get(
      '/hours/export?groupBy=porter',
    );

    expect(body).toContain('"2027-01-03","2027-01-09",1.67,1,0,0,0');
  });

  it.each(['shift', 'porter'])(
    "holds no other company's rows by %s",
    async groupBy => {
      await createOpenShift(server);
      const { admin } = await createScenario(server);

      const { body } = await admin.client.get(
        `/hours/export?groupBy=${groupBy}`,
      );

      expect(body.trim().split('\n')).toHaveLength(1);
    },
  );
});
