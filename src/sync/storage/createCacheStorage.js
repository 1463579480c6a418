import * as v from 'valibot';

import { applyChanges, createReplica, serializeReplica } from '../../domain/replica/index.js';
import { changesSchema } from '../changesSchema.js';
import { createSerialExecutor, suppressError } from '../concurrency.js';
import {
  CACHE_PREFIX,
  getFeedKey,
  getGarageCachePrefix,
  getJournalPrefix,
  getSnapshotKey,
  isSnapshotKey,
} from './keys.js';

const MAX_JOURNAL_LENGTH = 50;

const pullSchema = v.object({
  sequence: v.number(),
  changes: changesSchema,
  settledIds: v.array(v.string()),
});

const feedSchema = v.object({
  events: v.array(v.object({ id: v.string() })),
  hasMore: v.boolean(),
});

function buildResetChanges(replica, cursor) {
  return { cursor, isReset: true, records: serializeReplica(replica), deletions: [] };
}

/**
 * Each garage's replica on disk: a snapshot, and a journal of the pulls since. One atomic value
 * holds a pull's changes, its cursor and `settledIds`, the queued mutations whose effect the
 * replica now contains. So a queue entry that outlives a crash is never applied twice.
 */
export function createCacheStorage(valueStore) {
  const runSerially = createSerialExecutor();
  /** By snapshot key: the sequence of the last stored pull. Absent while there is no snapshot. */
  const lastSequences = new Map();

  async function removeKeys(prefix) {
    const keys = valueStore.listKeys(prefix);
    const snapshotKeys = keys.filter(isSnapshotKey);
    for (const key of snapshotKeys) lastSequences.delete(key);
    // Snapshots go first: with part of its journal, a snapshot would pass for a valid cache.
    await valueStore.removeValues(snapshotKeys);
    await valueStore.removeValues(keys.filter((key) => !isSnapshotKey(key)));
  }

  /** Throws when the snapshot or a journal entry is missing or corrupt. */
  async function readReplica(garageId) {
    const snapshot = await valueStore.readValue(getSnapshotKey(garageId));
    v.assert(pullSchema, snapshot);
    const journalPrefix = getJournalPrefix(garageId);
    const { length } = valueStore
      .listKeys(journalPrefix)
      .filter((key) => Number(key.slice(journalPrefix.length)) > snapshot.sequence);
    const journal = await Promise.all(
      Array.from({ length }, (_, index) =>
        valueStore.readValue(journalPrefix + (snapshot.sequence + index + 1)),
      ),
    );
    v.assert(v.array(pullSchema), journal);

    const pulls = [snapshot, ...journal];
    const replica = pulls.reduce((base, pull) => applyChanges(base, pull.changes), createReplica());
    lastSequences.set(getSnapshotKey(garageId), pulls.at(-1).sequence);
    const settledIds = pulls.flatMap((pull) => pull.settledIds);
    return { replica, cursor: pulls.at(-1).changes.cursor, settledIds };
  }

  async function writePull(garageId, { cursor, isReset, records, deletions }, settledIds) {
    const snapshotKey = getSnapshotKey(garageId);
    const journalPrefix = getJournalPrefix(garageId);
    if (!lastSequences.has(snapshotKey)) {
      if (!isReset) return;
      // Sequences restart here, so entries of an abandoned journal must not remain.
      await removeKeys(journalPrefix);
    }
    const sequence = (lastSequences.get(snapshotKey) ?? 0) + 1;
    const pull = { sequence, changes: { cursor, isReset, records, deletions }, settledIds };
    await valueStore.writeValue(isReset ? snapshotKey : journalPrefix + sequence, pull);
    lastSequences.set(snapshotKey, sequence);
    if (isReset) await removeKeys(journalPrefix);
  }

  /** A cache that has missed a pull would lack settled changes, so it is given up. */
  const writePullOrEvict = (garageId, changes, settledIds) =>
    writePull(garageId, changes, settledIds).catch((error) => {
      if (valueStore.isClosed()) throw error;
      return removeKeys(getGarageCachePrefix(garageId));
    });

  return {
    /** Resolves to `{ replica, cursor, settledIds }`, or null when there is no usable cache. */
    loadReplica: (garageId) => runSerially(() => readReplica(garageId).catch(() => null)),

    savePull: (garageId, changes, settledIds) =>
      runSerially(() => writePullOrEvict(garageId, changes, settledIds)),

    /** Writes a new snapshot when the journal is long or the cache was evicted. */
    compactReplica: (garageId, { replica, cursor, settledIds }) =>
      runSerially(async () => {
        const journalLength = valueStore.listKeys(getJournalPrefix(garageId)).length;
        const hasSnapshot = lastSequences.has(getSnapshotKey(garageId));
        if (hasSnapshot && journalLength <= MAX_JOURNAL_LENGTH) return;
        await writePullOrEvict(garageId, buildResetChanges(replica, cursor), settledIds);
      }),

    loadFeed: (garageId) =>
      runSerially(async () => {
        const feed = await valueStore.readValue(getFeedKey(garageId)).catch(() => null);
        return v.is(feedSchema, feed) ? feed : null;
      }),

    saveFeed: (garageId, feed) =>
      runSerially(() => suppressError(valueStore.writeValue(getFeedKey(garageId), feed))),

    evictGarage: (garageId) => runSerially(() => removeKeys(getGarageCachePrefix(garageId))),

    evictAll: () => runSerially(() => removeKeys(CACHE_PREFIX)),
  };
}
