import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { scheduledServices } from '../../database/schema/schedule.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { selectServices, type ServiceRow } from './queries.ts';

/** Returns the started services without a shift whose window ends between the two instants. */
export function selectServicesWithoutShift(
  executor: Executor,
  now: Date,
  { earliestEndAt, latestEndAt }: { earliestEndAt: Date; latestEndAt: Date },
): Promise<ServiceRow[]> {
  return selectServices(
    executor,
    sql`${scheduledServices.windowEndAt} between ${earliestEndAt} and ${latestEndAt}
      and ${scheduledServices.windowStartAt} <= ${now}
      and not exists (
        select from assignments
        join shifts on shifts.assignment_id = assignments.id
        where assignments.scheduled_service_id = ${scheduledServices.id}
      )`,
  );
}

export async function selectServiceProperty(
  executor: Executor,
  { propertyId }: ServiceRow,
): Promise<PropertyRow> {
  return getSingleRow(
    await executor
      .select()
      .from(properties)
      .where(eq(properties.id, propertyId)),
  );
}
