import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';

import { getVehicleName } from '../../domain/format.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { Chip } from '../ui/Chip.js';
import { useChooseVehicle } from './useChooseVehicle.js';

const ALL_VEHICLES = { value: null, label: 'All vehicles', icon: faWarehouse };

/** Filters a list by `vehicle`. `onChange` gets the chosen id, or null for all vehicles. */
export function VehicleFilterChip({ title, vehicle, onChange }) {
  const chooseVehicle = useChooseVehicle();
  const { activeVehicles } = useVehicles();
  if (activeVehicles.length === 0) return null;

  async function changeVehicle() {
    const vehicleId = await chooseVehicle({
      title,
      selectedId: vehicle?.id ?? null,
      extraOptions: [ALL_VEHICLES],
    });
    if (vehicleId !== undefined) onChange(vehicleId);
  }

  const label = vehicle ? getVehicleName(vehicle) : 'Vehicle';
  return <Chip label={label} hasMenu isSelected={Boolean(vehicle)} onPress={changeVehicle} />;
}
