import { expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createPeople() {
  const scenario = await createScenario(server);
  await createUser(server, {
    companyId: scenario.company.id,
    role: 'porter',
    displayName: 'josé Núñez',
    email: 'night_crew@example.com',
    deactivatedAt: server.clock.now(),
  });
  return scenario;
}

async function listNames(admin: TestUser, query = ''): Promise<string[]> {
  const { body } = await admin.client.get(`/users?${query}`);
  return body.items.map((user: TestUser) => user.displayName);
}

it("lists only the company's users, by name", async () => {
  const { admin } = await createPeople();
  await createScenario(server);

  expect(await listNames(admin)).toEqual([
    'Alex Rivera',
    'josé Núñez',
    'Luis Ortega',
    'Morgan Lee',
  ]);
});

it.each([
  ['role=porter', ['josé Núñez', 'Luis Ortega']],
  ['role=porter&active=true', ['Luis Ortega']],
  ['active=false', ['josé Núñez']],
  ['search=NUNEZ', ['josé Núñez']],
  ['search=_', ['josé Núñez']],
  ['search=%25', []],
])('filters by %s', async (query, expectedNames) => {
  const { admin } = await createPeople();

  expect(await listNames(admin, query)).toEqual(expectedNames);
});

it('continues after a cursor', async () => {
  const { admin } = await createPeople();
  const { nextCursor } = (await admin.client.get('/users?limit=2')).body;

  expect(await listNames(admin, `cursor=${nextCursor}`)).toEqual([
    'Luis Ortega',
    'Morgan Lee',
  ]);
});

it("returns a manager's properties and no password hash", async () => {
  const { admin, manager, property } = await createScenario(server);

  expect((await admin.client.get(`/users/${manager.id}`)).body).toEqual({
    id: manager.id,
    email: manager.email,
    displayName: 'Morgan Lee',
    role: 'manager',
    active: true,
    deactivatedAt: null,
    managedProperties: [{ id: property.id, name: 'Alder Creek' }],
    upcomingAssignmentCount: 0,
  });
});

it("hides another company's user", async () => {
  const { admin } = await createScenario(server);
  const { porter } = await createScenario(server);

  expect((await admin.client.get(`/users/${porter.id}`)).status).toBe(404);
  expect(
    (await admin.client.patch(`/users/${porter.id}`, { active: false })).status,
  ).toBe(404);
});

it.each(['porter', 'manager'] as const)('refuses a %s', async role => {
  const { client, id } = (await createScenario(server))[role];

  expect((await client.get('/users')).status).toBe(403);
  expect((await client.patch(`/users/${id}`, { role: 'admin' })).status).toBe(
    403,
  );
});
