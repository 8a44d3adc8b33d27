import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Property } from '../types/api';
import { readData } from './apiClient';
import {
  CURSOR_PAGINATION,
  fetchAllPages,
  type PagedQueryResult,
} from './pagination';
import { useApi } from './ServicesProvider';

export function useProperties(): PagedQueryResult<Property> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['properties', 'list'],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/properties', { params: { query: { cursor } }, signal }),
      ),
  });
}

/** Returns every property that the user may read, for a picker. */
export function useAllProperties(): UseQueryResult<Property[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['properties', 'all'],
    queryFn: ({ signal }) =>
      fetchAllPages(query =>
        readData(api.GET('/properties', { params: { query }, signal })),
      ),
  });
}

export function useProperty(id: string): UseQueryResult<Property> {
  const api = useApi();
  return useQuery({
    queryKey: ['properties', 'detail', id],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/properties/{id}', { params: { path: { id } }, signal }),
      ),
    meta: { propertyId: id },
  });
}
