import type { Role } from '../../../src/domain/roles.ts';
import type { RouteRequest } from './routeRequest.ts';
import type { Tenant } from './tenant.ts';

/**
 * How a caller relates to the property whose records the request names. An `unlinked` caller
 * manages or works another property of that company; a `foreign` one belongs to another company.
 */
export type Membership = 'member' | 'unlinked' | 'foreign';

export type Outcome = 'success' | number;

const OUTCOMES_BY_SCOPE = {
  /** The request names no record, so every caller acts on their own data. */
  caller: { member: 'success', unlinked: 'success', foreign: 'success' },
  /** The request names a record of the company or of one of its properties. */
  record: { member: 'success', unlinked: 403, foreign: 404 },
  /** The request names a record that exists only for the user who owns it. */
  owner: { member: 'success', unlinked: 404, foreign: 404 },
} satisfies Record<string, Record<Membership, Outcome>>;

export interface AccessRule {
  /** Null when the route needs no sign-in. */
  roles: Role[] | null;
  scope: keyof typeof OUTCOMES_BY_SCOPE;
  /** Returns a request that succeeds for the members of `tenant` who have one of `roles`. */
  buildRequest: (tenant: Tenant) => RouteRequest;
}

export type AccessRules = Record<string, AccessRule>;

export const ADMIN: Role[] = ['admin'];
export const MANAGER: Role[] = ['manager'];
export const PORTER: Role[] = ['porter'];
export const ADMIN_OR_MANAGER: Role[] = ['admin', 'manager'];
export const ANY_ROLE: Role[] = ['admin', 'manager', 'porter'];

export function allowRoles(
  roles: AccessRule['roles'],
  scope: AccessRule['scope'],
  buildRequest: AccessRule['buildRequest'] = () => ({}),
): AccessRule {
  return { roles, scope, buildRequest };
}

export function allowSignedOut(
  buildRequest?: AccessRule['buildRequest'],
): AccessRule {
  return allowRoles(null, 'caller', buildRequest);
}

/** Declares a route whose path parameter is the id of the tenant's property. */
export function allowOnProperty(
  roles: Role[],
  request: RouteRequest = {},
): AccessRule {
  return allowRoles(roles, 'record', ({ property }) => ({
    pathParameter: property.id,
    ...request,
  }));
}

/** `role` is null for a caller who is signed out. */
export function getExpectedOutcome(
  { roles, scope }: AccessRule,
  { role, membership }: { role: Role | null; membership: Membership },
): Outcome {
  if (roles === null) {
    return 'success';
  }
  if (role === null) {
    return 401;
  }
  return roles.includes(role) ? OUTCOMES_BY_SCOPE[scope][membership] : 403;
}
