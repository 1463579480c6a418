import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { v5 as createUuidV5 } from 'uuid';

import { MAX_MILEAGE } from './limits.js';

export function isRepeatingTask(task) {
  return task.repeatMonths !== null || task.repeatMileage !== null;
}

/** Deterministic, so two clients that complete the same task offline name the same successor. */
export function getSuccessorId(taskId) {
  return createUuidV5('successor', taskId);
}

/** Reopening deletes the successor, so it is refused once that is done. */
export function hasCompletedSuccessor(task, tasks) {
  const successorId = getSuccessorId(task.id);
  return tasks.some(({ id, completedAt }) => id === successorId && completedAt);
}

/** The successor's due values, counted from a completion. The day is clamped to the month's end. */
export function calculateNextDue({ repeatMonths, repeatMileage }, { date, mileage }) {
  return {
    dueDate:
      repeatMonths === null
        ? null
        : formatISO(addMonths(parseISO(date), repeatMonths), { representation: 'date' }),
    dueMileage:
      repeatMileage === null || mileage === null
        ? null
        : Math.min(mileage + repeatMileage, MAX_MILEAGE),
  };
}
