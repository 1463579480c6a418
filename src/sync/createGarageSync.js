import { listRecords } from '../domain/replica/index.js';
import { feedFetchFailed } from '../store/feedsSlice.js';
import { pullFailed } from '../store/garageData.js';
import { selectGarageData } from '../store/selectors.js';
import { coalesceRuns, suppressError } from './concurrency.js';
import { createFeed } from './createFeed.js';
import { createPuller } from './createPuller.js';

/** Everything that the device downloads for one garage: replica, feed and photos. */
export function createGarageSync(context, { garageId, onAccessLost }) {
  const { store, photoFiles } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const puller = createPuller(context, { garageId, signal });
  const feed = createFeed(context, { garageId, signal });
  const cacheLoad = Promise.all([puller.loadCache(), feed.loadCache()]);
  /** The collections as they were when the photo cache was last complete. */
  let cachedCollections = {};

  const updatePhotosIfStale = coalesceRuns(async () => {
    const { replica } = selectGarageData(store.getState(), garageId);
    const [photos, vehicles] = ['photos', 'vehicles'].map((name) => listRecords(replica, name));
    const isCurrent =
      photos === cachedCollections.photos && vehicles === cachedCollections.vehicles;
    if (isCurrent || signal.aborted) return;
    const isComplete = await photoFiles.updateCache(garageId).catch(() => false);
    if (isComplete) cachedCollections = { photos, vehicles };
  });

  async function handlePullError(error) {
    if (error.code === 'not_found') {
      await onAccessLost();
    } else {
      store.dispatch(pullFailed({ garageId }));
      store.dispatch(feedFetchFailed({ garageId }));
    }
  }

  async function pullGarage() {
    await cacheLoad;
    try {
      if (await puller.pullChanges()) feed.markStale();
    } catch (error) {
      if (!signal.aborted) await handlePullError(error);
      return false;
    }
    feed.refreshIfStale();
    updatePhotosIfStale();
    return true;
  }

  return {
    cacheLoad,
    /** Resolves to whether the pull succeeded. */
    pull: coalesceRuns(pullGarage),
    loadFeedPage: () => suppressError(feed.loadNextPage()),
    compactCache: puller.compactCache,
    stop: () => controller.abort(),
  };
}
