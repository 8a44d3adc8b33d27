import type { MiddlewareHandler } from 'hono';
import type { Role } from '../domain/roles.ts';
import { ApiError } from '../errors.ts';
import {
  assertActive,
  assertRole,
  assertUploadRole,
  type Actor,
} from '../features/auth/actor.ts';
import { authenticateAccessToken } from '../features/auth/service.ts';
import type { AppEnvironment } from './environment.ts';

/** The part of a route definition that documents and enforces who may call it. */
interface RouteAccess {
  security: { bearerAuth: Role[] }[];
  middleware: MiddlewareHandler<AppEnvironment>;
}

function createRouteAccess(
  roles: Role[],
  authorize: (actor: Actor) => void,
): RouteAccess {
  return {
    security: [{ bearerAuth: roles }],
    middleware: async (context, next) => {
      const accessToken = context.req
        .header('Authorization')
        ?.match(/^Bearer (\S+)$/i)?.[1];
      if (!accessToken) {
        throw new ApiError(
          'invalid_token',
          'header "Authorization: Bearer <accessToken>" is required',
        );
      }
      const actor = await authenticateAccessToken(
        context.var.dependencies,
        accessToken,
      );
      authorize(actor);
      context.set('actor', actor);
      await next();
    },
  };
}

/** Restricts a route to active users with one of `roles`. */
export function requireRoles(...roles: Role[]): RouteAccess {
  return createRouteAccess(roles, actor => {
    assertActive(actor);
    assertRole(actor, ...roles);
  });
}

/**
 * Like `requireRoles`, but also admits a former porter, and a deactivated one during the upload
 * grace period. A service that stores a new record calls `assertRecordedWhileActive`.
 */
export function requireUploadRoles(...roles: Role[]): RouteAccess {
  return createRouteAccess(roles, actor => assertUploadRole(actor, ...roles));
}
