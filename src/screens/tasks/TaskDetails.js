import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../../components/cards/Card.js';
import { StatusRow } from '../../components/cards/StatusRow.js';
import { ValueRow } from '../../components/cards/ValueRow.js';
import { Section } from '../../components/ui/Section.js';
import { VehicleRow } from '../../components/vehicles/VehicleRow.js';
import {
  formatDay,
  formatMileage,
  formatQuantity,
  getMemberName,
  joinDetails,
} from '../../domain/format.js';
import { PRIORITY_LABELS } from '../../domain/labels.js';
import { describeRepeat } from '../../domain/tasks/due.js';
import { useRecord } from '../../hooks/useRecord.js';
import { AddMissingButton } from './AddMissingButton.js';
import { ShortageBadge } from './ShortageBadge.js';

export function TaskSchedule({ task }) {
  const vehicle = useRecord('vehicles', task.vehicleId);
  const assignee = useRecord('members', task.assigneeId);
  const completer = useRecord('members', task.completedBy);
  const repeatText = describeRepeat(task, vehicle);

  return (
    <RowGroup>
      {vehicle && <VehicleRow vehicle={vehicle} />}
      {task.completedAt && (
        <ValueRow
          name="Done"
          value={joinDetails(formatDay(task.completedAt), getMemberName(completer))}
        />
      )}
      {task.dueDate && <ValueRow name="Due date" value={formatDay(task.dueDate)} />}
      {vehicle && task.dueMileage !== null && (
        <ValueRow name="Due at" value={formatMileage(task.dueMileage, vehicle.mileageUnit)} />
      )}
      {repeatText && <ValueRow name="Repeats" value={repeatText} />}
      <ValueRow name="Assigned to" value={assignee?.displayName ?? 'Anyone'} />
      <ValueRow name="Priority" value={PRIORITY_LABELS[task.priority]} />
    </RowGroup>
  );
}

function TaskPartRow({ partId, quantity, plannedTask }) {
  const navigation = useNavigation();
  const part = useRecord('parts', partId);
  const allocation = plannedTask?.allocations.find((candidate) => candidate.part.id === partId);
  const isOnShoppingList = allocation?.purchaseQuantity === '0' && allocation.shortage !== '0';

  return (
    <StatusRow
      title={`${part.name} × ${formatQuantity(quantity)}`}
      subtitle={joinDetails(
        `${formatQuantity(part.qtyOnHand)} on hand`,
        isOnShoppingList ? 'On the shopping list' : part.location,
      )}
      status={allocation && <ShortageBadge shortage={allocation.shortage} />}
      onPress={() => navigation.navigate('Part', { partId })}
    />
  );
}

export function TaskParts({ task, plannedTask }) {
  if (task.parts.length === 0) return null;
  return (
    <Section
      title="Parts"
      trailing={plannedTask && <AddMissingButton plannedTasks={[plannedTask]} />}
    >
      <RowGroup>
        {task.parts.map((taskPart) => (
          <TaskPartRow key={taskPart.partId} {...taskPart} plannedTask={plannedTask} />
        ))}
      </RowGroup>
    </Section>
  );
}
