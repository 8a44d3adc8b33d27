import { assert } from 'vitest';
import { PASSWORD } from './factories.ts';
import type { TestClient, TestResponse } from './testClient.ts';
import { runQueuedJobs, type TestServer } from './testServer.ts';

export const NEW_PASSWORD = 'a new long password';

export function signIn(
  client: TestClient,
  email: string,
  password: string = PASSWORD,
): Promise<TestResponse> {
  return client.post('/auth/login', { email, password });
}

export function refreshSession(
  server: TestServer,
  refreshToken: string,
): Promise<TestResponse> {
  return server.client.post('/auth/refresh', { refreshToken });
}

export function createAuthorizedClient(
  server: TestServer,
  accessToken: string,
): TestClient {
  return server.client.withHeaders({ Authorization: `Bearer ${accessToken}` });
}

/** Sends the queued mails and returns the path of the link in the last one. */
export async function getMailedLinkPath(server: TestServer): Promise<string> {
  await runQueuedJobs(server);
  const link = server.mailer.sentMails.at(-1)?.text.match(/http\S+/)?.[0];
  assert(link, 'no mail with a link was sent');
  return new URL(link).pathname;
}

/** Posts to a route that creates a single-use link, and returns the link's path. */
export async function createLinkPath(
  client: TestClient,
  routePath: string,
): Promise<string> {
  return new URL((await client.post(routePath)).body.url).pathname;
}

export function submitPageForm(
  server: TestServer,
  pagePath: string,
  fields: Record<string, string>,
): Promise<TestResponse> {
  return server.client
    .withHeaders({ Origin: server.url })
    .post(pagePath, new URLSearchParams(fields));
}

/** Submits the page of an invitation or reset link with `NEW_PASSWORD`. */
export function redeemLink(
  server: TestServer,
  linkPath: string,
  overrides: Record<string, string> = {},
): Promise<TestResponse> {
  return submitPageForm(server, linkPath, {
    displayName: 'Rosa Jiménez',
    password: NEW_PASSWORD,
    confirmation: NEW_PASSWORD,
    ...overrides,
  });
}

export function listSortedStatuses(responses: TestResponse[]): number[] {
  return responses.map(response => response.status).sort();
}

/** Returns the content of every table, those of the job queue included. */
export async function dumpDatabase({ database }: TestServer): Promise<string> {
  const { rows } = await database.execute(`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')
    from pg_tables where schemaname in ('public', 'graphile_worker')
  `);
  return JSON.stringify(rows);
}
