import {
  focusManager,
  onlineManager,
  QueryClient,
  type Query,
} from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { AppDependencies } from '../adapters/appDependencies';
import type { EventTopic } from '../domain';
import { ConnectionError } from './apiErrors';

/**
 * An unused query stays this long in memory and, if it is persisted, on disk. The queue must keep
 * its synced items for longer, because cached data may not include them.
 */
export const CACHE_LIFETIME_MS = hoursToMilliseconds(48);
/** Signed photo URLs expire after 12 hours, so data on screen must not get that old. */
const REFETCH_INTERVAL_MS = hoursToMilliseconds(1);
const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 500;

type AppQueryMeta = {
  /** Keeps the data on disk, for use offline after a restart. */
  isPersisted?: boolean;
  /** Ignores the change events of other properties. */
  propertyId?: string;
  /** Event topics that invalidate the query, besides the first element of its key. */
  additionalTopics?: readonly EventTopic[];
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: AppQueryMeta;
  }
}

/** The first element of a query key is the event topic that invalidates the query. */
export function hasTopic({ queryKey, meta }: Query, topic: string): boolean {
  return [queryKey[0], ...(meta?.additionalTopics ?? [])].includes(topic);
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount === 0 &&
    error instanceof ConnectionError &&
    error.code === 'network_error'
  );
}

export function createQueryClient(): QueryClient {
  // The OS can report a working network as offline, so neither network mode blocks a first attempt.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'offlineFirst',
        retry: shouldRetryQuery,
        retryDelay: RETRY_DELAY_MS,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        refetchInterval: REFETCH_INTERVAL_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reports the device's network and foreground state to React Query. */
export function connectQueryManagers({
  appState,
  connectivity,
}: AppDependencies): void {
  onlineManager.setEventListener(setOnline => {
    setOnline(connectivity.isOnline());
    return connectivity.subscribe(setOnline);
  });
  focusManager.setEventListener(setFocused => {
    setFocused(appState.isForeground());
    return appState.subscribe(setFocused);
  });
}
