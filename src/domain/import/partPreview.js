import { getPartNumberKey, indexPartsByNumber } from '../mutations/index.js';
import { PART_FIELDS } from './partFields.js';
import { resolveDecimalSeparator } from './questions.js';
import { listCells, readRows } from './readRows.js';
import { quoteCell } from './textCells.js';

const TOTALS_LABEL = /^(grand |sub-?)?totals?:?$/i;

function skipRow(row, errors) {
  return { ...row, status: 'skipped', errors };
}

function flagNegativeStock(row) {
  const isNegative = Number(row.values.qtyOnHand) < 0;
  return isNegative ? { ...row, warning: row.warning ?? 'Quantity is below zero' } : row;
}

function classifyRows(rows, parts) {
  const partsByNumber = indexPartsByNumber(parts);
  const firstRowNumbers = new Map();

  return rows.map((row) => {
    const { name, partNumber } = row.values;
    if (row.errors.length > 0) return skipRow(row, row.errors);
    if (partNumber === null) {
      return TOTALS_LABEL.test(name)
        ? skipRow(row, ['Looks like a totals row, not a part'])
        : { ...row, status: 'new' };
    }
    const key = getPartNumberKey(partNumber);
    if (firstRowNumbers.has(key)) {
      const firstRowNumber = firstRowNumbers.get(key);
      return skipRow(row, [
        `Part number ${quoteCell(partNumber)} is also in row ${firstRowNumber}`,
      ]);
    }
    firstRowNumbers.set(key, row.rowNumber);
    return { ...row, status: partsByNumber.has(key) ? 'existing' : 'new' };
  });
}

/**
 * Returns `{ rows, questions }`. A row's `status` is `new`, `existing` (one of `parts` has its
 * part number) or `skipped` (its `errors` say why).
 */
export function buildPartPreview(table, { mapping, answers = {}, parts = [] }) {
  const numberTexts = listCells(table, [mapping.qtyOnHand, mapping.minQty, mapping.unitCost]);
  const { decimalSeparator, questions } = resolveDecimalSeparator(numberTexts, answers);
  const rows = readRows(table, { fields: PART_FIELDS, mapping, context: { decimalSeparator } });
  return { rows: classifyRows(rows.map(flagNegativeStock), parts), questions };
}
