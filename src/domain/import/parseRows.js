import Papa from 'papaparse';

// On Hermes, papaparse is about 60 times slower on a whole string than on chunks of this size.
const CHUNK_SIZE = 16384;
// papaparse reparses an unfinished row with every chunk, so an endless row takes quadratic time.
const MAX_CHUNKS_PER_ROW = 8;
// A row of only ASCII punctuation, such as a line of hyphens, counts as blank.
const CONTENT_CHARACTER = /[a-z0-9\u0080-\uFFFF]/i;

/** papaparse recognizes an opening quote only directly after the delimiter. */
function trimQuotedCells(text, delimiter) {
  const quotedCell = new RegExp(
    `(^|${delimiter}) *("[^"]*(?:""[^"]*)*") *(?=${delimiter}|$)`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

/**
 * Parses `text`, whose lines end in LF, into its non-blank rows, stopping at `maxRowCount`.
 * `rowNumber` is the one that a spreadsheet shows: it counts blank rows, and a row with a
 * multi-line cell once. `malformedRowNumber` is the row where parsing failed, or null.
 */
export function parseRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowCount = 0;
  let unfinishedChunkCount = 0;
  let malformedRowNumber = null;

  function readChunk({ data, errors }, parser) {
    // An error beyond `data` belongs to the unfinished row, which the next chunk parses again.
    const quoteError = errors.find((error) => error.row < data.length);
    for (const rawCells of data.slice(0, quoteError?.row)) {
      rowCount += 1;
      const cells = rawCells.map((cell) => cell.trim());
      if (cells.some((cell) => CONTENT_CHARACTER.test(cell)))
        rows.push({ rowNumber: rowCount, cells });
    }
    unfinishedChunkCount = data.length === 0 ? unfinishedChunkCount + 1 : 0;
    if (quoteError || unfinishedChunkCount > MAX_CHUNKS_PER_ROW) malformedRowNumber = rowCount + 1;
    if (malformedRowNumber !== null || rows.length >= maxRowCount) parser.abort();
  }

  Papa.parse(trimQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_SIZE,
    chunk: readChunk,
  });
  return { rows: rows.slice(0, maxRowCount), malformedRowNumber };
}
