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

/** Recomputes `isCancelled` of each building. Call it after a service is cancelled or restored. */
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
}
