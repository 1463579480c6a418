import { compareStrings } from '../compareStrings.js';
import { addDecimals, compareDecimals, getExcess } from '../decimal.js';
import { isShoppingItemOpen } from '../stock.js';
import { calculateDue, compareDue } from './due.js';

const PRIORITY_RANKS = { high: 0, normal: 1, low: 2 };

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

function addToTotal(totals, key, quantity) {
  totals.set(key, addDecimals(totals.get(key) ?? '0', quantity));
  return totals.get(key);
}

function comparePlannedTasks(left, right) {
  return (
    compareDue(left.due, right.due) ||
    PRIORITY_RANKS[left.task.priority] - PRIORITY_RANKS[right.task.priority] ||
    compareStrings(left.task.createdAt, right.task.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns a function that reserves stock for one task's parts after those of its earlier calls. */
function createStockAllocator(parts, shoppingItems) {
  const partsById = indexById(parts);
  const demands = new Map();
  const openQuantities = new Map();
  for (const item of shoppingItems.filter(isShoppingItemOpen)) {
    addToTotal(openQuantities, item.partId, item.qty);
  }

  function allocatePart({ partId, quantity }) {
    const part = partsById.get(partId);
    const totalShortage = getExcess(addToTotal(demands, partId, quantity), part.qtyOnHand);
    return {
      part,
      quantity,
      shortage: compareDecimals(totalShortage, quantity) < 0 ? totalShortage : quantity,
      purchaseQuantity: getExcess(totalShortage, openQuantities.get(partId) ?? '0'),
    };
  }

  return (task) => task.parts.filter(({ partId }) => partsById.has(partId)).map(allocatePart);
}

/**
 * The open tasks in due order, without those of archived vehicles. Each planned task is { id, task,
 * vehicle, due, allocations, shortCount }. An allocation is { part, quantity, shortage,
 * purchaseQuantity }, where purchaseQuantity is what shopping still lacks for this task to be
 * ready, given that earlier tasks are served first.
 */
export function buildTaskPlan({ tasks, vehicles, parts, shoppingItems, today }) {
  const vehiclesById = indexById(vehicles);
  const allocateStock = createStockAllocator(parts, shoppingItems);

  return tasks
    .filter((task) => !task.completedAt && !vehiclesById.get(task.vehicleId)?.archived)
    .map((task) => {
      const vehicle = vehiclesById.get(task.vehicleId);
      return { id: task.id, task, vehicle, due: calculateDue(task, vehicle, today) };
    })
    .sort(comparePlannedTasks)
    .map((plannedTask) => {
      const allocations = allocateStock(plannedTask.task);
      const shortCount = allocations.filter(({ shortage }) => shortage !== '0').length;
      return { ...plannedTask, allocations, shortCount };
    });
}

/** The shopping items ({ partId, name, qty }) that make `plannedTasks`, in plan order, ready. */
export function listMissingItems(plannedTasks) {
  const itemsByPartId = new Map();
  // purchaseQuantity is cumulative, so a part's last allocation includes its earlier ones.
  for (const { part, purchaseQuantity } of plannedTasks.flatMap(({ allocations }) => allocations)) {
    itemsByPartId.set(part.id, { partId: part.id, name: part.name, qty: purchaseQuantity });
  }
  return [...itemsByPartId.values()].filter(({ qty }) => qty !== '0');
}

/** Most recently completed first. */
export function listCompletedTasks(tasks) {
  return tasks
    .filter((task) => task.completedAt)
    .sort((left, right) => compareStrings(right.completedAt, left.completedAt));
}
