import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** What the operating system reports. */
    isConnected: true,
    /** Whether our API answered the latest request. */
    isReachable: true,
    /** Whether the event stream is open. */
    isLive: false,
    isForeground: true,
  },
  reducers: {
    networkChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
    reachabilityChanged(state, { payload: isReachable }) {
      state.isReachable = isReachable;
    },
    streamChanged(state, { payload: isLive }) {
      state.isLive = isLive;
    },
    lifecycleChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
});

export const { networkChanged, reachabilityChanged, streamChanged, lifecycleChanged } =
  connectionSlice.actions;
