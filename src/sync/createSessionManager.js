import { ApiError } from '../api/ApiError.js';
import { selectUnsyncedEntries } from '../store/selectors.js';
import { sessionEnded, sessionStarted } from '../store/sessionSlice.js';
import { createSerialExecutor, suppressError } from './concurrency.js';
import { createSyncEngine } from './createSyncEngine.js';
import { removeUserData } from './storage/removeUserData.js';
import { StorageError } from './storage/StorageError.js';

/** Starts and ends sessions, one transition at a time, and owns the signed-in user's engine. */
export function createSessionManager({ store, api, device, events, credentialStore }) {
  const runSerially = createSerialExecutor();
  let engine = null;

  function stopEngine() {
    const stoppedEngine = engine;
    engine?.stop();
    engine = null;
    return stoppedEngine;
  }

  async function activateUser(user) {
    engine ??= await createSyncEngine({ store, api, device, events, userId: user.id });
    store.dispatch(sessionStarted(user));
  }

  async function deactivateUser() {
    await suppressError(credentialStore.clear());
    store.dispatch(sessionEnded());
  }

  return {
    /** Null while nobody is signed in. */
    getEngine: () => engine,

    requireEngine() {
      if (!engine) throw new ApiError({ code: 'unauthorized', message: 'No user is signed in' });
      return engine;
    },

    restoreSession: () =>
      runSerially(async () => {
        try {
          const credentials = await credentialStore.load();
          if (credentials) await activateUser(credentials.user);
        } catch {
          const message = "Couldn't open the data on this phone. Sign in to try again.";
          events.emit('notice', { message, tone: 'danger' });
        }
        if (!engine) store.dispatch(sessionEnded());
      }),

    /** A magic link can replace another user's session. That user's queue stays on the device. */
    startSession: (signInReply) =>
      runSerially(async () => {
        if (engine && engine.userId !== signInReply.user.id) {
          await suppressError(stopEngine().removeAllButQueue());
          await deactivateUser();
        }
        try {
          await credentialStore.save(signInReply);
          await activateUser(signInReply.user);
        } catch (error) {
          throw new StorageError(error);
        }
      }),

    /** Keeps the queue for the same user's next sign-in. */
    expireSession: () =>
      runSerially(async () => {
        if (!engine) return;
        const hasPendingChanges = selectUnsyncedEntries(store.getState()).pending.length > 0;
        await suppressError(stopEngine().removeAllButQueue());
        await deactivateUser();
        const message = hasPendingChanges
          ? 'Your session ended. Sign in again to send your pending changes.'
          : 'Your session ended. Sign in again.';
        events.emit('notice', { message, tone: 'info' });
      }),

    endSession: (userId) =>
      runSerially(async () => {
        stopEngine();
        await deactivateUser();
        await removeUserData(device, userId);
      }),

    stop() {
      stopEngine();
      // A transition that is under way may still create an engine.
      return runSerially(() => {
        stopEngine();
      });
    },
  };
}
