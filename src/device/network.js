import { fetch } from 'expo/fetch';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

// Android reports a transport that expo-network cannot name, such as satellite, as disconnected.
function isPossiblyConnected({ isConnected, type }) {
  return isConnected || type === NetworkStateType.UNKNOWN;
}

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
      (state) => shouldReportInitialState && listener(isPossiblyConnected(state)),
      // With an unknown state, requests are attempted and their outcome decides.
      () => shouldReportInitialState && listener(true),
    );

    const subscription = addNetworkStateListener((state) => {
      shouldReportInitialState = false;
      listener(isPossiblyConnected(state));
    });

    return () => {
      shouldReportInitialState = false;
      subscription.remove();
    };
  },
};
