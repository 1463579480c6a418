import { openTab, tapButtons, waitForHeading } from '../support/controls.js';
import { buildFirstLoadEntries, closeChangedForm } from '../support/openers.js';
import { createRecord } from '../support/records.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';

/** Opens the Parts tab, searches for `query`, presses `buttonNames` and waits for `expectedText`. */
function createPartsOpener(buttonNames, expectedText, query) {
  return async (page) => {
    await openTab(page, 'Parts');
    if (query) await page.getByRole('searchbox').fill(query);
    await tapButtons(page, ...buttonNames);
    await page.getByText(expectedText).last().waitFor();
  };
}

function createRotorOpener(buttonNames, expectedText) {
  return createPartsOpener([/^Front rotor/, ...buttonNames], expectedText, '120.45061');
}

const openRotor = createRotorOpener([], 'on hand · minimum');
const openInventory = createPartsOpener([], 'below minimum');

export const screens = [
  { name: 'Parts inventory', open: openInventory },
  {
    name: 'Parts inventory',
    state: 'empty',
    garage: 'empty',
    open: createPartsOpener([], 'Empty shelves'),
  },
  { name: 'Parts inventory', state: 'extremes', garage: 'extremes', open: openInventory },
  {
    name: 'Parts inventory',
    state: 'needed',
    async open(page) {
      await tapButtons(page, /Parts needed:/);
      await page.getByRole('radio', { name: 'Needed', checked: true }).waitFor();
    },
  },
  {
    name: 'Parts inventory',
    state: 'no match',
    open: createPartsOpener([], 'Clear filters', 'turbocharger'),
  },
  ...buildFirstLoadEntries('Parts inventory', 'Parts'),
  { name: 'Part', open: openRotor },
  {
    name: 'Part',
    state: 'extremes',
    garage: 'extremes',
    open: createPartsOpener([new RegExp(EXTREME_NAMES.part)], 'on hand · minimum'),
  },
  {
    name: 'Part',
    state: 'offline',
    roles: ['admin'],
    async open(page, { phone }) {
      await openRotor(page);
      await phone.setAirplaneMode(true);
      await tapButtons(page, 'Increase stock');
      await page.getByRole('button', { name: '1 change pending' }).waitFor();
    },
  },
  {
    name: 'Part',
    state: 'recount',
    roles: ['admin'],
    open: createRotorOpener(['Recount'], 'Save count'),
  },
  {
    name: 'Part',
    state: 'delete',
    roles: ['admin'],
    open: createRotorOpener(['More actions', 'Delete part'], 'Delete this part?'),
  },
  {
    name: 'Part',
    state: 'removed',
    garage: 'empty',
    async open(page, { garage }) {
      const { id } = await createRecord(garage, 'parts', { name: 'Front rotor', minQty: 4 });
      await createPartsOpener([/^Front rotor/], 'on hand · minimum')(page);
      await garage.api.delete(`/parts/${id}`);
      await waitForHeading(page, 'No longer here');
    },
  },
  { name: 'Part form', roles: ['admin'], open: createPartsOpener(['Add part'], 'Unit cost') },
  {
    name: 'Part form',
    state: 'edit',
    roles: ['admin'],
    open: createRotorOpener(['Edit part'], 'Unit cost'),
  },
  {
    name: 'Part form',
    state: 'invalid',
    roles: ['admin'],
    open: createPartsOpener(['Add part', 'Save'], "Enter the part's name."),
  },
  {
    name: 'Part form',
    state: 'discard',
    roles: ['admin'],
    async open(page) {
      await tapButtons(page, 'Create', 'Add part');
      await closeChangedForm(page, { Name: 'Fuel pump' });
    },
  },
];
