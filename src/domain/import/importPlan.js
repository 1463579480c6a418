import { checkRowCount } from './fileChecks.js';
import { ImportFileError } from './ImportFileError.js';

// The API's 4 MB limit on an import body, less 1 KB for the fields beside `rows`.
const MAX_ROWS_BYTES = 4 * 1024 * 1024 - 1024;

/** Splits preview rows by what an import does with them. `onDuplicate` is `update` or `skip`. */
export function buildImportPlan(rows, onDuplicate) {
  const isImported = ({ status }) =>
    status === 'new' || (status === 'existing' && onDuplicate === 'update');
  return {
    importedRows: rows.filter(isImported),
    skippedRows: rows.filter((row) => !isImported(row)),
  };
}

export function countRows(rows, status) {
  return rows.filter((row) => row.status === status).length;
}

/** The `rows` of an import request. Throws ImportFileError when the API would refuse their size. */
export function buildRequestRows(importedRows, createId) {
  checkRowCount(importedRows);
  const rows = importedRows.map(({ rowNumber, values }) => ({
    id: createId(),
    rowNumber,
    ...Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
  }));
  const byteCount = new TextEncoder().encode(JSON.stringify(rows)).length;
  if (byteCount > MAX_ROWS_BYTES) {
    throw new ImportFileError(
      'too_much_text',
      'These rows hold more than 4 MB of text. Split the file and import each piece.',
    );
  }
  return rows;
}
