import { z } from '@hono/zod-openapi';
import { LANGUAGES } from '../../domain/languages.ts';
import { ROLES } from '../../domain/roles.ts';
import { emailSchema, idSchema, nameSchema } from '../../http/schemas.ts';
import type { JobType } from '../../jobs/jobTypes.ts';
import { userQuerySchema } from '../users/schemas.ts';

export const invitationSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    expiresAt: z.date(),
    isExpired: z.boolean(),
  })
  .openapi('Invitation');
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationQuerySchema = userQuerySchema.omit({ active: true });
export type InvitationQuery = z.infer<typeof invitationQuerySchema>;

export const invitationInputSchema = z
  .object({
    email: emailSchema,
    displayName: nameSchema,
    role: z.enum(ROLES),
    propertyIds: z
      .array(idSchema)
      .default([])
      .describe("A manager's properties"),
    language: z.enum(LANGUAGES).default('en').describe('Language of the email'),
  })
  .openapi('InvitationInput');
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const invitationMailJob: JobType<{ invitationId: string }> = {
  name: 'send_invitation_mail',
  payloadSchema: z.object({ invitationId: idSchema }),
};
