import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.ts';

export const photoUploadFieldsSchema = z.object({
  id: idSchema.optional(),
  sha256: z.hash('sha256').toLowerCase().optional(),
});
export type PhotoUploadFields = z.infer<typeof photoUploadFieldsSchema>;

export const photoKeySchema = z.object({ photoKey: idSchema });

export const signedQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']).default('full'),
  expires: z.string().default(''),
  signature: z.string().default(''),
});
export type SignedQuery = z.infer<typeof signedQuerySchema>;
export type PhotoSize = SignedQuery['size'];

export const photoSchema = z
  .object({ photoKey: idSchema, url: z.string(), thumbnailUrl: z.string() })
  .describe(
    'The URLs are signed, relative to the API URL and valid for at least 12 hours',
  )
  .openapi('Photo');
export type Photo = z.infer<typeof photoSchema>;

/** A union, because `.nullable()` would make the named component itself nullable. */
export const optionalPhotoSchema = z.union([photoSchema, z.null()]);
