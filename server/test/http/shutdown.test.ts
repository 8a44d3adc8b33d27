import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSession } from '../../src/features/auth/service.ts';
import { startHttpServer } from '../../src/httpServer.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Stops a server during a request on a keep-alive connection, such as a load balancer holds. */
async function stopDuringRequest() {
  const { port, stop } = await startHttpServer(server);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const options = { host: '127.0.0.1', port, agent };
  const pendingRequest = request({
    ...options,
    method: 'POST',
    path: '/auth/logout',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  const stopPromise = stop();
  onTestFinished(() => {
    agent.destroy();
    return stopPromise;
  });

  const pendingResponse = await new Promise<IncomingMessage>(resolve =>
    pendingRequest.on('response', resolve).end('{"refreshToken":"unknown"}'),
  );
  return {
    pendingResponse: pendingResponse.resume(),
    sendNextRequest: (path: string, headers = {}) =>
      new Promise<IncomingMessage>(resolve =>
        request({ ...options, path, headers }, resolve).end(),
      ),
  };
}

describe('a server that is stopping', () => {
  it('finishes the request in progress', async () => {
    const { pendingResponse } = await stopDuringRequest();

    expect(pendingResponse.statusCode).toBe(204);
  });

  it('closes a keep-alive connection after its next request', async () => {
    const { sendNextRequest } = await stopDuringRequest();

    const response = await sendNextRequest('/health');

    expect(response.headers.connection).toBe('close');
  });

  it('refuses a new event stream', async () => {
    const { admin } = await createScenario(server);
    const { accessToken } = await createSession(server, admin.id);
    const { sendNextRequest } = await stopDuringRequest();

    const response = await sendNextRequest('/events', {
      Authorization: `Bearer ${accessToken}`,
    });

    expect(response.statusCode).toBe(503);
  });
});
