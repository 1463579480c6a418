import { getVehicleDescription, getVehicleName } from '../../domain/format.js';
import { VehicleThumbnail } from './VehicleImage.js';

/** A vehicle as an option of a choice sheet. */
export function buildVehicleOption(vehicle) {
  return {
    value: vehicle.id,
    label: getVehicleName(vehicle),
    description: getVehicleDescription(vehicle),
    leading: <VehicleThumbnail vehicle={vehicle} />,
  };
}
