import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  residentContacts,
  smsMessages,
} from '../../src/database/schema/residents.ts';
import { MAX_NAME_LENGTH } from '../../src/domain/limits.ts';
import {
  deleteExpiredSmsRecords,
  SMS_BATCH_SIZE,
} from '../../src/features/residents/outboxService.ts';
import { extractPdfPages } from '../support/pdf.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  collectTexts,
  createSubscriber,
  listContacts,
  PHONE_E164,
  postAnnouncement,
  postInboundSms,
  removeSmsGateway,
  setChicagoTime,
} from './support.ts';

const server = await startTestServer();

type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function getPropertyResource(
  { admin, property }: Scenario,
  path: string,
) {
  return (await admin.client.get(`/properties/${property.id}/${path}`)).body;
}

async function insertSpanishContacts(
  { property }: Scenario,
  contactCount: number,
): Promise<void> {
  await server.database.insert(residentContacts).values(
    Array.from({ length: contactCount }, (_, index) => ({
      propertyId: property.id,
      unitNumber: `B${index}`,
      phoneE164: `+16025550${100 + index}`,
      language: 'es' as const,
      consentAt: server.clock.now(),
      consentText: 'Acepto',
    })),
  );
}

describe('contacts', () => {
  it('are counted by subscription', async () => {
    const scenario = await createSubscriber(server);
    await insertSpanishContacts(scenario, 2);
    await postInboundSms(server, 'STOP');

    expect(
      await getPropertyResource(scenario, 'resident-summary'),
    ).toMatchObject({ subscribedCount: 2, optedOutCount: 1 });
  });

  it.each([
    ['(214) 555', '204'],
    ['204', '204'],
    ['b1', 'B1'],
  ])('are found by %j', async (search, unitNumber) => {
    const scenario = await createSubscriber(server);
    await insertSpanishContacts(scenario, 2);

    expect(await listContacts(scenario, search)).toMatchObject([
      { unitNumber },
    ]);
  });

  it('are paged without gaps when consent times are equal', async () => {
    const scenario = await createScenario(server);
    await insertSpanishContacts(scenario, 3);

    const firstPage = await getPropertyResource(
      scenario,
      'resident-contacts?limit=2',
    );
    const secondPage = await getPropertyResource(
      scenario,
      `resident-contacts?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...secondPage.items]).toEqual(
      await listContacts(scenario),
    );
  });

  it('get no queued text after their removal', async () => {
    const scenario = await createSubscriber(server);
    const [{ id }] = await listContacts(scenario);
    await postAnnouncement(scenario);

    await scenario.admin.client.delete(`/resident-contacts/${id}`);

    expect(await listContacts(scenario)).toEqual([]);
    expect(await collectTexts(server)).toEqual([]);
  });

  it('prevent deletion of their property', async () => {
    const { admin, property } = await createSubscriber(server, {
      route: { serviceDays: [1] },
    });

    const response = await admin.client.delete(`/properties/${property.id}`);

    expect(response.body.code).toBe('property_has_history');
  });
});

describe('announcement', () => {
  it("reaches the property's contacts, each in their language", async () => {
    await createSubscriber(server);
    const scenario = await createSubscriber(server);
    await insertSpanishContacts(scenario, 1);

    await postAnnouncement(scenario, { spanishText: 'Hoy empezamos tarde.' });

    expect((await collectTexts(server)).toSorted()).toEqual([
      'Summit Valet: Hoy empezamos tarde.\nResponde STOP para darte de baja.',
      'Summit Valet: We start late tonight.\nReply STOP to opt out.',
    ]);
  });

  it('counts sent and rejected texts over several batches', async () => {
    const scenario = await createSubscriber(server);
    await insertSpanishContacts(scenario, 2 * SMS_BATCH_SIZE);
    server.smsGateway.rejectedNumbers.add(PHONE_E164);

    await postAnnouncement(scenario);
    await collectTexts(server);

    expect(await getPropertyResource(scenario, 'announcements')).toMatchObject({
      items: [
        { sentCount: 2 * SMS_BATCH_SIZE, failedCount: 1, queuedCount: 0 },
      ],
    });
  });

  it('is reported as waiting during quiet hours', async () => {
    const scenario = await createSubscriber(server);
    setChicagoTime(server, '21:00');

    await postAnnouncement(scenario);

    expect(await collectTexts(server)).toEqual([]);
    expect(await getPropertyResource(scenario, 'announcements')).toMatchObject({
      items: [{ sentCount: 0, queuedCount: 1 }],
    });
  });

  it('fails when it could not be sent for a day', async () => {
    const scenario = await createSubscriber(server);
    await postAnnouncement(scenario);

    server.clock.advanceTime({ hours: 24 });

    expect(await collectTexts(server)).toEqual([]);
    expect(await getPropertyResource(scenario, 'announcements')).toMatchObject({
      items: [{ failedCount: 1, queuedCount: 0 }],
    });
  });

  it('keeps its counts when other messages expire', async () => {
    const scenario = await createSubscriber(server);
    await postAnnouncement(scenario);
    await collectTexts(server);

    server.clock.advanceTime({ days: 31 });
    await deleteExpiredSmsRecords(server);

    expect(await server.database.select().from(smsMessages)).toMatchObject([
      { kind: 'announcement', status: 'sent' },
    ]);
  });

  it('is sent once when its request is replayed', async () => {
    const scenario = await createSubscriber(server);
    const id = randomUUID();
    await postAnnouncement(scenario, { id });

    const response = await postAnnouncement(scenario, { id });

    expect(response.status).toBe(204);
    expect(await collectTexts(server)).toHaveLength(1);
  });

  it('is refused when its id was used for other text', async () => {
    const scenario = await createSubscriber(server);
    const id = randomUUID();
    await postAnnouncement(scenario, { id });

    const response = await postAnnouncement(scenario, { id, text: 'Changed' });

    expect(response.body.code).toBe('id_conflict');
  });

  it('is refused when SMS is not configured', async () => {
    const scenario = await createSubscriber(server);
    removeSmsGateway(server);

    const response = await postAnnouncement(scenario);

    expect(response.body.code).toBe('sms_not_configured');
    expect(
      await getPropertyResource(scenario, 'resident-summary'),
    ).toMatchObject({ isSmsConfigured: false });
  });
});

it('renders the poster as one bilingual page, also for the longest name', async () => {
  const { admin, property } = await createScenario(server, {
    property: { name: 'Peña '.padEnd(MAX_NAME_LENGTH, 'Willow Wood ') },
  });

  const response = await admin.client.fetch(
    `/properties/${property.id}/resident-poster`,
  );

  const pages = await extractPdfPages(await response.arrayBuffer());
  expect(pages).toHaveLength(1);
  expect(pages[0]).toMatch(/Summit Valet.*trash night.*Peña.*Regístrate/s);
  expect(pages[0]).toContain(`${server.url}/r/${property.qrToken}`);
});

it.each([
  ['GET', '/properties/:propertyId/resident-summary'],
  ['GET', '/properties/:propertyId/resident-poster'],
  ['GET', '/properties/:propertyId/resident-contacts'],
  ['GET', '/properties/:propertyId/announcements'],
  ['POST', '/properties/:propertyId/announcements'],
  ['POST', '/properties/:propertyId/qr-token'],
  ['DELETE', '/resident-contacts/:contactId'],
])("refuses %s %s to all but the company's admins", async (method, pattern) => {
  const scenario = await createSubscriber(server);
  const { admin: otherAdmin } = await createScenario(server);
  const [contact] = await listContacts(scenario);
  const path = pattern
    .replace(':propertyId', scenario.property.id)
    .replace(':contactId', contact.id);
  const body =
    method === 'POST' ? { id: randomUUID(), text: 'Hello' } : undefined;

  const responses = await Promise.all(
    [scenario.manager, scenario.porter, otherAdmin].map(({ client }) =>
      client.request(method, path, body),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 404]);
});
