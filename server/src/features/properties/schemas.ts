import { z } from '@hono/zod-openapi';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { createTextSchema, idSchema } from '../../http/schemas.ts';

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
