import { sumField } from '../../collections.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { markNotificationsRead } from '../notifications/inboxService.ts';
import { selectMessagesById } from './queries.ts';
import {
  threadSortKeySchema,
  type Thread,
  type ThreadListQuery,
  type ThreadSummary,
} from './schemas.ts';
import { serializeMessage } from './service.ts';
import * as queries from './threadQueries.ts';

/** Lists the actor's threads: latest arrival first, then the empty ones by name. */
export async function listThreads(
  dependencies: Dependencies,
  { userId }: Actor,
  { search, cursor, limit }: ThreadListQuery,
): Promise<Page<ThreadSummary>> {
  const { database, clock } = dependencies;
  const after = decodeCursor(cursor, threadSortKeySchema);
  const rows = await queries.selectThreads(
    database,
    { userId, search, after, limit: limit + 1 },
    clock.now(),
  );
  const page = buildPage(rows, limit, ({ property, lastMessageAt }) => ({
    lastMessageAt,
    name: property.name,
    id: property.id,
  }));
  const messageRows = await selectMessagesById(
    database,
    page.items.flatMap(row => row.lastMessageId ?? []),
  );
  const lastMessageByPropertyId = new Map(
    messageRows.map(row => [
      row.propertyId,
      serializeMessage(dependencies, row),
    ]),
  );
  const items = page.items.map(({ property, unreadCount }) => ({
    property,
    unreadCount,
    lastMessage: lastMessageByPropertyId.get(property.id) ?? null,
  }));
  return { items, nextCursor: page.nextCursor };
}

export async function getThread(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<Thread> {
  const { database, clock } = dependencies;
  const { id, name, timezone } = await getAccessibleProperty(
    dependencies,
    actor,
    propertyId,
  );
  const [readers, lastReadSequence] = await Promise.all([
    queries.selectReaders(database, id, clock.now()),
    queries.selectLastReadSequence(database, actor.userId, id),
  ]);
  return { property: { id, name, timezone }, readers, lastReadSequence };
}

/** Returns the unread count of each property that `actor` may read. */
export function listThreadUnreadCounts(
  { database, clock }: Dependencies,
  actor: Actor,
  propertyId?: string,
): Promise<queries.ThreadUnreadCount[]> {
  return queries.selectUnreadCounts(
    database,
    actor.userId,
    clock.now(),
    propertyId,
  );
}

export async function countUnreadMessages(
  dependencies: Dependencies,
  actor: Actor,
): Promise<number> {
  const threads = await listThreadUnreadCounts(dependencies, actor);
  return sumField(threads, 'unreadCount');
}

/** Marks the messages through `sequence`, and the thread's notifications, as read. */
export async function markThreadRead(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  sequence: number,
): Promise<void> {
  const { database, eventBus } = dependencies;
  const { userId } = actor;
  await getAccessibleProperty(dependencies, actor, propertyId);
  if (
    await queries.advanceReadPosition(
      database,
      { userId, propertyId },
      sequence,
    )
  ) {
    eventBus.publish({ topic: 'messages', userId });
  }
  await markNotificationsRead(dependencies, actor, {
    kind: 'message_received',
    propertyId,
  });
}
