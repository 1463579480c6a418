import { getRecord, listRecords, putRecords } from '../replica/index.js';
import { buildPartFields } from './parts.js';
import { createRecord, editRecord, fillDefaults } from './records.js';
import { recordMovements } from './stockMovements.js';

/** The key by which an import matches part numbers; null when there is no number. */
export function getPartNumberKey(partNumber) {
  return partNumber?.trim().toLowerCase() || null;
}

/** Maps each part number key to its part; to the lowest id where parts share a number. */
export function indexPartsByNumber(parts) {
  const partsByKey = new Map();
  for (const part of parts) {
    const key = getPartNumberKey(part.partNumber);
    const indexedPart = partsByKey.get(key);
    if (key !== null && (!indexedPart || part.id < indexedPart.id)) partsByKey.set(key, part);
  }
  return partsByKey;
}

/**
 * Returns `{ row, existingPart?, skipCode? }` for each row. `skipCode` is "repeated" for a number
 * that an earlier row has, and "exists" for an existing part that must not be updated.
 */
export function planPartImport(replica, { onDuplicate, rows }) {
  const partsByKey = indexPartsByNumber(listRecords(replica, 'parts'));
  const seenKeys = new Set();
  return rows.map((row) => {
    const key = getPartNumberKey(row.partNumber);
    if (seenKeys.has(key)) return { row, skipCode: 'repeated' };
    if (key !== null) seenKeys.add(key);
    const existingPart = partsByKey.get(key);
    const isSkipped = existingPart ? onDuplicate === 'skip' : getRecord(replica, 'parts', row.id);
    return isSkipped ? { row, skipCode: 'exists' } : { row, existingPart };
  });
}

/** A part that was edited after the import was made keeps its fields. */
function mergeRow(part, row, context) {
  if (context.editedAt < part.editedAt) return part;
  const { name, partNumber, brand, category, minQty, unitCost, location } = part;
  const storedCells = { name, partNumber, brand, category, minQty, unitCost, location };
  return editRecord(part, fillDefaults(row, storedCells), context);
}

function importParts(replica, payload, context) {
  const parts = [];
  const counts = [];
  for (const { row, existingPart, skipCode } of planPartImport(replica, payload)) {
    if (skipCode) continue;
    const part = existingPart
      ? mergeRow(existingPart, row, context)
      : createRecord(row.id, buildPartFields(row), context);
    const count = row.qtyOnHand ?? (existingPart ? null : '0');
    parts.push(part);
    if (count !== null) counts.push({ partId: part.id, count, reason: 'import' });
  }
  return recordMovements(putRecords(replica, 'parts', parts), counts, context);
}

export const partImportMutations = {
  'part/import': {
    apply: importParts,
    buildRequest: (payload, garageId) => ({
      method: 'POST',
      path: '/parts/import',
      body: { garageId, ...payload },
    }),
    getAffectedIds: ({ rows }) => rows.map(({ id }) => id),
    describe: ({ onDuplicate, rows }) => ({
      title: 'Import parts',
      fields: [
        { label: 'Rows', value: String(rows.length) },
        { label: 'Existing part numbers', value: onDuplicate === 'skip' ? 'Skip' : 'Update' },
      ],
    }),
  },
};
