import { normalizeDecimal } from '../decimal.js';
import { formatInteger } from '../format.js';
import { MILEAGE_UNIT_LABELS } from '../labels.js';
import { MAX_MILEAGE } from '../limits.js';
import { isAmbiguousNumberText, parseDecimalText, parseIntegerText } from '../numbers.js';
import { findDecimalMessage } from '../validation/index.js';
import { quoteCell } from './textCells.js';

const CURRENCY =
  '(?:us|ca?|au?|nz|r)?\\$|[€£¥₹₽₩₺₴]|usd|eur|gbp|cad|aud|nzd|chf|sek|nok|dkk|pln|czk|jpy|kr\\.?|zł|kč';
const CURRENCY_AFFIX = new RegExp(`^(-?)(?:${CURRENCY}) ?| ?(?:${CURRENCY})$`, 'gi');
const COUNT_SUFFIX = / ?(pcs?|pieces?|ea|each)\.?$/i;
const MILEAGE_SUFFIXES = { mi: / ?(mi|miles)\.?$/i, km: / ?kms?$/i, h: / ?(h|hrs?|hours)\.?$/i };
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e[+-]\d{2}$/i;

function removeUnits(text) {
  return text.replace(COUNT_SUFFIX, '').replace(CURRENCY_AFFIX, '$1');
}

/** The last separator of an unambiguous number is its decimal separator, unless it repeats. */
function findDecimalSeparator(numberText) {
  const separators = numberText.match(/[.,]/g);
  const isDecimal = separators.at(-1) !== separators.at(-2) && !parseDecimalText(numberText).error;
  return isDecimal ? separators.at(-1) : null;
}

/**
 * Finds the decimal separator that a file's numbers prove ("8.95" can only have a decimal point).
 * It is null when they prove neither or both; `ambiguousText` is then a cell that depends on it.
 */
export function inferDecimalSeparator(texts) {
  const numberTexts = texts.map(removeUnits).filter((text) => /[.,]/.test(text));
  const provenSeparators = new Set(
    numberTexts
      .filter((text) => !isAmbiguousNumberText(text))
      .map(findDecimalSeparator)
      .filter(Boolean),
  );
  return provenSeparators.size === 1
    ? { decimalSeparator: [...provenSeparators][0], ambiguousText: null }
    : { decimalSeparator: null, ambiguousText: numberTexts.find(isAmbiguousNumberText) ?? null };
}

/** The value of an ambiguous number under each decimal separator. */
export function listReadings(numberText) {
  return ['.', ','].map((decimalSeparator) => ({
    decimalSeparator,
    value: parseDecimalText(numberText, { decimalSeparator }).value,
  }));
}

function parseNumberText(numberText, decimalSeparator) {
  return SCIENTIFIC_NOTATION.test(numberText)
    ? { value: normalizeDecimal(numberText.replace(',', '.')) }
    : parseDecimalText(numberText, { decimalSeparator });
}

export function readDecimalCell(text, { decimalSeparator, sign }) {
  const numberText = removeUnits(text);
  if (!decimalSeparator && isAmbiguousNumberText(numberText)) {
    const readings = listReadings(numberText).map((reading) => reading.value);
    return { error: `${quoteCell(text)} could mean ${readings.join(' or ')}` };
  }
  const { value, error } = parseNumberText(numberText, decimalSeparator);
  if (error) return { error: `${quoteCell(text)} is not a number` };
  const rangeMessage = findDecimalMessage(value, sign);
  return rangeMessage ? { error: `${quoteCell(text)} can't be used. ${rangeMessage}` } : { value };
}

/** Service can take stock below zero, and an exported inventory must import again. */
export function readStockCell(text, { decimalSeparator }) {
  return readDecimalCell(text, { decimalSeparator, sign: 'any' });
}

export function readMileageCell(text, { mileageUnit }) {
  const { value, error } = parseIntegerText(text.replace(MILEAGE_SUFFIXES[mileageUnit], ''));
  const unitName = MILEAGE_UNIT_LABELS[mileageUnit].toLowerCase();
  if (error) return { error: `${quoteCell(text)} is not a whole number of ${unitName}` };
  return value < 0 || value > MAX_MILEAGE
    ? { error: `${quoteCell(text)} is not between 0 and ${formatInteger(MAX_MILEAGE)}` }
    : { value };
}
