import { useInfiniteQuery } from '@tanstack/react-query';

import type { LocationFix } from '../adapters/location';
import type { Schemas } from '../types/api';
import { readData, type ApiClient } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';

/** The first page must cover the two weeks whose hours the Account screen totals. */
const PAGE_SIZE = 100;

export type RecentShift = Schemas['RecentShift'];

export function useOwnShifts(): PagedQueryResult<RecentShift> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['assignments', 'ownShifts'],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/me/shifts', {
          params: { query: { cursor, limit: PAGE_SIZE } },
          signal,
        }),
      ),
    meta: { isPersisted: true },
  });
}

export async function sendHeartbeat(
  api: ApiClient,
  shiftId: string,
  { lat, lng, timestampMs }: LocationFix,
): Promise<void> {
  await api.POST('/shifts/{id}/heartbeat', {
    params: { path: { id: shiftId } },
    body: { lat, lng, recordedAt: new Date(timestampMs).toISOString() },
  });
}
