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

interface AssignmentGroup {
  serviceDate: string;
  /** True once midnight has passed at every property of the group. */
  isPast: boolean;
  items: CurrentAssignment[];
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
    const isPast = items.every(
      ({ property }) => serviceDate < getCalendarDate(now, property.timezone),
    );
    return { serviceDate, isPast, items };
  });
}
