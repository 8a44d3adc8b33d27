import { describe, expect, it } from 'vitest';
import { createProperty } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('property access', () => {
  it.each(['', '/progress'])(
    'refuses /properties/:id%s to a manager who is not listed',
    async suffix => {
      const { company, manager } = await createScenario(server);
      const otherProperty = await createProperty(server, {
        companyId: company.id,
      });

      const response = await manager.client.get(
        `/properties/${otherProperty.id}${suffix}`,
      );

      expect(response.status).toBe(403);
      expect(response.body).toEqual({
        code: 'forbidden',
        message: expect.any(String),
      });
    },
  );

  it('refuses a porter on a date without an assignment there', async () => {
    const { porter, property } = await createScenario(server, {
      route: { serviceDays: [1] },
    });

    const response = await porter.client.get(`/properties/${property.id}`);

    expect(response.status).toBe(403);
  });

  it.each([
    ['admin', ['Alder Creek', 'Harbor Point']],
    ['manager', ['Alder Creek']],
    ['porter', ['Alder Creek']],
  ] as const)('lists for the %s: %j', async (role, expectedNames) => {
    const scenario = await createScenario(server);
    await createProperty(server, {
      companyId: scenario.company.id,
      name: 'Harbor Point',
    });
    await createScenario(server, { property: { name: 'Other company' } });

    const response = await scenario[role].client.get('/properties');

    expect(response.body.items).toMatchObject(
      expectedNames.map(name => ({ name })),
    );
  });

  it.each([
    ['admin', 'Gate 4471'],
    ['porter', 'Gate 4471'],
    ['manager', null],
  ] as const)('gives the %s accessNotes %j', async (role, expectedNotes) => {
    const scenario = await createScenario(server);

    const response = await scenario[role].client.get(
      `/properties/${scenario.property.id}`,
    );

    expect(response.body.accessNotes).toBe(expectedNotes);
  });
});
