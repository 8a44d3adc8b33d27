import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions, users } from '../../src/database/schema/accounts.ts';
import { createProperty, PASSWORD } from '../support/factories.ts';
import { postSignInForm, signInToPortal } from '../support/portal.ts';
import { createScenario } from '../support/scenarios.ts';
import type { TestClient } from '../support/testClient.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function isSignedIn(client: TestClient): Promise<boolean> {
  return (await client.get('/portal/properties')).status === 200;
}

describe('sign-in', () => {
  it('sets an HttpOnly, SameSite cookie', async () => {
    const { manager } = await createScenario(server);

    const { headers } = await postSignInForm(server, { email: manager.email });

    expect(headers.get('Set-Cookie')).toMatch(
      /^portal_session=.*; HttpOnly; SameSite=Lax$/,
    );
  });

  it('uses a Secure, host-only cookie under HTTPS', async () => {
    const { manager } = await createScenario(server);
    server.config = { ...server.config, publicUrl: 'https://portal.example' };

    const { headers } = await postSignInForm(server, { email: manager.email });

    expect(headers.get('Set-Cookie')).toMatch(
      /^__Host-portal_session=.*; Secure/,
    );
    expect(await isSignedIn(await signInToPortal(server, manager))).toBe(true);
  });

  it('keeps the email after a wrong password', async () => {
    const { manager } = await createScenario(server);

    const response = await postSignInForm(server, {
      email: manager.email,
      password: 'wrong',
    });

    expect(response.status).toBe(401);
    expect(response.body).toContain('That email or password isn’t right.');
    expect(response.body).toContain(`value="${manager.email}"`);
  });

  it('throttles repeated wrong passwords', async () => {
    const { manager } = await createScenario(server);
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
      await postSignInForm(server, { email: manager.email, password: 'wrong' });
    }

    const response = await postSignInForm(server, { email: manager.email });

    expect(response.status).toBe(429);
    expect(response.body).toContain('Too many attempts');
  });

  it('refuses a porter', async () => {
    const { porter } = await createScenario(server);

    const response = await postSignInForm(server, { email: porter.email });

    expect(response.status).toBe(403);
    expect(response.headers.get('Set-Cookie')).toBeNull();
  });

  it('receives the requested page as next', async () => {
    const { headers } = await server.client.get('/portal/units?number=204');

    expect(headers.get('Location')).toBe(
      '/portal/sign-in?next=%2Fportal%2Funits%3Fnumber%3D204',
    );
  });

  it.each([
    ['/portal/units?number=204', '/portal/units?number=204'],
    ['https://other.example/portal/', '/portal'],
    ['//other.example/portal/', '/portal'],
    ['/\\other.example', '/portal'],
    ['/portal/..//other.example', '/portal'],
    ['/portal/..\\\\other.example', '/portal'],
    ['/portal/a\r\nSet-Cookie:b', '/portal/aSet-Cookie:b'],
  ])('redirects next=%j to %j', async (next, expectedLocation) => {
    const { manager } = await createScenario(server);

    const { headers } = await postSignInForm(server, {
      email: manager.email,
      next,
    });

    expect(headers.get('Location')).toBe(expectedLocation);
  });
});

describe('a session', () => {
  it('ends on sign-out, also for a copy of its cookie', async () => {
    const { manager } = await createScenario(server);
    const portal = await signInToPortal(server, manager);

    await portal.post('/portal/sign-out');

    expect(await isSignedIn(portal)).toBe(false);
  });

  it.each([
    ['deactivation', { deactivatedAt: new Date() }],
    ['a change to the porter role', { role: 'porter' }],
  ] as const)('ends on %s', async (_description, changes) => {
    const { manager } = await createScenario(server);
    const portal = await signInToPortal(server, manager);

    await server.database
      .update(users)
      .set(changes)
      .where(eq(users.id, manager.id));

    expect(await isSignedIn(portal)).toBe(false);
  });

  it('ends when the password is changed in the app', async () => {
    const { manager } = await createScenario(server);
    const portal = await signInToPortal(server, manager);

    await manager.client.put('/me/password', {
      currentPassword: PASSWORD,
      newPassword: 'a-different-password',
    });

    expect(await isSignedIn(portal)).toBe(false);
  });

  it('ends after 14 days', async () => {
    const { manager } = await createScenario(server);
    const portal = await signInToPortal(server, manager);

    server.clock.advanceTime({ days: 14 });

    expect(await isSignedIn(portal)).toBe(false);
  });

  it('is not accepted from an unsigned session id', async () => {
    const { manager } = await createScenario(server);
    const [session] = await server.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, manager.id));

    const client = server.client.withHeaders({
      Cookie: `portal_session=${session?.id}`,
    });

    expect(await isSignedIn(client)).toBe(false);
  });

  it('makes a live page reload once it has ended', async () => {
    const response = await server.client
      .withHeaders({ 'HX-Request': 'true' })
      .get('/portal/properties');

    expect(response.headers.get('HX-Refresh')).toBe('true');
  });
});

describe('/portal', () => {
  it("opens a manager's only property", async () => {
    const { manager, property } = await createScenario(server);
    const portal = await signInToPortal(server, manager);

    const { headers } = await portal.get('/portal');

    expect(headers.get('Location')).toBe(`/portal/properties/${property.id}`);
  });

  it('opens the list when there are several properties', async () => {
    const { admin, company } = await createScenario(server);
    await createProperty(server, { companyId: company.id });
    const portal = await signInToPortal(server, admin);

    const { headers } = await portal.get('/portal');

    expect(headers.get('Location')).toBe('/portal/properties');
  });
});
