import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  notifications,
  pushRegistrations,
} from '../../database/schema/notifications.ts';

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
