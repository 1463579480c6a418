import {
  createOpener,
  getButton,
  getControl,
  openTab,
  tapButtons,
  waitForHeading,
} from '../support/controls.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';

const ADMIN = ['admin'];
const TASK = /^Front brakes before the enduro/;
const EXTREME_TASK = new RegExp(`^${EXTREME_NAMES.task.slice(0, 20)}`);

const openFromTasks = (buttons, heading) => createOpener({ tab: 'Tasks', buttons, heading });

function openWithControl(role, name, steps) {
  return async (page) => {
    await openTab(page, 'Tasks');
    await getControl(page, role, name).click();
    await createOpener(steps)(page);
  };
}

const openFromChecklists = (buttons, heading) =>
  openWithControl('radio', 'Checklists', { buttons, heading });

function openVehicleChecklists(vehicleName, heading) {
  return async (page) => {
    await tapButtons(page, 'Switch vehicle', vehicleName);
    await openTab(page, 'Checklists');
    await waitForHeading(page, heading);
  };
}

export const screens = [
  { name: 'Tasks', open: openFromTasks([], /^Overdue/) },
  { name: 'Tasks', state: 'empty', garage: 'empty', open: openFromTasks([], 'Nothing to do') },
  {
    name: 'Tasks',
    state: 'no match',
    garage: 'empty',
    open: openWithControl('radio', 'Mine', { heading: 'No match' }),
  },
  { name: 'Tasks', state: 'done', open: openWithControl('radio', 'Done', { heading: /^Done/ }) },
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
    roles: ADMIN,
    async open(page, { phone }) {
      await openFromTasks([], /^Overdue/)(page);
      await phone.setAirplaneMode(true);
      await getControl(page, 'checkbox', 'Bleed brakes').click();
      await waitForHeading(page, 'Done. Log it?');
    },
  },
  { name: 'Task', open: openFromTasks([TASK], 'Parts') },
  {
    name: 'Task',
    state: 'extremes',
    garage: 'extremes',
    open: openFromTasks([EXTREME_TASK], 'Task'),
  },
  { name: 'Task form', roles: ADMIN, open: openFromTasks([TASK, 'Edit task'], 'When') },
  {
    name: 'Task form',
    state: 'part picker',
    roles: ADMIN,
    open: openFromTasks([TASK, 'Edit task', 'Add part'], 'Choose a part'),
  },
  {
    name: 'Task form',
    state: 'date picker',
    roles: ADMIN,
    open: openFromTasks([TASK, 'Edit task', /^Due date/], 'Due date'),
  },
  { name: 'Checklist templates', open: openFromChecklists([], 'In progress') },
  {
    name: 'Checklist templates',
    state: 'empty',
    garage: 'empty',
    open: openFromChecklists([], 'Forget nothing'),
  },
  { name: 'Checklist template', open: openFromChecklists([/^Trailer loading/], 'Trailer loading') },
  {
    name: 'Checklist template form',
    roles: ADMIN,
    open: openFromChecklists([/^Oil change/, 'Edit checklist'], 'Steps'),
  },
  { name: 'Checklist run', open: openFromChecklists([/^Pre-race tech.*done/], 'Pre-race tech') },
  { name: 'Vehicle checklists', open: openVehicleChecklists('Blue Streak', 'In progress') },
  {
    name: 'Vehicle checklists',
    state: 'empty',
    garage: 'empty',
    arrange: ({ garage }) =>
      garage.api.post(`/garages/${garage.id}/vehicles`, {
        year: 1999,
        make: 'Mazda',
        model: 'Miata',
        mileage: 0,
      }),
    open: openVehicleChecklists('Mazda Miata', 'No runs yet'),
  },
];
