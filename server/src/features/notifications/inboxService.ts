import type { Dependencies } from '../../dependencies.ts';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { Actor } from '../auth/actor.ts';
import * as queries from './inboxQueries.ts';
import { notificationSortKeySchema, type Notification } from './schemas.ts';

export async function listNotifications(
  { database }: Dependencies,
  actor: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await queries.selectNotifications(database, actor.userId, {
    before: decodeCursor(cursor, notificationSortKeySchema),
    limit: limit + 1,
  });
  return buildPage(rows, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

export function countUnreadNotifications(
  { database }: Dependencies,
  actor: Actor,
): Promise<number> {
  return queries.countUnread(database, actor.userId);
}

export async function markNotificationsRead(
  { database, clock, eventBus }: Dependencies,
  { userId }: Actor,
  filter: queries.NotificationFilter,
): Promise<void> {
  if (await queries.markRead(database, userId, filter, clock.now())) {
    eventBus.publish({ topic: 'notifications', userId });
  }
}
