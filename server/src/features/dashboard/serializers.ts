import { max } from 'date-fns';
import {
  getPropertyStatus,
  type ServiceState,
  type ServiceStatus,
} from '../../domain/serviceStatus.ts';
import type { Actor } from '../auth/actor.ts';
import type { ServiceRow, ShiftRow } from './queries.ts';
import type {
  OverviewService,
  OverviewShift,
  StatusSummary,
} from './schemas.ts';

export function serializeService(
  row: ServiceRow,
  actor: Actor,
): OverviewService {
  return {
    id: row.id,
    routeName: row.routeName,
    windowStartAt: row.windowStartAt,
    windowEndAt: row.windowEndAt,
    isCancelled: row.isCancelled,
    cancelReason: row.cancelReason,
    porterNames: actor.role === 'admin' ? row.porterNames : [],
  };
}

/** Of the anomaly codes, a manager gets only an off-site clock-in, which the nightly report also marks. */
export function serializeShift(
  shift: OverviewShift,
  actor: Actor,
): OverviewShift {
  if (actor.role === 'admin') {
    return shift;
  }
  return {
    ...shift,
    clockInAnomalyCodes: shift.clockInAnomalyCodes.filter(
      code => code === 'off_site',
    ),
    clockOutAnomalyCodes: [],
  };
}

function listActivePorters(shifts: ShiftRow[]): StatusSummary['activePorters'] {
  return shifts
    .filter(shift => shift.status === 'open')
    .sort(
      (first, second) =>
        second.lastLocationAt.getTime() - first.lastLocationAt.getTime(),
    )
    .filter(
      (shift, index, sorted) =>
        sorted.findIndex(other => other.porterId === shift.porterId) === index,
    )
    .map(shift => ({
      id: shift.porterId,
      name: shift.porterName,
      lastLocationAt: shift.lastLocationAt,
    }));
}

/** A manager sees an idle service as active during its window, and as incomplete after it. */
function getManagerStatus(
  status: ServiceStatus,
  service: ServiceState | null,
  now: Date,
): ServiceStatus {
  if (status !== 'idle' || !service) {
    return status;
  }
  return now < service.windowEndAt ? 'active' : 'incomplete';
}

/**
 * Summarizes the services and shifts of one property and date. Staffing is internal, so for a
 * manager an unassigned service is scheduled or late.
 */
export function summarizeStatus(
  { services, shifts }: { services: ServiceRow[]; shifts: ShiftRow[] },
  actor: Actor,
  now: Date,
): StatusSummary {
  const isAdmin = actor.role === 'admin';
  const { status, service } = getPropertyStatus(
    services.map(row => ({
      row,
      windowStartAt: row.windowStartAt,
      windowEndAt: row.windowEndAt,
      isCancelled: row.isCancelled,
      isComplete: row.isComplete,
      isAssigned: !isAdmin || row.porterNames.length > 0,
      shifts: shifts.filter(shift => shift.scheduledServiceId === row.id),
    })),
    now,
  );
  const activityShifts =
    status === 'idle' && service
      ? service.shifts.filter(shift => shift.status === 'open')
      : shifts;
  return {
    status: isAdmin ? status : getManagerStatus(status, service, now),
    service: service && serializeService(service.row, actor),
    activePorters: listActivePorters(shifts),
    lastActivityAt:
      activityShifts.length > 0
        ? max(activityShifts.map(shift => shift.lastActivityAt))
        : null,
  };
}
