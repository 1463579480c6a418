import { fillFields, getButton, getControl, openTab, tapButtons } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { pickDate } from './support/pickDate.js';
import { createBlueStreak, createRecord, createVehicle, listRecords } from './support/records.js';
import { openVehicleTab } from './support/vehicleScreens.js';
import { waitForStableLayout } from './support/waitForStableLayout.js';

/** Creates the Miata and 3 oil filters, and returns API shortcuts for them. */
async function seedGarage(garage, vehicleValues) {
  const { api } = garage;
  const vehicle = await createBlueStreak(garage, vehicleValues);
  const part = await createRecord(garage, 'parts', {
    name: 'Oil filter',
    qtyOnHand: 3,
    unitCost: 8.95,
    consumable: true,
  });
  const entriesPath = `/vehicles/${vehicle.id}/service-entries`;
  const createEntry = (values) =>
    api.post(entriesPath, { date: '2025-09-08', mileage: 149_000, type: 'oil', ...values });

  return {
    entriesPath,
    createEntry,
    createOilChange: () =>
      createEntry({ title: 'Oil change', parts: [{ partId: part.id, quantity: 1, cost: 8.95 }] }),
    listEntries: () => api.get(`${entriesPath}?include=parts`),
    getStock: async () => (await api.get(`/parts/${part.id}`)).qtyOnHand,
    getMileage: async () => (await api.get(`/vehicles/${vehicle.id}`)).mileage,
    createTask: (values) => createRecord(garage, 'tasks', { vehicleId: vehicle.id, ...values }),
  };
}

async function startOilChange(page) {
  await openVehicleTab(page, 'Service History');
  await tapButtons(page, 'Log service');
  await fillFields(page, { Title: 'Oil change' });
  await tapButtons(page, 'Add part', 'Oil filter');
}

async function editOilChange(page) {
  await tapButtons(page, /^Oil change/, 'Edit entry');
}

test('Acceptance check 3: a service that uses 1 of 3 oil filters leaves 2', async ({
  page,
  garage,
}) => {
  const { getStock } = await seedGarage(garage);

  await startOilChange(page);
  await tapButtons(page, 'Save');

  await expect(getButton(page, /^Oil change/)).toContainText('1 part');
  await expect.poll(getStock).toBe('2');
  await tapButtons(page, 'Back');
  await openTab(page, 'Parts');
  await tapButtons(page, /Oil filter/);
  await expect(page.getByLabel(/^2 on hand/).last()).toBeVisible();
});

test("Acceptance check 4: a service part's quantity, cost, date and mileage are editable", async ({
  page,
  garage,
}) => {
  const { createOilChange, getStock, listEntries } = await seedGarage(garage);
  await createOilChange();
  await openVehicleTab(page, 'Service History');
  await tapButtons(page, /^Oil change/);

  await tapButtons(page, /^Oil filter/);
  await fillFields(page, { Quantity: '2', 'Cost each': '9.50' });
  await tapButtons(page, /^Date/);
  await pickDate(page, '2025-09-10');
  await fillFields(page, { Mileage: '149100' });
  await tapButtons(page, 'Save');

  await expect(getButton(page, /^Oil filter × 2/)).toContainText(
    'Fitted Sep 10, 2025 at 149,100 mi',
  );
  await expect.poll(getStock).toBe('1');
  expect(await listEntries()).toMatchObject([
    { parts: [{ quantity: '2', cost: '9.5', date: '2025-09-10', mileage: 149_100 }] },
  ]);
});

test('Acceptance check 10: searching "brake" shows only the entry with it in its notes', async ({
  page,
  garage,
}) => {
  const { createEntry, createOilChange } = await seedGarage(garage);
  await createOilChange();
  await createEntry({ title: 'Track prep', type: 'other', notes: 'Fitted new brake pads' });
  await openVehicleTab(page, 'Service History');
  const rows = getButton(page, /149,000 mi/);
  await expect(rows).toHaveCount(2);

  await page.getByRole('searchbox').fill('brake');

  await expect(rows).toHaveText([/^Track prep/]);
});

