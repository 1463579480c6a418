import { fetch } from 'expo/fetch';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  fetchStream: fetch,

  /**
   * Calls `listener(isConnected)` with the current state and then on each change. Returns the
   * function that unsubscribes.
   */
  subscribe(listener) {
    // Android emits no event to an app that starts offline, so the initial state is queried.
    let shouldReportInitialState = true;
    getNetworkStateAsync().then(
      ({ isConnected }) => shouldReportInitialState && listener(isConnected),
      // With an unknown state, requests are attempted and their outcome decides.
      () => shouldReportInitialState && listener(true),
    );

    const subscription = addNetworkStateListener(({ isConnected }) => {
      shouldReportInitialState = false;
      listener(isConnected);
    });

    return () => {
      shouldReportInitialState = false;
      subscription.remove();
    };
  },
};
