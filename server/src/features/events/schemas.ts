import { z } from '@hono/zod-openapi';
import { EVENT_TOPICS } from '../../domain/events.ts';
import { idSchema } from '../../http/schemas.ts';

export const changeSchema = z.object({
  topic: z.enum(EVENT_TOPICS),
  propertyId: idSchema.nullable(),
});
export type Change = z.infer<typeof changeSchema>;
