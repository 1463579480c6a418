import { shallowEqual, useSelector } from 'react-redux';

import { selectOpenGarage } from '../store/selectors.js';

/**
 * Returns `{ garage, role, canEdit, isAdmin, status }` of the open garage. `status` is 'error' only
 * when there is no cache and the first pull failed.
 */
export function useGarage() {
  return useSelector(selectOpenGarage, shallowEqual);
}
