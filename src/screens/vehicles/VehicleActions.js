import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Section } from '../../components/ui/Section.js';
import { formatCount, getVehicleName } from '../../domain/format.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useToast } from '../../hooks/useToast.js';

function useDeletionMessage(vehicleId) {
  const entryCount = useRecordsBy('serviceEntries', 'vehicleId', vehicleId).length;
  const photoCount = useRecordsBy('photos', 'vehicleId', vehicleId).length;
  const taskCount = useRecordsBy('tasks', 'vehicleId', vehicleId).length;
  const runCount = useRecordsBy('checklistRuns', 'vehicleId', vehicleId).length;
  return (
    `Its ${formatCount(entryCount, 'service entry', 'service entries')}, ` +
    `${formatCount(photoCount, 'photo')}, ${formatCount(taskCount, 'task')} and ` +
    `${formatCount(runCount, 'checklist run')} go with it, for the whole team. ` +
    'To keep its history, archive it instead.'
  );
}

export function VehicleActions({ vehicle }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const submit = useQuickSubmit();
  const showToast = useToast();
  const deleteRecord = useConfirmedDelete();
  const deletionMessage = useDeletionMessage(vehicle.id);
  const name = getVehicleName(vehicle);

  async function setArchived(archived) {
    if (await submit('vehicle/update', buildUpdatePayload(vehicle, { archived }))) {
      showToast({ message: archived ? `${name} is archived` : `${name} is back in the garage` });
    }
  }

  function deleteVehicle() {
    deleteRecord({
      type: 'vehicle/delete',
      id: vehicle.id,
      title: `Delete ${name}?`,
      message: deletionMessage,
    });
  }

  return (
    <Section title="This vehicle">
      <RowGroup>
        <ActionRow
          label="Export history"
          description="For a buyer, or your own records"
          icon={faArrowUpFromBracket}
          onPress={() => navigation.navigate('Export', { vehicleId: vehicle.id })}
        />
        {canEdit && vehicle.archived && (
          <ActionRow
            label="Restore"
            description="Put it back in the garage"
            icon={faRotateLeft}
            onPress={() => setArchived(false)}
          />
        )}
        {canEdit && !vehicle.archived && (
          <ActionRow
            label="Archive"
            description="Hide it and keep its history"
            icon={faBoxArchive}
            onPress={() => setArchived(true)}
          />
        )}
        {canEdit && (
          <ActionRow
            label="Delete vehicle"
            icon={faTrashCan}
            isDestructive
            onPress={deleteVehicle}
          />
        )}
      </RowGroup>
    </Section>
  );
}
