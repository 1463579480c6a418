import { addEventListener, getInitialURL } from 'expo-linking';

export const links = {
  /** Resolves to the URL that launched the app, or to null. */
  getInitialUrl: () => getInitialURL(),

  /** Calls `listener(url)` for each link opened later. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
