import { screen } from '@testing-library/react-native';

import { buildPart, buildServicePart } from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../tests/support/renderVehicleTab.js';
import { fillFields, pressButtons, pressControl } from '../../../tests/support/screenControls.js';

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
  await openInstalledParts();

  await pressControl('radio', 'Replaced');

  expect(await screen.findByText('Replaced Jun 14, 2025 after 2,938 mi')).toBeOnTheScreen();
});

test("edits a consumable's date, mileage, quantity, cost, position and notes", async () => {
  const app = await openInstalledParts({ serviceParts: [servicePart] });
  await pressControl('radio', 'Consumables');
  await pressButtons(/Oil filter/);

  await pressButtons(/^Date/);
  await app.pickDate('2025-09-10');
  await fillFields({ Mileage: '149100', Quantity: '2', 'Cost each': '9,50' });
  await pressButtons('Front left');
  await fillFields({ Notes: 'The first one leaked' });
  await pressButtons('Save');

  expect(await screen.findByText('Fitted Sep 10, 2025 at 149,100 mi')).toBeOnTheScreen();
  await app.expectServerRecords('serviceParts', [
    { quantity: '2', cost: '9.5', position: 'Front left', notes: 'The first one leaked' },
  ]);
});

test('a part that is no longer on the car moves to Replaced', async () => {
  await openInstalledParts({ serviceParts: [servicePart] });

  await pressButtons(/Oil filter/);
  await pressControl('switch', 'No longer on the car');
  await pressButtons('Save');
  await pressControl('radio', 'Replaced');

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});

test('"+" opens the service form at the part picker', async () => {
  await openInstalledParts();

  await pressButtons('Add installed part', 'Front hubs');

  expect(await screen.findByRole('button', { name: 'Edit Front hubs' })).toBeOnTheScreen();
});

test('a Viewer has no "+"', async () => {
  await openInstalledParts({ role: 'viewer' });

  expect(await screen.findByText('Front hubs × 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add installed part' })).toBeNull();
});

test('for a Viewer, a part opens its entry', async () => {
  await openInstalledParts({ role: 'viewer' });

  await pressButtons(/Oil filter/);

  expect(await screen.findByRole('heading', { name: 'Oil change' })).toBeOnTheScreen();
});
