import { countKnownHeaders } from './mapping.js';
import { parseRows } from './parseRows.js';

// In order of preference: a file separated by tabs or semicolons often has commas in its cells.
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_LENGTH = 32768;
const SAMPLE_ROW_COUNT = 30;

function countFilledCells(row) {
  return row.cells.filter(Boolean).length;
}

/** Returns the first item with the highest score. */
function findHighest(items, getScore) {
  return items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));
}

/** The row that names the most fields. One name can be chance, so it counts only in the first row. */
function findKnownHeader(samples, fields) {
  const candidates = samples.flatMap(({ delimiter, rows }) =>
    rows
      .map((row) => ({ delimiter, row, knownCount: countKnownHeaders(row.cells, fields) }))
      .filter(({ knownCount }, rowIndex) => knownCount > (rowIndex === 0 ? 0 : 1)),
  );
  if (candidates.length === 0) return null;
  const { knownCount } = findHighest(candidates, (candidate) => candidate.knownCount);
  return findHighest(
    candidates.filter((candidate) => candidate.knownCount === knownCount),
    (candidate) => candidate.row.cells.length,
  );
}

/** The first row that fills more than half of the table's width, which passes over titles. */
function findFirstWideRow(samples) {
  const { delimiter, rows } = findHighest(
    samples,
    (sample) => sample.rows.filter((row) => row.cells.length > 1).length,
  );
  const width = Math.max(...rows.map(countFilledCells));
  return { delimiter, row: rows.find((row) => countFilledCells(row) > width / 2) };
}

/**
 * Locates the header and the delimiter together, or returns null when `text` has no row.
 * papaparse's own guess relies on rows of equal length, which titles and short rows break.
 */
export function findHeader(text, fields) {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseRows(sampleText, delimiter, SAMPLE_ROW_COUNT).rows,
  })).filter(({ rows }) => rows.length > 0);
  if (samples.length === 0) return null;

  const { delimiter, row } = findKnownHeader(samples, fields) ?? findFirstWideRow(samples);
  return { delimiter, rowNumber: row.rowNumber };
}
