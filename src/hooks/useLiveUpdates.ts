import { useEffect } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';
import { startLiveUpdates } from '../services/liveUpdates/startLiveUpdates';
import { useUserServices } from '../services/ServicesProvider';
import { useIsForeground } from './useIsForeground';

/** Runs live updates while the app is in the foreground. */
export function useLiveUpdates(): void {
  const dependencies = useDependencies();
  const userServices = useUserServices();
  const isForeground = useIsForeground();
  useEffect(
    () =>
      isForeground ? startLiveUpdates(dependencies, userServices) : undefined,
    [dependencies, userServices, isForeground],
  );
}
