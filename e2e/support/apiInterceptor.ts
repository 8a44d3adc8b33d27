import { expect, type Page, type Request, type Route } from '@playwright/test';

import type {
  ApiPath,
  ErrorCode,
  PathWithMethod,
  ResponseBody,
} from '../../src/types/api';

/** Lets the route's requests reach the server again. */
type RestoreRoute = () => Promise<void>;

/** Overrides a phone's requests. `apiPath` is spelled as in openapi.json, such as "/properties/{id}". */
export interface ApiInterceptor {
  /** Leaves requests unanswered until the route is restored, for a loading state. */
  holdRoute(apiPath: ApiPath): Promise<RestoreRoute>;
  /** Refuses requests, by default with status 500, for an error state. */
  failRoute(
    apiPath: ApiPath,
    status?: number,
    code?: ErrorCode,
  ): Promise<RestoreRoute>;
  /** Answers GET requests with `body`, for a state that the seed does not have. */
  stubRoute<Path extends PathWithMethod<'get'>>(
    apiPath: Path,
    body: ResponseBody<'get', Path>,
  ): Promise<RestoreRoute>;
  /** Waits for every request except the event stream and held requests. */
  waitForRequests(): Promise<void>;
  /** Stops waiting for the requests in progress. Playwright may never report the end of an aborted one. */
  clearPendingRequests(): void;
  /** Returns how many requests have started, apart from the event stream. */
  getRequestCount(): number;
}

export function createApiInterceptor(page: Page): ApiInterceptor {
  const pendingRequests = new Set<Request>();
  let requestCount = 0;
  page.on('request', request => {
    if (
      !request.isNavigationRequest() &&
      !request.url().endsWith('/api/events')
    ) {
      pendingRequests.add(request);
      requestCount += 1;
    }
  });
  // The requests of an unloaded page neither finish nor fail.
  page.on('framenavigated', () => pendingRequests.clear());
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  async function overrideRoute(
    apiPath: ApiPath,
    handleRoute: (route: Route) => unknown,
  ): Promise<RestoreRoute> {
    const pathPattern = apiPath.replace(/\{\w+\}/g, '[^/?]+');
    let isRestored = false;
    await page.route(new RegExp(`/api${pathPattern}(\\?|$)`), route =>
      isRestored ? route.fallback() : handleRoute(route),
    );
    return async () => {
      isRestored = true;
    };
  }

  return {
    async holdRoute(apiPath) {
      const heldRoutes: Route[] = [];
      const restoreRoute = await overrideRoute(apiPath, route => {
        pendingRequests.delete(route.request());
        heldRoutes.push(route);
      });
      return async () => {
        await restoreRoute();
        await Promise.all(heldRoutes.splice(0).map(route => route.fallback()));
      };
    },
    failRoute: (apiPath, status = 500, code = 'internal_error') =>
      overrideRoute(apiPath, route =>
        route.fulfill({
          status,
          json: { code, message: 'injected failure' },
        }),
      ),
    stubRoute: (apiPath, body) =>
      overrideRoute(apiPath, route =>
        route.request().method() === 'GET'
          ? route.fulfill({ json: body })
          : route.fallback(),
      ),
    waitForRequests: () =>
      expect
        .poll(() => [...pendingRequests].map(request => request.url()))
        .toEqual([]),
    clearPendingRequests: () => pendingRequests.clear(),
    getRequestCount: () => requestCount,
  };
}
