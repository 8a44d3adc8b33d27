import { describe, expect, it } from 'vitest';
import { defaultPorters } from '../../src/database/schema/schedule.ts';
import { createLinkPath } from '../support/accounts.ts';
import {
  createProperty,
  createUser,
  type TestUser,
} from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import { getProgress } from '../support/progress.ts';
import {
  buildClockIn,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function updateUser(admin: TestUser, user: TestUser, changes: object) {
  return admin.client.patch(`/users/${user.id}`, changes);
}

function createSecondAdmin({ companyId }: TestUser) {
  return createUser(server, { companyId, role: 'admin' });
}

it('renames a user', async () => {
  const { admin, porter } = await createScenario(server);

  await updateUser(admin, porter, { displayName: ' Luis O. ' });

  expect((await porter.client.get('/me')).body).toMatchObject({
    displayName: 'Luis O.',
    role: 'porter',
  });
});

describe('a role change', () => {
  it('applies to the next request of an existing session', async () => {
    const { admin } = await createScenario(server);
    const secondAdmin = await createSecondAdmin(admin);

    await updateUser(admin, secondAdmin, { role: 'porter' });

    expect((await secondAdmin.client.get('/users')).status).toBe(403);
  });

  it("revokes a porter's assignments and route defaults", async () => {
    const { admin, porter } = await createScenario(server);
    expect(
      (await admin.client.get(`/users/${porter.id}`)).body
        .upcomingAssignmentCount,
    ).toBeGreaterThan(0);

    const response = await updateUser(admin, porter, { role: 'admin' });

    expect(response.body.upcomingAssignmentCount).toBe(0);
    expect(await server.database.$count(defaultPorters)).toBe(0);
  });

  it.each(['admin', 'manager'])(
    'accepts the queued shift of a porter who became %s',
    async role => {
      const scenario = await createScenario(server);
      await updateUser(scenario.admin, scenario.porter, { role });

      const shift = await openShift(server, scenario);
      await shift.postPickup('101');

      expect((await shift.clockOut()).body.status).toBe('closed');
      expect((await getProgress(scenario)).collectedCount).toBe(1);
    },
  );

  it('accepts the queued issue of a porter who became manager', async () => {
    const scenario = await createScenario(server);
    await updateUser(scenario.admin, scenario.porter, { role: 'manager' });

    const issueId = await reportIssue(server, scenario);

    expect((await scenario.admin.client.get(`/issues/${issueId}`)).status).toBe(
      200,
    );
  });

  it('does not admit a shift from a user who never was a porter', async () => {
    const scenario = await createScenario(server);
    await updateUser(scenario.admin, scenario.manager, { role: 'admin' });

    expect(
      (
        await scenario.manager.client.post(
          '/shifts',
          await buildClockIn(server, scenario),
        )
      ).status,
    ).toBe(403);
  });

  it("removes a manager's properties", async () => {
    const { admin, manager } = await createScenario(server);

    expect(
      (await updateUser(admin, manager, { role: 'porter' })).body
        .managedProperties,
    ).toEqual([]);
  });

  it('invalidates the links that a former admin holds', async () => {
    const { admin } = await createScenario(server);
    const secondAdmin = await createSecondAdmin(admin);
    const linkPath = await createLinkPath(
      secondAdmin.client,
      `/users/${admin.id}/reset-links`,
    );

    await updateUser(admin, secondAdmin, { role: 'porter' });

    expect((await server.client.get(linkPath)).status).toBe(404);
  });
});

describe.each([
  ['demoted', { role: 'porter' }],
  ['deactivated', { active: false }],
])('the last admin cannot be %s', (_title, changes) => {
  it('by one request', async () => {
    const { admin } = await createScenario(server);

    expect(await updateUser(admin, admin, changes)).toMatchObject({
      status: 409,
      body: { code: 'last_admin' },
    });
    expect((await admin.client.get('/users')).status).toBe(200);
  });

  it('by two parallel requests', async () => {
    const { admin } = await createScenario(server);
    const secondAdmin = await createSecondAdmin(admin);

    const responses = await Promise.all([
      updateUser(admin, secondAdmin, changes),
      updateUser(secondAdmin, admin, changes),
    ]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe("a manager's properties", () => {
  it('are replaced by propertyIds', async () => {
    const { admin, manager, company } = await createScenario(server);
    const { id } = await createProperty(server, { companyId: company.id });

    await updateUser(admin, manager, { propertyIds: [id, id] });

    expect((await manager.client.get('/properties')).body.items).toMatchObject([
      { id },
    ]);
  });

  it("cannot include another company's property", async () => {
    const { admin, manager } = await createScenario(server);
    const { property } = await createScenario(server);

    expect(
      (await updateUser(admin, manager, { propertyIds: [property.id] })).status,
    ).toBe(404);
  });

  it('cannot be given to a porter', async () => {
    const { admin, porter, property } = await createScenario(server);

    expect(
      (await updateUser(admin, porter, { propertyIds: [property.id] })).status,
    ).toBe(400);
  });
});
