import assert from 'node:assert';
import type { Role } from '../../../src/domain/roles.ts';
import type { TestUser } from '../../support/factories.ts';
import { signInToPortal } from '../../support/portal.ts';
import type { TestClient } from '../../support/testClient.ts';
import type { TestServer } from '../../support/testServer.ts';
import { API_RULES } from '../rules/apiRules.ts';
import { PAGE_RULES } from '../rules/pageRules.ts';
import type { AccessRule, Membership } from './accessRules.ts';

export interface Caller {
  name: string;
  /** Null when signed out. */
  role: Role | null;
  membership: Membership;
  client: TestClient;
}

export interface RouteCase {
  route: string;
  rule: AccessRule;
  callers: Caller[];
  /** A caller for whom the rule's request succeeds. */
  allowedCaller: Caller;
}

export interface CallingUser {
  user: TestUser;
  membership: Membership;
}

export function listCallingUsers(
  membership: Membership,
  users: TestUser[],
): CallingUser[] {
  return users.map(user => ({ user, membership }));
}

/** Pairs each API route and each page with a signed-out caller and the callers that `users` yield. */
export async function createRouteCases(
  server: TestServer,
  users: CallingUser[],
): Promise<RouteCase[]> {
  const signedOutCaller: Caller = {
    name: 'signed out',
    role: null,
    membership: 'foreign',
    client: server.client.withHeaders({ Origin: server.url }),
  };
  const apiCallers: Caller[] = [];
  const portalCallers: Caller[] = [];
  for (const { user, membership } of users) {
    const caller = {
      name: `${membership} ${user.role}`,
      role: user.role,
      membership,
    };
    apiCallers.push({ ...caller, client: user.client });
    if (user.role !== 'porter') {
      portalCallers.push({
        ...caller,
        client: await signInToPortal(server, user),
      });
    }
  }

  return Object.entries({ ...API_RULES, ...PAGE_RULES }).map(
    ([route, rule]) => {
      const { roles } = rule;
      if (roles === null) {
        return {
          route,
          rule,
          callers: [signedOutCaller],
          allowedCaller: signedOutCaller,
        };
      }
      const callers = route in PAGE_RULES ? portalCallers : apiCallers;
      const allowedCaller = callers.find(
        ({ role, membership }) => membership === 'member' && role === roles[0],
      );
      assert(allowedCaller, `users has no member who may call ${route}`);
      return {
        route,
        rule,
        callers: [signedOutCaller, ...callers],
        allowedCaller,
      };
    },
  );
}
