import { subDays } from 'date-fns/subDays';
import { compareStrings } from '../compareStrings.js';
import { multiplyDecimals } from '../decimal.js';
import { SHOPPING_STATUSES } from '../validation/index.js';

const RECENTLY_BOUGHT_DAYS = 7;

function compareByCreation(left, right) {
  return compareStrings(right.createdAt, left.createdAt) || compareStrings(left.name, right.name);
}

function compareByLastEdit(left, right) {
  return compareStrings(right.editedAt, left.editedAt);
}

/**
 * Returns the non-empty `groups` of `{ status, items }` in status order, newest item first.
 * `olderCount` items were bought over a week before `now`; they are left out unless
 * `shouldIncludeOlder` is set.
 */
export function groupShoppingItems(items, { now, shouldIncludeOlder }) {
  const recentSince = subDays(now, RECENTLY_BOUGHT_DAYS).toISOString();
  const recentItems = items.filter(
    (item) => item.status !== 'bought' || item.editedAt >= recentSince,
  );
  const visibleItems = shouldIncludeOlder ? items : recentItems;
  const groups = SHOPPING_STATUSES.map((status) => ({
    status,
    items: visibleItems
      .filter((item) => item.status === status)
      .sort(status === 'bought' ? compareByLastEdit : compareByCreation),
  }));
  return {
    groups: groups.filter((group) => group.items.length > 0),
    olderCount: items.length - recentItems.length,
  };
}

/** The item's cost at its linked `part`'s unit cost, or null when that is unknown. */
export function estimateItemCost(item, part) {
  return part?.unitCost ? multiplyDecimals(item.qty, part.unitCost) : null;
}
