import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faOilCan } from '@fortawesome/free-solid-svg-icons/faOilCan';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { ChipRow, OptionChips } from '../../components/ui/Chip.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { VehicleHeader } from '../../components/vehicles/VehicleHeader.js';
import { listInstalledParts, selectInstalledView } from '../../domain/service/installedParts.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { InstalledPartRow } from './InstalledPartRow.js';

const VIEWS = {
  installed: {
    label: 'On the car',
    emptyState: {
      icon: faGears,
      title: 'No parts fitted',
      message: 'Parts that are logged with a service show up here, with their wear.',
    },
  },
  consumables: {
    label: 'Consumables',
    emptyState: {
      icon: faOilCan,
      title: 'No consumables',
      message: 'Fitted parts that are marked consumable in the inventory show up here.',
    },
  },
  replaced: {
    label: 'Replaced',
    emptyState: {
      icon: faClockRotateLeft,
      title: 'Nothing replaced',
      message: 'A part moves here when a newer one takes its position, or it comes off the car.',
    },
  },
};

const VIEW_OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value, label }));

function buildSections(items, view) {
  const { wornItems, otherItems } = selectInstalledView(items, view);
  return [
    { key: 'worn', title: 'Watch these', items: wornItems },
    { key: 'other', title: wornItems.length > 0 ? 'Everything else' : null, items: otherItems },
  ].filter((section) => section.items.length > 0);
}

function useInstalledParts(vehicle) {
  const entries = useRecordsBy('serviceEntries', 'vehicleId', vehicle.id);
  const serviceParts = useRecords('serviceParts');
  const parts = useRecords('parts');
  return useMemo(
    () => listInstalledParts({ vehicle, entries, serviceParts, parts }),
    [vehicle, entries, serviceParts, parts],
  );
}

export function InstalledTab({ vehicle }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const [view, setView] = useState('installed');
  const items = useInstalledParts(vehicle);
  const sections = useMemo(() => buildSections(items, view), [items, view]);
  const addPart = () =>
    navigation.navigate('ServiceForm', { vehicleId: vehicle.id, shouldAddPart: true });

  const header = (
    <VehicleHeader
      vehicle={vehicle}
      actions={canEdit && <IconButton icon={faPlus} label="Add installed part" onPress={addPart} />}
    >
      <ChipRow>
        <OptionChips options={VIEW_OPTIONS} selectedValue={view} onSelect={setView} />
      </ChipRow>
    </VehicleHeader>
  );

  return (
    <GarageScreen header={header}>
      {sections.length > 0 ? (
        <GroupedList
          key={view}
          sections={sections}
          renderRow={(item) => <InstalledPartRow item={item} mileageUnit={vehicle.mileageUnit} />}
        />
      ) : (
        <EmptyState {...VIEWS[view].emptyState}>
          {canEdit && view !== 'replaced' && (
            <Button label="Log a part" icon={faPlus} onPress={addPart} />
          )}
        </EmptyState>
      )}
    </GarageScreen>
  );
}
