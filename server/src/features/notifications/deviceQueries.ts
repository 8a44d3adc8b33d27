import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  notifications,
  pendingPushes,
} from '../../database/schema/notifications.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import { notificationColumns } from './inboxQueries.ts';
import type { Notification } from './schemas.ts';

/** Omits notifications that the user has read on any device. */
export function selectPendingPushes(
  executor: Executor,
  sessionId: string,
  limit: number,
): Promise<Notification[]> {
  return executor
    .select(notificationColumns)
    .from(pendingPushes)
    .innerJoin(
      notifications,
      eq(notifications.id, pendingPushes.notificationId),
    )
    .where(
      and(eq(pendingPushes.sessionId, sessionId), isNull(notifications.readAt)),
    )
    .orderBy(asc(notifications.createdAt))
    .limit(limit);
}

export async function markPushesReceived(
  executor: Executor,
  sessionId: string,
  notificationIds: string[],
  receivedAt: Date,
): Promise<void> {
  await executor.execute(sql`
    with received as (
      delete from pending_pushes
      where session_id = ${sessionId} and ${isAnyId(pendingPushes.notificationId, notificationIds)}
      returning notification_id
    )
    update notifications set received_at = ${receivedAt}
    where id in (select notification_id from received) and received_at is null
  `);
}
