import { screen } from '@testing-library/react-native';

import { buildPart } from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../tests/support/renderVehicleTab.js';

const { entry, part, servicePart, records } = buildOilChangeRecords();

async function openEntry({ role, ...otherRecords } = {}) {
  const app = await renderVehicleTab('Service History', {
    role,
    records: { ...records, ...otherRecords },
  });
  await app.pressButton(/Oil change/);
  return app;
}

test("a part follows its entry's new mileage", async () => {
  const app = await openEntry();

  await app.pressButton('Edit entry');
  await app.fillField('Mileage', '149,500');
  await app.pressButton('Save');

  expect(await screen.findByText('149,500 mi')).toBeOnTheScreen();
  await app.expectServerRecords('serviceParts', [{ mileage: 149_500, hasOwnMileage: false }]);
});

test("saving the form keeps a teammate's change to a part", async () => {
  const app = await openEntry();
  await app.pressButton('Edit entry');
  await app.fillField('Title', 'Oil and filter');

  await app.submitRemotely('servicePart/update', {
    id: servicePart.id,
    changes: { quantity: '2' },
  });
  await app.pressButton('Save');

  await app.expectServerRecords('serviceEntries', [{ title: 'Oil and filter' }]);
  await app.expectServerRecords('serviceParts', [{ quantity: '2' }]);
});

test('adds a part to a stored entry', async () => {
  const app = await openEntry({ serviceParts: [] });

  await app.pressButton('Add part');
  await app.pressButton('Oil filter');
  await app.pressButton('Save');

  await app.expectServerRecords('parts', [{ qtyOnHand: '2' }]);
});

test('relinking a part returns stock to the old part and takes it from the new one', async () => {
  const app = await openEntry({
    parts: [part, buildPart({ name: 'Race filter', qtyOnHand: '8' })],
  });

  await app.pressButton(/Oil filter/);
  await app.pressButton('Inventory part: Oil filter');
  await app.pressButton('Race filter');
  await app.pressButton('Save');

  await app.expectServerRecords('serviceParts', [{ name: 'Race filter' }]);
  const stock = app.listServerRecords('parts').map(({ name, qtyOnHand }) => [name, qtyOnHand]);
  expect(Object.fromEntries(stock)).toEqual({ 'Oil filter': '4', 'Race filter': '7' });
});

test('deleting a part returns it to stock, also from a changed editor', async () => {
  const app = await openEntry();
  await app.pressButton(/Oil filter/);
  await app.fillField('Quantity', '0');

  await app.pressButton('Delete from entry');
  await app.pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Edit entry' })).toBeOnTheScreen();
  await app.expectServerRecords('parts', [{ qtyOnHand: '4' }]);
});

test('deleting the entry says what returns to stock', async () => {
  const app = await openEntry();

  await app.pressButton('Delete entry');
  expect(await screen.findByText('1 part returns to stock.')).toBeOnTheScreen();
  await app.pressButton('Delete');

  expect(await screen.findByText('No service yet')).toBeOnTheScreen();
  await app.expectServerRecords('parts', [{ qtyOnHand: '4' }]);
});

test('"Log again" starts a new entry with the same parts at the current mileage', async () => {
  const app = await openEntry();

  await app.pressButton('Log again');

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
