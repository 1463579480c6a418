import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { addDecimals, compareDecimals, subtractDecimals, sumDecimals } from '../decimal.js';
import { isTakenFromStock } from '../stock.js';

const MAX_EXPECTED_MILEAGE_INCREASE = 20_000;
const MAX_CURRENT_MILEAGE_AGE_DAYS = 30;

function isOldEntryAtCurrentMileage({ date, mileage }, { vehicle, today }) {
  const ageDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  return mileage > 0 && mileage === vehicle.mileage && ageDays > MAX_CURRENT_MILEAGE_AGE_DAYS;
}

/**
 * Returns `{ reason, increase }` or null. `reason` is 'jump' or 'backdated' when an entry would
 * raise the vehicle's mileage in a way that suggests a typo, and 'prefilled' when a new entry with
 * an old date still has the current mileage. `original` is the stored entry, when editing.
 */
export function getMileageWarning({ date, mileage }, { vehicle, today, original }) {
  const increase = mileage - vehicle.mileage;
  if (!original && isOldEntryAtCurrentMileage({ date, mileage }, { vehicle, today })) {
    return { reason: 'prefilled', increase };
  }
  if (mileage === null || increase <= 0 || mileage === original?.mileage) return null;
  if (increase > MAX_EXPECTED_MILEAGE_INCREASE) return { reason: 'jump', increase };
  return date < today ? { reason: 'backdated', increase } : null;
}

function sumStockUse(serviceParts, partId) {
  const uses = serviceParts.filter((row) => row.partId === partId && isTakenFromStock(row));
  return sumDecimals(uses.map((row) => row.quantity));
}

/**
 * Projects the stock of the inventory `part` once `drafts` replace `originalParts`, whose use is
 * already subtracted from `qtyOnHand`. `isShort` is true when saving lowers the stock below zero.
 */
export function projectStock(part, drafts, originalParts) {
  const available = addDecimals(part.qtyOnHand, sumStockUse(originalParts, part.id));
  const remaining = subtractDecimals(available, sumStockUse(drafts, part.id));
  const isShort =
    compareDecimals(remaining, '0') < 0 && compareDecimals(remaining, part.qtyOnHand) < 0;
  return { available, remaining, isShort };
}
