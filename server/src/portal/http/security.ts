import type { MiddlewareHandler } from 'hono';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';
import type { AppEnvironment } from '../../http/environment.ts';

export const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
  // With "no-referrer", browsers send "Origin: null" on form posts.
  referrerPolicy: 'same-origin',
  // The default includes subdomains, which this server does not own.
  strictTransportSecurity: 'max-age=15552000',
  xFrameOptions: 'DENY',
});

/** Keeps pages out of shared caches, and out of the browser's history after sign-out. */
export const disableCaching: MiddlewareHandler = async (context, next) => {
  await next();
  context.header('Cache-Control', 'no-store');
};

/** Refuses a post unless `Sec-Fetch-Site` or `Origin` shows that it came from this site. */
export const refuseCrossSitePost: MiddlewareHandler<AppEnvironment, string> = (
  context,
  next,
) => csrf({ origin: context.var.dependencies.config.publicUrl })(context, next);
