import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp.js';
import { fillFields, pressButtons } from '../../../tests/support/screenControls.js';

async function signIn({ email, password }) {
  await fillFields({ 'E-mail': email, Password: password });
  await pressButtons('Sign in');
}

test("signing in leads to the user's garages, with the role in each", async () => {
  const app = await renderApp({ session: 'signedOut', role: 'editor' });

  await signIn(app.account);

  expect(await screen.findByRole('button', { name: /Pit Crew/ })).toHaveTextContent(/Editor/);
});

test('a wrong password is refused', async () => {
  const app = await renderApp({ session: 'signedOut' });

  await signIn({ ...app.account, password: 'not the password' });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "That e-mail and password don't match.",
  );
});

test('signing in without a connection says so', async () => {
  const app = await renderApp({ session: 'signedOut' });
  await app.setAirplaneMode(true);

  await signIn(app.account);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach the server/);
});

test('a short password is refused at sign-up', async () => {
  await renderApp({ session: 'signedOut' });

  await pressButtons('Create an account');
  await fillFields({ 'E-mail': 'new@example.com', Password: 'short' });
  await pressButtons('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 10 characters.');
});

test('a magic link signs in while the app is open', async () => {
  const app = await renderApp({ session: 'signedOut' });
  await fillFields({ 'E-mail': app.account.email });
  await pressButtons('E-mail me a sign-in link');
  await screen.findByLabelText('Code');

  await app.openLink(`pitcart://magic?token=${app.memoryApi.sentMail.at(-1).token}`);

  expect(await screen.findByRole('heading', { name: 'Your garages' })).toBeOnTheScreen();
});

test('an expired link says so', async () => {
  await renderApp({ session: 'signedOut', initialUrl: 'pitcart://magic?token=expired' });

  expect(await screen.findByRole('status')).toHaveTextContent(
    'That link or code is wrong or has expired.',
  );
});

test('a magic link does not replace the signed-in user', async () => {
  await renderApp({ initialUrl: 'pitcart://magic?token=other' });

  expect(await screen.findByRole('status')).toHaveTextContent(
    /You are signed in as dana@example.com/,
  );
});
