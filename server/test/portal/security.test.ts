import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const form = new URLSearchParams({ email: 'morgan@example.com' });

describe('pages', () => {
  it('allow scripts and styles from this origin only, and no framing', async () => {
    const { headers } = await server.client.get('/portal/sign-in');

    expect(headers.get('Content-Security-Policy')).toBe(
      "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; object-src 'none'",
    );
  });

  it('are not cached', async () => {
    const { headers } = await server.client.get('/portal/sign-in');

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('report an unknown path as HTML', async () => {
    const response = await server.client.get('/r/unknown/path');

    expect(response.status).toBe(404);
    expect(response.body).toContain('<h1>Page not found</h1>');
  });
});

describe('form posts', () => {
  it.each<Record<string, string>>([
    {},
    { Origin: 'https://other.example' },
    { Origin: 'null', 'Sec-Fetch-Site': 'cross-site' },
    { 'Sec-Fetch-Site': 'same-site' },
  ])('are refused with the headers %o', async headers => {
    const response = await server.client
      .withHeaders(headers)
      .post('/portal/sign-in', form);

    expect(response.status).toBe(403);
  });

  it('are refused above 1 MB', async () => {
    const response = await server.client
      .withHeaders({ Origin: server.url })
      .post(
        '/portal/sign-in',
        new URLSearchParams({ email: 'a'.repeat(1024 * 1024) }),
      );

    expect(response.status).toBe(413);
    expect(response.body).toContain('too large to send');
  });
});

describe('assets', () => {
  it('include every file that a page links to', async () => {
    const page: string = (await server.client.get('/portal/sign-in')).body;
    const urls = page.match(/\/assets\/[^"]+/g) ?? [];

    const responses = await Promise.all(
      urls.map(url => server.client.get(url.replaceAll('&amp;', '&'))),
    );

    expect(responses.map(response => response.status)).toEqual([
      200, 200, 200, 200,
    ]);
  });

  it('refuse a brand color that is not a hex color', async () => {
    const query = new URLSearchParams({
      primaryColor: 'red;}body{display:none',
      accentColor: '#5AC8FA',
    });

    const response = await server.client.get(`/assets/brand.css?${query}`);

    expect(response.status).toBe(400);
  });
});
