import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies.ts';
import { RateLimitError } from '../../errors.ts';
import * as queries from './queries.ts';

/** Allows `maxCount` uses for each key in a window that starts with the first use. */
export interface RateLimit {
  name: string;
  maxCount: number;
  /** Measured by the system clock, which rate-limiter-flexible reads directly. */
  windowMinutes: number;
}

export interface RateLimitCounter {
  limit: RateLimit;
  /** What is counted, such as a client address or an email address. */
  key: string;
}

function createLimiter(
  { database }: Dependencies,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: queries.COUNTER_TABLE_NAME,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMinutes * 60,
  });
}

/** Bounds the length of `key` and keeps personal data out of the table. */
function hashKey({ config }: Dependencies, key: string): string {
  return createHmac('sha256', config.signingSecret)
    .update(`rate-limit ${key}`)
    .digest('hex');
}

/** Counts one use and throws `RateLimitError` past the limit. Call it outside any transaction. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  { limit, key }: RateLimitCounter,
): Promise<void> {
  try {
    await createLimiter(dependencies, limit).consume(
      hashKey(dependencies, key),
    );
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new RateLimitError(limit.name, error.msBeforeNext)
      : error;
  }
}

async function assertUsesRemain(
  dependencies: Dependencies,
  { limit, key }: RateLimitCounter,
): Promise<void> {
  const usage = await createLimiter(dependencies, limit).get(
    hashKey(dependencies, key),
  );
  if (usage?.remainingPoints === 0) {
    throw new RateLimitError(limit.name, usage.msBeforeNext);
  }
}

/** Returns the result of `attempt`, which counts against `counters` only when it is false. */
export async function limitFailedAttempts(
  dependencies: Dependencies,
  counters: RateLimitCounter[],
  attempt: () => Promise<boolean>,
): Promise<boolean> {
  for (const counter of counters) {
    await assertUsesRemain(dependencies, counter);
  }
  const isSuccessful = await attempt();
  // A success is checked again: parallel failures may have reached the limit in the meantime.
  const settleCounter = isSuccessful ? assertUsesRemain : consumeRateLimit;
  for (const counter of counters) {
    await settleCounter(dependencies, counter);
  }
  return isSuccessful;
}

export async function deleteExpiredCounters({
  database,
}: Dependencies): Promise<void> {
  await queries.deleteExpiredCounters(database, Date.now());
}
