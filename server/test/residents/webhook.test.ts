import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { signWebhook } from '../../src/features/residents/webhookSignature.ts';
import { createProperty } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  collectTexts,
  createSubscriber,
  listContacts,
  PHONE_E164,
  postAnnouncement,
  postInboundSms,
  postRegistration,
  setChicagoTime,
} from './support.ts';

const server = await startTestServer();

describe('opt-out', () => {
  it('applies at every property of the company', async () => {
    const scenario = await createSubscriber(server);
    const property = await createProperty(server, {
      companyId: scenario.company.id,
    });
    await postRegistration(server, property);

    await postInboundSms(server, 'Stop');

    expect(await listContacts(scenario)).toMatchObject([{ optedOut: true }]);
    expect(await listContacts({ ...scenario, property })).toMatchObject([
      { optedOut: true },
    ]);
  });

  it('withholds a text that was already queued', async () => {
    await postAnnouncement(await createSubscriber(server));

    await postInboundSms(server, 'STOP');

    expect(await collectTexts(server)).toEqual([]);
  });

  it('survives removal of the contact and a new registration', async () => {
    const scenario = await createSubscriber(server);
    const [{ id }] = await listContacts(scenario);
    await postInboundSms(server, 'STOP');

    await scenario.admin.client.delete(`/resident-contacts/${id}`);
    await postRegistration(server, scenario.property);

    expect(await listContacts(scenario)).toMatchObject([{ optedOut: true }]);
    expect(await collectTexts(server)).toEqual([]);
  });

  it('ends with START', async () => {
    const scenario = await createSubscriber(server);
    await postInboundSms(server, 'STOP');

    await postInboundSms(server, 'START');

    await postAnnouncement(scenario);
    expect(await collectTexts(server)).toHaveLength(1);
  });

  it('survives a replayed START', async () => {
    const scenario = await createSubscriber(server);
    await postInboundSms(server, 'START', { id: 'first' });
    await postInboundSms(server, 'STOP');

    const response = await postInboundSms(server, 'START', { id: 'first' });

    expect(response.status).toBe(204);
    expect(await listContacts(scenario)).toMatchObject([{ optedOut: true }]);
  });

  it('survives an earlier START that is delivered late', async () => {
    const scenario = await createSubscriber(server);
    await postInboundSms(server, 'STOP');

    await postInboundSms(server, 'START', {
      receivedAt: subMinutes(server.clock.now(), 10),
    });

    expect(await listContacts(scenario)).toMatchObject([{ optedOut: true }]);
  });
});

describe('HELP', () => {
  it('is answered in quiet hours and after an opt-out', async () => {
    await createSubscriber(server);
    await postInboundSms(server, 'STOP');
    setChicagoTime(server, '23:30');

    await postInboundSms(server, 'help');

    expect(await collectTexts(server)).toEqual([
      expect.stringMatching(/^Summit Valet: .*leasing office/),
    ]);
  });

  it('is answered for an unknown number', async () => {
    await postInboundSms(server, 'HELP');

    expect(await collectTexts(server)).toEqual([
      expect.stringMatching(/^Trash service texts/),
    ]);
  });
});

describe('signature', () => {
  const sms = { id: 'first', from: PHONE_E164, text: 'STOP' };
  const body = JSON.stringify(sms);
  const secret = server.config.smsWebhookSecret ?? '';

  it.each<[string, (now: Date) => Record<string, string>]>([
    ['no signature', () => ({})],
    ['another secret', now => signWebhook('another secret', body, now)],
    ["another body's signature", now => signWebhook(secret, '{}', now)],
    ['an old timestamp', now => signWebhook(secret, body, subMinutes(now, 6))],
  ])('refuses a request with %s', async (_name, getHeaders) => {
    const scenario = await createSubscriber(server);

    const response = await server.client
      .withHeaders(getHeaders(server.clock.now()))
      .post('/sms/inbound', sms);

    expect(response.body.code).toBe('invalid_signature');
    expect(await listContacts(scenario)).toMatchObject([{ optedOut: false }]);
  });

  it('is the hex HMAC-SHA256 of "<timestamp>.<body>"', () => {
    expect(
      signWebhook('secret', '{}', new Date(1_800_000_000_000)),
    ).toMatchObject({
      'X-Sms-Timestamp': '1800000000',
      'X-Sms-Signature':
        'bb7079132825ac793cea8c013c1dd24d926b9b02132245b10588d9e5c0df70d7',
    });
  });
});
