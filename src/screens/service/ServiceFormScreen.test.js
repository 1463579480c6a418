import { screen } from '@testing-library/react-native';

import { buildTask, buildVehicle, USER_ID } from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../tests/support/renderVehicleTab.js';

const { vehicle, part, records } = buildOilChangeRecords();

async function openForm(otherRecords) {
  const app = await renderVehicleTab('Service History', {
    records: { vehicles: [vehicle], parts: [part], ...otherRecords },
  });
  await app.pressButton('Log service');
  return app;
}

async function openFormWithFilter() {
  const app = await openForm();
  await app.fillField('Title', 'Oil change');
  await app.pressButton('Add part');
  await app.pressButton('Oil filter');
  return app;
}

test('a missing title shows its error and saves nothing', async () => {
  const app = await openForm();

  await app.pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(app.listServerRecords('serviceEntries')).toEqual([]);
});

test('"Same as last time" copies the title and parts once, however often it is tapped', async () => {
  const app = await openForm(records);

  await app.pressButton('Same as last time');
  await app.pressButton('Same as last time');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil change');
  expect(screen.getByText('$8.95 each · 2 left after this')).toBeOnTheScreen();
});

test('the total follows quantity and labor', async () => {
  const app = await openFormWithFilter();

  await app.pressButton('Increase Oil filter');
  await app.fillField('Labor cost', '15,65');

  expect(screen.getByLabelText('Total: $33.55')).toBeOnTheScreen();
});

test('warns about negative stock and still saves', async () => {
  const app = await openFormWithFilter();
  await app.pressButton('Edit Oil filter');
  await app.fillField('Quantity', '4');
  await app.pressButton('Done');

  expect(await screen.findByText('Only 3 in stock. You can still save.')).toBeOnTheScreen();
  await app.pressButton('Save');

  await app.expectServerRecords('parts', [{ qtyOnHand: '-1' }]);
});

test('a part with "Take from stock" off leaves the stock alone', async () => {
  const app = await openFormWithFilter();

  await app.pressButton('Edit Oil filter');
  await app.pressControl('switch', 'Take from stock');
  await app.pressButton('Done');
  await app.pressButton('Save');

  await app.expectServerRecords('serviceParts', [{ partId: part.id, isFromStock: false }]);
  await app.expectServerRecords('parts', [{ qtyOnHand: '3' }]);
});

test('logs a part that is not in the inventory', async () => {
  const app = await openForm();
  await app.fillField('Title', 'Cooling');

  await app.pressButton('Add part');
  await app.fillField('Search parts', 'Radiator');
  await app.pressButton('Use “Radiator”');
  await app.fillField('Cost each', '240');
  await app.pressButton('Done');
  await app.pressButton('Save');

  await app.expectServerRecords('serviceParts', [{ name: 'Radiator', partId: null, cost: '240' }]);
});

test('decreasing a quantity of 1 asks before it deletes the row', async () => {
  const app = await openFormWithFilter();

  await app.pressButton('Decrease Oil filter');
  await app.pressButton('Delete');

  expect(await screen.findByText(/^No parts yet/)).toBeOnTheScreen();
});

test('warns about a mileage jump of more than 20,000', async () => {
  const app = await openForm();

  await app.fillField('Mileage', '510000');

  expect(screen.getByText(/360,000 mi more than the current 150,000 mi/)).toBeOnTheScreen();
});

test('"Save and add another" starts an empty entry on the same date', async () => {
  const app = await openFormWithFilter();
  await app.pressButton('Date: Today');
  await app.pickDate('2025-09-08');

  await app.pressButton('Save and add another');
  expect(await screen.findByText(/^No parts yet/)).toBeOnTheScreen();
  await app.fillField('Title', 'Coolant flush');
  await app.pressButton('Save');

  await app.expectServerRecords('serviceEntries', [{ date: '2025-09-08' }, { date: '2025-09-08' }]);
  await app.expectServerRecords('parts', [{ qtyOnHand: '2' }]);
});

test('"Also completes" completes a ticked task and links it to the entry', async () => {
  const app = await openForm({ tasks: [buildTask({ vehicleId: vehicle.id })] });
  await app.fillField('Title', 'Brake flush');

  await app.pressControl('checkbox', 'Bleed brakes');
  await app.pressButton('Save');

  await app.expectServerRecords('serviceEntries', [{ title: 'Brake flush' }]);
  const [entry] = app.listServerRecords('serviceEntries');
  await app.expectServerRecords('tasks', [{ serviceEntryId: entry.id, completedBy: USER_ID }]);
});

describe('with a second vehicle', () => {
  const vehicles = [
    vehicle,
    buildVehicle({ nickname: 'Tow rig', model: 'B2000', mileage: 88_000 }),
  ];

  async function chooseTowRig(app) {
    await app.pressButton('Vehicle: Mazda Miata');
    await app.pressButton('Tow rig');
    await screen.findByRole('button', { name: 'Vehicle: Tow rig' });
  }

  test('choosing it prefills its mileage', async () => {
    await chooseTowRig(await openForm({ vehicles }));

    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('88,000');
  });

  test('choosing it keeps a typed mileage', async () => {
    const app = await openForm({ vehicles });
    await app.fillField('Mileage', '88500');

    await chooseTowRig(app);

    expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('88500');
  });
});

test('closing a form whose only change is a part asks first', async () => {
  const app = await openForm();
  await app.pressButton('Add part');
  await app.pressButton('Oil filter');

  await app.pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('keeps what was typed when a teammate deletes the vehicle', async () => {
  const app = await openFormWithFilter();

  await app.submitRemotely('vehicle/delete', { id: vehicle.id });

  expect(await screen.findByText(/A teammate deleted this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil change');
});
