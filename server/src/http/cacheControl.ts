import { createMiddleware } from 'hono/factory';

/**
 * Without this header, the HTTP caches of iOS and Android keep a response on disk after sign-out,
 * and iOS may reuse it. A handler can set another value.
 */
export const disableCachingByDefault = createMiddleware((context, next) => {
  context.header('Cache-Control', 'no-store');
  return next();
});
