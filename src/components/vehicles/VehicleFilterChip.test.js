import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { openTab, pressButtons } from '../../../tests/support/screenControls.js';

test('the filter ends when its vehicle is archived', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ nickname: 'Parts car' })];
  const app = await renderApp({ records: { vehicles } });
  await openTab('Tasks');
  await pressButtons('Vehicle', 'Parts car');
  await screen.findByText('Nothing found for Parts car.');

  await app.submitRemotely('vehicle/update', { id: vehicles[1].id, changes: { archived: true } });

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});
