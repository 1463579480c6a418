import * as v from 'valibot';

import { getRecord, listRecords } from '../domain/replica/index.js';
import { garageSynced } from '../store/accountSlice.js';
import { cacheLoaded, changesPulled } from '../store/garageData.js';
import { selectGarageData } from '../store/selectors.js';
import { changesSchema } from './changesSchema.js';
import { suppressError } from './concurrency.js';

/** The fields of the garage's row in the user's list that the replica also holds. */
function buildGarageSummary(replica, garageId, userId) {
  const { name, currency } = getRecord(replica, 'garages', garageId);
  const { role } = getRecord(replica, 'members', userId);
  const memberCount = listRecords(replica, 'members').length;
  const vehicleCount = listRecords(replica, 'vehicles').filter(({ archived }) => !archived).length;
  return { name, currency, role, memberCount, vehicleCount };
}

/** Keeps one garage's replica current, in the store and on disk. Callers run one pull at a time. */
export function createPuller({ store, api, userId, queue, cacheStorage }, { garageId, signal }) {
  /** Mutations whose effect the replica contains, and whose queue entries may still be on disk. */
  const settledIds = new Set();

  const getData = () => selectGarageData(store.getState(), garageId);

  /** Returns those of `mutationIds` that are queued. */
  function markSettled(mutationIds) {
    const queuedIds = new Set(getData().entries.map(({ mutation }) => mutation.id));
    const newIds = mutationIds.filter((id) => queuedIds.has(id));
    for (const id of newIds) settledIds.add(id);
    return newIds;
  }

  async function deleteSettledEntries() {
    await queue.deleteSettledEntries([...settledIds]);
    settledIds.clear();
  }

  /** The order matters: an entry leaves the disk only after the replica there has its effect. */
  async function persistPull(changes) {
    await cacheStorage.savePull(garageId, changes, [...settledIds]);
    await deleteSettledEntries();
  }

  return {
    async loadCache() {
      const cache = await cacheStorage.loadReplica(garageId);
      if (!cache || signal.aborted) return;
      store.dispatch(
        cacheLoaded({ ...cache, garageId, settledIds: markSettled(cache.settledIds) }),
      );
      await suppressError(deleteSettledEntries());
    },

    /** Resolves to whether anything changed. */
    async pullChanges() {
      const { cursor, entries } = getData();
      // The server committed these before the pull started, so its snapshot contains them.
      const acknowledgedIds = entries
        .filter(({ status }) => status === 'acknowledged')
        .map(({ mutation }) => mutation.id);

      const path = `/garages/${garageId}/changes`;
      const params = cursor ? { since: cursor } : {};
      const changes = await api.request({ method: 'GET', path, params, signal });
      v.assert(changesSchema, changes);
      if (signal.aborted) return false;

      const { serverTime } = changes;
      const clockOffsetMs = Date.parse(serverTime) - Date.now();
      const newIds = markSettled([...acknowledgedIds, ...changes.appliedMutationIds]);
      const hasChanges = changes.cursor !== cursor || newIds.length > 0;
      if (hasChanges) store.dispatch(changesPulled({ garageId, changes, settledIds: newIds }));
      const summary = buildGarageSummary(getData().replica, garageId, userId);
      store.dispatch(garageSynced({ garageId, serverTime, clockOffsetMs, summary }));
      if (hasChanges) await suppressError(persistPull(changes));
      return hasChanges;
    },

    async compactCache() {
      const { replica, cursor } = getData();
      if (!cursor) return;
      await suppressError(
        cacheStorage.compactReplica(garageId, { replica, cursor, settledIds: [...settledIds] }),
      );
    },
  };
}
