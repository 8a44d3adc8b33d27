import type { Executor } from '../../database/connection.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import {
  lockSummaries,
  updateCancelledBuildings,
} from '../summaries/queries.ts';
import { extendRouteSchedule } from './generationService.ts';
import * as queries from './propertyScheduleQueries.ts';
import { getLocalDate, getServiceWindow } from './serviceWindow.ts';

/** Locks the two dates that can have an open window. A snapshot takes this lock before a service's. */
async function lockCurrentSummaries(
  transaction: Executor,
  { id: propertyId, timezone }: PropertyRow,
  now: Date,
): Promise<void> {
  const localDate = getLocalDate(now, timezone);
  for (const serviceDate of [addServiceDays(localDate, -1), localDate]) {
    await lockSummaries(transaction, { propertyId, serviceDate });
  }
}

/** Ends the schedule of a property that is archived at `now`. A service with a shift continues. */
export async function suspendPropertySchedule(
  transaction: Executor,
  property: PropertyRow,
  now: Date,
): Promise<void> {
  const localDate = getLocalDate(now, property.timezone);
  await queries.lockPropertyRoutes(transaction, property.id);
  await lockCurrentSummaries(transaction, property, now);
  await queries.deleteFutureServices(transaction, property.id, localDate, now);
  const services = await queries.cancelUnworkedServices(
    transaction,
    property.id,
    now,
  );
  for (const service of services) {
    await updateCancelledBuildings(transaction, service);
  }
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

/** Moves the windows that have not started to `timezone`, except one that would already be over. */
export async function moveServiceWindows(
  transaction: Executor,
  propertyId: string,
  timezone: string,
  now: Date,
): Promise<void> {
  const routes = await queries.lockPropertyRoutes(transaction, propertyId);
  for (const route of routes) {
    const services = await queries.selectUnstartedServices(
      transaction,
      route.id,
      now,
    );
    for (const { id, serviceDate } of services) {
      const window = getServiceWindow({ ...route, timezone, serviceDate });
      if (window.windowEndAt > now) {
        await queries.updateServiceWindow(transaction, id, window);
      }
    }
  }
}
