import { z } from '@hono/zod-openapi';
import { MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { ROLES } from '../../domain/roles.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';
import { photoKeysSchema } from '../media/attachmentSchemas.ts';
import { photoSchema } from '../media/schemas.ts';
import { pickupStatusSchema } from '../pickups/schemas.ts';

export const messageInputSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    body: createTextSchema(MAX_MESSAGE_LENGTH),
    photoKeys: photoKeysSchema.default([]),
    refPickupId: idSchema.nullish(),
    refUnitId: idSchema
      .nullish()
      .describe("With `refPickupId`, the pickup's unit is linked instead"),
    createdAt: instantInputSchema,
  })
  .refine(
    ({ body, photoKeys, refPickupId, refUnitId }) =>
      body || photoKeys.length > 0 || refPickupId || refUnitId,
    { path: ['body'], error: 'is required without a photo or link' },
  )
  .openapi('MessageInput');
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    sequence: z.int().describe('Position in the thread, by arrival'),
    senderId: idSchema,
    senderName: z.string(),
    senderRole: z.enum(ROLES),
    body: z.string(),
    photoKeys: z.array(idSchema),
    photos: z.array(photoSchema),
    refUnitId: idSchema.nullable(),
    refUnit: z
      .object({ buildingLabel: z.string(), number: z.string() })
      .nullable(),
    refPickupId: idSchema.nullable(),
    refPickup: z
      .object({ status: pickupStatusSchema, serviceDate: serviceDateSchema })
      .nullable(),
    createdAt: z.date().describe('When the sender wrote it'),
    receivedAt: z.date(),
  })
  .openapi('Message');
export type Message = z.infer<typeof messageSchema>;

export const messageListQuerySchema = pageQuerySchema.extend({
  propertyId: idSchema,
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

export const threadPositionSchema = z.object({
  sequence: z.int32().nonnegative(),
});

const threadPropertySchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
});

export const threadSummarySchema = z
  .object({
    property: threadPropertySchema,
    unreadCount: z.int(),
    lastMessage: z.union([messageSchema, z.null()]),
  })
  .openapi('MessageThreadSummary');
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

const threadReaderSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(ROLES),
});
export type ThreadReader = z.infer<typeof threadReaderSchema>;

export const threadSchema = z
  .object({
    property: threadPropertySchema,
    readers: z.array(threadReaderSchema).describe('Who can read it now'),
    lastReadSequence: z.int().describe('0 when the caller has read nothing'),
  })
  .openapi('MessageThread');
export type Thread = z.infer<typeof threadSchema>;

export const threadListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH)
    .optional()
    .describe('Part of the property name'),
});
export type ThreadListQuery = z.infer<typeof threadListQuerySchema>;

export const threadSortKeySchema = z.object({
  lastMessageAt: instantInputSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  id: idSchema,
});
export type ThreadSortKey = z.infer<typeof threadSortKeySchema>;
