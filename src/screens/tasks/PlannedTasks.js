import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../../components/cards/Card.js';
import { StatusRow } from '../../components/cards/StatusRow.js';
import { Section } from '../../components/ui/Section.js';
import { formatQuantity, getVehicleName, joinDetails } from '../../domain/format.js';
import { useTaskPlan } from '../../hooks/useTaskPlan.js';
import { ShortageBadge } from './ShortageBadge.js';

/** The open tasks that will use `part`. It renders nothing when there is none. */
export function PlannedTasks({ part }) {
  const navigation = useNavigation();
  const uses = useTaskPlan().flatMap(({ task, vehicle, allocations }) => {
    const allocation = allocations.find((candidate) => candidate.part.id === part.id);
    return allocation ? [{ task, vehicle, allocation }] : [];
  });
  if (uses.length === 0) return null;

  return (
    <Section title="Planned">
      <RowGroup>
        {uses.map(({ task, vehicle, allocation }) => (
          <StatusRow
            key={task.id}
            title={task.title}
            subtitle={joinDetails(
              vehicle && getVehicleName(vehicle),
              `Needs ${formatQuantity(allocation.quantity)}`,
            )}
            status={<ShortageBadge shortage={allocation.shortage} />}
            onPress={() => navigation.navigate('Task', { taskId: task.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
