import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, pressButtons } from '../../../tests/support/screenControls.js';

async function renderWithInvitation() {
  const app = await renderApp();
  const { user } = app.memoryApi.seedUser({ email: 'priya@example.com', displayName: 'Priya' });
  const garage = app.memoryApi.seedGarage({
    name: 'Night Shift',
    members: [{ userId: user.id, role: 'admin' }],
  });
  await app.memoryApi.requestAs(user.id, 'POST', `/garages/${garage.id}/invites`, {
    email: app.account.email,
    role: 'editor',
  });
  await app.restartApp();
  await pressButtons('Switch garage: Pit Crew, invitation waiting');
}

test('a later launch reopens the garage that was created', async () => {
  const app = await renderApp({ session: 'noGarage' });
  await pressButtons('Create garage');
  await fillFields({ 'Garage name': 'Home' });
  await pressButtons('Create garage');
  await screen.findByRole('button', { name: 'Add vehicle' });

  await app.restartApp();

  expect(await screen.findByRole('button', { name: 'Switch garage: Home' })).toBeOnTheScreen();
});

test('accepting an invitation opens its garage', async () => {
  await renderWithInvitation();

  await pressButtons('Accept');

  expect(
    await screen.findByRole('button', { name: 'Switch garage: Night Shift' }),
  ).toBeOnTheScreen();
});

test('declining an invitation removes it', async () => {
  await renderWithInvitation();
  await screen.findByText('Night Shift');

  await pressButtons('Decline');

  await waitFor(() => expect(screen.queryByText('Night Shift')).toBeNull());
});

test('creating a garage is disabled offline, with the reason', async () => {
  const app = await renderApp();
  await pressButtons('Switch garage: Pit Crew');

  await app.setAirplaneMode(true);

  expect(await screen.findByText('Creating a garage needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create garage' })).toBeDisabled();
});
