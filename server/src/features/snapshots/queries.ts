import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { units } from '../../database/schema/properties.ts';
import { scheduledServices } from '../../database/schema/schedule.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { PropertyDate } from '../summaries/queries.ts';

export interface ServiceReference extends PropertyDate {
  id: string;
}

export function selectDueServices(
  executor: Executor,
  now: Date,
  propertyId?: string,
): Promise<ServiceReference[]> {
  return executor
    .select({
      id: scheduledServices.id,
      propertyId: scheduledServices.propertyId,
      serviceDate: scheduledServices.serviceDate,
    })
    .from(scheduledServices)
    .where(
      and(
        isNull(scheduledServices.snapshotBuildingIds),
        isNull(scheduledServices.cancelledAt),
        lte(scheduledServices.windowStartAt, now),
        propertyId ? eq(scheduledServices.propertyId, propertyId) : undefined,
      ),
    );
}

/** Copies the route's active buildings to the service. Returns undefined when it has a snapshot. */
export async function snapshotBuildings(
  transaction: Executor,
  serviceId: string,
): Promise<string[] | undefined> {
  const { rows } = await transaction.execute<{ buildingIds: string[] }>(sql`
    update scheduled_services
    set snapshot_building_ids = array(
      select buildings.id
      from service_routes
      join buildings on buildings.id = any(service_routes.building_order) and buildings.active
      where service_routes.id = scheduled_services.service_route_id
      order by array_position(service_routes.building_order, buildings.id)
    )
    where id = ${serviceId} and snapshot_building_ids is null
    returning snapshot_building_ids as "buildingIds"
  `);
  return rows[0]?.buildingIds;
}

/** Adds a pending result for each active unit, and an uncounted summary for each of their buildings. */
export async function snapshotUnits(
  transaction: Executor,
  { propertyId, serviceDate }: PropertyDate,
  buildingIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    with scheduled_units as (
      insert into unit_results (unit_id, service_date, property_id, building_id, is_scheduled)
      select id, ${serviceDate}, ${propertyId}, building_id, true
      from units
      where active and ${isAnyId(units.buildingId, buildingIds)}
      on conflict (unit_id, service_date) do update set is_scheduled = true
      returning property_id, service_date, building_id
    )
    insert into building_summaries (property_id, service_date, building_id)
    select distinct property_id, service_date, building_id from scheduled_units
    on conflict do nothing
  `);
}
