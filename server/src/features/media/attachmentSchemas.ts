import { z } from '@hono/zod-openapi';
import { MAX_ATTACHED_PHOTO_COUNT } from '../../domain/limits.ts';
import { idSchema } from '../../http/schemas.ts';

/** The photos that are attached to an issue or message. */
export const photoKeysSchema = z
  .array(idSchema)
  .max(MAX_ATTACHED_PHOTO_COUNT)
  .refine(keys => new Set(keys).size === keys.length, 'must be distinct');
