import { ChipRow, OptionChips } from '../../components/ui/Chip.js';
import { VehicleFilterChip } from '../../components/vehicles/VehicleFilterChip.js';
import { listOptions } from '../../domain/labels.js';

const SCOPE_LABELS = { all: 'All', mine: 'Mine', done: 'Done' };

export function TaskFilters({ scope, vehicle, onChange }) {
  return (
    <ChipRow>
      <OptionChips
        options={listOptions(SCOPE_LABELS)}
        selectedValue={scope}
        onSelect={(value) => onChange({ scope: value })}
      />
      <VehicleFilterChip
        title="Tasks for"
        vehicle={vehicle}
        onChange={(vehicleId) => onChange({ vehicleId })}
      />
    </ChipRow>
  );
}
