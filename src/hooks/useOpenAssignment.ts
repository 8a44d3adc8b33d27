import type { CurrentAssignment, RouteShift } from '../sync/assignmentOverlay';
import { useCurrentAssignment } from './useCurrentAssignments';

export type { CurrentAssignment, RouteUnit } from '../sync/assignmentOverlay';

export type OpenAssignment = CurrentAssignment & { openShift: RouteShift };

export function hasOpenShift(
  assignment: CurrentAssignment,
): assignment is OpenAssignment {
  return assignment.openShift !== null;
}

/** Returns null once the porter has no open shift on the assignment. */
export function useOpenAssignment(assignmentId: string): OpenAssignment | null {
  const { data: assignment } = useCurrentAssignment(assignmentId);
  return assignment && hasOpenShift(assignment) ? assignment : null;
}
