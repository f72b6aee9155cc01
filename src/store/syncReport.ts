import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const SYNC_STATES = ['idle', 'syncing', 'offline', 'unavailable', 'error'] as const;

export type SyncReport = {
  syncState: (typeof SYNC_STATES)[number];
  lastSyncAt: string | null;
  /** The restore screen stands in for the app. */
  restoring: boolean;
  /** The cloud holds none of this diary's files, and the user has not said what to do. */
  paused: boolean;
  newerFormat: boolean;
  damaged: boolean;
  skipped: number;
};

export const sync = createSlice({
  name: 'sync',
  initialState: {
    syncState: 'unavailable',
    lastSyncAt: null,
    restoring: false,
    paused: false,
    newerFormat: false,
    damaged: false,
    skipped: 0,
  } as SyncReport,
  reducers: {
    syncReported(state, { payload }: PayloadAction<Partial<SyncReport>>) {
      Object.assign(state, payload);
    },
  },
});

export const { syncReported } = sync.actions;
