import { screen } from '@testing-library/react-native';

import {
  buildServiceEntry,
  buildTask,
  buildVehicle,
  USER_ID,
} from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../tests/support/renderVehicleTab.js';
import { fillFields, pressButtons, pressControl } from '../../../tests/support/screenControls.js';

const { vehicle, part, records } = buildOilChangeRecords();

async function openForm(otherRecords) {
  const app = await renderVehicleTab('Service History', {
    records: { vehicles: [vehicle], parts: [part], ...otherRecords },
  });
  await pressButtons('Log service');
  return app;
}

async function openFormWithFilter() {
  const app = await openForm();
  await fillFields({ Title: 'Oil change' });
  await pressButtons('Add part', 'Oil filter');
  return app;
}

test('a missing title shows its error and saves nothing', async () => {
  const app = await openForm();

  await pressButtons('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(app.listServerRecords('serviceEntries')).toEqual([]);
});

test('"Same as last time" copies the title and parts once, however often it is tapped', async () => {
  await openForm(records);

  await pressButtons('Same as last time', 'Same as last time');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil change');
  expect(screen.getByText('$8.95 each · 2 left after this')).toBeOnTheScreen();
});

test('"Same as last time" for another type replaces the parts that it copied before', async () => {
  const flush = buildServiceEntry({ vehicleId: vehicle.id, type: 'brakes', title: 'Brake flush' });
  await openForm({ ...records, serviceEntries: [...records.serviceEntries, flush] });
  await pressButtons('Same as last time');

  await pressControl('radio', 'Brakes');
  await pressButtons('Same as last time');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Brake flush');
  expect(screen.getByText(/^No parts yet/)).toBeOnTheScreen();
});

test('the total follows quantity and labor', async () => {
  await openFormWithFilter();

  await pressButtons('Increase Oil filter');
  await fillFields({ 'Labor cost': '15,65' });

  expect(screen.getByLabelText('Total: $33.55')).toBeOnTheScreen();
});

test('warns about negative stock and still saves', async () => {
  const app = await openFormWithFilter();
  await pressButtons('Edit Oil filter');
  await fillFields({ Quantity: '4' });
  await pressButtons('Done');

  expect(await screen.findByText('Only 3 in stock. You can still save.')).toBeOnTheScreen();
  await pressButtons('Save');

  await app.expectServerRecords('parts', [{ qtyOnHand: '-1' }]);
});

test('a part with "Take from stock" off leaves the stock alone', async () => {
  const app = await openFormWithFilter();

  await pressButtons('Edit Oil filter');
  await pressControl('switch', 'Take from stock');
  await pressButtons('Done', 'Save');

  await app.expectServerRecords('serviceParts', [{ partId: part.id, isFromStock: false }]);
  await app.expectServerRecords('parts', [{ qtyOnHand: '3' }]);
});

test('logs a part that is not in the inventory', async () => {
  const app = await openForm();
  await fillFields({ Title: 'Cooling' });

  await pressButtons('Add part');
  await fillFields({ 'Search parts': 'Radiator' });
  await pressButtons('Use “Radiator”');
  await fillFields({ 'Cost each': '240' });
  await pressButtons('Done', 'Save');

  await app.expectServerRecords('serviceParts', [{ name: 'Radiator', partId: null, cost: '240' }]);
});

test('decreasing a quantity of 1 asks before it deletes the row', async () => {
  await openFormWithFilter();

  await pressButtons('Decrease Oil filter', 'Delete');

  expect(await screen.findByText(/^No parts yet/)).toBeOnTheScreen();
});

test('warns about a mileage jump of more than 20,000', async () => {
  await openForm();

  await fillFields({ Mileage: '510000' });

  expect(screen.getByText(/360,000 mi more than the current 150,000 mi/)).toBeOnTheScreen();
});

test('an old date warns about the prefilled mileage until the mileage is changed', async () => {
  const app = await openForm();

  await pressButtons('Date: Today');
  await app.pickDate('2022-03-06');
  expect(await screen.findByText(/^That is the current mileage/)).toBeOnTheScreen();

  await fillFields({ Mileage: '90000' });
  expect(screen.queryByText(/^That is the current mileage/)).toBeNull();
});

test('"Save and add another" starts an empty entry on the same date', async () => {
  const app = await openFormWithFilter();
  await pressButtons('Date: Today');
  await app.pickDate('2025-09-08');

  await pressButtons('Save and add another');
  expect(await screen.findByText(/^No parts yet/)).toBeOnTheScreen();
  await fillFields({ Title: 'Coolant flush' });
  await pressButtons('Save');

  await app.expectServerRecords('serviceEntries', [{ date: '2025-09-08' }, { date: '2025-09-08' }]);
  await app.expectServerRecords('parts', [{ qtyOnHand: '2' }]);
});

test('"Also completes" completes a ticked task and links it to the entry', async () => {
  const app = await openForm({ tasks: [buildTask({ vehicleId: vehicle.id })] });
  await fillFields({ Title: 'Brake flush' });

  await pressControl('checkbox', 'Bleed brakes');
  await pressButtons('Save');

  await app.expectServerRecords('serviceEntries', [{ title: 'Brake flush' }]);
  const [entry] = app.listServerRecords('serviceEntries');
  await app.expectServerRecords('tasks', [{ serviceEntryId: entry.id, completedBy: USER_ID }]);
});

test('a failed save keeps the form open and says why', async () => {
  const app = await openFormWithFilter();
  app.failStorageWrites();

  await pressButtons('Save');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit Oil filter' })).toBeOnTheScreen();
});

describe('with a second vehicle', () => {
  const vehicles = [
    vehicle,
    buildVehicle({ nickname: 'Tow rig', model: 'B2000', mileage: 88_000 }),
  ];

  async function chooseTowRig() {
    await pressButtons('Vehicle: Mazda Miata', 'Tow rig');
    await screen.findByRole('button', { name: 'Vehicle: Tow rig' });
  }

  test('choosing it prefills its mileage', async () => {
    await openForm({ vehicles });

    await chooseTowRig();

    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('88,000');
  });

  test('choosing it keeps a typed mileage', async () => {
    await openForm({ vehicles });
    await fillFields({ Mileage: '88500' });

    await chooseTowRig();

    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('88500');
  });
});

test('closing a form whose only change is a part asks first', async () => {
  await openForm();
  await pressButtons('Add part', 'Oil filter');

  await pressButtons('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('keeps what was typed when a teammate deletes the vehicle', async () => {
  const app = await openFormWithFilter();

  await app.submitRemotely('vehicle/delete', { id: vehicle.id });

  expect(await screen.findByText(/A teammate deleted this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil change');
});

test('"Save and add another" does not carry an edited part into the next entry', async () => {
  await openFormWithFilter();
  await pressButtons('Edit Oil filter');
  await fillFields({ Quantity: '2' });
  await pressButtons('Done');

  await pressButtons('Save and add another');

  expect(await screen.findByText(/^No parts yet/)).toBeOnTheScreen();
});
