import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/accounts.ts';
import { properties } from '../../src/database/schema/properties.ts';
import { assignments } from '../../src/database/schema/schedule.ts';
import { createProperty } from '../support/factories.ts';
import { buildIssue } from '../support/issues.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createScenario } from '../support/scenarios.ts';
import {
  SERVICE_DATE,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function postIssue(
  scenario: Parameters<typeof buildIssue>[1],
  overrides?: Parameters<typeof buildIssue>[2],
) {
  const body = await buildIssue(server, scenario, overrides);
  return scenario.porter.client.post('/issues', body);
}

describe('POST /issues', () => {
  it('stores an open issue with its unit and reporter', async () => {
    const scenario = await createScenario(server);

    const response = await postIssue(scenario, {
      unitId: scenario.property.getUnitId('201'),
      category: 'leaking',
      note: ' Leaked onto the stairs. ',
    });

    expect(response.body).toMatchObject({
      status: 'open',
      category: 'leaking',
      note: 'Leaked onto the stairs.',
      unit: { buildingLabel: '2', number: '201' },
      reporterName: 'Luis Ortega',
      serviceDate: SERVICE_DATE,
      createdAt: START_TIME,
    });
  });

  it.each([
    ['1 AM, after the window', '2027-01-09T07:00:00Z', '2027-01-08'],
    ['6 PM, before the window', '2027-01-10T00:00:00Z', '2027-01-09'],
  ])('dates a report at %s', async (_, time, serviceDate) => {
    const scenario = await createScenario(server);
    server.clock.setTime(time);

    expect((await postIssue(scenario)).body).toMatchObject({ serviceDate });
  });

  it('corrects createdAt by the skew of the device clock', async () => {
    const scenario = await createScenario(server);
    const body = await buildIssue(server, scenario, {
      createdAt: '2027-01-09T05:20:00Z',
    });

    const response = await scenario.porter.client
      .withHeaders({ 'X-Device-Time': '2027-01-09T05:30:00Z' })
      .post('/issues', body);

    expect(response.body.createdAt).toBe('2027-01-09T02:20:00.000Z');
  });

  it('accepts a report that arrives after reassignment and archiving', async () => {
    const scenario = await createScenario(server);
    server.clock.advanceTime({ days: 10 });
    await server.database
      .update(assignments)
      .set({ revokedAt: server.clock.now() });
    await server.database
      .update(properties)
      .set({ archivedAt: server.clock.now() });

    const response = await postIssue(scenario, { createdAt: START_TIME });

    expect(response).toMatchObject({
      status: 200,
      body: { serviceDate: SERVICE_DATE },
    });
  });

  it.each([
    ['accepts', 'before', '2027-01-09T02:29:00Z', 200],
    ['refuses', 'after', '2027-01-09T02:31:00Z', 403],
  ])(
    "%s a report from %s the porter's deactivation",
    async (_, __, createdAt, status) => {
      const scenario = await createScenario(server);
      await server.database
        .update(users)
        .set({ deactivatedAt: server.clock.now() })
        .where(eq(users.id, scenario.porter.id));
      server.clock.advanceTime({ hours: 1 });

      expect(await postIssue(scenario, { createdAt })).toMatchObject({
        status,
      });
    },
  );

  it.each([
    ['no photo', { photoKeys: [] }, 'photoKeys'],
    [
      'six photos',
      { photoKeys: Array.from({ length: 6 }, () => randomUUID()) },
      'photoKeys',
    ],
    ['a note of 501 characters', { note: 'x'.repeat(501) }, 'note'],
    [
      'a category of another type',
      { category: 'mattress' as const },
      'category',
    ],
  ])('refuses %s', async (_, overrides, fieldName) => {
    const response = await postIssue(await createScenario(server), overrides);

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(fieldName),
    });
  });

  it('refuses a property where the porter never had an assignment', async () => {
    const { porter, company } = await createScenario(server);
    const property = await createProperty(server, {
      companyId: company.id,
      name: 'Harbor Point',
    });

    expect(await postIssue({ porter, property })).toMatchObject({
      status: 403,
    });
  });

  it("refuses another company's property", async () => {
    const { porter } = await createScenario(server);
    const { property } = await createScenario(server);

    expect(await postIssue({ porter, property })).toMatchObject({
      status: 404,
    });
  });

  it("refuses another property's unit", async () => {
    const unitId = (await createScenario(server)).property.getUnitId('101');

    expect(
      await postIssue(await createScenario(server), { unitId }),
    ).toMatchObject({ status: 404 });
  });

  it("refuses another user's photo", async () => {
    const scenario = await createScenario(server);
    const photoKeys = [await uploadPhoto(scenario.admin.client)];

    expect((await postIssue(scenario, { photoKeys })).body.code).toBe(
      'photo_not_found',
    );
  });

  it("refuses the id of another porter's issue", async () => {
    const { id } = (await postIssue(await createScenario(server))).body;

    expect(
      (await postIssue(await createScenario(server), { id })).body.code,
    ).toBe('id_conflict');
  });
});
