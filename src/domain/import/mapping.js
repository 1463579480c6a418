import { normalizeSearchText } from '../search.js';

const ALPHABET_LENGTH = 26;

function normalizeHeader(header) {
  return normalizeSearchText(header.replace(/[#№]/g, 'number')).replace(/[^a-z0-9]/g, '');
}

/** A header's spellings: as written, and without a bracketed unit such as "Price (USD)". */
function listSpellings(header) {
  return [normalizeHeader(header), normalizeHeader(header.replace(/[([].*/, ''))];
}

function findAliasColumn(field, spellingsByColumn, usedColumns) {
  for (const alias of [field.header, ...field.aliases]) {
    const spelling = alias.replace(/[ _]/g, '');
    const columnIndex = spellingsByColumn.findIndex(
      (spellings, index) => spellings.includes(spelling) && !usedColumns.includes(index),
    );
    if (columnIndex >= 0) return columnIndex;
  }
  return null;
}

function findPatternColumn(field, spellingsByColumn, usedColumns) {
  const columnIndex = spellingsByColumn.findIndex(
    ([spelling], index) => field.headerPattern?.test(spelling) && !usedColumns.includes(index),
  );
  return columnIndex >= 0 ? columnIndex : null;
}

function buildMapping(headers, fields, strategies) {
  const spellingsByColumn = headers.map(listSpellings);
  const mapping = {};
  for (const findColumn of strategies) {
    for (const field of fields) {
      mapping[field.key] ??= findColumn(field, spellingsByColumn, Object.values(mapping));
    }
  }
  return mapping;
}

/**
 * Returns `{ [field.key]: columnIndex | null }`. A field takes its own header first, then its
 * aliases in their order, and last a remaining header that matches its `headerPattern`.
 */
export function proposeMapping(headers, fields) {
  return buildMapping(headers, fields, [findAliasColumn, findPatternColumn]);
}

export function countKnownHeaders(cells, fields) {
  const mapping = buildMapping(cells.filter(Boolean), fields, [findAliasColumn]);
  return Object.values(mapping).filter((columnIndex) => columnIndex !== null).length;
}

export function listMissingFields(fields, mapping) {
  return fields.filter((field) => field.isRequired && mapping[field.key] === null);
}

/** The fields whose column is a guess, and the required fields that have none. */
export function listUncertainFields(fields, mapping, headers) {
  return fields.filter(({ key, header, isRequired }) =>
    mapping[key] === null
      ? isRequired
      : normalizeHeader(headers[mapping[key]]) !== normalizeHeader(header),
  );
}

function getColumnLetters(columnIndex) {
  const prefixIndex = Math.floor(columnIndex / ALPHABET_LENGTH) - 1;
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % ALPHABET_LENGTH));
  return prefixIndex < 0 ? letter : getColumnLetters(prefixIndex) + letter;
}

/** The columns that the user can map, each with its first value. Blank columns are left out. */
export function listColumns({ header, rows }) {
  return header.cells
    .map((name, index) => ({
      index,
      name,
      sample: rows.find((row) => row.cells[index])?.cells[index] ?? '',
    }))
    .filter(({ name, sample }) => name || sample)
    .map((column) => ({
      ...column,
      name: column.name || `Column ${getColumnLetters(column.index)}`,
    }));
}
