import { expect } from 'vitest';
import { PASSWORD, type TestUser } from './factories.ts';
import type { TestClient, TestResponse } from './testClient.ts';
import type { TestServer } from './testServer.ts';

/** Posts the sign-in form as a browser does. */
export function postSignInForm(
  server: TestServer,
  fields: Record<string, string>,
): Promise<TestResponse> {
  return server.client
    .withHeaders({ Origin: server.config.publicUrl })
    .post(
      '/portal/sign-in',
      new URLSearchParams({ password: PASSWORD, ...fields }),
    );
}

/** Returns a client that sends the portal's session cookie of `user`. */
export async function signInToPortal(
  server: TestServer,
  user: TestUser,
): Promise<TestClient> {
  const response = await postSignInForm(server, { email: user.email });
  expect(response.status).toBe(303);
  const [cookie = ''] = response.headers.get('Set-Cookie')?.split(';') ?? [];
  return server.client.withHeaders({
    Cookie: cookie,
    Origin: server.config.publicUrl,
  });
}

/** Returns the text of a page, with single spaces in place of its tags. */
export async function getPageText(
  client: TestClient,
  path: string,
): Promise<string> {
  const response = await client.get(path);
  expect(response.status).toBe(200);
  return response.body.replace(/(\s*<[^>]*>\s*)+/g, ' ');
}
