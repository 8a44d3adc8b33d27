import { eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { getSingleRow, selectLocalDate } from '../../database/sqlHelpers.ts';
import type { PropertyDate } from '../summaries/queries.ts';

/**
 * Returns the current service date of each `properties` row: its local date, or the previous
 * date while that has an open window or shift and no service of the local date has started.
 */
export function selectCurrentServiceDate(now: Date): SQL<string> {
  const localDate = selectLocalDate(now, sql`properties.timezone`);
  return sql<string>`(
    case
      when exists (
        select from scheduled_services
        where property_id = properties.id and service_date = ${localDate}
          and (window_start_at <= ${now} or snapshot_building_ids is not null)
      ) then ${localDate}
      when exists (
        select from scheduled_services
        where property_id = properties.id and service_date = ${localDate} - 1 and window_end_at > ${now}
      ) or exists (
        select from shifts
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

export type BuildingCounts = {
  id: string;
  label: string;
  unitCount: number;
  collectedCount: number;
  noBinCount: number;
  skippedCount: number;
};

/**
 * Returns the counts of each building with a service that is not cancelled. Before its
 * snapshot, a building counts its active units.
 */
export async function selectBuildingCounts(
  executor: Executor,
  { propertyId, serviceDate }: PropertyDate,
): Promise<BuildingCounts[]> {
  const { rows } = await executor.execute<BuildingCounts>(sql`
    select
      buildings.id,
      buildings.label,
      coalesce(
        summary.unit_count,
        (select count(*)::int from units where units.building_id = buildings.id and units.active)
      ) as "unitCount",
      coalesce(summary.collected_count, 0) as "collectedCount",
      coalesce(summary.no_bin_count, 0) as "noBinCount",
      coalesce(summary.skipped_count, 0) as "skippedCount"
    from buildings
    left join building_summaries as summary
      on (summary.property_id, summary.service_date, summary.building_id) = (${propertyId}, ${serviceDate}, buildings.id)
    where buildings.property_id = ${propertyId}
      and (
        not summary.is_cancelled
        or buildings.active and buildings.id in (
          select unnest(service_routes.building_order)
          from scheduled_services as service
          join service_routes on service_routes.id = service.service_route_id
          where (service.property_id, service.service_date) = (${propertyId}, ${serviceDate})
            and service.snapshot_building_ids is null
            and service.cancelled_at is null
        )
      )
    order by buildings.sort_order, buildings.id
  `);
  return rows.filter(building => building.unitCount > 0);
}
