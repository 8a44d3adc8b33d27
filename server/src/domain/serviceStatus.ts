import type { SHIFT_STATUSES } from './shifts.ts';

/** A service without a clock-in this long after its window start is late. */
export const LATE_START_THRESHOLD_MINUTES = 15;
const IDLE_THRESHOLD_MINUTES = 20;
const MS_PER_MINUTE = 60_000;

const ATTENTION_STATUSES = [
  'late',
  'idle',
  'unassigned',
  'not_serviced',
  /** Every shift has ended and units are pending. */
  'incomplete',
] as const;

/** In descending order of urgency. */
export const SERVICE_STATUSES = [
  ...ATTENTION_STATUSES,
  'active',
  'scheduled',
  'done',
  'cancelled',
  'no_service',
] as const;
export type ServiceStatus = (typeof SERVICE_STATUSES)[number];

/** The facts about one scheduled service that determine its status. */
export interface ServiceState {
  windowStartAt: Date;
  windowEndAt: Date;
  isCancelled: boolean;
  isAssigned: boolean;
  /** True when no unit of the service's buildings is pending; false before the unit snapshot. */
  isComplete: boolean;
  shifts: readonly {
    status: (typeof SHIFT_STATUSES)[number];
    lastActivityAt: Date;
  }[];
}

export function needsAttention(status: ServiceStatus): boolean {
  return ATTENTION_STATUSES.some(candidate => candidate === status);
}

export function compareUrgency(
  first: ServiceStatus,
  second: ServiceStatus,
): number {
  return SERVICE_STATUSES.indexOf(first) - SERVICE_STATUSES.indexOf(second);
}

function getElapsedMinutes(startAt: Date, now: Date): number {
  return (now.getTime() - startAt.getTime()) / MS_PER_MINUTE;
}

export function getServiceStatus(
  service: ServiceState,
  now: Date,
): ServiceStatus {
  if (service.isCancelled) {
    return 'cancelled';
  }
  if (service.isComplete) {
    return 'done';
  }
  const openShifts = service.shifts.filter(shift => shift.status === 'open');
  if (openShifts.length > 0) {
    const isIdle = openShifts.every(
      shift =>
        getElapsedMinutes(shift.lastActivityAt, now) >= IDLE_THRESHOLD_MINUTES,
    );
    return isIdle ? 'idle' : 'active';
  }
  if (service.shifts.length > 0) {
    return 'incomplete';
  }
  if (now >= service.windowEndAt) {
    return 'not_serviced';
  }
  if (!service.isAssigned) {
    return 'unassigned';
  }
  return getElapsedMinutes(service.windowStartAt, now) >=
    LATE_START_THRESHOLD_MINUTES
    ? 'late'
    : 'scheduled';
}

/**
 * Returns the status of a property on one service date, which is the most urgent status
 * among its `services`, and the service that has it.
 */
export function getPropertyStatus<Service extends ServiceState>(
  services: readonly Service[],
  now: Date,
): { status: ServiceStatus; service: Service | null } {
  const [mostUrgent] = services
    .map(service => ({ service, status: getServiceStatus(service, now) }))
    .sort((first, second) => compareUrgency(first.status, second.status));
  if (!mostUrgent) {
    return { status: 'no_service', service: null };
  }
  const isPartlyServiced =
    mostUrgent.status === 'not_serviced' &&
    services.some(service => !service.isCancelled && service.shifts.length > 0);
  return isPartlyServiced
    ? { ...mostUrgent, status: 'incomplete' }
    : mostUrgent;
}
