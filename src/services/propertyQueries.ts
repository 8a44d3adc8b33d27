import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Property } from '../types/api';
import { readData } from './apiClient';
import { fetchAllPages } from './pagination';
import { useApi } from './ServicesProvider';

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
