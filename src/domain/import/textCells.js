import { formatInteger } from '../format.js';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits.js';
import { countCharacters } from '../validation/index.js';

const NO_PART_NUMBER = /^(n\/?a|none|[-–—]+|\?+)$/i;
// Exports write ="0603" so that a spreadsheet keeps the leading zero.
const TEXT_FORMULA = /^="(.*)"$/;
const MAX_QUOTED_LENGTH = 40;

/** Quotes a cell for a message, shortened to fit a list row. */
export function quoteCell(text) {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

function limitLength(text, maxLength) {
  const isTooLong = text.length > maxLength && countCharacters(text) > maxLength;
  return isTooLong
    ? { error: `is longer than ${formatInteger(maxLength)} characters` }
    : { value: text };
}

export function readLineCell(text) {
  return limitLength(text.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

export function readNotesCell(text) {
  return limitLength(text, MAX_NOTES_LENGTH);
}

export function readPartNumberCell(text) {
  const partNumber = text.replace(TEXT_FORMULA, '$1').trim();
  return partNumber === '' || NO_PART_NUMBER.test(partNumber)
    ? { value: null }
    : readLineCell(partNumber);
}
