import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import { createServiceRoute } from '../support/factories.ts';
import { uploadPhoto } from '../support/photos.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
  type Scenario,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

// The default route runs from 8 to 11 PM in Chicago, which is 02:00 to 05:00 UTC on the next date.
const JANUARY_8_WINDOW_END = '2027-01-09T05:00:00Z';
const JANUARY_9_WINDOW_END = '2027-01-10T05:00:00Z';

async function getSummaryAt(
  time: string,
  { manager, property }: Scenario,
  query = '',
) {
  server.clock.setTime(time);
  return (
    await manager.client.get(`/properties/${property.id}/compliance${query}`)
  ).body;
}

/** January 8 has three units: collected, no_bin with a photo, and skipped without one. */
async function createServicedDate() {
  const scenario = await createOpenShift(server);
  await scenario.shift.postPickup('101');
  await scenario.shift.postPickup('102', {
    status: 'no_bin',
    photoKey: await uploadPhoto(scenario.porter.client),
  });
  await scenario.shift.postPickup('201', { status: 'skipped' });
  return scenario;
}

describe('scheduled dates', () => {
  it('count as serviced only with a shift', async () => {
    const summary = await getSummaryAt(
      JANUARY_9_WINDOW_END,
      await createServicedDate(),
    );

    expect(summary.servicedDates).toEqual({ count: 1, totalCount: 2, pct: 50 });
  });

  it('form a series in which a missed date has 0%', async () => {
    const summary = await getSummaryAt(
      JANUARY_9_WINDOW_END,
      await createServicedDate(),
    );

    expect(summary.series).toMatchObject([
      { serviceDate: '2027-01-08', isServiced: true, completionPct: 50 },
      { serviceDate: '2027-01-09', isServiced: false, completionPct: 0 },
    ]);
  });

  it('give completion from summed counts, not from averaged percentages', async () => {
    const summary = await getSummaryAt(
      JANUARY_9_WINDOW_END,
      await createServicedDate(),
    );

    // 1 / (6 - 1) = 20%; the average of 50% and 0% would be 25%.
    expect(summary.completion).toEqual({
      unitCount: 6,
      collectedCount: 1,
      noBinCount: 1,
      skippedCount: 1,
      completionPct: 20,
    });
  });

  it('give photo coverage of every scheduled unit', async () => {
    const summary = await getSummaryAt(
      JANUARY_9_WINDOW_END,
      await createServicedDate(),
    );

    expect(summary.photoCoverage).toEqual({
      count: 2,
      totalCount: 6,
      pct: 33.3,
    });
  });

  it('are left out until their window ends', async () => {
    const summary = await getSummaryAt(
      '2027-01-09T04:59:59Z',
      await createServicedDate(),
    );

    expect(summary).toMatchObject({
      series: [],
      servicedDates: { totalCount: 0, pct: null },
      completion: { completionPct: null },
    });
  });

  it('are left out when cancelled', async () => {
    const scenario = await createServicedDate();
    await server.database
      .update(scheduledServices)
      .set({ cancelledAt: server.clock.now() })
      .where(eq(scheduledServices.serviceDate, '2027-01-09'));

    const summary = await getSummaryAt(JANUARY_9_WINDOW_END, scenario);

    expect(summary).toMatchObject({
      servicedDates: { count: 1, totalCount: 1 },
      completion: { unitCount: 3 },
    });
  });

  it('are left out outside the range', async () => {
    const summary = await getSummaryAt(
      '2027-01-12T12:00:00Z',
      await createServicedDate(),
      '?startDate=2027-01-09&endDate=2027-01-10',
    );

    expect(summary.series).toMatchObject([
      { serviceDate: '2027-01-09' },
      { serviceDate: '2027-01-10' },
    ]);
  });
});

describe('on-time starts', () => {
  it.each([
    ['10 minutes early', 1, '01:50:00', {}],
    ['14:59 into the window', 1, '02:14:59', {}],
    ['15:00 into the window', 0, '02:15:00', {}],
    ['off site', 0, '02:00:00', { clockInLat: 33 }],
    ['with a mock location', 0, '02:00:00', { isLocationMocked: true }],
  ])(
    'count a clock-in %s as %i',
    async (_description, expectedCount, utcTime, overrides) => {
      const scenario = await createScenario(server);
      await openShift(server, scenario, {
        clockInAt: `2027-01-09T${utcTime}Z`,
        ...overrides,
      });

      const summary = await getSummaryAt(JANUARY_8_WINDOW_END, scenario);

      expect(summary.onTimeStarts).toMatchObject({
        count: expectedCount,
        totalCount: 1,
      });
    },
  );

  it('ignore a shift that ended before the window', async () => {
    const scenario = await createScenario(server);
    const shift = await openShift(server, scenario, {
      clockInAt: '2027-01-08T20:00:00Z',
    });
    await shift.clockOut({ clockOutAt: '2027-01-08T20:05:00Z' });

    const summary = await getSummaryAt(JANUARY_8_WINDOW_END, scenario);

    expect(summary.onTimeStarts.count).toBe(0);
  });

  it('count each route of a date once', async () => {
    const scenario = await createScenario(server);
    await createServiceRoute(server, scenario.property, {
      name: 'Second route',
    });
    await openShift(server, scenario, { clockInAt: '2027-01-09T02:00:00Z' });
    await openShift(server, scenario, { clockInAt: '2027-01-09T02:05:00Z' });

    const summary = await getSummaryAt(JANUARY_8_WINDOW_END, scenario);

    expect(summary.onTimeStarts).toEqual({ count: 1, totalCount: 2, pct: 50 });
  });
});

describe('the date range', () => {
  it("defaults to the 28 days through the property's local date", async () => {
    const summary = await getSummaryAt(
      JANUARY_8_WINDOW_END,
      await createScenario(server),
    );

    expect(summary).toMatchObject({
      startDate: '2026-12-12',
      endDate: '2027-01-08',
    });
  });

  it.each([
    ['366 days', 200, '2026-01-08'],
    ['367 days', 400, '2026-01-07'],
    ['reversed dates', 400, '2027-01-09'],
  ])('of %s has status %i', async (_description, expectedStatus, startDate) => {
    const { manager, property } = await createScenario(server);

    const response = await manager.client.get(
      `/properties/${property.id}/compliance?startDate=${startDate}&endDate=2027-01-08`,
    );

    expect(response.status).toBe(expectedStatus);
  });
});

it('exports the same figures as CSV', async () => {
  const { admin, property } = await createServicedDate();
  server.clock.setTime(JANUARY_9_WINDOW_END);

  const response = await admin.client.get(
    `/properties/${property.id}/compliance.csv`,
  );

  expect(parse(response.body, { bom: true, relax_column_count: true })).toEqual(
    expect.arrayContaining([
      ['Nights serviced', '1', '2', '50'],
      ['Completion', '1', '5', '20'],
      ['2027-01-08', 'Yes', '1', '0', '3', '1', '1', '1', '2', '50'],
    ]),
  );
});
