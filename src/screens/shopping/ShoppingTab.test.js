import { screen } from '@testing-library/react-native';

import { buildMember, buildPart, buildShoppingItem } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, openTab, pressButtons } from '../../../tests/support/screenControls.js';

const part = buildPart({ name: 'Oil filter', partNumber: 'B6Y1', qtyOnHand: '3', unitCost: '9' });

function buildLinkedItem(status) {
  return buildShoppingItem({ name: 'Oil filter', partId: part.id, qty: '4', status });
}

async function openShopping(shoppingItems, options) {
  const app = await renderApp({
    role: 'editor',
    records: { parts: [part], shoppingItems },
    ...options,
  });
  await openTab('Shopping');
  return app;
}

test('adds a typed line and links it to the part of that name', async () => {
  const { user } = await openShopping([]);

  await user.type(screen.getByLabelText('Add something to buy'), '4x oil filter', {
    submitEditing: true,
  });

  expect(await screen.findByText('Oil filter × 4')).toBeOnTheScreen();
  expect(screen.getByText('B6Y1 · about $36')).toBeOnTheScreen();
});

test('refuses an overlong line and keeps its text', async () => {
  await openShopping([]);

  await fillFields({ 'Add something to buy': 'x'.repeat(201) });
  await pressButtons('Add');

  expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add something to buy')).toHaveDisplayValue('x'.repeat(201));
});

test('advances an item and undoes it', async () => {
  await openShopping([buildLinkedItem('needed')]);
  await pressButtons('Needed. Mark Oil filter ordered');
  await screen.findByRole('heading', { name: 'Ordered · 1' });

  await pressButtons('Undo');

  expect(await screen.findByRole('heading', { name: 'Needed · 1' })).toBeOnTheScreen();
});

test('marks a needed item bought and offers to add it to stock', async () => {
  const { expectServerRecords } = await openShopping([buildLinkedItem('needed')]);

  await pressButtons(/^Oil filter × 4/, 'Mark bought');
  await screen.findByText('Oil filter goes from 3 to 7 on hand.');
  await pressButtons('Add 4');

  await expectServerRecords('parts', [{ qtyOnHand: '7' }]);
});

test('adds to stock from the menu after "Not now"', async () => {
  const { expectServerRecords } = await openShopping([buildLinkedItem('picked_up')]);
  await pressButtons('Picked up. Mark Oil filter bought', 'Not now');

  await pressButtons(/^Oil filter × 4/, 'Add to stock');

  await expectServerRecords('parts', [{ qtyOnHand: '7' }]);
});

test('makes no second offer for an item that is already in stock', async () => {
  const item = { ...buildLinkedItem('picked_up'), restockedAt: '2026-01-01T00:00:00.000Z' };
  await openShopping([item]);

  await pressButtons('Picked up. Mark Oil filter bought');

  expect(await screen.findByText('Oil filter marked bought')).toBeOnTheScreen();
  expect(screen.queryByText('Add to stock?')).toBeNull();
});

test('moves an item back one status', async () => {
  const { expectServerRecords } = await openShopping([buildLinkedItem('picked_up')]);

  await pressButtons(/^Oil filter × 4/, 'Move back');

  await expectServerRecords('shoppingItems', [{ status: 'ordered' }]);
});

test('shows old bought items only on request', async () => {
  const item = buildShoppingItem({
    name: 'Fuel jug',
    status: 'bought',
    editedAt: '2020-01-01T00:00:00.000Z',
  });
  await openShopping([item]);
  expect(screen.queryByText(/Fuel jug/)).toBeNull();

  await pressButtons('Show 1 bought earlier');

  expect(screen.getByText(/Fuel jug/)).toBeOnTheScreen();
});

test('saves an item with a linked part, an assignee and notes', async () => {
  const member = buildMember({ displayName: 'Marcus Okafor', role: 'editor' });
  const { expectServerRecords } = await openShopping([], { members: [member] });

  await pressButtons(
    'Add item',
    'Linked part: None',
    /Oil filter/,
    'Who gets it: Anyone',
    'Marcus Okafor',
  );
  await fillFields({ Notes: 'Dealer only' });
  await pressButtons('Save');

  await expectServerRecords('shoppingItems', [
    {
      name: 'Oil filter',
      partId: part.id,
      qty: '1',
      assigneeId: member.userId,
      notes: 'Dealer only',
    },
  ]);
});

test('shows a Viewer the status with no write control', async () => {
  await openShopping([buildLinkedItem('ordered')], { role: 'viewer' });

  expect(screen.getByText('Ordered')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Mark/ })).toBeNull();
  expect(screen.queryByLabelText('Add something to buy')).toBeNull();
});
