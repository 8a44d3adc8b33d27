import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import type { AnomalyCode } from '../../domain/anomalies.ts';
import { LATE_START_THRESHOLD_MINUTES } from '../../domain/serviceStatus.ts';
import type { ComplianceDate, PropertyDateRange } from './schemas.ts';

/** With one of these, a clock-in does not show that the porter was on site at its time. */
const UNVERIFIED_CLOCK_IN_CODES: AnomalyCode[] = [
  'off_site',
  'no_location_fix',
  'mock_location',
  'clock_skew',
];

type DateCounts = Omit<ComplianceDate, 'completionPct'>;

/** Returns the counts of each date whose services have all ended. Ignores cancelled services. */
export async function selectDateCounts(
  executor: Executor,
  { propertyId, startDate, endDate }: PropertyDateRange,
  now: Date,
): Promise<DateCounts[]> {
  const { rows } = await executor.execute<DateCounts>(sql`
    with starts as (
      select
        service.service_date,
        count(shifts.id) > 0 as is_serviced,
        count(distinct service.id) as scheduled_count,
        count(distinct service.id) filter (
          where shifts.clock_in_at < service.window_start_at + make_interval(mins => ${LATE_START_THRESHOLD_MINUTES})
            and (shifts.clock_out_at is null or shifts.clock_out_at > service.window_start_at)
            and not shifts.clock_in_anomaly_codes && ${sql.param(UNVERIFIED_CLOCK_IN_CODES)}::text[]
        ) as on_time_count
      from scheduled_services as service
      left join assignments on assignments.scheduled_service_id = service.id
      left join shifts on shifts.assignment_id = assignments.id
      where service.property_id = ${propertyId}
        and service.service_date between ${startDate} and ${endDate}
        and service.cancelled_at is null
      group by service.service_date
      having max(service.window_end_at) <= ${now}
    )
    select
      starts.service_date as "serviceDate",
      starts.is_serviced as "isServiced",
      starts.scheduled_count::int as "scheduledStartCount",
      starts.on_time_count::int as "onTimeStartCount",
      totals.*
    from starts
    cross join lateral (
      select
        coalesce(sum(unit_count), 0)::int as "unitCount",
        coalesce(sum(collected_count), 0)::int as "collectedCount",
        coalesce(sum(no_bin_count), 0)::int as "noBinCount",
        coalesce(sum(skipped_count), 0)::int as "skippedCount",
        coalesce(sum(photo_count), 0)::int as "photoCount"
      from building_summaries
      where property_id = ${propertyId} and service_date = starts.service_date and not is_cancelled
    ) as totals
    order by starts.service_date
  `);
  return rows;
}
