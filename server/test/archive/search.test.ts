import { describe, expect, it } from 'vitest';
import { createProperty } from '../support/factories.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import { SERVICE_DATE, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Unit 101 is collected on the first date and skipped on the second, whose shift is still open. */
async function createTwoServiceDates() {
  const scenario = await createOpenShift(server);
  await scenario.shift.postPickup('101');
  await scenario.shift.postPickup('102', { lat: null, lng: null });
  await scenario.shift.clockOut();
  server.clock.setTime('2027-01-10T02:30:00Z');
  const nextShift = await openShift(server, {
    ...scenario,
    serviceDate: '2027-01-09',
  });
  await nextShift.postPickup('101', { status: 'skipped' });
  return scenario;
}

describe('GET /archive/units', () => {
  const property = {
    unitNumbersByBuilding: {
      A: ['204', '1204', '2040'],
      B: ['204'],
      C: ['C-204'],
      D: ['204B'],
    },
  };

  it.each(['204', '#204', ' Apt. 204 ', 'unit 204'])(
    "lists every building's 204 for %j",
    async number => {
      const { manager } = await createScenario(server, { property });

      const response = await manager.client.get(
        `/archive/units?number=${encodeURIComponent(number)}`,
      );

      expect(response.body.items).toMatchObject([
        { buildingLabel: 'A', number: '204' },
        { buildingLabel: 'B', number: '204' },
        { buildingLabel: 'C', number: 'C-204' },
        { buildingLabel: 'D', number: '204B' },
      ]);
    },
  );

  it('ignores case and separators', async () => {
    const { admin } = await createScenario(server, { property });

    expect(
      (await admin.client.get('/archive/units?number=c204')).body.items,
    ).toMatchObject([{ number: 'C-204' }]);
  });

  it.each(['', '%25', '-'])('matches nothing for %j', async number => {
    const { admin } = await createScenario(server, { property });

    expect(
      (await admin.client.get(`/archive/units?number=${number}`)).body.items,
    ).toEqual([]);
  });

  it('continues after the cursor', async () => {
    const { admin } = await createScenario(server, { property });
    const path = '/archive/units?number=204&limit=3';
    const firstPage = await admin.client.get(path);

    const response = await admin.client.get(
      `${path}&cursor=${firstPage.body.nextCursor}`,
    );

    expect(response.body).toMatchObject({
      items: [{ number: '204B' }],
      nextCursor: null,
    });
  });

  it.each([
    ['', 'skipped'],
    [`&date=${SERVICE_DATE}`, 'collected'],
  ])('includes the result for the query %j', async (query, expectedStatus) => {
    const { admin } = await createTwoServiceDates();

    const response = await admin.client.get(
      `/archive/units?number=101${query}`,
    );

    expect(response.body.items).toMatchObject([
      { pickup: { status: expectedStatus } },
    ]);
  });

  it("searches only a manager's properties", async () => {
    const scenario = await createScenario(server);
    await createProperty(server, { companyId: scenario.company.id });
    await createScenario(server);

    const response = await scenario.manager.client.get(
      '/archive/units?number=101',
    );

    expect(response.body.items).toMatchObject([
      { propertyId: scenario.property.id },
    ]);
  });
});

describe('GET /archive/results', () => {
  it('pages from the latest date to the earliest, in unit order', async () => {
    const { manager, property } = await createTwoServiceDates();
    const path = `/archive/results?propertyId=${property.id}&limit=4`;

    const firstPage = await manager.client.get(path);
    const secondPage = await manager.client.get(
      `${path}&cursor=${firstPage.body.nextCursor}`,
    );

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
      { serviceDate: '2027-01-09', unitNumber: '101', outcome: 'skipped' },
      { serviceDate: '2027-01-09', unitNumber: '102', outcome: 'pending' },
      { serviceDate: '2027-01-09', unitNumber: '201', outcome: 'pending' },
      { serviceDate: SERVICE_DATE, unitNumber: '101', outcome: 'collected' },
      { serviceDate: SERVICE_DATE, unitNumber: '102', outcome: 'collected' },
      { serviceDate: SERVICE_DATE, unitNumber: '201', outcome: 'not_serviced' },
    ]);
  });

  it.each([
    ['filter=photos', ['101', '102']],
    ['filter=exceptions', ['101']],
    ['filter=flagged', ['102']],
    [`filter=pending&date=${SERVICE_DATE}`, ['201']],
  ])('applies %s', async (query, expectedNumbers) => {
    const { admin, property } = await createTwoServiceDates();

    const response = await admin.client.get(
      `/archive/results?propertyId=${property.id}&${query}`,
    );

    expect(response.body.items).toMatchObject(
      expectedNumbers.map(unitNumber => ({ unitNumber })),
    );
  });

  it('lists one building', async () => {
    const { admin, property } = await createOpenShift(server);

    const response = await admin.client.get(
      `/archive/results?propertyId=${property.id}&buildingId=${property.buildings[1]?.id}`,
    );

    expect(response.body.items).toMatchObject([{ unitNumber: '201' }]);
  });

  it('refuses the flagged filter to a manager', async () => {
    const { manager, property } = await createScenario(server);

    const response = await manager.client.get(
      `/archive/results?propertyId=${property.id}&filter=flagged`,
    );

    expect(response.status).toBe(403);
  });
});
