import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Button } from '../../components/ui/Button.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { useChooseVehicle } from '../../components/vehicles/useChooseVehicle.js';
import { formatInteger } from '../../domain/format.js';
import { sortMovementsNewestFirst } from '../../domain/inventory/stockHistory.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { PlannedTasks } from '../tasks/PlannedTasks.js';
import { MovementRow } from './MovementRow.js';
import { PartDetails } from './PartDetails.js';
import { PartHeader } from './PartHeader.js';
import { RecountSheet } from './RecountSheet.js';

const RECENT_MOVEMENT_COUNT = 5;

function StockActions({ part }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { activeVehicles } = useVehicles();
  const chooseVehicle = useChooseVehicle();
  const isCompact = useIsCompact();

  async function logService() {
    const linkedVehicle = activeVehicles.find((vehicle) => vehicle.id === part.vehicleId);
    const vehicleId = linkedVehicle?.id ?? (await chooseVehicle());
    if (!vehicleId) return;
    navigation.navigate('ServiceForm', {
      vehicleId,
      title: part.name,
      parts: [{ partId: part.id, quantity: '1' }],
    });
  }

  return (
    <EqualColumns>
      {activeVehicles.length > 0 && (
        <Button label="Use on a car" icon={!isCompact && faWrench} onPress={logService} />
      )}
      <Button
        label="Recount"
        variant="secondary"
        onPress={() => openSheet(RecountSheet, { title: 'Recount', part })}
      />
    </EqualColumns>
  );
}

function useHistorySections(partId) {
  const movements = useRecordsBy('stockMovements', 'partId', partId);
  const [isExpanded, setIsExpanded] = useState(false);

  return useMemo(() => {
    const items = sortMovementsNewestFirst(movements).slice(
      0,
      isExpanded ? undefined : RECENT_MOVEMENT_COUNT,
    );
    const trailing = items.length < movements.length && (
      <TextButton
        label={`All ${formatInteger(movements.length)}`}
        onPress={() => setIsExpanded(true)}
      />
    );
    return items.length > 0 ? [{ title: 'Stock history', trailing, items }] : [];
  }, [movements, isExpanded]);
}

export function PartScreen({ route }) {
  const part = useRecord('parts', route.params.partId);
  const historySections = useHistorySections(route.params.partId);
  const { canEdit } = useGarage();
  if (!part) return <RemovedScreen recordName="part" />;

  return (
    <GarageScreen header={<PartHeader part={part} />}>
      <GroupedList
        header={
          <>
            {canEdit && <StockActions part={part} />}
            <PlannedTasks part={part} />
          </>
        }
        sections={historySections}
        renderRow={(movement) => <MovementRow movement={movement} />}
        footer={<PartDetails part={part} />}
      />
    </GarageScreen>
  );
}
