import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import {
  CURSOR_PAGINATION,
  type Page,
  type PagedQueryResult,
} from './pagination';
import { useApi, useUserServices } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type Message = Schemas['Message'];
export type MessageThread = Schemas['MessageThread'];
export type ThreadSummary = Schemas['MessageThreadSummary'];
export type ThreadProperty = MessageThread['property'];

export interface MessageLink {
  unit: { id: string; number: string; buildingLabel: string };
  pickupId: string | null;
  /** Null for a link to a unit, and while the message is queued. */
  pickup: Message['refPickup'];
}

const THREAD_LIST_KEY = ['messages', 'threads'];
/** Changes of these topics can add or remove a reader. */
const ACCESS_TOPICS = ['assignments', 'properties', 'users'] as const;

export function useMessageThreads(
  search = '',
): PagedQueryResult<ThreadSummary> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...THREAD_LIST_KEY, search],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/message-threads', {
          params: { query: { search, cursor } },
          signal,
        }),
      ),
    meta: { additionalTopics: ACCESS_TOPICS, isPersisted: search === '' },
  });
}

/** Returns the property from a cached thread list, so that a thread can be written to offline. */
export function useListedThreadProperty(
  propertyId: string,
): ThreadProperty | undefined {
  const { queryClient } = useUserServices();
  return queryClient
    .getQueriesData<InfiniteData<Page<ThreadSummary>>>({
      queryKey: THREAD_LIST_KEY,
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(thread => thread.property.id === propertyId)?.property;
}

export function useMessageThread(id: string): UseQueryResult<MessageThread> {
  const api = useApi();
  return useQuery({
    queryKey: ['messages', 'thread', id],
    queryFn: ({ signal }) =>
      readData(
        api.GET('/properties/{id}/message-thread', {
          params: { path: { id } },
          signal,
        }),
      ),
    meta: {
      propertyId: id,
      additionalTopics: [...ACCESS_TOPICS, 'schedule'],
      isPersisted: true,
    },
  });
}

export function useMessages(propertyId: string): PagedQueryResult<Message> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['messages', 'list', propertyId],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/messages', {
          params: { query: { propertyId, cursor } },
          signal,
        }),
      ),
    meta: { propertyId, additionalTopics: ACCESS_TOPICS, isPersisted: true },
  });
}

export function useUnreadMessageCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['messages', 'unreadCount'],
    queryFn: ({ signal }) =>
      readData(api.GET('/messages/unread-count', { signal })),
    meta: { additionalTopics: ACCESS_TOPICS },
  });
  return data?.unreadCount ?? 0;
}

/** Counts from the thread list, which is thereby on disk before a porter loses the signal. */
export function usePorterUnreadMessageCount(): number {
  const threads =
    useMessageThreads().data?.pages.flatMap(page => page.items) ?? [];
  return threads.reduce((total, thread) => total + thread.unreadCount, 0);
}

/** The mutation takes the sequence of the newest message on screen. */
export function useMarkThreadRead(
  id: string,
): UseMutationResult<void, Error, number> {
  return useApiMutation(
    ['messages', 'notifications'],
    async (api, sequence) => {
      await api.POST('/properties/{id}/message-thread/read', {
        params: { path: { id } },
        body: { sequence },
      });
    },
  );
}

/** Loads the pickup or unit that a new message links to. The data is null when it links to neither. */
export function useMessageLink({
  refPickupId,
  refUnitId,
}: {
  refPickupId?: string;
  refUnitId?: string;
}): UseQueryResult<MessageLink | null> {
  const api = useApi();
  return useQuery({
    queryKey: ['archive', 'messageLink', { refPickupId, refUnitId }],
    initialData: refPickupId || refUnitId ? undefined : null,
    async queryFn({ signal }): Promise<MessageLink | null> {
      if (refPickupId) {
        const pickup = await readData(
          api.GET('/archive/pickups/{id}', {
            params: { path: { id: refPickupId } },
            signal,
          }),
        );
        return { unit: pickup.unit, pickupId: pickup.id, pickup };
      }
      if (refUnitId) {
        const unit = await readData(
          api.GET('/archive/units/{id}', {
            params: { path: { id: refUnitId } },
            signal,
          }),
        );
        return { unit, pickupId: null, pickup: null };
      }
      return null;
    },
  });
}
