import { z } from '@hono/zod-openapi';
import { SHIFT_STATUSES } from '../../domain/shifts.ts';
import {
  accuracySchema,
  idSchema,
  instantInputSchema,
  latitudeSchema,
  longitudeSchema,
  serviceDateSchema,
} from '../../http/schemas.ts';

export const clockInInputSchema = z
  .object({
    id: idSchema,
    assignmentId: idSchema,
    clockInAt: instantInputSchema,
    clockInLat: latitudeSchema,
    clockInLng: longitudeSchema,
    accuracyM: accuracySchema,
    isLocationMocked: z.boolean().optional(),
  })
  .openapi('ClockInInput');
export type ClockInInput = z.infer<typeof clockInInputSchema>;

export const clockOutInputSchema = z
  .object({
    clockOutAt: instantInputSchema,
    clockOutLat: latitudeSchema.nullish(),
    clockOutLng: longitudeSchema.nullish(),
    accuracyM: accuracySchema.nullish(),
    isLocationMocked: z.boolean().optional(),
  })
  .openapi('ClockOutInput');
export type ClockOutInput = z.infer<typeof clockOutInputSchema>;

export const heartbeatInputSchema = z
  .object({
    recordedAt: instantInputSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
  })
  .openapi('HeartbeatInput');
export type HeartbeatInput = z.infer<typeof heartbeatInputSchema>;

export const shiftSchema = z
  .object({
    id: idSchema,
    assignmentId: idSchema,
    porterId: idSchema,
    serviceDate: serviceDateSchema,
    status: z.enum(SHIFT_STATUSES),
    clockInAt: z.date(),
    clockInLat: z.number(),
    clockInLng: z.number(),
    clockOutAt: z.date().nullable(),
    clockOutLat: z.number().nullable(),
    clockOutLng: z.number().nullable(),
    lastActivityAt: z.date(),
    collectedCount: z.int(),
  })
  .openapi('Shift');
export type Shift = z.infer<typeof shiftSchema>;

export const recentShiftSchema = z
  .object({
    ...shiftSchema.shape,
    propertyName: z.string(),
    timezone: z.string(),
  })
  .openapi('RecentShift');
export type RecentShift = z.infer<typeof recentShiftSchema>;

export const shiftSortKeySchema = z.object({
  clockInAt: instantInputSchema,
  id: idSchema,
});
export type ShiftSortKey = z.infer<typeof shiftSortKeySchema>;
