import { fillFields, getButton, tapButtons, waitForHeading } from '../support/controls.js';
import { createVehicleTabOpener } from '../support/openers.js';
import { createBlueStreak } from '../support/records.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';
import { openVehicleTab } from '../support/vehicleScreens.js';

const EMPTY = {
  state: 'empty',
  garage: 'empty',
  arrange: ({ garage }) => createBlueStreak(garage),
};
const EXTREMES = { state: 'extremes', garage: 'extremes' };
const EXTREME_ENTRY = new RegExp(EXTREME_NAMES.serviceEntry);

const createHistoryOpener = (...buttonNames) =>
  createVehicleTabOpener('Service History', buttonNames);
const createExtremesOpener = (...buttonNames) =>
  createVehicleTabOpener('Service History', buttonNames, EXTREME_NAMES.vehicle);
const openHistory = createHistoryOpener();
const openRepeatedService = createHistoryOpener('Log service', 'Same as last time');

export const screens = [
  { name: 'Service history', open: openHistory },
  { name: 'Service history', ...EMPTY, open: openHistory },
  { name: 'Service history', ...EXTREMES, open: createExtremesOpener() },
  { name: 'Service history', state: 'date range', open: createHistoryOpener('Any date') },
  ...Object.entries({ search: 'pads', 'no match': 'turbo' }).map(([state, query]) => ({
    name: 'Service history',
    state,
    async open(page) {
      await openHistory(page);
      await page.getByRole('searchbox').fill(query);
      await getButton(page, 'Clear filters').waitFor();
    },
  })),
  {
    name: 'Service history',
    state: 'pending',
    roles: ['admin'],
    async open(page, { phone }) {
      await openRepeatedService(page);
      await phone.setAirplaneMode(true);
      await tapButtons(page, 'Save');
      await getButton(page, /1 change pending/).waitFor();
    },
  },
  { name: 'Spending', open: createHistoryOpener(/^Spending/) },
  { name: 'Spending', ...EXTREMES, open: createExtremesOpener(/^Spending/) },
  {
    name: 'Service form',
    state: 'blank',
    roles: ['admin'],
    open: createHistoryOpener('Log service'),
  },
  { name: 'Service form', roles: ['admin'], open: openRepeatedService },
  {
    name: 'Service form',
    state: 'also completes',
    roles: ['admin'],
    async open(page) {
      await openRepeatedService(page);
      await page.getByRole('checkbox', { name: 'Change engine oil' }).click();
      await getButton(page, 'Save and add another').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'Service form',
    state: 'invalid',
    roles: ['admin'],
    async open(page) {
      await openHistory(page);
      await tapButtons(page, 'Log service');
      await fillFields(page, { Mileage: '510212' });
      await tapButtons(page, 'Save');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'Service form',
    state: 'discard',
    roles: ['admin'],
    open: createHistoryOpener('Log service', 'Same as last time', 'Close'),
  },
  {
    name: 'Service form',
    state: 'part picker',
    roles: ['admin'],
    open: createHistoryOpener('Log service', 'Add part'),
  },
  {
    name: 'Service form',
    ...EXTREMES,
    roles: ['admin'],
    open: createExtremesOpener(EXTREME_ENTRY, 'Edit entry'),
  },
  { name: 'Service entry', open: createHistoryOpener(/^Rear pads and fluid/) },
  { name: 'Service entry', ...EXTREMES, open: createExtremesOpener(EXTREME_ENTRY) },
  {
    name: 'Service entry',
    state: 'removed',
    garage: 'empty',
    async open(page, { garage }) {
      const vehicle = await createBlueStreak(garage);
      const entry = { date: '2025-09-08', mileage: 149_000, type: 'oil', title: 'Oil change' };
      const { id } = await garage.api.post(`/vehicles/${vehicle.id}/service-entries`, entry);
      await createHistoryOpener(/^Oil change/)(page);
      await garage.api.delete(`/service-entries/${id}`);
      await waitForHeading(page, 'No longer here');
    },
  },
  {
    name: 'Service entry',
    state: 'delete',
    roles: ['admin'],
    open: createHistoryOpener(/^Rear pads and fluid/, 'Delete entry'),
  },
  {
    name: 'Service part form',
    roles: ['admin'],
    open: createVehicleTabOpener('Installed Parts', [/^Front pads/]),
  },
  {
    name: 'Service part form',
    state: 'draft',
    roles: ['admin'],
    async open(page) {
      await createHistoryOpener('Log service', 'Add part', 'Air filter', 'Edit Air filter')(page);
      await getButton(page, 'Done').waitFor();
    },
  },
  {
    name: 'Service form',
    state: 'installed part',
    roles: ['admin'],
    open: createVehicleTabOpener('Installed Parts', ['Add installed part', 'Air filter']),
  },
  { name: 'Installed parts', open: createVehicleTabOpener('Installed Parts') },
  { name: 'Installed parts', ...EMPTY, open: createVehicleTabOpener('Installed Parts') },
  {
    name: 'Installed parts',
    ...EXTREMES,
    open: createVehicleTabOpener('Installed Parts', [], EXTREME_NAMES.vehicle),
  },
  ...['Consumables', 'Replaced'].map((view) => ({
    name: 'Installed parts',
    state: view.toLowerCase(),
    async open(page) {
      await openVehicleTab(page, 'Installed Parts');
      await page.getByRole('radio', { name: view }).click();
    },
  })),
];
