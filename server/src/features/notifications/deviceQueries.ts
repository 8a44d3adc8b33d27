import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  notifications,
  pendingPushes,
  pushRegistrations,
} from '../../database/schema/notifications.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import { notificationColumns } from './inboxQueries.ts';
import type { Notification } from './schemas.ts';

export async function insertPushRegistration(
  executor: Executor,
  registration: typeof pushRegistrations.$inferInsert,
): Promise<void> {
  await executor
    .insert(pushRegistrations)
    .values(registration)
    .onConflictDoNothing();
}

/** Returns false when the id exists. */
export async function insertNotification(
  executor: Executor,
  notification: typeof notifications.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(notifications)
    .values(notification)
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Queues a notification for each registered session of its user. */
export async function insertPendingPushes(
  executor: Executor,
  notification: { id: string; userId: string },
): Promise<void> {
  await executor.execute(sql`
    insert into pending_pushes (session_id, notification_id)
    select session_id, ${notification.id} from push_registrations where user_id = ${notification.userId}
  `);
}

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
