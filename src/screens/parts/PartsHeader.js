import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Header } from '../../components/layout/Header.js';
import { SearchInput } from '../../components/layout/HeaderInput.js';
import { Chip, ChipRow, OptionChips } from '../../components/ui/Chip.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { VehicleFilterChip } from '../../components/vehicles/VehicleFilterChip.js';
import { formatInteger } from '../../domain/format.js';
import { listOptions } from '../../domain/labels.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useSheets } from '../../hooks/useSheets.js';

export const STOCK_FILTER_LABELS = { all: 'All', inStock: 'In stock', needed: 'Needed' };
const GROUPING_LABELS = { category: 'By category', location: 'By location' };

function listStockOptions(neededCount) {
  const suffix = neededCount > 0 ? ` ${formatInteger(neededCount)}` : '';
  return listOptions({ ...STOCK_FILTER_LABELS, needed: STOCK_FILTER_LABELS.needed + suffix });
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

const FilterChips = memo(function FilterChips({ stock, vehicle, groupBy, neededCount, onChange }) {
  return (
    <ChipRow>
      <OptionChips
        options={listStockOptions(neededCount)}
        selectedValue={stock}
        onSelect={(value) => onChange({ stock: value })}
      />
      <VehicleFilterChip
        title="Parts for"
        vehicle={vehicle}
        onChange={(vehicleId) => onChange({ vehicleId })}
      />
      <GroupingChip groupBy={groupBy} onChange={onChange} />
    </ChipRow>
  );
});

export function PartsHeader({ filters: { query, ...chipFilters }, neededCount, onChange }) {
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
        value={query}
        onChangeText={(text) => onChange({ query: text })}
      />
      <FilterChips {...chipFilters} neededCount={neededCount} onChange={onChange} />
    </Header>
  );
}
