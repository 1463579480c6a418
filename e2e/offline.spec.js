import { expect, test } from './support/fixtures.js';
import { fillServiceForm, getSyncBanner, logService } from './support/offlineChanges.js';
import { createBlueStreak } from './support/records.js';
import { openVehicleTab } from './support/vehicleScreens.js';

const getPendingBanner = (page) => page.getByRole('button', { name: 'Offline · 1 change pending' });

/** Resolves, once the phone shows the new vehicle, to a function that lists its entries' titles. */
async function addVehicle(garage, page) {
  const { id } = await createBlueStreak(garage);
  await expect(page.getByRole('button', { name: /Blue Streak/ })).toBeVisible();
  return async () =>
    (await garage.api.get(`/vehicles/${id}/service-entries`)).map(({ title }) => title);
}

test('Acceptance check 9: an entry made in airplane mode is pending, then syncs', async ({
  page,
  phone,
  garage,
}) => {
  const listServerEntries = await addVehicle(garage, page);
  await phone.setAirplaneMode(true);

  await logService(page, 'Bleed brakes');
  await expect(getPendingBanner(page)).toBeVisible();
  expect(await listServerEntries()).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect.poll(listServerEntries).toEqual(['Bleed brakes']);
  await expect(getSyncBanner(page)).toBeHidden();
});

test('Acceptance check 9: the pending entry survives a restart while offline', async ({
  page,
  phone,
  garage,
}) => {
  const listServerEntries = await addVehicle(garage, page);
  await phone.setAirplaneMode(true);
  await logService(page, 'Bleed brakes');
  await expect(getPendingBanner(page)).toBeVisible();

  await phone.restartApp();
  await expect(getPendingBanner(page)).toBeVisible();
  await openVehicleTab(page, 'Service History');
  const entryRow = page.getByRole('button', { name: /Bleed brakes/ });
  await expect(entryRow).toContainText('Pending');

  await phone.setAirplaneMode(false);
  await expect(entryRow).not.toContainText('Pending');
  await expect(getSyncBanner(page)).toBeHidden();
  await expect.poll(listServerEntries).toEqual(['Bleed brakes']);
});

test('a rejected entry keeps what was typed, and Retry saves it', async ({
  garage,
  openMemberPhone,
}) => {
  const phone = await openMemberPhone({ role: 'editor' });
  const { page, account } = phone;
  const setRole = (role) =>
    garage.api.patch(`/garages/${garage.id}/members/${account.user.id}`, { role });
  const listServerEntries = await addVehicle(garage, page);
  await phone.setAirplaneMode(true);
  await logService(page, 'Bleed brakes');
  await expect(getPendingBanner(page)).toBeVisible();
  await setRole('viewer');

  await phone.setAirplaneMode(false);
  await expect(page.getByText(/^Not saved: .*Bleed brakes/)).toBeVisible();
  await page.getByRole('button', { name: '1 change not saved' }).click();
  await expect(page.getByText('Pedal was soft after the second stint.')).toBeVisible();
  expect(await listServerEntries()).toEqual([]);

  await setRole('editor');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing to send' })).toBeVisible();
  await expect.poll(listServerEntries).toEqual(['Bleed brakes']);
});

test('behind a captive portal an entry stays pending, then syncs by itself', async ({
  page,
  phone,
  garage,
}) => {
  const listServerEntries = await addVehicle(garage, page);
  await page.route(`${phone.apiUrl}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Paddock Wi-Fi</h1>' }),
  );

  await logService(page, 'Bleed brakes');
  await expect(getPendingBanner(page)).toBeVisible();

  await page.unrouteAll();
  await expect.poll(listServerEntries).toEqual(['Bleed brakes']);
  await expect(getSyncBanner(page)).toBeHidden();
});

test('two taps on Save within one frame queue one entry', async ({ page, phone, garage }) => {
  await addVehicle(garage, page);
  await phone.setAirplaneMode(true);
  await fillServiceForm(page, 'Bleed brakes');

  await page.getByRole('button', { name: 'Save', exact: true }).evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(getSyncBanner(page)).toContainText('pending');
  await phone.restartApp();
  await expect(getPendingBanner(page)).toBeVisible();
});
