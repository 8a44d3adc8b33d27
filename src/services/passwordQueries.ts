import type { UseMutationResult } from '@tanstack/react-query';

import type { RequestBody, Schemas } from '../types/api';
import { readData } from './apiClient';
import { useApiMutation } from './useApiMutation';

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  RequestBody<'put', '/me/password'>
> {
  return useApiMutation([], async (api, body) => {
    await api.PUT('/me/password', { body });
  });
}

export function useCreateResetLink(): UseMutationResult<
  Schemas['SingleUseLink'],
  Error,
  string
> {
  return useApiMutation([], (api, id) =>
    readData(api.POST('/users/{id}/reset-links', { params: { path: { id } } })),
  );
}
