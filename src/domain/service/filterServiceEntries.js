import { createSearchMatcher, normalizeSearchText } from '../search.js';
import { groupPartsByEntry, sortNewestFirst } from './history.js';

export const EMPTY_SERVICE_FILTER = { query: '', type: null, fromDate: null, toDate: null };

export function isServiceFilterActive({ query, type, fromDate, toDate }) {
  return Boolean(query?.trim() || type || fromDate || toDate);
}

function buildSearchText(entry, serviceParts) {
  const partNames = serviceParts.map((servicePart) => servicePart.name).join(' ');
  return normalizeSearchText(`${entry.title} ${entry.notes ?? ''} ${partNames}`);
}

/**
 * Returns a function from a filter to the matching entries, newest first. Entries are sorted once
 * and their text is normalized on first use, so later keystrokes only compare strings.
 */
export function createServiceSearch(entries, partsByEntryId) {
  const sortedEntries = sortNewestFirst(entries);
  const searchTexts = new Array(sortedEntries.length);

  return ({ query, type, fromDate, toDate }) => {
    const isMatch = query?.trim() ? createSearchMatcher(query) : null;
    return sortedEntries.filter((entry, index) => {
      if (type && entry.type !== type) return false;
      if (fromDate && entry.date < fromDate) return false;
      if (toDate && entry.date > toDate) return false;
      if (!isMatch) return true;
      searchTexts[index] ??= buildSearchText(entry, partsByEntryId.get(entry.id));
      return isMatch(searchTexts[index]);
    });
  };
}

/**
 * Returns the entries that match `filter`, newest first. `query` covers titles, notes and part
 * names. `fromDate` and `toDate` are inclusive. Every field of `filter` is optional.
 */
export function filterServiceEntries(entries, serviceParts, filter = EMPTY_SERVICE_FILTER) {
  return createServiceSearch(entries, groupPartsByEntry(entries, serviceParts))(filter);
}
