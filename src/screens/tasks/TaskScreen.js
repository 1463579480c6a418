import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { NotesSection } from '../../components/cards/NotesSection.js';
import { Footer } from '../../components/layout/Footer.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Button } from '../../components/ui/Button.js';
import { Column } from '../../components/ui/Flex.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Text } from '../../components/ui/Text.js';
import { isRepeatingTask } from '../../domain/recurrence.js';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useTaskPlan } from '../../hooks/useTaskPlan.js';
import { TaskBadges } from './TaskBadges.js';
import { TaskParts, TaskSchedule } from './TaskDetails.js';
import { useTaskActions } from './useTaskActions.js';

function CompletionFooter({ task }) {
  const { completeTask, reopenTask } = useTaskActions(task);
  return (
    <Footer>
      {task.completedAt ? (
        <Button label="Reopen" icon={faRotateLeft} variant="secondary" onPress={reopenTask} />
      ) : (
        <Button label="Mark done" icon={faCheck} onPress={completeTask} />
      )}
    </Footer>
  );
}

function TaskActionRows({ task }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const { logAsService } = useTaskActions(task);
  const deleteRecord = useConfirmedDelete();
  const entryId = task.serviceEntryId;
  if (!canEdit && !entryId) return null;

  function deleteTask() {
    const isSeriesEnding = isRepeatingTask(task) && !task.completedAt;
    const message = `“${task.title}” goes for the whole team${isSeriesEnding ? ', and stops repeating' : ''}.`;
    deleteRecord({ type: 'task/delete', id: task.id, title: 'Delete this task?', message });
  }

  return (
    <RowGroup>
      {entryId && (
        <ActionRow
          label="Open its service entry"
          icon={faWrench}
          onPress={() => navigation.navigate('ServiceEntry', { entryId })}
        />
      )}
      {!entryId && task.completedAt && task.vehicleId && (
        <ActionRow label="Log as service" icon={faWrench} onPress={logAsService} />
      )}
      {canEdit && (
        <ActionRow label="Delete task" icon={faTrashCan} isDestructive onPress={deleteTask} />
      )}
    </RowGroup>
  );
}

export function TaskScreen({ navigation, route }) {
  const { taskId } = route.params;
  const { canEdit } = useGarage();
  const task = useRecord('tasks', taskId);
  const plannedTask = useTaskPlan().find(({ id }) => id === taskId);
  if (!task) return <RemovedScreen recordName="task" />;

  const editButton = canEdit && (
    <IconButton
      icon={faPen}
      label="Edit task"
      onPress={() => navigation.navigate('TaskForm', { taskId })}
    />
  );

  return (
    <GarageScreen
      header={<Header leading="back" title="Task" actions={editButton} />}
      footer={canEdit && <CompletionFooter task={task} />}
    >
      <ScrollBody>
        <Column gap={2} style={{ paddingHorizontal: 4 }}>
          <Text variant="title" role="heading">
            {task.title}
          </Text>
          <TaskBadges task={task} plannedTask={plannedTask} />
        </Column>
        <TaskSchedule task={task} />
        <TaskParts task={task} plannedTask={plannedTask} />
        <NotesSection notes={task.notes} />
        <TaskActionRows task={task} />
      </ScrollBody>
    </GarageScreen>
  );
}
