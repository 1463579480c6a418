import { EventEmitter } from 'eventemitter3';

import { createApi } from '../api/createApi.js';
import { createCredentialStore } from '../api/createCredentialStore.js';
import { createHttpClient } from '../api/createHttpClient.js';
import { lifecycleChanged, networkChanged, reachabilityChanged } from '../store/connectionSlice.js';
import { createStore } from '../store/createStore.js';
import { suppressError } from './concurrency.js';
import { createAccount } from './createAccount.js';
import { createSessionManager } from './createSessionManager.js';

const ENGINE_METHODS = [
  'submit',
  'addPhoto',
  'pull',
  'retryRejected',
  'dismissRejected',
  'discardPending',
  'loadFeedPage',
  'getPhotoUri',
  'readPhotoBytes',
];

/** One object for the app's lifetime that forwards to the engine of whoever is signed in. */
function createEngineFacade(sessions) {
  const forwardMethod =
    (name) =>
    async (...parameters) =>
      sessions.requireEngine()[name](...parameters);
  return Object.fromEntries(ENGINE_METHODS.map((name) => [name, forwardMethod(name)]));
}

/** The app without its screens: store, API client, account actions and sync engine. */
export function createRuntime({ device, apiUrl }) {
  const store = createStore();
  const events = new EventEmitter();
  const credentialStore = createCredentialStore(device.secrets);
  const httpClient = createHttpClient({
    apiUrl,
    adapter: device.network.httpAdapter,
    onReachabilityChange: (isReachable) => store.dispatch(reachabilityChanged(isReachable)),
  });
  const onSessionExpired = () => sessions.expireSession();
  const api = createApi({ apiUrl, httpClient, credentialStore, onSessionExpired });
  const sessions = createSessionManager({ store, api, device, events, credentialStore });
  const account = createAccount({ store, api, events, credentialStore, sessions });
  let unsubscribeNetwork = null;
  let unsubscribeLifecycle = null;

  function resumeSync() {
    sessions.getEngine()?.resume();
    suppressError(account.refreshAccount());
  }

  function handleNetworkChange(isConnected) {
    // The initial report repeats what is assumed, and must not restart the stream.
    const { connection } = store.getState();
    if (isConnected === connection.isConnected && connection.isReachable) return;
    store.dispatch(networkChanged(isConnected));
    if (isConnected) resumeSync();
    else sessions.getEngine()?.pause();
  }

  function subscribeToNetwork() {
    unsubscribeNetwork?.();
    unsubscribeNetwork = device.network.subscribe(handleNetworkChange);
  }

  function handleLifecycleChange(isForeground) {
    store.dispatch(lifecycleChanged(isForeground));
    if (isForeground) {
      // A suspended app misses network events. A new subscription reports the current state.
      subscribeToNetwork();
      resumeSync();
    } else {
      sessions.getEngine()?.pause();
    }
  }

  return {
    store,
    api,
    account,
    engine: createEngineFacade(sessions),
    events,

    /** Resolves once the stored session and the last open garage are in the store. */
    async start() {
      subscribeToNetwork();
      unsubscribeLifecycle = device.lifecycle.subscribe(handleLifecycleChange);
      await sessions.restoreSession();
      resumeSync();
    },

    stop() {
      unsubscribeNetwork?.();
      unsubscribeLifecycle?.();
      return sessions.stop();
    },
  };
}
