import { useSyncExternalStore } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';

export function useIsForeground(): boolean {
  const { appState } = useDependencies();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
