import {
  useInfiniteQuery,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { RequestParams, Schemas } from '../types/api';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type ReturnVisit = Schemas['ReturnVisit'];

export function useReturnVisits(
  query: RequestParams<'get', '/return-visits'>['query'],
): PagedQueryResult<ReturnVisit> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['returnVisits', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/return-visits', {
          params: { query: { ...query, cursor } },
          signal,
        }),
      ),
    meta: { propertyId: query.propertyId },
  });
}

export function useRequestReturnVisit(): UseMutationResult<
  ReturnVisit,
  Error,
  Schemas['ReturnVisitInput']
> {
  return useApiMutation(['returnVisits'], (api, body) =>
    readData(api.POST('/return-visits', { body })),
  );
}

export function useWithdrawReturnVisit(): UseMutationResult<
  void,
  Error,
  string
> {
  return useApiMutation(['returnVisits'], async (api, id) => {
    await api.DELETE('/return-visits/{id}', { params: { path: { id } } });
  });
}
