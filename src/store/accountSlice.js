import { createSlice } from '@reduxjs/toolkit';

/** The signed-in user's garage list and settings. The whole slice is persisted. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    status: 'loading',
    garages: [],
    invites: [],
    openGarageId: null,
    /** Server time minus device time. */
    clockOffsetMs: 0,
    /** By garage id: the server time of the last pull. */
    lastSyncedAt: {},
    /** By garage id: the latest event of a teammate that the user has seen. */
    seenEventIds: {},
  },
  reducers: {
    accountRestored: (state, { payload }) => ({ ...state, ...payload }),
    accountFetched(state, { payload: { garages, invites } }) {
      Object.assign(state, { status: 'ready', garages, invites });
    },
    accountFetchFailed(state) {
      if (state.status !== 'ready') state.status = 'error';
    },
    garageAdded(state, { payload: garage }) {
      if (!state.garages.some(({ id }) => id === garage.id)) state.garages.push(garage);
    },
    garageOpened(state, { payload: garageId }) {
      state.openGarageId = garageId;
    },
    garageSynced(state, { payload: { garageId, serverTime, clockOffsetMs, summary } }) {
      state.clockOffsetMs = clockOffsetMs;
      state.lastSyncedAt[garageId] = serverTime;
      const garage = state.garages.find(({ id }) => id === garageId);
      if (garage) Object.assign(garage, summary);
    },
    garageRemoved(state, { payload: { garageId } }) {
      state.garages = state.garages.filter(({ id }) => id !== garageId);
      if (state.openGarageId === garageId) state.openGarageId = null;
      delete state.lastSyncedAt[garageId];
      delete state.seenEventIds[garageId];
    },
    feedSeen(state, { payload: { garageId, eventId } }) {
      state.seenEventIds[garageId] = eventId;
    },
  },
});

export const {
  accountRestored,
  accountFetched,
  accountFetchFailed,
  garageAdded,
  garageOpened,
  garageSynced,
  garageRemoved,
  feedSeen,
} = accountSlice.actions;
