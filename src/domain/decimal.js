import { Big } from 'big.js';

// Every result is a normalized string, as the API writes it: no exponent and no trailing zeros.

export function normalizeDecimal(value) {
  return new Big(value).toFixed();
}

export function addDecimals(left, right) {
  return new Big(left).plus(right).toFixed();
}

export function subtractDecimals(left, right) {
  return new Big(left).minus(right).toFixed();
}

export function multiplyDecimals(left, right) {
  return new Big(left).times(right).toFixed();
}

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toFixed();
}

/** How far `left` exceeds `right`; "0" when it does not. */
export function getExcess(left, right) {
  return compareDecimals(left, right) > 0 ? subtractDecimals(left, right) : '0';
}

/** Returns -1, 0 or 1 when `left` is less than, equal to or greater than `right`. */
export function compareDecimals(left, right) {
  return new Big(left).cmp(right);
}
