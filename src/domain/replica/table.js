import { BucketMap } from './BucketMap.js';

/** A table holds one collection's records by id, and grouped by each of `indexedFields`. */
export function createTable(indexedFields) {
  return {
    records: new BucketMap(),
    indexes: Object.fromEntries(indexedFields.map((field) => [field, new BucketMap()])),
  };
}

function updateIndex(table, field, changes) {
  const index = table.indexes[field];
  const groups = new Map();
  const copyGroupOnce = (key) => {
    if (!groups.has(key))
      groups.set(key, index.get(key)?.filter(({ id }) => !changes.has(id)) ?? []);
    return groups.get(key);
  };
  changes.forEach((record, id) => {
    const previousKey = table.records.get(id)?.[field];
    if (previousKey) copyGroupOnce(previousKey);
    if (record?.[field]) copyGroupOnce(record[field]).push(record);
  });
  return index.applyChanges(groups);
}

/** `changes` maps an id to its new record, or to undefined for a deletion. */
export function updateTable(table, changes) {
  return {
    records: table.records.applyChanges(changes),
    indexes: Object.fromEntries(
      Object.keys(table.indexes).map((field) => [field, updateIndex(table, field, changes)]),
    ),
  };
}
