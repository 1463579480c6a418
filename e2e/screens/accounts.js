import { createGarage, createUniqueEmail } from '../../tests/support/accounts.js';
import {
  createOpener,
  fillFields,
  getButton,
  tapButtons,
  waitForHeading,
} from '../support/controls.js';

const ADMIN = ['admin'];
const SIGNED_OUT = { garage: 'signedOut', roles: ADMIN };
const ACTIVITY = /^Activity/;

const openFromAccount = (buttons, heading) =>
  createOpener({ buttons: ['Account', ...buttons], heading });

function openOffline(open) {
  return async (page, { phone }) => {
    await open(page);
    await phone.setAirplaneMode(true);
    await page.getByText('needs a connection').waitFor();
  };
}

async function overwriteLocation({ garage }) {
  const { id } = await garage.api.post(`/garages/${garage.id}/parts`, { name: 'Front rotor' });
  for (const location of ['Trailer bin 2', 'Shelf A']) {
    await garage.api.patch(`/parts/${id}`, { location, previousValues: { location: null } });
  }
}

export const screens = [
  { name: 'Sign in', ...SIGNED_OUT, open: createOpener({ heading: 'Pitcart' }) },
  {
    name: 'Sign in',
    state: 'error',
    ...SIGNED_OUT,
    async open(page) {
      await fillFields(page, { 'E-mail': createUniqueEmail(), Password: 'not the password' });
      await tapButtons(page, 'Sign in');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'Sign up',
    ...SIGNED_OUT,
    open: createOpener({ buttons: ['Create an account'], heading: 'Create an account' }),
  },
  {
    name: 'Check your e-mail',
    ...SIGNED_OUT,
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
    roles: ADMIN,
    open: createOpener({ heading: 'Create your first garage' }),
  },
  {
    name: 'Garage picker',
    state: 'invitation',
    garage: 'empty',
    async open(page, { server, account }) {
      const otherGarage = await createGarage(server, { name: 'Night Shift Racing' });
      await otherGarage.api.post(`/garages/${otherGarage.id}/invites`, {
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
    roles: ADMIN,
    open: createOpener({ buttons: ['Create garage'], heading: 'New garage' }),
  },
  { name: 'Account sheet', open: openFromAccount([], /Whitfield|Lindqvist/) },
  { name: 'Team', open: openFromAccount(['Team'], /^Members/) },
  {
    name: 'Team',
    state: 'extremes',
    garage: 'extremes',
    open: openFromAccount(['Team'], /^Members/),
  },
  {
    name: 'Team',
    state: 'offline',
    roles: ADMIN,
    open: openOffline(openFromAccount(['Team'], /^Members/)),
  },
  {
    name: 'Team',
    state: 'change role',
    roles: ADMIN,
    open: openFromAccount(['Team', /Marcus Okafor/], 'Marcus Okafor'),
  },
  {
    name: 'Invite form',
    roles: ADMIN,
    open: openFromAccount(['Team', 'Invite a teammate'], 'Invite a teammate'),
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
  { name: 'Settings', open: openFromAccount(['Settings'], 'This garage') },
  {
    name: 'Settings',
    state: 'offline',
    open: openOffline(openFromAccount(['Settings'], 'This garage')),
  },
  {
    name: 'Settings',
    state: 'last Admin',
    roles: ADMIN,
    open: openFromAccount(['Settings', 'Leave garage'], 'You are its only Admin'),
  },
  {
    name: 'Settings',
    state: 'delete garage',
    roles: ADMIN,
    open: openFromAccount(['Settings', 'Delete garage'], 'Delete Pit Crew?'),
  },
  {
    name: 'Password form',
    roles: ADMIN,
    open: openFromAccount(['Settings', 'Change password'], 'Change password'),
  },
  { name: 'Delete account', open: openFromAccount(['Settings', 'Delete account'], 'What goes') },
];
