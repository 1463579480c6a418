import { useRef, useState } from 'react';

import { getErrorMessage } from '../domain/errorMessages.js';
import { useToast } from './useToast.js';

/**
 * `runAction(action)` awaits an async function and shows its failure as a toast. It ignores calls
 * while one is running, during which `isBusy` is true.
 */
export function useExclusiveAction() {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action();
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { runAction, isBusy };
}
