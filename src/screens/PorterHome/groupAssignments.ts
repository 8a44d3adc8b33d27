import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { CurrentAssignment } from '../../sync/assignmentOverlay';
import { getCalendarDate } from '../../utils/calendarDate';
import { getRouteStatus, type RouteStatus } from './getRouteStatus';

const SORT_ORDER: Record<RouteStatus, number> = {
  clocked_in: 0,
  in_progress: 1,
  not_started: 1,
  done: 2,
  cancelled: 3,
  reassigned: 3,
};

/** Any earlier, and the previous service date's window start is the nearer one. */
const MAX_LEAD_TIME_MS = hoursToMilliseconds(12);

type ServicePeriod = 'past' | 'current' | 'upcoming';

interface AssignmentGroup {
  serviceDate: string;
  period: ServicePeriod;
  items: CurrentAssignment[];
}

/** The server lists the next service date from midnight, while a porter may still work the previous one. */
export function isUpcoming(
  { windowStartAt }: CurrentAssignment,
  now: Date,
): boolean {
  return Date.parse(windowStartAt) - now.getTime() > MAX_LEAD_TIME_MS;
}

function isPast(
  { serviceDate, windowEndAt, property }: CurrentAssignment,
  now: Date,
): boolean {
  return (
    serviceDate < getCalendarDate(now, property.timezone) &&
    Date.parse(windowEndAt) <= now.getTime()
  );
}

function getServicePeriod(
  items: CurrentAssignment[],
  now: Date,
): ServicePeriod {
  if (items.every(item => isPast(item, now))) {
    return 'past';
  }
  return items.every(item => isUpcoming(item, now)) ? 'upcoming' : 'current';
}

/** Groups by service date, earliest first. Within a group, the open shift and remaining work come first. */
export function groupAssignments(
  assignments: readonly CurrentAssignment[],
  now: Date,
): AssignmentGroup[] {
  const serviceDates = new Set(assignments.map(item => item.serviceDate));
  return [...serviceDates].sort().map(serviceDate => {
    const items = assignments
      .filter(item => item.serviceDate === serviceDate)
      .sort(
        (first, second) =>
          SORT_ORDER[getRouteStatus(first)] -
          SORT_ORDER[getRouteStatus(second)],
      );
    return { serviceDate, period: getServicePeriod(items, now), items };
  });
}
