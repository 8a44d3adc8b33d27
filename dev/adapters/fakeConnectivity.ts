import type { Connectivity } from '../../src/adapters/connectivity';
import {
  createEmitter,
  type Unsubscribe,
} from '../../src/adapters/subscription';

export interface FakeConnectivity extends Connectivity {
  /** Connects or disconnects the network, and reports it. */
  setOnline(isOnline: boolean): void;
  /** Changes only what the OS reports; requests behave as before. */
  setReportedOnline(isOnline: boolean): void;
  isServerReachable(): boolean;
  subscribeToDisconnects(listener: () => void): Unsubscribe;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  const disconnects = createEmitter();
  let isServerReachable = true;
  let isReportedOnline = true;

  function setReportedOnline(isOnline: boolean): void {
    if (isOnline !== isReportedOnline) {
      isReportedOnline = isOnline;
      changes.emit(isOnline);
    }
  }

  return {
    isOnline: () => isReportedOnline,
    subscribe: changes.subscribe,
    setOnline(isOnline) {
      isServerReachable = isOnline;
      if (!isOnline) {
        disconnects.emit();
      }
      setReportedOnline(isOnline);
    },
    setReportedOnline,
    isServerReachable: () => isServerReachable,
    subscribeToDisconnects: disconnects.subscribe,
  };
}
