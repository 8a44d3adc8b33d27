import { Hono } from 'hono';
import { ApiError } from '../errors.ts';
import { limitBodySize } from '../http/bodyLimit.ts';
import type { AppEnvironment } from '../http/environment.ts';
import { assetRoutes } from './http/assets.ts';
import { renderErrorPage } from './http/errorPage.tsx';
import {
  disableCaching,
  refuseCrossSitePost,
  setSecurityHeaders,
} from './http/security.ts';
import { publicRouters } from './publicRouters.ts';
import { signedInRoutes } from './signedInRoutes.ts';
import { signInRoutes } from './signIn/routes.tsx';

const PAGE_PATH_PATTERNS = ['/portal/*', '/r/*'];

/** Every HTML page and its assets. */
export const pageRoutes = new Hono<AppEnvironment>();

pageRoutes.onError(renderErrorPage);
pageRoutes.use('/assets/*', setSecurityHeaders);
pageRoutes.route('/', assetRoutes);
for (const pathPattern of PAGE_PATH_PATTERNS) {
  pageRoutes.use(
    pathPattern,
    setSecurityHeaders,
    disableCaching,
    refuseCrossSitePost,
    limitBodySize,
  );
}
for (const router of [signInRoutes, ...publicRouters, signedInRoutes]) {
  pageRoutes.route('/', router);
}
for (const pathPattern of PAGE_PATH_PATTERNS) {
  pageRoutes.all(pathPattern, context => {
    throw new ApiError('not_found', `no page matches ${context.req.path}`);
  });
}
