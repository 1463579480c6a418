import { fillFields, getButton, tapButtons } from '../support/controls.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';
import { createMiata, defineTabOpener, openVehicleTab } from '../support/vehicleScreens.js';

const EDITING = { roles: ['admin'] };
const EMPTY = { state: 'empty', garage: 'empty', arrange: ({ garage }) => createMiata(garage) };
const EXTREMES = { state: 'extremes', garage: 'extremes' };
const EXTREME_ENTRY = new RegExp(EXTREME_NAMES.serviceEntry);

const defineHistoryOpener = (...buttonNames) => defineTabOpener('Service History', buttonNames);
const defineExtremesOpener = (...buttonNames) =>
  defineTabOpener('Service History', buttonNames, EXTREME_NAMES.vehicle);
const openHistory = defineHistoryOpener();
const openRepeatedService = defineHistoryOpener('Log service', 'Same as last time');

export const screens = [
  { name: 'Service history', open: openHistory },
  { name: 'Service history', ...EMPTY, open: openHistory },
  { name: 'Service history', ...EXTREMES, open: defineExtremesOpener() },
  { name: 'Service history', state: 'date range', open: defineHistoryOpener('Any date') },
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
    ...EDITING,
    async open(page, { phone }) {
      await openRepeatedService(page);
      await phone.setAirplaneMode(true);
      await tapButtons(page, 'Save');
      await getButton(page, /1 change pending/).waitFor();
    },
  },
  { name: 'Spending', open: defineHistoryOpener(/^Spending/) },
  { name: 'Spending', ...EXTREMES, open: defineExtremesOpener(/^Spending/) },
  { name: 'Service form', state: 'blank', ...EDITING, open: defineHistoryOpener('Log service') },
  { name: 'Service form', ...EDITING, open: openRepeatedService },
  {
    name: 'Service form',
    state: 'also completes',
    ...EDITING,
    async open(page) {
      await openRepeatedService(page);
      await page.getByRole('checkbox', { name: 'Change engine oil' }).click();
      await getButton(page, 'Save and add another').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'Service form',
    state: 'invalid',
    ...EDITING,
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
    ...EDITING,
    open: defineHistoryOpener('Log service', 'Same as last time', 'Close'),
  },
  {
    name: 'Service form',
    state: 'part picker',
    ...EDITING,
    open: defineHistoryOpener('Log service', 'Add part'),
  },
  {
    name: 'Service form',
    ...EXTREMES,
    ...EDITING,
    open: defineExtremesOpener(EXTREME_ENTRY, 'Edit entry'),
  },
  { name: 'Service entry', open: defineHistoryOpener(/^Rear pads and fluid/) },
  { name: 'Service entry', ...EXTREMES, open: defineExtremesOpener(EXTREME_ENTRY) },
  {
    name: 'Service entry',
    state: 'delete',
    ...EDITING,
    open: defineHistoryOpener(/^Rear pads and fluid/, 'Delete entry'),
  },
  {
    name: 'Service part form',
    ...EDITING,
    open: defineTabOpener('Installed Parts', [/^Front pads/]),
  },
  {
    name: 'Service form',
    state: 'installed part',
    ...EDITING,
    open: defineTabOpener('Installed Parts', ['Add installed part', 'Air filter']),
  },
  { name: 'Installed parts', open: defineTabOpener('Installed Parts') },
  { name: 'Installed parts', ...EMPTY, open: defineTabOpener('Installed Parts') },
  {
    name: 'Installed parts',
    ...EXTREMES,
    open: defineTabOpener('Installed Parts', [], EXTREME_NAMES.vehicle),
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
