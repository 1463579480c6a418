import { getButton, getControl, openTab, tapButtons, waitForHeading } from '../support/controls.js';
import { buildFirstLoadEntries, closeChangedForm, createOpener } from '../support/openers.js';
import { createRecord, createVehicle } from '../support/records.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';

const TASK = /^Front brakes before the enduro/;
const EXTREME_TASK = new RegExp(`^${EXTREME_NAMES.task.slice(0, 20)}`);

const createTasksOpener = (buttons, heading) => createOpener({ tab: 'Tasks', buttons, heading });

function createViewOpener(viewName, steps) {
  return async (page) => {
    await openTab(page, 'Tasks');
    await getControl(page, 'radio', viewName).click();
    await createOpener(steps)(page);
  };
}

const createChecklistsOpener = (buttons, heading) =>
  createViewOpener('Checklists', { buttons, heading });

function createVehicleChecklistsOpener(vehicleName, heading) {
  return async (page) => {
    await tapButtons(page, 'Switch vehicle', vehicleName);
    await openTab(page, 'Checklists');
    await waitForHeading(page, heading);
  };
}

export const screens = [
  { name: 'Tasks', open: createTasksOpener([], /^Overdue/) },
  { name: 'Tasks', state: 'empty', garage: 'empty', open: createTasksOpener([], 'Nothing to do') },
  {
    name: 'Tasks',
    state: 'no match',
    garage: 'empty',
    open: createViewOpener('Mine', { heading: 'No match' }),
  },
  { name: 'Tasks', state: 'done', open: createViewOpener('Done', { heading: /^Done/ }) },
  {
    name: 'Tasks',
    state: 'extremes',
    garage: 'extremes',
    async open(page) {
      await openTab(page, 'Tasks');
      await getButton(page, EXTREME_TASK).waitFor();
    },
  },
  {
    name: 'Tasks',
    state: 'log as service',
    roles: ['admin'],
    async open(page, { phone }) {
      await createTasksOpener([], /^Overdue/)(page);
      await phone.setAirplaneMode(true);
      await getControl(page, 'checkbox', 'Bleed brakes').click();
      await waitForHeading(page, 'Done. Log it?');
    },
  },
  ...buildFirstLoadEntries('Tasks', 'Tasks'),
  { name: 'Task', open: createTasksOpener([TASK], 'Parts') },
  {
    name: 'Task',
    state: 'extremes',
    garage: 'extremes',
    open: createTasksOpener([EXTREME_TASK], 'Task'),
  },
  {
    name: 'Task',
    state: 'delete',
    roles: ['admin'],
    open: createTasksOpener([TASK, 'Delete task'], 'Delete this task?'),
  },
  {
    name: 'Task',
    state: 'removed',
    garage: 'empty',
    async open(page, { garage }) {
      const { id } = await createRecord(garage, 'tasks', { title: 'Bleed brakes' });
      await createTasksOpener([/^Bleed brakes/], 'Task')(page);
      await garage.api.delete(`/tasks/${id}`);
      await waitForHeading(page, 'No longer here');
    },
  },
  { name: 'Task form', roles: ['admin'], open: createTasksOpener([TASK, 'Edit task'], 'When') },
  {
    name: 'Task form',
    state: 'invalid',
    roles: ['admin'],
    async open(page) {
      await tapButtons(page, 'Create', 'Add task', 'Save');
      await page.getByText('Enter what needs doing.').waitFor();
    },
  },
  {
    name: 'Task form',
    state: 'discard',
    roles: ['admin'],
    async open(page) {
      await tapButtons(page, 'Create', 'Add task');
      await closeChangedForm(page, { Title: 'Order decals' });
    },
  },
  {
    name: 'Task form',
    state: 'part picker',
    roles: ['admin'],
    open: createTasksOpener([TASK, 'Edit task', 'Add part'], 'Choose a part'),
  },
  {
    name: 'Task form',
    state: 'date picker',
    roles: ['admin'],
    open: createTasksOpener([TASK, 'Edit task', /^Due date/], 'Due date'),
  },
  { name: 'Checklist templates', open: createChecklistsOpener([], 'In progress') },
  {
    name: 'Checklist templates',
    state: 'empty',
    garage: 'empty',
    open: createChecklistsOpener([], 'Forget nothing'),
  },
  {
    name: 'Checklist template',
    open: createChecklistsOpener([/^Trailer loading/], 'Trailer loading'),
  },
  {
    name: 'Checklist template form',
    roles: ['admin'],
    open: createChecklistsOpener([/^Oil change/, 'Edit checklist'], 'Steps'),
  },
  {
    name: 'Checklist run',
    open: createChecklistsOpener([/^Pre-race tech.*done/], 'Pre-race tech'),
  },
  { name: 'Vehicle checklists', open: createVehicleChecklistsOpener('Blue Streak', 'In progress') },
  {
    name: 'Vehicle checklists',
    state: 'empty',
    garage: 'empty',
    arrange: ({ garage }) => createVehicle(garage),
    open: createVehicleChecklistsOpener('Mazda Miata', 'No runs yet'),
  },
];
