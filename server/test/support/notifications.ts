import { createInboxPushGateway } from '../../src/adapters/inboxPushGateway.ts';
import type { Notification } from '../../src/features/notifications/schemas.ts';
import type { TestClient } from './testClient.ts';
import type { TestServer } from './testServer.ts';

/** Replaces the fake push gateway with the production one for the current test. */
export function enableInboxPushGateway(server: TestServer): void {
  const pushGateway = createInboxPushGateway(server.database, server.eventBus);
  Object.assign(server, { pushGateway });
}

export async function listPendingPushes(
  client: TestClient,
): Promise<Notification[]> {
  return (await client.get('/push/pending')).body.items;
}

export async function confirmPendingPushes(client: TestClient): Promise<void> {
  const notificationIds = (await listPendingPushes(client)).map(({ id }) => id);
  await client.post('/push/receipts', { notificationIds });
}
