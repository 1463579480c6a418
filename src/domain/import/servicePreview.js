import { findServiceType } from '../service/serviceTypes.js';
import { resolveDateOrder, resolveDecimalSeparator } from './questions.js';
import { listCells, readRows } from './readRows.js';
import { SERVICE_FIELDS } from './serviceFields.js';

function getEntryKey({ date, mileage, title }) {
  return `${date} ${mileage} ${title.toLowerCase()}`;
}

function getRowStatus(row, entryKeys) {
  if (row.errors.length > 0) return 'skipped';
  return entryKeys.has(getEntryKey(row.values)) ? 'existing' : 'new';
}

/**
 * Returns `{ rows, questions }`. A row's `status` is `new`, `existing` (one of `entries` has its
 * date, mileage and title) or `skipped` (its `errors` say why).
 */
export function buildServicePreview(table, options) {
  const { mapping, answers = {}, entries = [], mileageUnit, currentYear } = options;
  const numbers = resolveDecimalSeparator(listCells(table, [mapping.laborCost]), answers);
  const dates = resolveDateOrder(listCells(table, [mapping.date]), answers, currentYear);
  const context = {
    decimalSeparator: numbers.decimalSeparator,
    dateOrder: dates.dateOrder,
    mileageUnit,
    currentYear,
  };
  const entryKeys = new Set(entries.map(getEntryKey));

  const rows = readRows(table, { fields: SERVICE_FIELDS, mapping, context }).map((row) => ({
    ...row,
    values: { ...row.values, type: findServiceType(row.values.type ?? row.values.title ?? '') },
    status: getRowStatus(row, entryKeys),
  }));
  return { rows, questions: [...dates.questions, ...numbers.questions] };
}
