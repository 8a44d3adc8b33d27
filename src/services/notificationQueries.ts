import {
  useInfiniteQuery,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type Notification = Schemas['Notification'];

export function useNotifications(): PagedQueryResult<Notification> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['notifications', 'list'],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/notifications', { params: { query: { cursor } }, signal }),
      ),
    meta: { isPersisted: true },
  });
}

export function useUnreadCountQuery(): UseQueryResult<{ unreadCount: number }> {
  const api = useApi();
  return useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: ({ signal }) =>
      readData(api.GET('/notifications/unread-count', { signal })),
  });
}

export function useMarkNotificationRead(): UseMutationResult<
  void,
  Error,
  string
> {
  return useApiMutation(['notifications'], async (api, id) => {
    await api.POST('/notifications/{id}/read', { params: { path: { id } } });
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<
  void,
  Error,
  void
> {
  return useApiMutation(['notifications'], async api => {
    await api.POST('/notifications/read');
  });
}
