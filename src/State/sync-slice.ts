import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStatus } from '../Sync/sync-scheduler';

const initialState: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  downloadedContactCount: null,
  lastSyncedAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<Partial<SyncStatus>>): void {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSyncStatus: (state): SyncStatus => state,
    selectIsOnline: (state): boolean => state.isOnline,
  },
});

export const { syncStatusChanged } = syncSlice.actions;

export const { selectSyncStatus, selectIsOnline } = syncSlice.selectors;
