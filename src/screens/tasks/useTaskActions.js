import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../domain/errorMessages.js';
import { getToday } from '../../domain/format.js';
import { hasCompletedSuccessor, isRepeatingTask } from '../../domain/recurrence.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useToast } from '../../hooks/useToast.js';

export function useTaskActions(task) {
  const navigation = useNavigation();
  const submit = useQuickSubmit();
  const showToast = useToast();
  const { confirmAction } = useSheets();
  const tasks = useRecords('tasks');

  function logAsService() {
    const { id, vehicleId, title, parts } = task;
    navigation.navigate('ServiceForm', { vehicleId, title, parts, taskIds: [id] });
  }

  async function reopenTask() {
    if (hasCompletedSuccessor(task, tasks)) {
      showToast({ message: getErrorMessage({ code: 'successor_completed' }), tone: 'warning' });
    } else if (await submit('task/reopen', { id: task.id })) {
      showToast({ message: 'Task reopened' });
    }
  }

  function offerServiceEntry() {
    return confirmAction({
      title: 'Done. Log it?',
      message: `“${task.title}” goes into the service history${task.parts.length > 0 ? ', and its parts come out of stock' : ''}.`,
      confirmLabel: 'Log as service',
      cancelLabel: 'Not now',
    });
  }

  async function completeTask() {
    if (!(await submit('task/complete', { id: task.id, date: getToday() }))) return;
    if (task.vehicleId && (await offerServiceEntry())) {
      logAsService();
      return;
    }
    const message = isRepeatingTask(task) ? 'Done. The next one is scheduled.' : 'Task done';
    showToast({ message, actionLabel: 'Undo', onAction: reopenTask });
  }

  return { completeTask, reopenTask, logAsService };
}
