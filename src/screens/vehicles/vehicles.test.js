import { screen } from '@testing-library/react-native';

import {
  buildPart,
  buildServiceEntry,
  buildShoppingItem,
  buildTask,
  buildVehicle,
} from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, pressButtons, pressControl } from '../../../tests/support/screenControls.js';

const DATSUN_FIELDS = { Year: '1972', Make: 'Datsun', Model: '240Z', Mileage: '88,000' };

async function openVehicle(vehicle = buildVehicle(), records = {}) {
  const app = await renderApp({ records: { vehicles: [vehicle], ...records } });
  await pressButtons(/Mazda Miata/);
  return app;
}

async function fillNewVehicle(fields) {
  const app = await renderApp();
  await pressButtons('Add vehicle');
  await fillFields({ ...DATSUN_FIELDS, ...fields });
  return app;
}

describe('the vehicle form', () => {
  test('saves a 1972 car with a chassis number and no VIN', async () => {
    const app = await fillNewVehicle({ 'Chassis number': 'HLS30-56789' });

    await pressButtons('Save');

    await app.expectServerRecords('vehicles', [
      { chassisNumber: 'HLS30-56789', vin: null, mileage: 88000 },
    ]);
  });

  test('saves the livery and the unit', async () => {
    const app = await fillNewVehicle({ 'Race number': '46' });

    await pressControl('radio', 'Hatchback');
    await pressControl('radio', 'Red');
    await pressButtons('Counted in: Miles', 'Hours', 'Save');

    await app.expectServerRecords('vehicles', [
      {
        raceNumber: '46',
        bodyStyle: 'hatchback',
        paintColor: '#C8402F',
        mileageUnit: 'h',
      },
    ]);
  });

  test('stays open with a message when storage fails', async () => {
    const app = await fillNewVehicle();
    app.failStorageWrites();

    await pressButtons('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save on this phone/);
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('240Z');
  });

  test('asks before discarding what was typed', async () => {
    await fillNewVehicle();

    await pressButtons('Close', 'Keep editing');

    expect(await screen.findByLabelText('Model')).toHaveDisplayValue('240Z');
  });

  test('keeps what was typed when a teammate deletes the vehicle', async () => {
    const vehicle = buildVehicle();
    const app = await openVehicle(vehicle);
    await pressButtons('Edit vehicle');
    await fillFields({ Notes: 'Cage due in May' });

    await app.submitRemotely('vehicle/delete', { id: vehicle.id });

    expect(await screen.findByText(/A teammate deleted this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cage due in May');
  });
});

describe('the specs form', () => {
  const buildVehicleWithSpecs = () => buildVehicle({ specs: { Engine: '1.8 L', Oil: '5W-30' } });

  test('renames a spec', async () => {
    const app = await openVehicle(buildVehicleWithSpecs());

    await pressButtons('Edit specs');
    await fillFields({ 'Spec 2 name': '2' });
    await pressButtons('Save');

    await app.expectServerRecords('vehicles', [
      { specOrder: ['Engine', '2'], specs: { 2: '5W-30' } },
    ]);
  });

  test('reorders specs', async () => {
    const app = await openVehicle(buildVehicleWithSpecs());

    await pressButtons('Edit specs', 'Reorder', 'Move Oil up', 'Save');

    await app.expectServerRecords('vehicles', [{ specOrder: ['Oil', 'Engine'] }]);
  });

  test('removes a spec', async () => {
    const app = await openVehicle(buildVehicleWithSpecs());

    await pressButtons('Edit specs', 'Remove spec 1', 'Save');

    await app.expectServerRecords('vehicles', [{ specOrder: ['Oil'] }]);
  });
});

test('a reading below a service entry warns, then takes effect', async () => {
  const vehicle = buildVehicle();
  const app = await openVehicle(vehicle, {
    serviceEntries: [buildServiceEntry({ vehicleId: vehicle.id, mileage: 150000 })],
  });

  await pressButtons(/Update mileage/);
  await fillFields({ Mileage: '100' });
  expect(screen.getByText(/This is lower than 1 service entry/)).toBeOnTheScreen();
  await pressButtons('Save');

  await app.expectServerRecords('vehicles', [{ mileage: 100 }]);
});

test('an archived vehicle leaves the switcher and is listed apart', async () => {
  await openVehicle();

  await pressButtons('Archive', 'Back');

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Switch vehicle' })).toBeNull();
});

test('an archived vehicle can be restored', async () => {
  const app = await openVehicle(buildVehicle({ archived: true }));

  await pressButtons('Restore');

  await app.expectServerRecords('vehicles', [{ archived: false }]);
});

test('deleting a vehicle first names what goes with it', async () => {
  const vehicle = buildVehicle();
  await openVehicle(vehicle, { serviceEntries: [buildServiceEntry({ vehicleId: vehicle.id })] });

  await pressButtons('Delete vehicle');

  expect(await screen.findByText(/Its 1 service entry, 0 photos/)).toBeOnTheScreen();
});

test.each([
  ['Tasks due: 1', /Bleed brakes/],
  ['Parts needed: 1', /Front rotor/],
  ['On order: 1', /Zip ties/],
])('the count %p opens its list', async (countLabel, expectedText) => {
  await renderApp({
    records: {
      vehicles: [buildVehicle()],
      tasks: [
        buildTask({ title: 'Bleed brakes', dueDate: '2025-01-01' }),
        buildTask({ title: 'Someday' }),
      ],
      parts: [buildPart({ name: 'Front rotor', qtyOnHand: '1', minQty: '4' }), buildPart()],
      shoppingItems: [
        buildShoppingItem({ name: 'Zip ties', status: 'ordered' }),
        buildShoppingItem(),
      ],
    },
  });

  await pressButtons(countLabel);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
