import type { AppStateMonitor } from '../../src/adapters/appState';
import { createEmitter } from '../../src/adapters/subscription';

export interface FakeAppState extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setForeground(isForeground) {
      if (isForeground !== isInForeground) {
        isInForeground = isForeground;
        changes.emit(isForeground);
      }
    },
  };
}
