import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { SCHEDULE_HORIZON_DAYS } from '../../domain/schedule.ts';
import {
  addServiceDays,
  getWeekday,
  listServiceDates,
} from '../../domain/serviceDates.ts';
import * as queries from './generationQueries.ts';
import { getLocalDate, getServiceWindow } from './serviceWindow.ts';

/**
 * Generates a route's scheduled services and default assignments up to the horizon.
 * An existing route continues after its last generated date, so downtime leaves no gap.
 * A new route starts with its first window that has not ended.
 */
export async function extendRouteSchedule(
  transaction: Executor,
  routeId: string,
  now: Date,
): Promise<void> {
  const route = await queries.lockActiveRoute(transaction, routeId);
  if (!route) {
    return;
  }
  const { generatedThroughDate } = route;
  const localDate = getLocalDate(now, route.timezone);
  const firstDate = generatedThroughDate
    ? addServiceDays(generatedThroughDate, 1)
    : localDate;
  const lastDate = addServiceDays(localDate, SCHEDULE_HORIZON_DAYS);
  const services = listServiceDates(firstDate, lastDate)
    .filter(serviceDate => route.serviceDays.includes(getWeekday(serviceDate)))
    .map(serviceDate => ({
      serviceRouteId: route.id,
      propertyId: route.propertyId,
      serviceDate,
      ...getServiceWindow({ ...route, serviceDate }),
    }))
    .filter(
      service => generatedThroughDate !== null || service.windowEndAt > now,
    );
  const serviceIds = await queries.insertScheduledServices(
    transaction,
    services,
  );
  await queries.insertDefaultAssignments(transaction, serviceIds);
  await queries.updateGeneratedThroughDate(transaction, route.id, lastDate);
}

export async function extendSchedules({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now();
  for (const routeId of await queries.selectRouteIdsToExtend(
    database,
    now,
    SCHEDULE_HORIZON_DAYS,
  )) {
    await database.transaction(transaction =>
      extendRouteSchedule(transaction, routeId, now),
    );
  }
}
