import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../tests/support/builders.js';
import { renderApp } from '../tests/support/renderApp.js';
import { pressButtons } from '../tests/support/screenControls.js';

test('a render error shows a recovery screen that leads back to the garage', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ records: { vehicles: [buildVehicle({ specOrder: null })] } });

  await pressButtons(/Mazda Miata/);
  expect(await screen.findByRole('heading', { name: 'Something broke' })).toBeOnTheScreen();
  await pressButtons('Try again');

  expect(await screen.findByRole('button', { name: 'Switch garage: Pit Crew' })).toBeOnTheScreen();
});
