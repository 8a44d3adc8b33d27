import {
  and,
  between,
  eq,
  isNotNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { properties } from '../../database/schema/properties.ts';
import { scheduledServices } from '../../database/schema/schedule.ts';
import { serviceSummaries } from '../../database/schema/serviceSummaries.ts';
import { shifts } from '../../database/schema/shifts.ts';
import type { RouteTimeTotals } from '../../domain/productivity.ts';
import type {
  FigureGroup,
  Figures,
  FilterOptions,
  Grouping,
} from './schemas.ts';

/** Selects the services in a date range whose window ended by `now`. */
export interface AnalyticsScope {
  companyId: string;
  startDate: string;
  endDate: string;
  propertyId?: string;
  porterId?: string;
  region?: string;
  now: Date;
}

/** A table with `property_id` and `service_date`. */
type ServiceDateTable =
  typeof serviceSummaries | typeof scheduledServices | typeof shifts;

function selectGroupKey(
  grouping: Grouping,
  table: ServiceDateTable,
): SQLWrapper {
  return {
    date: table.serviceDate,
    property: properties.id,
    porter: sql`porter_id`,
    region: properties.region,
  }[grouping];
}

const GROUP_NAMES: Record<Grouping, SQL> = {
  date: sql`null`,
  property: sql`properties.name`,
  porter: sql`(select display_name from users where id = assignments.porter_id)`,
  region: sql`null`,
};

function joinScopedRows(table: ServiceDateTable, scope: AnalyticsScope): SQL {
  return sql`${table} join properties on ${and(
    eq(properties.id, table.propertyId),
    eq(properties.companyId, scope.companyId),
    sql`properties.id = ${scope.propertyId}`.if(scope.propertyId),
    sql`properties.region = ${scope.region}`.if(scope.region),
    between(table.serviceDate, scope.startDate, scope.endDate),
  )}`;
}

function joinEndedServices(scope: AnalyticsScope): SQL {
  return sql`${joinScopedRows(serviceSummaries, scope)} and window_end_at <= ${scope.now}`;
}

function isScopedPorter({ porterId }: AnalyticsScope): SQL {
  return porterId ? sql`porter_id = ${porterId}` : sql`true`;
}

type UnitCountRow = Pick<FigureGroup, 'key' | 'name'> &
  Pick<Figures, 'unitCount' | 'collectedCount' | 'noBinCount'>;

export async function selectServiceUnitCounts(
  executor: Executor,
  scope: AnalyticsScope,
  grouping: Exclude<Grouping, 'porter'>,
): Promise<UnitCountRow[]> {
  const { rows } = await executor.execute<UnitCountRow>(sql`
    select
      ${selectGroupKey(grouping, serviceSummaries)} as key,
      ${GROUP_NAMES[grouping]} as name,
      sum(unit_count)::int as "unitCount",
      sum(collected_count)::int as "collectedCount",
      sum(no_bin_count)::int as "noBinCount"
    from ${joinEndedServices(scope)}
    group by key
    order by name, key
  `);
  return rows;
}

/**
 * A porter answers for every unit of the route that no teammate collected, and for the
 * whole route when they were still assigned at window end and never clocked in.
 */
export async function selectPorterUnitCounts(
  executor: Executor,
  scope: AnalyticsScope,
  grouping: Grouping,
): Promise<UnitCountRow[]> {
  // A shift's count includes units outside the route, hence the upper bound.
  const ownCount = sql`least(coalesce(own_shifts.collected_count, 0), route_collected_count)`;
  const hasShift = sql`own_shifts.assignment_id is not null`;
  const teammateCount = sql`case when ${hasShift} then route_collected_count - ${ownCount} else 0 end`;
  const { rows } = await executor.execute<UnitCountRow>(sql`
    select
      ${selectGroupKey(grouping, serviceSummaries)} as key,
      ${GROUP_NAMES[grouping]} as name,
      sum(route_unit_count - ${teammateCount})::int as "unitCount",
      sum(${ownCount})::int as "collectedCount",
      sum(route_no_bin_count)::int as "noBinCount"
    from ${joinEndedServices(scope)}
    join assignments using (scheduled_service_id)
    left join (
      select assignment_id, sum(collected_count)::int as collected_count
      from ${joinScopedRows(shifts, scope)}
      where ${isScopedPorter(scope)}
      group by assignment_id
    ) as own_shifts on own_shifts.assignment_id = assignments.id
    where ${isScopedPorter(scope)}
      and assignments.service_date between ${scope.startDate} and ${scope.endDate}
      and (${hasShift} or revoked_at is null or revoked_at >= window_end_at)
    group by key
    order by name, key
  `);
  return rows;
}

type RouteTimeRow = Pick<FigureGroup, 'key'> &
  Pick<Figures, keyof RouteTimeTotals>;

/** Excludes the few untimed, cancelled and running assignments, which is faster than joining all others. */
export async function selectRouteTimes(
  executor: Executor,
  scope: AnalyticsScope,
  grouping: Grouping,
): Promise<RouteTimeRow[]> {
  const { rows } = await executor.execute<RouteTimeRow>(sql`
    select
      ${selectGroupKey(grouping, shifts)} as key,
      count(distinct assignment_id)::int as "timedRouteCount",
      (extract(epoch from sum(clock_out_at - clock_in_at)) * 1000)::float8 as "timedDurationMs",
      sum(collected_count)::int as "timedCollectedCount"
    from ${joinScopedRows(shifts, scope)}
    where ${isScopedPorter(scope)} and assignment_id not in (
      select assignment_id
      from ${joinScopedRows(shifts, scope)}
      where status <> 'closed'
      union all
      select assignments.id
      from ${joinScopedRows(scheduledServices, scope)}
      join assignments on assignments.scheduled_service_id = scheduled_services.id
      where cancelled_at is not null or window_end_at > ${scope.now}
    )
    group by key
  `);
  return rows;
}

export async function hasEndedService(
  executor: Executor,
  scope: AnalyticsScope,
): Promise<boolean> {
  const { rows } = await executor.execute(
    sql`select from ${joinEndedServices(scope)} limit 1`,
  );
  return rows.length > 0;
}

/** Includes archived properties and former porters, whose past figures remain. */
export async function selectFilterOptions(
  executor: Executor,
  companyId: string,
): Promise<FilterOptions> {
  const { id, name, region } = properties;
  return {
    properties: await executor
      .select({ id, name, region })
      .from(properties)
      .where(eq(properties.companyId, companyId))
      .orderBy(name),
    porters: await executor
      .select({ id: users.id, name: users.displayName })
      .from(users)
      .where(
        and(
          eq(users.companyId, companyId),
          or(eq(users.role, 'porter'), isNotNull(users.porterRoleEndedAt)),
        ),
      )
      .orderBy(users.displayName),
  };
}
