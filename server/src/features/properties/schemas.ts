import { z } from '@hono/zod-openapi';
import {
  DEFAULT_GEOFENCE_RADIUS_M,
  MAX_GEOFENCE_RADIUS_M,
  MIN_GEOFENCE_RADIUS_M,
} from '../../domain/geofence.ts';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import {
  MAX_ACCESS_NOTES_LENGTH,
  MAX_ADDRESS_LENGTH,
  SETUP_STEPS,
} from '../../domain/properties.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timezoneSchema,
} from '../../http/schemas.ts';

export const propertySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    region: z.string().nullable(),
    timezone: z.string(),
    lat: z.number(),
    lng: z.number(),
    geofenceRadiusM: z.int(),
    accessNotes: z.string().nullable().describe('Always null for a manager'),
    archivedAt: z.date().nullable(),
  })
  .openapi('Property');
export type Property = z.infer<typeof propertySchema>;

export const propertySortKeySchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  id: idSchema,
});
export type PropertySortKey = z.infer<typeof propertySortKeySchema>;

/** Stores blank text as null. */
function createNullableTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => (text === '' ? null : text));
}

export const propertyInputSchema = z
  .object({
    name: nameSchema,
    address: createTextSchema(MAX_ADDRESS_LENGTH).min(1),
    region: createNullableTextSchema(MAX_NAME_LENGTH).optional(),
    timezone: timezoneSchema
      .optional()
      .describe("A new property defaults to the company's"),
    lat: latitudeSchema,
    lng: longitudeSchema,
    geofenceRadiusM: z
      .int()
      .min(MIN_GEOFENCE_RADIUS_M)
      .max(MAX_GEOFENCE_RADIUS_M)
      .optional()
      .describe(`A new property defaults to ${DEFAULT_GEOFENCE_RADIUS_M}`),
    accessNotes: createNullableTextSchema(MAX_ACCESS_NOTES_LENGTH).optional(),
    managerIds: z
      .array(idSchema)
      .optional()
      .describe("Replaces the property's active managers"),
  })
  .openapi('PropertyInput');
export type PropertyInput = z.infer<typeof propertyInputSchema>;

export const propertyChangesSchema = propertyInputSchema
  .partial()
  .openapi('PropertyChanges');
export type PropertyChanges = z.infer<typeof propertyChangesSchema>;

export const setupQuerySchema = pageQuerySchema.extend({
  status: z.enum(['active', 'archived']).default('active'),
  search: createTextSchema(MAX_ADDRESS_LENGTH)
    .optional()
    .describe('Words of the name, address or region; ignores case and accents'),
});
export type SetupQuery = z.infer<typeof setupQuerySchema>;

export const propertySummarySchema = z
  .object({
    ...propertySchema.shape,
    buildingCount: z.int().describe('Active buildings'),
    unitCount: z.int().describe('Active units of active buildings'),
    routeCount: z.int(),
    unroutedBuildingCount: z.int().describe('Active buildings on no route'),
  })
  .openapi('PropertySummary');
export type PropertySummary = z.infer<typeof propertySummarySchema>;
export type SetupCounts = Omit<PropertySummary, keyof Property>;

export const propertySetupSchema = z
  .object({
    ...propertySummarySchema.shape,
    managers: z.array(z.object({ id: idSchema, displayName: z.string() })),
    hasHistory: z
      .boolean()
      .describe(
        'When true, the property, its buildings and its units cannot be deleted',
      ),
  })
  .openapi('PropertySetup');
export type PropertySetup = z.infer<typeof propertySetupSchema>;

export const setupStatusSchema = z
  .object({
    nextStep: z
      .enum(SETUP_STEPS)
      .nullable()
      .describe('Null when setup is complete'),
    propertyId: idSchema
      .nullable()
      .describe('The property that the steps continue with'),
  })
  .openapi('SetupStatus');
export type SetupStatus = z.infer<typeof setupStatusSchema>;
