import { getSuccessorId } from '../../../domain/recurrence.js';
import { useRecordsBy } from '../../../hooks/useRecordsBy.js';
import { useTaskPlan } from '../../../hooks/useTaskPlan.js';

/**
 * Returns the tasks that a new entry of the vehicle can complete: first `requestedIds`, which may be
 * done already ("Log as service"), then the open ones in due order. The next occurrence of a
 * requested task is left out, because this entry is the job that scheduled it.
 */
export function useCompletableTasks(vehicleId, requestedIds) {
  const vehicleTasks = useRecordsBy('tasks', 'vehicleId', vehicleId);
  const excludedIds = [...requestedIds, ...requestedIds.map((id) => getSuccessorId(id))];
  const openTasks = useTaskPlan()
    .map(({ task }) => task)
    .filter((task) => task.vehicleId === vehicleId && !excludedIds.includes(task.id));

  return [...vehicleTasks.filter(({ id }) => requestedIds.includes(id)), ...openTasks];
}
