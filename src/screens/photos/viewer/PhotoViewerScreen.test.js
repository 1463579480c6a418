import { screen } from '@testing-library/react-native';

import { buildPhoto, buildVehicle } from '../../../../tests/support/builders.js';
import { renderVehicleTab } from '../../../../tests/support/renderVehicleTab.js';
import { fillFields, pressButtons } from '../../../../tests/support/screenControls.js';

const vehicle = buildVehicle();
const photos = [
  buildPhoto({ vehicleId: vehicle.id, caption: 'Podium', takenAt: '2025-06-02T12:00:00.000Z' }),
  buildPhoto({ vehicleId: vehicle.id, caption: 'Grid', takenAt: '2025-06-01T12:00:00.000Z' }),
];

async function openGridPhoto(role) {
  const app = await renderVehicleTab('Photos', { role, records: { vehicles: [vehicle], photos } });
  await pressButtons('Photo: Grid');
  await screen.findByRole('heading', { name: '2 of 2' });
  return app;
}

test('edits the caption', async () => {
  await openGridPhoto();

  await pressButtons('Photo options', 'Edit caption');
  await fillFields({ Caption: 'Front row' });
  await pressButtons('Save');

  expect(await screen.findByText('Front row')).toBeOnTheScreen();
});

test('sets and clears the cover', async () => {
  const app = await openGridPhoto();

  await pressButtons('Photo options', 'Use as cover');
  await app.expectServerRecords('vehicles', [{ coverPhotoId: photos[1].id }]);

  await pressButtons('Photo options', 'Stop using as cover');
  await app.expectServerRecords('vehicles', [{ coverPhotoId: null }]);
});

test('deletes the photo and returns to the grid', async () => {
  const app = await openGridPhoto();

  await pressButtons('Photo options', 'Delete photo', 'Delete');

  expect(await screen.findByText('1 of 50')).toBeOnTheScreen();
  await app.expectServerRecords('photos', [{ caption: 'Podium' }]);
});

test('stays on its photo when a teammate deletes another', async () => {
  const app = await openGridPhoto();

  await app.submitRemotely('photo/delete', { id: photos[0].id });

  expect(await screen.findByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  expect(screen.getByText('Grid')).toBeOnTheScreen();
});

test('says so when a teammate deletes the open photo', async () => {
  const app = await openGridPhoto();

  await app.submitRemotely('photo/delete', { id: photos[1].id });

  expect(await screen.findByText(/This photo was deleted/)).toBeOnTheScreen();
});

test('a Viewer has no photo options', async () => {
  await openGridPhoto('viewer');

  expect(screen.queryByRole('button', { name: 'Photo options' })).toBeNull();
});
