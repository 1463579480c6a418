import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { FloatingButton } from '../../components/ui/FloatingButton.js';
import { VehicleHeader } from '../../components/vehicles/VehicleHeader.js';
import { groupRuns } from '../../domain/checklists/runs.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { RunRow } from './RunRow.js';
import { useStartChecklist } from './useStartChecklist.js';

export function VehicleChecklistsTab({ vehicle }) {
  const { canEdit } = useGarage();
  const startChecklist = useStartChecklist();
  const { openRuns, completedRuns } = groupRuns(
    useRecordsBy('checklistRuns', 'vehicleId', vehicle.id),
  );
  const sections = [
    { title: 'In progress', items: openRuns },
    { title: 'Past runs', items: completedRuns },
  ].filter(({ items }) => items.length > 0);
  const buttonProps = {
    label: 'Start run',
    icon: faPlay,
    onPress: () => startChecklist({ vehicleId: vehicle.id }),
  };

  return (
    <GarageScreen header={<VehicleHeader vehicle={vehicle} />}>
      {sections.length > 0 ? (
        <>
          <GroupedList
            sections={sections}
            renderRow={(run) => <RunRow run={run} isVehicleHidden />}
          />
          {canEdit && <FloatingButton {...buttonProps} />}
        </>
      ) : (
        <EmptyState
          icon={faClipboardCheck}
          tone="info"
          title="No runs yet"
          message="Each run of a checklist is kept here, with who ticked what and when."
        >
          {canEdit && <Button {...buttonProps} />}
        </EmptyState>
      )}
    </GarageScreen>
  );
}
