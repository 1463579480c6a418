import { openTab, tapButtons } from '../support/controls.js';
import { buildFirstLoadEntries, closeChangedForm, createOpener } from '../support/openers.js';
import { createRecord } from '../support/records.js';

async function openShopping(page) {
  await openTab(page, 'Shopping');
  await page
    .getByRole('heading', { name: /· \d|Nothing on the list/ })
    .first()
    .waitFor();
}

async function openItemMenu(page) {
  await openShopping(page);
  await tapButtons(page, /^Front rotor ×/);
  await page.getByRole('button', { name: 'Mark bought' }).waitFor();
}

async function openItemForm(page) {
  await openItemMenu(page);
  await tapButtons(page, 'Edit item');
  await page.getByRole('textbox', { name: 'What to buy' }).waitFor();
}

async function createPickedUpItem({ garage }) {
  const part = await createRecord(garage, 'parts', { name: 'Oil filter', qtyOnHand: 3 });
  await createRecord(garage, 'shopping-items', { name: "Racer's tape", qty: 2, notes: 'Blue' });
  await createRecord(garage, 'shopping-items', {
    name: part.name,
    partId: part.id,
    qty: 4,
    status: 'picked_up',
  });
}

async function openStockOffer(page, { phone }) {
  await openShopping(page);
  await phone.setAirplaneMode(true);
  await tapButtons(page, /Mark Oil filter bought/);
  await page.getByRole('button', { name: 'Not now' }).waitFor();
}

const PICKED_UP_SETUP = { roles: ['admin'], garage: 'empty', arrange: createPickedUpItem };

export const screens = [
  { name: 'Shopping list', open: openShopping },
  { name: 'Shopping list', state: 'empty', garage: 'empty', open: openShopping },
  { name: 'Shopping list', state: 'extremes', garage: 'extremes', open: openShopping },
  ...buildFirstLoadEntries('Shopping list', 'Shopping'),
  { name: 'Shopping list', state: 'item menu', roles: ['admin'], open: openItemMenu },
  {
    name: 'Shopping list',
    state: 'delete',
    roles: ['admin'],
    open: createOpener({
      tab: 'Shopping',
      buttons: [/^Front rotor ×/, /^Delete/],
      heading: 'Delete this item?',
    }),
  },
  { name: 'Shopping list', state: 'add to stock', ...PICKED_UP_SETUP, open: openStockOffer },
  {
    name: 'Shopping list',
    state: 'undo',
    ...PICKED_UP_SETUP,
    async open(page, context) {
      await openStockOffer(page, context);
      await tapButtons(page, 'Not now');
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  { name: 'Shopping item form', roles: ['admin'], open: openItemForm },
  {
    name: 'Shopping item form',
    state: 'invalid',
    roles: ['admin'],
    garage: 'empty',
    async open(page) {
      await openShopping(page);
      await tapButtons(page, 'Add item', 'Save');
      await page.getByText('Enter what to buy.').waitFor();
    },
  },
  {
    name: 'Shopping item form',
    state: 'removed',
    roles: ['admin'],
    garage: 'empty',
    async open(page, { garage }) {
      const { id } = await createRecord(garage, 'shopping-items', { name: 'Front rotor', qty: 2 });
      await openItemForm(page);
      await garage.api.delete(`/shopping-items/${id}`);
      await page.getByText('A teammate deleted this').waitFor();
    },
  },
  {
    name: 'Shopping item form',
    state: 'discard',
    roles: ['admin'],
    async open(page) {
      await openItemForm(page);
      await closeChangedForm(page, { Notes: 'Dealer only' });
    },
  },
];
