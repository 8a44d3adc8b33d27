import { describe, expect, it } from 'vitest';
import type { TestProperty } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import type { TestClient } from '../support/testClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { buildPreviewForm } from '../support/unitLists.ts';

const server = await startTestServer();

/** Sends a valid request to every setup route of `property`. Returns those without `expectedStatus`. */
async function findUnexpectedResponses(
  client: TestClient,
  property: TestProperty,
  expectedStatus: number,
): Promise<string[]> {
  const propertyPath = `/properties/${property.id}`;
  const buildingPath = `/buildings/${property.buildings[0]?.id}`;
  const unitPath = `/units/${property.getUnitId('101')}`;
  const building = { label: 'C', unitNumbers: ['1'] };
  const requests: [string, string, unknown?][] = [
    ['GET', `/setup${propertyPath}`],
    ['PATCH', propertyPath, { name: 'Renamed' }],
    ['POST', `${propertyPath}/archive`],
    ['POST', `${propertyPath}/restore`],
    ['DELETE', propertyPath],
    ['GET', `${propertyPath}/buildings`],
    ['POST', `${propertyPath}/buildings`, building],
    ['PUT', `${propertyPath}/building-order`, { ids: [] }],
    ['POST', `${propertyPath}/unit-imports/preview`, buildPreviewForm('101')],
    ['POST', `${propertyPath}/unit-imports`, { buildings: [building] }],
    ['GET', buildingPath],
    ['PATCH', buildingPath, { active: false }],
    ['DELETE', buildingPath],
    ['POST', `${buildingPath}/units`, building],
    ['PUT', `${buildingPath}/unit-order`, { ids: [] }],
    ['PATCH', unitPath, { active: false }],
    ['DELETE', unitPath],
  ];
  const mismatches = [];
  for (const [method, path, body] of requests) {
    const { status } = await client.request(method, path, body);
    if (status !== expectedStatus) {
      mismatches.push(`${method} ${path}: ${status}`);
    }
  }
  return mismatches;
}

describe('setup routes', () => {
  it.each(['manager', 'porter'] as const)(
    "refuse the property's %s",
    async role => {
      const scenario = await createScenario(server);

      expect(
        await findUnexpectedResponses(
          scenario[role].client,
          scenario.property,
          403,
        ),
      ).toEqual([]);
    },
  );

  it("hide another company's property, buildings and units", async () => {
    const { admin } = await createScenario(server);
    const { property } = await createScenario(server);

    expect(await findUnexpectedResponses(admin.client, property, 404)).toEqual(
      [],
    );
  });
});
