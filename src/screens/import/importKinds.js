import {
  formatCount,
  formatFullDate,
  formatMileage,
  formatMoney,
  formatQuantity,
  formatUnitCost,
  getVehicleName,
  joinDetails,
} from '../../domain/format.js';
import { PART_FIELDS } from '../../domain/import/partFields.js';
import { buildPartPreview } from '../../domain/import/partPreview.js';
import { SERVICE_FIELDS } from '../../domain/import/serviceFields.js';
import { buildServicePreview } from '../../domain/import/servicePreview.js';
import { SERVICE_TYPE_LABELS } from '../../domain/labels.js';

/**
 * What differs between the imports. `target` is `{ currency, parts, vehicle, entries }`: the
 * records that a file is compared with and added to.
 */
export const IMPORT_KINDS = {
  parts: {
    title: 'Import parts',
    headline: 'Bring your parts list',
    templateName: 'pitcart-parts.csv',
    fields: PART_FIELDS,
    canUpdate: true,
    existingReason: 'This part number is already here',
    describeOutcome: () => 'You see every row before any part is added.',
    formatRowCount: (count) => formatCount(count, 'part'),
    getRowName: (values) => values.name ?? values.partNumber,
    describeRow: (values, { currency }) =>
      joinDetails(
        values.partNumber,
        values.qtyOnHand && `${formatQuantity(values.qtyOnHand)} on hand`,
        values.minQty && `min ${formatQuantity(values.minQty)}`,
        values.unitCost && formatUnitCost(values.unitCost, currency),
        values.brand,
        values.category,
        values.location,
      ),
    buildPreview: (table, choices, { parts }) => buildPartPreview(table, { ...choices, parts }),
    buildMutation: (rows, onDuplicate) => ({ type: 'part/import', payload: { onDuplicate, rows } }),
  },
  service: {
    title: 'Import history',
    headline: 'Bring your logbook',
    templateName: 'pitcart-service-history.csv',
    fields: SERVICE_FIELDS,
    canUpdate: false,
    existingReason: 'Already in this history',
    describeOutcome: ({ vehicle }) =>
      `Each row becomes a service entry for ${getVehicleName(vehicle)}. Stock does not change.`,
    formatRowCount: (count) => formatCount(count, 'entry', 'entries'),
    getRowName: (values) => values.title,
    describeRow: (values, { currency, vehicle }) =>
      joinDetails(
        formatFullDate(values.date),
        formatMileage(values.mileage, vehicle.mileageUnit),
        SERVICE_TYPE_LABELS[values.type],
        values.laborCost && formatMoney(values.laborCost, currency),
      ),
    buildPreview: (table, choices, { entries, vehicle }) =>
      buildServicePreview(table, {
        ...choices,
        entries,
        mileageUnit: vehicle.mileageUnit,
        currentYear: new Date().getFullYear(),
      }),
    buildMutation: (rows, _onDuplicate, { vehicle }) => ({
      type: 'serviceEntry/import',
      payload: { vehicleId: vehicle.id, rows },
    }),
  },
};
