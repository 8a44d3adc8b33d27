import { expect, it } from 'vitest';
import { ADDRESS_RATE_LIMIT } from '../../src/features/residents/registrationService.ts';
import { getPageText } from '../support/portal.ts';
import { createScenario } from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import {
  collectTexts,
  createSubscriber,
  listContacts,
  PHONE_E164,
  postRegistration,
  removeSmsGateway,
} from './support.ts';

const server = await startTestServer();

it('creates a contact with its consent time and the wording that the form showed', async () => {
  const scenario = await createScenario(server);
  const formText = await getPageText(
    server.client,
    `/r/${scenario.property.qrToken}`,
  );

  await postRegistration(server, scenario.property);

  const [contact] = await listContacts(scenario);
  expect(contact).toMatchObject({
    propertyId: scenario.property.id,
    unitNumber: '204',
    phoneE164: PHONE_E164,
    consentAt: START_TIME,
    optedOut: false,
  });
  expect(contact.consentText).toMatch(
    /Summit Valet.*frequency.*rates.*STOP.*HELP/,
  );
  expect(formText).toContain(contact.consentText);
});

it("shows the form in the browser's language", async () => {
  const { property } = await createScenario(server);
  const client = server.client.withHeaders({ 'Accept-Language': 'es-MX' });

  expect(await getPageText(client, `/r/${property.qrToken}`)).toContain(
    'Número de celular',
  );
});

it('confirms in the language of the form', async () => {
  const { property } = await createScenario(server);

  await postRegistration(server, property, {}, 'es');

  expect(await collectTexts(server)).toEqual([
    expect.stringContaining('Summit Valet: Te registraste'),
  ]);
});

it.each([
  ['unitNumber', ' '],
  ['unitNumber', '2\u00004'],
  ['phone', '555-0142'],
  ['consent', ''],
])('refuses %s %j beside its field', async (name, value) => {
  const scenario = await createScenario(server);

  const response = await postRegistration(server, scenario.property, {
    [name]: value,
  });

  expect(response.status).toBe(400);
  expect(response.body.match(/id="\w+-error"/g)).toEqual([
    `id="${name}-error"`,
  ]);
  expect(await listContacts(scenario)).toEqual([]);
});

it('focuses the consent box when only that was left out', async () => {
  const { property } = await createScenario(server);

  const response = await postRegistration(server, property, { consent: '' });

  expect(response.body.match(/<input[^>]* autofocus[^>]*>/g)).toEqual([
    expect.stringContaining('name="consent"'),
  ]);
});

it('keeps typed values, as text, after a refusal', async () => {
  const { property } = await createScenario(server);

  const response = await postRegistration(server, property, { phone: '"><b>' });

  expect(response.body).toContain('value="204"');
  expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it('answers a repeated registration like the first, and confirms once', async () => {
  const { property } = await createScenario(server);

  const firstResponse = await postRegistration(server, property);
  const secondResponse = await postRegistration(server, property);

  expect(secondResponse.status).toBe(303);
  expect(secondResponse.headers.get('Location')).toBe(
    firstResponse.headers.get('Location'),
  );
  expect(await collectTexts(server)).toHaveLength(1);
});

it('updates the unit but keeps the first consent when a number registers again', async () => {
  const scenario = await createSubscriber(server);
  const [{ consentAt }] = await listContacts(scenario);
  server.clock.advanceTime({ hours: 1 });

  await postRegistration(server, scenario.property, { unitNumber: '310' });

  expect(await listContacts(scenario)).toMatchObject([
    { unitNumber: '310', consentAt },
  ]);
});

it('accepts only the new code after a rotation', async () => {
  const { admin, property } = await createScenario(server);

  const { body } = await admin.client.post(
    `/properties/${property.id}/qr-token`,
  );

  expect(await postRegistration(server, property)).toMatchObject({
    status: 404,
    body: expect.stringContaining('This code no longer works'),
  });
  expect((await fetch(body.registrationUrl)).status).toBe(200);
});

it('refuses the code of an archived property', async () => {
  const { property } = await createScenario(server, {
    property: { archivedAt: new Date(START_TIME) },
  });

  expect((await postRegistration(server, property)).status).toBe(404);
});

it('treats a malformed token as an invalid code', async () => {
  expect((await server.client.get('/r/truncated')).status).toBe(404);
});

it('limits the registrations from one address', async () => {
  const scenario = await createScenario(server);
  await Promise.all(
    Array.from({ length: ADDRESS_RATE_LIMIT.maxCount }, () =>
      postRegistration(server, scenario.property),
    ),
  );

  const response = await postRegistration(server, scenario.property, {
    phone: '602 555 0100',
  });

  expect(response.status).toBe(429);
  expect(response.headers.has('Retry-After')).toBe(true);
  expect(await listContacts(scenario)).toHaveLength(1);
});

it('promises no confirmation when SMS is not configured', async () => {
  const { property } = await createScenario(server);
  removeSmsGateway(server);

  const response = await postRegistration(server, property);

  expect(
    await getPageText(server.client, response.headers.get('Location') ?? ''),
  ).toContain('Texts have not started here yet');
});
