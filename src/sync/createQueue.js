import { describeMutation } from '../domain/mutations/index.js';
import { entriesQueued, entriesRemoved, entryResolved } from '../store/garageData.js';
import { selectGarageData } from '../store/selectors.js';
import { createSerialExecutor, suppressError } from './concurrency.js';

/**
 * The server's time as well as the device knows it, but after the last pull and the previous
 * mutation, so that a wrong clock cannot reorder the user's own changes.
 */
function getEditTimeMs(state, garageId) {
  const { clockOffsetMs, lastSyncedAt } = state.account;
  const { entries } = selectGarageData(state, garageId);
  const previousEntry = entries.findLast(({ status }) => status !== 'rejected');
  const lowerBoundsMs = [lastSyncedAt[garageId], previousEntry?.mutation.editedAt]
    .filter(Boolean)
    .map((timestamp) => Date.parse(timestamp) + 1);
  return Math.max(Date.now() + clockOffsetMs, ...lowerBoundsMs);
}

/** Keeps the user's queue in the store and on disk in step. It sends nothing. */
export function createQueue({ store, userId, createId, queueStorage, writeDurably }) {
  const runSerially = createSerialExecutor();
  /** Entries whose new status is in the store, but did not fit on disk. */
  const unstoredEntries = new Set();
  let lastSequence = 0;

  function createEntry(garageId, { type, payload, description }, editTimeMs) {
    lastSequence += 1;
    const editedAt = new Date(editTimeMs).toISOString();
    const mutation = { id: createId(), type, payload, editedAt };
    return { mutation, userId, garageId, sequence: lastSequence, status: 'pending', description };
  }

  const findEntry = (mutationId, status) =>
    Object.values(store.getState().garageData)
      .flatMap((data) => data.entries)
      .find((entry) => entry.mutation.id === mutationId && entry.status === status);

  async function writeOutcomes() {
    for (const entry of unstoredEntries) {
      await writeDurably(() => queueStorage.replaceEntry(entry.mutation.id, entry));
      unstoredEntries.delete(entry);
    }
  }

  return {
    /** Resolves to the number of stored batches that were unreadable. */
    async restoreEntries() {
      const { entries, corruptCount } = await queueStorage.loadEntries();
      lastSequence = entries.at(-1)?.sequence ?? 0;
      for (const garageId of new Set(entries.map((entry) => entry.garageId))) {
        const garageEntries = entries.filter((entry) => entry.garageId === garageId);
        store.dispatch(entriesQueued({ garageId, entries: garageEntries }));
      }
      return corruptCount;
    },

    /** `drafts` are `{ type, payload }`. They reach the screen only once all are on disk. */
    addEntries: (garageId, drafts) =>
      runSerially(async () => {
        const { view } = selectGarageData(store.getState(), garageId);
        const editTimeMs = getEditTimeMs(store.getState(), garageId);
        const entries = drafts.map((draft, index) => {
          // Described now, because the records that it names may be gone when it is rejected.
          const description = describeMutation(draft, view);
          return createEntry(garageId, { ...draft, description }, editTimeMs + index);
        });
        await writeDurably(() => queueStorage.addEntries(entries));
        store.dispatch(entriesQueued({ garageId, entries }));
      }),

    /** Records the server's answer. If it is not stored, the next launch asks the server again. */
    resolveEntry: (pendingEntry, outcome) =>
      runSerially(async () => {
        const entry = { ...pendingEntry, ...outcome };
        unstoredEntries.add(entry);
        await suppressError(writeOutcomes());
        store.dispatch(entryResolved({ garageId: entry.garageId, entry }));
      }),

    flushOutcomes: () => runSerially(() => suppressError(writeOutcomes())),

    /** Queues a rejected change as a new mutation, since the old id has a logged outcome. */
    requeueEntry: (mutationId) =>
      runSerially(async () => {
        const rejectedEntry = findEntry(mutationId, 'rejected');
        if (!rejectedEntry) return;
        const { garageId, mutation, description } = rejectedEntry;
        const editTimeMs = getEditTimeMs(store.getState(), garageId);
        const entry = createEntry(garageId, { ...mutation, description }, editTimeMs);
        await writeDurably(() => queueStorage.replaceEntry(mutationId, entry));
        store.dispatch(entriesQueued({ garageId, entries: [entry] }));
        store.dispatch(entriesRemoved({ garageId, mutationIds: [mutationId] }));
      }),

    /** Resolves to the removed entry, or undefined when it no longer has `status`. */
    removeEntry: (mutationId, status) =>
      runSerially(async () => {
        const entry = findEntry(mutationId, status);
        if (!entry) return undefined;
        await writeDurably(() => queueStorage.removeEntries([mutationId]));
        store.dispatch(entriesRemoved({ garageId: entry.garageId, mutationIds: [mutationId] }));
        return entry;
      }),

    removeGarageEntries: (garageId, shouldRemove) =>
      runSerially(async () => {
        const { entries } = selectGarageData(store.getState(), garageId);
        const mutationIds = entries.filter(shouldRemove).map(({ mutation }) => mutation.id);
        await suppressError(queueStorage.removeEntries(mutationIds));
        store.dispatch(entriesRemoved({ garageId, mutationIds }));
      }),

    /** Removes entries from disk that a pull has already removed from the store. */
    deleteSettledEntries: (mutationIds) =>
      runSerially(() => queueStorage.removeEntries(mutationIds)),
  };
}
