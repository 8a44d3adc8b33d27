import { z } from '@hono/zod-openapi';
import {
  MAX_PHOTO_RETENTION_DAYS,
  MIN_PHOTO_RETENTION_DAYS,
} from '../../domain/limits.ts';
import type { JobType } from '../../jobs/jobTypes.ts';

export const photoRetentionSchema = z
  .object({
    retentionDays: z
      .int()
      .min(MIN_PHOTO_RETENTION_DAYS)
      .max(MAX_PHOTO_RETENTION_DAYS)
      .nullable()
      .describe('Null keeps photos indefinitely'),
  })
  .openapi('PhotoRetention');
export type PhotoRetention = z.infer<typeof photoRetentionSchema>;

export const deletePhotoFilesJob: JobType<{ storageKeys: string[] }> = {
  name: 'delete_photo_files',
  queueName: 'photo_cleanup',
  payloadSchema: z.object({ storageKeys: z.array(z.string()) }),
};
