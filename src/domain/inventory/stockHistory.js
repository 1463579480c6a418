import { compareStrings } from '../compareStrings.js';
import { compareDecimals, subtractDecimals } from '../decimal.js';

/** A movement that the server has not stored yet has no revision, and follows all that do. */
function getRevision(movement) {
  return movement.revision ?? Number.MAX_SAFE_INTEGER;
}

export function sortMovementsNewestFirst(movements) {
  return [...movements].sort(
    (left, right) =>
      compareStrings(right.occurredAt, left.occurredAt) || getRevision(right) - getRevision(left),
  );
}

/** The delta of the minus button on a part in stock: one unit, or the fraction that is left. */
export function getDecrementDelta(part) {
  return compareDecimals(part.qtyOnHand, '1') < 0 ? subtractDecimals('0', part.qtyOnHand) : '-1';
}
