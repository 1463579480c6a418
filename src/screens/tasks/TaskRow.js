import { useNavigation } from '@react-navigation/native';

import { ListRow, RowWithControls } from '../../components/cards/ListRow.js';
import { MemberAvatar } from '../../components/ui/Avatar.js';
import { Checkbox } from '../../components/ui/Checkbox.js';
import { formatRelativeTime, getVehicleName, joinDetails } from '../../domain/format.js';
import { describeDue, describeRepeat } from '../../domain/tasks/due.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { TaskBadges } from './TaskBadges.js';
import { useTaskActions } from './useTaskActions.js';

function describeSchedule({ task, plannedTask, vehicle }) {
  if (task.completedAt) return `Done ${formatRelativeTime(task.completedAt)}`;
  // A badge already says how far overdue a task is.
  const dueText = plannedTask.due.status === 'overdue' ? null : describeDue(plannedTask);
  return dueText ?? describeRepeat(task, vehicle);
}

/** An open task comes with its `plannedTask`. */
export function TaskRow({ task, plannedTask, isVehicleHidden = false }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const vehicle = useRecord('vehicles', task.vehicleId);
  const { completeTask, reopenTask } = useTaskActions(task);
  const isDone = Boolean(task.completedAt);
  const userId = isDone ? task.completedBy : task.assigneeId;
  const vehicleName = vehicle ? getVehicleName(vehicle) : 'No vehicle';

  return (
    <RowWithControls
      leading={
        canEdit && (
          <Checkbox
            label={task.title}
            isChecked={isDone}
            onPress={isDone ? reopenTask : completeTask}
          />
        )
      }
    >
      <ListRow
        title={task.title}
        titleColor={isDone ? 'textMuted' : 'text'}
        subtitle={joinDetails(
          !isVehicleHidden && vehicleName,
          describeSchedule({ task, plannedTask, vehicle }),
        )}
        trailing={userId && <MemberAvatar userId={userId} />}
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
      >
        <TaskBadges task={task} plannedTask={plannedTask} />
      </ListRow>
    </RowWithControls>
  );
}
