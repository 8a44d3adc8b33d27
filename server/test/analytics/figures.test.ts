import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import { updateCancelledBuildings } from '../../src/features/summaries/queries.ts';
import { recordShift, type ShiftPlan } from '../support/analytics.ts';
import { createServiceRoute } from '../support/factories.ts';
import { createScenario, type Scenario } from '../support/scenarios.ts';
import {
  runScheduler,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();
let scenario: Scenario;

// Five units, serviced on Friday, January 8 and Sunday, January 10.
beforeEach(async () => {
  scenario = await createScenario(server, {
    property: { unitNumbersByBuilding: { A: ['1', '2', '3'], B: ['4', '5'] } },
    route: { serviceDays: [5, 0] },
  });
});

function recordWork(plan: Omit<ShiftPlan, 'porter' | 'property'>) {
  return recordShift(server, { ...scenario, ...plan });
}

/** Returns the analytics at noon on Monday, January 11. */
async function getAnalytics(query = '') {
  server.clock.setTime('2027-01-11T18:00:00Z');
  await runScheduler(server);
  return (await scenario.admin.client.get(`/analytics?${query}`)).body;
}

async function getPropertyFigures() {
  const { body } = await scenario.admin.client.get(
    '/analytics/breakdown?groupBy=property',
  );
  return body.items[0].figures;
}

describe('totals', () => {
  it('derives each measure from summed counts, not from nightly rates', async () => {
    await recordWork({
      collected: ['1'],
      noBin: ['2', '3', '4', '5'],
      durationMinutes: 30,
    });
    await recordWork({
      serviceDate: '2027-01-10',
      collected: ['1', '2'],
      durationMinutes: 90,
    });

    expect((await getAnalytics()).totals).toMatchObject({
      completionPct: 50, // 3 / (10 - 4)
      averageRouteMs: 3_600_000,
      unitsPerHour: 1.5, // 3 / 2 h
    });
  });

  it('returns null for a zero denominator', async () => {
    await recordWork({ noBin: ['1', '2', '3', '4', '5'], durationMinutes: 0 });

    expect((await getAnalytics('endDate=2027-01-08')).totals).toMatchObject({
      unitCount: 5,
      completionPct: null,
      unitsPerHour: null,
    });
  });

  it('counts a missed service as 0% without a route time', async () => {
    expect((await getAnalytics('endDate=2027-01-08')).totals).toMatchObject({
      unitCount: 5,
      completionPct: 0,
      averageRouteMs: null,
    });
  });

  it('excludes a cancelled service with its work', async () => {
    await recordWork({ collected: ['1'], durationMinutes: 10 });
    await server.database
      .update(scheduledServices)
      .set({ cancelledAt: server.clock.now(), cancelReason: 'Ice storm' })
      .where(eq(scheduledServices.serviceDate, SERVICE_DATE));
    await updateCancelledBuildings(server.database, {
      propertyId: scenario.property.id,
      serviceDate: SERVICE_DATE,
    });

    await recordWork({ serviceDate: '2027-01-10', durationMinutes: 30 });
    server.clock.setTime('2027-01-11T18:00:00Z');

    expect(await getPropertyFigures()).toMatchObject({
      unitCount: 5,
      collectedCount: 0,
      averageRouteMs: 1_800_000,
    });
  });

  it('excludes finished work while its window is open', async () => {
    await recordWork({ durationMinutes: 30 });
    await recordWork({ serviceDate: '2027-01-10', durationMinutes: 10 });

    expect(await getPropertyFigures()).toMatchObject({
      unitCount: 5,
      averageRouteMs: 1_800_000,
    });
  });

  it('counts an auto-closed shift in completion only', async () => {
    await recordWork({ collected: ['1', '2', '3'], durationMinutes: null });
    await recordWork({
      serviceDate: '2027-01-10',
      collected: ['1'],
      durationMinutes: 30,
    });

    expect((await getAnalytics()).totals).toMatchObject({
      completionPct: 40,
      averageRouteMs: 1_800_000,
      unitsPerHour: 2,
    });
  });

  it('adds up the shifts of a porter who clocked in twice on one route', async () => {
    await recordWork({ durationMinutes: 20 });
    await recordWork({ durationMinutes: 40 });

    expect((await getAnalytics()).totals.averageRouteMs).toBe(3_600_000);
  });

  it('counts a unit on two routes once', async () => {
    await createServiceRoute(server, scenario.property, { serviceDays: [5] });
    await recordWork({ collected: ['1', '4'], durationMinutes: 30 });

    expect((await getAnalytics('endDate=2027-01-08')).totals).toMatchObject({
      unitCount: 5,
      collectedCount: 2,
    });
  });

  it('includes a pickup that arrives days late', async () => {
    const shift = await recordWork({ durationMinutes: 30 });
    await getAnalytics();

    await shift.postPickup('1', { capturedAt: '2027-01-09T02:10:00Z' });

    expect(
      (await getAnalytics('endDate=2027-01-08')).totals.completionPct,
    ).toBe(20);
  });

  it.each([
    {
      time: '2027-01-09T04:59:00Z',
      query: 'endDate=2027-01-08',
      expectedCount: 0,
    },
    { time: '2027-01-09T05:00:00Z', query: '', expectedCount: 5 },
  ])(
    'counts $expectedCount units at $time, for a window that ends at 05:00',
    async ({ time, query, expectedCount }) => {
      await recordWork({ durationMinutes: 30 });
      server.clock.setTime(time);

      const { body } = await scenario.admin.client.get(`/analytics?${query}`);

      expect(body.totals.unitCount).toBe(expectedCount);
    },
  );

  it('compares with the equally long range before', async () => {
    await recordWork({ collected: ['1'], durationMinutes: 30 });
    await recordWork({
      serviceDate: '2027-01-10',
      collected: ['1', '2'],
      durationMinutes: 30,
    });

    expect(await getAnalytics('dayCount=2')).toMatchObject({
      startDate: '2027-01-09',
      totals: { completionPct: 40 },
      previousTotals: { completionPct: 20 },
    });
  });
});

describe('series', () => {
  const getValues = (points: { value: number }[]) =>
    points.map(({ value }) => value);

  beforeEach(async () => {
    await recordWork({ collected: ['1'], durationMinutes: 60 });
    await recordWork({
      serviceDate: '2027-01-10',
      collected: ['1', '2'],
      durationMinutes: 30,
    });
  });

  it('has no point for a date without service', async () => {
    expect((await getAnalytics()).series.completionPct.actual).toEqual([
      { date: '2027-01-08', value: 20 },
      { date: '2027-01-10', value: 40 },
    ]);
  });

  it('clamps a projected percentage to 100', async () => {
    const { projected } = (await getAnalytics()).series.completionPct;

    expect(getValues(projected)).toEqual([50, 60, 70, 80, 90, 100, 100]);
  });

  it('clamps a projected duration to 0', async () => {
    const { projected } = (await getAnalytics()).series.averageRouteMs;

    expect(getValues(projected)).toEqual([900_000, 0, 0, 0, 0, 0, 0]);
  });

  it('fits 28 dates when the range is shorter', async () => {
    const { projected } = (await getAnalytics('dayCount=1')).series
      .unitsPerHour;

    expect(projected[0]).toEqual({ date: '2027-01-11', value: 5.5 }); // 1, then 4 two days later
  });
});
