import { describe, expect, it } from 'vitest';
import type { ScheduledService } from '../../src/features/schedule/schemas.ts';
import { createProperty, createServiceRoute } from '../support/factories.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import {
  getService,
  NEXT_DATE,
  postCancellation,
} from '../support/schedule.ts';
import { SERVICE_DATE, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const RANGE = `startDate=${SERVICE_DATE}&endDate=${NEXT_DATE}`;

async function createUnassignedProperty() {
  const scenario = await createScenario(server);
  const property = await createProperty(server, {
    companyId: scenario.company.id,
    name: 'Birch Park',
    region: 'South',
  });
  await createServiceRoute(server, property, { serviceDays: [6] });
  return scenario;
}

function describeService({ property, serviceDate }: ScheduledService): string {
  return `${property.name} ${serviceDate}`;
}

describe('the schedule', () => {
  it('lists unassigned services first, across pages', async () => {
    const { admin } = await createUnassignedProperty();

    const first = await admin.client.get(
      `/scheduled-services?${RANGE}&limit=1`,
    );
    const second = await admin.client.get(
      `/scheduled-services?${RANGE}&cursor=${first.body.nextCursor}`,
    );

    expect(
      [...first.body.items, ...second.body.items].map(describeService),
    ).toEqual([
      'Birch Park 2027-01-09',
      'Alder Creek 2027-01-08',
      'Alder Creek 2027-01-09',
    ]);
  });

  it('filters by region', async () => {
    const { admin } = await createUnassignedProperty();

    const { body } = await admin.client.get(
      `/scheduled-services?${RANGE}&region=South`,
    );

    expect(body.items.map(describeService)).toEqual(['Birch Park 2027-01-09']);
  });

  it('counts the unassigned and cancelled services of each date', async () => {
    const scenario = await createUnassignedProperty();
    await postCancellation(scenario);

    const { body } = await scenario.admin.client.get(`/schedule/days?${RANGE}`);

    expect(body.items).toEqual([
      {
        serviceDate: SERVICE_DATE,
        serviceCount: 1,
        unassignedCount: 0,
        cancelledCount: 1,
      },
      {
        serviceDate: NEXT_DATE,
        serviceCount: 2,
        unassignedCount: 1,
        cancelledCount: 0,
      },
    ]);
  });

  it('sets hasShift only on the service whose porter has clocked out', async () => {
    const scenario = await createOpenShift(server);

    await scenario.shift.clockOut();

    expect((await getService(scenario)).hasShift).toBe(true);
    expect((await getService(scenario, NEXT_DATE)).hasShift).toBe(false);
  });

  it("counts a porter's other services on the date", async () => {
    const scenario = await createScenario(server);
    const { admin, porter, property } = scenario;
    await createServiceRoute(server, property, { porterIds: [porter.id] });
    const { id } = await getService(scenario);

    const { body } = await admin.client.get(`/scheduled-services/${id}`);

    expect(body.otherServiceCounts).toEqual({ [porter.id]: 1 });
  });
});
