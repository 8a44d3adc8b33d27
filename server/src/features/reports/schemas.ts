import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, nameSchema, serviceDateSchema } from '../../http/schemas.ts';
import type { JobType } from '../../jobs/jobTypes.ts';
import { completionSchema } from '../progress/schemas.ts';

/** The first attempt and three retries. */
export const MAX_GENERATION_ATTEMPT_COUNT = 4;

export const generateReportJob: JobType<{ requestId: string }> = {
  name: 'generate_report',
  // Every other job runs ahead of the morning's backlog.
  priority: 1,
  payloadSchema: z.object({ requestId: idSchema }),
};

export const deliverReportJob: JobType<{ deliveryId: string }> = {
  name: 'deliver_report',
  payloadSchema: z.object({ deliveryId: idSchema }),
};

const reportDeliverySchema = z
  .object({
    managerId: idSchema,
    managerName: z.string(),
    managerEmail: z.string(),
    status: z
      .enum(['not_sent', 'pending', 'failed', 'sent'])
      .describe(
        '`not_sent`: the manager was linked later. `failed`: the mail server refused it so far',
      ),
    acceptedAt: z.date().nullable(),
  })
  .openapi('ReportDelivery');
export type ReportDelivery = z.infer<typeof reportDeliverySchema>;

export const reportSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    propertyName: z.string(),
    timezone: z.string(),
    serviceDate: serviceDateSchema,
    revision: z.int().describe('1 for the original'),
    isServiced: z.boolean().describe('True when a porter clocked in'),
    ...completionSchema.shape,
    issueCount: z.int(),
    generatedAt: z.date(),
    deliveredAt: z.date().nullable(),
    earlierRevisions: z
      .array(z.object({ id: idSchema, revision: z.int() }))
      .describe('Oldest first'),
    deliveries: z
      .array(reportDeliverySchema)
      .nullable()
      .describe(
        'One for each current manager; null unless the caller is an admin',
      ),
  })
  .openapi('NightlyReport');
export type Report = z.infer<typeof reportSchema>;

export const reportFailureQuerySchema = z.object({
  propertyId: idSchema.optional(),
  limit: pageQuerySchema.shape.limit,
});
export type ReportFailureQuery = z.infer<typeof reportFailureQuerySchema>;

export const reportListQuerySchema = pageQuerySchema.extend({
  propertyId: idSchema.optional(),
  date: serviceDateSchema.optional(),
});
export type ReportListQuery = z.infer<typeof reportListQuerySchema>;

export const reportSortKeySchema = z.object({
  serviceDate: serviceDateSchema,
  propertyName: nameSchema,
  propertyId: idSchema,
});
export type ReportSortKey = z.infer<typeof reportSortKeySchema>;

export const resendInputSchema = z.object({ managerId: idSchema });

export const reportFailureSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    propertyName: z.string(),
    serviceDate: serviceDateSchema,
    willRetry: z.boolean().describe('False after the last hourly retry'),
  })
  .openapi('ReportFailure');
export type ReportFailure = z.infer<typeof reportFailureSchema>;
