import * as v from 'valibot';

import { formatInteger } from '../format.js';
import { taskSchema } from '../validation/index.js';

function formatOptionalInteger(value) {
  return typeof value === 'number' ? formatInteger(value) : '';
}

/** The form hides the mileage fields without a vehicle, so their text must not block the save. */
export const taskFormSchema = v.pipe(
  v.any(),
  v.transform((values) =>
    values.vehicleId ? values : { ...values, dueMileage: '', repeatMileage: '' },
  ),
  taskSchema,
);

/** `task` may be partial, for a new one. */
export function buildTaskFormValues(task) {
  return {
    title: task.title ?? '',
    vehicleId: task.vehicleId ?? null,
    assigneeId: task.assigneeId ?? null,
    priority: task.priority ?? 'normal',
    dueDate: task.dueDate ?? null,
    dueMileage: formatOptionalInteger(task.dueMileage),
    repeatMonths: formatOptionalInteger(task.repeatMonths),
    repeatMileage: formatOptionalInteger(task.repeatMileage),
    parts: task.parts ?? [],
    notes: task.notes ?? '',
  };
}
