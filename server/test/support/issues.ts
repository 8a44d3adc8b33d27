import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { z } from 'zod';
import type { issueInputSchema } from '../../src/features/issues/schemas.ts';
import type { TestProperty, TestUser } from './factories.ts';
import { uploadPhoto } from './photos.ts';
import type { TestServer } from './testServer.ts';

type IssueBody = z.input<typeof issueInputSchema>;

interface IssueOptions {
  porter: TestUser;
  property: TestProperty;
}

/** Returns a valid body at the fake clock's time; by default a violation with one new photo. */
export async function buildIssue(
  server: TestServer,
  { porter, property }: IssueOptions,
  overrides: Partial<IssueBody> = {},
): Promise<IssueBody> {
  return {
    id: randomUUID(),
    propertyId: property.id,
    type: 'violation',
    note: '',
    photoKeys: overrides.photoKeys ?? [await uploadPhoto(porter.client)],
    createdAt: server.clock.now().toISOString(),
    ...overrides,
  };
}

/** Reports an issue and returns its id. Its delivery jobs stay queued. */
export async function reportIssue(
  server: TestServer,
  options: IssueOptions,
  overrides?: Partial<IssueBody>,
): Promise<string> {
  const body = await buildIssue(server, options, overrides);
  const response = await options.porter.client.post('/issues', body);
  expect(response).toMatchObject({ status: 200 });
  return body.id;
}
