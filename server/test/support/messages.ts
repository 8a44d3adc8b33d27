import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { messageInputSchema } from '../../src/features/messages/schemas.ts';
import type { TestUser } from './factories.ts';
import type { TestResponse } from './testClient.ts';
import { START_TIME } from './testServer.ts';

export function postMessage(
  sender: TestUser,
  property: { id: string },
  overrides: Partial<z.input<typeof messageInputSchema>> = {},
): Promise<TestResponse> {
  return sender.client.post('/messages', {
    id: randomUUID(),
    propertyId: property.id,
    body: 'The east gate is stuck.',
    photoKeys: [],
    createdAt: START_TIME,
    ...overrides,
  });
}

/** Returns the bodies of a thread's first page, latest arrival first. */
export async function listMessageBodies(
  reader: TestUser,
  property: { id: string },
): Promise<string[]> {
  const { body } = await reader.client.get(
    `/messages?propertyId=${property.id}`,
  );
  return body.items.map((message: { body: string }) => message.body);
}
