import { z } from '@hono/zod-openapi';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { UNIT_OUTCOMES } from '../../domain/unitOutcomes.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';
import { optionalPhotoSchema } from '../media/schemas.ts';
import { anomalyCodesSchema, pickupStatusSchema } from '../pickups/schemas.ts';

const unitOutcomeSchema = z.enum(UNIT_OUTCOMES).openapi('UnitOutcome');

export const archiveUnitSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    active: z.boolean(),
    buildingId: idSchema,
    buildingLabel: z.string(),
    propertyId: idSchema,
    propertyName: z.string(),
    timezone: z.string(),
  })
  .openapi('ArchiveUnit');
export type ArchiveUnit = z.infer<typeof archiveUnitSchema>;

const archivePickupSchema = z
  .object({
    id: idSchema,
    serviceDate: serviceDateSchema,
    status: pickupStatusSchema.describe('`pending` cleared an earlier record'),
    reason: z.string().nullable(),
    photo: optionalPhotoSchema,
    capturedAt: z.date(),
    receivedAt: z.date(),
    porterName: z.string(),
    location: z
      .object({
        lat: z.number(),
        lng: z.number(),
        accuracyM: z.number().nullable(),
        distanceM: z.number().describe('Distance to the property point'),
        isOnSite: z.boolean(),
      })
      .nullable(),
    anomalyCodes: anomalyCodesSchema.describe('Always empty for a manager'),
  })
  .openapi('ArchivePickup');
export type ArchivePickup = z.infer<typeof archivePickupSchema>;
export const optionalArchivePickupSchema = z.union([
  archivePickupSchema,
  z.null(),
]);

export const pickupDetailSchema = z
  .object({
    ...archivePickupSchema.shape,
    unit: archiveUnitSchema,
    isResult: z
      .boolean()
      .describe("False when another record is the unit's result for that date"),
  })
  .openapi('PickupDetail');
export type PickupDetail = z.infer<typeof pickupDetailSchema>;

export const unitSearchQuerySchema = pageQuerySchema.extend({
  number: createTextSchema(MAX_NAME_LENGTH).describe(
    '"204" matches 204, A-204 and 204B, but not 1204',
  ),
  propertyId: idSchema.optional(),
  date: serviceDateSchema
    .optional()
    .describe("Defaults to the date of each unit's latest result"),
});
export type UnitSearchQuery = z.infer<typeof unitSearchQuerySchema>;

export const unitSortKeySchema = z.object({
  propertyName: createTextSchema(MAX_NAME_LENGTH),
  buildingSortOrder: z.int32(),
  id: idSchema,
});
export type UnitSortKey = z.infer<typeof unitSortKeySchema>;

export const unitMatchSchema = z
  .object({
    ...archiveUnitSchema.shape,
    pickup: optionalArchivePickupSchema.describe('The result on `date`'),
  })
  .openapi('UnitMatch');
export type UnitMatch = z.infer<typeof unitMatchSchema>;

export const unitResultQuerySchema = pageQuerySchema.extend({
  propertyId: idSchema,
  date: serviceDateSchema.optional().describe('Defaults to every date'),
  buildingId: idSchema.optional(),
  filter: z
    .enum(['photos', 'exceptions', 'pending', 'flagged'])
    .optional()
    .describe('`exceptions` is no_bin and skipped; `flagged` is for admins'),
});
export type UnitResultQuery = z.infer<typeof unitResultQuerySchema>;

export const unitResultSortKeySchema = z.object({
  serviceDate: serviceDateSchema,
  buildingSortOrder: z.int32(),
  unitSortOrder: z.int32(),
  unitId: idSchema,
});
export type UnitResultSortKey = z.infer<typeof unitResultSortKeySchema>;

export const unitResultSchema = z
  .object({
    unitId: idSchema,
    unitNumber: z.string(),
    buildingLabel: z.string(),
    serviceDate: serviceDateSchema,
    outcome: unitOutcomeSchema,
    pickup: optionalArchivePickupSchema,
  })
  .openapi('UnitResult');
export type UnitResult = z.infer<typeof unitResultSchema>;

export const unitHistoryQuerySchema = pageQuerySchema.extend({
  endDate: serviceDateSchema.optional().describe('The latest date to list'),
});
export type UnitHistoryQuery = z.infer<typeof unitHistoryQuerySchema>;

export const unitHistorySortKeySchema = z.object({
  serviceDate: serviceDateSchema,
});

export const unitHistoryEntrySchema = z
  .object({
    serviceDate: serviceDateSchema,
    outcome: unitOutcomeSchema,
    isScheduled: z
      .boolean()
      .describe('False for work at a unit that was on no route that date'),
    cancelReason: z.string().nullable(),
    pickup: optionalArchivePickupSchema.describe(
      'The record that determines `outcome`',
    ),
    otherPickups: z
      .array(archivePickupSchema)
      .describe(
        "Superseded revisions and other porters' records, latest first",
      ),
  })
  .openapi('UnitHistoryEntry');
export type UnitHistoryEntry = z.infer<typeof unitHistoryEntrySchema>;
