import {
  createProperty,
  createServiceRoute,
  createUser,
} from '../../support/factories.ts';
import { enableInboxPushGateway } from '../../support/notifications.ts';
import type { TestClient, TestResponse } from '../../support/testClient.ts';
import {
  startSharedTestServer,
  type TestServer,
} from '../../support/testServer.ts';
import { createRouteCases, listCallingUsers } from './callers.ts';
import { createDatabaseInspector, listUuids } from './databaseSnapshot.ts';
import { sendRouteRequest, type RouteRequest } from './routeRequest.ts';
import { createTenant, type Tenant } from './tenant.ts';

export interface CallResult {
  response: TestResponse;
  /** The old and the new version of each row that the request inserted, updated or deleted. */
  changedRows: string[];
}

/** Opening the portal's message thread marks it as read. */
function isReadOnlyRoute(route: string): boolean {
  return route.startsWith('GET') && !route.endsWith('/:id/messages');
}

function listUsers({ admin, manager, porter }: Tenant) {
  return [admin, manager, porter];
}

function subtractItems(items: string[], excludedItems: string[]): string[] {
  const excluded = new Set(excludedItems);
  return items.filter(item => !excluded.has(item));
}

/** Creates a manager and a porter of another property of the company. */
async function createUnlinkedUsers(server: TestServer, companyId: string) {
  const manager = await createUser(server, { companyId, role: 'manager' });
  const porter = await createUser(server, { companyId, role: 'porter' });
  const property = await createProperty(server, {
    companyId,
    name: 'Oak Terrace',
    region: 'North',
    managerIds: [manager.id],
  });
  await createServiceRoute(server, property, {
    serviceDays: [5],
    porterIds: [porter.id],
  });
  return [manager, porter];
}

/** Starts a server with two companies. Every request names the records of `tenant`. */
export async function createAccessFixture() {
  const server = await startSharedTestServer();
  enableInboxPushGateway(server);
  const inspector = await createDatabaseInspector(server);

  const tenant = await createTenant(server, 'Walnut Ridge');
  const companyIds = listUuids((await inspector.listRows()).join());
  const foreignTenant = await createTenant(server, 'Harbor Point');
  const routeCases = await createRouteCases(server, [
    ...listCallingUsers('member', listUsers(tenant)),
    ...listCallingUsers(
      'unlinked',
      await createUnlinkedUsers(server, tenant.company.id),
    ),
    ...listCallingUsers('foreign', listUsers(foreignTenant)),
  ]);
  const initialRows = await inspector.listRows();
  const restoreSnapshot = await inspector.takeSnapshot();

  /** Sends `request`, then undoes its changes. */
  async function callRoute(
    client: TestClient,
    route: string,
    request: RouteRequest,
  ): Promise<CallResult> {
    const response = await sendRouteRequest(server, client, route, request);
    if (isReadOnlyRoute(route) || response.status === 400) {
      return { response, changedRows: [] };
    }
    const rows = await inspector.listRows();
    const changedRows = [
      ...subtractItems(rows, initialRows),
      ...subtractItems(initialRows, rows),
    ];
    if (changedRows.length > 0) {
      await restoreSnapshot();
    }
    return { response, changedRows };
  }

  const privateValues = [...companyIds, tenant.property.name];
  return {
    server,
    tenant,
    foreignTenant,
    routeCases,
    callRoute,
    restoreSnapshot,
    /** The ids and names of `tenant` that a caller must neither read nor write. */
    hiddenValuesByMembership: {
      member: [],
      unlinked: subtractItems(privateValues, [
        tenant.company.id,
        tenant.logoId,
      ]),
      foreign: privateValues,
    },
  };
}
