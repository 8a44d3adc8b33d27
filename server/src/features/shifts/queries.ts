import { and, desc, eq, inArray, lte, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  bindRows,
  definePreparedQuery,
  fromBoundRows,
} from '../../database/preparedQueries.ts';
import { properties } from '../../database/schema/properties.ts';
import {
  assignments,
  scheduledServices,
} from '../../database/schema/schedule.ts';
import { shifts } from '../../database/schema/shifts.ts';
import type { ServiceReference } from '../snapshots/queries.ts';
import type {
  HeartbeatInput,
  RecentShift,
  Shift,
  ShiftSortKey,
} from './schemas.ts';

const shiftColumns = {
  id: shifts.id,
  assignmentId: shifts.assignmentId,
  porterId: shifts.porterId,
  serviceDate: shifts.serviceDate,
  status: shifts.status,
  clockInAt: shifts.clockInAt,
  clockInLat: shifts.clockInLat,
  clockInLng: shifts.clockInLng,
  clockOutAt: shifts.clockOutAt,
  clockOutLat: shifts.clockOutLat,
  clockOutLng: shifts.clockOutLng,
  lastActivityAt: shifts.lastActivityAt,
  collectedCount: shifts.collectedCount,
};

export const geofenceColumns = {
  id: properties.id,
  lat: properties.lat,
  lng: properties.lng,
  geofenceRadiusM: properties.geofenceRadiusM,
};
export type PropertyGeofence = Pick<
  typeof properties.$inferSelect,
  keyof typeof geofenceColumns
>;

/** Finds an assignment of `porterId`, whether or not it is revoked, cancelled or past. */
export async function findOwnAssignment(
  executor: Executor,
  porterId: string,
  assignmentId: string,
): Promise<
  { service: ServiceReference; property: PropertyGeofence } | undefined
> {
  const [row] = await executor
    .select({ service: scheduledServices, property: geofenceColumns })
    .from(assignments)
    .innerJoin(
      scheduledServices,
      eq(scheduledServices.id, assignments.scheduledServiceId),
    )
    .innerJoin(properties, eq(properties.id, scheduledServices.propertyId))
    .where(
      and(eq(assignments.id, assignmentId), eq(assignments.porterId, porterId)),
    );
  return row;
}

export async function findOwnShift(
  executor: Executor,
  porterId: string,
  shiftId: string,
): Promise<{ shift: Shift; property: PropertyGeofence } | undefined> {
  const [row] = await executor
    .select({ shift: shiftColumns, property: geofenceColumns })
    .from(shifts)
    .innerJoin(properties, eq(properties.id, shifts.propertyId))
    .where(and(eq(shifts.id, shiftId), eq(shifts.porterId, porterId)));
  return row;
}

export function selectAssignmentShifts(
  executor: Executor,
  assignmentId: string,
): Promise<Shift[]> {
  return executor
    .select(shiftColumns)
    .from(shifts)
    .where(eq(shifts.assignmentId, assignmentId))
    .orderBy(shifts.clockInAt);
}

export function selectRecentShifts(
  executor: Executor,
  {
    porterId,
    after,
    limit,
  }: { porterId: string; after: ShiftSortKey | undefined; limit: number },
): Promise<RecentShift[]> {
  return executor
    .select({
      ...shiftColumns,
      propertyName: properties.name,
      timezone: properties.timezone,
    })
    .from(shifts)
    .innerJoin(properties, eq(properties.id, shifts.propertyId))
    .where(
      and(
        eq(shifts.porterId, porterId),
        after &&
          sql`(${shifts.clockInAt}, ${shifts.id}) < (${after.clockInAt}, ${after.id})`,
      ),
    )
    .orderBy(desc(shifts.clockInAt), desc(shifts.id))
    .limit(limit);
}

/** Does nothing when the id exists. */
export async function insertShift(
  executor: Executor,
  shift: typeof shifts.$inferInsert,
): Promise<void> {
  await executor.insert(shifts).values(shift).onConflictDoNothing();
}

type ClockOutColumns = Pick<
  typeof shifts.$inferInsert,
  'clockOutAt' | 'clockOutLat' | 'clockOutLng' | 'clockOutAnomalyCodes'
>;

/** Closes an open or auto-closed shift. A closed shift keeps its first clock-out. */
export async function closeShift(
  executor: Executor,
  shiftId: string,
  clockOut: ClockOutColumns,
): Promise<void> {
  await executor
    .update(shifts)
    .set({ ...clockOut, status: 'closed' })
    .where(and(eq(shifts.id, shiftId), ne(shifts.status, 'closed')));
}

export interface ShiftActivity {
  shiftId: string;
  activityAt?: Date;
  location?: HeartbeatInput;
}

const prepareUpdateActivities = definePreparedQuery(
  'update_shift_activities',
  executor => {
    const isLaterLocation = sql`input."recordedAt" > ${shifts.lastLocationAt}`;
    return executor
      .update(shifts)
      .set({
        lastActivityAt: sql`greatest(${shifts.lastActivityAt}, input."activityAt")`,
        lastLocationAt: sql`greatest(${shifts.lastLocationAt}, input."recordedAt")`,
        lastLat: sql`case when ${isLaterLocation} then input.lat else ${shifts.lastLat} end`,
        lastLng: sql`case when ${isLaterLocation} then input.lng else ${shifts.lastLng} end`,
      })
      .from(
        fromBoundRows({
          shiftId: 'uuid',
          activityAt: 'timestamptz',
          recordedAt: 'timestamptz',
          lat: 'float8',
          lng: 'float8',
        }),
      )
      .where(sql`${shifts.id} = input."shiftId"`);
  },
);

/** Stores each `activityAt` and `location` of distinct shifts, unless the shift has a later one. */
export async function updateShiftActivities(
  executor: Executor,
  activities: ShiftActivity[],
): Promise<void> {
  await prepareUpdateActivities(executor).execute(
    bindRows(
      activities.map(({ location, ...activity }) => ({
        ...activity,
        ...location,
      })),
    ),
  );
}

export function autoCloseOverdueShifts(
  executor: Executor,
  now: Date,
): Promise<{ propertyId: string; porterId: string }[]> {
  const overdueAssignmentIds = executor
    .select({ id: assignments.id })
    .from(assignments)
    .innerJoin(
      scheduledServices,
      eq(scheduledServices.id, assignments.scheduledServiceId),
    )
    .where(lte(scheduledServices.autoCloseAt, now));
  return executor
    .update(shifts)
    .set({ status: 'auto_closed' })
    .where(
      and(
        eq(shifts.status, 'open'),
        inArray(shifts.assignmentId, overdueAssignmentIds),
      ),
    )
    .returning({ propertyId: shifts.propertyId, porterId: shifts.porterId });
}
