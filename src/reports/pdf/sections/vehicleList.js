import { formatMileage, getVehicleDescription, joinDetails } from '../../../domain/format.js';
import { TEXT } from '../styles.js';
import { drawRecordTable } from '../table.js';

const COLUMNS = [
  { key: 'vehicle', title: 'Vehicle' },
  { key: 'identifier', title: 'VIN or chassis number', width: 140 },
  { key: 'mileage', title: 'Mileage', width: 90, align: 'right' },
];

export function drawVehicleList(context, { vehicles }) {
  return drawRecordTable(context, COLUMNS, vehicles, ({ name, vehicle }) => [
    {
      vehicle: [
        [name, TEXT.strong],
        [joinDetails(getVehicleDescription(vehicle), vehicle.archived && 'Archived'), TEXT.detail],
      ],
      identifier: [[vehicle.vin ?? vehicle.chassisNumber, TEXT.body]],
      mileage: [[formatMileage(vehicle.mileage, vehicle.mileageUnit), TEXT.strong]],
    },
  ]);
}
