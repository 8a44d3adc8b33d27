import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type PropertySummary = Schemas['PropertySummary'];
export type PropertySetup = Schemas['PropertySetup'];
export type PropertyInput = Schemas['PropertyInput'];

export interface PropertyFilter {
  status: 'active' | 'archived';
  search: string;
}

/** Only an admin may request the status. */
export function useSetupStatus({ enabled = true } = {}): UseQueryResult<
  Schemas['SetupStatus']
> {
  const api = useApi();
  return useQuery({
    queryKey: ['properties', 'setupStatus'],
    queryFn: ({ signal }) => readData(api.GET('/setup/status', { signal })),
    enabled,
    meta: { additionalTopics: ['schedule', 'users'] },
  });
}

export function usePropertySummaries(
  filter: PropertyFilter,
): PagedQueryResult<PropertySummary> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['properties', 'summaries', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/setup/properties', {
          params: { query: { ...filter, cursor } },
          signal,
        }),
      ),
    placeholderData: filter.search ? keepPreviousData : undefined,
    meta: { additionalTopics: ['schedule'] },
  });
}

export function usePropertySetup(id: string): UseQueryResult<PropertySetup> {
  const api = useApi();
  return useQuery({
    queryKey: ['properties', 'setup', id],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/setup/properties/{id}', { params: { path: { id } }, signal }),
      ),
    meta: { propertyId: id, additionalTopics: ['schedule', 'users'] },
  });
}

export function useCreateProperty(): UseMutationResult<
  PropertySetup,
  Error,
  PropertyInput
> {
  return useApiMutation(['properties', 'users'], (api, body) =>
    readData(api.POST('/properties', { body })),
  );
}

export function useUpdateProperty(
  id: string,
): UseMutationResult<PropertySetup, Error, PropertyInput> {
  return useApiMutation(['properties', 'schedule', 'users'], (api, body) =>
    readData(api.PATCH('/properties/{id}', { params: { path: { id } }, body })),
  );
}

export type PropertyAction = 'archive' | 'restore' | 'delete';

export function usePropertyAction(
  id: string,
): UseMutationResult<void, Error, PropertyAction> {
  return useApiMutation(['properties', 'schedule'], async (api, action) => {
    const params = { path: { id } };
    if (action === 'delete') {
      await api.DELETE('/properties/{id}', { params });
    } else {
      await api.POST(`/properties/{id}/${action}`, { params });
    }
  });
}
