import { useNavigation } from '@react-navigation/native';
import { safeParse } from 'valibot';

import { QuickAddInput } from '../../components/layout/HeaderInput.js';
import { taskSchema } from '../../domain/validation/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useToast } from '../../hooks/useToast.js';

/** The new task takes `vehicleId` and `assigneeId` from the filters, so that it stays in view. */
export function TaskQuickAdd({ vehicleId, assigneeId }) {
  const navigation = useNavigation();
  const { createId } = useDevice();
  const submit = useQuickSubmit();
  const showToast = useToast();

  async function addTask(text) {
    const { output: title, issues } = safeParse(taskSchema.entries.title, text);
    if (issues) {
      showToast({ message: issues[0].message, tone: 'danger' });
      return false;
    }
    const taskId = createId();
    const isAdded = await submit('task/create', { id: taskId, title, vehicleId, assigneeId });
    if (isAdded) {
      const openForm = () => navigation.navigate('TaskForm', { taskId });
      showToast({ message: 'Task added', actionLabel: 'Add details', onAction: openForm });
    }
    return isAdded;
  }

  return <QuickAddInput placeholder="Add a task" onAdd={addTask} />;
}
