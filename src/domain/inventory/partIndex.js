import { compareStrings } from '../compareStrings.js';
import { createSearchMatcher, normalizeSearchText } from '../search.js';
import { isPartInStock, isPartNeeded } from '../stock.js';

const PART_NUMBER_SEPARATORS = /[\s-]/g;
const SORTED_DIGIT_COUNT = 10;

// Records are immutable, so an entry is valid for as long as its part is in the replica.
const entriesByPart = new WeakMap();

/** Sorts without regard to case or accents, and "Bin 2" before "Bin 10". */
function getSortKey(text) {
  return normalizeSearchText(text ?? '').replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_DIGIT_COUNT, '0'),
  );
}

function compactPartNumber(text) {
  return normalizeSearchText(text).replace(PART_NUMBER_SEPARATORS, '');
}

function buildEntry(part) {
  const { name, partNumber, brand, category, location } = part;
  return {
    part,
    searchText: normalizeSearchText([name, partNumber, brand, category, location].join(' ')),
    compactNumber: compactPartNumber(partNumber ?? ''),
    sortKeys: {
      name: getSortKey(name),
      category: getSortKey(category),
      location: getSortKey(location),
    },
    isNeeded: isPartNeeded(part),
    isInStock: isPartInStock(part),
  };
}

function getEntry(part) {
  if (!entriesByPart.has(part)) entriesByPart.set(part, buildEntry(part));
  return entriesByPart.get(part);
}

/** One entry for each part, in name order, holding what searches, filters and groups compare. */
export function buildPartIndex(parts) {
  return parts
    .map(getEntry)
    .sort((left, right) => compareStrings(left.sortKeys.name, right.sortKeys.name));
}

/** The entries that have every word of `query`. Part numbers match without spaces and hyphens. */
export function searchPartIndex(entries, query) {
  return query
    .split(/\s+/)
    .filter(compactPartNumber)
    .reduce((matchingEntries, word) => {
      const matchesText = createSearchMatcher(word);
      const compactWord = compactPartNumber(word);
      return matchingEntries.filter(
        (entry) => matchesText(entry.searchText) || entry.compactNumber.includes(compactWord),
      );
    }, entries);
}
