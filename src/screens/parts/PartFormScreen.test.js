import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { buildPart } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, openTab, pressButtons } from '../../../tests/support/screenControls.js';

const part = buildPart({ name: 'Oil filter', partNumber: 'B6Y1', brand: 'Mazda', qtyOnHand: '10' });

async function openForm(...buttonNames) {
  const app = await renderApp({ role: 'editor', records: { parts: [part] } });
  await openTab('Parts');
  await pressButtons(...buttonNames);
  return app;
}

async function expectServerPart(app, fields) {
  await waitFor(() =>
    expect(app.listServerRecords('parts')).toContainEqual(expect.objectContaining(fields)),
  );
}

test('saves a part with a decimal comma and a suggested brand', async () => {
  const app = await openForm('Add part');

  await fillFields({ Name: 'Air filter', Quantity: '2', 'Unit cost': '15,65' });
  await pressButtons('Mazda', 'Save');

  await expectServerPart(app, {
    name: 'Air filter',
    qtyOnHand: '2',
    minQty: '0',
    unitCost: '15.65',
    brand: 'Mazda',
  });
});

test('shows each validation error under its field', async () => {
  await openForm('Add part');

  await fillFields({ Minimum: 'two' });
  await pressButtons('Save');

  expect(await screen.findByText("Enter the part's name.")).toBeOnTheScreen();
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

test("warns about another part's number", async () => {
  await openForm('Add part');

  await fillFields({ 'Part number': 'b6y1 ' });

  expect(screen.getByText(/Oil filter already has this part number/)).toBeOnTheScreen();
});

test('keeps what a teammate used while the part was being renamed', async () => {
  const app = await openForm(/Oil filter/, 'Edit part');
  await fillFields({ Name: 'Oil filter, OEM' });

  await app.submitRemotely('part/moveStock', { id: randomUUID(), partId: part.id, delta: '-2' });
  await pressButtons('Save');

  await expectServerPart(app, { name: 'Oil filter, OEM', qtyOnHand: '8' });
});
