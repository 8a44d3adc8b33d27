import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RequestParams, Schemas } from '../types/api';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';

export type ArchivePickup = Schemas['ArchivePickup'];
export type ArchiveUnit = Schemas['ArchiveUnit'];
export type PickupDetail = Schemas['PickupDetail'];
export type UnitHistoryEntry = Schemas['UnitHistoryEntry'];
export type UnitMatch = Schemas['UnitMatch'];

export type UnitSearchQuery = RequestParams<'get', '/archive/units'>['query'];
type UnitResultQuery = RequestParams<'get', '/archive/results'>['query'];
type UnitHistoryQuery = RequestParams<
  'get',
  '/archive/units/{id}/history'
>['query'];

export function useUnitSearch(
  query: UnitSearchQuery,
): PagedQueryResult<UnitMatch> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['archive', 'units', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/archive/units', {
          params: { query: { ...query, cursor } },
          signal,
        }),
      ),
  });
}

/** Only the results of one date are live: a refetch repeats every loaded page. */
export function useUnitResults(
  query: UnitResultQuery,
): PagedQueryResult<Schemas['UnitResult']> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [query.date ? 'progress' : 'archive', 'results', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/archive/results', {
          params: { query: { ...query, cursor } },
          signal,
        }),
      ),
    meta: { propertyId: query.propertyId },
  });
}

export function useArchiveUnit(id: string): UseQueryResult<ArchiveUnit> {
  const api = useApi();
  return useQuery({
    queryKey: ['properties', 'archiveUnit', id],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/archive/units/{id}', { params: { path: { id } }, signal }),
      ),
  });
}

export function useUnitHistory(
  { id, propertyId }: ArchiveUnit,
  query: UnitHistoryQuery,
): PagedQueryResult<UnitHistoryEntry> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['progress', 'unitHistory', id, query],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/archive/units/{id}/history', {
          params: { path: { id }, query: { ...query, cursor } },
          signal,
        }),
      ),
    meta: { propertyId },
  });
}

export function usePickupDetail(id: string): UseQueryResult<PickupDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['archive', 'pickup', id],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/archive/pickups/{id}', { params: { path: { id } }, signal }),
      ),
  });
}
