import { Hono } from 'hono';
import { apiRoutes } from './apiRoutes.ts';
import type { Dependencies } from './dependencies.ts';
import { ApiError } from './errors.ts';
import type { StreamRegistry } from './features/events/streamRegistry.ts';
import { limitBodySize } from './http/bodyLimit.ts';
import { disableCachingByDefault } from './http/cacheControl.ts';
import type { AppEnvironment } from './http/environment.ts';
import { handleError } from './http/errorHandler.ts';
import { logRequest } from './http/requestLogging.ts';
import { pageRoutes } from './portal/pageRoutes.ts';

export function createApp(
  dependencies: Dependencies,
  streamRegistry: StreamRegistry,
): Hono<AppEnvironment> {
  const app = new Hono<AppEnvironment>();
  app.use((context, next) => {
    context.set('dependencies', dependencies);
    context.set('streamRegistry', streamRegistry);
    return next();
  });
  app.use(logRequest);
  app.route('/', pageRoutes);
  app.use(disableCachingByDefault, limitBodySize);
  app.route('/', apiRoutes);
  app.notFound(context =>
    handleError(
      new ApiError(
        'not_found',
        `no route matches ${context.req.method} ${context.req.path}`,
      ),
      context,
    ),
  );
  app.onError(handleError);
  return app;
}
