import { screen } from '@testing-library/react-native';

import { buildShoppingItem, buildVehicle } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { openTab, pressButtons } from '../../../tests/support/screenControls.js';

test('editing an item that was deleted under its open menu says that it is gone', async () => {
  const item = buildShoppingItem({ name: 'Zip ties' });
  const app = await renderApp({ records: { shoppingItems: [item] } });
  await openTab('Shopping');
  await pressButtons(/^Zip ties/);
  await app.submitRemotely('shoppingItem/delete', { id: item.id });
  await screen.findByText('Nothing on the list', { includeHiddenElements: true });

  await pressButtons('Edit item');

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});

test('the mileage of a vehicle that was deleted under the open picker cannot be saved', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ nickname: 'Parts car' })];
  const app = await renderApp({ records: { vehicles } });
  await screen.findByText('Parts car');
  await pressButtons('Create', 'Update mileage');
  await app.submitRemotely('vehicle/delete', { id: vehicles[1].id });

  await pressButtons('Parts car');

  expect(await screen.findByText(/A teammate deleted this/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
