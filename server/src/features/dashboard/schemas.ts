import { z } from '@hono/zod-openapi';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { SERVICE_STATUSES } from '../../domain/serviceStatus.ts';
import { SHIFT_STATUSES } from '../../domain/shifts.ts';
import {
  createTextSchema,
  dateQuerySchema,
  idSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';
import { anomalyCodesSchema } from '../pickups/schemas.ts';
import {
  completionSchema,
  propertyProgressSchema,
} from '../progress/schemas.ts';
import { propertySchema } from '../properties/schemas.ts';

const DEFAULT_ITEM_COUNT = 30;

const serviceStatusSchema = z
  .enum(SERVICE_STATUSES)
  .describe('A manager never gets `unassigned` or `idle`')
  .openapi('ServiceStatus');

const overviewServiceSchema = z
  .object({
    id: idSchema,
    routeName: z.string(),
    windowStartAt: z.date(),
    windowEndAt: z.date(),
    isCancelled: z.boolean(),
    cancelReason: z.string().nullable(),
    porterNames: z
      .array(z.string())
      .describe('The assigned porters; always empty for a manager'),
  })
  .openapi('OverviewService');
export type OverviewService = z.infer<typeof overviewServiceSchema>;

const statusSummarySchema = z.object({
  status: serviceStatusSchema,
  service: z
    .union([overviewServiceSchema, z.null()])
    .describe('The scheduled service that determines `status`'),
  activePorters: z
    .array(
      z.object({ id: idSchema, name: z.string(), lastLocationAt: z.date() }),
    )
    .describe('The porters with an open shift, latest location fix first'),
  lastActivityAt: z
    .date()
    .nullable()
    .describe('The latest clock-in or pickup; for `idle`, that of `service`'),
});
export type StatusSummary = z.infer<typeof statusSummarySchema>;

export const dashboardFilterSchema = dateQuerySchema.extend({
  region: createTextSchema(MAX_NAME_LENGTH).optional(),
  search: createTextSchema(MAX_NAME_LENGTH)
    .optional()
    .describe("Matches a property's name or address, or a porter's name"),
});
export type DashboardFilter = z.infer<typeof dashboardFilterSchema>;

export const dashboardQuerySchema = dashboardFilterSchema.extend({
  limit: z.coerce.number().int().min(1).default(DEFAULT_ITEM_COUNT),
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

const dashboardPropertySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    timezone: z.string(),
    serviceDate: serviceDateSchema,
    ...statusSummarySchema.shape,
    ...completionSchema.shape,
    buildings: z.array(
      z.object({ label: z.string(), unitCount: z.int(), doneCount: z.int() }),
    ),
  })
  .openapi('DashboardProperty');
export type DashboardProperty = z.infer<typeof dashboardPropertySchema>;

export const dashboardSchema = z
  .object({
    serviceDate: serviceDateSchema,
    currentServiceDate: serviceDateSchema,
    regions: z.array(z.string()),
    totals: z
      .object({
        ...completionSchema.shape,
        propertyCount: z.int(),
        activePorterCount: z.int(),
        attentionCount: z.int(),
      })
      .describe(
        'Of every property that matches the filter, whatever `limit` is',
      ),
    items: z
      .array(dashboardPropertySchema)
      .describe(
        'The `limit` most urgent properties. Their order changes live, so a client raises `limit` instead of following a cursor',
      ),
  })
  .openapi('Dashboard');
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardMarkerSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    serviceDate: serviceDateSchema,
    status: serviceStatusSchema,
    completionPct: z.number().nullable(),
  })
  .openapi('DashboardMarker');
export type DashboardMarker = z.infer<typeof dashboardMarkerSchema>;

const overviewShiftSchema = z
  .object({
    id: idSchema,
    porterName: z.string(),
    status: z.enum(SHIFT_STATUSES),
    clockInAt: z.date(),
    clockOutAt: z.date().nullable(),
    lastLocationAt: z.date(),
    lastActivityAt: z.date(),
    lastBuildingLabel: z
      .string()
      .nullable()
      .describe("The building of the shift's latest result"),
    collectedCount: z.int(),
    clockInAnomalyCodes: anomalyCodesSchema.describe(
      'A manager gets only `off_site`',
    ),
    clockOutAnomalyCodes: anomalyCodesSchema.describe(
      'Always empty for a manager',
    ),
  })
  .openapi('OverviewShift');
export type OverviewShift = z.infer<typeof overviewShiftSchema>;

export const propertyOverviewSchema = z
  .object({
    property: propertySchema,
    currentServiceDate: serviceDateSchema,
    ...statusSummarySchema.shape,
    ...propertyProgressSchema.shape,
    services: z.array(overviewServiceSchema).describe('Earliest window first'),
    shifts: z.array(overviewShiftSchema).describe('Earliest clock-in first'),
    flaggedUnitCount: z
      .int()
      .describe('Results with an anomaly code; always 0 for a manager'),
  })
  .openapi('PropertyOverview');
export type PropertyOverview = z.infer<typeof propertyOverviewSchema>;
