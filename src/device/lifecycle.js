import { AppState } from 'react-native';

export const lifecycle = {
  /** Calls `listener(isForeground)` on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" while a system dialog covers an app that is still running.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
