import type { Query, QueryClient } from '@tanstack/react-query';

import { hasTopic } from '../queryClient';

const THROTTLE_INTERVAL_MS = 1_000;

export interface Change {
  /** An `EventTopic`, or a topic that a newer server has added. */
  topic: string;
  propertyId: string | null;
}

/** Refetches a query at most once in `THROTTLE_INTERVAL_MS`. A query that is not on screen refetches on its next use. */
export interface QueryInvalidator {
  invalidateChanged(changes: Change[]): void;
  invalidateAll(): void;
  stop(): void;
}

function isAffectedBy(query: Query, { topic, propertyId }: Change): boolean {
  const isOtherProperty =
    propertyId !== null &&
    query.meta?.propertyId !== undefined &&
    query.meta.propertyId !== propertyId;
  return hasTopic(query, topic) && !isOtherProperty;
}

export function createQueryInvalidator(
  queryClient: QueryClient,
): QueryInvalidator {
  const pendingQueries = new Set<Query>();
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function invalidatePendingQueries(): void {
    if (pendingQueries.size === 0) {
      throttleTimer = undefined;
      return;
    }
    throttleTimer = setTimeout(invalidatePendingQueries, THROTTLE_INTERVAL_MS);
    // A fetch in flight may predate the change. It is left to finish, and its query stays pending.
    const readyQueries = [...pendingQueries].filter(
      query => query.state.fetchStatus !== 'fetching',
    );
    readyQueries.forEach(query => pendingQueries.delete(query));
    void queryClient.invalidateQueries(
      { predicate: query => readyQueries.includes(query) },
      { cancelRefetch: false },
    );
  }

  function invalidateMatching(predicate: (query: Query) => boolean): void {
    const queries = queryClient.getQueryCache().findAll({ predicate });
    queries.forEach(query => pendingQueries.add(query));
    if (throttleTimer === undefined) {
      invalidatePendingQueries();
    }
  }

  return {
    invalidateChanged: changes =>
      invalidateMatching(query =>
        changes.some(change => isAffectedBy(query, change)),
      ),
    invalidateAll: () => invalidateMatching(() => true),
    stop: () => clearTimeout(throttleTimer),
  };
}
