import type { Executor } from '../../database/connection.ts';
import { getWeekday } from '../../domain/serviceDates.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import {
  revokeOtherAssignments,
  upsertAssignments,
} from '../schedule/assignmentQueries.ts';
import { extendRouteSchedule } from '../schedule/generationService.ts';
import {
  resetGeneratedThroughDates,
  selectUnstartedServices,
  type RouteRow,
  type ServiceRow,
} from '../schedule/propertyScheduleQueries.ts';
import {
  applyRouteWindow,
  lockCurrentSummaries,
  removeServices,
} from '../schedule/propertyScheduleService.ts';
import { updateCancelledBuildings } from '../summaries/queries.ts';
import { reinstateRouteServices, selectDefaultPorters } from './queries.ts';

async function assignDefaultPorters(
  transaction: Executor,
  routeId: string,
  services: ServiceRow[],
  now: Date,
): Promise<void> {
  const defaultPorters = await selectDefaultPorters(transaction, routeId);
  for (const service of services) {
    const porterIds = defaultPorters
      .filter(({ weekday }) => weekday === getWeekday(service.serviceDate))
      .map(({ porterId }) => porterId);
    await upsertAssignments(transaction, service, porterIds);
    await revokeOtherAssignments(transaction, service.id, porterIds, now);
  }
}

/**
 * Applies an edited route to its services that have not started. A reassigned service stays,
 * with its porters, and a service that an admin cancelled stays cancelled.
 */
export async function rescheduleRoute(
  transaction: Executor,
  property: PropertyRow,
  route: RouteRow,
  now: Date,
): Promise<void> {
  const isOnServiceDay = (service: ServiceRow) =>
    route.serviceDays.includes(getWeekday(service.serviceDate));

  await lockCurrentSummaries(transaction, property, now);
  const unstartedServices = await selectUnstartedServices(
    transaction,
    route.id,
    now,
  );
  const services = unstartedServices.filter(service => !service.isReassigned);
  const serviceIds = services
    .filter(service => !isOnServiceDay(service))
    .map(service => service.id);
  await removeServices(transaction, property, { serviceIds }, now);
  await applyRouteWindow(
    transaction,
    { ...route, timezone: property.timezone },
    now,
  );

  const reinstatedServices = await reinstateRouteServices(
    transaction,
    route,
    now,
  );
  for (const service of reinstatedServices) {
    await updateCancelledBuildings(transaction, service);
  }
  await assignDefaultPorters(
    transaction,
    route.id,
    [...services.filter(isOnServiceDay), ...reinstatedServices],
    now,
  );

  await resetGeneratedThroughDates(transaction, [route.id]);
  await extendRouteSchedule(transaction, route.id, now);
}
