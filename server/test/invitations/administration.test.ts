import path from 'node:path';
import { expect, it } from 'vitest';
import { hashToken } from '../../src/features/auth/randomTokens.ts';
import {
  createLinkPath,
  dumpDatabase,
  getMailedLinkPath,
  listSortedStatuses,
  redeemLink,
} from '../support/accounts.ts';
import { createScenario } from '../support/scenarios.ts';
import {
  retryFailedJobs,
  runQueuedJobs,
  startTestServer,
} from '../support/testServer.ts';
import {
  createInvitedScenario,
  INVITED_EMAIL,
  postInvitation,
} from './support.ts';

const server = await startTestServer();

it.each([
  ['en', 'You’re invited to join Summit Valet'],
  ['es', 'Te invitaron a unirte a Summit Valet'],
])('mails an invitation in "%s"', async (language, subject) => {
  await createInvitedScenario(server, { language });

  expect(server.mailer.sentMails).toMatchObject([
    { to: INVITED_EMAIL, senderName: 'Summit Valet', subject },
  ]);
});

it('declares the language of a Spanish invitation in its HTML', async () => {
  await createInvitedScenario(server, { language: 'es' });

  expect(server.mailer.sentMails[0]?.html).toContain('<html lang="es"');
});

it('retries the mail after an outage', async () => {
  const { admin } = await createScenario(server);
  server.mailer.isAvailable = false;
  await postInvitation(admin);
  await runQueuedJobs(server);

  server.mailer.isAvailable = true;
  await retryFailedJobs(server);

  expect(
    (await redeemLink(server, await getMailedLinkPath(server))).status,
  ).toBe(200);
});

it('stores mailed and shared tokens only as hashes', async () => {
  const { admin, invitationPath, linkPath } =
    await createInvitedScenario(server);
  const sharedPath = await createLinkPath(
    admin.client,
    `${invitationPath}/links`,
  );

  const dump = await dumpDatabase(server);

  for (const token of [path.basename(linkPath), path.basename(sharedPath)]) {
    expect(dump).toContain(hashToken(token));
    expect(dump).not.toContain(token);
  }
});

it('keeps the token out of the queued job', async () => {
  await postInvitation((await createScenario(server)).admin);

  const dump = await dumpDatabase(server);

  expect(dump).not.toContain(path.basename(await getMailedLinkPath(server)));
});

it('lists an invitation as expired after 7 days', async () => {
  const { admin } = await createInvitedScenario(server);

  server.clock.advanceTime({ days: 7 });

  expect((await admin.client.get('/invitations')).body.items).toMatchObject([
    { email: INVITED_EMAIL, isExpired: true },
  ]);
});

it('resends an expired invitation without restoring its old link', async () => {
  const { admin, invitationPath, linkPath } =
    await createInvitedScenario(server);
  server.clock.advanceTime({ days: 8 });

  await admin.client.post(`${invitationPath}/resend`);

  expect(
    (await server.client.get(await getMailedLinkPath(server))).status,
  ).toBe(200);
  expect((await server.client.get(linkPath)).status).toBe(404);
});

it('keeps the mailed link valid when a link is shared', async () => {
  const { admin, invitationPath, linkPath } =
    await createInvitedScenario(server);

  await createLinkPath(admin.client, `${invitationPath}/links`);

  expect((await server.client.get(linkPath)).status).toBe(200);
});

it('revokes an invitation with its links', async () => {
  const { admin, invitationPath, linkPath } =
    await createInvitedScenario(server);

  await admin.client.delete(invitationPath);

  expect((await redeemLink(server, linkPath)).status).toBe(404);
  expect((await admin.client.get('/invitations')).body.items).toEqual([]);
});

it('sends no mail for an invitation that is revoked first', async () => {
  const { admin } = await createScenario(server);
  const { body } = await postInvitation(admin);

  await admin.client.delete(`/invitations/${body.id}`);
  await runQueuedJobs(server);

  expect(server.mailer.sentMails).toEqual([]);
});

it('replaces an earlier invitation for the same email', async () => {
  const { admin, linkPath } = await createInvitedScenario(server);

  await postInvitation(admin, { role: 'admin' });

  expect((await admin.client.get('/invitations')).body.items).toMatchObject([
    { role: 'admin' },
  ]);
  expect((await server.client.get(linkPath)).status).toBe(404);
});

it('refuses the email of an existing user, in any letter case', async () => {
  const { admin, porter } = await createScenario(server);

  expect(
    (await postInvitation(admin, { email: porter.email.toUpperCase() })).body
      .code,
  ).toBe('email_in_use');
});

it("refuses another company's property", async () => {
  const { admin } = await createScenario(server);
  const { property } = await createScenario(server);

  expect(
    (
      await postInvitation(admin, {
        role: 'manager',
        propertyIds: [property.id],
      })
    ).status,
  ).toBe(404);
});

it("hides another company's invitation", async () => {
  const { invitationPath } = await createInvitedScenario(server);
  const { client } = (await createScenario(server)).admin;

  const responses = await Promise.all([
    client.post(`${invitationPath}/links`),
    client.post(`${invitationPath}/resend`),
    client.delete(invitationPath),
  ]);

  expect(listSortedStatuses(responses)).toEqual([404, 404, 404]);
  expect((await client.get('/invitations')).body.items).toEqual([]);
});

it.each(['porter', 'manager'] as const)('refuses a %s', async role => {
  expect(
    (await postInvitation((await createScenario(server))[role])).status,
  ).toBe(403);
});
