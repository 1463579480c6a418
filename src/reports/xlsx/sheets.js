import { selectColumns } from './columns.js';
import { GARAGE_SHEETS } from './garageSheets.js';
import { VEHICLE_SHEETS } from './vehicleSheets.js';

/** Returns `{ name, columns, rows }` for the Vehicle sheet and for each chosen section's sheets. */
export function listSheets(report) {
  return [...VEHICLE_SHEETS, ...GARAGE_SHEETS]
    .filter(({ section }) => !section || report.sections.includes(section))
    .map(({ name, columns, listRows }) => ({
      name,
      columns: selectColumns(columns, report),
      rows: listRows(report),
    }));
}
