import {
  buildPart,
  buildShoppingItem,
  buildTask,
  buildVehicle,
} from '../../../tests/support/builders.js';
import { buildTaskPlan, listMissingItems } from './plan.js';

function planTasks(records) {
  return buildTaskPlan({
    vehicles: [],
    parts: [],
    shoppingItems: [],
    today: '2025-03-01',
    ...records,
  });
}

/** Two tasks that each take one set of pads. The one listed second is due first. */
function planPadTasks({ qtyOnHand, itemFields }) {
  const part = buildPart({ name: 'Front pads', qtyOnHand });
  const parts = [{ partId: part.id, quantity: '1' }];
  return planTasks({
    tasks: [
      buildTask({ title: 'Enduro', dueDate: '2025-05-01', parts }),
      buildTask({ title: 'Sprint', dueDate: '2025-04-01', parts }),
    ],
    parts: [part],
    shoppingItems: itemFields ? [buildShoppingItem({ partId: part.id, ...itemFields })] : [],
  });
}

test('tasks are in due order, then priority order', () => {
  const plan = planTasks({
    tasks: [
      buildTask({ title: 'Undated' }),
      buildTask({ title: 'Undated and high', priority: 'high' }),
      buildTask({ title: 'Next year', dueDate: '2026-03-01' }),
      buildTask({ title: 'Overdue', dueDate: '2025-02-01', priority: 'low' }),
    ],
  });

  expect(plan.map(({ task }) => task.title)).toEqual([
    'Overdue',
    'Next year',
    'Undated and high',
    'Undated',
  ]);
});

test("an archived vehicle's tasks are not planned", () => {
  const vehicle = buildVehicle({ archived: true });

  expect(planTasks({ vehicles: [vehicle], tasks: [buildTask({ vehicleId: vehicle.id })] })).toEqual(
    [],
  );
});

test('one set of pads makes only the earlier task ready', () => {
  expect(planPadTasks({ qtyOnHand: '1' })).toMatchObject([
    { task: { title: 'Sprint' }, shortCount: 0 },
    { task: { title: 'Enduro' }, shortCount: 1 },
  ]);
});

test('a task is never short of more than it takes', () => {
  const [sprint] = planPadTasks({ qtyOnHand: '-2' });

  expect(sprint.allocations).toMatchObject([{ shortage: '1' }]);
});

test('what a later task misses includes what earlier tasks will take first', () => {
  const [, enduro] = planPadTasks({ qtyOnHand: '0.5' });

  expect(listMissingItems([enduro])).toMatchObject([{ name: 'Front pads', qty: '1.5' }]);
});

test.each([
  [{ qty: '1', status: 'ordered' }, ['1']],
  [{ qty: '2', status: 'needed' }, []],
  [{ qty: '2', status: 'bought' }, ['2']],
])('with the shopping item %j, the quantities still missing are %j', (itemFields, expected) => {
  const missingItems = listMissingItems(planPadTasks({ qtyOnHand: '0', itemFields }));

  expect(missingItems.map(({ qty }) => qty)).toEqual(expected);
});
