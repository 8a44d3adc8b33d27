import type { FetchStatus } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { shallowEqual } from 'react-redux';

import { useDependencies } from '../adapters/DependenciesProvider';
import { useAppSelector } from '../redux/hooks';
import { useAssignmentsQuery } from '../services/assignmentQueries';
import {
  overlayAssignment,
  type CurrentAssignment,
} from '../sync/assignmentOverlay';

/** The fields that `QueryBoundary` takes. */
export interface AssignmentQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** An older open shift is a forgotten one, which the server has auto-closed. */
const MAX_SHIFT_DURATION_MS = hoursToMilliseconds(12);

/**
 * Detects an earlier service date's assignment in the cache, which would take tonight's pickups
 * and clock-out. The times come from the device clock, so a wrong clock hides no current work.
 */
function hasExpiredInCache(
  { autoCloseAt, openShift }: CurrentAssignment,
  fetchedAtMs: number,
  nowMs: number,
): boolean {
  const autoCloseAtMs = Date.parse(autoCloseAt);
  const isWorking =
    openShift !== null &&
    nowMs - Date.parse(openShift.clockInAt) < MAX_SHIFT_DURATION_MS;
  return !isWorking && fetchedAtMs < autoCloseAtMs && autoCloseAtMs <= nowMs;
}

/** Returns the porter's cached assignments with queued writes applied. Unchanged objects keep their identity. */
export function useCurrentAssignments(): AssignmentQuery<CurrentAssignment[]> {
  const dependencies = useDependencies();
  const { data: fetched, error, fetchStatus, refetch } = useAssignmentsQuery();

  const data = useAppSelector(({ auth: { user }, queue }) => {
    if (!fetched || !user) {
      return undefined;
    }
    const nowMs = dependencies.clock.getCurrentTime().getTime();
    return fetched.items
      .map(item => overlayAssignment(item, queue.index, user, dependencies))
      .filter(item => !hasExpiredInCache(item, fetched.fetchedAtMs, nowMs));
  }, shallowEqual);

  return { data, error, fetchStatus, refetch };
}

/** `data` is null when the assignment is no longer current. */
export function useCurrentAssignment(
  assignmentId: string,
): AssignmentQuery<CurrentAssignment | null> {
  const query = useCurrentAssignments();
  return {
    ...query,
    data:
      query.data && (query.data.find(({ id }) => id === assignmentId) ?? null),
  };
}
