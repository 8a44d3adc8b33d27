import { describe, expect, it, vi } from 'vitest';
import { properties } from '../../src/database/schema/properties.ts';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import {
  createProperty,
  createServiceRoute,
  type PropertyOptions,
  type ServiceRouteOptions,
} from '../support/factories.ts';
import {
  createOpenShift,
  createScenario,
  openTeammateShift,
} from '../support/scenarios.ts';
import {
  SERVICE_DATE,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function createRoutedProperty(
  options: PropertyOptions & { companyId: string },
  route?: ServiceRouteOptions,
) {
  const property = await createProperty(server, options);
  await createServiceRoute(server, property, route);
  return property;
}

describe('GET /dashboard', () => {
  it("returns a property's completion, buildings and active porter", async () => {
    const { admin, shift } = await createOpenShift(server);
    await shift.postPickup('101');
    await shift.postPickup('102', { status: 'no_bin' });

    const response = await admin.client.get('/dashboard');

    expect(response.body.items).toMatchObject([
      {
        status: 'active',
        completionPct: 50,
        activePorters: [{ name: 'Luis Ortega', lastLocationAt: START_TIME }],
        buildings: [
          { label: '1', unitCount: 2, doneCount: 2 },
          { label: '2', unitCount: 1, doneCount: 0 },
        ],
      },
    ]);
  });

  it('sorts by urgency, then by name', async () => {
    const { admin, porter, company } = await createOpenShift(server);
    const companyId = company.id;
    await createProperty(server, { companyId, name: 'Abbey Court' });
    await createRoutedProperty({ companyId, name: 'Stonegate' });
    await createRoutedProperty({ companyId, name: 'Harbor Point' });
    await createRoutedProperty(
      { companyId, name: 'Willow Bend' },
      { porterIds: [porter.id] },
    );

    const response = await admin.client.get('/dashboard');

    expect(response.body.items).toMatchObject([
      { name: 'Willow Bend', status: 'late' },
      { name: 'Harbor Point', status: 'unassigned' },
      { name: 'Stonegate', status: 'unassigned' },
      { name: 'Alder Creek', status: 'active' },
      { name: 'Abbey Court', status: 'no_service', completionPct: null },
    ]);
  });

  it('derives the totals from the counts of every property, including those past the limit', async () => {
    const { admin, company, shift } = await createOpenShift(server, {
      property: { unitNumbersByBuilding: { A: ['1'] } },
    });
    await shift.postPickup('1');
    await createRoutedProperty({ companyId: company.id, name: 'Stonegate' });

    const response = await admin.client.get('/dashboard?limit=1');

    expect(response.body.items).toHaveLength(1);
    // 1 of 4 units. The mean of 100% and 0% would be 50.
    expect(response.body.totals).toMatchObject({
      completionPct: 25,
      propertyCount: 2,
      activePorterCount: 1,
      attentionCount: 1,
    });
  });

  it('counts a unit on two routes once', async () => {
    const { admin, property } = await createOpenShift(server);
    await openTeammateShift(server, property);
    await createServiceRoute(server, property, { windowStart: '22:00' });

    const response = await admin.client.get('/dashboard');

    expect(response.body.totals).toMatchObject({
      unitCount: 3,
      activePorterCount: 2,
    });
  });

  it('leaves a cancelled service out of the totals', async () => {
    const { admin } = await createScenario(server);
    await server.database
      .update(scheduledServices)
      .set({ cancelledAt: server.clock.now(), cancelReason: 'Ice storm' });

    const response = await admin.client.get('/dashboard');

    expect(response.body).toMatchObject({
      totals: { unitCount: 0, completionPct: null, attentionCount: 0 },
      items: [{ status: 'cancelled', service: { cancelReason: 'Ice storm' } }],
    });
  });

  it('reports a clock-out with pending units', async () => {
    const { admin, shift } = await createOpenShift(server);
    await shift.clockOut();

    const response = await admin.client.get('/dashboard');

    expect(response.body.items).toMatchObject([
      { status: 'incomplete', activePorters: [] },
    ]);
  });

  it('reports an earlier date without a shift as 0% and not serviced', async () => {
    const { admin } = await createScenario(server);
    server.clock.setTime('2027-01-10T18:00:00Z');

    const response = await admin.client.get(`/dashboard?date=${SERVICE_DATE}`);

    expect(response.body.items).toMatchObject([
      { status: 'not_serviced', completionPct: 0 },
    ]);
  });

  it('keeps every property on the previous date while one window runs past midnight', async () => {
    const { admin, company } = await createScenario(server, {
      route: { windowEnd: '01:00' },
    });
    await createRoutedProperty({ companyId: company.id, name: 'Stonegate' });
    server.clock.setTime('2027-01-09T06:30:00Z');

    const response = await admin.client.get('/dashboard');

    expect(response.body.items).toMatchObject([
      { serviceDate: SERVICE_DATE },
      { serviceDate: SERVICE_DATE },
    ]);
  });

  it('shows a service of the new date as soon as it starts', async () => {
    const { admin, company } = await createScenario(server, {
      route: { windowEnd: '01:00' },
    });
    await createRoutedProperty(
      { companyId: company.id, name: 'Stonegate' },
      { windowStart: '00:00', windowEnd: '03:00' },
    );
    server.clock.setTime('2027-01-09T06:30:00Z');

    const response = await admin.client.get('/dashboard?search=stonegate');

    expect(response.body.items).toMatchObject([{ serviceDate: '2027-01-09' }]);
  });

  it.each([
    ['region=Fort Worth', 'Cañada Ridge'],
    ['search=CANADA', 'Cañada Ridge'],
    ['search=elm st', 'Cañada Ridge'],
    ['search=luis', 'Alder Creek'],
  ])('filters by %s', async (query, expectedName) => {
    const { admin, company } = await createScenario(server, {
      property: { region: 'Dallas' },
    });
    await createProperty(server, {
      companyId: company.id,
      name: 'Cañada Ridge',
      address: '9 Elm St',
      region: 'Fort Worth',
    });

    const response = await admin.client.get(`/dashboard?${query}`);

    expect(response.body).toMatchObject({
      items: [{ name: expectedName }],
      regions: ['Dallas', 'Fort Worth'],
    });
  });

  it("returns the company's date when every property is archived", async () => {
    const { admin } = await createScenario(server);
    await server.database
      .update(properties)
      .set({ archivedAt: server.clock.now() });

    const response = await admin.client.get('/dashboard');

    expect(response.body).toMatchObject({
      serviceDate: SERVICE_DATE,
      items: [],
    });
  });

  it('runs the same number of queries for one property and for four', async () => {
    const { admin, company } = await createOpenShift(server);
    const countQueries = async (): Promise<number> => {
      const select = vi.spyOn(server.database, 'select');
      await admin.client.get('/dashboard');
      const queryCount = select.mock.calls.length;
      select.mockRestore();
      return queryCount;
    };
    const expectedCount = await countQueries();
    for (const name of ['B', 'C', 'D']) {
      await createRoutedProperty({ companyId: company.id, name });
    }

    expect(expectedCount).toBeGreaterThan(0);
    expect(await countQueries()).toBe(expectedCount);
  });

  it.each(['/dashboard', '/dashboard/markers'])(
    'limits %s to the properties of a manager',
    async path => {
      const { manager, company, property } = await createScenario(server);
      await createRoutedProperty({
        companyId: company.id,
        name: 'Stonegate',
        region: 'Fort Worth',
      });

      const response = await manager.client.get(path);

      expect(response.body.items).toMatchObject([{ id: property.id }]);
      expect(JSON.stringify(response.body)).not.toContain('Fort Worth');
    },
  );

  it.each(['/dashboard', '/dashboard/markers'])(
    "limits %s to the admin's company",
    async path => {
      const { admin, property } = await createScenario(server);
      await createScenario(server);

      expect((await admin.client.get(path)).body.items).toMatchObject([
        { id: property.id },
      ]);
    },
  );

  it.each(['/dashboard', '/dashboard/markers'])(
    'refuses %s to a porter',
    async path => {
      const { porter } = await createScenario(server);

      expect((await porter.client.get(path)).status).toBe(403);
    },
  );
});
