import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../domain/languages.ts';
import { SMS_KINDS, SMS_STATUSES } from '../../domain/residents.ts';
import { instant } from '../columns.ts';
import { users } from './accounts.ts';
import { properties } from './properties.ts';

export const residentContacts = pgTable(
  'resident_contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    /** As the resident typed it; never matched against the property's units. */
    unitNumber: text().notNull(),
    phoneE164: text('phone_e164').notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    consentAt: instant().notNull(),
    consentText: text().notNull(),
  },
  table => [
    unique('resident_contacts_phone_unique').on(
      table.phoneE164,
      table.propertyId,
    ),
    index().on(table.propertyId, table.consentAt, table.id),
  ],
);

/** The last STOP or START of each number. Separate from the contacts, so that it outlives them. */
export const smsPreferences = pgTable('sms_preferences', {
  phoneE164: text('phone_e164').primaryKey(),
  optedOut: boolean().notNull(),
  changedAt: instant().notNull(),
});

/** The ids of processed webhook deliveries. */
export const inboundSmsReceipts = pgTable('inbound_sms_receipts', {
  id: text().primaryKey(),
  createdAt: instant().notNull(),
});

export const announcements = pgTable(
  'announcements',
  {
    id: uuid().primaryKey(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    spanishText: text(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.propertyId, table.createdAt, table.id)],
);

/** Which notices have been queued for a property's service date. */
export const serviceNoticeStates = pgTable(
  'service_notice_states',
  {
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    serviceDate: date().notNull(),
    isReminderQueued: boolean().notNull(),
    /** The result of `getCancellationKey` when notices were last queued. */
    cancellationKey: text(),
  },
  table => [primaryKey({ columns: [table.propertyId, table.serviceDate] })],
);

/** The outbox. A message's text is composed when it is sent. */
export const smsMessages = pgTable(
  'sms_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: SMS_KINDS }).notNull(),
    status: text({ enum: SMS_STATUSES }).notNull().default('queued'),
    /** Messages to a whole property yield to confirmations and replies. */
    isBulk: boolean().notNull().default(false),
    /** Null after the contact's removal, and in a reply to an unknown number. */
    contactId: uuid().references(() => residentContacts.id, {
      onDelete: 'set null',
    }),
    /** Set only when `kind` is `help`. */
    replyPhoneE164: text('reply_phone_e164'),
    serviceDate: date(),
    announcementId: uuid().references(() => announcements.id, {
      onDelete: 'cascade',
    }),
    createdAt: instant().notNull(),
    nextAttemptAt: instant().notNull(),
  },
  table => [
    index('sms_messages_due_index')
      .on(table.isBulk, table.nextAttemptAt)
      .where(sql`status = 'queued'`),
    uniqueIndex('sms_messages_queued_notice_unique')
      .on(table.contactId, table.kind, table.serviceDate)
      .where(sql`status = 'queued'`),
    index().on(table.contactId),
    index().on(table.announcementId, table.createdAt),
  ],
);
