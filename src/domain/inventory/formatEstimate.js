import { formatMoney, formatWholeMoney } from '../format.js';

const MIN_ROUNDED_AMOUNT = 10;

/** "$412", or "$0.35" for an amount that rounding would distort. */
export function formatEstimate(amount, currency) {
  return Number(amount) < MIN_ROUNDED_AMOUNT
    ? formatMoney(amount, currency)
    : formatWholeMoney(amount, currency);
}
