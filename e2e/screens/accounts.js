import { createGarage, createUniqueEmail } from '../../tests/support/accounts.js';
import { fillFields, getButton, tapButtons, waitForHeading } from '../support/controls.js';
import { createOpener } from '../support/openers.js';
import { createRecord } from '../support/records.js';

const ACTIVITY = /^Activity/;

const createAccountOpener = (buttons, heading) =>
  createOpener({ buttons: ['Account', ...buttons], heading });

function createOfflineOpener(open) {
  return async (page, { phone }) => {
    await open(page);
    await phone.setAirplaneMode(true);
    await page.getByText('needs a connection').waitFor();
  };
}

async function overwriteLocation({ garage }) {
  const { id } = await createRecord(garage, 'parts', { name: 'Front rotor' });
  for (const location of ['Trailer bin 2', 'Shelf A']) {
    await garage.api.patch(`/parts/${id}`, { location, previousValues: { location: null } });
  }
}

export const screens = [
  { name: 'Sign in', garage: 'signedOut', open: createOpener({ heading: 'Pitcart' }) },
  {
    name: 'Sign in',
    state: 'error',
    garage: 'signedOut',
    async open(page) {
      await fillFields(page, { 'E-mail': createUniqueEmail(), Password: 'not the password' });
      await tapButtons(page, 'Sign in');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'Sign up',
    garage: 'signedOut',
    open: createOpener({ buttons: ['Create an account'], heading: 'Create an account' }),
  },
  {
    name: 'Sign up',
    state: 'invalid',
    garage: 'signedOut',
    async open(page) {
      await tapButtons(page, 'Create an account', 'Create account');
      await page.getByText('Enter an e-mail address.').waitFor();
    },
  },
  {
    name: 'Check your e-mail',
    garage: 'signedOut',
    async open(page) {
      await fillFields(page, { 'E-mail': createUniqueEmail() });
      await tapButtons(page, 'E-mail me a sign-in link');
      await waitForHeading(page, 'Check your e-mail');
    },
  },
  {
    name: 'Garage picker',
    open: createOpener({ buttons: [/^Switch garage/], heading: 'Your garages' }),
  },
  {
    name: 'Garage picker',
    state: 'empty',
    garage: 'none',
    open: createOpener({ heading: 'Create your first garage' }),
  },
  {
    name: 'Garage picker',
    state: 'invitation',
    garage: 'empty',
    async open(page, { server, account }) {
      const otherGarage = await createGarage(server, { name: 'Night Shift Racing' });
      await createRecord(otherGarage, 'invites', {
        email: account.email,
        role: 'editor',
      });
      await tapButtons(page, /^Switch garage/);
      await getButton(page, /Accept|Enter the code/).waitFor();
    },
  },
  {
    name: 'Garage form',
    garage: 'none',
    open: createOpener({ buttons: ['Create garage'], heading: 'New garage' }),
  },
  { name: 'Account sheet', open: createAccountOpener([], /Whitfield|Lindqvist/) },
  { name: 'Team', open: createAccountOpener(['Team'], /^Members/) },
  {
    name: 'Team',
    state: 'extremes',
    garage: 'extremes',
    open: createAccountOpener(['Team'], /^Members/),
  },
  {
    name: 'Team',
    state: 'offline',
    roles: ['admin'],
    open: createOfflineOpener(createAccountOpener(['Team'], /^Members/)),
  },
  {
    name: 'Team',
    state: 'change role',
    roles: ['admin'],
    open: createAccountOpener(['Team', /Marcus Okafor/], 'Marcus Okafor'),
  },
  {
    name: 'Invite form',
    roles: ['admin'],
    open: createAccountOpener(['Team', 'Invite a teammate'], 'Invite a teammate'),
  },
  { name: 'Activity feed', open: createOpener({ buttons: [ACTIVITY], heading: 'Today' }) },
  {
    name: 'Activity feed',
    state: 'overwrite',
    garage: 'empty',
    arrange: overwriteLocation,
    open: createOpener({ buttons: [ACTIVITY], heading: 'Today' }),
  },
  {
    name: 'Activity feed',
    state: 'extremes',
    garage: 'extremes',
    open: createOpener({ buttons: [ACTIVITY], heading: 'Today' }),
  },
  { name: 'Settings', open: createAccountOpener(['Settings'], 'This garage') },
  {
    name: 'Settings',
    state: 'offline',
    open: createOfflineOpener(createAccountOpener(['Settings'], 'This garage')),
  },
  {
    name: 'Settings',
    state: 'last Admin',
    roles: ['admin'],
    open: createAccountOpener(['Settings', 'Leave garage'], 'You are its only Admin'),
  },
  {
    name: 'Settings',
    state: 'delete garage',
    roles: ['admin'],
    open: createAccountOpener(['Settings', 'Delete garage'], 'Delete Pit Crew?'),
  },
  {
    name: 'Password form',
    roles: ['admin'],
    open: createAccountOpener(['Settings', 'Change password'], 'Change password'),
  },
  {
    name: 'Delete account',
    open: createAccountOpener(['Settings', 'Delete account'], 'What goes'),
  },
];
