import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { pageRoutes } from '../../src/portal/pageRoutes.ts';
import type { TestResponse } from '../support/testClient.ts';
import { API_RULES } from './rules/apiRules.ts';
import { PAGE_RULES } from './rules/pageRules.ts';
import { getExpectedOutcome, type Outcome } from './support/accessRules.ts';
import type { Caller, RouteCase } from './support/callers.ts';
import { createAccessFixture, type CallResult } from './support/fixture.ts';
import { listSchemaErrors, OPENAPI_ROUTES } from './support/openApi.ts';
import {
  listFields,
  replaceField,
  sendRouteRequest,
  type RouteRequest,
} from './support/routeRequest.ts';
import { ACCESS_NOTES, RESIDENT_PHONE } from './support/tenant.ts';

const {
  server,
  tenant,
  foreignTenant,
  routeCases,
  callRoute,
  restoreSnapshot,
  hiddenValuesByMembership,
} = await createAccessFixture();

const PASSWORD_HASH_PREFIX = '$argon2';

/** What a role must not read even in its own properties. */
const HIDDEN_VALUES_BY_ROLE = {
  admin: [PASSWORD_HASH_PREFIX],
  manager: [PASSWORD_HASH_PREFIX, RESIDENT_PHONE, ACCESS_NOTES],
  porter: [PASSWORD_HASH_PREFIX, RESIDENT_PHONE],
};

interface Call extends CallResult {
  caller: Caller;
  request: RouteRequest;
}

async function sendCalls(
  route: string,
  callers: Caller[],
  requests: RouteRequest[],
): Promise<Call[]> {
  const calls = [];
  for (const caller of callers) {
    for (const request of requests) {
      calls.push({
        caller,
        request,
        ...(await callRoute(caller.client, route, request)),
      });
    }
  }
  return calls;
}

/** Returns the foreign company's own valid request once for each id, with that id replaced by the tenant's. */
function listMixedRequests({ rule }: RouteCase): RouteRequest[] {
  return listFields(rule.buildRequest(tenant))
    .filter(field =>
      hiddenValuesByMembership.foreign.some(value => value === field.value),
    )
    .map(field => replaceField(rule.buildRequest(foreignTenant), field));
}

/** A redirect to the sign-in page is the portal's form of 401. */
function getOutcome(
  { rule }: RouteCase,
  { status, headers }: TestResponse,
): Outcome {
  if (rule.roles && headers.get('Location')?.startsWith('/portal/sign-in')) {
    return 401;
  }
  return status < 400 ? 'success' : status;
}

/** Returns the hidden values that the caller received without having sent them. */
function listLeakedValues({ caller, request, response }: Call): string[] {
  const requestText = JSON.stringify(request);
  const responseText = JSON.stringify([[...response.headers], response.body]);
  const hiddenValues = [
    ...hiddenValuesByMembership[caller.membership],
    ...(caller.role ? HIDDEN_VALUES_BY_ROLE[caller.role] : []),
  ];
  return hiddenValues
    .filter(
      value => responseText.includes(value) && !requestText.includes(value),
    )
    .map(value => `${caller.name}: ${value}`);
}

function listChangedHiddenRows({ caller, changedRows }: Call): string[] {
  const hiddenValues: string[] = hiddenValuesByMembership[caller.membership];
  return changedRows
    .filter(row => hiddenValues.some(value => row.includes(value)))
    .map(row => `${caller.name}: ${row}`);
}

it('declares an access rule for each route of openapi.json', () => {
  expect(Object.keys(API_RULES).sort()).toEqual(OPENAPI_ROUTES.toSorted());
});

it('declares an access rule for each page and form', () => {
  const routes = pageRoutes.routes
    .filter(
      ({ method, path }) => method !== 'ALL' && !path.startsWith('/assets/'),
    )
    .map(({ method, path }) => `${method} ${path}`);

  expect(Object.keys(PAGE_RULES).sort()).toEqual([...new Set(routes)].sort());
});

it('admits a deactivated porter only to the upload routes', async () => {
  onTestFinished(restoreSnapshot);
  const { admin, porter } = tenant;
  await admin.client.patch(`/users/${porter.id}`, { active: false });

  const admittedRoutes = [];
  for (const [route, { roles, buildRequest }] of Object.entries(API_RULES)) {
    const response =
      roles &&
      (await sendRouteRequest(
        server,
        porter.client,
        route,
        buildRequest(tenant),
      ));
    if (response && response.body.code !== 'account_deactivated') {
      admittedRoutes.push(route);
    }
  }

  expect(admittedRoutes.sort()).toEqual([
    'POST /issues',
    'POST /media',
    'POST /messages',
    'POST /pickups',
    'POST /shifts',
    'POST /shifts/{id}/clock-out',
  ]);
});

for (const routeCase of routeCases) {
  const { route, rule, callers } = routeCase;

  describe(route, () => {
    let calls: Call[];
    let mixedCalls: Call[];

    beforeAll(async () => {
      const foreignCallers = callers.filter(
        ({ role, membership }) =>
          membership === 'foreign' && role && rule.roles?.includes(role),
      );
      calls = await sendCalls(route, callers, [rule.buildRequest(tenant)]);
      mixedCalls = await sendCalls(
        route,
        foreignCallers,
        listMixedRequests(routeCase),
      );
    });

    it('answers each caller as declared', () => {
      const outcomes = calls.map(
        ({ caller, response }) =>
          `${caller.name}: ${getOutcome(routeCase, response)}`,
      );

      expect(outcomes).toEqual(
        callers.map(
          caller => `${caller.name}: ${getExpectedOutcome(rule, caller)}`,
        ),
      );
    });

    if (route in API_RULES) {
      it('sends exactly the fields that openapi.json declares', () => {
        expect(
          calls.flatMap(({ response }) => listSchemaErrors(route, response)),
        ).toEqual([]);
      });
    }

    if (rule.roles) {
      it('reveals no record to a caller without access to it', () => {
        expect([...calls, ...mixedCalls].flatMap(listLeakedValues)).toEqual([]);
      });
    }

    if (rule.roles && !route.startsWith('GET')) {
      it('lets no caller change or link a record without access to it', () => {
        expect(
          [...calls, ...mixedCalls].flatMap(listChangedHiddenRows),
        ).toEqual([]);
      });
    }
  });
}
