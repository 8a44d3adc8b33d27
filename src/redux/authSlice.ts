import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CurrentUser } from '../types/api';

export type SignOutReason = 'requested' | 'expired';

interface AuthState {
  isRestoring: boolean;
  user: CurrentUser | null;
  /** The user can no longer read data, but can still upload queued work. */
  isDeactivated: boolean;
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = {
  isRestoring: true,
  user: null,
  isDeactivated: false,
  signOutReason: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionUpdated: (
      _state,
      { payload }: PayloadAction<{ user: CurrentUser; isDeactivated: boolean }>,
    ) => ({
      isRestoring: false,
      user: payload.user,
      isDeactivated: payload.isDeactivated,
      signOutReason: null,
    }),
    sessionCleared: (
      _state,
      { payload: signOutReason }: PayloadAction<SignOutReason | null>,
    ) => ({ ...initialState, isRestoring: false, signOutReason }),
  },
});

export const { sessionUpdated, sessionCleared } = authSlice.actions;
