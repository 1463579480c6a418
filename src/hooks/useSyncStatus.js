import { shallowEqual, useSelector } from 'react-redux';

import { selectSyncStatus } from '../store/selectors.js';

/**
 * Returns `{ isOffline, isLive, pendingCount, totalPendingCount, rejectedCount, lastSyncedAt }`.
 * `pendingCount` covers the open garage; the other two counts cover all garages.
 */
export function useSyncStatus() {
  return useSelector(selectSyncStatus, shallowEqual);
}
