import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useNavigation } from '@react-navigation/native';

import { Header } from '../../components/layout/Header.js';
import { SearchInput } from '../../components/layout/HeaderInput.js';
import { Chip, ChipRow } from '../../components/ui/Chip.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useChooseVehicle } from '../../components/vehicles/useChooseVehicle.js';
import { formatInteger, getVehicleName } from '../../domain/format.js';
import { listOptions } from '../../domain/labels.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useVehicles } from '../../hooks/useVehicles.js';

export const STOCK_FILTER_LABELS = { all: 'All', inStock: 'In stock', needed: 'Needed' };
const GROUPING_LABELS = { category: 'By category', location: 'By location' };
const ALL_VEHICLES = { value: null, label: 'All vehicles', icon: faWarehouse };

function VehicleChip({ vehicle, onChange }) {
  const chooseVehicle = useChooseVehicle();
  const { activeVehicles } = useVehicles();
  if (activeVehicles.length === 0 && !vehicle) return null;

  async function changeVehicle() {
    const vehicleId = await chooseVehicle({
      title: 'Parts for',
      selectedId: vehicle?.id ?? null,
      extraOptions: [ALL_VEHICLES],
    });
    if (vehicleId !== undefined) onChange({ vehicleId });
  }

  const label = vehicle ? getVehicleName(vehicle) : 'Vehicle';
  return <Chip label={label} hasMenu isSelected={Boolean(vehicle)} onPress={changeVehicle} />;
}

function GroupingChip({ groupBy, onChange }) {
  const { chooseOption } = useSheets();

  async function changeGrouping() {
    const field = await chooseOption({
      title: 'Group parts',
      options: listOptions(GROUPING_LABELS),
      selectedValue: groupBy,
    });
    if (field) onChange({ groupBy: field });
  }

  return <Chip label={GROUPING_LABELS[groupBy]} hasMenu onPress={changeGrouping} />;
}

export function PartsHeader({ filters, neededCount, onChange }) {
  const { navigate } = useNavigation();
  const { canEdit } = useGarage();
  const actions = canEdit && (
    <>
      <IconButton
        icon={faFileImport}
        label="Import parts"
        onPress={() => navigate('Import', { kind: 'parts' })}
      />
      <IconButton icon={faPlus} label="Add part" onPress={() => navigate('PartForm', {})} />
    </>
  );

  return (
    <Header title="Parts" actions={actions}>
      <SearchInput
        placeholder="Name, part number, location"
        value={filters.query}
        onChangeText={(query) => onChange({ query })}
      />
      <ChipRow>
        {listOptions(STOCK_FILTER_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={
              value === 'needed' && neededCount > 0
                ? `${label} ${formatInteger(neededCount)}`
                : label
            }
            isSelected={value === filters.stock}
            onPress={() => onChange({ stock: value })}
          />
        ))}
        <VehicleChip vehicle={filters.vehicle} onChange={onChange} />
        <GroupingChip groupBy={filters.groupBy} onChange={onChange} />
      </ChipRow>
    </Header>
  );
}
