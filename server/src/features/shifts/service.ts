import { max } from 'date-fns';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { detectAnomalies } from '../../domain/anomalies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { convertToServerTime, type DeviceInfo } from '../../http/deviceInfo.ts';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { assertRecordedWhileActive, type Actor } from '../auth/actor.ts';
import { snapshotService } from '../snapshots/service.ts';
import * as queries from './queries.ts';
import {
  shiftSortKeySchema,
  type ClockInInput,
  type ClockOutInput,
  type HeartbeatInput,
  type RecentShift,
  type Shift,
} from './schemas.ts';

async function getOwnShift(
  executor: Executor,
  actor: Actor,
  shiftId: string,
): Promise<{ shift: Shift; property: queries.PropertyGeofence }> {
  return requireFound(
    await queries.findOwnShift(executor, actor.userId, shiftId),
    `shift ${shiftId}`,
  );
}

/**
 * Opens a shift. Idempotent by `input.id`. A clock-in outside the geofence gets an anomaly
 * code instead of a refusal, which would orphan the pickups that are queued behind it.
 */
export async function clockIn(
  { database, clock, eventBus }: Dependencies,
  actor: Actor,
  input: ClockInInput,
  device: DeviceInfo,
): Promise<Shift> {
  const { id, assignmentId, clockInAt, clockInLat, clockInLng } = input;
  const receivedAt = clock.now();
  const activityAt = convertToServerTime(clockInAt, device, receivedAt);
  assertRecordedWhileActive(actor, activityAt);
  const { service, property } = requireFound(
    await queries.findOwnAssignment(database, actor.userId, assignmentId),
    `assignment ${assignmentId}`,
  );
  const shift = await database.transaction(async transaction => {
    await snapshotService(transaction, service);
    await queries.insertShift(transaction, {
      id,
      assignmentId,
      porterId: actor.userId,
      propertyId: property.id,
      serviceDate: service.serviceDate,
      clockInAt,
      clockInLat,
      clockInLng,
      clockInAccuracyM: input.accuracyM,
      clockInAnomalyCodes: detectAnomalies({
        property,
        location: { ...input, lat: clockInLat, lng: clockInLng },
        recordedAt: clockInAt,
        sentAt: device.sentAt,
        receivedAt,
      }),
      lastActivityAt: activityAt,
      lastLocationAt: activityAt,
      lastLat: clockInLat,
      lastLng: clockInLng,
    });
    const stored = await queries.findOwnShift(transaction, actor.userId, id);
    if (stored?.shift.assignmentId !== assignmentId) {
      throw new ApiError(
        'id_conflict',
        `shift ${id} exists with a different assignmentId`,
      );
    }
    return stored.shift;
  });
  eventBus.publish({ topic: 'progress', propertyId: property.id });
  return shift;
}

/** Closes a shift. Idempotent. It replaces an auto-close. */
export async function clockOut(
  { database, clock, eventBus }: Dependencies,
  actor: Actor,
  input: ClockOutInput & { shiftId: string },
  device: DeviceInfo,
): Promise<Shift> {
  const { shiftId, clockOutAt, clockOutLat, clockOutLng } = input;
  const { shift, property } = await getOwnShift(database, actor, shiftId);
  const anomalyCodes = new Set(
    detectAnomalies({
      property,
      location: { ...input, lat: clockOutLat, lng: clockOutLng },
      recordedAt: clockOutAt,
      sentAt: device.sentAt,
      receivedAt: clock.now(),
    }),
  );
  if (clockOutAt < shift.clockInAt) {
    // The device clock was set back during the shift.
    anomalyCodes.add('clock_skew');
  }
  await queries.closeShift(database, shiftId, {
    clockOutAt: max([clockOutAt, shift.clockInAt]),
    clockOutLat,
    clockOutLng,
    clockOutAnomalyCodes: [...anomalyCodes],
  });
  eventBus.publish({ topic: 'progress', propertyId: property.id });
  return (await getOwnShift(database, actor, shiftId)).shift;
}

export async function recordHeartbeat(
  { database, clock, eventBus }: Dependencies,
  actor: Actor,
  { shiftId, ...location }: HeartbeatInput & { shiftId: string },
  device: DeviceInfo,
): Promise<void> {
  const { shift, property } = await getOwnShift(database, actor, shiftId);
  if (shift.status !== 'open') {
    return;
  }
  const recordedAt = convertToServerTime(
    location.recordedAt,
    device,
    clock.now(),
  );
  await queries.updateShiftActivities(database, [
    { shiftId, location: { ...location, recordedAt } },
  ]);
  eventBus.publish({ topic: 'progress', propertyId: property.id });
}

export async function listOwnShifts(
  { database }: Dependencies,
  actor: Actor,
  query: PageQuery,
): Promise<Page<RecentShift>> {
  const shifts = await queries.selectRecentShifts(database, {
    porterId: actor.userId,
    after: decodeCursor(query.cursor, shiftSortKeySchema),
    limit: query.limit + 1,
  });
  return buildPage(shifts, query.limit, ({ clockInAt, id }) => ({
    clockInAt,
    id,
  }));
}

export async function autoCloseShifts({
  database,
  clock,
  eventBus,
}: Dependencies): Promise<void> {
  for (const shift of await queries.autoCloseOverdueShifts(
    database,
    clock.now(),
  )) {
    eventBus.publish({ topic: 'progress', propertyId: shift.propertyId });
    eventBus.publish({ topic: 'assignments', userId: shift.porterId });
  }
}
