import { screen } from '@testing-library/react-native';

import { buildPart, buildServicePart } from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../tests/support/renderVehicleTab.js';

const { entry, part, servicePart, records } = buildOilChangeRecords();
const hub = buildPart({ name: 'Front hubs', lifeMileage: 3000, lifeUnit: 'mi' });
const hubValues = { serviceEntryId: entry.id, partId: hub.id, name: hub.name, quantity: '2' };
const allServiceParts = [
  servicePart,
  buildServicePart({ ...hubValues, date: '2025-06-14', mileage: 146_938 }),
  buildServicePart({ ...hubValues, date: '2024-05-01', mileage: 144_000 }),
];

function openInstalledParts({ role, serviceParts = allServiceParts } = {}) {
  return renderVehicleTab('Installed Parts', {
    role,
    records: { ...records, parts: [part, hub], serviceParts },
  });
}

test('lists a part past its life under "Watch these"', async () => {
  await openInstalledParts();

  expect(await screen.findByRole('heading', { name: 'Watch these' })).toBeOnTheScreen();
  expect(screen.getByText('Front hubs × 2')).toBeOnTheScreen();
  expect(screen.getByText('3,062 of 3,000 mi · past its life')).toBeOnTheScreen();
});

test('Replaced says how long a part lasted', async () => {
  const app = await openInstalledParts();

  await app.pressControl('radio', 'Replaced');

  expect(await screen.findByText('Replaced Jun 14, 2025 after 2,938 mi')).toBeOnTheScreen();
});

test("edits a consumable's date, mileage, quantity, cost, position and notes", async () => {
  const app = await openInstalledParts({ serviceParts: [servicePart] });
  await app.pressControl('radio', 'Consumables');
  await app.pressButton(/Oil filter/);

  await app.pressButton(/^Date/);
  await app.pickDate('2025-09-10');
  await app.fillField('Mileage', '149100');
  await app.fillField('Quantity', '2');
  await app.fillField('Cost each', '9,50');
  await app.pressButton('Front left');
  await app.fillField('Notes', 'The first one leaked');
  await app.pressButton('Save');

  expect(await screen.findByText('Fitted Sep 10, 2025 at 149,100 mi')).toBeOnTheScreen();
  await app.expectServerRecords('serviceParts', [
    { quantity: '2', cost: '9.5', position: 'Front left', notes: 'The first one leaked' },
  ]);
});

test('a part that is no longer on the car moves to Replaced', async () => {
  const app = await openInstalledParts({ serviceParts: [servicePart] });

  await app.pressButton(/Oil filter/);
  await app.pressControl('switch', 'No longer on the car');
  await app.pressButton('Save');
  await app.pressControl('radio', 'Replaced');

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});

test('"+" opens the service form at the part picker', async () => {
  const app = await openInstalledParts();

  await app.pressButton('Add installed part');
  await app.pressButton('Front hubs');

  expect(await screen.findByRole('button', { name: 'Edit Front hubs' })).toBeOnTheScreen();
});

test('a Viewer has no "+", and a part opens its entry', async () => {
  const app = await openInstalledParts({ role: 'viewer' });
  expect(screen.queryByRole('button', { name: 'Add installed part' })).toBeNull();

  await app.pressButton(/Oil filter/);

  expect(await screen.findByRole('heading', { name: 'Service entry' })).toBeOnTheScreen();
});
