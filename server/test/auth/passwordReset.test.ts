import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { hashToken } from '../../src/features/auth/randomTokens.ts';
import {
  createLinkPath,
  dumpDatabase,
  getMailedLinkPath,
  listSortedStatuses,
  NEW_PASSWORD,
  redeemLink,
  signIn,
  submitPageForm,
} from '../support/accounts.ts';
import { createScenario } from '../support/scenarios.ts';
import { runQueuedJobs, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function requestReset(email: string, language?: string) {
  return server.client.post('/auth/forgot-password', { email, language });
}

async function createMailedLink() {
  const scenario = await createScenario(server);
  await requestReset(scenario.porter.email);
  return { ...scenario, linkPath: await getMailedLinkPath(server) };
}

describe('POST /auth/forgot-password', () => {
  it('answers a known and an unknown email alike, and mails only the known one', async () => {
    const { porter } = await createScenario(server);

    const responses = [
      await requestReset(porter.email),
      await requestReset('nobody@example.com'),
    ];
    await runQueuedJobs(server);

    expect(listSortedStatuses(responses)).toEqual([204, 204]);
    expect(server.mailer.sentMails).toMatchObject([{ to: porter.email }]);
  });

  it('sends nothing to a deactivated user', async () => {
    const { admin, porter } = await createScenario(server);
    await admin.client.patch(`/users/${porter.id}`, { active: false });

    await requestReset(porter.email);
    await runQueuedJobs(server);

    expect(server.mailer.sentMails).toEqual([]);
  });

  it('writes the mail in the requested language', async () => {
    const { porter } = await createScenario(server);

    await requestReset(porter.email, 'es');
    await runQueuedJobs(server);

    expect(server.mailer.sentMails).toMatchObject([
      {
        subject: 'Restablece tu contraseña',
        html: expect.stringContaining('<html lang="es"'),
      },
    ]);
  });

  it('throttles the fourth request for an email, even an unknown one', async () => {
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => requestReset('nobody@example.com')),
    );

    expect(listSortedStatuses(responses)).toEqual([204, 204, 204, 429]);
  });

  it('throttles an address after 20 requests', async () => {
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        requestReset(`user${index}@example.com`),
      ),
    );

    expect((await requestReset('another@example.com')).status).toBe(429);
  });
});

describe('the forgot-password page', () => {
  it('mails a working link', async () => {
    const { manager } = await createScenario(server);

    await submitPageForm(server, '/portal/forgot-password', {
      email: manager.email,
    });

    expect(
      (await redeemLink(server, await getMailedLinkPath(server))).body,
    ).toContain('Sign in to the portal');
  });

  it('keeps an invalid email in its field, as text', async () => {
    const response = await submitPageForm(server, '/portal/forgot-password', {
      email: '"><b>',
    });

    expect(response.status).toBe(400);
    expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it.each([
    ['es-MX,es;q=0.9,en;q=0.8', 'es'],
    ['en;q=0.5,es;q=0.9', 'es'],
    ['en-US,es;q=0.9', 'en'],
    ['fr', 'en'],
  ])(
    'answers Accept-Language "%s" in "%s"',
    async (header, expectedLanguage) => {
      const response = await server.client
        .withHeaders({ 'Accept-Language': header })
        .get('/portal/forgot-password');

      expect(response.body).toContain(`<html lang="${expectedLanguage}"`);
    },
  );
});

describe('a reset link', () => {
  it('sets the password after its page was opened', async () => {
    const { porter, linkPath } = await createMailedLink();
    await server.client.get(linkPath);

    await redeemLink(server, linkPath);

    expect(
      (await signIn(server.client, porter.email, NEW_PASSWORD)).status,
    ).toBe(200);
  });

  it('ends every session', async () => {
    const { porter, linkPath } = await createMailedLink();

    await redeemLink(server, linkPath);

    expect((await porter.client.get('/me')).status).toBe(401);
  });

  it('works once, also for parallel requests', async () => {
    const { linkPath } = await createMailedLink();

    const responses = await Promise.all([
      redeemLink(server, linkPath),
      redeemLink(server, linkPath),
    ]);

    expect(listSortedStatuses(responses)).toEqual([200, 404]);
  });

  it('stays valid after two different passwords were entered', async () => {
    const { linkPath } = await createMailedLink();

    const response = await redeemLink(server, linkPath, {
      confirmation: 'another password',
    });

    expect(response.body).toContain('The two passwords don’t match.');
    expect((await redeemLink(server, linkPath)).status).toBe(200);
  });

  it('expires after an hour and offers a new one', async () => {
    const { linkPath } = await createMailedLink();

    server.clock.advanceTime({ hours: 1 });

    expect(await redeemLink(server, linkPath)).toMatchObject({
      status: 404,
      body: expect.stringContaining('Get a new link'),
    });
  });

  it('is stored only as a hash', async () => {
    const token = path.basename((await createMailedLink()).linkPath);

    const dump = await dumpDatabase(server);

    expect(dump).toContain(hashToken(token));
    expect(dump).not.toContain(token);
  });
});

describe('POST /users/:id/reset-links', () => {
  it.each([
    { hours: 23, expectedStatus: 200 },
    { hours: 24, expectedStatus: 404 },
  ])(
    'returns a link that answers $expectedStatus after $hours hours',
    async ({ hours, expectedStatus }) => {
      const { admin, porter } = await createScenario(server);
      const linkPath = await createLinkPath(
        admin.client,
        `/users/${porter.id}/reset-links`,
      );

      server.clock.advanceTime({ hours });

      expect((await server.client.get(linkPath)).status).toBe(expectedStatus);
    },
  );

  it("refuses another company's user", async () => {
    const { admin } = await createScenario(server);
    const { porter } = await createScenario(server);

    expect(
      (await admin.client.post(`/users/${porter.id}/reset-links`)).status,
    ).toBe(404);
  });

  it('refuses a caller who is not an admin', async () => {
    const { admin, manager } = await createScenario(server);

    expect(
      (await manager.client.post(`/users/${admin.id}/reset-links`)).status,
    ).toBe(403);
  });
});
