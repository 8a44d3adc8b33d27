import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { AppEnvironment } from './environment.ts';

/** Logs the route pattern instead of the URL, whose path and query can hold tokens. */
export const logRequest = createMiddleware<AppEnvironment>(
  async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    context.var.dependencies.logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTimeMs),
      },
      'request',
    );
  },
);
