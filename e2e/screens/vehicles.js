import {
  createOpener,
  fillFields,
  getButton,
  tapButtons,
  waitForHeading,
} from '../support/controls.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';

const ADMIN = ['admin'];
const MIATA = /^Blue Streak/;
const EXTREME_VEHICLE = new RegExp(`^${EXTREME_NAMES.vehicle.slice(0, 20)}`);

const waitForCards = (page) => getButton(page, /^Tasks due/).waitFor();

/** Opens a second garage, of which the phone has no cache, while `handleRoute` answers its pull. */
async function openUncachedGarage(page, { phone, account }, handleRoute) {
  const { id } = await account.api.post('/garages', { name: 'Home garage' });
  await page.route(`${phone.apiUrl}/garages/${id}/changes*`, handleRoute);
  await tapButtons(page, /^Switch garage/, /^Home garage/);
}

export const screens = [
  { name: 'Vehicle list', open: waitForCards },
  {
    name: 'Vehicle list',
    state: 'empty',
    garage: 'empty',
    open: createOpener({ heading: 'Room for a car' }),
  },
  { name: 'Vehicle list', state: 'extremes', garage: 'extremes', open: waitForCards },
  {
    name: 'Vehicle list',
    state: 'pending',
    roles: ADMIN,
    async open(page, { phone }) {
      await waitForCards(page);
      await phone.setAirplaneMode(true);
      await tapButtons(page, 'Create', 'Update mileage', 'Blue Streak');
      await fillFields(page, { Mileage: '150,480' });
      await tapButtons(page, 'Save');
      await getButton(page, /1 change pending/).waitFor();
    },
  },
  {
    name: 'Vehicle list',
    state: 'first load',
    garage: 'empty',
    roles: ADMIN,
    async open(page, context) {
      await openUncachedGarage(page, context, () => {});
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'Vehicle list',
    state: 'error',
    garage: 'empty',
    roles: ADMIN,
    async open(page, context) {
      await openUncachedGarage(page, context, (route) => route.abort());
      await waitForHeading(page, 'Garage not loaded');
    },
  },
  {
    name: 'Create sheet',
    roles: ADMIN,
    open: createOpener({ buttons: ['Create'], heading: 'Create' }),
  },
  {
    name: 'Vehicle switcher',
    open: createOpener({ buttons: ['Switch vehicle'], heading: 'Switch vehicle' }),
  },
  { name: 'Vehicle specs', open: createOpener({ buttons: [MIATA], heading: 'Up next' }) },
  {
    name: 'Vehicle specs',
    state: 'extremes',
    garage: 'extremes',
    open: createOpener({ buttons: [EXTREME_VEHICLE], heading: 'Up next' }),
  },
  {
    name: 'Vehicle specs',
    state: 'delete',
    roles: ADMIN,
    open: createOpener({ buttons: [MIATA, 'Delete vehicle'], heading: 'Delete Blue Streak?' }),
  },
  {
    name: 'Vehicle specs',
    state: 'removed',
    garage: 'empty',
    async open(page, { garage }) {
      const values = { year: 1999, make: 'Mazda', model: 'Miata', mileage: 0 };
      const { id } = await garage.api.post(`/garages/${garage.id}/vehicles`, values);
      await tapButtons(page, /^Mazda Miata/);
      await garage.api.delete(`/vehicles/${id}`);
      await waitForHeading(page, 'No longer here');
    },
  },
  {
    name: 'Update mileage',
    state: 'warning',
    roles: ADMIN,
    async open(page) {
      await tapButtons(page, MIATA, /^Update mileage/);
      await fillFields(page, { Mileage: '100' });
      await page.getByText('This is lower than').waitFor();
    },
  },
  {
    name: 'Vehicle form',
    roles: ADMIN,
    open: createOpener({ buttons: [MIATA, 'Edit vehicle'], heading: 'Livery' }),
  },
  {
    name: 'Vehicle form',
    state: 'invalid',
    roles: ADMIN,
    async open(page) {
      await tapButtons(page, 'Create', 'Add vehicle');
      await fillFields(page, { Year: '1850' });
      await tapButtons(page, 'Save');
      await page.getByText('Enter the make.').waitFor();
    },
  },
  {
    name: 'Vehicle form',
    state: 'discard',
    roles: ADMIN,
    async open(page) {
      await tapButtons(page, 'Create', 'Add vehicle');
      await fillFields(page, { Year: '1999' });
      await tapButtons(page, 'Close');
      await waitForHeading(page, 'Discard changes?');
    },
  },
  {
    name: 'Specs form',
    roles: ADMIN,
    open: createOpener({ buttons: [MIATA, 'Edit specs'], heading: 'Name and value' }),
  },
  {
    name: 'Specs form',
    state: 'reorder',
    roles: ADMIN,
    open: createOpener({ buttons: [MIATA, 'Edit specs', 'Reorder'], heading: 'Name and value' }),
  },
];
