import { z } from '@hono/zod-openapi';
import { idSchema, instantInputSchema } from '../../http/schemas.ts';
import { URGENT_JOB_PRIORITY, type JobType } from '../../jobs/jobTypes.ts';
import { notificationContentSchema } from './contentSchemas.ts';

/** The most notifications that a device receives and confirms in one request. */
export const MAX_PENDING_PUSH_COUNT = 100;

export const notificationSchema = z
  .object({
    id: idSchema,
    title: z.string().describe('English'),
    body: z.string().describe('English'),
    content: notificationContentSchema,
    createdAt: z.date(),
    readAt: z.date().nullable(),
  })
  .openapi('Notification');
export type Notification = z.infer<typeof notificationSchema>;

export const notificationSortKeySchema = z.object({
  createdAt: instantInputSchema,
  id: idSchema,
});
export type NotificationSortKey = z.infer<typeof notificationSortKeySchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const pendingPushesSchema = z.object({
  items: z.array(notificationSchema),
});

export const receiptInputSchema = z.object({
  notificationIds: z.array(idSchema).max(MAX_PENDING_PUSH_COUNT),
});

export const sendPushJob: JobType<{ pushRequestId: string }> = {
  name: 'send_push',
  priority: URGENT_JOB_PRIORITY,
  payloadSchema: z.object({ pushRequestId: idSchema }),
};
