import { screen } from '@testing-library/react-native';

import { buildMember } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, pressButtons } from '../../../tests/support/screenControls.js';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButtons('Account', 'Settings');
  return app;
}

test('a new display name reaches the team', async () => {
  const app = await openSettings();

  await pressButtons('Name');
  await fillFields({ 'Your name': 'Dana W.' });
  await pressButtons('Save');

  await app.expectServerRecords('members', [{ displayName: 'Dana W.' }]);
});

test('a wrong current password is named as the cause', async () => {
  await openSettings();

  await pressButtons('Change password');
  await fillFields({
    'Current password': 'not the password',
    'New password': 'a brand new password',
  });
  await pressButtons('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('That is not your current password.');
});

test('the last Admin leaves by making a teammate an Admin', async () => {
  const app = await openSettings({ members: [buildMember()] });

  await pressButtons('Leave garage', 'Make Sam Okafor an Admin', 'Leave');

  expect(
    await screen.findByRole('heading', { name: 'Create your first garage' }),
  ).toBeOnTheScreen();
  expect(app.listServerRecords('members')).toMatchObject([
    { displayName: 'Sam Okafor', role: 'admin' },
  ]);
});

test('signing out returns to Sign in', async () => {
  await openSettings();

  await pressButtons('Sign out', 'Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing out with a pending change warns first', async () => {
  const app = await renderApp();
  await screen.findByRole('button', { name: 'Add vehicle' });
  await app.setAirplaneMode(true);
  await pressButtons('Create', 'Add task');
  await fillFields({ Title: 'Order decals' });

  await pressButtons('Save', 'Account', 'Settings', 'Sign out');

  expect(await screen.findByText(/You will lose 1 change/)).toBeOnTheScreen();
});

test('account deletion lists the garage that goes with it', async () => {
  await openSettings();

  await pressButtons('Delete account');

  expect(await screen.findByText(/Only you are in it, so it goes/)).toBeOnTheScreen();
});
