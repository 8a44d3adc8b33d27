import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { useDependencies } from '../adapters/DependenciesProvider';
import { getDraftKey } from './draftKeys';
import { ignoreError } from './ignoreError';
import { parseJson } from './parseJson';
import { useUserServices } from './ServicesProvider';

/** Describes one draft that each user can have on this phone. */
export interface DraftType<Draft> {
  name: string;
  schema: z.ZodType<Draft>;
  hasContent(draft: Draft): boolean;
}

/** Returns the user's draft, or null. */
export function useStoredDraft<Draft>(
  { name, schema }: DraftType<Draft>,
  select?: (draft: Draft | null) => Draft | null,
): UseQueryResult<Draft | null> {
  const { storage } = useDependencies();
  const { userId } = useUserServices();
  return useQuery({
    queryKey: ['draft', name],
    queryFn: async () =>
      parseJson(await storage.getItem(getDraftKey(name, userId)), schema),
    select,
    networkMode: 'always',
    staleTime: 'static',
    refetchInterval: false,
  });
}

/** Returns a function that replaces the stored draft. Null or a draft without content deletes it. */
export function useSaveDraft<Draft>({
  name,
  schema,
  hasContent,
}: DraftType<Draft>): (draft: Draft | null) => void {
  const { storage } = useDependencies();
  const { userId, queryClient } = useUserServices();
  return draft => {
    // Parsing drops the other fields of the caller's objects, such as a property's gate code.
    const storedDraft = draft && hasContent(draft) ? schema.parse(draft) : null;
    queryClient.setQueryData(['draft', name], storedDraft);
    const key = getDraftKey(name, userId);
    const write = storedDraft
      ? storage.setItem(key, JSON.stringify(storedDraft))
      : storage.removeItem(key);
    // With a full disk the draft stays on screen, and submitting it reports the cause.
    write.catch(ignoreError);
  };
}
