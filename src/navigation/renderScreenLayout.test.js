import { screen } from '@testing-library/react-native';

import { buildPart, buildVehicle } from '../../tests/support/builders.js';
import { renderApp } from '../../tests/support/renderApp.js';

test('a hidden tab ignores a change until it is shown again', async () => {
  const part = buildPart({ name: 'Oil filter', qtyOnHand: '1', minQty: '0' });
  const app = await renderApp({ records: { vehicles: [buildVehicle()], parts: [part] } });
  await app.user.press(await screen.findByRole('tab', { name: 'Parts' }));
  await app.user.press(screen.getByRole('tab', { name: 'Garage' }));

  const changes = { name: 'Air filter', minQty: '2' };
  await app.submitRemotely('part/update', { id: part.id, changes, previousValues: {} });
  await screen.findByRole('button', { name: 'Parts needed: 1' });
  expect(screen.getByText('Oil filter', { includeHiddenElements: true })).toBeOnTheScreen();

  await app.user.press(screen.getByRole('tab', { name: 'Parts' }));
  expect(screen.getByText('Air filter')).toBeOnTheScreen();
});
