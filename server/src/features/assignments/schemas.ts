import { z } from '@hono/zod-openapi';
import { idSchema, serviceDateSchema } from '../../http/schemas.ts';
import { optionalPhotoSchema } from '../media/schemas.ts';
import { pickupStatusSchema } from '../pickups/schemas.ts';
import { propertySchema } from '../properties/schemas.ts';
import { shiftSchema } from '../shifts/schemas.ts';

const assignmentUnitSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    status: pickupStatusSchema,
    revision: z
      .int()
      .describe(
        "The caller's highest revision for this unit and date; 0 without any",
      ),
    pickup: z
      .object({
        id: idSchema,
        porterId: idSchema,
        porterName: z.string(),
        reason: z.string().nullable(),
        capturedAt: z.date(),
        photo: optionalPhotoSchema,
      })
      .nullable()
      .describe(
        'The pickup that determines `status`; null while the unit is pending',
      ),
    returnVisit: z
      .object({ id: idSchema, note: z.string(), requestedAt: z.date() })
      .optional()
      .describe(
        'The latest open return visit, whatever `status` is; absent without one',
      ),
  })
  .openapi('AssignmentUnit');
export type AssignmentUnit = z.infer<typeof assignmentUnitSchema>;

const assignmentBuildingSchema = z
  .object({
    id: idSchema,
    label: z.string(),
    units: z.array(assignmentUnitSchema),
  })
  .openapi('AssignmentBuilding');
export type AssignmentBuilding = z.infer<typeof assignmentBuildingSchema>;

export const assignmentSchema = z
  .object({
    id: idSchema,
    serviceDate: serviceDateSchema,
    routeName: z.string(),
    windowStartAt: z.date(),
    windowEndAt: z.date(),
    autoCloseAt: z.date(),
    revokedAt: z
      .date()
      .nullable()
      .describe('A revoked assignment is listed only while its shift is open'),
    cancelledAt: z.date().nullable(),
    cancelReason: z.string().nullable(),
    property: propertySchema,
    teammateNames: z.array(z.string()),
    openShift: z.union([shiftSchema, z.null()]),
    shifts: z
      .array(shiftSchema)
      .describe("The caller's shifts on this assignment, earliest first"),
    buildings: z
      .array(assignmentBuildingSchema)
      .describe('Buildings and units are in walking order'),
  })
  .openapi('Assignment');
export type Assignment = z.infer<typeof assignmentSchema>;
