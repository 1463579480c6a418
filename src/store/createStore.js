import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice.js';
import { connectionSlice } from './connectionSlice.js';
import { feedsSlice } from './feedsSlice.js';
import { reduceGarageData } from './garageData.js';
import { sessionEnded, sessionSlice } from './sessionSlice.js';
import { uploadsSlice } from './uploadsSlice.js';

const reduceSlices = combineSlices(
  sessionSlice,
  accountSlice,
  connectionSlice,
  feedsSlice,
  uploadsSlice,
  { garageData: reduceGarageData },
);

/** Only the device's own state outlives a session. */
function reduceRoot(state, action) {
  return reduceSlices(
    sessionEnded.match(action) ? { connection: state.connection } : state,
    action,
  );
}

export function createStore() {
  return configureStore({
    reducer: reduceRoot,
    // Both development checks traverse the whole replica on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
