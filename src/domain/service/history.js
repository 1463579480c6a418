import { compareStrings } from '../compareStrings.js';

/** Orders service entries or service parts by date, mileage and creation time, all descending. */
export function compareNewestFirst(left, right) {
  return (
    compareStrings(right.date, left.date) ||
    right.mileage - left.mileage ||
    compareStrings(right.createdAt, left.createdAt)
  );
}

/** Returns a sorted copy. The id breaks ties, so every phone shows the same order. */
export function sortNewestFirst(records) {
  return [...records].sort(
    (left, right) => compareNewestFirst(left, right) || compareStrings(left.id, right.id),
  );
}

/** Returns one entry's parts in display order: by creation time, then by name and position. */
export function sortServiceParts(serviceParts) {
  return [...serviceParts].sort(
    (left, right) =>
      compareStrings(left.createdAt, right.createdAt) ||
      left.name.localeCompare(right.name) ||
      compareStrings(left.position ?? '', right.position ?? ''),
  );
}

/** Returns a map from each entry's id to its service parts. Parts of other entries are left out. */
export function groupPartsByEntry(entries, serviceParts) {
  const partsByEntryId = new Map();
  entries.forEach((entry) => partsByEntryId.set(entry.id, []));
  serviceParts.forEach((part) => partsByEntryId.get(part.serviceEntryId)?.push(part));
  return partsByEntryId;
}

/** Returns the `YYYY-MM` of a `YYYY-MM-DD` date. It builds no Date, so no time zone applies. */
export function getMonth(date) {
  return date.slice(0, 7);
}

/** Splits entries that are sorted by date into `{ month, entries }` groups. */
export function groupEntriesByMonth(sortedEntries) {
  const groups = [];
  let group = null;
  sortedEntries.forEach((entry) => {
    const month = getMonth(entry.date);
    if (group?.month !== month) {
      group = { month, entries: [] };
      groups.push(group);
    }
    group.entries.push(entry);
  });
  return groups;
}

/** Returns the newest entry of `type`, or null. */
export function findLastEntry(entries, type) {
  return entries.reduce(
    (last, entry) =>
      entry.type === type && (!last || compareNewestFirst(entry, last) < 0) ? entry : last,
    null,
  );
}
