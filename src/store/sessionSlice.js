import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', user: null },
  reducers: {
    sessionStarted: (state, { payload: user }) => ({ status: 'signedIn', user }),
    sessionEnded: () => ({ status: 'signedOut', user: null }),
    userUpdated(state, { payload: user }) {
      state.user = user;
    },
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
