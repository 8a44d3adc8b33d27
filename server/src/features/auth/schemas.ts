import { z } from '@hono/zod-openapi';
import { LANGUAGES } from '../../domain/languages.ts';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/limits.ts';
import { ROLES } from '../../domain/roles.ts';
import { emailSchema, idSchema } from '../../http/schemas.ts';
import type { JobType } from '../../jobs/jobTypes.ts';
import { companySchema } from '../company/schemas.ts';

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenInputSchema = z.object({
  refreshToken: z.string().min(1),
});

export const currentUserSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    company: companySchema,
  })
  .openapi('CurrentUser');
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .openapi('TokenPair');
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = z
  .object({ ...tokenPairSchema.shape, user: currentUserSchema })
  .openapi('SignInResult');
export type SignInResult = z.infer<typeof signInResultSchema>;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordResetRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en').describe('Language of the email'),
});
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

export const passwordResetMailJob: JobType<PasswordResetRequest> = {
  name: 'send_password_reset_mail',
  payloadSchema: passwordResetRequestSchema,
};

export const singleUseLinkSchema = z
  .object({ url: z.string(), expiresAt: z.date() })
  .openapi('SingleUseLink');
export type SingleUseLink = z.infer<typeof singleUseLinkSchema>;
