import { screen } from '@testing-library/react-native';

import { buildServiceEntry } from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../tests/support/renderVehicleTab.js';
import { fillFields, pressButtons, pressControl } from '../../../tests/support/screenControls.js';

const { vehicle, entry, records } = buildOilChangeRecords();
const brakeJob = buildServiceEntry({
  vehicleId: vehicle.id,
  type: 'brakes',
  title: 'Rear pads',
  date: '2025-10-02',
  laborCost: '60',
});

function openHistory({ role, serviceEntries = [entry, brakeJob] } = {}) {
  return renderVehicleTab('Service History', { role, records: { ...records, serviceEntries } });
}

test('lists entries under their month with mileage, part count and cost', async () => {
  await openHistory();

  expect(await screen.findByRole('heading', { name: 'September 2025' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'October 2025' })).toBeOnTheScreen();
  expect(screen.getByText('Sep 8 · 149,000 mi · 1 part')).toBeOnTheScreen();
  expect(screen.getByText('$8.95')).toBeOnTheScreen();
});

test('finds an entry by the name of its part', async () => {
  await openHistory();

  await fillFields({ 'Search titles, notes, parts': 'filter' });

  expect(await screen.findByText('1 of 2 entries')).toBeOnTheScreen();
  expect(screen.getByText('Oil change')).toBeOnTheScreen();
});

test('filters by type until the chip is tapped again', async () => {
  await openHistory();

  await pressControl('radio', 'Brakes');
  expect(screen.queryByText('Oil change')).toBeNull();

  await pressControl('radio', 'Brakes');
  expect(screen.getByText('Oil change')).toBeOnTheScreen();
});

test('filters by a date range', async () => {
  const app = await openHistory();

  await pressButtons('Any date', 'From: Any');
  await app.pickDate('2025-10-01');
  await pressButtons('Show entries');

  expect(await screen.findByRole('button', { name: 'Since Oct 1, 2025' })).toBeOnTheScreen();
  expect(screen.getByText('Rear pads')).toBeOnTheScreen();
  expect(screen.queryByText('Oil change')).toBeNull();
});

test('names the filters that match nothing, and clears them', async () => {
  await openHistory();

  await fillFields({ 'Search titles, notes, parts': 'clutch' });
  await pressControl('radio', 'Engine');
  expect(await screen.findByText('Nothing found for “clutch” · Engine.')).toBeOnTheScreen();

  await pressButtons('Clear filters');
  expect(await screen.findByText('Oil change')).toBeOnTheScreen();
});

test('opens spending by type and month for a chosen year', async () => {
  await openHistory();

  await pressButtons(/^Spending/);
  await pressControl('radio', '2025');

  expect(await screen.findByText('$68.95')).toBeOnTheScreen();
  expect(screen.getByText('Highest: October 2025, $60')).toBeOnTheScreen();
  expect(screen.getByLabelText('Brakes, share of spending')).toHaveAccessibilityValue({ now: 87 });
});

test('an empty history offers logging and importing', async () => {
  await openHistory({ serviceEntries: [] });

  expect(await screen.findByRole('button', { name: 'Log service' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import history' })).toBeOnTheScreen();
});

test('a Viewer can export but not log or import', async () => {
  await openHistory({ role: 'viewer' });

  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Log service|Import/ })).toBeNull();
});
