import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationErrorCode, LocationFix } from '../adapters/location';

interface LocationState {
  /** Outlives the watch that reported it, so check its age before use. */
  latestFix: LocationFix | null;
  errorCode: LocationErrorCode | null;
}

const initialState: LocationState = { latestFix: null, errorCode: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationWatchStarted: state => ({ ...state, errorCode: null }),
    locationFixReceived: (_, { payload }: PayloadAction<LocationFix>) => ({
      latestFix: payload,
      errorCode: null,
    }),
    locationWatchFailed: (
      state,
      { payload }: PayloadAction<LocationErrorCode>,
    ) => ({ ...state, errorCode: payload }),
  },
});

export const {
  locationWatchStarted,
  locationFixReceived,
  locationWatchFailed,
} = locationSlice.actions;
