import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { photoRetentionPolicies } from '../../database/schema/photos.ts';

const BATCH_SIZE = 1000;

/** One photo of a batch. `storageKey` is null when it has no file to delete. */
export type ProcessedPhoto = { storageKey: string | null };

export async function findRetentionDays(
  executor: Executor,
  companyId: string,
): Promise<number | null> {
  const [policy] = await executor
    .select()
    .from(photoRetentionPolicies)
    .where(eq(photoRetentionPolicies.companyId, companyId));
  return policy?.retentionDays ?? null;
}

export async function upsertPolicy(
  executor: Executor,
  companyId: string,
  retentionDays: number,
): Promise<void> {
  await executor
    .insert(photoRetentionPolicies)
    .values({ companyId, retentionDays })
    .onConflictDoUpdate({
      target: photoRetentionPolicies.companyId,
      set: { retentionDays },
    });
}

export async function deletePolicy(
  executor: Executor,
  companyId: string,
): Promise<void> {
  await executor
    .delete(photoRetentionPolicies)
    .where(eq(photoRetentionPolicies.companyId, companyId));
}

/** Detaches the files of one batch of photos that are older than their company's retention period. */
export async function expirePhotoBatch(
  executor: Executor,
  now: Date,
): Promise<ProcessedPhoto[]> {
  // The ordered lateral join uses the retention index; a plain join scans every photo.
  const { rows } = await executor.execute<ProcessedPhoto>(sql`
    with batch as (
      select expired.*
      from photo_retention_policies as policy
      join users on users.company_id = policy.company_id
      cross join lateral (
        select photo_key, storage_key from photos
        where uploader_id = users.id and storage_key is not null
          and uploaded_at < ${now}::timestamptz - make_interval(days => policy.retention_days)
        order by uploaded_at
        limit ${BATCH_SIZE}
        for no key update skip locked
      ) as expired
      limit ${BATCH_SIZE}
    )
    update photos set storage_key = null
    from batch
    where photos.photo_key = batch.photo_key
    returning batch.storage_key as "storageKey"
  `);
  return rows;
}

/** Checks one batch of photos uploaded before `cutoff`: deletes the unreferenced ones and confirms the rest. */
export async function deleteUnreferencedBatch(
  executor: Executor,
  cutoff: Date,
): Promise<ProcessedPhoto[]> {
  const { rows } = await executor.execute<ProcessedPhoto>(sql`
    with batch as (
      select
        photo_key,
        exists (select from pickups where pickups.photo_key = photos.photo_key)
          or exists (select from issues where photo_keys @> array[photos.photo_key])
          or exists (select from messages where photo_keys @> array[photos.photo_key])
          as is_referenced
      from photos
      where not is_reference_confirmed and uploaded_at < ${cutoff}
      limit ${BATCH_SIZE}
      for update skip locked
    ), confirmed as (
      update photos set is_reference_confirmed = true
      where photo_key in (select photo_key from batch where is_referenced)
    ), deleted as (
      delete from photos
      where photo_key in (select photo_key from batch where not is_referenced)
      returning photo_key, storage_key
    )
    select storage_key as "storageKey" from batch left join deleted using (photo_key)
  `);
  return rows;
}
