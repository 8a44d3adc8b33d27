import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Clock } from '../adapters/clock';
import { useDependencies } from '../adapters/DependenciesProvider';
import type { Assignment } from '../types/api';
import { readData } from './apiClient';
import { useUserServices } from './ServicesProvider';
import type { UserServices } from './userServices';

export interface FetchedAssignments {
  items: Assignment[];
  /** By the device clock. */
  fetchedAtMs: number;
}

const { queryKey } = queryOptions<FetchedAssignments>({
  queryKey: ['assignments', 'current'],
});

/**
 * The server lists an ended or revoked assignment only while it knows of an open shift. A cached
 * assignment therefore stays if its clock-in was not acknowledged when the request started.
 */
async function fetchAssignments(
  { api, queryClient, syncEngine }: UserServices,
  clock: Clock,
): Promise<FetchedAssignments> {
  const knownShiftIds = syncEngine
    .listClockIns()
    .filter(clockIn => clockIn.syncState === 'synced')
    .map(clockIn => clockIn.id);
  const { items } = await readData(api.GET('/assignments'));
  const unknownClockIns = syncEngine
    .listClockIns()
    .filter(clockIn => !knownShiftIds.includes(clockIn.id));
  const cachedItems = queryClient.getQueryData(queryKey)?.items ?? [];
  const retainedItems = cachedItems.filter(
    ({ id }) =>
      unknownClockIns.some(clockIn => clockIn.assignmentId === id) &&
      !items.some(item => item.id === id),
  );
  return {
    items: [...retainedItems, ...items],
    fetchedAtMs: clock.getCurrentTime().getTime(),
  };
}

/** The server's data alone. Screens use `useCurrentAssignments`, which applies queued writes. */
export function useAssignmentsQuery(): UseQueryResult<FetchedAssignments> {
  const services = useUserServices();
  const { clock } = useDependencies();
  const hasTeammates = services.queryClient
    .getQueryData(queryKey)
    ?.items.some(assignment => assignment.teammateNames.length > 0);

  return useQuery({
    queryKey,
    queryFn: () => fetchAssignments(services, clock),
    meta: {
      isPersisted: true,
      // Without teammates, every progress event is the echo of the porter's own pickup.
      additionalTopics: hasTeammates
        ? ['properties', 'progress']
        : ['properties'],
    },
  });
}
