import { z } from '@hono/zod-openapi';
import { MAX_UNIT_LIST_UNIT_COUNT } from '../../domain/limits.ts';
import { MAX_UNIT_NUMBER_LENGTH } from '../../domain/units.ts';
import { createTextSchema, idSchema, nameSchema } from '../../http/schemas.ts';

const unitNumberSchema = createTextSchema(MAX_UNIT_NUMBER_LENGTH).min(1);
const unitNumbersSchema = z
  .array(unitNumberSchema)
  .max(MAX_UNIT_LIST_UNIT_COUNT);

export const buildingSchema = z
  .object({
    id: idSchema,
    label: z.string(),
    active: z.boolean(),
    unitCount: z.int().describe('Active units'),
    isRouted: z.boolean().describe('Whether an active route covers it'),
  })
  .openapi('Building');
export type Building = z.infer<typeof buildingSchema>;

const buildingUnitSchema = z
  .object({ id: idSchema, number: z.string(), active: z.boolean() })
  .openapi('BuildingUnit');
export type BuildingUnit = z.infer<typeof buildingUnitSchema>;

export const buildingDetailSchema = z
  .object({
    ...buildingSchema.shape,
    property: z.object({
      id: idSchema,
      name: z.string(),
      hasHistory: z.boolean(),
    }),
    units: z.array(buildingUnitSchema).describe('In sort order'),
  })
  .openapi('BuildingDetail');
export type BuildingDetail = z.infer<typeof buildingDetailSchema>;

export const buildingInputSchema = z
  .object({ label: nameSchema, unitNumbers: unitNumbersSchema })
  .openapi('BuildingInput');
export type BuildingInput = z.infer<typeof buildingInputSchema>;

export const buildingChangesSchema = z
  .object({ label: nameSchema, active: z.boolean() })
  .partial()
  .openapi('BuildingChanges');
export type BuildingChanges = z.infer<typeof buildingChangesSchema>;

export const unitsInputSchema = z.object({
  unitNumbers: unitNumbersSchema.min(1),
});

export const unitChangesSchema = z
  .object({ number: unitNumberSchema, active: z.boolean() })
  .partial()
  .openapi('UnitChanges');
export type UnitChanges = z.infer<typeof unitChangesSchema>;

export const sortOrderSchema = z.object({
  ids: z.array(idSchema).describe('Omitted rows follow in their current order'),
});

export const addedCountsSchema = z
  .object({ addedBuildingCount: z.int(), addedUnitCount: z.int() })
  .openapi('AddedCounts');
export type AddedCounts = z.infer<typeof addedCountsSchema>;
