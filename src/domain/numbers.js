import { normalizeDecimal } from './decimal.js';

const SIGN = /^[-+\u2212]/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_NUMBER = /^[-+\u2212]?[1-9]\d{0,2}[.,]\d{3}$/;

/** True when the only separator of `text` could mark thousands or decimals: "1,250", "1.250". */
export function isAmbiguousNumberText(text) {
  return AMBIGUOUS_NUMBER.test(text.trim());
}

function splitDigits(unsignedText) {
  const ungrouped = UNGROUPED_NUMBER.exec(unsignedText);
  if (ungrouped) return { integerDigits: ungrouped[1], fractionDigits: ungrouped[2] };
  const grouped = GROUPED_NUMBER.exec(unsignedText);
  return { integerDigits: grouped?.[1].replace(/\D/g, ''), fractionDigits: grouped?.[3] };
}

/** Reads a single point or comma as the decimal separator. */
function parseNumber(text) {
  const { integerDigits, fractionDigits } = splitDigits(text.replace(SIGN, ''));
  if (!integerDigits && !fractionDigits) return { error: 'invalid' };
  const sign = SIGN.test(text) && !text.startsWith('+') ? '-' : '';
  return { value: normalizeDecimal(`${sign}${integerDigits || 0}.${fractionDigits || 0}`) };
}

/**
 * Parses a number written with a decimal point or comma and optional thousands separators.
 *
 * `decimalSeparator` decides only text for which `isAmbiguousNumberText` holds. Without it "1,250"
 * is an error, and "1.250" is 1.25, because forms show stored values with a point.
 *
 * @param {string} text
 * @param {{ decimalSeparator?: '.' | ',' }} [options]
 * @returns {{ value: string } | { error: 'empty' | 'invalid' | 'ambiguous' }}
 */
export function parseDecimalText(text, { decimalSeparator } = {}) {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'empty' };
  if (!isAmbiguousNumberText(trimmedText) || trimmedText.includes(decimalSeparator ?? '.')) {
    return parseNumber(trimmedText);
  }
  return decimalSeparator ? parseNumber(trimmedText.replace(/[.,]/, '')) : { error: 'ambiguous' };
}

/**
 * Parses a whole number. "150,000" and "150.000" are both 150000; a fraction is never rounded.
 *
 * @param {string} text
 * @returns {{ value: number } | { error: 'empty' | 'invalid' | 'fractional' }}
 */
export function parseIntegerText(text) {
  const result = parseDecimalText(isAmbiguousNumberText(text) ? text.replace(/[.,]/, '') : text);
  if (result.error) return result;
  if (result.value.includes('.')) return { error: 'fractional' };
  const value = Number(result.value);
  return Number.isSafeInteger(value) ? { value } : { error: 'invalid' };
}
