import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';
import type { LocationFix } from '../adapters/location';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  locationFixReceived,
  locationWatchFailed,
  locationWatchStarted,
} from '../redux/locationSlice';
import { useAppServices } from '../services/ServicesProvider';
import { createFixTimestampConverter } from '../utils/fixTimestamp';
import { isFixFresh } from '../utils/sitePresence';
import { useIsForeground } from './useIsForeground';
import { usePermission } from './usePermission';

/** Runs the GPS while the calling screen is focused and in the foreground. A fix does not re-render the caller. */
export function useLocationWatch(): void {
  const { clock, location } = useDependencies();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { status } = usePermission('location');
  const isWatching = isFocused && isForeground && status === 'granted';

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    dispatch(locationWatchStarted());
    const convertTimestamp = createFixTimestampConverter(clock);
    return location.watchFixes(
      locationFix =>
        dispatch(locationFixReceived(convertTimestamp(locationFix))),
      error => dispatch(locationWatchFailed(error.code)),
    );
  }, [isWatching, clock, location, dispatch]);
}

/** Returns the latest watched fix, of any age. */
export function useLatestFix(): LocationFix | null {
  return useAppSelector(state => state.location.latestFix);
}

/** Returns a function that reads the latest watched fix without waiting, or null if it is stale. */
export function useFreshFixGetter(): () => LocationFix | null {
  const { clock } = useDependencies();
  const { store } = useAppServices();
  return useCallback(() => {
    const { latestFix } = store.getState().location;
    return latestFix && isFixFresh(latestFix, clock.getCurrentTime())
      ? latestFix
      : null;
  }, [clock, store]);
}
