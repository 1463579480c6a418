import { formatFullDate, formatInteger, getVehicleName } from '../format.js';
import {
  BODY_STYLE_LABELS,
  MILEAGE_UNIT_LABELS,
  PRIORITY_LABELS,
  SERVICE_TYPE_LABELS,
  SHOPPING_STATUS_LABELS,
} from '../labels.js';
import { getRecord } from '../replica/index.js';

// The words for Pending Changes and the feed. Fields without a label, such as ids, are not shown.
export const FIELD_LABELS = {
  name: 'Name',
  title: 'Title',
  year: 'Year',
  make: 'Make',
  model: 'Model',
  trim: 'Trim',
  nickname: 'Nickname',
  vin: 'VIN',
  chassisNumber: 'Chassis number',
  class: 'Class',
  raceNumber: 'Race number',
  bodyStyle: 'Body style',
  paintColor: 'Paint color',
  specs: 'Specs',
  archived: 'Archived',
  date: 'Date',
  mileage: 'Mileage',
  mileageUnit: 'Mileage unit',
  type: 'Type',
  laborCost: 'Labor cost',
  partNumber: 'Part number',
  brand: 'Brand',
  category: 'Category',
  qtyOnHand: 'On hand',
  minQty: 'Minimum',
  unitCost: 'Unit cost',
  location: 'Location',
  consumable: 'Consumable',
  lifeMileage: 'Expected life',
  lifeUnit: 'Life unit',
  delta: 'Change',
  count: 'Counted',
  quantity: 'Quantity',
  qty: 'Quantity',
  cost: 'Cost each',
  position: 'Position',
  isFromStock: 'Take from stock',
  isRemoved: 'Removed from the car',
  status: 'Status',
  priority: 'Priority',
  dueDate: 'Due date',
  dueMileage: 'Due mileage',
  repeatMonths: 'Repeat (months)',
  repeatMileage: 'Repeat (mileage)',
  parts: 'Parts',
  items: 'Steps',
  caption: 'Caption',
  notes: 'Notes',
};

function formatPartRow({ name, partId, quantity }, replica) {
  return `${quantity} × ${name ?? getRecord(replica, 'parts', partId)?.name ?? 'Deleted part'}`;
}

const FIELD_FORMATTERS = {
  bodyStyle: (bodyStyle) => BODY_STYLE_LABELS[bodyStyle],
  mileageUnit: (unit) => MILEAGE_UNIT_LABELS[unit],
  lifeUnit: (unit) => MILEAGE_UNIT_LABELS[unit],
  type: (type) => SERVICE_TYPE_LABELS[type],
  status: (status) => SHOPPING_STATUS_LABELS[status],
  priority: (priority) => PRIORITY_LABELS[priority],
  date: formatFullDate,
  dueDate: formatFullDate,
  mileage: formatInteger,
  dueMileage: formatInteger,
  items: (steps) => steps.join('\n'),
  parts: (rows, replica) => rows.map((row) => formatPartRow(row, replica)).join('\n'),
  specs: (specs) =>
    Object.entries(specs)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\n'),
};

function formatValue(field, value, replica) {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return FIELD_FORMATTERS[field]?.(value, replica) ?? String(value);
}

function formatFields(values, replica) {
  return Object.entries(FIELD_LABELS)
    .filter(([field]) => values[field] !== undefined)
    .map(([field, label]) => ({ label, value: formatValue(field, values[field], replica) }));
}

/** `{ label, value }` for each field of `values` that is filled in. */
export function describeValues(values, replica) {
  return formatFields(values, replica).filter(({ value }) => value !== '');
}

/** `{ label, value }` for each field of `changes`, including those that it clears. */
export function describeChanges(changes, replica) {
  return formatFields(changes, replica).map(({ label, value }) => ({
    label,
    value: value || 'Cleared',
  }));
}

/** "Edit part: Oil filter", or only `action` when `record` is missing or has no name. */
export function formatTitle(action, record) {
  const name = record?.make
    ? getVehicleName(record)
    : (record?.name ?? record?.title ?? record?.caption);
  return name ? `${action}: ${name}` : action;
}
