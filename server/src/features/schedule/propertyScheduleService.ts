import type { Executor } from '../../database/connection.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import {
  lockSummaries,
  updateCancelledBuildings,
} from '../summaries/queries.ts';
import type { ZonedServiceRoute } from './generationQueries.ts';
import { extendRouteSchedule } from './generationService.ts';
import * as queries from './propertyScheduleQueries.ts';
import { getLocalDate, getServiceWindow } from './serviceWindow.ts';

/** Locks the two dates that can have an open window. A snapshot takes this lock before a service's. */
export async function lockCurrentSummaries(
  transaction: Executor,
  { id: propertyId, timezone }: PropertyRow,
  now: Date,
): Promise<void> {
  const localDate = getLocalDate(now, timezone);
  await lockSummaries(transaction, [
    { propertyId, serviceDate: addServiceDays(localDate, -1) },
    { propertyId, serviceDate: localDate },
  ]);
}

/**
 * Deletes the services of `scope` that no porter could have seen, and cancels the others that
 * have not ended. A service with a shift continues.
 */
export async function removeServices(
  transaction: Executor,
  property: PropertyRow,
  scope: queries.RemovalScope,
  now: Date,
): Promise<void> {
  const localDate = getLocalDate(now, property.timezone);
  await lockCurrentSummaries(transaction, property, now);
  await queries.deleteFutureServices(transaction, scope, localDate, now);
  const services = await queries.cancelUnworkedServices(
    transaction,
    scope,
    now,
  );
  for (const service of services) {
    await updateCancelledBuildings(transaction, service);
  }
}

/** Ends the schedule of a property that is archived at `now`. */
export async function suspendPropertySchedule(
  transaction: Executor,
  property: PropertyRow,
  now: Date,
): Promise<void> {
  const routes = await queries.lockPropertyRoutes(transaction, property.id);
  const routeIds = routes.map(route => route.id);
  await removeServices(transaction, property, { routeIds }, now);
  await queries.resetGeneratedThroughDates(transaction, routeIds);
}

/** Schedules a restored property from `now` on. The dates since `archivedAt` get no service. */
export async function resumePropertySchedule(
  transaction: Executor,
  property: PropertyRow,
  archivedAt: Date,
  now: Date,
): Promise<void> {
  const routes = await queries.lockPropertyRoutes(transaction, property.id);
  await lockCurrentSummaries(transaction, property, now);
  for (const route of routes) {
    const services = await queries.reinstateServices(
      transaction,
      route.id,
      archivedAt,
      now,
    );
    for (const service of services) {
      await updateCancelledBuildings(transaction, service);
    }
    await extendRouteSchedule(transaction, route.id, now);
  }
}

/** Applies the route's window to its services that have not started, except one that would already be over. */
export async function applyRouteWindow(
  transaction: Executor,
  route: ZonedServiceRoute,
  now: Date,
): Promise<void> {
  const services = await queries.selectUnstartedServices(
    transaction,
    route.id,
    now,
  );
  for (const { id, serviceDate } of services) {
    const window = getServiceWindow({ ...route, serviceDate });
    if (window.windowEndAt > now) {
      await queries.updateServiceWindow(transaction, id, window);
    }
  }
}

/** Moves the property's windows that have not started to `timezone`. */
export async function moveServiceWindows(
  transaction: Executor,
  propertyId: string,
  timezone: string,
  now: Date,
): Promise<void> {
  const routes = await queries.lockPropertyRoutes(transaction, propertyId);
  for (const route of routes) {
    await applyRouteWindow(transaction, { ...route, timezone }, now);
  }
}
