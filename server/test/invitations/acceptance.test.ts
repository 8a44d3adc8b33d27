import { describe, expect, it } from 'vitest';
import { companies } from '../../src/database/schema/accounts.ts';
import { createCompanyWithInvitation } from '../../src/features/invitations/service.ts';
import {
  createAuthorizedClient,
  createLinkPath,
  getMailedLinkPath,
  listSortedStatuses,
  NEW_PASSWORD,
  redeemLink,
  signIn,
} from '../support/accounts.ts';
import { createCompany, createUser } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createInvitedScenario,
  INVITED_EMAIL,
  postInvitation,
} from './support.ts';

const server = await startTestServer();

async function signInInvitedUser() {
  return (await signIn(server.client, INVITED_EMAIL, NEW_PASSWORD)).body;
}

it('creates the account with the chosen name and password', async () => {
  const { company, linkPath } = await createInvitedScenario(server);
  await server.client.get(linkPath);

  await redeemLink(server, linkPath, { displayName: 'Rosa M. Jiménez' });

  expect((await signInInvitedUser()).user).toMatchObject({
    companyId: company.id,
    displayName: 'Rosa M. Jiménez',
  });
});

it('takes the email and role from the invitation, not from the form', async () => {
  const { linkPath } = await createInvitedScenario(server);

  await redeemLink(server, linkPath, {
    email: 'other@example.com',
    role: 'admin',
  });

  expect((await signInInvitedUser()).user.role).toBe('porter');
});

it('links a manager to the invited properties', async () => {
  const { admin, property } = await createScenario(server);
  await postInvitation(admin, { role: 'manager', propertyIds: [property.id] });

  await redeemLink(server, await getMailedLinkPath(server));

  const client = createAuthorizedClient(
    server,
    (await signInInvitedUser()).accessToken,
  );
  expect((await client.get('/properties')).body.items).toMatchObject([
    { id: property.id },
  ]);
});

it('accepts only one of two links used in parallel', async () => {
  const { admin, invitationPath, linkPath } =
    await createInvitedScenario(server);
  const sharedPath = await createLinkPath(
    admin.client,
    `${invitationPath}/links`,
  );

  const responses = await Promise.all([
    redeemLink(server, linkPath),
    redeemLink(server, sharedPath),
  ]);

  expect(listSortedStatuses(responses)).toEqual([200, 404]);
});

it('explains an expired link', async () => {
  const { linkPath } = await createInvitedScenario(server);

  server.clock.advanceTime({ days: 7 });

  expect(await redeemLink(server, linkPath)).toMatchObject({
    status: 404,
    body: expect.stringContaining('This link no longer works'),
  });
});

it('refuses a short password and keeps the typed name', async () => {
  const { linkPath } = await createInvitedScenario(server);

  const { body } = await redeemLink(server, linkPath, {
    displayName: 'Rosa <J>',
    password: 'short',
    confirmation: 'short',
  });

  expect(body).toContain('Use between 10 and 200 characters.');
  expect(body).toContain('value="Rosa &lt;J&gt;"');
});

it('shows the page in Spanish to a Spanish browser', async () => {
  const { linkPath } = await createInvitedScenario(server);

  expect(
    (
      await server.client
        .withHeaders({ 'Accept-Language': 'es-US' })
        .get(linkPath)
    ).body,
  ).toContain('Únete a Summit Valet');
});

it('leaves an account unchanged that took the email in the meantime', async () => {
  const { linkPath } = await createInvitedScenario(server);
  const otherCompany = await createCompany(server);
  await createUser(server, {
    companyId: otherCompany.id,
    role: 'admin',
    email: INVITED_EMAIL,
  });

  expect((await redeemLink(server, linkPath)).status).toBe(409);
  expect((await signIn(server.client, INVITED_EMAIL)).body.user.companyId).toBe(
    otherCompany.id,
  );
});

describe('a new company', () => {
  const company = { name: 'Lakeside Valet', timezone: 'America/Denver' };

  it('gets its first admin through the returned link', async () => {
    const { url } = await createCompanyWithInvitation(server, company, {
      email: INVITED_EMAIL,
      displayName: 'Rosa',
    });

    await redeemLink(server, new URL(url).pathname);

    expect((await signInInvitedUser()).user).toMatchObject({
      role: 'admin',
      company,
    });
  });

  it("is not created when the admin's email is in use", async () => {
    const { email, displayName } = (await createScenario(server)).admin;

    await expect(
      createCompanyWithInvitation(server, company, { email, displayName }),
    ).rejects.toMatchObject({ code: 'email_in_use' });
    expect(await server.database.$count(companies)).toBe(1);
  });
});
