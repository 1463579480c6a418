import { formatFullDate, joinDetails } from '../../domain/format.js';
import { SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import { isServiceFilterActive } from '../../domain/service/filterServiceEntries.js';

/** Returns the filter in the user's words, or null when it selects every entry. */
export function describeServiceFilter(filter) {
  if (!filter || !isServiceFilterActive(filter)) return null;
  const query = filter.query?.trim();
  return joinDetails(
    query && `“${query}”`,
    filter.type && SERVICE_TYPE_LABELS[filter.type],
    filter.fromDate && `from ${formatFullDate(filter.fromDate)}`,
    filter.toDate && `through ${formatFullDate(filter.toDate)}`,
  );
}
