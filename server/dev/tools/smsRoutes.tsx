import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { smsMessages } from '../../src/database/schema/residents.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { parsePhoneE164 } from '../../src/features/residents/phoneNumbers.ts';
import { signWebhook } from '../../src/features/residents/webhookSignature.ts';
import { readFormFields } from '../../src/portal/http/forms.ts';
import type { FakeSmsGateway } from '../fakeSmsGateway.ts';
import { SmsPage } from './SmsPage.tsx';

/** Posts a resident's text to the webhook as a gateway does. Returns the outcome as a sentence. */
async function postReply(
  { config, clock }: Dependencies,
  phone: string,
  text: string,
): Promise<string> {
  const from = parsePhoneE164(phone);
  if (!from) {
    return `"${phone}" is not a valid phone number.`;
  }
  const body = JSON.stringify({ id: randomUUID(), from, text });
  const response = await fetch(`http://127.0.0.1:${config.port}/sms/inbound`, {
    method: 'POST',
    headers: signWebhook(config.smsWebhookSecret ?? '', body, clock.now()),
    body,
  });
  return response.ok
    ? `The server received "${text}".`
    : `The server answered ${response.status}: ${await response.text()}`;
}

export function createSmsRoutes(
  dependencies: Dependencies,
  { sentMessages }: FakeSmsGateway,
): Hono {
  const routes = new Hono();

  // Newest first. Browser tests poll this list.
  routes.get('/sms.json', context => context.json(sentMessages.toReversed()));
  routes.get('/sms', async context => {
    const queuedCount = await dependencies.database.$count(
      smsMessages,
      eq(smsMessages.status, 'queued'),
    );
    const { from, result } = context.req.query();
    return context.html(
      <SmsPage
        messages={sentMessages.toReversed()}
        queuedCount={queuedCount}
        from={from}
        result={result}
      />,
    );
  });
  routes.post('/sms', async context => {
    const { from = '', text = '' } = await readFormFields(context);
    const result = await postReply(dependencies, from, text);
    return context.redirect(
      `/sms?${new URLSearchParams({ from, result }).toString()}`,
      303,
    );
  });
  return routes;
}
