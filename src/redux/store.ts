import {
  combineSlices,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';

import { authSlice } from './authSlice';
import { locationSlice } from './locationSlice';
import { preferencesSlice } from './preferencesSlice';
import { queueSlice } from './queueSlice';

const rootReducer = combineSlices(
  authSlice,
  locationSlice,
  preferencesSlice,
  queueSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;
export type AppDispatch = AppStore['dispatch'];

/** The store holds client state only. Server data lives in React Query. */
export function createAppStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // Both development checks traverse the whole state on each action, and the queue can hold thousands of items.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
