const DEFAULT_WIDTHS = { text: 18, code: 20, date: 13, number: 11, mileage: 14 };
const MONEY_WIDTH = 18;
// Room for the filter button, in characters.
const HEADER_PADDING = 5;

/** `type` names a cell type, and `width` is in characters. */
export function defineColumn(header, key, type = 'text', width = DEFAULT_WIDTHS[type]) {
  return { header, key, type, width: Math.max(width, header.length + HEADER_PADDING) };
}

export function defineCostColumn(header, key, type = 'money') {
  return { ...defineColumn(header, key, type, MONEY_WIDTH), isCost: true };
}

export const VEHICLE_COLUMN = defineColumn('Vehicle', 'vehicleName', 'text', 20);
export const UNIT_COLUMN = defineColumn('Unit', 'mileageUnit', 'text', 8);
export const NOTES_COLUMN = defineColumn('Notes', 'notes', 'text', 70);

export function selectColumns(columns, { hasCosts, hasNotes }) {
  return columns.filter(
    (column) => (hasCosts || !column.isCost) && (hasNotes || column !== NOTES_COLUMN),
  );
}
