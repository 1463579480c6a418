import { createUniqueEmail, TEST_PASSWORD } from '../tests/support/accounts.js';
import { fillFields, getButton, getControl, openTab, tapButtons } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { createVehicle, listRecords, MIATA } from './support/records.js';

const MIATA_FIELDS = { Year: '1999', Make: 'Mazda', Model: 'Miata', Mileage: '150000' };

test('Acceptance check 1: a new account creates a garage and lands on its empty list as Admin', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await tapButtons(page, 'Create an account');
  await fillFields(page, {
    'Your name': 'Dana',
    'E-mail': createUniqueEmail(),
    Password: TEST_PASSWORD,
  });
  await tapButtons(page, 'Create account');
  await expect(getControl(page, 'heading', 'Create your first garage')).toBeVisible();

  await tapButtons(page, 'Create garage');
  await fillFields(page, { 'Garage name': 'Pit Crew' });
  await tapButtons(page, 'Create garage');

  await expect(getButton(page, 'Switch garage: Pit Crew')).toBeVisible();
  await expect(getButton(page, 'Add vehicle')).toBeVisible();
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
});

test('Acceptance check 2: the year 1850 is refused, and a 1999 Miata gets its card', async ({
  page,
  garage,
}) => {
  await tapButtons(page, 'Add vehicle');
  await fillFields(page, { ...MIATA_FIELDS, Year: '1850' });
  await tapButtons(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a year between 1900 and');
  expect(await listRecords(garage, 'vehicles')).toEqual([]);

  await fillFields(page, { Year: '1999' });
  await tapButtons(page, 'Save');

  await expect(getButton(page, /1999 Mazda Miata.*150,000 mi/)).toBeVisible();
  await expect.poll(() => listRecords(garage, 'vehicles')).toMatchObject([MIATA]);
});

test('a vehicle added, given specs and updated offline reaches the server', async ({
  page,
  phone,
  garage,
}) => {
  await tapButtons(page, 'Add vehicle');
  await phone.setAirplaneMode(true);
  await fillFields(page, MIATA_FIELDS);
  await tapButtons(page, 'Save', /^Mazda Miata/, 'Add specs', 'Lug torque');
  await fillFields(page, { 'Spec 1 value': '80 lb-ft' });
  await tapButtons(page, 'Save', /^Update mileage/);
  await fillFields(page, { Mileage: '150,212' });
  await tapButtons(page, 'Save', 'Edit vehicle');
  await getControl(page, 'radio', 'Roadster').click();
  await tapButtons(page, 'Save', 'Archive');
  await expect(getButton(page, 'Offline · 5 changes pending')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listRecords(garage, 'vehicles'))
    .toMatchObject([
      {
        specs: { 'Lug torque': '80 lb-ft' },
        mileage: 150212,
        bodyStyle: 'roadster',
        archived: true,
      },
    ]);
});

test('a vehicle deleted offline is deleted on the server', async ({ page, phone, garage }) => {
  await createVehicle(garage);
  await tapButtons(page, /^Mazda Miata/);
  await phone.setAirplaneMode(true);

  await tapButtons(page, 'Delete vehicle', 'Delete');
  await expect(getControl(page, 'heading', 'Room for a car')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listRecords(garage, 'vehicles')).toEqual([]);
});

test('the switcher changes vehicle in two taps and keeps the tab', async ({ page, garage }) => {
  await createVehicle(garage);
  await createVehicle(garage, { nickname: 'Spare' });
  await tapButtons(page, /^Mazda Miata/);
  await openTab(page, 'Installed Parts');

  await tapButtons(page, 'Switch vehicle: Mazda Miata', 'Spare');

  await expect(getButton(page, 'Switch vehicle: Spare')).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Installed Parts');
});
