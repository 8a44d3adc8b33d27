import { z } from '@hono/zod-openapi';
import { MAX_EMAIL_LENGTH } from '../../domain/limits.ts';
import { ROLES } from '../../domain/roles.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, idSchema, nameSchema } from '../../http/schemas.ts';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    active: z.boolean(),
  })
  .openapi('User');
export type User = z.infer<typeof userSchema>;

export const userDetailSchema = z
  .object({
    ...userSchema.shape,
    deactivatedAt: z.date().nullable(),
    managedProperties: z.array(z.object({ id: idSchema, name: z.string() })),
    upcomingAssignmentCount: z
      .int()
      .describe('Assignments whose service window has not ended'),
  })
  .openapi('UserDetail');
export type UserDetail = z.infer<typeof userDetailSchema>;

export const userQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES).optional(),
  active: z
    .stringbool({ truthy: ['true'], falsy: ['false'] })
    .optional()
    .openapi({ type: 'boolean' }),
  search: createTextSchema(MAX_EMAIL_LENGTH)
    .optional()
    .describe('Part of the name or email; ignores case and accents'),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

export const personSortKeySchema = z.object({
  displayName: nameSchema,
  id: idSchema,
});
export type PersonSortKey = z.infer<typeof personSortKeySchema>;

export const userChangesSchema = z
  .object({
    displayName: nameSchema,
    role: z.enum(ROLES),
    active: z.boolean(),
    propertyIds: z.array(idSchema).describe("Replaces a manager's properties"),
  })
  .partial()
  .openapi('UserChanges');
export type UserChanges = z.infer<typeof userChangesSchema>;
