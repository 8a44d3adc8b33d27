import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/database/schema/accounts.ts';
import {
  createAuthorizedClient,
  dumpDatabase,
  refreshSession,
  signIn,
} from '../support/accounts.ts';
import { createCompany, createUser } from '../support/factories.ts';
import { runScheduler, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const ENDED_SESSION = { status: 401, body: { code: 'invalid_token' } };

async function createPorter(deactivatedAt: Date | null = null) {
  const company = await createCompany(server);
  return createUser(server, {
    companyId: company.id,
    role: 'porter',
    email: 'luis@example.com',
    deactivatedAt,
  });
}

async function startSession() {
  const { email } = await createPorter();
  const { accessToken, refreshToken } = (await signIn(server.client, email))
    .body;
  return {
    email,
    refreshToken,
    client: createAuthorizedClient(server, accessToken),
  };
}

describe('POST /auth/login', () => {
  it('returns the user and an access token for them', async () => {
    const porter = await createPorter();

    const { body } = await signIn(server.client, porter.email);

    expect(body.user).toMatchObject({
      id: porter.id,
      role: 'porter',
      company: { name: 'Summit Valet' },
    });
    expect(
      (await createAuthorizedClient(server, body.accessToken).get('/me')).body,
    ).toEqual(body.user);
  });

  it('ignores letter case and spaces in the email', async () => {
    await createPorter();

    expect((await signIn(server.client, ' Luis@Example.com ')).status).toBe(
      200,
    );
  });

  it('refuses a wrong password and an unknown email alike', async () => {
    const porter = await createPorter();

    const wrongPassword = await signIn(server.client, porter.email, 'wrong');
    const unknownEmail = await signIn(server.client, 'nobody@example.com');

    expect(wrongPassword).toMatchObject({
      status: 401,
      body: { code: 'invalid_credentials' },
    });
    expect(unknownEmail).toMatchObject({
      status: 401,
      body: wrongPassword.body,
    });
  });

  it('refuses a deactivated user', async () => {
    const porter = await createPorter(server.clock.now());

    expect((await signIn(server.client, porter.email)).body.code).toBe(
      'account_deactivated',
    );
  });

  it('stores no raw refresh token', async () => {
    const { refreshToken } = await startSession();

    expect(await dumpDatabase(server)).not.toContain(refreshToken);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts a token again an hour after its response was lost', async () => {
    const { refreshToken } = await startSession();
    await refreshSession(server, refreshToken);
    server.clock.advanceTime({ hours: 1 });

    const { body } = await refreshSession(server, refreshToken);

    expect(
      (await createAuthorizedClient(server, body.accessToken).get('/me'))
        .status,
    ).toBe(200);
    expect((await refreshSession(server, body.refreshToken)).status).toBe(200);
  });

  it('refuses a token once its successor is used', async () => {
    const { refreshToken } = await startSession();
    const successor = await refreshSession(server, refreshToken);

    await refreshSession(server, successor.body.refreshToken);

    expect(await refreshSession(server, refreshToken)).toMatchObject(
      ENDED_SESSION,
    );
  });

  it('refuses the token of a lost response once another successor is used', async () => {
    const { refreshToken } = await startSession();
    const lost = await refreshSession(server, refreshToken);
    const received = await refreshSession(server, refreshToken);

    await refreshSession(server, received.body.refreshToken);

    expect(await refreshSession(server, lost.body.refreshToken)).toMatchObject(
      ENDED_SESSION,
    );
  });

  it('keeps the newest token when a delayed request arrives in parallel', async () => {
    const { refreshToken } = await startSession();
    const successor = await refreshSession(server, refreshToken);

    const [newest] = await Promise.all([
      refreshSession(server, successor.body.refreshToken),
      refreshSession(server, refreshToken),
    ]);

    expect(
      (await refreshSession(server, newest.body.refreshToken)).status,
    ).toBe(200);
  });
});

describe('expiry', () => {
  it('refuses an access token after 15 minutes', async () => {
    const { client } = await startSession();

    server.clock.advanceTime({ minutes: 15 });

    expect(await client.get('/me')).toMatchObject(ENDED_SESSION);
  });

  it('ends a session that is unused for 90 days', async () => {
    const { refreshToken } = await startSession();

    server.clock.advanceTime({ days: 91 });

    expect(await refreshSession(server, refreshToken)).toMatchObject(
      ENDED_SESSION,
    );
  });

  it('extends a session with each refresh', async () => {
    const { refreshToken } = await startSession();
    server.clock.advanceTime({ days: 80 });
    const successor = await refreshSession(server, refreshToken);

    server.clock.advanceTime({ days: 80 });

    expect(
      (await refreshSession(server, successor.body.refreshToken)).status,
    ).toBe(200);
  });

  it('deletes expired sessions on schedule', async () => {
    await startSession();
    const sessionCount = await server.database.$count(sessions);
    server.clock.advanceTime({ days: 91 });

    await runScheduler(server);

    expect(await server.database.$count(sessions)).toBe(sessionCount - 1);
  });
});

describe('POST /auth/logout', () => {
  it('invalidates both tokens at once', async () => {
    const { client, refreshToken } = await startSession();

    await server.client.post('/auth/logout', { refreshToken });

    expect(await client.get('/me')).toMatchObject(ENDED_SESSION);
    expect(await refreshSession(server, refreshToken)).toMatchObject(
      ENDED_SESSION,
    );
  });

  it("keeps the user's other sessions", async () => {
    const { client, email } = await startSession();
    const { refreshToken } = (await signIn(server.client, email)).body;

    await server.client.post('/auth/logout', { refreshToken });

    expect((await client.get('/me')).status).toBe(200);
  });

  it('succeeds for a session that has already ended', async () => {
    expect(
      (await server.client.post('/auth/logout', { refreshToken: 'unknown' }))
        .status,
    ).toBe(204);
  });
});
