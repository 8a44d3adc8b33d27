import { eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { buildings, properties } from '../../database/schema/properties.ts';
import { getSingleRow, selectLocalDate } from '../../database/sqlHelpers.ts';
import type { UnitCounts } from '../../domain/completion.ts';
import type { PropertyDate } from '../summaries/queries.ts';

// These subqueries count rows: PostgreSQL may plan `exists` as a scan of every service date.

/** Matches the `properties` rows with a service of their local date that has started. */
export function hasStartedLocalDate(now: Date): SQL<boolean> {
  return sql<boolean>`(
    select count(*) > 0 from scheduled_services
    where property_id = properties.id and service_date = ${selectLocalDate(now, sql`properties.timezone`)}
      and (window_start_at <= ${now} or snapshot_building_ids is not null)
  )`;
}

/**
 * Returns the current service date of each `properties` row: its local date, or the previous
 * date while that has an open window or shift and no service of the local date has started.
 */
export function selectCurrentServiceDate(now: Date): SQL<string> {
  const localDate = selectLocalDate(now, sql`properties.timezone`);
  return sql<string>`(
    case
      when ${hasStartedLocalDate(now)} then ${localDate}
      when (
        select count(*) > 0 from scheduled_services
        where property_id = properties.id and service_date = ${localDate} - 1 and window_end_at > ${now}
      ) or (
        select count(*) > 0 from shifts
        where property_id = properties.id and service_date = ${localDate} - 1 and status = 'open'
      ) then ${localDate} - 1
      else ${localDate}
    end
  )`;
}

export async function getCurrentServiceDate(
  executor: Executor,
  propertyId: string,
  now: Date,
): Promise<string> {
  const rows = await executor
    .select({ serviceDate: selectCurrentServiceDate(now) })
    .from(properties)
    .where(eq(properties.id, propertyId));
  return getSingleRow(rows).serviceDate;
}

/** Returns a `targets (property_id, service_date)` relation with one row for each item. */
export function selectTargets(propertyDates: readonly PropertyDate[]): SQL {
  const propertyIds = propertyDates.map(({ propertyId }) => propertyId);
  const serviceDates = propertyDates.map(({ serviceDate }) => serviceDate);
  return sql`unnest(${sql.param(propertyIds)}::uuid[], ${sql.param(serviceDates)}::date[])
    as targets (property_id, service_date)`;
}

/**
 * Returns a `counts` relation with one row for each building whose service is not cancelled.
 * Before its snapshot, a building counts its active units.
 */
function selectCounts(propertyDates: readonly PropertyDate[]): SQL {
  const isTarget = (table: SQL): SQL =>
    sql`(${table}.property_id, ${table}.service_date) = (targets.property_id, targets.service_date)`;
  // The lateral join makes one index lookup for each target, however long the history is.
  return sql`(
    select targets.property_id, target_counts.*
    from ${selectTargets(propertyDates)}, lateral (
      select building_id, unit_count, collected_count, no_bin_count, skipped_count
      from building_summaries as summary
      where ${isTarget(sql`summary`)} and not is_cancelled
      union all
      select
        buildings.id,
        coalesce(unit_count, active_unit_count),
        coalesce(collected_count, 0),
        coalesce(no_bin_count, 0),
        coalesce(skipped_count, 0)
      from buildings
      left join building_summaries as summary on ${isTarget(sql`summary`)} and building_id = buildings.id
      where buildings.active and is_cancelled is not false and buildings.id = any(array(
        select unnest(building_order)
        from scheduled_services as service
        join service_routes on service_routes.id = service_route_id
        where ${isTarget(sql`service`)} and snapshot_building_ids is null and cancelled_at is null
      ))
    ) as target_counts
  ) as counts`;
}

export interface PropertyCounts extends UnitCounts {
  propertyId: string;
}

export interface BuildingCounts extends PropertyCounts {
  id: string;
  label: string;
}

export function selectBuildingCounts(
  executor: Executor,
  propertyDates: readonly PropertyDate[],
): Promise<BuildingCounts[]> {
  return executor
    .select({
      id: buildings.id,
      label: buildings.label,
      propertyId: buildings.propertyId,
      unitCount: sql<number>`unit_count`,
      collectedCount: sql<number>`collected_count`,
      noBinCount: sql<number>`no_bin_count`,
      skippedCount: sql<number>`skipped_count`,
    })
    .from(buildings)
    .innerJoin(selectCounts(propertyDates), sql`building_id = ${buildings.id}`)
    .where(sql`unit_count > 0`)
    .orderBy(buildings.sortOrder, buildings.id);
}

/** Sums the building counts of each property. A property without a service has no row. */
export function selectPropertyCounts(
  executor: Executor,
  propertyDates: readonly PropertyDate[],
): Promise<PropertyCounts[]> {
  return executor
    .select({
      propertyId: sql<string>`property_id`,
      unitCount: sql<number>`sum(unit_count)::int`,
      collectedCount: sql<number>`sum(collected_count)::int`,
      noBinCount: sql<number>`sum(no_bin_count)::int`,
      skippedCount: sql<number>`sum(skipped_count)::int`,
    })
    .from(selectCounts(propertyDates))
    .groupBy(sql`property_id`);
}
