import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';

/** One property on one service date, across its routes. */
export interface PropertyDate {
  propertyId: string;
  serviceDate: string;
}

/**
 * Serializes the transactions that change the unit results of one property and date,
 * so that each recount sees all earlier ones. Released when the transaction ends.
 */
export async function lockSummaries(
  transaction: Executor,
  { propertyId, serviceDate }: PropertyDate,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${propertyId}), hashtext(${serviceDate}))`,
  );
}

async function recountServices(
  transaction: Executor,
  { propertyId, serviceDate }: PropertyDate,
): Promise<void> {
  await transaction.execute(sql`
    insert into service_summaries (
      scheduled_service_id, property_id, service_date, window_end_at,
      unit_count, collected_count, no_bin_count, route_unit_count, route_collected_count, route_no_bin_count
    )
    select
      id, property_id, service_date, window_end_at,
      coalesce(sum(unit_count) filter (where is_last_service), 0),
      coalesce(sum(collected_count) filter (where is_last_service), 0),
      coalesce(sum(no_bin_count) filter (where is_last_service), 0),
      sum(unit_count), sum(collected_count), sum(no_bin_count)
    from (
      select *, row_number() over (partition by building_id order by window_end_at desc, id) = 1 as is_last_service
      from scheduled_services
      join building_summaries using (property_id, service_date)
      where property_id = ${propertyId} and service_date = ${serviceDate}
        and cancelled_at is null and building_id = any(snapshot_building_ids)
    ) as service_buildings
    group by id, property_id, service_date, window_end_at
    on conflict (scheduled_service_id) do update set
      window_end_at = excluded.window_end_at,
      unit_count = excluded.unit_count,
      collected_count = excluded.collected_count,
      no_bin_count = excluded.no_bin_count,
      route_unit_count = excluded.route_unit_count,
      route_collected_count = excluded.route_collected_count,
      route_no_bin_count = excluded.route_no_bin_count,
      is_report_requested = false
  `);
}

/** Recounts the summaries of `buildingIds`, then those of the date's services. */
export async function recountBuildings(
  transaction: Executor,
  { propertyId, serviceDate }: PropertyDate,
  buildingIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    update building_summaries as summary
    set (unit_count, collected_count, no_bin_count, skipped_count, photo_count) = (
      select
        count(*),
        count(*) filter (where status = 'collected'),
        count(*) filter (where status = 'no_bin'),
        count(*) filter (where status = 'skipped'),
        count(*) filter (where has_photo)
      from unit_results
      where is_scheduled
        and (property_id, service_date, building_id) = (summary.property_id, summary.service_date, summary.building_id)
    )
    where property_id = ${propertyId} and service_date = ${serviceDate} and ${isAnyId(sql`building_id`, buildingIds)}
  `);
  await recountServices(transaction, { propertyId, serviceDate });
}

export async function recountShifts(
  transaction: Executor,
  shiftIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    update shifts
    set collected_count = (
      select count(*)
      from unit_results
      where unit_results.status = 'collected'
        and (property_id, service_date, shift_id) = (shifts.property_id, shifts.service_date, shifts.id)
    )
    where ${isAnyId(sql`id`, shiftIds)}
  `);
}

/** Recomputes `isCancelled` of each building, and the service summaries. Call it after a service is cancelled or restored. */
export async function updateCancelledBuildings(
  transaction: Executor,
  { propertyId, serviceDate }: PropertyDate,
): Promise<void> {
  await transaction.execute(sql`
    update building_summaries as summary
    set is_cancelled = not exists (
      select from scheduled_services
      where cancelled_at is null
        and (property_id, service_date) = (summary.property_id, summary.service_date)
        and summary.building_id = any(snapshot_building_ids)
    )
    where property_id = ${propertyId} and service_date = ${serviceDate}
  `);
  await transaction.execute(
    sql`delete from service_summaries where property_id = ${propertyId} and service_date = ${serviceDate}`,
  );
  await recountServices(transaction, { propertyId, serviceDate });
}
