import type { QueueItem } from '../../sync/queueItem';

type SectionKey = 'failed' | 'waiting';

export type SyncRow =
  | { type: 'unreadable'; key: 'unreadable' }
  | { type: 'summary'; key: 'summary'; waitingItems: QueueItem[] }
  | { type: 'section'; key: SectionKey; itemCount: number }
  | { type: 'item'; key: string; item: QueueItem };

function buildSection(key: SectionKey, items: QueueItem[]): SyncRow[] {
  return [
    { type: 'section', key, itemCount: items.length },
    ...items.map((item): SyncRow => ({ type: 'item', key: item.id, item })),
  ];
}

/** Lists first what needs the user: unreadable and failed items, then those that send by themselves. */
export function buildSyncRows(
  unsentItems: QueueItem[],
  unreadableCount: number,
): SyncRow[] {
  const failedItems = unsentItems.filter(item => item.syncState === 'failed');
  const waitingItems = unsentItems.filter(item => item.syncState !== 'failed');
  const rows: SyncRow[] = [];
  if (unreadableCount > 0) {
    rows.push({ type: 'unreadable', key: 'unreadable' });
  }
  if (failedItems.length > 0) {
    rows.push(...buildSection('failed', failedItems));
  }
  if (waitingItems.length > 0) {
    rows.push({ type: 'summary', key: 'summary', waitingItems });
    rows.push(...buildSection('waiting', waitingItems));
  }
  return rows;
}
