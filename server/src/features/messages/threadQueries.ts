import {
  and,
  desc,
  eq,
  isNotNull,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import {
  messages,
  threadReadPositions,
} from '../../database/schema/messages.ts';
import { properties } from '../../database/schema/properties.ts';
import { containsText } from '../../database/sqlHelpers.ts';
import { isAccessibleProperty, isPropertyReader } from '../access/queries.ts';
import { selectLastSequence } from './queries.ts';
import type { ThreadReader, ThreadSortKey, ThreadSummary } from './schemas.ts';

function isOwnReadPosition(userId: string): SQL | undefined {
  return and(
    eq(threadReadPositions.userId, userId),
    eq(threadReadPositions.propertyId, properties.id),
  );
}

/**
 * Counts other users' messages after the read position. Sequences have no gaps, so a
 * subtraction replaces a scan of the thread. The query must join `isOwnReadPosition`.
 */
function selectUnreadCount(userId: string): SQL<number> {
  const lastReadSequence = sql`coalesce(thread_read_positions.last_read_sequence, 0)`;
  return sql<number>`${selectLastSequence(sql`properties.id`)} - ${lastReadSequence} - (
    select count(*)::int from messages
    where sender_id = ${userId} and property_id = properties.id and sequence > ${lastReadSequence}
  )`;
}

export type ThreadRow = Omit<ThreadSummary, 'lastMessage'> & {
  lastMessageId: string | null;
  /** The Unix epoch for an empty thread, which therefore sorts last. */
  lastMessageAt: Date;
};

interface ThreadSelection {
  userId: string;
  search: string | undefined;
  after: ThreadSortKey | undefined;
  limit: number;
}

export function selectThreads(
  executor: Executor,
  { userId, search, after, limit }: ThreadSelection,
  now: Date,
): Promise<ThreadRow[]> {
  const lastMessage = executor
    .select({ id: messages.id, receivedAt: messages.receivedAt })
    .from(messages)
    .where(eq(messages.propertyId, properties.id))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('last_message');
  const lastMessageAt =
    sql`coalesce(last_message.received_at, 'epoch')`.mapWith(
      messages.receivedAt,
    );
  const { id, name, timezone } = properties;
  return executor
    .select({
      property: { id, name, timezone },
      unreadCount: selectUnreadCount(userId),
      lastMessageId: lastMessage.id,
      lastMessageAt,
    })
    .from(properties)
    .leftJoinLateral(lastMessage, sql`true`)
    .leftJoin(threadReadPositions, isOwnReadPosition(userId))
    .where(
      and(
        isAccessibleProperty(id, userId, now),
        or(isNull(properties.archivedAt), isNotNull(lastMessage.id)),
        search ? containsText(name, search) : undefined,
        after &&
          sql`(
            ${lastMessageAt} < ${after.lastMessageAt}
            or (${lastMessageAt} = ${after.lastMessageAt} and (${name}, ${id}) > (${after.name}, ${after.id}))
          )`,
      ),
    )
    .orderBy(desc(lastMessageAt), name, id)
    .limit(limit);
}

export interface ThreadUnreadCount {
  propertyId: string;
  unreadCount: number;
}

export function selectUnreadCounts(
  executor: Executor,
  userId: string,
  now: Date,
  propertyId?: string,
): Promise<ThreadUnreadCount[]> {
  return executor
    .select({
      propertyId: properties.id,
      unreadCount: selectUnreadCount(userId),
    })
    .from(properties)
    .leftJoin(threadReadPositions, isOwnReadPosition(userId))
    .where(
      and(
        isAccessibleProperty(properties.id, userId, now),
        propertyId ? eq(properties.id, propertyId) : undefined,
      ),
    );
}

export function selectReaders(
  executor: Executor,
  propertyId: string,
  now: Date,
): Promise<ThreadReader[]> {
  return executor
    .select({ id: users.id, displayName: users.displayName, role: users.role })
    .from(users)
    .where(isPropertyReader(users.id, propertyId, now))
    .orderBy(users.displayName, users.id);
}

export async function selectLastReadSequence(
  executor: Executor,
  userId: string,
  propertyId: string,
): Promise<number> {
  const [position] = await executor
    .select({ lastReadSequence: threadReadPositions.lastReadSequence })
    .from(threadReadPositions)
    .where(
      and(
        eq(threadReadPositions.userId, userId),
        eq(threadReadPositions.propertyId, propertyId),
      ),
    );
  return position?.lastReadSequence ?? 0;
}

/** Returns false when the position was already there. It never exceeds the newest message. */
export async function advanceReadPosition(
  executor: Executor,
  { userId, propertyId }: { userId: string; propertyId: string },
  sequence: number,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(threadReadPositions)
    .values({
      userId,
      propertyId,
      lastReadSequence: sql`least(${sequence}, ${selectLastSequence(propertyId)})`,
    })
    .onConflictDoUpdate({
      target: [threadReadPositions.userId, threadReadPositions.propertyId],
      set: { lastReadSequence: sql`excluded.last_read_sequence` },
      setWhere: sql`thread_read_positions.last_read_sequence < excluded.last_read_sequence`,
    });
  return rowCount === 1;
}
