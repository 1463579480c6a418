import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from './useRuntime.js';

/**
 * Fetches the user's garages and invitations whenever the screen gains focus, and returns a
 * function that does so again. A failure shows in the status of useGarages, so it never rejects.
 */
export function useAccountRefresh() {
  const { account } = useRuntime();
  const refreshAccount = useCallback(
    () => Promise.allSettled([account.refreshAccount()]),
    [account],
  );

  useFocusEffect(
    useCallback(() => {
      refreshAccount();
    }, [refreshAccount]),
  );

  return refreshAccount;
}
