import { getTableName, lt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { rateLimitCounters } from '../../database/schema/accounts.ts';

export const COUNTER_TABLE_NAME = getTableName(rateLimitCounters);

export async function deleteExpiredCounters(
  executor: Executor,
  nowMs: number,
): Promise<void> {
  await executor
    .delete(rateLimitCounters)
    .where(lt(rateLimitCounters.expire, nowMs));
}
