import { randomUUID } from 'node:crypto';
import { signWebhook } from '../../src/features/residents/webhookSignature.ts';
import type { TestProperty, TestUser } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import type { TestResponse } from '../support/testClient.ts';
import {
  runQueuedJobs,
  runScheduler,
  type TestServer,
} from '../support/testServer.ts';

export const PHONE_E164 = '+12145550142';

interface AdminScenario {
  admin: TestUser;
  property: TestProperty;
}

/** Sets the clock to `HH:mm` in Chicago on a day of January 2027; the 8th is a Friday. */
export function setChicagoTime(
  server: TestServer,
  time: string,
  day = '08',
): void {
  server.clock.setTime(`2027-01-${day}T${time}:00-06:00`);
}

export function postRegistration(
  server: TestServer,
  { qrToken }: { qrToken: string },
  fields: Record<string, string> = {},
  language = 'en',
): Promise<TestResponse> {
  return server.client.withHeaders({ Origin: server.url }).post(
    `/r/${qrToken}?lang=${language}`,
    new URLSearchParams({
      unitNumber: '204',
      phone: '(214) 555-0142',
      consent: 'on',
      ...fields,
    }),
  );
}

export function postInboundSms(
  server: TestServer,
  text: string,
  overrides: object = {},
): Promise<TestResponse> {
  const sms = { id: randomUUID(), from: PHONE_E164, text, ...overrides };
  const headers = signWebhook(
    server.config.smsWebhookSecret ?? '',
    JSON.stringify(sms),
    server.clock.now(),
  );
  return server.client.withHeaders(headers).post('/sms/inbound', sms);
}

export function postAnnouncement(
  { admin, property }: AdminScenario,
  overrides: object = {},
): Promise<TestResponse> {
  return admin.client.post(`/properties/${property.id}/announcements`, {
    id: randomUUID(),
    text: 'We start late tonight.',
    ...overrides,
  });
}

export async function listContacts(
  { admin, property }: AdminScenario,
  search = '',
) {
  const response = await admin.client.get(
    `/properties/${property.id}/resident-contacts?search=${encodeURIComponent(search)}`,
  );
  return response.body.items;
}

/** Runs the scheduler and returns the texts that were sent since the previous call. */
export async function collectTexts(server: TestServer): Promise<string[]> {
  await runScheduler(server);
  return server.smsGateway.sentMessages.splice(0).map(sms => sms.text);
}

/** Creates a scenario on Friday at noon, with a resident who has received the confirmation. */
export async function createSubscriber(
  server: TestServer,
  options?: Parameters<typeof createScenario>[1],
) {
  setChicagoTime(server, '12:00');
  const scenario = await createScenario(server, options);
  await postRegistration(server, scenario.property);
  await runQueuedJobs(server);
  server.smsGateway.sentMessages.length = 0;
  return scenario;
}

export function removeSmsGateway(server: TestServer): void {
  Object.assign(server, { smsGateway: null });
}
