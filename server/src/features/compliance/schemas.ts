import { z } from '@hono/zod-openapi';
import { ISSUE_CATEGORIES } from '../../domain/issues.ts';
import { LATE_START_THRESHOLD_MINUTES } from '../../domain/serviceStatus.ts';
import { idSchema, serviceDateSchema } from '../../http/schemas.ts';
import { completionSchema } from '../progress/schemas.ts';

export const DEFAULT_RANGE_DAYS = 28;

export const complianceQuerySchema = z.object({
  startDate: serviceDateSchema
    .optional()
    .describe(`Defaults to a range of ${DEFAULT_RANGE_DAYS} days`),
  endDate: serviceDateSchema
    .optional()
    .describe("Defaults to the property's local date"),
});
export type ComplianceQuery = z.infer<typeof complianceQuerySchema>;

const ratioSchema = z
  .object({
    count: z.int(),
    totalCount: z.int(),
    pct: z.number().nullable().describe('Null when `totalCount` is 0'),
  })
  .openapi('Ratio');
export type Ratio = z.infer<typeof ratioSchema>;

const complianceDateSchema = z
  .object({
    serviceDate: serviceDateSchema,
    isServiced: z.boolean().describe('True when a porter clocked in'),
    scheduledStartCount: z.int().describe('One for each route'),
    onTimeStartCount: z.int(),
    photoCount: z.int(),
    ...completionSchema.shape,
  })
  .openapi('ComplianceDate');
export type ComplianceDate = z.infer<typeof complianceDateSchema>;

export const complianceSummarySchema = z
  .object({
    propertyName: z.string(),
    startDate: serviceDateSchema,
    endDate: serviceDateSchema,
    servicedDates: ratioSchema.describe(
      'Dates with a clock-in, of the scheduled dates',
    ),
    onTimeStarts: ratioSchema.describe(
      `Services with an on-site clock-in less than ${LATE_START_THRESHOLD_MINUTES} minutes into the window, of the scheduled services`,
    ),
    completion: completionSchema,
    photoCoverage: ratioSchema.describe(
      'Units whose result has a photo, of the scheduled units',
    ),
    series: z
      .array(complianceDateSchema)
      .describe(
        'The scheduled dates whose windows have all ended, oldest first, without cancelled services',
      ),
    violationCount: z.int().describe('Dismissed violations are not counted'),
    violationsByCategory: z
      .array(
        z.object({
          category: z.enum(ISSUE_CATEGORIES).nullable(),
          violationCount: z.int(),
        }),
      )
      .describe('Most frequent first'),
    repeatUnits: z
      .array(
        z.object({
          unitId: idSchema,
          number: z.string(),
          buildingLabel: z.string(),
          violationCount: z.int(),
          lastServiceDate: serviceDateSchema,
        }),
      )
      .describe(
        'The units with at least two violations, most violations first',
      ),
    acknowledgement: z.object({
      acknowledgedCount: z.int(),
      unacknowledgedCount: z.int().describe('Issues that are `open` or `sent`'),
      medianMinutes: z
        .int()
        .nullable()
        .describe('From arrival at the server to acknowledgement'),
    }),
  })
  .openapi('ComplianceSummary');
export type ComplianceSummary = z.infer<typeof complianceSummarySchema>;

/** One property from `startDate` through `endDate`. */
export interface PropertyDateRange {
  propertyId: string;
  startDate: string;
  endDate: string;
}
