import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import type { Dependencies } from '../../src/dependencies.ts';
import { SMTP_PORT_OFFSET, TOOLS_PORT_OFFSET } from '../devConfig.ts';
import type { FakeSmsGateway } from '../fakeSmsGateway.ts';
import { FakeSmtpServer } from './fakeSmtpServer.ts';
import { createMailRoutes } from './mailRoutes.tsx';
import { createReportRoutes } from './reportRoutes.ts';
import { createSmsRoutes } from './smsRoutes.tsx';

const STYLESHEET_URL = new URL('tools.css', import.meta.url);

/** Starts the fake SMTP server and the dev tools pages on the loopback interface. Returns the pages' URL. */
export async function startToolsServer(
  dependencies: Dependencies,
  smsGateway: FakeSmsGateway,
): Promise<string> {
  const { config } = dependencies;
  const smtpServer = new FakeSmtpServer();
  await smtpServer.start(config.port + SMTP_PORT_OFFSET);

  const app = new Hono();
  app.get('/', context => context.redirect('/mail'));
  app.get('/tools.css', async context =>
    context.body(await readFile(STYLESHEET_URL, 'utf8'), 200, {
      'Content-Type': 'text/css',
    }),
  );
  app.route('/', createMailRoutes(smtpServer));
  app.route('/', createReportRoutes(dependencies));
  app.route('/', createSmsRoutes(dependencies, smsGateway));

  const port = config.port + TOOLS_PORT_OFFSET;
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port });
  await once(server, 'listening');
  return `http://127.0.0.1:${port}`;
}
