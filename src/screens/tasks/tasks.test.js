import { screen, waitFor } from '@testing-library/react-native';

import {
  buildMember,
  buildPart,
  buildTask,
  buildVehicle,
  USER_ID,
} from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import {
  fillFields,
  openTab,
  pressButtons,
  pressControl,
} from '../../../tests/support/screenControls.js';

async function openTasks(records, options) {
  const app = await renderApp({ records, ...options });
  await openTab('Tasks');
  return app;
}

function buildShortTaskRecords() {
  const part = buildPart({ name: 'Front rotor', qtyOnHand: '1' });
  return { parts: [part], tasks: [buildTask({ parts: [{ partId: part.id, quantity: '4' }] })] };
}

test('one line adds a task', async () => {
  const app = await openTasks();

  await fillFields({ 'Add a task': ' Order decals ' });
  await pressButtons('Add');

  await app.expectServerRecords('tasks', [{ title: 'Order decals' }]);
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('');
});

test('a line that is too long stays in the input', async () => {
  await openTasks();

  await fillFields({ 'Add a task': 'x'.repeat(201) });
  await pressButtons('Add');

  expect(await screen.findByRole('status')).toHaveTextContent(/200 characters/);
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('x'.repeat(201));
});

test('the form saves priority, assignee, due date and repeat', async () => {
  const member = buildMember({ displayName: 'Sam Okafor' });
  const app = await openTasks({}, { members: [member] });

  await pressButtons('Add task');
  await fillFields({ Title: 'Replace harness', 'Repeat every': '24' });
  await pressControl('radio', 'High');
  await pressButtons('Assigned to: Anyone', 'Sam Okafor', 'Due date: None');
  await app.pickDate('2030-12-31');
  await pressButtons('Save');

  await app.expectServerRecords('tasks', [
    { priority: 'high', assigneeId: member.userId, dueDate: '2030-12-31', repeatMonths: 24 },
  ]);
});

test('a Viewer is not offered as an assignee', async () => {
  await openTasks({}, { members: [buildMember({ displayName: 'Sam Okafor', role: 'viewer' })] });

  await pressButtons('Add task', 'Assigned to: Anyone');

  expect(await screen.findByRole('button', { name: 'Dana Reyes' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sam Okafor' })).toBeNull();
});

test('Mine shows only the tasks assigned to the user', async () => {
  await openTasks({
    tasks: [buildTask({ title: 'Own', assigneeId: USER_ID }), buildTask({ title: 'Other' })],
  });

  await pressControl('radio', 'Mine');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Own');
});

test("the vehicle filter shows only that vehicle's tasks", async () => {
  const vehicle = buildVehicle();
  await openTasks({
    vehicles: [vehicle],
    tasks: [buildTask({ title: 'On the car', vehicleId: vehicle.id }), buildTask()],
  });

  await pressButtons('Vehicle', 'Mazda Miata');

  await waitFor(() => expect(screen.getByRole('checkbox')).toHaveAccessibleName('On the car'));
});

test('Undo after completing a repeating task leaves only that task open', async () => {
  const task = buildTask({ repeatMonths: 1 });
  const app = await openTasks({ tasks: [task] });
  await pressControl('checkbox', task.title);
  await waitFor(() => expect(app.listServerRecords('tasks')).toHaveLength(2));

  await pressButtons('Undo');

  await app.expectServerRecords('tasks', [{ id: task.id, completedAt: null }]);
});

test('a task is reopened from the Done list', async () => {
  const app = await openTasks({ tasks: [buildTask({ completedAt: '2025-02-01T10:00:00.000Z' })] });

  await pressControl('radio', 'Done');
  await pressControl('checkbox', 'Bleed brakes');

  await app.expectServerRecords('tasks', [{ completedAt: null }]);
});

test('missing parts go to shopping once', async () => {
  const app = await openTasks(buildShortTaskRecords());

  await pressButtons('Add missing to shopping');

  await app.expectServerRecords('shoppingItems', [{ name: 'Front rotor', qty: '3' }]);
  expect(screen.queryByRole('button', { name: 'Add missing to shopping' })).toBeNull();
});

test("a part's detail lists the tasks that plan to use it", async () => {
  await openTasks(buildShortTaskRecords());

  await pressButtons(/Bleed brakes/, /Front rotor × 4/);

  expect(await screen.findByRole('button', { name: /Bleed brakes/ })).toHaveTextContent(/3 short/);
});

test('a task is deleted from its screen', async () => {
  const app = await openTasks({ tasks: [buildTask()] });

  await pressButtons(/Bleed brakes/, 'Delete task', 'Delete');

  await app.expectServerRecords('tasks', []);
});

test('a Viewer sees tasks without a write control', async () => {
  await openTasks(buildShortTaskRecords(), { role: 'viewer' });

  expect(await screen.findByText('1 part short')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByLabelText(/^(Add|Create)/)).toBeNull();
});
