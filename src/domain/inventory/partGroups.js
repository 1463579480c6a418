import { compareStrings } from '../compareStrings.js';
import { searchPartIndex } from './partIndex.js';

const STOCK_PREDICATES = {
  all: () => true,
  inStock: (entry) => entry.isInStock,
  needed: (entry) => entry.isNeeded,
};

/** Values that differ only in case or accents share a group. Parts without a value come last. */
function groupEntries(entries, field) {
  const groupsByKey = new Map();
  for (const { part, sortKeys } of entries) {
    const key = sortKeys[field];
    if (!groupsByKey.has(key)) groupsByKey.set(key, { key, value: part[field], parts: [] });
    groupsByKey.get(key).parts.push(part);
  }
  const groups = [...groupsByKey.values()].sort((left, right) =>
    compareStrings(left.key, right.key),
  );
  return [...groups.filter((group) => group.key), ...groups.filter((group) => !group.key)];
}

/**
 * Filters a part index and returns its `groups` of `{ key, value, parts }` by the field `groupBy`.
 * Needed parts come first in each group.
 * With a `vehicleId`, the groups hold that vehicle's parts and `sharedParts` those with no vehicle.
 */
export function selectPartGroups(index, { query, stock, vehicleId, groupBy }) {
  const matches = searchPartIndex(index, query).filter(STOCK_PREDICATES[stock]);
  const entries = [
    ...matches.filter((entry) => entry.isNeeded),
    ...matches.filter((entry) => !entry.isNeeded),
  ];
  if (!vehicleId) return { groups: groupEntries(entries, groupBy), sharedParts: [] };

  const filterByVehicle = (id) => entries.filter(({ part }) => part.vehicleId === id);
  return {
    groups: groupEntries(filterByVehicle(vehicleId), groupBy),
    sharedParts: filterByVehicle(null).map(({ part }) => part),
  };
}
