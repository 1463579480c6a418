import { suppressError } from './concurrency.js';
import { createPhotoFiles } from './createPhotoFiles.js';
import { createQueue } from './createQueue.js';
import { createCacheStorage } from './storage/createCacheStorage.js';
import { createQueueStorage } from './storage/createQueueStorage.js';
import { ACCOUNT_KEY, getUserPrefix } from './storage/keys.js';
import { openValueStore } from './storage/openValueStore.js';
import { persistAccount } from './storage/persistAccount.js';
import { StorageError } from './storage/StorageError.js';

/**
 * A view of `store` that freezes when `signal` is aborted, so that work which outlives a session
 * neither reads nor changes the next user's state.
 */
function scopeStore(store, signal) {
  let finalState = null;
  signal.addEventListener('abort', () => {
    finalState = store.getState();
  });
  return {
    getState: () => finalState ?? store.getState(),
    dispatch(action) {
      if (!signal.aborted) store.dispatch(action);
    },
    subscribe: store.subscribe,
  };
}

/** Restores one user's account and queue, and returns what the parts of the engine share. */
export async function openSyncContext({ store: rootStore, api, device, events, userId, signal }) {
  const { storage, files, network, createId } = device;
  const store = scopeStore(rootStore, signal);
  const prefix = getUserPrefix(userId);
  const valueStore = await openValueStore({ storage, prefix, createId, signal });
  const cacheStorage = createCacheStorage(valueStore);
  const photoFiles = createPhotoFiles({ store, api, files, userId, signal });

  const evictCaches = () => Promise.allSettled([cacheStorage.evictAll(), photoFiles.evictAll()]);

  /** For data that exists nowhere else: when storage is full, the caches make room for it. */
  async function writeDurably(write) {
    if (await suppressError(write())) return;
    if (!signal.aborted) await evictCaches();
    await write().catch((error) => {
      throw new StorageError(error);
    });
  }

  async function removeAllButQueue() {
    await evictCaches();
    await valueStore.removeValues([ACCOUNT_KEY]);
  }

  const queueStorage = createQueueStorage(valueStore);
  const queue = createQueue({ store, userId, createId, queueStorage, writeDurably });

  await persistAccount({ store, valueStore, signal });
  const corruptCount = await queue.restoreEntries();
  if (corruptCount > 0) {
    const message = "An unsent change on this phone was damaged and couldn't be recovered.";
    events.emit('notice', { message, tone: 'danger' });
  }

  return {
    store,
    api,
    network,
    events,
    userId,
    signal,
    queue,
    cacheStorage,
    photoFiles,
    writeDurably,
    removeAllButQueue,
  };
}
