import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  preferencesChanged,
  type Preferences,
} from '../redux/preferencesSlice';

/** Like `useState`, for a preference that is kept across restarts. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const dispatch = useAppDispatch();
  const setValue = useCallback(
    (value: Preferences[Name]) => {
      dispatch(preferencesChanged({ [name]: value }));
    },
    [dispatch, name],
  );
  return [useAppSelector(state => state.preferences[name]), setValue];
}
