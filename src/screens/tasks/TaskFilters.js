import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';

import { Chip, ChipRow } from '../../components/ui/Chip.js';
import { useChooseVehicle } from '../../components/vehicles/useChooseVehicle.js';
import { getVehicleName } from '../../domain/format.js';

export const SCOPE_LABELS = { all: 'All', mine: 'Mine', done: 'Done' };

const ANY_VEHICLE = { value: null, label: 'All vehicles', icon: faWarehouse };

export function TaskFilters({ scope, vehicle, onChange }) {
  const chooseVehicle = useChooseVehicle();

  async function filterByVehicle() {
    const vehicleId = await chooseVehicle({
      selectedId: vehicle?.id ?? null,
      extraOptions: [ANY_VEHICLE],
    });
    if (vehicleId !== undefined) onChange({ vehicleId });
  }

  return (
    <ChipRow>
      {Object.entries(SCOPE_LABELS).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === scope}
          onPress={() => onChange({ scope: value })}
        />
      ))}
      <Chip
        label={vehicle ? getVehicleName(vehicle) : 'Vehicle'}
        hasMenu
        isSelected={Boolean(vehicle)}
        onPress={filterByVehicle}
      />
    </ChipRow>
  );
}
