import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { units } from '../../src/database/schema/properties.ts';
import { createServiceRoute } from '../support/factories.ts';
import { getProgress } from '../support/progress.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import { runScheduler, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const FUTURE_WINDOW = { route: { windowStart: '22:00' } };

async function deactivateUnit(unitNumber: string): Promise<void> {
  await server.database
    .update(units)
    .set({ active: false })
    .where(eq(units.number, unitNumber));
}

describe('unit snapshot', () => {
  it('follows setup changes until the window starts', async () => {
    const scenario = await createScenario(server, FUTURE_WINDOW);
    await runScheduler(server);

    await deactivateUnit('101');

    expect(await getProgress(scenario)).toMatchObject({ unitCount: 2 });
  });

  it('is fixed at window start', async () => {
    const scenario = await createScenario(server);
    await runScheduler(server);

    await deactivateUnit('101');

    expect(await getProgress(scenario)).toMatchObject({ unitCount: 3 });
  });

  it('is fixed by a clock-in before the window starts', async () => {
    const scenario = await createOpenShift(server, FUTURE_WINDOW);

    await deactivateUnit('101');

    expect(await getProgress(scenario)).toMatchObject({ unitCount: 3 });
  });

  it('counts a unit on two routes once', async () => {
    const scenario = await createScenario(server);
    await createServiceRoute(server, scenario.property);

    await runScheduler(server);

    expect(await getProgress(scenario)).toMatchObject({ unitCount: 3 });
  });

  it('stores but does not count a pickup outside the snapshot', async () => {
    const scenario = await createScenario(server);
    await deactivateUnit('101');
    const shift = await openShift(server, scenario);

    const response = await shift.postPickup('101');

    expect(response.status).toBe(200);
    expect(await getProgress(scenario)).toMatchObject({
      unitCount: 2,
      collectedCount: 0,
    });
  });
});
