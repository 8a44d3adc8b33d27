import type { Unsubscribe } from './subscription';

/** The OS's view of the network. It can be wrong in both directions, so never gate a request on it. */
export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
