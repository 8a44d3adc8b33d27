import type { NotificationContent } from '../../src/features/notifications/contentSchemas.ts';
import type { ScheduledService } from '../../src/features/schedule/schemas.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { createUser, type TestUser } from './factories.ts';
import type { TestResponse } from './testClient.ts';
import { runQueuedJobs, SERVICE_DATE, type TestServer } from './testServer.ts';

/** The Saturday after `SERVICE_DATE`. */
export const NEXT_DATE = '2027-01-09';

interface AdminScenario {
  admin: TestUser;
}

export async function listServices(
  { admin }: AdminScenario,
  startDate = SERVICE_DATE,
  endDate = startDate,
): Promise<ScheduledService[]> {
  const response = await admin.client.get(
    `/scheduled-services?startDate=${startDate}&endDate=${endDate}`,
  );
  return response.body.items;
}

export async function getService(
  scenario: AdminScenario,
  serviceDate = SERVICE_DATE,
): Promise<ScheduledService> {
  return getSingleRow(await listServices(scenario, serviceDate));
}

export async function putPorters(
  scenario: AdminScenario,
  porters: TestUser[],
  serviceDate = SERVICE_DATE,
): Promise<TestResponse> {
  const { id } = await getService(scenario, serviceDate);
  return scenario.admin.client.put(`/scheduled-services/${id}/porters`, {
    porterIds: porters.map(porter => porter.id),
  });
}

export function postCancellation(
  { admin }: AdminScenario,
  overrides: object = {},
): Promise<TestResponse> {
  return admin.client.post('/schedule/cancel', {
    serviceDate: SERVICE_DATE,
    reason: 'Ice storm',
    ...overrides,
  });
}

export function createSecondPorter(
  server: TestServer,
  { admin }: AdminScenario,
): Promise<TestUser> {
  return createUser(server, {
    companyId: admin.companyId,
    role: 'porter',
    displayName: 'Dana Reyes',
  });
}

/** Runs the queued jobs and returns everything that was pushed to `user`. */
export async function collectPushes(
  server: TestServer,
  user: TestUser,
): Promise<NotificationContent[]> {
  await runQueuedJobs(server);
  return server.pushGateway.listContents(user.id);
}
