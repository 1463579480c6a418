import { createSlice } from '@reduxjs/toolkit';

/** Progress from 0 to 1 of each upload in flight, by photo id. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadStarted(state, { payload: photoId }) {
      state[photoId] = 0;
    },
    uploadProgressed(state, { payload: { photoId, progress } }) {
      if (photoId in state) state[photoId] = progress;
    },
    uploadEnded(state, { payload: photoId }) {
      delete state[photoId];
    },
  },
});

export const { uploadStarted, uploadProgressed, uploadEnded } = uploadsSlice.actions;
