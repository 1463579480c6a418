import { SHOPPING_STATUSES } from '../validation/index.js';

export function getNextStatus(status) {
  return SHOPPING_STATUSES[SHOPPING_STATUSES.indexOf(status) + 1] ?? null;
}

export function getPreviousStatus(status) {
  return SHOPPING_STATUSES[SHOPPING_STATUSES.indexOf(status) - 1] ?? null;
}

/** An item adds its quantity to its part's stock at most once. */
export function canRestock(item) {
  return item.status === 'bought' && item.partId !== null && item.restockedAt === null;
}
