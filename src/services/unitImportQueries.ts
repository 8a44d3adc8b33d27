import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalFile } from '../adapters/localFile';
import type { BuildingSource } from '../domain';
import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApi } from './ServicesProvider';
import type { BuildingInput } from './unitSetupQueries';
import { useApiMutation } from './useApiMutation';

export type ImportPreview = Schemas['UnitImportPreview'];

/** The server detects each option that is omitted. */
export interface ImportOptions {
  unitColumnIndex?: number;
  buildingSource?: BuildingSource;
  buildingColumnIndex?: number;
  defaultBuildingLabel: string;
}

export function useImportPreview(
  propertyId: string,
  file: LocalFile,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['unitImportPreview', propertyId, file, options],
    queryFn: ({ signal }) =>
      api.uploadFile('/properties/{id}/unit-imports/preview', {
        params: { path: { id: propertyId } },
        file,
        fields: Object.fromEntries(
          Object.entries(options).map(([name, value]) => [name, String(value)]),
        ),
        signal,
      }),
    placeholderData: keepPreviousData,
    // Each request uploads the file, so none is repeated in the background.
    staleTime: Infinity,
    refetchInterval: false,
    gcTime: 0,
  });
}

export function useImportUnits(
  propertyId: string,
): UseMutationResult<Schemas['AddedCounts'], Error, BuildingInput[]> {
  return useApiMutation(['properties', 'schedule'], (api, buildings) =>
    readData(
      api.POST('/properties/{id}/unit-imports', {
        params: { path: { id: propertyId } },
        body: { buildings },
      }),
    ),
  );
}
