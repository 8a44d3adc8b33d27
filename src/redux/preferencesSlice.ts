import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** `catch` gives a missing or invalid stored value its default, and keeps the others. */
export const preferencesSchema = z.object({
  /** Null follows the phone's language. */
  language: z.enum(['en', 'es']).nullable().catch(null),
  isTorchOn: z.boolean().catch(false),
  isWalkingOrderReversed: z.boolean().catch(false),
  hasSeenIntroduction: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
