import { feedFetchFailed, feedUpdated } from '../store/feedsSlice.js';
import { selectFeed } from '../store/selectors.js';
import { coalesceRuns } from './concurrency.js';

const PAGE_SIZE = 50;
// The cached feed is rewritten after every change, and one event can quote two long notes.
const MAX_CACHED_LENGTH = 50_000;

function trimForCache({ events, hasMore }) {
  let totalLength = 0;
  const overflowIndex = events.findIndex((event) => {
    totalLength += JSON.stringify(event).length;
    return totalLength > MAX_CACHED_LENGTH;
  });
  if (overflowIndex === -1) return { events, hasMore };
  return { events: events.slice(0, Math.max(overflowIndex, 1)), hasMore: true };
}

/** Older events are kept only when the newest page reaches them, so the list never has a gap. */
function mergeNewestPage(feed, page) {
  if (page.length < PAGE_SIZE) return { events: page, hasMore: false };
  const overlapIndex = feed.events.findIndex(({ id }) => id === page.at(-1).id);
  if (overlapIndex === -1) return { events: page, hasMore: true };
  return { events: [...page, ...feed.events.slice(overlapIndex + 1)], hasMore: feed.hasMore };
}

/** One garage's activity feed. */
export function createFeed({ store, api, cacheStorage }, { garageId, signal }) {
  let isStale = true;

  const getFeed = () => selectFeed(store.getState(), garageId);

  const fetchPage = (params) =>
    api.request({
      method: 'GET',
      path: `/garages/${garageId}/feed`,
      params: { limit: PAGE_SIZE, ...params },
      signal,
    });

  return {
    async loadCache() {
      const feed = await cacheStorage.loadFeed(garageId);
      if (feed && !signal.aborted) store.dispatch(feedUpdated({ ...feed, garageId }));
    },

    markStale() {
      isStale = true;
    },

    refreshIfStale: coalesceRuns(async () => {
      if (!isStale) return;
      isStale = false;
      try {
        const page = await fetchPage();
        const feed = mergeNewestPage(getFeed(), page);
        const cachedFeed = trimForCache(feed);
        store.dispatch(feedUpdated({ ...feed, garageId }));
        await cacheStorage.saveFeed(garageId, cachedFeed);
      } catch {
        isStale = true;
        if (!signal.aborted) store.dispatch(feedFetchFailed({ garageId }));
      }
    }),

    async loadNextPage() {
      if (!getFeed().hasMore) return;
      const oldestEvent = getFeed().events.at(-1);
      const page = await fetchPage({ beforeRevision: oldestEvent.revision });
      const { events } = getFeed();
      if (events.at(-1)?.id !== oldestEvent.id) return;
      const hasMore = page.length === PAGE_SIZE;
      store.dispatch(feedUpdated({ garageId, events: [...events, ...page], hasMore }));
    },
  };
}
