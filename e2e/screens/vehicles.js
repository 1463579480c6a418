import { fillFields, getButton, tapButtons, waitForHeading } from '../support/controls.js';
import { buildFirstLoadEntries, closeChangedForm, createOpener } from '../support/openers.js';
import { createVehicle } from '../support/records.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';

const MIATA = /^Blue Streak/;
const EXTREME_VEHICLE = new RegExp(`^${EXTREME_NAMES.vehicle.slice(0, 20)}`);

const waitForCards = (page) => getButton(page, /^Tasks due/).waitFor();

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
    roles: ['admin'],
    async open(page, { phone }) {
      await waitForCards(page);
      await phone.setAirplaneMode(true);
      await tapButtons(page, 'Create', 'Update mileage', 'Blue Streak');
      await fillFields(page, { Mileage: '150,480' });
      await tapButtons(page, 'Save');
      await getButton(page, /1 change pending/).waitFor();
    },
  },
  ...buildFirstLoadEntries('Vehicle list', 'Garage'),
  {
    name: 'Create sheet',
    roles: ['admin'],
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
    roles: ['admin'],
    open: createOpener({ buttons: [MIATA, 'Delete vehicle'], heading: 'Delete Blue Streak?' }),
  },
  {
    name: 'Vehicle specs',
    state: 'removed',
    garage: 'empty',
    async open(page, { garage }) {
      const { id } = await createVehicle(garage);
      await tapButtons(page, /^Mazda Miata/);
      await garage.api.delete(`/vehicles/${id}`);
      await waitForHeading(page, 'No longer here');
    },
  },
  {
    name: 'Update mileage',
    state: 'warning',
    roles: ['admin'],
    async open(page) {
      await tapButtons(page, MIATA, /^Update mileage/);
      await fillFields(page, { Mileage: '100' });
      await page.getByText('This is lower than').waitFor();
    },
  },
  {
    name: 'Vehicle form',
    roles: ['admin'],
    open: createOpener({ buttons: [MIATA, 'Edit vehicle'], heading: 'Livery' }),
  },
  {
    name: 'Vehicle form',
    state: 'invalid',
    roles: ['admin'],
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
    roles: ['admin'],
    async open(page) {
      await tapButtons(page, 'Create', 'Add vehicle');
      await closeChangedForm(page, { Year: '1999' });
    },
  },
  {
    name: 'Specs form',
    roles: ['admin'],
    open: createOpener({ buttons: [MIATA, 'Edit specs'], heading: 'Name and value' }),
  },
  {
    name: 'Specs form',
    state: 'reorder',
    roles: ['admin'],
    open: createOpener({ buttons: [MIATA, 'Edit specs', 'Reorder'], heading: 'Name and value' }),
  },
];
