import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type ServiceRoute = Schemas['ServiceRoute'];
export type ServiceRouteInput = Schemas['ServiceRouteInput'];

const CHANGED_TOPICS = ['properties', 'schedule'] as const;

export function useServiceRoutes(
  propertyId: string,
): UseQueryResult<ServiceRoute[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', 'routes', propertyId],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/properties/{id}/routes', {
          params: { path: { id: propertyId } },
          signal,
        }),
      ),
    select: page => page.items,
    meta: { propertyId, additionalTopics: ['progress'] },
  });
}

/** Updates the route `routeId`, or creates a route when it is undefined. */
export function useSaveServiceRoute(
  propertyId: string,
  routeId: string | undefined,
): UseMutationResult<ServiceRoute, Error, ServiceRouteInput> {
  return useApiMutation(CHANGED_TOPICS, (api, body) =>
    readData(
      routeId
        ? api.PUT('/routes/{id}', { params: { path: { id: routeId } }, body })
        : api.POST('/properties/{id}/routes', {
            params: { path: { id: propertyId } },
            body,
          }),
    ),
  );
}

export function useRemoveServiceRoute(): UseMutationResult<
  void,
  Error,
  string
> {
  return useApiMutation(CHANGED_TOPICS, async (api, id) => {
    await api.DELETE('/routes/{id}', { params: { path: { id } } });
  });
}
