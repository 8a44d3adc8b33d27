import { z } from 'zod';

import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '../domain';

export const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
