import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { unitResults } from '../../database/schema/pickups.ts';
import { buildings, units } from '../../database/schema/properties.ts';
import type { UnitOutcome } from '../../domain/unitOutcomes.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import type {
  ArchiveUnit,
  UnitHistoryEntry,
  UnitResult,
  UnitResultQuery,
  UnitResultSortKey,
} from './schemas.ts';

const FILTER_CONDITIONS = {
  photos: eq(unitResults.hasPhoto, true),
  exceptions: inArray(unitResults.status, ['no_bin', 'skipped']),
  pending: and(
    eq(unitResults.status, 'pending'),
    eq(unitResults.isScheduled, true),
  ),
  // A scalar subquery, because PostgreSQL may plan `exists` as a scan of every pickup.
  flagged: sql`(select anomaly_codes <> '{}' from pickups where pickups.id = pickup_id)`,
};

/** Returns the outcome of each `unit_results` row. */
function selectOutcome(now: Date): SQL<UnitOutcome> {
  const isSameDate = sql`(property_id, service_date) = (unit_results.property_id, unit_results.service_date)`;
  return sql<UnitOutcome>`case
    when unit_results.status <> 'pending' then unit_results.status::text
    when (
      select is_cancelled from building_summaries where ${isSameDate} and building_id = unit_results.building_id
    ) then 'cancelled'
    when (select max(window_end_at) > ${now} from scheduled_services where ${isSameDate} and cancelled_at is null)
      or (select bool_or(status = 'open') from shifts where ${isSameDate}) then 'pending'
    else 'not_serviced'
  end`;
}

export function countFlaggedUnits(
  executor: Executor,
  { propertyId, serviceDate }: PropertyDate,
): Promise<number> {
  return executor.$count(
    unitResults,
    and(
      eq(unitResults.propertyId, propertyId),
      eq(unitResults.serviceDate, serviceDate),
      FILTER_CONDITIONS.flagged,
    ),
  );
}

interface UnitResultRow {
  result: Omit<UnitResult, 'pickup'>;
  sortKey: UnitResultSortKey;
  pickupId: string | null;
}

/** Orders by date, latest first, then by building and unit. */
export function selectUnitResults(
  executor: Executor,
  { propertyId, date, buildingId, filter, limit }: UnitResultQuery,
  after: UnitResultSortKey | undefined,
  now: Date,
): Promise<UnitResultRow[]> {
  const { serviceDate, unitId } = unitResults;
  return executor
    .select({
      result: {
        unitId,
        unitNumber: units.number,
        buildingLabel: buildings.label,
        serviceDate,
        outcome: selectOutcome(now),
      },
      sortKey: {
        serviceDate,
        buildingSortOrder: buildings.sortOrder,
        unitSortOrder: units.sortOrder,
        unitId,
      },
      pickupId: unitResults.pickupId,
    })
    .from(unitResults)
    .innerJoin(units, eq(units.id, unitId))
    .innerJoin(buildings, eq(buildings.id, unitResults.buildingId))
    .where(
      and(
        eq(unitResults.propertyId, propertyId),
        date ? eq(serviceDate, date) : undefined,
        buildingId ? eq(unitResults.buildingId, buildingId) : undefined,
        filter && FILTER_CONDITIONS[filter],
        after &&
          sql`${serviceDate} <= ${after.serviceDate} and (
            ${serviceDate} < ${after.serviceDate}
            or (${buildings.sortOrder}, ${units.sortOrder}, ${unitId}) > (${after.buildingSortOrder}, ${after.unitSortOrder}, ${after.unitId})
          )`,
      ),
    )
    .orderBy(desc(serviceDate), buildings.sortOrder, units.sortOrder, unitId)
    .limit(limit);
}

type UnitHistoryRow = Omit<UnitHistoryEntry, 'pickup' | 'otherPickups'> & {
  pickupId: string | null;
};

/** Lists a unit's dates, latest first. A service that was cancelled before its snapshot has no `unit_results` row. */
export async function selectUnitHistory(
  executor: Executor,
  unit: ArchiveUnit,
  { endDate, limit }: { endDate: string; limit: number },
  now: Date,
): Promise<UnitHistoryRow[]> {
  const { rows } = await executor.execute<UnitHistoryRow>(sql`
    with results as (
      select service_date, ${selectOutcome(now)} as outcome, is_scheduled, pickup_id
      from unit_results
      where unit_id = ${unit.id} and service_date <= ${endDate}
      order by service_date desc
      limit ${limit}
    ), cancellations as (
      select service_date, min(cancel_reason) as cancel_reason
      from scheduled_services
      join service_routes on service_routes.id = service_route_id
      where scheduled_services.property_id = ${unit.propertyId} and service_date <= ${endDate}
        and cancelled_at is not null and ${unit.buildingId} = any(coalesce(snapshot_building_ids, building_order))
      group by service_date
    )
    select
      service_date as "serviceDate",
      coalesce(outcome, 'cancelled') as outcome,
      coalesce(is_scheduled, true) as "isScheduled",
      case when coalesce(outcome, 'cancelled') = 'cancelled' then cancel_reason end as "cancelReason",
      pickup_id as "pickupId"
    from results
    full join cancellations using (service_date)
    order by service_date desc
    limit ${limit}
  `);
  return rows;
}
