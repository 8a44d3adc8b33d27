import { serve } from '@hono/node-server';
import { expect, it, onTestFinished } from 'vitest';
import { parseDevConfig } from '../../dev/devConfig.ts';
import { createHttpSmsGateway } from '../../src/adapters/httpSmsGateway.ts';

const SMS = { id: 'message-1', to: '+12145550142', text: '¡Hola, "Peña"!' };

/** Starts a loopback server for the current test and returns its URL. */
function startGatewayServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
): Promise<string> {
  return new Promise(resolve => {
    const httpServer = serve(
      { fetch: handleRequest, hostname: '127.0.0.1', port: 0 },
      ({ port }) => resolve(`http://127.0.0.1:${port}/messages`),
    );
    onTestFinished(() => void httpServer.close());
  });
}

it('posts the message as JSON with the token and an idempotency key', async () => {
  const requests: object[] = [];
  const url = await startGatewayServer(async request => {
    requests.push({
      method: request.method,
      headers: Object.fromEntries(request.headers),
      body: await request.json(),
    });
    return new Response(null, { status: 202 });
  });

  await createHttpSmsGateway({ url, token: 'token-1' }).send(SMS);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      headers: {
        authorization: 'Bearer token-1',
        'content-type': 'application/json',
        'idempotency-key': SMS.id,
      },
      body: SMS,
    },
  ]);
});

it.each([
  [400, 'SmsRejectedError'],
  [422, 'SmsRejectedError'],
  [302, 'Error'],
  [401, 'Error'],
  [429, 'Error'],
  [503, 'Error'],
])('reports status %i as %s', async (status, name) => {
  const url = await startGatewayServer(
    () => new Response(null, { status, headers: { Location: '/other' } }),
  );

  await expect(createHttpSmsGateway({ url }).send(SMS)).rejects.toMatchObject({
    name,
    message: expect.stringContaining(String(status)),
  });
});

it('times out when the gateway does not answer', async () => {
  const url = await startGatewayServer(() => new Promise<Response>(() => {}));

  await expect(
    createHttpSmsGateway({ url, timeoutMs: 10 }).send(SMS),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('has no default URL', () => {
  expect(parseDevConfig({}).smsGateway).toBeNull();
});

it('cannot be configured without the webhook that receives STOP', () => {
  expect(() =>
    parseDevConfig({
      SMS_GATEWAY_URL: 'https://sms.example',
      SMS_WEBHOOK_SECRET: undefined,
    }),
  ).toThrow('SMS_WEBHOOK_SECRET');
});
