import type { QueryClient } from '@tanstack/react-query';

import type { AppDependencies } from '../adapters/appDependencies';
import type { EventTopic } from '../domain';
import { queueChanged, queueClosed } from '../redux/queueSlice';
import type { AppStore } from '../redux/store';
import { RETAINED_ITEM_COUNT } from '../sync/photoStore';
import type { QueueItem } from '../sync/queueItem';
import { startSyncEngine, type SyncEngine } from '../sync/syncEngine';
import type { ApiClient } from './apiClient';

/** The first element of the query keys that an acknowledged record makes stale. */
const TOPICS_BY_ITEM_TYPE: Record<QueueItem['type'], EventTopic[]> = {
  clock_in: ['assignments'],
  clock_out: ['assignments'],
  // The overlay already shows the result, and a large route is expensive to fetch.
  pickup: [],
  issue: ['issues'],
  message: ['messages'],
};

interface SyncServiceOptions {
  dependencies: AppDependencies;
  userId: string;
  api: ApiClient;
  store: AppStore;
  queryClient: QueryClient;
}

/** Starts the user's sync engine, connected to the store and the query cache. */
export async function startSyncService({
  store,
  queryClient,
  ...engineOptions
}: SyncServiceOptions): Promise<SyncEngine> {
  let syncedCountSinceRefetch = 0;

  function invalidateQueries(syncedItems: QueueItem[]): void {
    const topics = new Set(
      syncedItems.flatMap(item => TOPICS_BY_ITEM_TYPE[item.type]),
    );
    syncedCountSinceRefetch += syncedItems.length;
    if (syncedCountSinceRefetch >= RETAINED_ITEM_COUNT) {
      // Fetch the URLs of the photos whose local files are deleted next.
      syncedCountSinceRefetch = 0;
      topics.add('assignments');
    }
    for (const topic of topics) {
      void queryClient.invalidateQueries({ queryKey: [topic] });
    }
  }

  const engine = await startSyncEngine({
    ...engineOptions,
    listener: {
      onChanged: (changedItems, status) =>
        store.dispatch(queueChanged({ changedItems, status })),
      onDrained: invalidateQueries,
    },
  });

  return {
    ...engine,
    stop() {
      engine.stop();
      store.dispatch(queueClosed());
    },
  };
}
