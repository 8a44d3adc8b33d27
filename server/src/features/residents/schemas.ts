import { z } from '@hono/zod-openapi';
import { LANGUAGES } from '../../domain/languages.ts';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import {
  MAX_ANNOUNCEMENT_LENGTH,
  MAX_RESIDENT_UNIT_LENGTH,
} from '../../domain/residents.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
} from '../../http/schemas.ts';
import type { JobType } from '../../jobs/jobTypes.ts';
import { parsePhoneE164 } from './phoneNumbers.ts';

const MAX_INBOUND_ID_LENGTH = 200;

export const registrationFormSchema = z.object({
  unitNumber: createTextSchema(MAX_RESIDENT_UNIT_LENGTH).min(1),
  phone: z.string().transform(parsePhoneE164).pipe(z.string()),
  consent: z.literal('on'),
});
export type RegistrationForm = z.infer<typeof registrationFormSchema>;

export const residentSummarySchema = z
  .object({
    propertyName: z.string(),
    isArchived: z.boolean(),
    registrationUrl: z.string().describe('The URL that the QR code encodes'),
    isSmsConfigured: z.boolean(),
    isQuietHours: z.boolean(),
    subscribedCount: z.int(),
    optedOutCount: z.int(),
  })
  .openapi('ResidentSummary');
export type ResidentSummary = z.infer<typeof residentSummarySchema>;

export const contactSchema = z
  .object({
    id: z.uuid(),
    propertyId: z.uuid(),
    unitNumber: z.string(),
    phoneE164: z.string(),
    formattedPhone: z.string(),
    language: z.enum(LANGUAGES),
    consentAt: z.date(),
    consentText: z.string(),
    optedOut: z.boolean(),
  })
  .openapi('ResidentContact');
export type Contact = z.infer<typeof contactSchema>;

export const contactQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH)
    .optional()
    .describe('Part of a unit or phone number'),
});
export type ContactQuery = z.infer<typeof contactQuerySchema>;

/** The sort key of the contact and announcement lists, which are newest first. */
export const sortKeySchema = z.object({
  time: instantInputSchema,
  id: idSchema,
});
export type SortKey = z.infer<typeof sortKeySchema>;

const announcementTextSchema = createTextSchema(MAX_ANNOUNCEMENT_LENGTH).min(1);

export const announcementInputSchema = z
  .object({
    id: idSchema.describe('Idempotency key'),
    text: announcementTextSchema,
    spanishText: announcementTextSchema
      .optional()
      .describe('Replaces `text` for contacts who registered in Spanish'),
  })
  .openapi('AnnouncementInput');
export type AnnouncementInput = z.infer<typeof announcementInputSchema>;

export const announcementSchema = z
  .object({
    id: z.uuid(),
    text: z.string(),
    spanishText: z.string().nullable(),
    senderName: z.string(),
    createdAt: z.date(),
    queuedCount: z.int(),
    sentCount: z.int(),
    failedCount: z.int(),
  })
  .openapi('Announcement');
export type Announcement = z.infer<typeof announcementSchema>;

export const inboundSmsSchema = z
  .object({
    id: createTextSchema(MAX_INBOUND_ID_LENGTH)
      .min(1)
      .describe("The gateway's id of the text; a repeated id is ignored"),
    from: z.e164(),
    text: z.string(),
    receivedAt: instantInputSchema
      .optional()
      .describe('Orders STOP and START when deliveries arrive out of order'),
  })
  .openapi('InboundSms');
export type InboundSms = z.infer<typeof inboundSmsSchema>;

/** Has its own queue, so that any number of messages occupies one worker. */
export const sendDueSmsJob: JobType<object> = {
  name: 'send_due_sms',
  queueName: 'sms',
  payloadSchema: z.object({}),
};
