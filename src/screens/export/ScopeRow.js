import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';

import { ListRow } from '../../components/cards/ListRow.js';
import { Icon } from '../../components/ui/Icon.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { buildVehicleOption } from '../../components/vehicles/buildVehicleOption.js';
import { formatCount, joinDetails } from '../../domain/format.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useVehicles } from '../../hooks/useVehicles.js';

function buildArchivedOption(vehicle) {
  const option = buildVehicleOption(vehicle);
  return { ...option, description: joinDetails(option.description, 'Archived') };
}

function buildGarageOption(activeCount, archivedCount) {
  return {
    value: null,
    label: 'Whole garage',
    description: joinDetails(
      formatCount(activeCount, 'vehicle'),
      archivedCount > 0 && `${archivedCount} archived`,
    ),
    leading: <IconTile icon={faWarehouse} />,
  };
}

/** Chooses one vehicle, or the whole garage as a null `vehicleId`. */
export function ScopeRow({ vehicleId, onChange }) {
  const { activeVehicles, archivedVehicles } = useVehicles();
  const { chooseOption } = useSheets();
  const options = [
    buildGarageOption(activeVehicles.length, archivedVehicles.length),
    ...activeVehicles.map(buildVehicleOption),
    ...archivedVehicles.map(buildArchivedOption),
  ];
  const { label, description, leading } = options.find(({ value }) => value === vehicleId);

  async function chooseScope() {
    const value = await chooseOption({
      title: 'What to export',
      options,
      selectedValue: vehicleId,
    });
    if (value !== undefined) onChange(value);
  }

  return (
    <ListRow
      label={`What to export: ${label}`}
      title={label}
      subtitle={description}
      maxLines={2}
      leading={leading}
      trailing={<Icon icon={faChevronDown} size={14} color="textMuted" />}
      onPress={chooseScope}
    />
  );
}
