import { fillFields, openTab, tapButtons } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { syncQueuedRequest } from './support/offlineChanges.js';
import { createRecord, listRecords } from './support/records.js';

function createOilFilter(garage) {
  return createRecord(garage, 'parts', { name: 'Oil filter', qtyOnHand: 3 });
}

test('a status change reaches the server, and Undo takes it back', async ({ page, garage }) => {
  const listItems = () => listRecords(garage, 'shopping-items');
  await openTab(page, 'Shopping');
  await fillFields(page, { 'Add something to buy': '100x Zip ties' });
  await page.keyboard.press('Enter');
  await tapButtons(page, /Mark Zip ties ordered/);
  await expect.poll(listItems).toMatchObject([{ name: 'Zip ties', qty: '100', status: 'ordered' }]);

  await tapButtons(page, 'Undo');

  await expect(page.getByRole('heading', { name: 'Needed · 1' })).toBeVisible();
  await expect.poll(listItems).toMatchObject([{ status: 'needed' }]);
});

test('an item goes through every status and into stock', async ({ page, garage }) => {
  const part = await createOilFilter(garage);
  await createRecord(garage, 'shopping-items', {
    name: 'Oil filter',
    partId: part.id,
    qty: 4,
  });
  await openTab(page, 'Shopping');

  for (const status of ['ordered', 'picked up', 'bought']) {
    await tapButtons(page, new RegExp(`Mark Oil filter ${status}`));
  }
  await expect(page.getByText('Oil filter goes from 3 to 7 on hand.')).toBeVisible();
  await tapButtons(page, 'Add 4');

  await expect(page.getByText('Added to stock', { exact: true })).toBeVisible();
  await expect.poll(() => garage.api.get(`/parts/${part.id}`)).toMatchObject({ qtyOnHand: '7' });
});

test('two members who accept the offer add to stock once', async ({
  phone,
  garage,
  openMemberPhone,
}) => {
  const part = await createOilFilter(garage);
  const item = { name: 'Oil filter', partId: part.id, qty: 4, status: 'picked_up' };
  await createRecord(garage, 'shopping-items', item);
  const phones = [phone, await openMemberPhone({ role: 'editor' })];
  for (const { page, setAirplaneMode } of phones) {
    await openTab(page, 'Shopping');
    await expect(page.getByText('Oil filter × 4')).toBeVisible();
    await setAirplaneMode(true);
    await tapButtons(page, /Mark Oil filter bought/, 'Add 4');
    await expect(page.getByText('Added to stock', { exact: true })).toBeVisible();
  }

  for (const memberPhone of phones) await syncQueuedRequest(memberPhone, '/restock');

  expect(await garage.api.get(`/parts/${part.id}`)).toMatchObject({ qtyOnHand: '7' });
});
