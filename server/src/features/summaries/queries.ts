import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  bindRows,
  definePreparedQuery,
  fromBoundRows,
  isAnyPlaceholderId,
} from '../../database/preparedQueries.ts';
import { buildingSummaries } from '../../database/schema/pickups.ts';
import { serviceSummaries } from '../../database/schema/serviceSummaries.ts';
import { shifts } from '../../database/schema/shifts.ts';

/** One property on one service date, across its routes. */
export interface PropertyDate {
  propertyId: string;
  serviceDate: string;
}

export interface BuildingDate extends PropertyDate {
  buildingId: string;
}

export function listBuildingDates(
  { propertyId, serviceDate }: PropertyDate,
  buildingIds: string[],
): BuildingDate[] {
  return buildingIds.map(buildingId => ({
    propertyId,
    serviceDate,
    buildingId,
  }));
}

const boundPropertyDates = sql`(select distinct * from ${fromBoundRows({ propertyId: 'uuid', serviceDate: 'date' })})`;

// Every transaction locks in the same order, which prevents deadlocks.
const prepareLocks = definePreparedQuery('lock_summaries', executor =>
  executor
    .select({
      lock: sql`pg_advisory_xact_lock(hashtext("propertyId"::text), hashtext("serviceDate"::text))`,
    })
    .from(sql`(${boundPropertyDates} order by 1, 2) as sorted_input`),
);

/**
 * Serializes the transactions that change the unit results of a property and date,
 * so that each recount sees all earlier ones. Released when the transaction ends.
 */
export async function lockSummaries(
  transaction: Executor,
  propertyDates: PropertyDate[],
): Promise<void> {
  await prepareLocks(transaction).execute(bindRows(propertyDates));
}

const prepareRecountServices = definePreparedQuery(
  'recount_services',
  executor =>
    executor
      .insert(serviceSummaries)
      .select(
        executor
          .select({
            scheduledServiceId: sql`id`.as('id'),
            propertyId: sql`property_id`.as('property_id'),
            serviceDate: sql`service_date`.as('service_date'),
            windowEndAt: sql`window_end_at`.as('window_end_at'),
            unitCount: sql`sum(unit_count * is_last_service::int)`.as(
              'unit_count',
            ),
            collectedCount: sql`sum(collected_count * is_last_service::int)`.as(
              'collected_count',
            ),
            noBinCount: sql`sum(no_bin_count * is_last_service::int)`.as(
              'no_bin_count',
            ),
            routeUnitCount: sql`sum(unit_count)`.as('route_unit_count'),
            routeCollectedCount: sql`sum(collected_count)`.as(
              'route_collected_count',
            ),
            routeNoBinCount: sql`sum(no_bin_count)`.as('route_no_bin_count'),
            isReportRequested: sql`false`.as('is_report_requested'),
          })
          .from(
            sql`${boundPropertyDates} as input, lateral (
          select *, row_number() over (partition by building_id order by window_end_at desc, id) = 1 as is_last_service
          from scheduled_services
          join building_summaries using (property_id, service_date)
          where (property_id, service_date) = (input."propertyId", input."serviceDate")
            and cancelled_at is null and building_id = any(snapshot_building_ids)
        ) as service_buildings`,
          )
          .groupBy(sql`id, property_id, service_date, window_end_at`),
      )
      .onConflictDoUpdate({
        target: serviceSummaries.scheduledServiceId,
        set: {
          windowEndAt: sql`excluded.window_end_at`,
          unitCount: sql`excluded.unit_count`,
          collectedCount: sql`excluded.collected_count`,
          noBinCount: sql`excluded.no_bin_count`,
          routeUnitCount: sql`excluded.route_unit_count`,
          routeCollectedCount: sql`excluded.route_collected_count`,
          routeNoBinCount: sql`excluded.route_no_bin_count`,
          isReportRequested: false,
        },
      }),
);

const isBoundBuilding = sql`(property_id, service_date, building_id) = (building."propertyId", building."serviceDate", building."buildingId")`;

const prepareRecountBuildings = definePreparedQuery(
  'recount_buildings',
  executor =>
    executor
      .update(buildingSummaries)
      .set({
        unitCount: sql`counts.unit_count`,
        collectedCount: sql`counts.collected_count`,
        noBinCount: sql`counts.no_bin_count`,
        skippedCount: sql`counts.skipped_count`,
        photoCount: sql`counts.photo_count`,
      })
      .from(
        sql`(select distinct * from ${fromBoundRows({ propertyId: 'uuid', serviceDate: 'date', buildingId: 'uuid' })}) as building, lateral (
          select
            count(*) as unit_count,
            count(*) filter (where status = 'collected') as collected_count,
            count(*) filter (where status = 'no_bin') as no_bin_count,
            count(*) filter (where status = 'skipped') as skipped_count,
            count(*) filter (where has_photo) as photo_count
          from unit_results
          where ${isBoundBuilding} and is_scheduled
        ) as counts`,
      )
      .where(isBoundBuilding),
);

/** Recounts the summaries of the buildings, then those of their services. */
export async function recountBuildings(
  transaction: Executor,
  buildingDates: BuildingDate[],
): Promise<void> {
  const boundRows = bindRows(buildingDates);
  await prepareRecountBuildings(transaction).execute(boundRows);
  await prepareRecountServices(transaction).execute(boundRows);
}

const prepareRecountShifts = definePreparedQuery('recount_shifts', executor =>
  executor
    .update(shifts)
    .set({
      collectedCount: sql`(
        select count(*)
        from unit_results
        where unit_results.status = 'collected'
          and (property_id, service_date, shift_id) = (shifts.property_id, shifts.service_date, shifts.id)
      )`,
    })
    .where(isAnyPlaceholderId(shifts.id, 'shiftIds')),
);

export async function recountShifts(
  transaction: Executor,
  shiftIds: string[],
): Promise<void> {
  await prepareRecountShifts(transaction).execute({ shiftIds });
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
  await prepareRecountServices(transaction).execute(
    bindRows([{ propertyId, serviceDate }]),
  );
}
