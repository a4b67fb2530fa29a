import { createSlice } from '@reduxjs/toolkit';

import { storageCommitted } from './storageActions';

const INITIAL_RESULT = { errorCode: null, pendingCount: 0, rejectedCount: 0, pullProgress: null };

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isRunning: false,
    ...INITIAL_RESULT,
    // Increments with each commit that adds records to the stream's queue.
    queueRevisions: { progress: 0, routes: 0 },
  },
  reducers: {
    // A restore that changed no record still needs a pull, which completes it.
    restoreCommitted({ queueRevisions }) {
      queueRevisions.progress += 1;
    },
    syncStarted(state) {
      state.isRunning = true;
    },
    pullProgressed(state, { payload }) {
      state.pullProgress = payload;
    },
    syncFinished(state, { payload }) {
      Object.assign(state, payload, { isRunning: false });
    },
  },
  extraReducers: builder =>
    builder.addCase(storageCommitted, (state, { payload }) => {
      if (payload.accountState?.authSessionId) {
        Object.assign(state, INITIAL_RESULT);
      }
      for (const stream of Object.keys(state.queueRevisions)) {
        const isQueued = record => record.stream === stream && record.syncStatus === 'pending';
        if (payload.records.some(isQueued)) {
          state.queueRevisions[stream] += 1;
        }
      }
    }),
});

export const { restoreCommitted, syncStarted, pullProgressed, syncFinished } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
