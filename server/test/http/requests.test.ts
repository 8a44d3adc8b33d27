import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  buildOpenApiJson,
  OPENAPI_FILE_URL,
} from '../../dev/openApiDocument.ts';
import { MAX_JSON_BODY_BYTES } from '../../src/domain/limits.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('request handling', () => {
  it('reports health when the database answers', async () => {
    expect(await server.client.get('/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });

  it('forbids caching of an API response', async () => {
    const response = await server.client.fetch('/health');

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it('answers an unknown path with a coded error', async () => {
    expect(await server.client.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it('refuses malformed JSON', async () => {
    const response = await server.client
      .withHeaders({ 'Content-Type': 'application/json' })
      .fetch('/auth/login', { method: 'POST', body: '{"email":' });

    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  });

  it('names the invalid field', async () => {
    const response = await server.client.post('/auth/login', {
      email: 'luis@example.com',
    });

    expect(response.body.message).toMatch(/^password: /);
  });

  it('names the limit for an oversized JSON body', async () => {
    const response = await server.client.post('/auth/login', {
      email: 'x'.repeat(MAX_JSON_BODY_BYTES),
    });

    expect(response).toMatchObject({
      status: 413,
      body: { message: 'request body exceeds the limit of 1 MB' },
    });
  });
});

describe('openapi.json', () => {
  it('matches the routes; `npm run generate:api` updates it', async () => {
    expect(JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'))).toEqual(
      JSON.parse(buildOpenApiJson()),
    );
  });
});
