import { lt, lte } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  inboundSmsReceipts,
  smsPreferences,
} from '../../database/schema/residents.ts';

/** Returns false when `id` was received before. */
export async function insertReceipt(
  executor: Executor,
  id: string,
  createdAt: Date,
): Promise<boolean> {
  const rows = await executor
    .insert(inboundSmsReceipts)
    .values({ id, createdAt })
    .onConflictDoNothing()
    .returning();
  return rows.length > 0;
}

export async function deleteReceipts(
  executor: Executor,
  before: Date,
): Promise<void> {
  await executor
    .delete(inboundSmsReceipts)
    .where(lt(inboundSmsReceipts.createdAt, before));
}

/** Keeps the stored preference when it is newer than `preference`. */
export async function upsertPreference(
  executor: Executor,
  preference: typeof smsPreferences.$inferInsert,
): Promise<void> {
  await executor
    .insert(smsPreferences)
    .values(preference)
    .onConflictDoUpdate({
      target: smsPreferences.phoneE164,
      set: preference,
      setWhere: lte(smsPreferences.changedAt, preference.changedAt),
    });
}
