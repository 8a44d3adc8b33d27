import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { properties } from '../../database/schema/properties.ts';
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

const GROUP_KEYS: Record<Grouping, SQL> = {
  date: sql`summary.service_date`,
  property: sql`properties.id`,
  porter: sql`assignments.porter_id`,
  region: sql`properties.region`,
};

const GROUP_NAMES: Record<Grouping, SQL> = {
  date: sql`null`,
  property: sql`properties.name`,
  porter: sql`(select display_name from users where id = assignments.porter_id)`,
  region: sql`null`,
};

function joinScopedServices(scope: AnalyticsScope): SQL {
  return sql`
    service_summaries as summary
    join properties on ${and(
      sql`properties.id = summary.property_id`,
      sql`properties.company_id = ${scope.companyId}`,
      sql`properties.id = ${scope.propertyId}`.if(scope.propertyId),
      sql`properties.region = ${scope.region}`.if(scope.region),
      sql`summary.service_date between ${scope.startDate} and ${scope.endDate}`,
      sql`summary.window_end_at <= ${scope.now}`,
    )}
  `;
}

/** The date conditions only bound the scans of the two tables. */
function joinAssignmentShifts(scope: AnalyticsScope): SQL {
  return sql`
    join assignments on ${and(
      sql`assignments.scheduled_service_id = summary.scheduled_service_id`,
      sql`assignments.porter_id = ${scope.porterId}`.if(scope.porterId),
      sql`assignments.service_date between ${scope.startDate} and ${scope.endDate}`,
    )}
    left join (
      select
        assignment_id,
        sum(collected_count)::int as collected_count,
        sum(clock_out_at - clock_in_at) as duration,
        bool_and(status = 'closed') as is_timed
      from shifts
      where ${and(
        sql`property_id in (select id from properties where company_id = ${scope.companyId})`,
        sql`property_id = ${scope.propertyId}`.if(scope.propertyId),
        sql`porter_id = ${scope.porterId}`.if(scope.porterId),
        sql`service_date between ${scope.startDate} and ${scope.endDate}`,
      )}
      group by assignment_id
    ) as own_shifts on own_shifts.assignment_id = assignments.id
  `;
}

export type UnitCountRow = Pick<FigureGroup, 'key' | 'name'> &
  Pick<Figures, 'unitCount' | 'collectedCount' | 'noBinCount'>;

export async function selectServiceUnitCounts(
  executor: Executor,
  scope: AnalyticsScope,
  grouping: Exclude<Grouping, 'porter'>,
): Promise<UnitCountRow[]> {
  const { rows } = await executor.execute<UnitCountRow>(sql`
    select
      ${GROUP_KEYS[grouping]} as key,
      ${GROUP_NAMES[grouping]} as name,
      sum(unit_count)::int as "unitCount",
      sum(collected_count)::int as "collectedCount",
      sum(no_bin_count)::int as "noBinCount"
    from ${joinScopedServices(scope)}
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
      ${GROUP_KEYS[grouping]} as key,
      ${GROUP_NAMES[grouping]} as name,
      sum(route_unit_count - ${teammateCount})::int as "unitCount",
      sum(${ownCount})::int as "collectedCount",
      sum(route_no_bin_count)::int as "noBinCount"
    from ${joinScopedServices(scope)} ${joinAssignmentShifts(scope)}
    where ${hasShift} or revoked_at is null or revoked_at >= summary.window_end_at
    group by key
    order by name, key
  `);
  return rows;
}

type RouteTimeRow = Pick<FigureGroup, 'key'> &
  Pick<Figures, keyof RouteTimeTotals>;

export async function selectRouteTimes(
  executor: Executor,
  scope: AnalyticsScope,
  grouping: Grouping,
): Promise<RouteTimeRow[]> {
  const { rows } = await executor.execute<RouteTimeRow>(sql`
    select
      ${GROUP_KEYS[grouping]} as key,
      count(*)::int as "timedRouteCount",
      (extract(epoch from sum(own_shifts.duration)) * 1000)::float8 as "timedDurationMs",
      sum(own_shifts.collected_count)::int as "timedCollectedCount"
    from ${joinScopedServices(scope)} ${joinAssignmentShifts(scope)}
    where own_shifts.is_timed
    group by key
  `);
  return rows;
}

export async function hasEndedService(
  executor: Executor,
  scope: AnalyticsScope,
): Promise<boolean> {
  const { rows } = await executor.execute(
    sql`select from ${joinScopedServices(scope)} limit 1`,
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