for (const [route, taps] of Object.entries({
  'the create sheet': [
    ['button', 'Create'],
    ['button', 'Log service'],
    ['button', 'Blue Streak'],
    ['button', 'Same as last time'],
    ['button', 'Save'],
  ],
  'the vehicle': [
    ['button', /Blue Streak/],
    ['tab', 'Service History'],
    ['button', 'Log service'],
    ['button', 'Same as last time'],
    ['button', 'Save'],
  ],
})) {
  test(`repeating an oil change through ${route} takes 5 taps and no typing`, async ({
    page,
    garage,
  }) => {
    await createVehicle(garage, { nickname: 'Spare car' });
    const { createOilChange, getStock, listEntries } = await seedGarage(garage);
    await createOilChange();
    await expect(getButton(page, /Blue Streak/)).toBeVisible();

    for (const [role, name] of taps) await getControl(page, role, name).tap();

    await expect.poll(getStock).toBe('1');
    const oilChange = { title: 'Oil change', parts: [{ name: 'Oil filter', quantity: '1' }] };
    expect(await listEntries()).toMatchObject([oilChange, oilChange]);
  });
}

test('September 8 stays September 8 on a phone in America/New_York', async ({
  garage,
  openPhone,
}) => {
  const { listEntries } = await seedGarage(garage);
  const { page } = await openPhone({
    account: garage.admin,
    garageId: garage.id,
    timezoneId: 'America/New_York',
  });

  await startOilChange(page);
  await tapButtons(page, 'Date: Today');
  await pickDate(page, '2025-09-08');
  await tapButtons(page, 'Save');

  await expect.poll(listEntries).toMatchObject([{ date: '2025-09-08' }]);
  await expect(getButton(page, /^Oil change/)).toContainText('Sep 8 ·');
  await editOilChange(page);
  await expect(getButton(page, 'Date: Sep 8, 2025')).toBeVisible();
});

test('a cost typed as 15,65 is 15.65, also after reopening and saving', async ({
  page,
  garage,
}) => {
  const { listEntries } = await seedGarage(garage);
  await startOilChange(page);

  await fillFields(page, { 'Labor cost': '15,65' });
  await tapButtons(page, 'Save');
  await expect.poll(listEntries).toMatchObject([{ laborCost: '15.65' }]);

  await editOilChange(page);
  await expect(getControl(page, 'textbox', 'Labor cost')).toHaveValue('15.65');
  await fillFields(page, { Notes: 'Reopened' });
  await tapButtons(page, 'Save');
  await expect.poll(listEntries).toMatchObject([{ laborCost: '15.65', notes: 'Reopened' }]);
});

