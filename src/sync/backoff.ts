import type { Clock } from '../adapters/clock';
import type { Queue } from './queue';
import {
  INITIAL_RETRY_STATE,
  type QueueItem,
  type SyncError,
} from './queueItem';
import {
  getRetryDelayMs,
  INITIAL_RETRY_DELAY_MS,
  type Failure,
} from './retryPolicy';

/** After this many consecutive failures, the cause is taken to be the server and not the items. */
const OUTAGE_FAILURE_COUNT = 3;

/** A period in which the queue sends nothing. */
export interface QueuePause {
  error: SyncError;
  retryAtMs: number;
  /** The server set the duration with Retry-After. */
  isServerRequested: boolean;
}

/** Decides when to retry: each item has its own backoff, and so has the queue as a whole. */
export interface Backoff {
  getPause(): QueuePause | null;
  hasLastAttemptFailed(): boolean;
  recordAttemptStart(): void;
  /** Reports that the server acknowledged or refused an item. */
  recordResponse(): void;
  /** Returns `item` to the `local` state and schedules its retry. */
  recordFailure(item: QueueItem, failure: Failure): void;
  /** Limits the rest of the pause to the initial retry delay. */
  shortenPause(): void;
  /** Ends the pause and the backoff of every item. */
  reset(): void;
}

interface BackoffOptions {
  clock: Clock;
  queue: Queue;
  onPauseChanged: () => void;
  onRetryDue: () => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Timers end each delay. `retryAtMs` is for display, so a change of the device clock stalls nothing. */
export function createBackoff({
  clock,
  queue,
  onPauseChanged,
  onRetryDue,
}: BackoffOptions): Backoff {
  const itemTimers = new Map<string, Timer>();
  let consecutiveFailureCount = 0;
  let consecutivePauseCount = 0;
  let wasResetDuringAttempt = false;
  let pause: QueuePause | null = null;
  let pauseTimer: Timer | undefined;

  const getTimeAfter = (delayMs: number): number =>
    clock.getCurrentTime().getTime() + delayMs;

  function setPause(nextPause: QueuePause | null): void {
    clearTimeout(pauseTimer);
    pause = nextPause;
    onPauseChanged();
  }

  function pauseQueue(
    cause: Omit<QueuePause, 'retryAtMs'>,
    delayMs: number,
  ): void {
    setPause({ ...cause, retryAtMs: getTimeAfter(delayMs) });
    pauseTimer = setTimeout(() => {
      setPause(null);
      onRetryDue();
    }, delayMs);
  }

  function endItemBackoff(itemId: string): void {
    itemTimers.delete(itemId);
    const item = queue.unsentItems.get(itemId);
    if (item) {
      queue.setItems([{ ...item, retryAtMs: null }]);
      onRetryDue();
    }
  }

  /** Returns the end of the backoff. */
  function startItemBackoff(itemId: string, failureCount: number): number {
    const delayMs = getRetryDelayMs(failureCount);
    itemTimers.set(
      itemId,
      setTimeout(() => endItemBackoff(itemId), delayMs),
    );
    return getTimeAfter(delayMs);
  }

  function resetCounts(): void {
    consecutiveFailureCount = 0;
    consecutivePauseCount = 0;
  }

  return {
    getPause: () => pause,
    hasLastAttemptFailed: () => consecutiveFailureCount > 0,
    recordAttemptStart() {
      wasResetDuringAttempt = false;
    },
    recordResponse: resetCounts,

    recordFailure(item, { kind, error, retryAfterMs }) {
      if (wasResetDuringAttempt && retryAfterMs === null) {
        // The attempt began before the reconnect or Send now, so the next one starts at once.
        queue.setItems([
          { ...item, ...INITIAL_RETRY_STATE, syncState: 'local' },
        ]);
        return;
      }
      consecutiveFailureCount += 1;
      const failureCount = item.failureCount + 1;
      // While the connection stays down, a failure says nothing about the item.
      const mayBeCause = kind === 'transient' || consecutiveFailureCount === 1;
      const retryAtMs = mayBeCause
        ? startItemBackoff(item.id, failureCount)
        : null;
      queue.setItems([
        {
          ...item,
          syncState: 'local',
          error: kind === 'transient' ? error : null,
          failureCount,
          retryAtMs,
        },
      ]);

      if (
        kind === 'connection' ||
        consecutiveFailureCount >= OUTAGE_FAILURE_COUNT
      ) {
        consecutivePauseCount += 1;
        pauseQueue(
          { error, isServerRequested: retryAfterMs !== null },
          retryAfterMs ?? getRetryDelayMs(consecutivePauseCount),
        );
      }
    },

    shortenPause() {
      if (
        pause &&
        !pause.isServerRequested &&
        pause.retryAtMs > getTimeAfter(INITIAL_RETRY_DELAY_MS)
      ) {
        pauseQueue(pause, INITIAL_RETRY_DELAY_MS);
      }
    },

    reset() {
      wasResetDuringAttempt = true;
      resetCounts();
      itemTimers.forEach(timer => clearTimeout(timer));
      itemTimers.clear();
      queue.setItems(
        [...queue.unsentItems.values()]
          .filter(item => item.syncState === 'local' && item.failureCount > 0)
          .map(item => ({ ...item, ...INITIAL_RETRY_STATE })),
      );
      setPause(null);
    },
  };
}
