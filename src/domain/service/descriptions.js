import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { compareDecimals } from '../decimal.js';
import {
  formatCount,
  formatDate,
  formatInteger,
  formatMileage,
  formatQuantity,
  joinDetails,
} from '../format.js';
import { isTakenFromStock } from '../stock.js';

/** "Mar 6", for a row under its month's heading. */
function formatMonthDay(date) {
  return format(parseISO(date), 'MMM d');
}

/** "Mar 6 · 150,212 mi · 2 parts" */
export function describeEntry({ date, mileage }, partCount, unit) {
  const partsText = partCount > 0 && formatCount(partCount, 'part');
  return joinDetails(formatMonthDay(date), formatMileage(mileage, unit), partsText);
}

/** "Front hubs × 2", or the name alone for a quantity of 1. */
export function getServicePartTitle({ name, quantity }) {
  return quantity === '1' ? name : `${name} × ${formatQuantity(quantity)}`;
}

/** "Fitted Jan 9 at 148,520 mi" */
export function describeFitting({ date, mileage }, unit) {
  return `Fitted ${formatDate(date)} at ${formatMileage(mileage, unit)}`;
}

/** Words the result of getWear. */
export function describeWear({ usedMileage, lifeMileage, level }, unit) {
  const usage = `${formatInteger(usedMileage)} of ${formatMileage(lifeMileage, unit)}`;
  return joinDetails(usage, level === 'expired' && 'past its life');
}

/** Says how a service part left the car. `replacement` is null for one that was only removed. */
export function describeRemoval({ servicePart, replacement }, unit) {
  if (servicePart.isRemoved || !replacement) return 'Removed';
  const distance = replacement.mileage - servicePart.mileage;
  const distanceText = distance > 0 ? ` after ${formatMileage(distance, unit)}` : '';
  return `Replaced ${formatDate(replacement.date)}${distanceText}`;
}

/** Words the result of getMileageWarning; null without a warning. */
export function describeMileageWarning(warning, { mileage, mileageUnit }) {
  if (!warning) return null;
  if (warning.reason === 'prefilled') {
    return 'That is the current mileage. Enter the reading on that date, if you know it.';
  }
  const increase = formatMileage(warning.increase, mileageUnit);
  const currentMileage = formatMileage(mileage, mileageUnit);
  return warning.reason === 'jump'
    ? `That is ${increase} more than the current ${currentMileage}. Check for a typo.`
    : `This past entry raises the current ${currentMileage} by ${increase}. You can still save.`;
}

/** Words the result of projectStock: "2 left after this". */
export function describeRemainingStock({ remaining }) {
  return `${formatQuantity(remaining)} left after this`;
}

/** Words the result of projectStock; null unless the stock is short. */
export function describeStockWarning(projection) {
  if (!projection?.isShort) return null;
  const hasStock = compareDecimals(projection.available, '0') > 0;
  const stockText = hasStock ? `Only ${formatQuantity(projection.available)}` : 'None';
  return `${stockText} in stock. You can still save.`;
}

/** Says what goes with a deleted entry or service part: "2 parts return to stock." */
export function describeDeletion(serviceParts, photoCount = 0) {
  const partCount = serviceParts.filter(isTakenFromStock).length;
  const sentences = [
    partCount > 0 && `${formatCount(partCount, 'part returns', 'parts return')} to stock.`,
    photoCount > 0 && `${formatCount(photoCount, 'photo is', 'photos are')} deleted too.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Stock does not change.';
}
