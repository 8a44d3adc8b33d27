import { z } from '@hono/zod-openapi';
import { idSchema, serviceDateSchema } from '../../http/schemas.ts';

export const completionSchema = z.object({
  unitCount: z.int(),
  collectedCount: z.int(),
  noBinCount: z.int(),
  skippedCount: z.int(),
  completionPct: z.number().nullable(),
});
export type Completion = z.infer<typeof completionSchema>;

const buildingProgressSchema = z
  .object({ id: idSchema, label: z.string(), ...completionSchema.shape })
  .openapi('BuildingProgress');

export const propertyProgressSchema = z
  .object({
    serviceDate: serviceDateSchema,
    ...completionSchema.shape,
    buildings: z.array(buildingProgressSchema),
  })
  .openapi('PropertyProgress');
export type PropertyProgress = z.infer<typeof propertyProgressSchema>;
