import { SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import {
  defineColumn,
  defineCostColumn,
  NOTES_COLUMN,
  UNIT_COLUMN,
  VEHICLE_COLUMN,
} from './columns.js';

/** Returns a function that concatenates the rows of each vehicle, labeled with that vehicle. */
function mergeVehicleRows(listChapterRows) {
  return (report) =>
    report.vehicles.flatMap((chapter) =>
      listChapterRows(chapter).map((row) => ({
        ...row,
        vehicleName: chapter.name,
        mileageUnit: chapter.vehicle.mileageUnit,
      })),
    );
}

export const VEHICLE_SHEETS = [
  {
    name: 'Vehicle',
    columns: [
      VEHICLE_COLUMN,
      defineColumn('Year', 'year', 'number'),
      defineColumn('Make', 'make'),
      defineColumn('Model', 'model'),
      defineColumn('Trim', 'trim'),
      defineColumn('Mileage', 'mileage', 'mileage'),
      UNIT_COLUMN,
      defineColumn('VIN', 'vin', 'code', 26),
      defineColumn('Chassis number', 'chassisNumber', 'code'),
      defineColumn('Class', 'class'),
      defineColumn('Race number', 'raceNumber', 'code', 8),
      defineColumn('Status', 'status', 'text', 10),
      NOTES_COLUMN,
    ],
    listRows: mergeVehicleRows(({ vehicle }) => [
      { ...vehicle, status: vehicle.archived ? 'Archived' : 'Active' },
    ]),
  },
  {
    name: 'Service',
    section: 'service',
    columns: [
      VEHICLE_COLUMN,
      defineColumn('Date', 'date', 'date'),
      defineColumn('Mileage', 'mileage', 'mileage'),
      UNIT_COLUMN,
      defineColumn('Type', 'type', 'text', 13),
      defineColumn('Title', 'title', 'text', 38),
      defineCostColumn('Labor cost', 'laborCost'),
      defineCostColumn('Parts cost', 'partsCost'),
      defineCostColumn('Total', 'totalCost'),
      NOTES_COLUMN,
    ],
    listRows: mergeVehicleRows(({ service }) =>
      service.map((entry) => ({ ...entry, type: SERVICE_TYPE_LABELS[entry.type] })),
    ),
  },
  {
    name: 'Parts',
    section: 'service',
    columns: [
      VEHICLE_COLUMN,
      defineColumn('Date', 'date', 'date'),
      defineColumn('Mileage', 'mileage', 'mileage'),
      UNIT_COLUMN,
      defineColumn('Service', 'entryTitle', 'text', 32),
      defineColumn('Part', 'name', 'text', 32),
      defineColumn('Part number', 'partNumber', 'code'),
      defineColumn('Brand', 'brand'),
      defineColumn('Position', 'position', 'text', 14),
      defineColumn('Quantity', 'quantity', 'number'),
      defineCostColumn('Cost each', 'unitCost'),
      defineCostColumn('Total', 'totalCost'),
      NOTES_COLUMN,
    ],
    listRows: mergeVehicleRows(({ service }) =>
      service.flatMap(({ title, parts }) => parts.map((part) => ({ ...part, entryTitle: title }))),
    ),
  },
  {
    name: 'Specs',
    section: 'specs',
    columns: [
      VEHICLE_COLUMN,
      defineColumn('Spec', 'name', 'text', 28),
      defineColumn('Value', 'value', 'text', 48),
    ],
    listRows: mergeVehicleRows(({ specs }) => specs),
  },
  {
    name: 'Installed',
    section: 'installed',
    columns: [
      VEHICLE_COLUMN,
      defineColumn('Part', 'name', 'text', 32),
      defineColumn('Part number', 'partNumber', 'code'),
      defineColumn('Position', 'position', 'text', 14),
      defineColumn('Quantity', 'quantity', 'number'),
      defineColumn('Fitted', 'date', 'date'),
      defineColumn('Fitted at', 'mileage', 'mileage'),
      defineColumn('Used', 'usedMileage', 'mileage'),
      defineColumn('Expected life', 'lifeMileage', 'mileage'),
      UNIT_COLUMN,
    ],
    listRows: mergeVehicleRows(({ installed }) =>
      installed.map((part) => ({ ...part, ...part.wear })),
    ),
  },
];
