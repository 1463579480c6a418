import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { CheckMark } from '../../components/ui/Checkbox.js';
import { Section } from '../../components/ui/Section.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useTaskPlan } from '../../hooks/useTaskPlan.js';
import { TaskRow } from './TaskRow.js';

const VISIBLE_TASK_COUNT = 2;

function UpNextAction({ vehicleId, taskCount }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();

  if (taskCount > VISIBLE_TASK_COUNT) {
    const openTasks = () => navigation.popTo('Home', { screen: 'Tasks', params: { vehicleId } });
    return <TextButton label={`All ${taskCount} tasks`} onPress={openTasks} />;
  }
  if (!canEdit) return null;
  return (
    <TextButton
      label="Add task"
      icon={faPlus}
      onPress={() => navigation.navigate('TaskForm', { vehicleId })}
    />
  );
}

/** A vehicle's most urgent tasks. */
export function UpNext({ vehicle }) {
  const plannedTasks = useTaskPlan().filter(({ task }) => task.vehicleId === vehicle.id);

  return (
    <Section
      title="Up next"
      trailing={<UpNextAction vehicleId={vehicle.id} taskCount={plannedTasks.length} />}
    >
      <RowGroup>
        {plannedTasks.slice(0, VISIBLE_TASK_COUNT).map((plannedTask) => (
          <TaskRow
            key={plannedTask.id}
            task={plannedTask.task}
            plannedTask={plannedTask}
            isVehicleHidden
          />
        ))}
        {plannedTasks.length === 0 && (
          <ListRow title="No open tasks" leading={<CheckMark isChecked />} />
        )}
      </RowGroup>
    </Section>
  );
}
