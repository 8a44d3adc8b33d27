import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { NEW_PASSWORD } from '../support/accounts.ts';
import { PASSWORD } from '../support/factories.ts';
import { createFakes, runQueuedJobs } from '../support/testServer.ts';
import { createAccessFixture } from './support/fixture.ts';
import { sendRouteRequest } from './support/routeRequest.ts';
import { RESIDENT_PHONE } from './support/tenant.ts';

const { server, tenant, routeCases, callRoute, restoreSnapshot } =
  await createAccessFixture();

/** The length of 32 bytes in base64url, as in every token and signature. */
const TOKEN_PATTERN = /[\w-]{43}/;

const SECRETS = [
  PASSWORD,
  NEW_PASSWORD,
  '$argon2',
  RESIDENT_PHONE.slice('+1'.length),
  tenant.property.qrToken,
];

const TABLES_WITH_SECRETS = [
  'users',
  'refresh_tokens',
  'password_reset_tokens',
  'invitation_tokens',
  'resident_contacts',
  'sms_messages',
];

/** The routes whose jobs handle a token or a phone number. */
const JOB_ROUTE_PATTERN =
  /^POST \/(auth\/forgot-password|invitations|sms\/inbound)$/;

let logLines: string[];

beforeEach(async () => {
  logLines = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  Object.assign(server, createFakes(), { logger });
  await restoreSnapshot();
});

/** `expectedText` shows that the test produced the kind of log line that it is about. */
function expectLogWithoutSecrets(expectedText: string): void {
  expect(logLines.join()).toContain(expectedText);
  expect(
    logLines.filter(
      line =>
        TOKEN_PATTERN.test(line) ||
        SECRETS.some(secret => line.includes(secret)),
    ),
  ).toEqual([]);
}

async function sendRequests(routePattern: RegExp): Promise<void> {
  for (const { route, rule, allowedCaller } of routeCases) {
    if (routePattern.test(route)) {
      await sendRouteRequest(
        server,
        allowedCaller.client,
        route,
        rule.buildRequest(tenant),
      );
    }
  }
}

/** PostgreSQL quotes the whole row in the error of a violated check. */
async function rejectSecretWrites(): Promise<void> {
  const alterTables = async (action: string): Promise<void> => {
    await server.database.execute(
      TABLES_WITH_SECRETS.map(table => `alter table ${table} ${action}`).join(
        ';',
      ),
    );
  };
  await alterTables('add constraint reject_writes check (false) not valid');
  onTestFinished(() => alterTables('drop constraint reject_writes'));
}

it('logs no secret of a request to any route', async () => {
  for (const { route, rule, allowedCaller } of routeCases) {
    await callRoute(allowedCaller.client, route, rule.buildRequest(tenant));
  }

  expectLogWithoutSecrets('/portal/reset-password/:token');
});

it("logs no secret of a request's failed query", async () => {
  await rejectSecretWrites();

  await sendRequests(/auth|password|invitations|sms|\/r\//);

  expectLogWithoutSecrets('reject_writes');
});

it("logs no secret of a job's failed query", async () => {
  await sendRequests(JOB_ROUTE_PATTERN);
  await rejectSecretWrites();

  await runQueuedJobs(server);

  expectLogWithoutSecrets('reject_writes');
});

it('logs no secret of an email or text that cannot be sent', async () => {
  await sendRequests(JOB_ROUTE_PATTERN);
  server.mailer.isAvailable = false;
  server.smsGateway.isAvailable = false;

  await runQueuedJobs(server);

  expectLogWithoutSecrets('isAvailable is false');
});
