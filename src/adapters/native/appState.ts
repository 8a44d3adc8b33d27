import { AppState } from 'react-native';
import type { AppStateMonitor } from '../appState';

// iOS reports "inactive" behind a permission prompt or Control Center, where the app is still visible.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const appState: AppStateMonitor = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
