import { getSuccessorId } from '../../../domain/recurrence.js';
import { describeDue } from '../../../domain/tasks/due.js';
import { useRecordsBy } from '../../../hooks/useRecordsBy.js';
import { useTaskPlan } from '../../../hooks/useTaskPlan.js';

/**
 * Returns `{ id, title, dueText }` for the tasks that a new entry of the vehicle can complete: first
 * `requestedIds`, which may be done already ("Log as service"), then the open ones in due order.
 * A requested task's next occurrence is left out, because this entry is the job that scheduled it.
 */
export function useCompletableTasks(vehicleId, requestedIds) {
  const vehicleTasks = useRecordsBy('tasks', 'vehicleId', vehicleId);
  const excludedIds = [...requestedIds, ...requestedIds.map((id) => getSuccessorId(id))];
  const requestedTasks = vehicleTasks.filter(({ id }) => requestedIds.includes(id));
  const openTasks = useTaskPlan().filter(
    ({ id, task }) => task.vehicleId === vehicleId && !excludedIds.includes(id),
  );

  return [
    ...requestedTasks.map(({ id, title }) => ({ id, title, dueText: null })),
    ...openTasks.map((planned) => ({
      id: planned.id,
      title: planned.task.title,
      dueText: describeDue(planned),
    })),
  ];
}
