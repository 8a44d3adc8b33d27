import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Page } from '../../http/pagination.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { lockCompany } from '../company/queries.ts';
import { changePropertySetup } from '../properties/setupService.ts';
import {
  assertActivePorters,
  publishAssignmentChanges,
} from '../schedule/assignmentService.ts';
import { extendRouteSchedule } from '../schedule/generationService.ts';
import {
  lockPropertyRoutes,
  type RouteRow,
} from '../schedule/propertyScheduleQueries.ts';
import { removeServices } from '../schedule/propertyScheduleService.ts';
import { selectNextServices } from '../schedule/queries.ts';
import { getStaffing, notifyRouteChange } from './notificationService.ts';
import * as queries from './queries.ts';
import { rescheduleRoute } from './reschedulingService.ts';
import type { ServiceRoute, ServiceRouteInput } from './schemas.ts';

interface RouteKey {
  propertyId: string;
  routeId: string;
}

export async function listServiceRoutes(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<Page<ServiceRoute>> {
  const { database, clock } = dependencies;
  await getAccessibleProperty(dependencies, actor, propertyId);
  const [routes, nextServices] = await Promise.all([
    queries.selectPropertyRoutes(database, propertyId),
    selectNextServices(database, propertyId, clock.now()),
  ]);
  const items = routes.map(route => ({
    ...route,
    nextService:
      nextServices.find(service => service.route.id === route.id) ?? null,
  }));
  return { items, nextCursor: null };
}

async function getServiceRoute(
  dependencies: Dependencies,
  actor: Actor,
  { propertyId, routeId }: RouteKey,
): Promise<ServiceRoute> {
  const { items } = await listServiceRoutes(dependencies, actor, propertyId);
  return requireFound(
    items.find(route => route.id === routeId),
    `route ${routeId}`,
  );
}

async function getRouteKey(
  executor: Executor,
  { companyId }: Actor,
  routeId: string,
): Promise<RouteKey> {
  const propertyId = await queries.findRoutePropertyId(
    executor,
    companyId,
    routeId,
  );
  return { propertyId: requireFound(propertyId, `route ${routeId}`), routeId };
}

async function assertValidInput(
  transaction: Executor,
  property: PropertyRow,
  { buildingOrder, defaultPorters }: ServiceRouteInput,
): Promise<void> {
  if (property.archivedAt) {
    throw new ApiError(
      'property_archived',
      `property ${property.id} is archived; restore it before changing its routes`,
    );
  }
  const buildingIds = await queries.selectBuildingIds(transaction, property.id);
  const unknownId = buildingOrder.find(id => !buildingIds.has(id));
  if (unknownId) {
    throw new ApiError(
      'not_found',
      `buildingOrder: building ${unknownId} does not exist in property ${property.id}`,
    );
  }
  await assertActivePorters(
    transaction,
    property.companyId,
    defaultPorters.flatMap(entry => entry.porterIds),
  );
}

/** Runs `applyChange` as a setup change, then notifies the porters whose assignments it changed. */
async function changeRoute(
  dependencies: Dependencies,
  actor: Actor,
  { propertyId, routeId }: RouteKey,
  applyChange: (
    transaction: Executor,
    property: PropertyRow,
    now: Date,
  ) => Promise<RouteRow>,
): Promise<void> {
  const now = dependencies.clock.now();
  const porterIds = await changePropertySetup(
    dependencies,
    actor,
    propertyId,
    async (transaction, property) => {
      await lockCompany(transaction, actor.companyId);
      await lockPropertyRoutes(transaction, propertyId);
      const before = await getStaffing(transaction, routeId, now);
      const route = await applyChange(transaction, property, now);
      const after = await getStaffing(transaction, routeId, now);
      return notifyRouteChange(transaction, { property, route, before, after });
    },
  );
  publishAssignmentChanges(dependencies, porterIds);
}

export async function createServiceRoute(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  input: ServiceRouteInput,
): Promise<ServiceRoute> {
  const { defaultPorters, ...fields } = input;
  const key = { propertyId, routeId: randomUUID() };
  await changeRoute(
    dependencies,
    actor,
    key,
    async (transaction, property, now) => {
      await assertValidInput(transaction, property, input);
      const route = await queries.insertRoute(transaction, {
        ...fields,
        id: key.routeId,
        propertyId,
      });
      await queries.replaceDefaultPorters(
        transaction,
        route.id,
        defaultPorters,
      );
      await extendRouteSchedule(transaction, route.id, now);
      return route;
    },
  );
  return getServiceRoute(dependencies, actor, key);
}

export async function updateServiceRoute(
  dependencies: Dependencies,
  actor: Actor,
  routeId: string,
  input: ServiceRouteInput,
): Promise<ServiceRoute> {
  const { defaultPorters, ...fields } = input;
  const key = await getRouteKey(dependencies.database, actor, routeId);
  await changeRoute(
    dependencies,
    actor,
    key,
    async (transaction, property, now) => {
      // Another request may have removed the route before this one got the locks.
      await getRouteKey(transaction, actor, routeId);
      await assertValidInput(transaction, property, input);
      const route = await queries.updateRoute(transaction, routeId, fields);
      await queries.replaceDefaultPorters(transaction, routeId, defaultPorters);
      await rescheduleRoute(transaction, property, route, now);
      return route;
    },
  );
  return getServiceRoute(dependencies, actor, key);
}

/** Archives the route, because its past services refer to it. */
export async function removeServiceRoute(
  dependencies: Dependencies,
  actor: Actor,
  routeId: string,
): Promise<void> {
  const key = await getRouteKey(dependencies.database, actor, routeId);
  await changeRoute(
    dependencies,
    actor,
    key,
    async (transaction, property, now) => {
      await queries.replaceDefaultPorters(transaction, routeId, []);
      await removeServices(transaction, property, { routeIds: [routeId] }, now);
      return queries.updateRoute(transaction, routeId, { archivedAt: now });
    },
  );
}
