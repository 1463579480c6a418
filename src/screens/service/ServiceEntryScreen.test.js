import { screen } from '@testing-library/react-native';

import { buildPart } from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../tests/support/renderVehicleTab.js';
import { fillFields, pressButtons } from '../../../tests/support/screenControls.js';

const { entry, part, servicePart, records } = buildOilChangeRecords();

async function openEntry({ role, ...otherRecords } = {}) {
  const app = await renderVehicleTab('Service History', {
    role,
    records: { ...records, ...otherRecords },
  });
  await pressButtons(/Oil change/);
  return app;
}

test("a part follows its entry's new mileage", async () => {
  const app = await openEntry();

  await pressButtons('Edit entry');
  await fillFields({ Mileage: '149,500' });
  await pressButtons('Save');

  expect(await screen.findByText('149,500 mi')).toBeOnTheScreen();
  await app.expectServerRecords('serviceParts', [{ mileage: 149_500, hasOwnMileage: false }]);
});

test("saving the form keeps a teammate's change to a part", async () => {
  const app = await openEntry();
  await pressButtons('Edit entry');
  await fillFields({ Title: 'Oil and filter' });

  await app.submitRemotely('servicePart/update', {
    id: servicePart.id,
    changes: { quantity: '2' },
  });
  await pressButtons('Save');

  await app.expectServerRecords('serviceEntries', [{ title: 'Oil and filter' }]);
  await app.expectServerRecords('serviceParts', [{ quantity: '2' }]);
});

test('adds a part to a stored entry', async () => {
  const app = await openEntry({ serviceParts: [] });

  await pressButtons('Add part', 'Oil filter', 'Save');

  await app.expectServerRecords('parts', [{ qtyOnHand: '2' }]);
});

test('relinking a part returns stock to the old part and takes it from the new one', async () => {
  const app = await openEntry({
    parts: [part, buildPart({ name: 'Race filter', qtyOnHand: '8' })],
  });

  await pressButtons(/Oil filter/, 'Inventory part: Oil filter', 'Race filter', 'Save');

  await app.expectServerRecords('serviceParts', [{ name: 'Race filter' }]);
  const stock = app.listServerRecords('parts').map(({ name, qtyOnHand }) => [name, qtyOnHand]);
  expect(Object.fromEntries(stock)).toEqual({ 'Oil filter': '4', 'Race filter': '7' });
});

test('deleting a part returns it to stock, also from a changed editor', async () => {
  const app = await openEntry();
  await pressButtons(/Oil filter/);
  await fillFields({ Quantity: '0' });

  await pressButtons('Delete from entry', 'Delete');

  expect(await screen.findByRole('button', { name: 'Edit entry' })).toBeOnTheScreen();
  await app.expectServerRecords('parts', [{ qtyOnHand: '4' }]);
});

test('deleting the entry says what returns to stock', async () => {
  const app = await openEntry();

  await pressButtons('Delete entry');
  expect(await screen.findByText('1 part returns to stock.')).toBeOnTheScreen();
  await pressButtons('Delete');

  expect(await screen.findByText('No service yet')).toBeOnTheScreen();
  await app.expectServerRecords('parts', [{ qtyOnHand: '4' }]);
});

test('"Log again" starts a new entry with the same parts at the current mileage', async () => {
  await openEntry();

  await pressButtons('Log again');

  expect(await screen.findByRole('button', { name: 'Edit Oil filter' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('150,000');
});

test('says so when a teammate deletes the entry', async () => {
  const app = await openEntry();

  await app.submitRemotely('serviceEntry/delete', { id: entry.id });

  expect(await screen.findByText(/This service entry was deleted/)).toBeOnTheScreen();
});

test('a Viewer sees the parts, and Back is the only button', async () => {
  await openEntry({ role: 'viewer' });

  expect(await screen.findByText('Oil filter')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});
