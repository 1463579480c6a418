import { screen } from '@testing-library/react-native';

import { buildPart, buildShoppingItem, buildVehicle } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { openTab, pressButtons, pressControl } from '../../../tests/support/screenControls.js';

const vehicle = buildVehicle({ nickname: 'Blue Streak' });
const otherVehicle = buildVehicle({ nickname: 'The Fridge' });
const rotor = buildPart({
  name: 'Front rotor',
  partNumber: '120-45061',
  category: 'Brakes',
  location: 'Shelf A',
  qtyOnHand: '1',
  minQty: '4',
  unitCost: '32',
  vehicleId: vehicle.id,
});
const oil = buildPart({
  name: 'Gear oil',
  category: 'Fluids',
  qtyOnHand: '3.7',
  minQty: '5',
  unitCost: '10',
});
const belt = buildPart({
  name: 'Fan belt',
  category: 'Engine',
  qtyOnHand: '2',
  minQty: '1',
  vehicleId: otherVehicle.id,
});

async function openParts({ role = 'editor', ...records } = {}) {
  const app = await renderApp({
    role,
    records: { vehicles: [vehicle, otherVehicle], parts: [rotor, oil, belt], ...records },
  });
  await openTab('Parts');
  return app;
}

test('shows each part against its minimum, and the cost to restock', async () => {
  await openParts();

  expect(screen.getByText('120-45061 · Shelf A')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 on hand, minimum 4')).toBeOnTheScreen();
  expect(screen.getByText('Need 3')).toBeOnTheScreen();
  expect(screen.getByText('About $109 to restock')).toBeOnTheScreen();
});

test('shows what is still short after an order', async () => {
  await openParts({
    shoppingItems: [buildShoppingItem({ partId: rotor.id, qty: '2', status: 'ordered' })],
  });

  expect(screen.getByRole('button', { name: /Front rotor/ })).toHaveTextContent(
    /1 still short2 ordered/,
  );
});

test('adds the exact shortage of each needed part to shopping, once', async () => {
  const app = await openParts({ parts: [oil, belt] });

  await pressButtons('Add needed to shopping');
  await screen.findByText('1 item added to shopping');
  await pressButtons('Add needed to shopping');

  expect(
    await screen.findByText('Every needed part is already on the shopping list'),
  ).toBeOnTheScreen();
  await app.expectServerRecords('shoppingItems', [{ name: 'Gear oil', qty: '1.3' }]);
});

test('names a search with no match and clears it', async () => {
  const { user } = await openParts();
  await pressControl('radio', 'Needed 2');
  await user.type(screen.getByLabelText('Name, part number, location'), 'belt');
  expect(screen.getByText('Nothing found for “belt” · Needed.')).toBeOnTheScreen();

  await pressButtons('Clear filters');

  expect(screen.getByText('Fan belt')).toBeOnTheScreen();
});

test('lists a vehicle’s parts before the parts for any vehicle', async () => {
  await openParts();

  await pressButtons('Vehicle', 'Blue Streak');

  await screen.findByRole('heading', { name: 'For any vehicle' });
  const names = screen
    .getAllByText(/Front rotor|Gear oil|Fan belt/)
    .map((text) => text.props.children);
  expect(names).toEqual(['Front rotor', 'Gear oil']);
});

test('groups by location', async () => {
  await openParts();

  await pressButtons('By category', 'By location');

  expect(await screen.findByRole('heading', { name: 'Shelf A' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No location' })).toBeOnTheScreen();
});

test('gives a Viewer no write control', async () => {
  await openParts({ role: 'viewer' });

  expect(screen.getByText('2 parts below minimum')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add|^Import/ })).toBeNull();
});
