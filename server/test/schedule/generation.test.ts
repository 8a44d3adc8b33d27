import { eq, lte } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { properties } from '../../src/database/schema/properties.ts';
import {
  assignments,
  defaultPorters,
  scheduledServices,
} from '../../src/database/schema/schedule.ts';
import { extendSchedules } from '../../src/features/schedule/generationService.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const SUNDAY = 0;
const FRIDAY = 5;

async function listServiceDatesThrough(lastDate: string): Promise<string[]> {
  const services = await server.database
    .select()
    .from(scheduledServices)
    .where(lte(scheduledServices.serviceDate, lastDate))
    .orderBy(scheduledServices.serviceDate);
  return services.map(service => service.serviceDate);
}

describe('schedule generation', () => {
  it("schedules only the route's service days", async () => {
    await createScenario(server, { route: { serviceDays: [SUNDAY, FRIDAY] } });

    expect(await listServiceDatesThrough('2027-01-16')).toEqual([
      '2027-01-08',
      '2027-01-10',
      '2027-01-15',
    ]);
  });

  it('skips a window that ended before the route was created', async () => {
    await createScenario(server, {
      route: { windowStart: '18:00', windowEnd: '19:00' },
    });

    expect(await listServiceDatesThrough('2027-01-09')).toEqual(['2027-01-09']);
  });

  it('leaves no gap after downtime that exceeds the horizon', async () => {
    await createScenario(server);
    server.clock.advanceTime({ days: 60 });

    await extendSchedules(server);

    expect(await listServiceDatesThrough('2027-03-08')).toHaveLength(60);
  });

  it('creates each assignment once when two workers run at the same time', async () => {
    await createScenario(server);
    const initialCount = await server.database.$count(assignments);
    server.clock.advanceTime({ days: 1 });

    await Promise.all([extendSchedules(server), extendSchedules(server)]);

    expect(await server.database.$count(assignments)).toBe(initialCount + 1);
  });

  it('leaves a weekday without a default porter unassigned', async () => {
    await createScenario(server);
    const initialCount = await server.database.$count(assignments);
    await server.database
      .delete(defaultPorters)
      .where(eq(defaultPorters.weekday, SUNDAY));
    server.clock.advanceTime({ days: 7 });

    await extendSchedules(server);

    expect(await server.database.$count(assignments)).toBe(initialCount + 6);
  });

  it('does not extend the schedule of an archived property', async () => {
    await createScenario(server);
    const initialCount = await server.database.$count(scheduledServices);
    await server.database
      .update(properties)
      .set({ archivedAt: server.clock.now() });
    server.clock.advanceTime({ days: 1 });

    await extendSchedules(server);

    expect(await server.database.$count(scheduledServices)).toBe(initialCount);
  });
});
