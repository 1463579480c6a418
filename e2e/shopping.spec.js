import { fillFields, openTab, tapButtons } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

function createFilter(garage) {
  return garage.api.post(`/garages/${garage.id}/parts`, { name: 'Oil filter', qtyOnHand: 3 });
}

test('a status change reaches the server, and Undo takes it back', async ({ page, garage }) => {
  const listItems = () => garage.api.get(`/garages/${garage.id}/shopping-items`);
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
  const part = await createFilter(garage);
  await garage.api.post(`/garages/${garage.id}/shopping-items`, {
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
  page,
  garage,
  openMemberPhone,
}) => {
  const part = await createFilter(garage);
  const item = { name: 'Oil filter', partId: part.id, qty: 4, status: 'picked_up' };
  await garage.api.post(`/garages/${garage.id}/shopping-items`, item);
  const marcus = await openMemberPhone({ role: 'editor' });
  for (const memberPage of [page, marcus.page]) {
    await openTab(memberPage, 'Shopping');
    await expect(memberPage.getByText('Oil filter × 4')).toBeVisible();
  }
  await marcus.setAirplaneMode(true);

  for (const memberPage of [page, marcus.page]) {
    await tapButtons(memberPage, /Mark Oil filter bought/);
    await tapButtons(memberPage, 'Add 4');
    await expect(memberPage.getByText('Added to stock', { exact: true })).toBeVisible();
  }
  await marcus.setAirplaneMode(false);

  await expect(marcus.page.getByRole('button', { name: /pending|not saved/i })).toHaveCount(0);
  expect(await garage.api.get(`/parts/${part.id}`)).toMatchObject({ qtyOnHand: '7' });
});
