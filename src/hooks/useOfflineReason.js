import { useSyncStatus } from './useSyncStatus.js';

/** While offline, the reason to show beside a disabled `action`, such as "Inviting"; else null. */
export function useOfflineReason(action) {
  return useSyncStatus().isOffline ? `${action} needs a connection.` : null;
}
