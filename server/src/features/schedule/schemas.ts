import { z } from '@hono/zod-openapi';
import { MAX_REASON_LENGTH } from '../../domain/limits.ts';
import { MAX_SERVICE_PORTER_COUNT } from '../../domain/schedule.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';
import type { JobType } from '../../jobs/jobTypes.ts';
import { notificationContentSchema } from '../notifications/contentSchemas.ts';

const servicePorterSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    isAssigned: z
      .boolean()
      .describe('False for a removed porter whose shift is still open'),
    hasOpenShift: z.boolean(),
  })
  .openapi('ServicePorter');
export type ServicePorter = z.infer<typeof servicePorterSchema>;

export const scheduledServiceSchema = z
  .object({
    id: idSchema,
    serviceDate: serviceDateSchema,
    status: z.enum(['unassigned', 'scheduled', 'active', 'cancelled', 'ended']),
    windowStartAt: z.date(),
    windowEndAt: z.date(),
    cancelReason: z.string().nullable(),
    isRestorable: z.boolean(),
    hasShift: z
      .boolean()
      .describe(
        'True once a porter has clocked in, also after the shift has ended',
      ),
    route: z.object({ id: idSchema, name: z.string() }),
    property: z.object({
      id: idSchema,
      name: z.string(),
      timezone: z.string(),
    }),
    porters: z.array(servicePorterSchema),
  })
  .openapi('ScheduledService');
export type ScheduledService = z.infer<typeof scheduledServiceSchema>;

export const scheduledServiceDetailSchema = z
  .object({
    ...scheduledServiceSchema.shape,
    otherServiceCounts: z
      .record(z.string(), z.int())
      .describe(
        "By porter id, the number of that porter's other services on the date",
      ),
  })
  .openapi('ScheduledServiceDetail');
export type ScheduledServiceDetail = z.infer<
  typeof scheduledServiceDetailSchema
>;

export const scheduleDaySchema = z
  .object({
    serviceDate: serviceDateSchema,
    serviceCount: z.int().describe('Includes cancelled services'),
    unassignedCount: z.int(),
    cancelledCount: z.int(),
  })
  .openapi('ScheduleDay');
export type ScheduleDay = z.infer<typeof scheduleDaySchema>;

const propertyFilterShape = {
  region: nameSchema.optional(),
  propertyId: idSchema.optional(),
};

export const scheduleFilterSchema = z.object({
  startDate: serviceDateSchema,
  endDate: serviceDateSchema,
  ...propertyFilterShape,
});
export type ScheduleFilter = z.infer<typeof scheduleFilterSchema>;

export const scheduleQuerySchema = scheduleFilterSchema.extend(
  pageQuerySchema.shape,
);
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

export const serviceSortKeySchema = z.object({
  isUnassigned: z.boolean(),
  serviceDate: serviceDateSchema,
  propertyName: nameSchema,
  id: idSchema,
});
export type ServiceSortKey = z.infer<typeof serviceSortKeySchema>;

export const porterIdsSchema = z
  .array(idSchema)
  .max(MAX_SERVICE_PORTER_COUNT)
  .overwrite(ids => [...new Set(ids)]);

export const servicePortersInputSchema = z.object({
  porterIds: porterIdsSchema,
});

// Strict, because ignoring a misspelled field would widen the scope to the whole company.
export const cancellationScopeSchema = z.strictObject({
  serviceDate: serviceDateSchema,
  ...propertyFilterShape,
  scheduledServiceId: idSchema.optional(),
});
export type CancellationScope = z.infer<typeof cancellationScopeSchema>;

export const cancellationInputSchema = cancellationScopeSchema.extend({
  reason: createTextSchema(MAX_REASON_LENGTH).min(1),
});
export type CancellationInput = z.infer<typeof cancellationInputSchema>;

export const cancellationPreviewSchema = z
  .object({
    serviceCount: z.int(),
    propertyCount: z.int(),
    porterCount: z.int(),
    openShiftCount: z.int(),
    restorableCount: z
      .int()
      .describe(
        'Cancelled services that restoring the same scope would affect',
      ),
  })
  .openapi('CancellationPreview');
export type CancellationPreview = z.infer<typeof cancellationPreviewSchema>;

export const serviceCountSchema = z
  .object({ serviceCount: z.int() })
  .openapi('ServiceCount');
export type ServiceCount = z.infer<typeof serviceCountSchema>;

const cancellationChangeSchema = z.object({
  changeId: idSchema,
  serviceIds: z.array(idSchema),
  /** Null for a restore. */
  cancelReason: z.string().nullable(),
});
export type CancellationChange = z.infer<typeof cancellationChangeSchema>;

export const notifyCancellationChangeJob: JobType<CancellationChange> = {
  name: 'notify_cancellation_change',
  payloadSchema: cancellationChangeSchema,
};

const cancellationMailSchema = z.object({
  managerId: idSchema,
  content: notificationContentSchema,
});
export type CancellationMail = z.infer<typeof cancellationMailSchema>;

export const sendCancellationMailJob: JobType<CancellationMail> = {
  name: 'send_cancellation_mail',
  payloadSchema: cancellationMailSchema,
  queueName: 'cancellation_mail',
};
