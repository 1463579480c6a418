import { ensureString } from 'ensure-string';
import { MAX_IMPORT_ROWS } from '../limits.js';
import { checkFileMetadata, checkIsText, checkRowCount } from './fileChecks.js';
import { findHeader } from './findHeader.js';
import { ImportFileError } from './ImportFileError.js';
import { parseRows } from './parseRows.js';

// Control characters, zero-width spaces, direction marks and byte-order marks.
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n]|[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/gu;

function normalizeText(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .normalize('NFC');
}

/**
 * Reads a CSV file into `{ header, rows }`, where the header and each row are
 * `{ rowNumber, cells }`. `fields` identify the header among titles and other leading rows.
 * Throws ImportFileError.
 */
export function readTable({ name, bytes }, fields) {
  checkFileMetadata({ name, size: bytes.length });
  const decodedText = ensureString(bytes);
  checkIsText(decodedText);

  const text = normalizeText(decodedText);
  const headerLocation = findHeader(text, fields);
  if (!headerLocation) throw new ImportFileError('empty', 'This file is empty.');

  const { delimiter, rowNumber } = headerLocation;
  const { rows, malformedRowNumber } = parseRows(text, delimiter, rowNumber + MAX_IMPORT_ROWS + 1);
  if (malformedRowNumber !== null) {
    throw new ImportFileError(
      'malformed_row',
      `Row ${malformedRowNumber} has an unmatched quotation mark (") or is far too long. Fix that row and choose the file again.`,
    );
  }
  const [header, ...dataRows] = rows.filter((row) => row.rowNumber >= rowNumber);
  checkRowCount(dataRows);
  return { header, rows: dataRows };
}

/** For a file without column names: returns `table` with its header as the first data row. */
export function treatHeaderAsRow({ header, rows }) {
  return { header: { rowNumber: 0, cells: header.cells.map(() => '') }, rows: [header, ...rows] };
}
