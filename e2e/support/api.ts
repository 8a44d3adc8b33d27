import createClient from 'openapi-fetch';

import accounts from '../../server/dev/accounts.json';
import type { Role } from '../../src/domain';
import { readData, type JsonClient } from '../../src/services/apiClient';
import type { Credentials } from '../../src/types/api';
import type { paths } from '../../src/types/openapi.generated';
import { SERVER_URL } from './environment';

/** A role selects the first seeded account that has it. */
export type Account = Role | Credentials;

export function getCredentials(account: Account): Credentials {
  const credentials =
    typeof account === 'string'
      ? accounts.find(({ role }) => role === account)
      : account;
  if (!credentials) {
    throw new Error(`accounts.json has no account with role "${account}"`);
  }
  return { email: credentials.email, password: credentials.password };
}

function createThrowingClient(headers?: Record<string, string>): JsonClient {
  const client = createClient<paths>({ baseUrl: SERVER_URL, headers });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(
          `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
        );
      }
    },
  });
  return client;
}

/** Returns a client of the real server that acts as `account` and throws on a refusal. */
export async function connectApi(account: Account): Promise<JsonClient> {
  const { accessToken } = await readData(
    createThrowingClient().POST('/auth/login', {
      body: getCredentials(account),
    }),
  );
  return createThrowingClient({ authorization: `Bearer ${accessToken}` });
}

/** The server's clock differs from this machine's. */
export async function getServerTime(): Promise<string> {
  return (await readData(createThrowingClient().GET('/health'))).time;
}
