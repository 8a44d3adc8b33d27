import { z } from '@hono/zod-openapi';
import { SHIFT_STATUSES } from '../../domain/shifts.ts';
import { idSchema, serviceDateSchema } from '../../http/schemas.ts';
import { anomalyCodesSchema } from '../pickups/schemas.ts';

export const weekQuerySchema = z.object({
  date: serviceDateSchema
    .optional()
    .describe('Any date of the week, Sunday to Saturday; defaults to today'),
});
export type WeekQuery = z.infer<typeof weekQuerySchema>;

export const porterWeekQuerySchema = weekQuerySchema.extend({
  porterId: idSchema,
});

export const hoursExportQuerySchema = weekQuerySchema.extend({
  groupBy: z.enum(['shift', 'porter']).default('shift'),
});

const porterHoursSchema = z
  .object({
    porterId: idSchema,
    porterName: z.string(),
    porterEmail: z.string(),
    durationMs: z.int().describe('Sum of the shifts with a clock-out'),
    shiftCount: z.int(),
    openCount: z.int(),
    autoClosedCount: z.int(),
    flaggedCount: z.int(),
  })
  .openapi('PorterHours');
export type PorterHours = z.infer<typeof porterHoursSchema>;

const timesheetShiftSchema = z
  .object({
    id: idSchema,
    porterName: z.string(),
    porterEmail: z.string(),
    propertyName: z.string(),
    serviceDate: serviceDateSchema,
    status: z.enum(SHIFT_STATUSES),
    clockInAt: z.date(),
    clockOutAt: z.date().nullable(),
    lastActivityAt: z.date(),
    durationMs: z.int().nullable().describe('Null without a clock-out'),
    collectedCount: z.int(),
    clockInAnomalyCodes: anomalyCodesSchema,
    clockOutAnomalyCodes: anomalyCodesSchema,
  })
  .openapi('TimesheetShift');
export type TimesheetShift = z.infer<typeof timesheetShiftSchema>;

const weekSchema = z.object({
  startDate: serviceDateSchema,
  endDate: serviceDateSchema,
  timezone: z.string().describe("The company's time zone"),
});
export type Week = z.infer<typeof weekSchema>;

export const weeklyHoursSchema = weekSchema
  .extend({ items: z.array(porterHoursSchema) })
  .openapi('WeeklyHours');
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

export const timesheetSchema = weekSchema
  .extend({ items: z.array(timesheetShiftSchema) })
  .openapi('Timesheet');
export type Timesheet = z.infer<typeof timesheetSchema>;
