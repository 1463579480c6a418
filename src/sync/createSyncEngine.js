import { garageOpened, garageRemoved } from '../store/accountSlice.js';
import { selectGarageSummary, selectOpenGarageId } from '../store/selectors.js';
import { suppressError } from './concurrency.js';
import { createScheduler } from './createScheduler.js';
import { isUpload } from './lanes.js';
import { openSyncContext } from './openSyncContext.js';

/**
 * One user's replicas and queue. Resolves once the queue and the open garage's cache are in the
 * store; nothing is sent before `resume`.
 */
export async function createSyncEngine({ store: rootStore, api, device, events, userId }) {
  const controller = new AbortController();
  const { signal } = controller;
  const options = { store: rootStore, api, device, events, userId, signal };
  const context = await openSyncContext(options).catch((error) => {
    controller.abort();
    throw error;
  });
  const { store, queue, cacheStorage, photoFiles, writeDurably } = context;
  const scheduler = createScheduler(context, { onAccessLost: handleAccessLost });

  function requireOpenGarageId() {
    const garageId = selectOpenGarageId(store.getState());
    if (!garageId) throw new Error('The operation requires an open garage');
    return garageId;
  }

  async function submitDrafts(garageId, drafts) {
    if (drafts.length === 0) return;
    await queue.addEntries(garageId, drafts);
    scheduler.getSender(garageId).advance();
  }

  async function removeEntry(mutationId, status) {
    const entry = await queue.removeEntry(mutationId, status);
    if (!entry) return;
    const sender = scheduler.getSender(entry.garageId);
    sender.cancelMutation(mutationId);
    sender.retryNow();
    if (isUpload(entry)) {
      await suppressError(photoFiles.deleteUpload(entry.garageId, entry.mutation.payload.id));
    }
  }

  async function removeGarage(garageId, shouldRemoveEntry) {
    scheduler.stopGarageSync(garageId);
    store.dispatch(garageRemoved({ garageId }));
    scheduler.restartLiveUpdates();
    await suppressError(cacheStorage.evictGarage(garageId));
    await queue.removeGarageEntries(garageId, shouldRemoveEntry);
    await suppressError(photoFiles.evictGarage(garageId));
  }

  /** Unsent changes stay: the server rejects them, and "Not saved" keeps what was typed. */
  async function handleAccessLost(garageId) {
    const name = selectGarageSummary(store.getState(), garageId)?.name ?? 'that garage';
    await removeGarage(garageId, ({ status }) => status === 'acknowledged');
    events.emit('accessLost', { garageId, name });
  }

  const restoredGarageId = selectOpenGarageId(store.getState());
  if (restoredGarageId) await scheduler.getGarageSync(restoredGarageId).cacheLoad;

  return {
    userId,

    /** Takes `(type, payload)` or `([{ type, payload }, ...])`. Resolves once all are on disk. */
    submit: (typeOrDrafts, payload) =>
      submitDrafts(
        requireOpenGarageId(),
        Array.isArray(typeOrDrafts) ? typeOrDrafts : [{ type: typeOrDrafts, payload }],
      ),

    addPhoto({ uri, ...payload }) {
      const garageId = requireOpenGarageId();
      const enqueue = () => submitDrafts(garageId, [{ type: 'photo/upload', payload }]);
      return photoFiles.importPhoto({ garageId, photoId: payload.id, uri, writeDurably, enqueue });
    },

    async retryRejected(mutationId) {
      await queue.requeueEntry(mutationId);
      scheduler.retryAllQueues();
    },
    dismissRejected: (mutationId) => removeEntry(mutationId, 'rejected'),
    discardPending: (mutationId) => removeEntry(mutationId, 'pending'),

    pull: scheduler.syncNow,
    loadFeedPage: () => scheduler.getGarageSync(requireOpenGarageId()).loadFeedPage(),

    getPhotoUri: photoFiles.getPhotoUri,
    readPhotoBytes: (photo) =>
      photoFiles
        .getPhotoUri(photo, 'file')
        .then((uri) => uri && device.files.readBytes(uri))
        .catch(() => null),

    /** Resolves once the garage's cache, if there is one, is in the store. */
    async openGarage(garageId) {
      store.dispatch(garageOpened(garageId));
      await scheduler.getGarageSync(garageId).cacheLoad;
      scheduler.restartLiveUpdates();
      scheduler.syncNow();
    },
    removeGarage: (garageId) => removeGarage(garageId, () => true),
    handleAccessLost,

    resume() {
      scheduler.restartLiveUpdates();
      scheduler.syncNow();
    },

    /** Compaction serializes the whole replica, so it runs only in the background. */
    pause() {
      scheduler.restartLiveUpdates();
      if (store.getState().connection.isForeground) return;
      queue.flushOutcomes().then(scheduler.compactCaches);
    },

    stop() {
      scheduler.stop();
      controller.abort();
    },
    removeAllButQueue: context.removeAllButQueue,
  };
}
