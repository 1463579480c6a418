import { MAX_CSV_BYTES, MAX_IMPORT_ROWS } from '../limits.js';
import { ImportFileError } from './ImportFileError.js';

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const PICTURE_EXTENSION = /\.(jpe?g|png|gif|webp|hei[cf]|pdf)$/i;
const CONTROL_CHARACTERS = /[^\P{Cc}\t\r\n]/gu;
const TEXT_SAMPLE_LENGTH = 512;
const MAX_SAMPLE_CONTROL_CHARACTERS = 10;

/** Throws ImportFileError for a file whose name or size rules it out before it is read. */
export function checkFileMetadata({ name, size }) {
  if (WORKBOOK_EXTENSION.test(name)) {
    throw new ImportFileError(
      'workbook',
      'This is a spreadsheet workbook, not a CSV file. Save the sheet as CSV and choose that file.',
    );
  }
  if (PICTURE_EXTENSION.test(name)) {
    throw new ImportFileError(
      'picture',
      'This is a picture or PDF, not a CSV file. Choose a spreadsheet saved as CSV.',
    );
  }
  if (size > MAX_CSV_BYTES) {
    throw new ImportFileError(
      'too_large',
      'This file is larger than 5 MB. Split it and import each piece.',
    );
  }
}

/** Throws ImportFileError when `text` was decoded from a binary file. */
export function checkIsText(text) {
  const controlCharacters = text.slice(0, TEXT_SAMPLE_LENGTH).match(CONTROL_CHARACTERS) ?? [];
  if (controlCharacters.length > MAX_SAMPLE_CONTROL_CHARACTERS) {
    throw new ImportFileError(
      'not_text',
      "This isn't a CSV file. It may be an Excel workbook or a picture under another name. Save your sheet as CSV and choose that file.",
    );
  }
}

export function checkRowCount(rows) {
  if (rows.length === 0) {
    throw new ImportFileError('no_rows', 'This file has column names but no rows under them.');
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    throw new ImportFileError(
      'too_many_rows',
      'This file has more than 2,000 rows. Split it and import each piece.',
    );
  }
}
