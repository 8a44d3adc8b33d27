import { z } from '@hono/zod-openapi';
import { MAX_DATE_RANGE_DAYS, MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { TREND_DAY_COUNT } from '../../domain/trend.ts';
import {
  createTextSchema,
  idSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';

export const analyticsFilterSchema = z.object({
  startDate: serviceDateSchema.optional(),
  endDate: serviceDateSchema
    .optional()
    .describe('Defaults to today once a window has ended, else yesterday'),
  dayCount: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_DATE_RANGE_DAYS)
    .default(TREND_DAY_COUNT)
    .describe('Length of the range when `startDate` is omitted'),
  propertyId: idSchema.optional(),
  porterId: idSchema.optional(),
  region: createTextSchema(MAX_NAME_LENGTH).optional(),
});
export type AnalyticsFilter = z.infer<typeof analyticsFilterSchema>;

export const breakdownQuerySchema = analyticsFilterSchema.extend({
  groupBy: z.enum(['date', 'property', 'porter', 'region']).default('date'),
});
export type BreakdownQuery = z.infer<typeof breakdownQuerySchema>;
export type Grouping = BreakdownQuery['groupBy'];

const figuresSchema = z
  .object({
    unitCount: z.int(),
    collectedCount: z.int(),
    noBinCount: z.int(),
    timedRouteCount: z
      .int()
      .describe('Assignments whose every shift has a clock-out'),
    timedDurationMs: z.int(),
    timedCollectedCount: z.int(),
    completionPct: z.number().nullable(),
    averageRouteMs: z.int().nullable(),
    unitsPerHour: z.number().nullable(),
  })
  .openapi('AnalyticsFigures');
export type Figures = z.infer<typeof figuresSchema>;

const figureGroupSchema = z
  .object({
    key: z
      .string()
      .nullable()
      .describe('Date, id or region; null for properties without a region'),
    name: z.string().nullable().describe('Name of the property or porter'),
    figures: figuresSchema,
  })
  .openapi('AnalyticsGroup');
export type FigureGroup = z.infer<typeof figureGroupSchema>;

export const breakdownSchema = z
  .object({
    startDate: serviceDateSchema,
    endDate: serviceDateSchema,
    items: z.array(figureGroupSchema),
  })
  .openapi('AnalyticsBreakdown');
export type Breakdown = z.infer<typeof breakdownSchema>;

const datedValuesSchema = z.array(
  z.object({ date: serviceDateSchema, value: z.number() }),
);

const seriesSchema = z
  .object({
    actual: datedValuesSchema.describe('Omits dates without a value'),
    fitted: datedValuesSchema.describe('Linear fit of the last 28 dates'),
    projected: datedValuesSchema.describe(
      'The week after `endDate`; empty for fewer than two values',
    ),
  })
  .openapi('AnalyticsSeries');
export type Series = z.infer<typeof seriesSchema>;

export const analyticsSchema = z
  .object({
    startDate: serviceDateSchema,
    endDate: serviceDateSchema,
    totals: figuresSchema,
    previousTotals: figuresSchema,
    series: z.object({
      completionPct: seriesSchema,
      averageRouteMs: seriesSchema,
      unitsPerHour: seriesSchema,
    }),
  })
  .openapi('Analytics');
export type Analytics = z.infer<typeof analyticsSchema>;
export type Measure = keyof Analytics['series'];

export const filterOptionsSchema = z
  .object({
    properties: z.array(
      z.object({
        id: idSchema,
        name: z.string(),
        region: z.string().nullable(),
      }),
    ),
    porters: z.array(z.object({ id: idSchema, name: z.string() })),
  })
  .openapi('AnalyticsFilterOptions');
export type FilterOptions = z.infer<typeof filterOptionsSchema>;
