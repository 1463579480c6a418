import * as v from 'valibot';

import { QUEUE_PREFIX } from './keys.js';

const batchSchema = v.array(
  v.object({
    mutation: v.object({
      id: v.string(),
      type: v.string(),
      payload: v.object({}),
      editedAt: v.pipe(v.string(), v.isoTimestamp()),
    }),
    userId: v.string(),
    garageId: v.string(),
    sequence: v.number(),
    status: v.picklist(['pending', 'acknowledged', 'rejected']),
    description: v.object({ title: v.string(), fields: v.array(v.object({})) }),
  }),
);

/**
 * The queue on disk. The entries of one submit form a batch under one key, so they are stored
 * together or not at all. Callers run one operation at a time.
 */
export function createQueueStorage(valueStore) {
  const batchesByKey = new Map();
  const keysByMutationId = new Map();

  function indexBatch(key, entries) {
    for (const { mutation } of batchesByKey.get(key) ?? []) keysByMutationId.delete(mutation.id);
    for (const { mutation } of entries) keysByMutationId.set(mutation.id, key);
    if (entries.length > 0) batchesByKey.set(key, entries);
    else batchesByKey.delete(key);
  }

  async function writeBatch(key, entries) {
    await valueStore.writeValue(key, entries);
    indexBatch(key, entries);
  }

  return {
    /** Resolves to the entries in queue order, and removes the batches that are corrupt. */
    async loadEntries() {
      const keys = valueStore.listKeys(QUEUE_PREFIX);
      const batches = await Promise.all(keys.map(valueStore.readValue));
      keys.forEach((key, index) => {
        if (v.is(batchSchema, batches[index])) indexBatch(key, batches[index]);
      });
      const corruptKeys = keys.filter((key) => !batchesByKey.has(key));
      await valueStore.removeValues(corruptKeys);

      const entries = [...batchesByKey.values()].flat();
      entries.sort((first, second) => first.sequence - second.sequence);
      return { entries, corruptCount: corruptKeys.length };
    },

    addEntries: (entries) => writeBatch(QUEUE_PREFIX + entries[0].mutation.id, entries),

    /** Does nothing when `mutationId` has been removed. */
    async replaceEntry(mutationId, replacement) {
      const key = keysByMutationId.get(mutationId);
      if (!key) return;
      const entries = batchesByKey
        .get(key)
        .map((entry) => (entry.mutation.id === mutationId ? replacement : entry));
      await writeBatch(key, entries);
    },

    async removeEntries(mutationIds) {
      const removedIds = new Set(mutationIds);
      const keys = new Set(mutationIds.flatMap((id) => keysByMutationId.get(id) ?? []));
      const emptyKeys = [];
      for (const key of keys) {
        const entries = batchesByKey
          .get(key)
          .filter(({ mutation }) => !removedIds.has(mutation.id));
        if (entries.length > 0) await writeBatch(key, entries);
        else emptyKeys.push(key);
      }
      await valueStore.removeValues(emptyKeys);
      for (const key of emptyKeys) indexBatch(key, []);
    },
  };
}
