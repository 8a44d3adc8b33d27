import { useUserServices } from '../services/ServicesProvider';
import type { SyncEngine } from '../sync/syncEngine';

export type QueueActions = Omit<SyncEngine, 'drain' | 'listClockIns' | 'stop'>;

/** Returns the writes that work offline. The functions keep their identity for the session. */
export function useQueueActions(): QueueActions {
  return useUserServices().syncEngine;
}
