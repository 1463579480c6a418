import { screen } from '@testing-library/react-native';

import { buildChecklistRun, buildPart } from '../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../tests/support/oilChangeRecords.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import {
  fillFields,
  openTab,
  pressButtons,
  pressControl,
} from '../../../tests/support/screenControls.js';

const { vehicle, part, records } = buildOilChangeRecords();

async function openVehicleOffline(otherRecords) {
  const app = await renderApp({ records: { ...records, ...otherRecords } });
  await pressButtons(/Mazda Miata/);
  await app.setAirplaneMode(true);
}

async function editServicePartOffline() {
  await openVehicleOffline({ parts: [part, buildPart({ name: 'Front rotor' })] });
  await openTab('Installed Parts');
  await pressButtons(/Oil filter/);
  await fillFields({ Quantity: '2' });
  await pressButtons('Save');
}

test('an entry is pending while an edit of one of its parts is', async () => {
  await editServicePartOffline();

  await openTab('Service History');

  expect(await screen.findByRole('button', { name: /Oil change/ })).toHaveTextContent(/Pending/);
});

test('only the part whose stock a pending change moves is pending', async () => {
  await editServicePartOffline();

  await pressButtons('Back');
  await openTab('Parts');

  expect(await screen.findByRole('button', { name: /Oil filter/ })).toHaveTextContent(/Pending/);
  expect(screen.getByRole('button', { name: /Front rotor/ })).not.toHaveTextContent(/Pending/);
});

test('only the step that was ticked offline is pending', async () => {
  const run = buildChecklistRun({
    vehicleId: vehicle.id,
    name: 'Tech',
    items: ['Lug nuts', 'Harness'],
  });
  await openVehicleOffline({ checklistRuns: [run] });
  await openTab('Checklists');
  await pressButtons(/Tech/);

  await pressControl('checkbox', 'Lug nuts');

  expect(screen.getByRole('checkbox', { name: 'Lug nuts' })).toContainElement(
    await screen.findByLabelText('Pending'),
  );
});
