import { useCallback } from 'react';

import { useRuntime } from './useRuntime.js';

/** Returns redeemMagicLink({ token } or { email, code }), which signs in. */
export function useMagicLink() {
  const { account, events } = useRuntime();

  return useCallback(
    async (body) => {
      const { wasPasswordCleared } = await account.redeemMagicLink(body);
      // Signing in unmounts the caller's screen, so the navigator shows the explanation.
      if (wasPasswordCleared) events.emit('passwordCleared');
    },
    [account, events],
  );
}
