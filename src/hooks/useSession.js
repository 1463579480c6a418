import { shallowEqual, useSelector } from 'react-redux';

import { selectOpenGarageId } from '../store/selectors.js';

const selectSession = (state) => ({ ...state.session, garageId: selectOpenGarageId(state) });

/** Returns `{ status: 'restoring' | 'signedOut' | 'signedIn', user, garageId }`. */
export function useSession() {
  return useSelector(selectSession, shallowEqual);
}
