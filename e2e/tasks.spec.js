import { fillFields, getButton, getControl, openTab, tapButtons } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getSyncBanner, syncQueuedRequest } from './support/offlineChanges.js';
import { createRecord, createVehicle, listRecords } from './support/records.js';

async function listOpenTasks(garage) {
  const tasks = await listRecords(garage, 'tasks');
  return tasks.filter(({ completedAt }) => !completedAt);
}

/** Ticks the checkbox `name` on `phone`, which goes offline once the checkbox has arrived. */
async function tickOffline(phone, name) {
  const checkbox = getControl(phone.page, 'checkbox', name);
  await checkbox.waitFor();
  await phone.setAirplaneMode(true);
  await checkbox.click();
  await expect(getButton(phone.page, 'Offline · 1 change pending')).toBeVisible();
}

test('a task leads offline through shopping, stock and service to the next task', async ({
  page,
  phone,
  garage,
}) => {
  await createVehicle(garage);
  const part = await createRecord(garage, 'parts', { name: 'Oil filter', qtyOnHand: 0, minQty: 1 });
  await expect(getButton(page, 'Parts needed: 1')).toBeVisible();
  await phone.setAirplaneMode(true);

  await tapButtons(page, 'Create', 'Add task');
  await fillFields(page, { Title: 'Change oil', 'Due mileage': '149,900', 'Or every': '1,000' });
  await tapButtons(page, 'Add part', 'Oil filter');
  await expect(getControl(page, 'textbox', 'Quantity of Oil filter')).toHaveValue('1');
  await tapButtons(page, 'Save', 'Tasks due: 1');
  await expect(getButton(page, /Change oil.*100 mi overdue.*1 part short/)).toBeVisible();
  await tapButtons(page, 'Add missing to shopping');
  await openTab(page, 'Shopping');
  await tapButtons(page, /^Needed/, /^Ordered/, /^Picked up/, 'Add 1');
  await openTab(page, 'Tasks');
  await expect(getButton(page, /Change oil.*Parts in stock/)).toBeVisible();
  await getControl(page, 'checkbox', 'Change oil').click();
  await tapButtons(page, 'Log as service');
  await fillFields(page, { Mileage: '150,400' });
  await tapButtons(page, 'Save');
  await expect(getButton(page, /Change oil.*Due in 1,000 mi.*1 part short/)).toBeVisible();
  await syncQueuedRequest(phone, '/service-entries');

  await expect.poll(() => listOpenTasks(garage)).toMatchObject([{ dueMileage: 151400 }]);
  const movements = await garage.api.get(`/parts/${part.id}/stock-movements`);
  expect(movements.map(({ delta }) => delta).sort()).toEqual(['-1', '1', null]);
});

test('two members who complete a repeating task offline create one successor', async ({
  phone,
  garage,
  openMemberPhone,
}) => {
  const task = await createRecord(garage, 'tasks', { title: 'Charge radios', repeatMonths: 1 });
  const phones = [phone, await openMemberPhone({ role: 'editor' })];

  for (const memberPhone of phones) {
    await openTab(memberPhone.page, 'Tasks');
    await tickOffline(memberPhone, 'Charge radios');
  }
  for (const memberPhone of phones) {
    const response = await syncQueuedRequest(memberPhone, '/complete');
    expect(response.status()).toBe(200);
  }

  expect(await listOpenTasks(garage)).toMatchObject([{ id: expect.not.stringContaining(task.id) }]);
});

test('a monthly task completed on January 31 is next due on the last day of February', async ({
  page,
  garage,
}) => {
  await createRecord(garage, 'tasks', { title: 'Charge radios', repeatMonths: 1 });
  await page.clock.setSystemTime('2026-01-31T12:00:00');
  await openTab(page, 'Tasks');

  await getControl(page, 'checkbox', 'Charge radios').click();

  await expect(getButton(page, /Charge radios.*Due Sat, Feb 28/)).toBeVisible();
  await expect.poll(() => listOpenTasks(garage)).toMatchObject([{ dueDate: '2026-02-28' }]);
});

test('two members tick different steps offline and both ticks survive', async ({
  phone,
  garage,
  openMemberPhone,
}) => {
  const vehicle = await createVehicle(garage);
  const steps = ['Torque lug nuts', 'Check fluids'];
  const template = await createRecord(garage, 'checklist-templates', {
    name: 'Tech',
    items: steps,
  });
  await garage.api.post(`/vehicles/${vehicle.id}/checklist-runs`, { templateId: template.id });
  const phones = [phone, await openMemberPhone({ role: 'editor' })];

  for (const [index, memberPhone] of phones.entries()) {
    await tapButtons(memberPhone.page, /^Mazda Miata/);
    await openTab(memberPhone.page, 'Checklists');
    await tapButtons(memberPhone.page, /^Tech/);
    await tickOffline(memberPhone, steps[index]);
  }
  await Promise.all(phones.map(({ setAirplaneMode }) => setAirplaneMode(false)));

  for (const { page } of phones) {
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Dana/, /Marcus/]);
    await expect(page.getByText('Every step is done')).toBeVisible();
    await expect(getSyncBanner(page)).toBeHidden();
  }
});

test('a checklist written, started and ticked offline reaches the server', async ({
  page,
  phone,
  garage,
}) => {
  const vehicle = await createVehicle(garage);
  await tapButtons(page, 'Tasks due: 0');
  await phone.setAirplaneMode(true);

  await getControl(page, 'radio', 'Checklists').click();
  await tapButtons(page, 'New checklist');
  await fillFields(page, { Name: 'Grid' });
  await tapButtons(page, 'Paste a list');
  await fillFields(page, { 'Steps, one per line': '1. Belts\n2. Window net' });
  await tapButtons(page, 'Add 2 steps', 'Save', 'Start run: Grid');
  await getControl(page, 'checkbox', 'Belts').click();
  await syncQueuedRequest(phone, '/checklist-runs');

  await expect
    .poll(() => garage.api.get(`/vehicles/${vehicle.id}/checklist-runs`))
    .toMatchObject([
      {
        name: 'Grid',
        items: [
          { text: 'Belts', done: true },
          { text: 'Window net', done: false },
        ],
      },
    ]);
});
