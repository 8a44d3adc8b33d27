import {
  useInfiniteQuery,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Role } from '../domain';
import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import {
  CURSOR_PAGINATION,
  fetchAllPages,
  type PagedQueryResult,
} from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type User = Schemas['User'];
export type UserDetail = Schemas['UserDetail'];
export type UserChanges = Schemas['UserChanges'];

export interface PeopleFilter {
  role?: Role;
  search?: string;
}

export function useUsers(
  filter: PeopleFilter & { active: boolean },
): PagedQueryResult<User> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['users', 'list', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/users', { params: { query: { ...filter, cursor } }, signal }),
      ),
  });
}

/** Returns every active user with `role`, for a picker. Only an admin may use it. */
export function useActiveUsers(role: Role): UseQueryResult<User[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['users', 'active', role],
    queryFn: ({ signal }) =>
      fetchAllPages(page =>
        readData(
          api.GET('/users', {
            params: { query: { ...page, role, active: true } },
            signal,
          }),
        ),
      ),
  });
}

export function useUser(id: string): UseQueryResult<UserDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['users', 'detail', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/users/{id}', { params: { path: { id } }, signal })),
    meta: { additionalTopics: ['properties', 'schedule'] },
  });
}

export function useUpdateUser(
  id: string,
): UseMutationResult<UserDetail, Error, UserChanges> {
  return useApiMutation(['users', 'properties', 'schedule'], (api, body) =>
    readData(api.PATCH('/users/{id}', { params: { path: { id } }, body })),
  );
}
