import {
  addDecimals,
  compareDecimals,
  getExcess,
  subtractDecimals,
  sumDecimals,
} from './decimal.js';

export function isPartNeeded(part) {
  return compareDecimals(part.qtyOnHand, part.minQty) < 0;
}

export function isPartInStock(part) {
  return compareDecimals(part.qtyOnHand, '0') > 0;
}

/** The quantity that brings `part` up to its minimum; "0" when it is not needed. */
export function getShortage(part) {
  return getExcess(part.minQty, part.qtyOnHand);
}

export function isTakenFromStock({ partId, isFromStock }) {
  return Boolean(partId && isFromStock);
}

export function isShoppingItemOpen(item) {
  return item.status !== 'bought';
}

/**
 * Returns `{ qtyOnHand, countedAt }` after `movement`. Stock is the latest count plus the deltas
 * after it, by `occurredAt`; on a tie `movement` follows all of `existingMovements`.
 */
export function applyStockMovement({ qtyOnHand, countedAt }, movement, existingMovements) {
  if (countedAt !== null && movement.occurredAt < countedAt) return { qtyOnHand, countedAt };
  if (movement.count === null) {
    return { qtyOnHand: addDecimals(qtyOnHand, movement.delta), countedAt };
  }
  const laterDeltas = existingMovements
    .filter(({ delta, occurredAt }) => delta !== null && occurredAt > movement.occurredAt)
    .map(({ delta }) => delta);
  return {
    qtyOnHand: sumDecimals([movement.count, ...laterDeltas]),
    countedAt: movement.occurredAt,
  };
}

/**
 * Returns the nonzero `{ partId, delta }` of each inventory part when `previousServiceParts` are
 * replaced by `nextServiceParts`. This covers adding, editing, relinking and deleting.
 */
export function calculateStockDeltas(previousServiceParts, nextServiceParts) {
  const deltaByPartId = new Map();
  const accumulateQuantities = (serviceParts, combineDecimals) => {
    for (const { partId, quantity } of serviceParts.filter(isTakenFromStock)) {
      deltaByPartId.set(partId, combineDecimals(deltaByPartId.get(partId) ?? '0', quantity));
    }
  };
  accumulateQuantities(previousServiceParts, addDecimals);
  accumulateQuantities(nextServiceParts, subtractDecimals);
  return Array.from(deltaByPartId, ([partId, delta]) => ({ partId, delta })).filter(
    ({ delta }) => delta !== '0',
  );
}
