import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalFile } from '../adapters/localFile';
import type { Company, Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type LogoChange = LocalFile | 'unchanged' | 'removed';

export type BrandingChanges = Schemas['BrandColors'] & {
  logo: LogoChange;
};

export function useUpdateCompanySettings(): UseMutationResult<
  Company,
  Error,
  Schemas['CompanySettings']
> {
  return useApiMutation(['company'], (api, body) =>
    readData(api.PUT('/company/settings', { body })),
  );
}

export function useUpdateBranding(): UseMutationResult<
  Company,
  Error,
  BrandingChanges
> {
  return useApiMutation(['company'], async (api, { logo, ...colors }) => {
    if (logo === 'removed') {
      await api.DELETE('/company/logo');
    } else if (logo !== 'unchanged') {
      await api.uploadFile('/company/logo', { file: logo });
    }
    return readData(api.PUT('/company/branding', { body: colors }));
  });
}

export function usePhotoRetention(): UseQueryResult<Schemas['PhotoRetention']> {
  const api = useApi();
  return useQuery({
    queryKey: ['company', 'photoRetention'],
    queryFn: ({ signal }) =>
      readData(api.GET('/company/photo-retention', { signal })),
  });
}

export function useUpdatePhotoRetention(): UseMutationResult<
  void,
  Error,
  Schemas['PhotoRetention']
> {
  return useApiMutation(['company'], async (api, body) => {
    await api.PUT('/company/photo-retention', { body });
  });
}
