import { countDoneUnits } from '../../domain';
import type { CurrentAssignment } from '../../sync/assignmentOverlay';
import { needsVisit } from '../../utils/routeProgress';

export type RouteStatus =
  | 'cancelled'
  | 'reassigned'
  | 'clocked_in'
  | 'done'
  | 'in_progress'
  | 'not_started';

export function getRouteStatus(assignment: CurrentAssignment): RouteStatus {
  if (assignment.openShift !== null) {
    return 'clocked_in';
  }
  if (assignment.cancelledAt !== null) {
    return 'cancelled';
  }
  if (assignment.revokedAt !== null) {
    return 'reassigned';
  }
  if (countDoneUnits(assignment.counts) === 0) {
    return 'not_started';
  }
  return assignment.buildings.some(({ units }) => units.some(needsVisit))
    ? 'in_progress'
    : 'done';
}
