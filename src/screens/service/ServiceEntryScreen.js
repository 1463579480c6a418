import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { Card, RowGroup } from '../../components/cards/Card.js';
import { Chevron, ListRow } from '../../components/cards/ListRow.js';
import { NotesSection } from '../../components/cards/NotesSection.js';
import { ValueRow } from '../../components/cards/ValueRow.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { CheckMark } from '../../components/ui/Checkbox.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import {
  formatFullDate,
  formatMileage,
  formatMoney,
  getMemberName,
  getVehicleName,
  joinDetails,
} from '../../domain/format.js';
import { SERVICE_TYPE_LABELS } from '../../domain/labels.js';
import { getEntryCost, getPartsCost } from '../../domain/service/costs.js';
import { describeDeletion } from '../../domain/service/descriptions.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { EntryPhotos } from '../photos/EntryPhotos.js';
import { EntryParts } from './EntryParts.js';
import { ServiceTypeTile } from './ServiceTypeTile.js';

function EntrySummary({ entry, vehicle }) {
  const author = useRecord('members', entry.createdBy);
  return (
    <RowGroup>
      <ListRow
        leading={<ServiceTypeTile type={entry.type} />}
        title={entry.title}
        subtitle={joinDetails(
          SERVICE_TYPE_LABELS[entry.type],
          getVehicleName(vehicle),
          `by ${getMemberName(author)}`,
        )}
      >
        <BadgeRow>
          <PendingBadge id={entry.id} />
          {entry.isExcludedFromMileage && <Badge label="Earlier odometer" />}
        </BadgeRow>
      </ListRow>
      <ValueRow name="Date" value={formatFullDate(entry.date)} />
      <ValueRow name="Mileage" value={formatMileage(entry.mileage, vehicle.mileageUnit)} />
    </RowGroup>
  );
}

function EntryCosts({ entry, serviceParts }) {
  const { currency } = useGarage().garage;
  const total = getEntryCost(entry, serviceParts);
  if (total === '0') return null;

  const costs = { Parts: getPartsCost(serviceParts), Labor: entry.laborCost ?? '0', Total: total };
  return (
    <Card>
      <Row justify="space-between" gap={12} shouldWrap>
        {Object.entries(costs).map(([label, cost]) => (
          <Column key={label} accessible>
            <Text variant="label">{label}</Text>
            <Text variant="figure">{formatMoney(cost, currency)}</Text>
          </Column>
        ))}
      </Row>
    </Card>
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

  const editButton = canEdit && (
    <IconButton
      icon={faPen}
      label="Edit entry"
      onPress={() => navigation.navigate('ServiceForm', { entryId })}
    />
  );

  return (
    <GarageScreen header={<Header leading="back" title="Service entry" actions={editButton} />}>
      <ScrollBody>
        <EntrySummary entry={entry} vehicle={vehicle} />
        <EntryCosts entry={entry} serviceParts={serviceParts} />
        <EntryParts entry={entry} serviceParts={serviceParts} mileageUnit={vehicle.mileageUnit} />
        <NotesSection notes={entry.notes} />
        <EntryPhotos entry={entry} />
        <CompletedTasks entry={entry} />
        {canEdit && <EntryActions entry={entry} serviceParts={serviceParts} />}
      </ScrollBody>
    </GarageScreen>
  );
}
