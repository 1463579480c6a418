import { compareStrings } from '../../domain/compareStrings.js';
import { getVehicleName, toCalendarDate } from '../../domain/format.js';
import { buildPartIndex } from '../../domain/inventory/partIndex.js';
import { getShortage, isPartNeeded } from '../../domain/stock.js';
import { SHOPPING_STATUSES } from '../../domain/validation/index.js';

const LATEST_DATE = '9999-12-31';

function toLocalDate(timestamp) {
  return timestamp && toCalendarDate(new Date(timestamp));
}

export function buildInventory(parts, { hasCosts }) {
  return buildPartIndex(parts).map(({ part }) => ({
    name: part.name,
    partNumber: part.partNumber,
    brand: part.brand,
    category: part.category,
    location: part.location,
    qtyOnHand: part.qtyOnHand,
    minQty: part.minQty,
    shortage: isPartNeeded(part) ? getShortage(part) : null,
    unitCost: hasCosts ? part.unitCost : null,
  }));
}

/** Open tasks by due date, then completed tasks, latest first. */
function compareTasks(left, right) {
  return (
    compareStrings(right.completedDate ?? LATEST_DATE, left.completedDate ?? LATEST_DATE) ||
    compareStrings(left.dueDate ?? LATEST_DATE, right.dueDate ?? LATEST_DATE) ||
    left.title.localeCompare(right.title)
  );
}

export function buildTasks(tasks, { hasNotes, getVehicle, getMemberName }) {
  return tasks
    .map((task) => {
      const vehicle = getVehicle(task.vehicleId);
      return {
        title: task.title,
        vehicleName: vehicle ? getVehicleName(vehicle) : null,
        mileageUnit: vehicle?.mileageUnit ?? null,
        priority: task.priority,
        assigneeName: getMemberName(task.assigneeId),
        dueDate: task.dueDate,
        dueMileage: task.dueMileage,
        repeatMonths: task.repeatMonths,
        repeatMileage: task.repeatMileage,
        completedDate: toLocalDate(task.completedAt),
        notes: hasNotes ? task.notes : null,
      };
    })
    .sort(compareTasks);
}

export function buildShopping(items, { hasNotes, getPart, getMemberName }) {
  return items
    .map((item) => ({
      name: item.name,
      partNumber: getPart(item.partId)?.partNumber ?? null,
      quantity: item.qty,
      status: item.status,
      assigneeName: getMemberName(item.assigneeId),
      notes: hasNotes ? item.notes : null,
    }))
    .sort(
      (left, right) =>
        SHOPPING_STATUSES.indexOf(left.status) - SHOPPING_STATUSES.indexOf(right.status) ||
        left.name.localeCompare(right.name),
    );
}

export function buildChecklists(runs, { getVehicle, getMemberName }) {
  return [...runs]
    .sort((left, right) => compareStrings(right.startedAt, left.startedAt))
    .map((run) => ({
      name: run.name,
      vehicleName: getVehicleName(getVehicle(run.vehicleId)),
      startedDate: toLocalDate(run.startedAt),
      completedDate: toLocalDate(run.completedAt),
      steps: run.items.map((item) => ({
        text: item.text,
        isDone: item.done,
        doneByName: getMemberName(item.doneBy),
        doneDate: toLocalDate(item.doneAt),
      })),
    }));
}
