import type { UseMutationResult } from '@tanstack/react-query';

import type { LocalFile } from '../adapters/localFile';
import type { Company, Schemas } from '../types/api';
import { readData } from './apiClient';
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
