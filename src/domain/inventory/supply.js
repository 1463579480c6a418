import { getExcess, multiplyDecimals, sumDecimals } from '../decimal.js';
import { getShortage, isPartInStock, isPartNeeded, isShoppingItemOpen } from '../stock.js';

function sumQuantities(items) {
  return sumDecimals(items.map((item) => item.qty));
}

/** `out` and `low` are below the minimum; `none` has no stock and no minimum. */
export function getStockLevel(part) {
  if (isPartNeeded(part)) return isPartInStock(part) ? 'low' : 'out';
  return isPartInStock(part) ? 'sufficient' : 'none';
}

/** Stock as a fraction of the minimum, from 0 to 1. */
export function getStockRatio(part) {
  if (!isPartInStock(part)) return 0;
  return isPartNeeded(part) ? Number(part.qtyOnHand) / Number(part.minQty) : 1;
}

/**
 * How the part's `shoppingItems` cover its shortage: the open quantity in each status, and the
 * `uncoveredQty` that is still short after all of it arrives.
 */
export function getPartSupply(part, shoppingItems) {
  const openItems = shoppingItems.filter(isShoppingItemOpen);
  const sumStatus = (status) => sumQuantities(openItems.filter((item) => item.status === status));
  const shortage = getShortage(part);
  return {
    shortage,
    listedQty: sumStatus('needed'),
    orderedQty: sumStatus('ordered'),
    pickedUpQty: sumStatus('picked_up'),
    uncoveredQty: getExcess(shortage, sumQuantities(openItems)),
  };
}

/** The cost of bringing `neededParts` up to their minimums, without those that have no unit cost. */
export function estimateRestockCost(neededParts) {
  const pricedParts = neededParts.filter((part) => part.unitCost !== null);
  return {
    cost: sumDecimals(
      pricedParts.map((part) => multiplyDecimals(getShortage(part), part.unitCost)),
    ),
    unpricedCount: neededParts.length - pricedParts.length,
  };
}
