import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { z } from 'zod';

import type { KeyValueStorage } from '../adapters/keyValueStorage';
import { ApiError } from './apiErrors';
import { ignoreError } from './ignoreError';
import { parseJson } from './parseJson';
import { CACHE_LIFETIME_MS } from './queryClient';

const KEY_PREFIX = 'queryCache:';
/** Increment it when this release cannot render the data that the previous one cached. */
const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 250;
/** Android cannot read a value of 2 MB. A query above this length keeps its previous stored value. */
const MAX_VALUE_LENGTH = 1_500_000;

type DehydratedQuery = DehydratedState['queries'][number];

const storedQuerySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  expiresAtMs: z.number(),
  query: z.custom<DehydratedQuery>(),
});

/**
 * Stores each query that has `meta.isPersisted` under its own key. React Query's persister
 * rewrites the whole cache as one value, which could exceed `MAX_VALUE_LENGTH`.
 */
export interface QueryPersister {
  /** Loads the stored queries, then writes each change after a short delay. */
  start(): Promise<void>;
  /** Resolves when no write is in progress. */
  stop(): Promise<void>;
}

async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function deletePersistedQueries(
  storage: KeyValueStorage,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, KEY_PREFIX));
}

function shouldPersistQuery({ meta, state: { data, error } }: Query): boolean {
  const isAccessRevoked =
    error instanceof ApiError && [403, 404].includes(error.status);
  return meta?.isPersisted === true && data !== undefined && !isAccessRevoked;
}

/** A restored query has no error, and refetches on its first use. */
function serializeQuery(query: DehydratedQuery): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    expiresAtMs: query.state.dataUpdatedAt + CACHE_LIFETIME_MS,
    query: {
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    },
  } satisfies z.infer<typeof storedQuerySchema>);
}

export function createQueryPersister(
  storage: KeyValueStorage,
  queryClient: QueryClient,
  userId: string,
): QueryPersister {
  const userPrefix = `${KEY_PREFIX}${userId}:`;
  let storedQueries = new Map<string, DehydratedQuery>();
  let lastWrite = Promise.resolve();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | null = null;

  function dehydrateQueries(): Map<string, DehydratedQuery> {
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: shouldPersistQuery,
    });
    return new Map(queries.map(query => [userPrefix + query.queryHash, query]));
  }

  function isStored(key: string, { state }: DehydratedQuery): boolean {
    const storedState = storedQueries.get(key)?.state;
    return (
      storedState?.dataUpdatedAt === state.dataUpdatedAt &&
      storedState.data === state.data
    );
  }

  async function writeChanges(): Promise<void> {
    const queries = dehydrateQueries();
    const removedKeys = [...storedQueries.keys()].filter(
      key => !queries.has(key),
    );
    const changedEntries = [...queries]
      .filter(([key, query]) => !isStored(key, query))
      .map(([key, query]) => [key, serializeQuery(query)] as const)
      .filter(([, json]) => json.length <= MAX_VALUE_LENGTH);
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    if (changedEntries.length > 0) {
      await storage.setMany(Object.fromEntries(changedEntries));
    }
    storedQueries = queries;
  }

  function scheduleWrite(): void {
    writeTimer ??= setTimeout(() => {
      writeTimer = undefined;
      // The next write includes whatever a failed one did not store.
      lastWrite = lastWrite.then(writeChanges).catch(ignoreError);
    }, WRITE_DELAY_MS);
  }

  return {
    async start() {
      const keys = await listKeys(storage, userPrefix);
      // An unreadable value must not keep the app from opening.
      const values = await Promise.all(
        keys.map(key => storage.getItem(key).catch(() => null)),
      );
      const queries = values
        .flatMap(json => parseJson(json, storedQuerySchema) ?? [])
        .filter(entry => entry.expiresAtMs > Date.now())
        .map(entry => entry.query);
      hydrate(queryClient, { queries, mutations: [] });
      storedQueries = dehydrateQueries();
      await storage
        .removeMany(keys.filter(key => !storedQueries.has(key)))
        .catch(ignoreError);
      unsubscribe = queryClient.getQueryCache().subscribe(({ query }) => {
        if (query.meta?.isPersisted) {
          scheduleWrite();
        }
      });
    },
    stop() {
      clearTimeout(writeTimer);
      unsubscribe?.();
      return lastWrite;
    },
  };
}
