import { expect, it } from 'vitest';
import { NEW_PASSWORD, refreshSession, signIn } from '../support/accounts.ts';
import { PASSWORD, type TestUser } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function changePassword(user: TestUser, overrides = {}) {
  return user.client.put('/me/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
    ...overrides,
  });
}

it('replaces the password', async () => {
  const { porter } = await createScenario(server);

  await changePassword(porter);

  expect((await signIn(server.client, porter.email, NEW_PASSWORD)).status).toBe(
    200,
  );
  expect((await signIn(server.client, porter.email, PASSWORD)).status).toBe(
    401,
  );
});

it('ends every session except the current one', async () => {
  const { porter } = await createScenario(server);
  const otherSession = (await signIn(server.client, porter.email)).body;

  await changePassword(porter);

  expect((await refreshSession(server, otherSession.refreshToken)).status).toBe(
    401,
  );
  expect((await porter.client.get('/me')).status).toBe(200);
});

it('refuses a wrong current password without a 401, which would sign the app out', async () => {
  const { porter } = await createScenario(server);

  expect(
    await changePassword(porter, { currentPassword: 'wrong' }),
  ).toMatchObject({ status: 422, body: { code: 'incorrect_password' } });
});

it('refuses a new password of under 10 characters', async () => {
  const { porter } = await createScenario(server);

  expect(
    (await changePassword(porter, { newPassword: '123456789' })).status,
  ).toBe(400);
});

it('throttles after 10 wrong current passwords', async () => {
  const { porter } = await createScenario(server);
  await Promise.all(
    Array.from({ length: 10 }, () =>
      changePassword(porter, { currentPassword: 'wrong' }),
    ),
  );

  expect((await changePassword(porter)).status).toBe(429);
});
