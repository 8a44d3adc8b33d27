import { and, between, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import {
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type {
  ScheduleDay,
  ScheduledService,
  ScheduleFilter,
  ServicePorter,
  ServiceSortKey,
} from './schemas.ts';

export type CompanyScheduleFilter = ScheduleFilter & { companyId: string };

export const isServiceProperty = eq(
  properties.id,
  scheduledServices.propertyId,
);

/** The query must join `properties`. */
export function matchesScheduleFilter({
  companyId,
  startDate,
  endDate,
  region,
  propertyId,
}: CompanyScheduleFilter): SQL | undefined {
  return and(
    eq(properties.companyId, companyId),
    between(scheduledServices.serviceDate, startDate, endDate),
    region ? eq(properties.region, region) : undefined,
    propertyId ? eq(properties.id, propertyId) : undefined,
  );
}

/** Matches the services that an admin cancelled and whose route still runs. */
const isCancelledOnActiveRoute = sql`(
  scheduled_services.cancel_reason is not null
  and properties.archived_at is null
  and exists (
    select from service_routes as route
    where route.id = scheduled_services.service_route_id and route.archived_at is null
  )
)`;

const isListed = sql`(scheduled_services.cancelled_at is null or ${isCancelledOnActiveRoute})`;

/** The query must join `properties`. */
export function isRestorable(now: Date): SQL<boolean> {
  return sql`(scheduled_services.window_end_at > ${now} and ${isCancelledOnActiveRoute})`;
}

function isUnassigned(now: Date): SQL {
  return sql`(
    scheduled_services.cancelled_at is null
    and scheduled_services.window_end_at > ${now}
    and (
      select count(*) = 0 from assignments
      where scheduled_service_id = scheduled_services.id and revoked_at is null
    )
  )`;
}

const hasOpenShift = sql`exists (
  select from shifts where shifts.assignment_id = assignments.id and shifts.status = 'open'
)`;

const hasShift = sql<boolean>`exists (
  select from assignments join shifts on shifts.assignment_id = assignments.id
  where assignments.scheduled_service_id = scheduled_services.id
)`;

function selectStatus(now: Date): SQL<ScheduledService['status']> {
  return sql`case
    when scheduled_services.cancelled_at is not null then 'cancelled'
    when scheduled_services.window_end_at <= ${now} then 'ended'
    when ${isUnassigned(now)} then 'unassigned'
    when exists (
      select from assignments where scheduled_service_id = scheduled_services.id and ${hasOpenShift}
    ) then 'active'
    else 'scheduled'
  end`;
}

const servicePorters = sql<ServicePorter[]>`(
  select coalesce(json_agg(json_build_object(
    'id', users.id,
    'displayName', users.display_name,
    'isAssigned', assignments.revoked_at is null,
    'hasOpenShift', ${hasOpenShift}
  ) order by users.display_name, users.id), '[]')
  from assignments
  join users on users.id = assignments.porter_id
  where assignments.scheduled_service_id = scheduled_services.id
    and (assignments.revoked_at is null or ${hasOpenShift})
)`;

function selectServices(executor: Executor, now: Date) {
  return executor
    .select({
      id: scheduledServices.id,
      serviceDate: scheduledServices.serviceDate,
      status: selectStatus(now),
      windowStartAt: scheduledServices.windowStartAt,
      windowEndAt: scheduledServices.windowEndAt,
      cancelReason: scheduledServices.cancelReason,
      isRestorable: isRestorable(now),
      hasShift,
      route: { id: serviceRoutes.id, name: serviceRoutes.name },
      property: {
        id: properties.id,
        name: properties.name,
        timezone: properties.timezone,
      },
      porters: servicePorters,
    })
    .from(scheduledServices)
    .innerJoin(properties, isServiceProperty)
    .innerJoin(
      serviceRoutes,
      eq(serviceRoutes.id, scheduledServices.serviceRouteId),
    );
}

export async function findCompanyService(
  executor: Executor,
  companyId: string,
  serviceId: string,
  now: Date,
): Promise<ScheduledService | undefined> {
  const [service] = await selectServices(executor, now).where(
    and(
      eq(scheduledServices.id, serviceId),
      eq(properties.companyId, companyId),
    ),
  );
  return service;
}

export function selectServicesById(
  executor: Executor,
  serviceIds: string[],
  now: Date,
): Promise<ScheduledService[]> {
  return selectServices(executor, now).where(
    isAnyId(scheduledServices.id, serviceIds),
  );
}

/** Returns, for each route of the property, the first service that is neither cancelled nor ended. */
export function selectNextServices(
  executor: Executor,
  propertyId: string,
  now: Date,
): Promise<ScheduledService[]> {
  return selectServices(executor, now).where(sql`scheduled_services.id in (
    select distinct on (service_route_id) id
    from scheduled_services
    where property_id = ${propertyId} and cancelled_at is null and window_end_at > ${now}
    order by service_route_id, service_date
  )`);
}

/** Sorts unassigned services first, then by date and property name. */
export function selectServicePage(
  executor: Executor,
  {
    after,
    limit,
    ...filter
  }: CompanyScheduleFilter & {
    after: ServiceSortKey | undefined;
    limit: number;
  },
  now: Date,
): Promise<ScheduledService[]> {
  const sortKey = sql`not ${isUnassigned(now)}, scheduled_services.service_date, properties.name, scheduled_services.id`;
  const isAfterCursor =
    after &&
    sql`(${sortKey}) > (${!after.isUnassigned}, ${after.serviceDate}, ${after.propertyName}, ${after.id})`;
  return selectServices(executor, now)
    .where(and(matchesScheduleFilter(filter), isListed, isAfterCursor))
    .orderBy(sortKey)
    .limit(limit);
}

export function selectScheduleDays(
  executor: Executor,
  filter: CompanyScheduleFilter,
  now: Date,
): Promise<ScheduleDay[]> {
  return executor
    .select({
      serviceDate: scheduledServices.serviceDate,
      serviceCount: count(),
      unassignedCount:
        sql`count(*) filter (where ${isUnassigned(now)})`.mapWith(Number),
      cancelledCount: count(scheduledServices.cancelledAt),
    })
    .from(scheduledServices)
    .innerJoin(properties, isServiceProperty)
    .where(and(matchesScheduleFilter(filter), isListed))
    .groupBy(scheduledServices.serviceDate)
    .orderBy(scheduledServices.serviceDate);
}
