import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import * as queries from './noticeQueries.ts';
import type { NoticeState, ServiceDateStatus } from './noticeQueries.ts';
import { insertBulkMessages } from './outboxQueries.ts';
import { resumeSending } from './outboxService.ts';
import { getReminderTime } from './quietHours.ts';

interface NoticePlan {
  /** Null when only the state changes. */
  kind: 'reminder' | 'cancellation' | null;
  state: NoticeState;
}

/** Identifies what is cancelled, so that a change in extent is announced too. Null when nothing is. */
function getCancellationKey({
  isFullyCancelled,
  cancelledBuildingLabels,
}: ServiceDateStatus): string | null {
  if (isFullyCancelled) {
    return 'all';
  }
  return cancelledBuildingLabels.length > 0
    ? JSON.stringify(cancelledBuildingLabels.toSorted())
    : null;
}

/** Returns null when the queued notices already describe `status`. */
function planNotice(status: ServiceDateStatus, now: Date): NoticePlan | null {
  const { propertyId, serviceDate, timezone, nextWindowStartAt, noticeState } =
    status;
  const cancellationKey = getCancellationKey(status);
  const hasChanged = cancellationKey !== (noticeState?.cancellationKey ?? null);
  const isReminderDue =
    nextWindowStartAt !== null &&
    getReminderTime(nextWindowStartAt, timezone) <= now;
  const state = {
    propertyId,
    serviceDate,
    cancellationKey,
    isReminderQueued: isReminderDue,
  };

  // A reminder also names the cancelled buildings. After a restore, it is what tells residents
  // that the service takes place.
  const isRestored = hasChanged && cancellationKey === null;
  if (isReminderDue && (isRestored || !noticeState?.isReminderQueued)) {
    return { kind: 'reminder', state };
  }
  if (hasChanged && !isRestored) {
    return { kind: 'cancellation', state };
  }
  return hasChanged ? { kind: null, state } : null;
}

async function listNoticePlans(
  executor: Executor,
  now: Date,
  propertyIds?: string[],
): Promise<NoticePlan[]> {
  const statuses = await queries.selectServiceDateStatuses(
    executor,
    now,
    propertyIds,
  );
  return statuses.flatMap(status => planNotice(status, now) ?? []);
}

async function queuePropertyNotices(
  transaction: Executor,
  propertyId: string,
  now: Date,
): Promise<void> {
  await queries.lockPropertyNotices(transaction, propertyId);
  // Planned again under the lock, because another worker may have queued them since.
  for (const { kind, state } of await listNoticePlans(transaction, now, [
    propertyId,
  ])) {
    await queries.upsertNoticeState(transaction, state);
    if (kind) {
      await insertBulkMessages(
        transaction,
        { propertyId, kind, serviceDate: state.serviceDate },
        now,
      );
    }
  }
}

/** Queues the reminders and cancellations that are due, then sends whatever the outbox has due. */
export async function dispatchDueNotices({
  database,
  clock,
  smsGateway,
}: Dependencies): Promise<void> {
  if (!smsGateway) {
    return;
  }
  const now = clock.now();
  const plans = await listNoticePlans(database, now);
  for (const propertyId of new Set(plans.map(plan => plan.state.propertyId))) {
    await database.transaction(transaction =>
      queuePropertyNotices(transaction, propertyId, now),
    );
  }
  await resumeSending(database, now);
}
