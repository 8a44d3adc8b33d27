import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { listItems, upsertItem, type QueueIndex } from '../sync/queueIndex';
import { isUnsent, type QueueItem } from '../sync/queueItem';
import { compareSendOrder } from '../sync/sendOrder';
import type { SyncStatus } from '../sync/syncEngine';

/** A read-only copy of the signed-in user's queue, for screens. The sync engine makes every change. */
interface QueueState {
  index: QueueIndex;
  status: SyncStatus;
}

const initialState: QueueState = {
  index: { shiftItems: [], pickupsByBuilding: {}, issues: [], messages: [] },
  status: {
    unsentCount: 0,
    failedCount: 0,
    unreadableCount: 0,
    isSending: false,
    pause: null,
  },
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueChanged(
      state,
      {
        payload,
      }: PayloadAction<{ changedItems: QueueItem[]; status: SyncStatus }>,
    ) {
      payload.changedItems.forEach(item => upsertItem(state.index, item));
      Object.assign(state.status, payload.status);
    },
    queueClosed: () => initialState,
  },
  selectors: {
    /** In the order of sending. */
    selectUnsentItems: createSelector(
      (state: QueueState) => state.index,
      index => listItems(index).filter(isUnsent).sort(compareSendOrder),
    ),
  },
});

export const { queueChanged, queueClosed } = queueSlice.actions;
export const { selectUnsentItems } = queueSlice.selectors;
