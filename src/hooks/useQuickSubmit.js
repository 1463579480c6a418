import { useCallback } from 'react';

import { getErrorMessage } from '../domain/errorMessages.js';
import { useDevice } from './useDevice.js';
import { useSubmit } from './useSubmit.js';
import { useToast } from './useToast.js';

/**
 * useSubmit for a write outside a form, such as a tick or a delete. It gives haptic feedback, shows
 * a failure as a toast, and resolves with whether the mutation was stored.
 */
export function useQuickSubmit() {
  const submit = useSubmit();
  const showToast = useToast();
  const { haptics } = useDevice();

  return useCallback(
    async (...mutationArguments) => {
      try {
        await submit(...mutationArguments);
        haptics.notifyTick();
        return true;
      } catch (error) {
        showToast({ message: getErrorMessage(error), tone: 'danger' });
        return false;
      }
    },
    [submit, showToast, haptics],
  );
}
