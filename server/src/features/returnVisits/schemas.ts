import { z } from '@hono/zod-openapi';
import { MAX_NOTE_LENGTH } from '../../domain/limits.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
} from '../../http/schemas.ts';
import type { JobType } from '../../jobs/jobTypes.ts';
import { optionalArchivePickupSchema } from '../archive/schemas.ts';

const returnVisitStatusSchema = z.enum(['open', 'completed']);

export const returnVisitInputSchema = z
  .object({ unitId: idSchema, note: createTextSchema(MAX_NOTE_LENGTH).min(1) })
  .openapi('ReturnVisitInput');
export type ReturnVisitInput = z.infer<typeof returnVisitInputSchema>;

export const returnVisitQuerySchema = pageQuerySchema.extend({
  propertyId: idSchema,
  unitId: idSchema.optional(),
  status: returnVisitStatusSchema.optional(),
});
export type ReturnVisitQuery = z.infer<typeof returnVisitQuerySchema>;

export const returnVisitSortKeySchema = z.object({
  requestedAt: instantInputSchema,
  id: idSchema,
});
export type ReturnVisitSortKey = z.infer<typeof returnVisitSortKeySchema>;

export const returnVisitSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    propertyName: z.string(),
    timezone: z.string(),
    unitId: idSchema,
    unitNumber: z.string(),
    buildingLabel: z.string(),
    requesterId: idSchema,
    requesterName: z.string(),
    note: z.string(),
    requestedAt: z.date(),
    status: returnVisitStatusSchema,
    pickup: optionalArchivePickupSchema.describe(
      'The pickup that closed the visit',
    ),
  })
  .openapi('ReturnVisit');
export type ReturnVisit = z.infer<typeof returnVisitSchema>;

export const sendReturnVisitMailJob: JobType<{ returnVisitId: string }> = {
  name: 'send_return_visit_mail',
  payloadSchema: z.object({ returnVisitId: idSchema }),
};
