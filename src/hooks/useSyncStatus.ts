import { useAppSelector } from '../redux/hooks';
import type { SyncStatus } from '../sync/syncEngine';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(state => state.queue.status);
}
