import { z } from 'zod';

import { MAX_ANNOUNCEMENT_LENGTH } from '../../domain';

const textSchema = z.string().trim().max(MAX_ANNOUNCEMENT_LENGTH);

export const announcementFormSchema = z.object({
  text: textSchema.min(1),
  spanishText: textSchema,
});
export type AnnouncementForm = z.infer<typeof announcementFormSchema>;
