import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type Building = Schemas['Building'];
export type BuildingDetail = Schemas['BuildingDetail'];
export type BuildingInput = Schemas['BuildingInput'];
export type BuildingUnit = Schemas['BuildingUnit'];

export function useBuildings(propertyId: string): UseQueryResult<Building[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['properties', 'buildings', propertyId],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/properties/{id}/buildings', {
          params: { path: { id: propertyId } },
          signal,
        }),
      ),
    select: page => page.items,
    meta: { propertyId, additionalTopics: ['schedule'] },
  });
}

export function useBuilding(id: string): UseQueryResult<BuildingDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['properties', 'building', id],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/buildings/{id}', { params: { path: { id } }, signal }),
      ),
    meta: { additionalTopics: ['schedule'] },
  });
}

export function useCreateBuilding(
  propertyId: string,
): UseMutationResult<BuildingDetail, Error, BuildingInput> {
  return useApiMutation(['properties', 'schedule'], (api, body) =>
    readData(
      api.POST('/properties/{id}/buildings', {
        params: { path: { id: propertyId } },
        body,
      }),
    ),
  );
}

export function useUpdateBuilding(
  id: string,
): UseMutationResult<BuildingDetail, Error, Schemas['BuildingChanges']> {
  return useApiMutation(['properties', 'schedule'], (api, body) =>
    readData(api.PATCH('/buildings/{id}', { params: { path: { id } }, body })),
  );
}

export function useDeleteBuilding(): UseMutationResult<void, Error, string> {
  return useApiMutation(['properties', 'schedule'], async (api, id) => {
    await api.DELETE('/buildings/{id}', { params: { path: { id } } });
  });
}

export function useReorderBuildings(
  propertyId: string,
): UseMutationResult<void, Error, string[]> {
  return useApiMutation(['properties'], async (api, ids) => {
    await api.PUT('/properties/{id}/building-order', {
      params: { path: { id: propertyId } },
      body: { ids },
    });
  });
}

export function useAddUnits(
  buildingId: string,
): UseMutationResult<Schemas['AddedCounts'], Error, string[]> {
  return useApiMutation(['properties'], (api, unitNumbers) =>
    readData(
      api.POST('/buildings/{id}/units', {
        params: { path: { id: buildingId } },
        body: { unitNumbers },
      }),
    ),
  );
}

export function useUpdateUnit(): UseMutationResult<
  void,
  Error,
  Schemas['UnitChanges'] & { id: string }
> {
  return useApiMutation(['properties'], async (api, { id, ...body }) => {
    await api.PATCH('/units/{id}', { params: { path: { id } }, body });
  });
}

export function useDeleteUnit(): UseMutationResult<void, Error, string> {
  return useApiMutation(['properties'], async (api, id) => {
    await api.DELETE('/units/{id}', { params: { path: { id } } });
  });
}

export function useReorderUnits(
  buildingId: string,
): UseMutationResult<void, Error, string[]> {
  return useApiMutation(['properties'], async (api, ids) => {
    await api.PUT('/buildings/{id}/unit-order', {
      params: { path: { id: buildingId } },
      body: { ids },
    });
  });
}
