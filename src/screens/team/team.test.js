import { screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, pressButtons } from '../../../tests/support/screenControls.js';

async function openTeam({ role, teammateRole = 'editor' } = {}) {
  const app = await renderApp({ role, members: [buildMember({ role: teammateRole })] });
  await pressButtons('Account', 'Team');
  return app;
}

async function sendInvite(email) {
  await pressButtons('Invite a teammate');
  await fillFields({ 'E-mail': email });
  await pressButtons('Send invitation');
}

test('a revoked invitation leaves the list', async () => {
  await openTeam();
  await sendInvite(' Crew@Example.com ');

  await pressButtons(/crew@example.com/, 'Revoke');

  await waitFor(() => expect(screen.getByRole('status')).toHaveTextContent('Invitation revoked'));
  expect(screen.queryByText('crew@example.com')).toBeNull();
});

test('inviting a member again is refused', async () => {
  await openTeam();

  await sendInvite('sam@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent('That person is already on the team.');
});

test('an Admin who steps down loses the team controls', async () => {
  await openTeam({ teammateRole: 'admin' });

  await pressButtons(/\(you\)/, 'Editor', 'Step down');

  expect(await screen.findByRole('status')).toHaveTextContent('Role changed to Editor');
  expect(screen.queryByRole('button', { name: /Invite|Sam/ })).toBeNull();
});

test('a Viewer sees the members and no control', async () => {
  await openTeam({ role: 'viewer', teammateRole: 'admin' });

  expect(await screen.findByText('Sam Okafor')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('inviting is disabled offline, with the reason', async () => {
  const app = await openTeam();

  await app.setAirplaneMode(true);

  expect(await screen.findByText('Managing the team needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite a teammate' })).toBeDisabled();
});
