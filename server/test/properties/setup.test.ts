import { describe, expect, it } from 'vitest';
import {
  createCompany,
  createProperty,
  createUser,
} from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const INPUT = {
  name: 'Cañada Flats',
  address: '9 Elm St',
  lat: 30.2,
  lng: -97.7,
};

describe('POST /properties', () => {
  it("defaults to the company's time zone and a radius of 150 m", async () => {
    const { admin } = await createScenario(server);

    const { body } = await admin.client.post('/properties', {
      ...INPUT,
      region: ' ',
    });

    expect(body).toMatchObject({
      ...INPUT,
      timezone: 'America/Chicago',
      geofenceRadiusM: 150,
      region: null,
      hasHistory: false,
    });
  });

  it('gives the listed managers access', async () => {
    const { admin, manager } = await createScenario(server);

    const { body } = await admin.client.post('/properties', {
      ...INPUT,
      managerIds: [manager.id],
    });

    expect((await manager.client.get(`/properties/${body.id}`)).status).toBe(
      200,
    );
  });

  it.each([
    { geofenceRadiusM: 49 },
    { geofenceRadiusM: 1001 },
    { lat: 91 },
    { name: ' ' },
    { timezone: 'CST' },
  ])('refuses %j', async overrides => {
    const { admin } = await createScenario(server);

    const response = await admin.client.post('/properties', {
      ...INPUT,
      ...overrides,
    });

    expect(response.status).toBe(400);
  });

  it('refuses a porter as a manager', async () => {
    const { admin, porter } = await createScenario(server);

    const response = await admin.client.post('/properties', {
      ...INPUT,
      managerIds: [porter.id],
    });

    expect(response.status).toBe(400);
  });

  it("creates nothing with another company's manager", async () => {
    const { admin } = await createScenario(server);
    const { manager } = await createScenario(server);

    const response = await admin.client.post('/properties', {
      ...INPUT,
      managerIds: [manager.id],
    });

    expect(response.status).toBe(404);
    expect((await admin.client.get('/properties')).body.items).toHaveLength(1);
  });
});

describe('PATCH /properties/{id}', () => {
  it('changes only the given fields', async () => {
    const { admin, manager, property } = await createScenario(server);

    const { body } = await admin.client.patch(`/properties/${property.id}`, {
      geofenceRadiusM: 300,
    });

    expect(body).toMatchObject({
      geofenceRadiusM: 300,
      accessNotes: 'Gate 4471',
      managers: [{ id: manager.id }],
    });
  });

  it("ends a removed manager's access", async () => {
    const { admin, manager, property } = await createScenario(server);
    const path = `/properties/${property.id}`;

    await admin.client.patch(path, { managerIds: [] });

    expect((await manager.client.get(path)).status).toBe(403);
  });
});

describe('GET /setup/properties', () => {
  it("lists the company's properties with their counts", async () => {
    const { admin } = await createScenario(server);
    await createScenario(server);

    const { body } = await admin.client.get('/setup/properties');

    expect(body.items).toMatchObject([
      {
        buildingCount: 2,
        unitCount: 3,
        routeCount: 1,
        unroutedBuildingCount: 0,
      },
    ]);
  });

  it.each(['canada', 'ELM flats', 'austin'])(
    'finds a property by "%s"',
    async search => {
      const { admin } = await createScenario(server);
      await admin.client.post('/properties', { ...INPUT, region: 'Austin' });

      const { body } = await admin.client.get(
        `/setup/properties?search=${search}`,
      );

      expect(body.items).toMatchObject([{ name: INPUT.name }]);
    },
  );

  it('lists an archived property only under its status', async () => {
    const { admin, property } = await createScenario(server);
    await admin.client.post(`/properties/${property.id}/archive`);

    const active = await admin.client.get('/setup/properties');
    const archived = await admin.client.get(
      '/setup/properties?status=archived',
    );

    expect(active.body.items).toEqual([]);
    expect(archived.body.items).toMatchObject([{ id: property.id }]);
  });
});

describe('GET /setup/status', () => {
  it('names each next step of a new company', async () => {
    const { id: companyId } = await createCompany(server);
    const { client } = await createUser(server, { companyId, role: 'admin' });
    const getNextStep = async () =>
      (await client.get('/setup/status')).body.nextStep;
    expect(await getNextStep()).toBe('property');

    const { id } = await createProperty(server, {
      companyId,
      unitNumbersByBuilding: {},
    });
    expect(await getNextStep()).toBe('units');

    await client.post(`/properties/${id}/buildings`, {
      label: 'A',
      unitNumbers: ['1'],
    });
    expect(await getNextStep()).toBe('porter');

    await client.post('/invitations', {
      email: 'luis@example.com',
      displayName: 'Luis',
      role: 'porter',
    });
    expect(await getNextStep()).toBe('route');
  });

  it('has no next step once there is a route and a porter', async () => {
    const { admin } = await createScenario(server);

    expect((await admin.client.get('/setup/status')).body.nextStep).toBeNull();
  });
});
