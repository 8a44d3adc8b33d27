import { z } from '@hono/zod-openapi';
import { hasNoDuplicates } from '../../collections.ts';
import { MAX_ATTACHED_PHOTO_COUNT } from '../../domain/limits.ts';
import { idSchema } from '../../http/schemas.ts';

/** The photos that are attached to an issue or message. */
export const photoKeysSchema = z
  .array(idSchema)
  .max(MAX_ATTACHED_PHOTO_COUNT)
  .refine(hasNoDuplicates, 'must be distinct');
