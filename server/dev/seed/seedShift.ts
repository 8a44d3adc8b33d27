import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../src/database/connection.ts';
import { assignments } from '../../src/database/schema/schedule.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { getSingleRow, isAnyId } from '../../src/database/sqlHelpers.ts';
import type { Coordinates } from '../../src/domain/geofence.ts';
import { PRESET_REASONS } from '../../src/domain/pickups.ts';
import type { Shift } from '../../src/features/shifts/schemas.ts';
import type { ServiceReference } from '../../src/features/snapshots/queries.ts';
import {
  listBuildingDates,
  recountBuildings,
  recountShifts,
} from '../../src/features/summaries/queries.ts';

const NO_BIN_RATE = 0.24;

export interface ShiftPlan {
  service: ServiceReference;
  location: Coordinates;
  porterId: string;
  buildingIds: string[];
  status: Shift['status'];
  clockInAt: Date;
  lastActivityAt: Date;
  doneCount: number;
  skipRate: number;
}

/** Inserts evenly spaced pickups for the first `doneCount` units, in one statement for speed. */
async function seedPickups(
  transaction: Executor,
  shiftId: string,
  plan: ShiftPlan,
): Promise<void> {
  const { service, location, porterId } = plan;
  const secondsPerUnit =
    (plan.lastActivityAt.getTime() - plan.clockInAt.getTime()) /
    1000 /
    plan.doneCount;
  await transaction.execute(sql`
    with visits as (
      select
        units.id as unit_id, units.number, gen_random_uuid() as id, random() as sample,
        ${plan.clockInAt}::timestamptz
          + make_interval(secs => ${secondsPerUnit}) * row_number() over (order by buildings.sort_order, units.sort_order)
          as captured_at
      from units
      join buildings on buildings.id = units.building_id
      where ${isAnyId(sql`buildings.id`, plan.buildingIds)}
      order by captured_at
      limit ${plan.doneCount}
    ), results as (
      select *, case
        when sample < ${plan.skipRate} then 'skipped'
        when sample < ${plan.skipRate + NO_BIN_RATE} then 'no_bin'
        else 'collected'
      end::pickup_status as status
      from visits
    ), new_photos as (
      insert into photos (photo_key, uploader_id, storage_key, sha256, uploaded_at, app_version, device_model)
      select id, ${porterId}, 'seed/' || number || '.jpg', md5(id::text), captured_at, '1.0.0', 'Pixel 8a'
      from results
      where status = 'collected'
    ), new_pickups as (
      insert into pickups (
        id, shift_id, unit_id, porter_id, service_date, revision, status, reason, photo_key,
        captured_at, received_at, lat, lng, accuracy_m
      )
      select
        id, ${shiftId}, unit_id, ${porterId}, ${service.serviceDate}, 1, status,
        case status
          when 'no_bin' then ${PRESET_REASONS.no_bin[0]}
          when 'skipped' then (${sql.param(PRESET_REASONS.skipped)}::text[])[1 + floor(random() * ${PRESET_REASONS.skipped.length})]
        end,
        case when status = 'collected' then id end,
        captured_at, captured_at + interval '3 seconds',
        ${location.lat} + (random() - 0.5) / 2000, ${location.lng} + (random() - 0.5) / 2000, 4 + round(random() * 12)
      from results
    )
    update unit_results
    set status = results.status, pickup_id = results.id, shift_id = ${shiftId}, has_photo = results.status = 'collected'
    from results
    where unit_results.unit_id = results.unit_id and unit_results.service_date = ${service.serviceDate}
  `);
}

export async function seedShift(
  transaction: Executor,
  plan: ShiftPlan,
): Promise<void> {
  const { service, location, porterId, status, clockInAt, lastActivityAt } =
    plan;
  const { propertyId, serviceDate } = service;
  const assignment = getSingleRow(
    await transaction
      .insert(assignments)
      .values({ scheduledServiceId: service.id, porterId, serviceDate })
      .onConflictDoUpdate({
        target: [assignments.scheduledServiceId, assignments.porterId],
        set: { revokedAt: null },
      })
      .returning(),
  );
  const shiftId = randomUUID();
  const clockOut = {
    clockOutAt: lastActivityAt,
    clockOutLat: location.lat,
    clockOutLng: location.lng,
  };
  await transaction.insert(shifts).values({
    id: shiftId,
    assignmentId: assignment.id,
    porterId,
    propertyId,
    serviceDate,
    status,
    clockInAt,
    clockInLat: location.lat,
    clockInLng: location.lng,
    clockInAccuracyM: 8,
    lastActivityAt,
    lastLocationAt: lastActivityAt,
    lastLat: location.lat,
    lastLng: location.lng,
    ...(status === 'closed' && clockOut),
  });
  await seedPickups(transaction, shiftId, plan);
  await recountBuildings(
    transaction,
    listBuildingDates(service, plan.buildingIds),
  );
  await recountShifts(transaction, [shiftId]);
}
