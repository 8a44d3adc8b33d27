import { z } from '@hono/zod-openapi';
import { ANOMALY_CODES } from '../../domain/anomalies.ts';
import { MAX_REASON_LENGTH } from '../../domain/limits.ts';
import { PICKUP_STATUSES } from '../../domain/pickups.ts';
import {
  accuracySchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  latitudeSchema,
  longitudeSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';

export const pickupStatusSchema = z.enum(PICKUP_STATUSES);
export const anomalyCodesSchema = z.array(z.enum(ANOMALY_CODES));

export const pickupInputSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    unitId: idSchema,
    status: pickupStatusSchema.describe(
      "`pending` clears the porter's earlier result",
    ),
    reason: createTextSchema(MAX_REASON_LENGTH)
      .nullish()
      .describe(
        'Preset code or free text; required for `no_bin` and `skipped`',
      ),
    photoKey: idSchema.nullish().describe('Required for `collected`'),
    capturedAt: instantInputSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyM: accuracySchema.nullish(),
    isLocationMocked: z.boolean().optional(),
    revision: z
      .int32()
      .nonnegative()
      .default(0)
      .describe('A correction has a new id and a higher revision'),
  })
  .openapi('PickupInput');
export type PickupInput = z.infer<typeof pickupInputSchema>;

export const pickupSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    unitId: idSchema,
    porterId: idSchema,
    serviceDate: serviceDateSchema,
    revision: z.int(),
    status: pickupStatusSchema,
    reason: z.string().nullable(),
    photoKey: idSchema.nullable(),
    capturedAt: z.date(),
    receivedAt: z.date(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    anomalyCodes: anomalyCodesSchema,
  })
  .openapi('Pickup');
export type Pickup = z.infer<typeof pickupSchema>;
