import { and, desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { announcements, smsMessages } from '../../database/schema/residents.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { SmsStatus } from '../../domain/residents.ts';
import type { Announcement, SortKey } from './schemas.ts';

type AnnouncementRow = typeof announcements.$inferSelect;

/** Returns false when the id exists. */
export async function insertAnnouncement(
  executor: Executor,
  announcement: AnnouncementRow,
): Promise<boolean> {
  const rows = await executor
    .insert(announcements)
    .values(announcement)
    .onConflictDoNothing()
    .returning({ id: announcements.id });
  return rows.length > 0;
}

export async function selectAnnouncement(
  executor: Executor,
  id: string,
): Promise<AnnouncementRow> {
  return getSingleRow(
    await executor.select().from(announcements).where(eq(announcements.id, id)),
  );
}

export function selectAnnouncements(
  executor: Executor,
  {
    propertyId,
    after,
    limit,
  }: { propertyId: string; after?: SortKey; limit: number },
): Promise<Announcement[]> {
  const countMessages = (status: SmsStatus) =>
    executor.$count(
      smsMessages,
      and(
        eq(smsMessages.announcementId, announcements.id),
        eq(smsMessages.status, status),
      ),
    );
  return executor
    .select({
      id: announcements.id,
      text: announcements.text,
      spanishText: announcements.spanishText,
      senderName: users.displayName,
      createdAt: announcements.createdAt,
      queuedCount: countMessages('queued'),
      sentCount: countMessages('sent'),
      failedCount: countMessages('failed'),
    })
    .from(announcements)
    .innerJoin(users, eq(users.id, announcements.senderId))
    .where(
      and(
        eq(announcements.propertyId, propertyId),
        after &&
          sql`(${announcements.createdAt}, ${announcements.id}) < (${after.time}, ${after.id})`,
      ),
    )
    .orderBy(desc(announcements.createdAt), desc(announcements.id))
    .limit(limit);
}
