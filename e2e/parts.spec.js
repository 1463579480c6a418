import { fillFields, openTab, tapButtons } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { syncQueuedRequest } from './support/offlineChanges.js';
import { createRecord, createVehicle, listRecords } from './support/records.js';

const ROTOR = { name: 'Front rotor', qtyOnHand: 1, minQty: 4 };

async function openRotor(page) {
  await openTab(page, 'Parts');
  await tapButtons(page, /Front rotor/);
}

test('Acceptance check 5: a needed part goes on the shopping list once', async ({
  page,
  garage,
}) => {
  const part = await createRecord(garage, 'parts', ROTOR);
  await openTab(page, 'Parts');

  await tapButtons(page, 'Add needed to shopping');
  await expect(page.getByText('1 item added to shopping')).toBeVisible();
  await tapButtons(page, 'Add needed to shopping');
  await expect(page.getByText('Every needed part is already on the shopping list')).toBeVisible();

  await openTab(page, 'Shopping');
  await expect(page.getByText('Front rotor × 3')).toHaveCount(1);
  await expect
    .poll(() => listRecords(garage, 'shopping-items'))
    .toMatchObject([{ partId: part.id, qty: '3', status: 'needed' }]);
});

test('two members who add needed parts offline create one item', async ({
  phone,
  garage,
  openMemberPhone,
}) => {
  await createRecord(garage, 'parts', ROTOR);
  const phones = [phone, await openMemberPhone({ role: 'editor' })];
  for (const memberPhone of phones) {
    await openTab(memberPhone.page, 'Parts');
    await expect(memberPhone.page.getByText('Need 3')).toBeVisible();
    await memberPhone.setAirplaneMode(true);
    await tapButtons(memberPhone.page, 'Add needed to shopping');
    await expect(memberPhone.page.getByRole('button', { name: /1 change pending/ })).toBeVisible();
  }

  for (const memberPhone of phones) await syncQueuedRequest(memberPhone, '/add-needed');

  expect(await listRecords(garage, 'shopping-items')).toMatchObject([{ qty: '3' }]);
});

test('a new part is found by its number without hyphens', async ({ page, garage }) => {
  await createRecord(garage, 'parts', ROTOR);
  await openTab(page, 'Parts');
  await expect(page.getByText('Front rotor')).toBeVisible();
  await tapButtons(page, 'Add part');
  await fillFields(page, {
    Name: 'Oil filter',
    'Part number': 'B6Y1-14-302A',
    Quantity: '3',
    'Unit cost': '15,65',
  });
  await tapButtons(page, 'Save');

  await page.getByRole('searchbox').fill('b6y114');

  await expect(page.getByText('Front rotor')).toBeHidden();
  await expect(page.getByRole('button', { name: /Oil filter.*3 on hand/ })).toBeVisible();
  await expect
    .poll(() => listRecords(garage, 'parts'))
    .toContainEqual(
      expect.objectContaining({ name: 'Oil filter', qtyOnHand: '3', unitCost: '15.65' }),
    );
});

test('the stock buttons and a recount are recorded as movements', async ({ page, garage }) => {
  const part = await createRecord(garage, 'parts', ROTOR);
  await openRotor(page);

  await page.getByRole('button', { name: 'Increase stock' }).click({ clickCount: 3 });
  await tapButtons(page, 'Decrease stock');
  await expect(page.getByRole('group', { name: '3 on hand' })).toBeVisible();
  await tapButtons(page, 'Recount');
  await fillFields(page, { 'How many are there?': '8' });
  await tapButtons(page, 'Save count');

  await expect(page.getByRole('group', { name: '8 on hand' })).toBeVisible();
  await expect.poll(() => garage.api.get(`/parts/${part.id}`)).toMatchObject({ qtyOnHand: '8' });
  await tapButtons(page, 'All 6');
  await expect(page.getByText('Counted', { exact: true })).toHaveCount(2);
});

test('"Use on a car" logs a service that takes the part from stock', async ({ page, garage }) => {
  await createVehicle(garage);
  const part = await createRecord(garage, 'parts', ROTOR);
  await openRotor(page);

  await tapButtons(page, 'Use on a car', 'Save');

  await expect(page.getByRole('button', { name: /Mazda Miata · Dana.*−1/ })).toBeVisible();
  await expect.poll(() => garage.api.get(`/parts/${part.id}`)).toMatchObject({ qtyOnHand: '0' });
});
