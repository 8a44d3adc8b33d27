import { useMemo, useState } from 'react';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useQueuedMessages } from '../../../hooks/useQueuedRecords';
import { useResolveUrl } from '../../../hooks/useResolveUrl';
import type { Message } from '../../../services/messageQueries';
import type { Page } from '../../../services/pagination';
import { buildThreadEntries, type ThreadEntry } from '../threadEntries';

/** Returns undefined while no page is loaded and nothing is queued. */
export function useThreadEntries(
  propertyId: string,
  pages: Page<Message>[] | undefined,
  lastReadSequence: number | undefined,
): ThreadEntry[] | undefined {
  const { photoFiles } = useDependencies();
  const resolveUrl = useResolveUrl();
  const userId = useCurrentUser().id;
  const messages = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const queuedMessages = useQueuedMessages(messages);

  // Opening the thread advances the read position, which must not remove the unread divider.
  const [initialReadSequence, setInitialReadSequence] =
    useState(lastReadSequence);
  if (initialReadSequence === undefined && lastReadSequence !== undefined) {
    setInitialReadSequence(lastReadSequence);
  }

  return useMemo(() => {
    const queueItems = queuedMessages.filter(
      item => item.property.id === propertyId,
    );
    if (!messages && queueItems.length === 0) {
      return undefined;
    }
    return buildThreadEntries(messages ?? [], queueItems, {
      userId,
      lastReadSequence: initialReadSequence ?? Infinity,
      resolveUrl,
      resolveFileUri: relativePath => photoFiles.resolveUri(relativePath),
    });
  }, [
    messages,
    queuedMessages,
    propertyId,
    userId,
    initialReadSequence,
    resolveUrl,
    photoFiles,
  ]);
}
