import { createSlice } from '@reduxjs/toolkit';

import { garageRemoved } from './accountSlice.js';

export const EMPTY_FEED = { status: 'loading', events: [], hasMore: false };

/** Activity events by garage id, newest first. */
export const feedsSlice = createSlice({
  name: 'feeds',
  initialState: {},
  reducers: {
    feedUpdated(state, { payload: { garageId, events, hasMore } }) {
      state[garageId] = { status: 'ready', events, hasMore };
    },
    feedFetchFailed(state, { payload: { garageId } }) {
      state[garageId] ??= { ...EMPTY_FEED, status: 'error' };
    },
  },
  extraReducers(builder) {
    builder.addCase(garageRemoved, (state, { payload: { garageId } }) => {
      delete state[garageId];
    });
  },
});

export const { feedUpdated, feedFetchFailed } = feedsSlice.actions;
