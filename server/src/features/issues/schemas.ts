import { z } from '@hono/zod-openapi';
import {
  isCategoryOfType,
  ISSUE_CATEGORIES,
  ISSUE_EVENT_KINDS,
  ISSUE_OUTCOMES,
  ISSUE_STATUSES,
  ISSUE_TYPES,
  MAX_BULK_ISSUE_COUNT,
  VIOLATION_HISTORY_DAYS,
} from '../../domain/issues.ts';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';
import { URGENT_JOB_PRIORITY, type JobType } from '../../jobs/jobTypes.ts';
import { photoKeysSchema } from '../media/attachmentSchemas.ts';
import { photoSchema } from '../media/schemas.ts';

const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');
const outcomeSchema = z.enum(ISSUE_OUTCOMES).nullable();

export const issueInputSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    unitId: idSchema.nullish(),
    type: z.enum(ISSUE_TYPES),
    category: z.enum(ISSUE_CATEGORIES).nullish(),
    note: noteSchema,
    photoKeys: photoKeysSchema.min(1),
    createdAt: instantInputSchema,
  })
  .refine(
    ({ category, type }) => !category || isCategoryOfType(category, type),
    {
      path: ['category'],
      error: 'must be a category of the given type',
    },
  )
  .openapi('IssueInput');
export type IssueInput = z.infer<typeof issueInputSchema>;

export const issueSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    propertyName: z.string(),
    timezone: z.string().describe("The property's time zone"),
    unitId: idSchema.nullable(),
    unit: z
      .object({ buildingLabel: z.string(), number: z.string() })
      .nullable(),
    reporterId: idSchema,
    reporterName: z.string(),
    type: z.enum(ISSUE_TYPES),
    category: z.enum(ISSUE_CATEGORIES).nullable(),
    note: z.string(),
    photoKeys: z.array(idSchema),
    photos: z.array(photoSchema),
    serviceDate: serviceDateSchema,
    createdAt: z.date(),
    status: z.enum(ISSUE_STATUSES),
    isUrgent: z.boolean().describe('True for a hazard that is not resolved'),
    outcome: outcomeSchema.describe('Always null for a porter'),
    outcomeNote: z.string().describe('Always empty for a porter'),
    violationCount: z
      .int()
      .nullable()
      .describe(
        `This violation plus the unit's undismissed ones in the ${VIOLATION_HISTORY_DAYS} days before it; null for another type or without a unit`,
      ),
  })
  .openapi('Issue');
export type Issue = z.infer<typeof issueSchema>;

const issueEventSchema = z
  .object({
    kind: z.enum(ISSUE_EVENT_KINDS),
    userName: z
      .string()
      .describe('The acting user; for `sent`, the first manager reached'),
    occurredAt: z.date(),
    outcome: outcomeSchema,
    note: z.string(),
  })
  .openapi('IssueEvent');
export type IssueEvent = z.infer<typeof issueEventSchema>;

export const issueDetailSchema = issueSchema
  .extend({ timeline: z.array(issueEventSchema).describe('Oldest first') })
  .openapi('IssueDetail');
export type IssueDetail = z.infer<typeof issueDetailSchema>;

export const issueFilterSchema = z.object({
  propertyId: idSchema.optional(),
  status: z
    .enum([...ISSUE_STATUSES, 'unacknowledged', 'unresolved'])
    .optional()
    .describe('`unacknowledged` matches `open` and `sent`'),
  type: z.enum(ISSUE_TYPES).optional(),
  outcome: z.enum(ISSUE_OUTCOMES).optional(),
  unitId: idSchema.optional(),
  unitNumber: createTextSchema(MAX_NAME_LENGTH)
    .optional()
    .describe('Case-insensitive prefix'),
  startDate: serviceDateSchema.optional().describe('First service date'),
  endDate: serviceDateSchema.optional().describe('Last service date'),
});
export type IssueFilter = z.infer<typeof issueFilterSchema>;

export const issueListQuerySchema = issueFilterSchema.extend(
  pageQuerySchema.shape,
);
export type IssueListQuery = z.infer<typeof issueListQuerySchema>;

export const issueSortKeySchema = z.object({
  isUrgent: z.boolean(),
  createdAt: instantInputSchema,
  id: idSchema,
});
export type IssueSortKey = z.infer<typeof issueSortKeySchema>;

export const issueCountsSchema = z
  .object({ unacknowledgedCount: z.int(), unresolvedCount: z.int() })
  .openapi('IssueCounts');
export type IssueCounts = z.infer<typeof issueCountsSchema>;

export const issueIdsSchema = z.object({
  issueIds: z.array(idSchema).min(1).max(MAX_BULK_ISSUE_COUNT),
});

export const changedCountSchema = z.object({
  changedCount: z.int().describe('Omits issues that had reached the status'),
});

export const outcomeInputSchema = z
  .object({ outcome: outcomeSchema, note: noteSchema })
  .openapi('IssueOutcomeInput');
export type OutcomeInput = z.infer<typeof outcomeInputSchema>;

export const resolutionInputSchema = z.object({ note: noteSchema });

export const deliverIssueJob: JobType<{ deliveryId: string }> = {
  name: 'deliver_issue',
  priority: URGENT_JOB_PRIORITY,
  payloadSchema: z.object({ deliveryId: idSchema }),
};
