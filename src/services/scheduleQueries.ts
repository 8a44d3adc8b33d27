import {
  useInfiniteQuery,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DateRange } from '../domain';
import type { RequestBody, Schemas } from '../types/api';
import type { CancellationScope, PropertyScope } from '../types/schedule';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type CancellationPreview = Schemas['CancellationPreview'];
export type ScheduleDay = Schemas['ScheduleDay'];
export type ScheduledService = Schemas['ScheduledService'];
export type ScheduledServiceDetail = Schemas['ScheduledServiceDetail'];
export type ServicePorter = Schemas['ServicePorter'];

export function useScheduleDays(
  query: DateRange & PropertyScope,
): UseQueryResult<ScheduleDay[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'days', query],
    queryFn: ({ signal }) =>
      readData(api.GET('/schedule/days', { params: { query }, signal })),
    select: page => page.items,
  });
}

export function useScheduledServices(
  filter: DateRange & PropertyScope,
): PagedQueryResult<ScheduledService> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['schedule', 'services', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/scheduled-services', {
          params: { query: { ...filter, cursor } },
          signal,
        }),
      ),
  });
}

export function useScheduledService(
  id: string,
): UseQueryResult<ScheduledServiceDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'service', id],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/scheduled-services/{id}', {
          params: { path: { id } },
          signal,
        }),
      ),
    meta: { additionalTopics: ['progress'] },
  });
}

export function useSetServicePorters(
  id: string,
): UseMutationResult<ScheduledServiceDetail, Error, string[]> {
  return useApiMutation(['schedule'], (api, porterIds) =>
    readData(
      api.PUT('/scheduled-services/{id}/porters', {
        params: { path: { id } },
        body: { porterIds },
      }),
    ),
  );
}

export function useCancellationPreview(
  query: CancellationScope,
): UseQueryResult<CancellationPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'cancellationPreview', query],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/schedule/cancellation-preview', {
          params: { query },
          signal,
        }),
      ),
  });
}

export function useCancelServices(): UseMutationResult<
  Schemas['ServiceCount'],
  Error,
  RequestBody<'post', '/schedule/cancel'>
> {
  return useApiMutation(['schedule'], (api, body) =>
    readData(api.POST('/schedule/cancel', { body })),
  );
}

export function useRestoreServices(): UseMutationResult<
  Schemas['ServiceCount'],
  Error,
  CancellationScope
> {
  return useApiMutation(['schedule'], (api, body) =>
    readData(api.POST('/schedule/restore', { body })),
  );
}
