import { useSyncExternalStore } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';

/** Returns the OS's view of the network. Use it for wording only, since it can be wrong. */
export function useIsOnline(): boolean {
  const { connectivity } = useDependencies();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
