import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import {
  notifications,
  pushRequests,
} from '../../database/schema/notifications.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';

export type Recipients =
  | { userIds: string[] }
  | { adminsOfCompanyId: string }
  | { managersOfPropertyId: string };

function isRecipient(recipients: Recipients): SQL | undefined {
  if ('userIds' in recipients) {
    return isAnyId(users.id, recipients.userIds);
  }
  if ('adminsOfCompanyId' in recipients) {
    return and(
      eq(users.role, 'admin'),
      eq(users.companyId, recipients.adminsOfCompanyId),
    );
  }
  return and(
    eq(users.role, 'manager'),
    sql`${users.id} in (select user_id from property_managers where property_id = ${recipients.managersOfPropertyId})`,
  );
}

/** Returns the ids of the active users among `recipients`. */
export async function selectRecipientIds(
  executor: Executor,
  recipients: Recipients,
): Promise<string[]> {
  const rows = await executor
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.active, true), isRecipient(recipients)));
  return rows.map(row => row.id);
}

/** Returns the requests that did not exist yet. */
export async function insertPushRequests(
  executor: Executor,
  requests: (typeof pushRequests.$inferInsert)[],
): Promise<{ id: string; userId: string }[]> {
  if (requests.length === 0) {
    return [];
  }
  return executor
    .insert(pushRequests)
    .values(requests)
    .onConflictDoNothing()
    .returning({ id: pushRequests.id, userId: pushRequests.userId });
}

export async function findUnsentPushRequest(
  executor: Executor,
  pushRequestId: string,
): Promise<typeof pushRequests.$inferSelect | undefined> {
  const [request] = await executor
    .select()
    .from(pushRequests)
    .where(
      and(eq(pushRequests.id, pushRequestId), isNull(pushRequests.sentAt)),
    );
  return request;
}

export async function markPushRequestSent(
  executor: Executor,
  pushRequestId: string,
  sentAt: Date,
): Promise<void> {
  await executor
    .update(pushRequests)
    .set({ sentAt })
    .where(eq(pushRequests.id, pushRequestId));
}

export async function deleteNotificationsBefore(
  executor: Executor,
  cutoffAt: Date,
): Promise<void> {
  await executor
    .delete(notifications)
    .where(lt(notifications.createdAt, cutoffAt));
  await executor.delete(pushRequests).where(lt(pushRequests.sentAt, cutoffAt));
}
