function readRow({ rowNumber, cells }, { header, fields, mapping, context }) {
  const values = {};
  const errors = [];
  for (const { key, label, isRequired, readCell } of fields) {
    const text = cells[mapping[key]];
    const { value = null, error } = text ? readCell(text, context) : {};
    values[key] = value;
    if (error) errors.push(`${label} ${error}`);
    else if (isRequired && value === null) errors.push(`${label} is missing`);
  }
  // An unquoted delimiter inside a value shifts the cells after it past the last column.
  const extraCells = cells.slice(header.cells.length).filter(Boolean);
  const warning = extraCells.length > 0 ? 'Has more cells than columns. Check its values' : null;
  return { rowNumber, values, errors, warning };
}

function isRepeatedHeader(row, header) {
  return header.cells.every((name, index) => name === (row.cells[index] ?? ''));
}

/**
 * Reads each row of `table` into `{ rowNumber, values, errors, warning }`. A blank or unmapped
 * cell is null. `context` is passed to each field's `readCell`.
 */
export function readRows({ header, rows }, { fields, mapping, context }) {
  return rows.map((row) => {
    const result = readRow(row, { header, fields, mapping, context });
    return isRepeatedHeader(row, header)
      ? { ...result, errors: ['Repeats the column names'] }
      : result;
  });
}

/** The non-blank cells of the given columns. An unmapped column (null) has none. */
export function listCells({ rows }, columnIndexes) {
  return columnIndexes.flatMap((index) => rows.map((row) => row.cells[index]).filter(Boolean));
}
