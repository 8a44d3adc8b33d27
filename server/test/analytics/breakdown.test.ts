import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { assignments } from '../../src/database/schema/schedule.ts';
import { recordShift } from '../support/analytics.ts';
import {
  createCompany,
  createProperty,
  createServiceRoute,
  createUser,
  type TestUser,
} from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import { runScheduler, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const FIGURE_PATHS = [
  '/analytics',
  '/analytics/breakdown',
  '/analytics/export',
];

/** Requests `path` at noon after the first service date. */
async function getAfterService(user: TestUser, path: string) {
  server.clock.setTime('2027-01-09T18:00:00Z');
  await runScheduler(server);
  return (await user.client.get(path)).body;
}

/** Creates a route of five units that is assigned to Dana and Luis. */
async function createSharedRoute() {
  const { id: companyId } = await createCompany(server);
  const admin = await createUser(server, { companyId, role: 'admin' });
  const dana = await createUser(server, {
    companyId,
    role: 'porter',
    displayName: 'Dana',
  });
  const luis = await createUser(server, {
    companyId,
    role: 'porter',
    displayName: 'Luis',
  });
  const property = await createProperty(server, {
    companyId,
    unitNumbersByBuilding: { A: ['1', '2', '3', '4', '5'] },
  });
  await createServiceRoute(server, property, { porterIds: [dana.id, luis.id] });
  const listPorters = async () =>
    (await getAfterService(admin, '/analytics/breakdown?groupBy=porter')).items;
  return { admin, dana, luis, property, listPorters };
}

describe('two porters on one route', () => {
  it("counts each unit once and both porters' time", async () => {
    const { admin, dana, luis, property } = await createSharedRoute();
    await recordShift(server, {
      porter: dana,
      property,
      collected: ['1', '2', '3'],
      durationMinutes: 90,
    });
    await recordShift(server, {
      porter: luis,
      property,
      collected: ['3', '4'],
      durationMinutes: 30,
    });

    expect((await getAfterService(admin, '/analytics')).totals).toMatchObject({
      completionPct: 80,
      averageRouteMs: 3_600_000,
      unitsPerHour: 2,
    });
  });

  it("charges each porter with the uncollected units and credits no teammate's work", async () => {
    const { dana, luis, property, listPorters } = await createSharedRoute();
    await recordShift(server, {
      porter: dana,
      property,
      collected: ['1', '2', '3'],
      durationMinutes: 60,
    });
    await recordShift(server, {
      porter: luis,
      property,
      collected: ['4'],
      durationMinutes: 30,
    });

    expect(await listPorters()).toMatchObject([
      { name: 'Dana', figures: { completionPct: 75, unitsPerHour: 3 } }, // 3 / (3 + 1)
      { name: 'Luis', figures: { completionPct: 50, unitsPerHour: 2 } }, // 1 / (1 + 1)
    ]);
  });

  it('gives 0% to the porter who never clocked in on a completed route', async () => {
    const { admin, dana, luis, property } = await createSharedRoute();
    await recordShift(server, {
      porter: dana,
      property,
      collected: ['1', '2', '3', '4', '5'],
      durationMinutes: 60,
    });

    const { totals } = await getAfterService(
      admin,
      `/analytics?porterId=${luis.id}`,
    );

    expect(totals).toMatchObject({
      unitCount: 5,
      completionPct: 0,
      unitsPerHour: null,
    });
  });

  it('gives 0% to both porters of a missed service', async () => {
    const { listPorters } = await createSharedRoute();

    expect(await listPorters()).toMatchObject([
      { figures: { completionPct: 0 } },
      { figures: { completionPct: 0 } },
    ]);
  });

  it('excludes a porter who was unassigned before window end', async () => {
    const { luis, listPorters } = await createSharedRoute();
    await server.database
      .update(assignments)
      .set({ revokedAt: server.clock.now() })
      .where(eq(assignments.porterId, luis.id));

    expect(await listPorters()).toMatchObject([{ name: 'Dana' }]);
  });
});

describe('properties and regions', () => {
  /** Alder Creek in Dallas has 2 of 3 collected; the other property has no region and no shift. */
  async function createTwoProperties(otherName = 'Stonegate') {
    const scenario = await createScenario(server, {
      property: { region: 'Dallas' },
    });
    const otherProperty = await createProperty(server, {
      companyId: scenario.company.id,
      name: otherName,
    });
    await createServiceRoute(server, otherProperty);
    await recordShift(server, {
      ...scenario,
      collected: ['101', '102'],
      durationMinutes: 45,
    });
    return { ...scenario, otherProperty };
  }

  it('groups the properties without a region', async () => {
    const { admin } = await createTwoProperties();

    expect(
      (await getAfterService(admin, '/analytics/breakdown?groupBy=region'))
        .items,
    ).toMatchObject([
      { key: 'Dallas', figures: { completionPct: 66.7, unitsPerHour: 2.7 } },
      { key: null, figures: { completionPct: 0, unitsPerHour: null } },
    ]);
  });

  it('filters by region', async () => {
    const { admin } = await createTwoProperties();

    expect(
      (await getAfterService(admin, '/analytics?region=Dallas')).totals
        .completionPct,
    ).toBe(66.7);
  });

  it('filters by property', async () => {
    const { admin, otherProperty } = await createTwoProperties();

    const { totals } = await getAfterService(
      admin,
      `/analytics?propertyId=${otherProperty.id}`,
    );

    expect(totals).toMatchObject({
      unitCount: 3,
      collectedCount: 0,
      timedRouteCount: 0,
    });
  });

  it('exports CSV in which a name stays text', async () => {
    const { admin } = await createTwoProperties('=SUM(A1)');

    const csv = await getAfterService(
      admin,
      '/analytics/export?groupBy=property',
    );

    expect(csv).toContain('\n"Alder Creek",3,2,0,66.7,1,0.75,2,45,2.7\n');
    expect(csv).toContain(`\n"'=SUM(A1)",3,0,0,0,0,0,0,,\n`);
  });

  it("exports none of another company's figures", async () => {
    await createTwoProperties();
    const { id: companyId } = await createCompany(server);
    const admin = await createUser(server, { companyId, role: 'admin' });

    const csv = await getAfterService(
      admin,
      '/analytics/export?groupBy=property',
    );

    expect(csv.trim().split('\n')).toHaveLength(1);
  });
});

describe('access and limits', () => {
  async function listStatuses(user: TestUser, paths: string[], query = '') {
    const responses = await Promise.all(
      paths.map(path => user.client.get(`${path}?${query}`)),
    );
    return responses.map(response => response.status);
  }

  it.each(['manager', 'porter'] as const)('refuses a %s', async role => {
    const scenario = await createScenario(server);
    const paths = [...FIGURE_PATHS, '/analytics/filter-options'];

    expect(await listStatuses(scenario[role], paths)).toEqual([
      403, 403, 403, 403,
    ]);
  });

  it.each(['property', 'porter'] as const)(
    "refuses another company's %s",
    async name => {
      const { admin } = await createScenario(server);
      const { id } = (await createScenario(server))[name];

      expect(
        await listStatuses(admin, FIGURE_PATHS, `${name}Id=${id}`),
      ).toEqual([404, 404, 404]);
    },
  );

  it("offers only the company's own filter options", async () => {
    const { admin, porter, property } = await createScenario(server);
    await createScenario(server);

    expect(
      (await admin.client.get('/analytics/filter-options')).body,
    ).toMatchObject({
      properties: [{ id: property.id }],
      porters: [{ id: porter.id }],
    });
  });

  it.each([
    { startDate: '2026-01-01', expectedStatus: 200 },
    { startDate: '2025-12-31', expectedStatus: 400 },
    { startDate: '2027-01-02', expectedStatus: 400 },
  ])(
    'answers $expectedStatus to $startDate through 2027-01-01',
    async ({ startDate, expectedStatus }) => {
      const { admin } = await createScenario(server);

      const response = await admin.client.get(
        `/analytics?startDate=${startDate}&endDate=2027-01-01`,
      );

      expect(response.status).toBe(expectedStatus);
    },
  );
});
