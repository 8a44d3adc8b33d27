import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pickups, unitResults } from '../../src/database/schema/pickups.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { PICKUP_STATUSES } from '../../src/domain/pickups.ts';
import { getProgress } from '../support/progress.ts';
import {
  createOpenShift,
  openShift,
  openTeammateShift,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const EARLIER_TIME = '2027-01-09T02:10:00.000Z';
const LATER_TIME = '2027-01-09T02:20:00.000Z';

async function getCollectedCount(shiftId: string): Promise<number> {
  return getSingleRow(
    await server.database.select().from(shifts).where(eq(shifts.id, shiftId)),
  ).collectedCount;
}

describe('unit results', () => {
  it('counts each status by building', async () => {
    const scenario = await createOpenShift(server);

    await scenario.shift.postPickup('101');
    await scenario.shift.postPickup('102', { status: 'no_bin' });
    await scenario.shift.postPickup('201', { status: 'skipped' });

    expect(await getProgress(scenario)).toMatchObject({
      completionPct: 50,
      buildings: [
        { label: '1', collectedCount: 1, noBinCount: 1, completionPct: 100 },
        { label: '2', skippedCount: 1, completionPct: 0 },
      ],
    });
  });

  it('keeps a correction when the earlier revision arrives after it', async () => {
    const scenario = await createOpenShift(server);
    await scenario.shift.postPickup('101', { status: 'skipped', revision: 2 });

    await scenario.shift.postPickup('101', {
      status: 'collected',
      revision: 1,
    });

    expect(await getProgress(scenario)).toMatchObject({
      collectedCount: 0,
      skippedCount: 1,
    });
  });

  it('clears a unit with a pending revision from a later shift', async () => {
    const scenario = await createOpenShift(server);
    await scenario.shift.postPickup('101', { revision: 1 });
    await scenario.shift.clockOut();
    const laterShift = await openShift(server, scenario);

    await laterShift.postPickup('101', { status: 'pending', revision: 2 });

    expect(await getProgress(scenario)).toMatchObject({ collectedCount: 0 });
    expect(await getCollectedCount(scenario.shift.id)).toBe(0);
  });

  it("ranks a collected pickup above a teammate's higher revision", async () => {
    const scenario = await createOpenShift(server);
    const teammate = await openTeammateShift(server, scenario.property);
    await scenario.shift.postPickup('101', { revision: 1 });

    await teammate.shift.postPickup('101', { status: 'no_bin', revision: 5 });

    expect(await getProgress(scenario)).toMatchObject({
      collectedCount: 1,
      noBinCount: 0,
    });
  });

  it('credits a unit that two porters collected to the earlier capture', async () => {
    const { property, shift } = await createOpenShift(server);
    const teammate = await openTeammateShift(server, property);
    await shift.postPickup('101', { capturedAt: LATER_TIME });

    await teammate.shift.postPickup('101', { capturedAt: EARLIER_TIME });

    expect(await getCollectedCount(shift.id)).toBe(0);
    expect(await getCollectedCount(teammate.shift.id)).toBe(1);
  });

  it('gives the same results for any arrival order', async () => {
    const scenario = await createOpenShift(server);
    const workers = {
      first: scenario,
      second: await openTeammateShift(server, scenario.property),
    };
    const recordArbitrary = fc.record({
      workerName: fc.constantFrom('first', 'second'),
      unitNumber: fc.constantFrom('101', '201'),
      shuffledIndex: fc.nat(),
      overrides: fc.record({
        status: fc.constantFrom(...PICKUP_STATUSES),
        revision: fc.integer({ min: 1, max: 3 }),
        capturedAt: fc.constantFrom(EARLIER_TIME, LATER_TIME),
      }),
    });

    async function getResultsAfter(requests: { send(): Promise<unknown> }[]) {
      await server.database.delete(pickups);
      for (const request of requests) {
        expect(await request.send()).toMatchObject({ status: 200 });
      }
      const results = await server.database
        .select()
        .from(unitResults)
        .orderBy(unitResults.unitId);
      return { results, progress: await getProgress(scenario) };
    }

    const orderIndependence = fc.asyncProperty(
      fc.array(recordArbitrary, { minLength: 4, maxLength: 8 }),
      async records => {
        const requests = await Promise.all(
          records.map(
            async ({ workerName, unitNumber, shuffledIndex, overrides }) => {
              const { porter, shift } = workers[workerName];
              const pickup = await shift.buildPickup(unitNumber, overrides);
              return {
                shuffledIndex,
                send: () => porter.client.post('/pickups', pickup),
              };
            },
          ),
        );
        const expected = await getResultsAfter(requests);

        const actual = await getResultsAfter(
          requests.toSorted(
            (first, second) => first.shuffledIndex - second.shuffledIndex,
          ),
        );

        expect(actual).toEqual(expected);
      },
    );
    await fc.assert(orderIndependence, { seed: 20270108, numRuns: 20 });
  });
});
