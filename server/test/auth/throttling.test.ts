import { afterEach, describe, expect, it, vi } from 'vitest';
import { rateLimitCounters } from '../../src/database/schema/accounts.ts';
import { signIn } from '../support/accounts.ts';
import { createCompany, createUser } from '../support/factories.ts';
import { runScheduler, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const EMAIL = 'luis@example.com';
const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = 15 * 60_000;

afterEach(() => void vi.useRealTimers());

function getForwardedClient(forwardedFor: string) {
  return server.client.withHeaders({ 'X-Forwarded-For': forwardedFor });
}

async function createPorter(email = EMAIL) {
  const company = await createCompany(server);
  return createUser(server, { companyId: company.id, role: 'porter', email });
}

function failSignIns(client = server.client, attemptCount = MAX_FAILURE_COUNT) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => signIn(client, EMAIL, 'wrong')),
  );
}

describe('sign-in throttling', () => {
  it('refuses even the right password after 10 failures, with Retry-After', async () => {
    await createPorter();
    vi.setSystemTime(Date.now());
    await failSignIns();

    const response = await signIn(server.client, EMAIL);

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
    });
    expect(response.headers.get('Retry-After')).toBe('900');
  });

  it('answers only 10 of many parallel failures', async () => {
    const responses = await failSignIns(server.client, 15);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(
      MAX_FAILURE_COUNT,
    );
  });

  it('admits the user again after 15 minutes', async () => {
    await createPorter();
    await failSignIns();

    vi.setSystemTime(Date.now() + WINDOW_MS);

    expect((await signIn(server.client, EMAIL)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    await createPorter();
    await failSignIns(server.client, MAX_FAILURE_COUNT - 1);
    await signIn(server.client, EMAIL);

    expect((await signIn(server.client, EMAIL)).status).toBe(200);
  });

  it('admits a teammate at the same address', async () => {
    const teammate = await createPorter('dana@example.com');
    await failSignIns();

    expect((await signIn(server.client, teammate.email)).status).toBe(200);
  });

  it('refuses an address after 100 failures across accounts', async () => {
    await signIn(server.client, 'first@example.com');
    await server.database.update(rateLimitCounters).set({ points: 100 });

    expect((await signIn(server.client, 'second@example.com')).status).toBe(
      429,
    );
  });

  it('deletes expired counters on schedule', async () => {
    await failSignIns(server.client, 1);
    vi.setSystemTime(Date.now() + 2 * WINDOW_MS);

    await runScheduler(server);

    expect(await server.database.$count(rateLimitCounters)).toBe(0);
  });
});

describe('client address', () => {
  it('ignores X-Forwarded-For by default', async () => {
    await failSignIns(getForwardedClient('192.0.2.1'));

    expect((await signIn(getForwardedClient('192.0.2.2'), EMAIL)).status).toBe(
      429,
    );
  });

  it.each([
    ['admits the user from another address', 1, '192.0.2.1', '192.0.2.2', 200],
    [
      'ignores entries that the caller added',
      1,
      '192.0.2.8, 192.0.2.1',
      '192.0.2.9, 192.0.2.1',
      429,
    ],
    [
      'skips the address of a second proxy',
      2,
      '192.0.2.1, 198.51.100.1',
      '192.0.2.2, 198.51.100.1',
      200,
    ],
    ['ignores the port', 1, '192.0.2.1:4711', '192.0.2.1', 429],
    [
      'counts an IPv6 /64 network as one caller',
      1,
      '2001:db8::1',
      '2001:db8::2',
      429,
    ],
    ['separates IPv6 networks', 1, '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    [
      'separates IPv4-mapped addresses',
      1,
      '::ffff:192.0.2.1',
      '::ffff:192.0.2.2',
      200,
    ],
  ])(
    '%s behind trusted proxies',
    async (
      _title,
      trustedProxyCount,
      failingHeader,
      nextHeader,
      expectedStatus,
    ) => {
      server.config = { ...server.config, trustedProxyCount };
      await createPorter();
      await failSignIns(getForwardedClient(failingHeader));

      expect((await signIn(getForwardedClient(nextHeader), EMAIL)).status).toBe(
        expectedStatus,
      );
    },
  );
});
