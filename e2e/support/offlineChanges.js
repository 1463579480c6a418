import { renderTrackPhoto } from '../../dev/artwork/renderPhotos.js';
import { fillFields, getButton, tapButtons } from './controls.js';

const MIATA = {
  year: 1999,
  make: 'Mazda',
  model: 'Miata',
  nickname: 'Blue Streak',
  mileage: 150000,
};

export function createMiata(garage) {
  return garage.api.post(`/garages/${garage.id}/vehicles`, MIATA);
}

export async function fillServiceForm(page, title) {
  await tapButtons(page, 'Create', 'Log service');
  await fillFields(page, { Title: title, Notes: 'Pedal was soft after the second stint.' });
}

export async function logService(page, title) {
  await fillServiceForm(page, title);
  await tapButtons(page, 'Save');
}

export async function addPhoto({ page, pickFiles }) {
  const buffer = renderTrackPhoto(
    { bodyStyle: 'roadster', paintColor: '#3D8BE0', raceNumber: '42' },
    'sunset',
  );
  await tapButtons(page, 'Create', 'Add photo');
  await pickFiles(getButton(page, 'Choose from library'), [
    { name: 'grid.png', mimeType: 'image/png', buffer },
  ]);
  await fillFields(page, { Caption: 'On the grid' });
  await tapButtons(page, 'Save 1 photo');
}
