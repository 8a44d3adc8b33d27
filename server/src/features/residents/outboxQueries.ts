import { and, eq, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { companies } from '../../database/schema/accounts.ts';
import { properties } from '../../database/schema/properties.ts';
import {
  announcements,
  residentContacts,
  smsMessages,
} from '../../database/schema/residents.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { Language } from '../../domain/languages.ts';
import type { SmsKind } from '../../domain/residents.ts';
import { isOptedOut } from './contactQueries.ts';

export type NewMessage = typeof smsMessages.$inferInsert;
export type MessageChanges = Partial<
  Pick<NewMessage, 'status' | 'nextAttemptAt'>
>;

export interface ClaimedMessage {
  id: string;
  kind: SmsKind;
  serviceDate: string | null;
  replyPhoneE164: string | null;
  createdAt: Date;
  optedOut: boolean;
  companyName: string | null;
  contact: { phoneE164: string; language: Language } | null;
  property: { id: string; name: string; timezone: string } | null;
  announcement: { text: string; spanishText: string | null } | null;
}

interface BulkNotice {
  propertyId: string;
  kind: SmsKind;
  serviceDate?: string;
  announcementId?: string;
}

function isDue(now: Date): SQL | undefined {
  return and(
    sql`${smsMessages.status} = 'queued'`,
    lte(smsMessages.nextAttemptAt, now),
  );
}

export async function insertMessage(
  executor: Executor,
  message: NewMessage,
): Promise<void> {
  await executor.insert(smsMessages).values(message);
}

/** Queues one message for each subscribed contact of the property. */
export async function insertBulkMessages(
  executor: Executor,
  { propertyId, kind, serviceDate, announcementId }: BulkNotice,
  now: Date,
): Promise<void> {
  await executor.execute(sql`
    insert into sms_messages (kind, is_bulk, contact_id, service_date, announcement_id, created_at, next_attempt_at)
    select ${kind}, true, id, ${serviceDate ?? null}, ${announcementId ?? null}, ${now}, ${now}
    from resident_contacts
    where property_id = ${propertyId} and not ${isOptedOut}
    for key share
    on conflict do nothing
  `);
}

export async function hasDueMessage(
  executor: Executor,
  now: Date,
): Promise<boolean> {
  const rows = await executor
    .select({ id: smsMessages.id })
    .from(smsMessages)
    .where(isDue(now))
    .limit(1);
  return rows.length > 0;
}

/** Takes due messages. No worker takes them again before `retryAt`, also after a crash. */
export async function claimDueMessages(
  executor: Executor,
  { now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<ClaimedMessage[]> {
  const { rows } = await executor.execute<{ id: string }>(sql`
    update sms_messages set next_attempt_at = ${retryAt}
    where id = any(array(
      select id from sms_messages
      where ${isDue(now)}
      order by is_bulk, next_attempt_at
      limit ${limit}
      for update skip locked
    ))
    returning id
  `);
  const messageIds = rows.map(row => row.id);
  return executor
    .select({
      id: smsMessages.id,
      kind: smsMessages.kind,
      serviceDate: smsMessages.serviceDate,
      replyPhoneE164: smsMessages.replyPhoneE164,
      createdAt: smsMessages.createdAt,
      optedOut: isOptedOut,
      companyName: companies.name,
      contact: {
        phoneE164: residentContacts.phoneE164,
        language: residentContacts.language,
      },
      property: {
        id: properties.id,
        name: properties.name,
        timezone: properties.timezone,
      },
      announcement: {
        text: announcements.text,
        spanishText: announcements.spanishText,
      },
    })
    .from(smsMessages)
    .leftJoin(residentContacts, eq(residentContacts.id, smsMessages.contactId))
    .leftJoin(properties, eq(properties.id, residentContacts.propertyId))
    .leftJoin(companies, eq(companies.id, properties.companyId))
    .leftJoin(announcements, eq(announcements.id, smsMessages.announcementId))
    .where(isAnyId(smsMessages.id, messageIds))
    .orderBy(smsMessages.isBulk, smsMessages.createdAt);
}

export async function updateMessage(
  executor: Executor,
  messageId: string,
  changes: MessageChanges,
): Promise<void> {
  await executor
    .update(smsMessages)
    .set(changes)
    .where(eq(smsMessages.id, messageId));
}

/** Keeps the messages of announcements, which hold their delivery counts. */
export async function deleteMessages(
  executor: Executor,
  before: Date,
): Promise<void> {
  await executor
    .delete(smsMessages)
    .where(
      and(
        isNull(smsMessages.announcementId),
        lt(smsMessages.createdAt, before),
      ),
    );
}
