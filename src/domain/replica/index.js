// A replica is the immutable state of one garage. Callers must not modify what it returns.

import { createTable, updateTable } from './table.js';

const INDEXED_FIELDS = {
  garages: [],
  members: [],
  vehicles: [],
  photos: ['vehicleId', 'serviceEntryId'],
  parts: ['vehicleId'],
  stockMovements: ['partId'],
  serviceEntries: ['vehicleId'],
  serviceParts: ['serviceEntryId', 'partId'],
  shoppingItems: ['partId'],
  tasks: ['vehicleId', 'serviceEntryId'],
  checklistTemplates: [],
  checklistRuns: ['vehicleId', 'templateId'],
};

export const COLLECTIONS = Object.keys(INDEXED_FIELDS);

const NO_RECORDS = Object.freeze([]);
const EMPTY_REPLICA = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, createTable(INDEXED_FIELDS[collection])]),
);

/** @param {Record<string, object[]>} [recordsByCollection] */
export function createReplica(recordsByCollection = {}) {
  return applyChanges(EMPTY_REPLICA, { records: recordsByCollection, deletions: [] });
}

/** Applies a `changes` response. Deletions go first, because a deleted id can come back. */
export function applyChanges(replica, { isReset, records, deletions }) {
  return COLLECTIONS.reduce(
    (nextReplica, collection) =>
      putRecords(
        removeRecords(
          nextReplica,
          collection,
          deletions.filter(({ entity }) => entity === collection),
        ),
        collection,
        records[collection] ?? NO_RECORDS,
      ),
    isReset ? EMPTY_REPLICA : replica,
  );
}

/** Returns undefined when `id` is unknown or null. */
export function getRecord(replica, collection, id) {
  return id ? replica[collection].records.get(id) : undefined;
}

/** Unordered. The array keeps its identity until `collection` changes. */
export function listRecords(replica, collection) {
  return replica[collection].records.listValues();
}

/**
 * The records whose foreign key `field` is `id`, unordered; none for a null `id`. The array keeps
 * its identity until one of those records changes.
 */
export function listRecordsBy(replica, collection, field, id) {
  const index = replica[collection].indexes[field];
  if (!index) throw new Error(`INDEXED_FIELDS.${collection} does not include "${field}"`);
  return (id && index.get(id)) || NO_RECORDS;
}

/** The inverse of `createReplica`. */
export function serializeReplica(replica) {
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, listRecords(replica, collection)]),
  );
}

function writeChanges(replica, collection, changes) {
  if (changes.size === 0) return replica;
  return { ...replica, [collection]: updateTable(replica[collection], changes) };
}

/** Inserts or replaces `records` by id. */
export function putRecords(replica, collection, records) {
  return writeChanges(replica, collection, new Map(records.map((record) => [record.id, record])));
}

/** Removes `records` by id. */
export function removeRecords(replica, collection, records) {
  return writeChanges(replica, collection, new Map(records.map(({ id }) => [id, undefined])));
}
