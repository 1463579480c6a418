import { screen } from '@testing-library/react-native';

import {
  buildPart,
  buildServiceEntry,
  buildStockMovement,
  buildVehicle,
} from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, openTab, pressButtons } from '../../../tests/support/screenControls.js';

const part = buildPart({ name: 'Front rotor', qtyOnHand: '1', minQty: '4' });

async function openPart({ role = 'editor', ...records } = {}) {
  const app = await renderApp({ role, records: { parts: [part], ...records } });
  await openTab('Parts');
  await pressButtons(/Front rotor/);
  return app;
}

test('takes stock down to zero and no further', async () => {
  await openPart();

  await pressButtons('Decrease stock');

  expect(await screen.findByLabelText('0 on hand, minimum 4')).toBeOnTheScreen();
  expect(screen.getByText('Taken out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Decrease stock' })).toBeDisabled();
});

test('sets the stock with a recount', async () => {
  await openPart();

  await pressButtons('Recount');
  await fillFields({ 'How many are there?': '6,5' });
  await pressButtons('Save count');

  expect(await screen.findByLabelText('6.5 on hand, minimum 4')).toBeOnTheScreen();
});

test('names the job, the vehicle and the person of a use', async () => {
  const vehicle = buildVehicle({ nickname: 'Blue Streak' });
  const entry = buildServiceEntry({ vehicleId: vehicle.id, title: 'Brake job' });
  const movement = buildStockMovement({
    partId: part.id,
    reason: 'service',
    delta: '-2',
    count: null,
    sourceId: entry.id,
    actorId: null,
    occurredAt: '2025-01-09T11:00:00.000Z',
  });

  await openPart({ vehicles: [vehicle], serviceEntries: [entry], stockMovements: [movement] });

  expect(screen.getByRole('button', { name: /Brake job/ })).toHaveTextContent(
    /Blue Streak · Former member · Jan \d+, 2025−2/,
  );
});

test('prefills a shopping item with the shortage', async () => {
  await openPart();

  await pressButtons('More actions', 'Add to shopping', 'Save');

  expect(await screen.findByText('3 on the shopping list')).toBeOnTheScreen();
});

test('deletes the part after a confirmation', async () => {
  await openPart();

  await pressButtons('More actions', 'Delete part', 'Delete');

  expect(await screen.findByText('Empty shelves')).toBeOnTheScreen();
});

test('says so when a teammate deletes the part', async () => {
  const app = await openPart();

  await app.submitRemotely('part/delete', { id: part.id });

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});

test('gives a Viewer no write control', async () => {
  await openPart({ role: 'viewer' });

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
});
