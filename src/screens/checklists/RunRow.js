import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';

import { Chevron, ListRow } from '../../components/cards/ListRow.js';
import { Column } from '../../components/ui/Flex.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { PendingBadgeRow } from '../../components/ui/PendingBadge.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { countDoneSteps } from '../../domain/checklists/runs.js';
import {
  formatCount,
  formatRelativeTime,
  getVehicleName,
  joinDetails,
} from '../../domain/format.js';
import { useRecord } from '../../hooks/useRecord.js';

export function RunRow({ run, isVehicleHidden = false }) {
  const navigation = useNavigation();
  const vehicle = useRecord('vehicles', run.vehicleId);
  const doneCount = countDoneSteps(run);
  const stepCount = run.items.length;
  const status = run.completedAt
    ? joinDetails(`Finished ${formatRelativeTime(run.completedAt)}`, formatCount(stepCount, 'step'))
    : `${doneCount} of ${stepCount} done`;

  return (
    <ListRow
      title={run.name}
      subtitle={joinDetails(vehicle && !isVehicleHidden && getVehicleName(vehicle), status)}
      leading={
        run.completedAt ? (
          <IconTile icon={faCheck} tone="success" />
        ) : (
          <IconTile icon={faPlay} tone="warning" />
        )
      }
      trailing={<Chevron />}
      onPress={() => navigation.navigate('ChecklistRun', { runId: run.id })}
    >
      {!run.completedAt && (
        <Column style={{ paddingVertical: 4 }}>
          <ProgressBar label="Steps done" fraction={doneCount / stepCount} color="link" />
        </Column>
      )}
      <PendingBadgeRow id={run.id} />
    </ListRow>
  );
}
