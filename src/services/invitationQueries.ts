import {
  useInfiniteQuery,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';
import type { PeopleFilter } from './userQueries';

export type Invitation = Schemas['Invitation'];

export function useInvitations(
  filter: PeopleFilter,
): PagedQueryResult<Invitation> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['users', 'invitations', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/invitations', {
          params: { query: { ...filter, cursor } },
          signal,
        }),
      ),
  });
}

export function useCreateInvitation(): UseMutationResult<
  Invitation,
  Error,
  Schemas['InvitationInput']
> {
  return useApiMutation(['users'], (api, body) =>
    readData(api.POST('/invitations', { body })),
  );
}

export function useCreateInvitationLink(): UseMutationResult<
  Schemas['SingleUseLink'],
  Error,
  string
> {
  return useApiMutation(['users'], (api, id) =>
    readData(api.POST('/invitations/{id}/links', { params: { path: { id } } })),
  );
}

export function useResendInvitation(): UseMutationResult<void, Error, string> {
  return useApiMutation(['users'], async (api, id) => {
    await api.POST('/invitations/{id}/resend', { params: { path: { id } } });
  });
}

export function useRevokeInvitation(): UseMutationResult<void, Error, string> {
  return useApiMutation(['users'], async (api, id) => {
    await api.DELETE('/invitations/{id}', { params: { path: { id } } });
  });
}
