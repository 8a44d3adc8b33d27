import { z } from '@hono/zod-openapi';
import { ISSUE_CATEGORIES, ISSUE_TYPES } from '../../domain/issues.ts';
import {
  idSchema,
  serviceDateSchema,
  timeOfDaySchema,
} from '../../http/schemas.ts';

const propertyContentSchema = z.object({
  propertyId: idSchema,
  propertyName: z.string(),
});

export const notificationContentSchema = z
  .union([
    propertyContentSchema.extend({
      kind: z.enum(['issue_reported', 'issue_no_manager', 'issue_undelivered']),
      issueId: idSchema,
      type: z.enum(ISSUE_TYPES),
      category: z.enum(ISSUE_CATEGORIES).nullable(),
      unitNumber: z.string().nullable(),
    }),
    propertyContentSchema.extend({
      kind: z.literal('message_received'),
      messageId: idSchema,
      senderName: z.string(),
      messageBody: z.string().describe('Empty for a message without text'),
    }),
    propertyContentSchema.extend({
      kind: z.enum([
        'assignment_added',
        'assignment_removed',
        'service_restored',
        'late_start',
        'service_missed',
      ]),
      scheduledServiceId: idSchema,
      serviceDate: serviceDateSchema,
    }),
    propertyContentSchema.extend({
      kind: z.literal('service_cancelled'),
      scheduledServiceId: idSchema,
      serviceDate: serviceDateSchema,
      reason: z.string(),
    }),
    propertyContentSchema.extend({
      kind: z.literal('route_changed'),
      serviceDate: serviceDateSchema.describe('The first date that changed'),
      weekdays: z
        .array(z.int())
        .describe('The weekdays on which the recipient is a default porter'),
      windowStart: timeOfDaySchema,
      windowEnd: timeOfDaySchema,
    }),
    propertyContentSchema.extend({
      kind: z.literal('report_ready'),
      reportId: idSchema,
      serviceDate: serviceDateSchema,
    }),
    propertyContentSchema.extend({
      kind: z.literal('report_failed'),
      serviceDate: serviceDateSchema,
    }),
    propertyContentSchema.extend({
      kind: z.literal('return_visit_requested'),
      serviceDate: serviceDateSchema,
      unitId: idSchema,
      unitNumber: z.string(),
      note: z.string(),
    }),
    propertyContentSchema.extend({
      kind: z.literal('return_visit_completed'),
      pickupId: idSchema,
      unitNumber: z.string(),
    }),
  ])
  .describe(
    'The parameters from which a client words a notification and opens its subject',
  )
  .openapi('NotificationContent');
export type NotificationContent = z.infer<typeof notificationContentSchema>;
