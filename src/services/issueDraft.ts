import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { ISSUE_CATEGORIES, ISSUE_TYPES } from '../domain';
import { useAppSelector } from '../redux/hooks';
import {
  queuedPropertySchema,
  queuedUnitSchema,
  savedPhotoSchema,
} from '../sync/queueItem';
import { useStoredDraft, type DraftType } from './draftStorage';

const issueDraftSchema = z.object({
  /** Becomes the id of the issue. */
  id: z.string(),
  property: queuedPropertySchema.nullable(),
  unit: queuedUnitSchema.nullable(),
  type: z.enum(ISSUE_TYPES),
  category: z.enum(ISSUE_CATEGORIES).nullable().catch(null),
  note: z.string(),
  photos: z.array(savedPhotoSchema),
});
export type IssueDraft = z.infer<typeof issueDraftSchema>;

export function hasDraftContent({ note, photos }: IssueDraft): boolean {
  return photos.length > 0 || note.trim() !== '';
}

export const ISSUE_DRAFT_TYPE: DraftType<IssueDraft> = {
  name: 'issueDraft',
  schema: issueDraftSchema,
  hasContent: hasDraftContent,
};

/** Returns the user's unfinished report, or null. */
export function useStoredIssueDraft(): UseQueryResult<IssueDraft | null> {
  const queuedIssues = useAppSelector(state => state.queue.index.issues);
  // The app can be killed after it has queued a draft and before it has deleted it.
  return useStoredDraft(ISSUE_DRAFT_TYPE, draft =>
    queuedIssues.some(({ id }) => id === draft?.id) ? null : draft,
  );
}
