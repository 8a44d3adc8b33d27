import { useMemo } from 'react';

import { useAppSelector } from '../redux/hooks';
import type { IssueItem, MessageItem, QueueItem } from '../sync/queueItem';

type ListedRecords = readonly { id: string }[] | undefined;

/** A synced item stays until the fetched list has it, so that it never disappears in between. */
function excludeListedItems<Item extends QueueItem>(
  items: Item[],
  listedRecords: ListedRecords,
): Item[] {
  const listedIds = new Set(listedRecords?.map(record => record.id));
  return items.filter(
    item => item.syncState !== 'discarded' && !listedIds.has(item.id),
  );
}

/** Returns the issues submitted on this phone that `listedIssues` lacks, oldest first. */
export function useQueuedIssues(listedIssues: ListedRecords): IssueItem[] {
  const issues = useAppSelector(state => state.queue.index.issues);
  return useMemo(
    () => excludeListedItems(issues, listedIssues),
    [issues, listedIssues],
  );
}

/** Returns the messages sent on this phone, to any property, that `listedMessages` lacks, oldest first. */
export function useQueuedMessages(
  listedMessages: ListedRecords,
): MessageItem[] {
  const messages = useAppSelector(state => state.queue.index.messages);
  return useMemo(
    () => excludeListedItems(messages, listedMessages),
    [messages, listedMessages],
  );
}
