import type { Unsubscribe } from './subscription';

export interface AppStateMonitor {
  isForeground(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