test('a mileage typed as 150000.4 is a field error, and 150,000 is 150000', async ({
  page,
  garage,
}) => {
  const { listEntries } = await seedGarage(garage, { mileage: 140_000 });
  await startOilChange(page);

  await fillFields(page, { Mileage: '150000.4' });
  await tapButtons(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number.');

  await fillFields(page, { Mileage: '150,000' });
  await tapButtons(page, 'Save');
  await expect.poll(listEntries).toMatchObject([{ mileage: 150_000 }]);
});

test('tapping Save twice quickly queues one entry', async ({ page, phone, garage }) => {
  const { getStock, listEntries } = await seedGarage(garage);
  await startOilChange(page);
  await phone.setAirplaneMode(true);

  await getButton(page, 'Save').dblclick();

  await expect(getButton(page, 'Offline · 1 change pending')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(getButton(page, /change pending/)).toBeHidden();
  await expect.poll(getStock).toBe('2');
  expect(await listEntries()).toHaveLength(1);
});

test("a mistyped mileage does not outlast its entry's correction or deletion", async ({
  page,
  garage,
}) => {
  const { getMileage, getStock } = await seedGarage(garage);
  await startOilChange(page);
  await fillFields(page, { Mileage: '510000' });
  await tapButtons(page, 'Save');

  await editOilChange(page);
  await fillFields(page, { Mileage: '151000' });
  await tapButtons(page, 'Save');
  await expect.poll(getMileage).toBe(151_000);

  await tapButtons(page, 'Delete entry', 'Delete');
  await expect.poll(getMileage).toBe(150_000);
  expect(await getStock()).toBe('3');
});

test('every service write works offline, survives a restart and syncs without a conflict', async ({
  page,
  phone,
  garage,
}) => {
  const { createEntry, createTask, getStock, listEntries } = await seedGarage(garage);
  await createEntry({ title: 'Duplicate' });
  const task = await createTask({ title: 'Change engine oil' });
  await startOilChange(page);
  await page.getByRole('checkbox', { name: task.title }).click();
  await phone.setAirplaneMode(true);
  await tapButtons(page, 'Save');

  await test.step('edit the entry, edit its part and add another', async () => {
    await editOilChange(page);
    await fillFields(page, { Mileage: '150200' });
    await tapButtons(page, 'Edit Oil filter');
    await fillFields(page, { Quantity: '2', Mileage: '150100' });
    await tapButtons(page, 'Done', 'Add part');
    await fillFields(page, { 'Search parts': 'Washer' });
    await tapButtons(page, 'Use “Washer”', 'Done', 'Save');
  });
  await test.step('delete a part and an entry', async () => {
    await tapButtons(
      page,
      /^Washer/,
      'Delete from entry',
      'Delete',
      'Back',
      /^Duplicate/,
      'Delete entry',
      'Delete',
    );
  });
  await expect(getButton(page, 'Offline · 7 changes pending')).toBeVisible();
  await expect(getButton(page, /^Oil change/)).toContainText('Pending');
  await phone.restartApp();
  await phone.setAirplaneMode(false);

  await expect
    .poll(listEntries)
    .toMatchObject([
      { title: 'Oil change', mileage: 150_200, parts: [{ quantity: '2', mileage: 150_100 }] },
    ]);
  const [entry] = await listEntries();
  const feed = await listRecords(garage, 'feed');
  expect(await getStock()).toBe('1');
  expect(await garage.api.get(`/tasks/${task.id}`)).toMatchObject({ serviceEntryId: entry.id });
  expect(feed.filter((event) => event.isOverwrite)).toEqual([]);
});

test.describe('a history of 5,000 entries', () => {
  async function openScrolledHistory(garage, openPhone) {
    const { entriesPath } = await seedGarage(garage);
    for (let offset = 0; offset < 5000; offset += 1000) {
      const rows = Array.from({ length: 1000 }, (_, index) => ({
        date: '2025-09-08',
        mileage: offset + index,
        type: 'other',
        title: `Job #${offset + index}`,
      }));
      await garage.api.post(`${entriesPath}/import`, { rows });
    }
    const { page } = await openPhone({ account: garage.admin, garageId: garage.id });
    await openVehicleTab(page, 'Service History');
    await getButton(page, /^Job #4999/).hover();
    await page.mouse.wheel(0, 100_000);
    await expect(getButton(page, /^Job #4999/)).toBeHidden();
    return page;
  }

  test('renders few rows and keeps its position while a form covers it', async ({
    garage,
    openPhone,
  }) => {
    const page = await openScrolledHistory(garage, openPhone);
    const titles = page.getByText(/^Job #/);
    await waitForStableLayout(page);
    const expectedTitles = await titles.allTextContents();

    await tapButtons(page, 'Log service');
    await waitForStableLayout(page);
    expect(await titles.count()).toBeLessThan(40);

    await tapButtons(page, 'Close');
    await expect(getButton(page, /^Job #/).first()).toBeVisible();
    await expect(titles).toHaveText(expectedTitles);
  });

  test('scrolls to the top for a search, and the search box keeps the focus', async ({
    garage,
    openPhone,
  }) => {
    const page = await openScrolledHistory(garage, openPhone);

    await page.getByRole('searchbox').pressSequentially('#');
    await expect(getButton(page, /^Job #4999/)).toBeInViewport();
    await page.keyboard.type('0');

    await expect(getButton(page, /^Job #/)).toHaveText([/^Job #0/]);
  });
});
