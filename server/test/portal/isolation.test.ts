import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { companies, users } from '../../src/database/schema/accounts.ts';
import { signedInRoutes } from '../../src/portal/signedInRoutes.ts';
import { createProperty, createUser } from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import { postMessage } from '../support/messages.ts';
import { signInToPortal } from '../support/portal.ts';
import { createOpenShift } from '../support/scenarios.ts';
import { runScheduler, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Every name and note of the property contains this marker, inside markup. */
const MARKER = 'confidential';
const MARKUP = `"><b>${MARKER}</b>`;

/** Every route that takes an id, such as "GET /portal/issues/:id". New routes are included. */
const ID_ROUTES = [
  ...new Set(
    signedInRoutes.routes
      .filter(route => route.path.includes(':id'))
      .map(route => `${route.method} ${route.path}`),
  ),
];

async function createMarkedProperty() {
  const scenario = await createOpenShift(server, {
    property: {
      name: MARKUP,
      address: MARKUP,
      unitNumbersByBuilding: { [MARKUP]: ['101', MARKUP], B: ['101 B'] },
    },
  });
  const { property, shift, manager, porter } = scenario;
  const unitId = property.getUnitId(MARKUP);
  await server.database
    .update(users)
    .set({ displayName: MARKUP })
    .where(eq(users.id, porter.id));
  const pickup = await shift.postPickup('101');
  await shift.postPickup(MARKUP, { status: 'skipped', reason: MARKUP });
  const issueId = await reportIssue(server, scenario, { unitId, note: MARKUP });
  await manager.client.put(`/issues/${issueId}/outcome`, {
    outcome: 'fined',
    note: MARKUP,
  });
  await postMessage(porter, property, { body: MARKUP, refUnitId: unitId });
  const visit = await manager.client.post('/return-visits', {
    unitId,
    note: MARKUP,
  });
  server.clock.advanceTime({ hours: 12 });
  await runScheduler(server);
  const reports = await manager.client.get('/reports');
  const idsByResource: Record<string, string> = {
    reports: reports.body.items[0].id,
    properties: property.id,
    issues: issueId,
    units: unitId,
    'return-visits': visit.body.id,
  };
  const requests = ID_ROUTES.map(route => {
    const [method = '', pattern = ''] = route.split(' ');
    return {
      route,
      method,
      path: pattern.replace(
        /([^/]+)\/:id/,
        (_match, resource) => `${resource}/${idsByResource[resource]}`,
      ),
    };
  });
  return { ...scenario, unitId, issueId, pickupId: pickup.body.id, requests };
}
type MarkedProperty = Awaited<ReturnType<typeof createMarkedProperty>>;

async function createOtherManager({ company }: MarkedProperty) {
  const manager = await createUser(server, {
    companyId: company.id,
    role: 'manager',
  });
  const property = await createProperty(server, {
    companyId: company.id,
    managerIds: [manager.id],
  });
  return {
    manager,
    property,
    propertyPath: `/portal/properties/${property.id}`,
  };
}

describe('the manager of another property', () => {
  it('finds nothing of it in lists, searches and links', async () => {
    const marked = await createMarkedProperty();
    const { manager, propertyPath } = await createOtherManager(marked);
    const portal = await signInToPortal(server, manager);
    const propertyId = marked.property.id;

    for (const path of [
      '/portal/properties',
      '/portal/units?number=101+B',
      `/portal/units?number=101&propertyId=${propertyId}`,
      `${propertyPath}/issues?propertyId=${propertyId}`,
      `${propertyPath}/issues?unitId=${marked.unitId}`,
      `${propertyPath}/issues.csv?propertyId=${propertyId}`,
      `${propertyPath}/issues.csv?unitId=${marked.unitId}`,
      `${propertyPath}/photos?buildingId=${marked.property.buildings[0]?.id}`,
      `${propertyPath}/messages?refUnitId=${marked.unitId}`,
      `${propertyPath}/messages?refPickupId=${marked.pickupId}`,
    ]) {
      const response = await portal.get(path);
      expect.soft([200, 403], path).toContain(response.status);
      expect.soft(response.body, path).not.toContain(MARKER);
    }
  });

  it('cannot acknowledge its issue', async () => {
    const marked = await createMarkedProperty();
    const portal = await signInToPortal(
      server,
      (await createOtherManager(marked)).manager,
    );

    const response = await portal.post(
      '/portal/issue-actions/acknowledge',
      new URLSearchParams({ issueId: marked.issueId }),
    );

    expect(response.status).toBe(403);
  });

  it('receives none of its events', async () => {
    const marked = await createMarkedProperty();
    const { manager } = await createOtherManager(marked);
    const portal = await signInToPortal(server, manager);
    const response = await portal.fetch(
      `/portal/events?propertyId=${marked.property.id}`,
    );

    server.eventBus.publish({
      topic: 'issues',
      propertyId: marked.property.id,
    });
    server.eventBus.publish({ topic: 'users', userId: manager.id });

    let streamText = '';
    for await (const chunk of response.body?.pipeThrough(
      new TextDecoderStream(),
    ) ?? []) {
      streamText += chunk;
      if (streamText.includes('event: users')) {
        break;
      }
    }
    expect(streamText).toContain('event: users');
    expect(streamText).not.toContain('event: issues');
  });
});

it('shows markup in names and notes as text on every page', async () => {
  const { requests, manager } = await createMarkedProperty();
  await server.database.update(companies).set({ name: MARKUP });
  const portal = await signInToPortal(server, manager);
  const pagePaths = requests
    .filter(({ method, path }) => method === 'GET' && !/(csv|pdf)$/.test(path))
    .map(({ path }) => path);

  for (const path of [
    '/portal/properties',
    '/portal/units?number=101',
    ...pagePaths,
  ]) {
    const { body } = await portal.get(path);
    expect.soft(body, path).toContain(`&lt;b&gt;${MARKER}`);
    expect.soft(body, path).not.toContain('<b>');
  }
});
