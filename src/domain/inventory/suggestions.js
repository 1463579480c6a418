import { createSearchMatcher, normalizeSearchText } from '../search.js';

const MAX_SUGGESTIONS = 8;

/** The distinct values of a text field among `parts`, most used first. */
export function listFieldValues(parts, field) {
  const useCounts = new Map();
  for (const { [field]: value } of parts) {
    if (value) useCounts.set(value, (useCounts.get(value) ?? 0) + 1);
  }
  return [...useCounts.keys()].sort().sort((a, b) => useCounts.get(b) - useCounts.get(a));
}

/** The `values` to offer for the typed `text`. There are none once `text` is one of them. */
export function suggestValues(values, text) {
  if (values.includes(text)) return [];
  const matches = createSearchMatcher(text);
  return values.filter((value) => matches(normalizeSearchText(value))).slice(0, MAX_SUGGESTIONS);
}
