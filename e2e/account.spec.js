import { addMember, createUniqueEmail } from '../tests/support/accounts.js';
import {
  fillFields,
  getButton,
  getControl,
  tapButtons,
  waitForHeading,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function requestMagicLink(page, server, email) {
  await fillFields(page, { 'E-mail': email });
  await tapButtons(page, 'E-mail me a sign-in link');
  return server.readMail(email, /Sign in/);
}

async function getLoginStatus({ api, email }, password) {
  return (await api.request('POST', '/auth/login', { email, password })).status;
}

test('the code of a magic link creates an account and signs in', async ({ server, openPhone }) => {
  const { page } = await openPhone();
  const { code } = await requestMagicLink(page, server, createUniqueEmail());

  await fillFields(page, { Code: code.toLowerCase() });
  await tapButtons(page, 'Sign in with code');

  await expect(getControl(page, 'heading', 'Create your first garage')).toBeVisible();
});

test('a user who forgot the password gets in by a link from a cold start and sets a new one', async ({
  server,
  garage,
  openPhone,
}) => {
  const phone = await openPhone();
  const { token } = await requestMagicLink(phone.page, server, garage.admin.email);

  await phone.launchFromLink(`pitcart://magic?token=${token}`);
  await tapButtons(phone.page, 'Got it', 'Settings', 'Set a password');
  await fillFields(phone.page, { 'New password': 'a brand new password' });
  await tapButtons(phone.page, 'Save');

  await expect(getButton(phone.page, 'Change password')).toBeVisible();
  expect(await getLoginStatus(garage.admin, 'a brand new password')).toBe(200);
});

test('changing the password signs out another phone', async ({ page, garage, openPhone }) => {
  const otherPhone = await openPhone({ account: garage.admin, garageId: garage.id });
  await waitForHeading(otherPhone.page, 'Room for a car');

  await tapButtons(page, 'Account', 'Settings', 'Change password');
  await fillFields(page, {
    'Current password': garage.admin.password,
    'New password': 'a brand new password',
  });
  await tapButtons(page, 'Save');

  await expect(getButton(otherPhone.page, 'Sign in')).toBeVisible();
});

test('the last Admin hands the garage over, then deletes the account', async ({
  page,
  garage,
  server,
}) => {
  const marcus = await addMember(server, garage, { role: 'editor' });

  await tapButtons(
    page,
    'Account',
    'Settings',
    'Delete account',
    'Pit Crew',
    'Make Marcus Okafor an Admin',
  );
  await expect(page.getByText('Your entries stay')).toBeVisible();
  await tapButtons(page, 'Delete my account', 'Delete for good');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await marcus.api.get(`/garages/${garage.id}/members`)).toMatchObject([
    { displayName: 'Marcus Okafor', role: 'admin' },
  ]);
  expect(await getLoginStatus(garage.admin, garage.admin.password)).toBe(401);
});

test("an Admin changes the garage's name and currency", async ({ page, garage }) => {
  await tapButtons(page, 'Account', 'Settings', 'Garage name and currency');

  await fillFields(page, { 'Garage name': 'Box 12' });
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');
  await tapButtons(page, 'Save');

  await expect(page.getByText('Box 12 · EUR')).toBeVisible();
  expect(await garage.api.get(`/garages/${garage.id}`)).toMatchObject({
    name: 'Box 12',
    currency: 'EUR',
  });
});

test('an Admin deletes the garage', async ({ page, garage }) => {
  await tapButtons(page, 'Account', 'Settings', 'Delete garage');
  await tapButtons(page.getByRole('dialog'), 'Delete garage');

  await expect(getControl(page, 'heading', 'Create your first garage')).toBeVisible();
  expect(await garage.api.get('/garages')).toEqual([]);
});
