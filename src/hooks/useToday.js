import { useSyncExternalStore } from 'react';

import { getToday } from '../domain/format.js';
import { useDevice } from './useDevice.js';

/** Today's calendar date, read again when the app returns to the foreground. */
export function useToday() {
  return useSyncExternalStore(useDevice().lifecycle.subscribe, getToday);
}
