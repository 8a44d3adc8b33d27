import { z } from '@hono/zod-openapi';
import { hasNoDuplicates } from '../../collections.ts';
import { DAYS_PER_WEEK } from '../../domain/dateRanges.ts';
import { idSchema, nameSchema, timeOfDaySchema } from '../../http/schemas.ts';
import {
  porterIdsSchema,
  scheduledServiceSchema,
} from '../schedule/schemas.ts';

const DUPLICATE_ERROR = 'must not contain duplicates';

const weekdaySchema = z
  .int()
  .min(0)
  .max(DAYS_PER_WEEK - 1)
  .describe('0 is Sunday');

const routeShape = {
  name: nameSchema,
  buildingOrder: z
    .array(idSchema)
    .min(1)
    .refine(hasNoDuplicates, DUPLICATE_ERROR),
  serviceDays: z
    .array(weekdaySchema)
    .min(1)
    .refine(hasNoDuplicates, DUPLICATE_ERROR),
  windowStart: timeOfDaySchema,
  windowEnd: timeOfDaySchema.describe(
    'On the next day when at or before `windowStart`',
  ),
  defaultPorters: z
    .array(z.object({ weekday: weekdaySchema, porterIds: porterIdsSchema }))
    .refine(
      entries => hasNoDuplicates(entries.map(entry => entry.weekday)),
      'must not repeat a weekday',
    ),
};

export const serviceRouteInputSchema = z
  .object(routeShape)
  .refine(
    ({ defaultPorters, serviceDays }) =>
      defaultPorters.every(({ weekday }) => serviceDays.includes(weekday)),
    { path: ['defaultPorters'], error: 'each weekday must be in serviceDays' },
  )
  .openapi('ServiceRouteInput');
export type ServiceRouteInput = z.infer<typeof serviceRouteInputSchema>;
export type DefaultPorters = ServiceRouteInput['defaultPorters'];

export const serviceRouteSchema = z
  .object({
    id: idSchema,
    ...routeShape,
    nextService: z
      .union([scheduledServiceSchema, z.null()])
      .describe('The first service that is neither cancelled nor ended'),
  })
  .openapi('ServiceRoute');
export type ServiceRoute = z.infer<typeof serviceRouteSchema>;
