import { z } from 'zod';

import { savedPhotoSchema } from '../sync/queueItem';
import type { DraftType } from './draftStorage';

const messageDraftSchema = z.object({
  body: z.string(),
  photos: z.array(savedPhotoSchema),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

export function hasMessageContent({ body, photos }: MessageDraft): boolean {
  return photos.length > 0 || body.trim() !== '';
}

export function getMessageDraftType(
  propertyId: string,
): DraftType<MessageDraft> {
  return {
    name: `messageDraft:${propertyId}`,
    schema: messageDraftSchema,
    hasContent: hasMessageContent,
  };
}
