import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { notifications } from '../../database/schema/notifications.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { NotificationContent } from './contentSchemas.ts';
import type { Notification, NotificationSortKey } from './schemas.ts';

export const notificationColumns = {
  id: notifications.id,
  title: notifications.title,
  body: notifications.body,
  content: notifications.content,
  createdAt: notifications.createdAt,
  readAt: notifications.readAt,
};

/** Each given field narrows the selection. */
export interface NotificationFilter {
  id?: string;
  kind?: NotificationContent['kind'];
  propertyId?: string;
  issueIds?: string[];
}

function isUnread(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

export function selectNotifications(
  executor: Executor,
  userId: string,
  { before, limit }: { before: NotificationSortKey | undefined; limit: number },
): Promise<Notification[]> {
  return executor
    .select(notificationColumns)
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        before && sql`(created_at, id) < (${before.createdAt}, ${before.id})`,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit);
}

export async function countUnread(
  executor: Executor,
  userId: string,
): Promise<number> {
  return executor.$count(notifications, isUnread(userId));
}

/** Returns false when no unread notification matches `filter`. */
export async function markRead(
  executor: Executor,
  userId: string,
  { id, kind, propertyId, issueIds }: NotificationFilter,
  readAt: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(notifications)
    .set({ readAt })
    .where(
      and(
        isUnread(userId),
        sql`id = ${id}`.if(id),
        sql`content->>'kind' = ${kind}`.if(kind),
        sql`content->>'propertyId' = ${propertyId}`.if(propertyId),
        issueIds && isAnyId(sql`(content->>'issueId')::uuid`, issueIds),
      ),
    );
  return rowCount !== 0;
}
