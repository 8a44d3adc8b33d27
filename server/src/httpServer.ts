import type { ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { createApp } from './app.ts';
import type { Dependencies } from './dependencies.ts';
import { createStreamRegistry } from './features/events/streamRegistry.ts';

export interface HttpServer {
  port: number;
  /** Ends the event streams and waits for the other requests in progress. */
  stop(): Promise<void>;
}

export function startHttpServer(
  dependencies: Dependencies,
): Promise<HttpServer> {
  const streamRegistry = createStreamRegistry(dependencies);
  const app = createApp(dependencies, streamRegistry);
  return new Promise((resolve, reject) => {
    const server = serve(
      { fetch: app.fetch, port: dependencies.config.port },
      ({ port }) =>
        resolve({
          port,
          async stop() {
            // `close` ends only idle connections, and a proxy can keep one busy indefinitely.
            server.prependListener(
              'request',
              (_request, response: ServerResponse) =>
                response.setHeader('Connection', 'close'),
            );
            streamRegistry.close();
            await promisify(server.close.bind(server))();
          },
        }),
    );
    server.once('error', reject);
  });
}
