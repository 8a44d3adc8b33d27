import { describe, expect, it } from 'vitest';
import type {
  Building,
  BuildingUnit,
} from '../../src/features/units/schemas.ts';
import type { ServiceRouteOptions } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Building "1" has units 101 and 102; building "2" has unit 201. */
async function createEditor(route?: ServiceRouteOptions) {
  const { admin, porter, property } = await createScenario(server, { route });
  const { client } = admin;
  const propertyPath = `/properties/${property.id}`;
  const buildingPath = `/buildings/${property.buildings[0]?.id}`;
  return {
    client,
    porter,
    property,
    propertyPath,
    buildingPath,
    unitPath: `/units/${property.getUnitId('101')}`,
    addBuilding: (label: string) =>
      client.post(`${propertyPath}/buildings`, { label, unitNumbers: ['7'] }),
    addUnits: (unitNumbers: string[]) =>
      client.post(`${buildingPath}/units`, { unitNumbers }),
    async listLabels(): Promise<string[]> {
      const { body } = await client.get(`${propertyPath}/buildings`);
      return body.items.map((building: Building) => building.label);
    },
    async listUnitNumbers(): Promise<string[]> {
      const { body } = await client.get(buildingPath);
      return body.units.map((unit: BuildingUnit) => unit.number);
    },
  };
}

describe('buildings', () => {
  it('are added in natural order', async () => {
    const { addBuilding, listLabels } = await createEditor();

    await addBuilding('10');
    await addBuilding('3');

    expect(await listLabels()).toEqual(['1', '2', '3', '10']);
  });

  it('can be reordered', async () => {
    const { client, property, propertyPath, listLabels } = await createEditor();

    await client.put(`${propertyPath}/building-order`, {
      ids: [property.buildings[1]?.id],
    });

    expect(await listLabels()).toEqual(['2', '1']);
  });

  it('cannot share a label, in any letter case', async () => {
    const { client, buildingPath, addBuilding } = await createEditor();
    await addBuilding('Annex');

    const addition = await addBuilding('ANNEX');
    const renaming = await client.patch(buildingPath, { label: 'annex' });

    expect(addition.body.code).toBe('building_label_in_use');
    expect(renaming.body.code).toBe('building_label_in_use');
  });

  it('join the end of a route that covered every building', async () => {
    const { porter, addBuilding } = await createEditor({
      windowStart: '22:00',
    });

    await addBuilding('0');

    const { body } = await porter.client.get('/assignments');
    expect(body.items[0].buildings).toMatchObject([
      { label: '1' },
      { label: '2' },
      { label: '0' },
    ]);
  });

  it('are reported as unrouted when no route covered every building', async () => {
    const { client, propertyPath, addBuilding } = await createEditor({
      buildingOrder: [],
    });

    const { body } = await addBuilding('3');

    expect(body.isRouted).toBe(false);
    expect(
      (await client.get(`/setup${propertyPath}`)).body.unroutedBuildingCount,
    ).toBe(3);
  });
});

describe('units', () => {
  it('are added once each, in natural order', async () => {
    const { addUnits, listUnitNumbers } = await createEditor();

    const { body } = await addUnits(['1001', '101', '101A', '101a', '99']);

    expect(body.addedUnitCount).toBe(3);
    expect(await listUnitNumbers()).toEqual([
      '99',
      '101',
      '101A',
      '102',
      '1001',
    ]);
  });

  it('are added after an adjusted sort order', async () => {
    const { client, property, buildingPath, addUnits, listUnitNumbers } =
      await createEditor();
    await client.put(`${buildingPath}/unit-order`, {
      ids: [property.getUnitId('102')],
    });

    await addUnits(['99']);

    expect(await listUnitNumbers()).toEqual(['102', '101', '99']);
  });

  it("cannot be ordered with another building's unit", async () => {
    const { client, property, buildingPath } = await createEditor();

    const response = await client.put(`${buildingPath}/unit-order`, {
      ids: [property.getUnitId('201')],
    });

    expect(response.status).toBe(404);
  });

  it('can be renamed', async () => {
    const { client, unitPath, listUnitNumbers } = await createEditor();

    await client.patch(unitPath, { number: '101A' });

    expect(await listUnitNumbers()).toEqual(['101A', '102']);
  });

  it('cannot take the number of a unit in the same building', async () => {
    const { client, unitPath } = await createEditor();

    const { body } = await client.patch(unitPath, { number: '102' });

    expect(body.code).toBe('unit_number_in_use');
  });

  it('stay deactivated when they are added again', async () => {
    const { client, buildingPath, unitPath, addUnits } = await createEditor();
    await client.patch(unitPath, { active: false });

    await addUnits(['101']);

    expect((await client.get(buildingPath)).body.unitCount).toBe(1);
  });
});

describe.each([
  ['a building', 'buildingPath', 1],
  ['a unit', 'unitPath', 2],
] as const)('deleting %s', (_description, pathName, remainingUnitCount) => {
  it('succeeds while the property has no history', async () => {
    const editor = await createEditor({ serviceDays: [1] });

    await editor.client.delete(editor[pathName]);

    const { body } = await editor.client.get(`/setup${editor.propertyPath}`);
    expect(body.unitCount).toBe(remainingUnitCount);
  });

  it('is refused once a porter could have it offline', async () => {
    const editor = await createEditor({ windowStart: '22:00' });

    const { body } = await editor.client.delete(editor[pathName]);

    expect(body.code).toBe('property_has_history');
  });
});
