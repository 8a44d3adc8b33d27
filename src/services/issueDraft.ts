import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useDependencies } from '../adapters/DependenciesProvider';
import { ISSUE_CATEGORIES, ISSUE_TYPES } from '../domain';
import { useAppSelector } from '../redux/hooks';
import { savedPhotoSchema } from '../sync/queueItem';
import { ignoreError } from './ignoreError';
import { parseJson } from './parseJson';
import { useUserServices } from './ServicesProvider';

const DRAFT_QUERY_KEY = ['issueDraft'];

const issueDraftSchema = z.object({
  /** Becomes the id of the issue. */
  id: z.string(),
  property: z
    .object({ id: z.string(), name: z.string(), timezone: z.string() })
    .nullable(),
  unit: z
    .object({ id: z.string(), number: z.string(), buildingLabel: z.string() })
    .nullable(),
  type: z.enum(ISSUE_TYPES),
  category: z.enum(ISSUE_CATEGORIES).nullable().catch(null),
  note: z.string(),
  photos: z.array(savedPhotoSchema),
});
export type IssueDraft = z.infer<typeof issueDraftSchema>;

export function hasDraftContent({ note, photos }: IssueDraft): boolean {
  return photos.length > 0 || note.trim() !== '';
}

function getStorageKey(userId: string): string {
  return `issueDraft:v1:${userId}`;
}

/** Returns the user's unfinished report, or null. */
export function useStoredIssueDraft(): UseQueryResult<IssueDraft | null> {
  const { storage } = useDependencies();
  const { userId } = useUserServices();
  const queuedIssues = useAppSelector(state => state.queue.index.issues);
  return useQuery({
    queryKey: DRAFT_QUERY_KEY,
    queryFn: async () =>
      parseJson(await storage.getItem(getStorageKey(userId)), issueDraftSchema),
    // The app can be killed after it has queued a draft and before it has deleted it.
    select: draft =>
      queuedIssues.some(({ id }) => id === draft?.id) ? null : draft,
    networkMode: 'always',
    staleTime: 'static',
    refetchInterval: false,
  });
}

/** Returns a function that replaces the stored draft. Null or an empty draft deletes it. */
export function useSaveIssueDraft(): (draft: IssueDraft | null) => void {
  const { storage } = useDependencies();
  const { userId, queryClient } = useUserServices();
  return draft => {
    // Parsing drops the other fields of the caller's objects, such as a property's gate code.
    const storedDraft =
      draft && hasDraftContent(draft) ? issueDraftSchema.parse(draft) : null;
    queryClient.setQueryData(DRAFT_QUERY_KEY, storedDraft);
    const key = getStorageKey(userId);
    const write = storedDraft
      ? storage.setItem(key, JSON.stringify(storedDraft))
      : storage.removeItem(key);
    // With a full disk the draft stays on screen, and submitting it reports the cause.
    write.catch(ignoreError);
  };
}
