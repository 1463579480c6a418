import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Chevron, ListRow } from '../../components/cards/ListRow.js';
import { NotesSection } from '../../components/cards/NotesSection.js';
import { ValueRow } from '../../components/cards/ValueRow.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { CheckMark } from '../../components/ui/Checkbox.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { formatMoney, getNumberedVehicleName } from '../../domain/format.js';
import { getPartsCost } from '../../domain/service/costs.js';
import { describeDeletion } from '../../domain/service/descriptions.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { EntryPhotos } from '../photos/EntryPhotos.js';
import { EntryHero } from './EntryHero.js';
import { EntryParts } from './EntryParts.js';

function CostBreakdown({ entry, serviceParts }) {
  const { currency } = useGarage().garage;
  if (entry.laborCost === null) return null;

  return (
    <Section title="Cost">
      <RowGroup>
        <ValueRow name="Parts" value={formatMoney(getPartsCost(serviceParts), currency)} />
        <ValueRow name="Labor" value={formatMoney(entry.laborCost, currency)} />
      </RowGroup>
    </Section>
  );
}

function CompletedTasks({ entry }) {
  const navigation = useNavigation();
  const tasks = useRecordsBy('tasks', 'serviceEntryId', entry.id);
  if (tasks.length === 0) return null;

  return (
    <Section title="Tasks completed">
      <RowGroup>
        {tasks.map((task) => (
          <ListRow
            key={task.id}
            title={task.title}
            leading={<CheckMark isChecked />}
            trailing={<Chevron />}
            onPress={() => navigation.navigate('Task', { taskId: task.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function EntryActions({ entry, serviceParts }) {
  const navigation = useNavigation();
  const deleteRecord = useConfirmedDelete();
  const photos = useRecordsBy('photos', 'serviceEntryId', entry.id);

  const repeatEntry = () =>
    navigation.navigate('ServiceForm', { vehicleId: entry.vehicleId, copiedEntryId: entry.id });
  const deleteEntry = () =>
    deleteRecord({
      type: 'serviceEntry/delete',
      id: entry.id,
      title: 'Delete this entry?',
      message: describeDeletion(serviceParts, photos.length),
    });

  return (
    <Section title="This entry">
      <RowGroup>
        <ActionRow
          label="Log again"
          description="A new entry with the same parts"
          icon={faRepeat}
          onPress={repeatEntry}
        />
        <ActionRow label="Delete entry" icon={faTrashCan} isDestructive onPress={deleteEntry} />
      </RowGroup>
    </Section>
  );
}

export function ServiceEntryScreen({ navigation, route }) {
  const { entryId } = route.params;
  const { canEdit } = useGarage();
  const entry = useRecord('serviceEntries', entryId);
  const vehicle = useRecord('vehicles', entry?.vehicleId);
  const serviceParts = useRecordsBy('serviceParts', 'serviceEntryId', entryId);
  if (!entry) return <RemovedScreen recordName="service entry" />;

  const vehicleName = (
    <Text variant="bodyStrong" color="onHeader" numberOfLines={1}>
      {getNumberedVehicleName(vehicle)}
    </Text>
  );
  const editButton = canEdit && (
    <IconButton
      icon={faPen}
      label="Edit entry"
      onPress={() => navigation.navigate('ServiceForm', { entryId })}
    />
  );

  return (
    <GarageScreen
      header={<Header leading="back" titleControl={vehicleName} actions={editButton} />}
    >
      <ScrollBody>
        <EntryHero entry={entry} serviceParts={serviceParts} mileageUnit={vehicle.mileageUnit} />
        <EntryParts entry={entry} serviceParts={serviceParts} mileageUnit={vehicle.mileageUnit} />
        <CostBreakdown entry={entry} serviceParts={serviceParts} />
        <NotesSection notes={entry.notes} />
        <EntryPhotos entry={entry} />
        <CompletedTasks entry={entry} />
        {canEdit && <EntryActions entry={entry} serviceParts={serviceParts} />}
      </ScrollBody>
    </GarageScreen>
  );
}
