import { screen } from '@testing-library/react-native';

import { buildPhoto } from '../../../../tests/support/builders.js';
import { buildOilChangeRecords } from '../../../../tests/support/oilChangeRecords.js';
import { renderVehicleTab } from '../../../../tests/support/renderVehicleTab.js';
import {
  fillFields,
  openTab,
  pressButtons,
  pressControl,
} from '../../../../tests/support/screenControls.js';

const { vehicle, entry, records } = buildOilChangeRecords();
const PORTRAIT = { uri: 'file:///library/portrait.jpg', width: 3024, height: 4032 };
const SMALL = { uri: 'file:///library/small.jpg', width: 800, height: 600 };

async function openAddPhotos({ photoCount = 0 } = {}) {
  const photos = Array.from({ length: photoCount }, () => buildPhoto({ vehicleId: vehicle.id }));
  const app = await renderVehicleTab('Photos', { records: { ...records, photos } });
  await pressButtons('Add photos');
  return app;
}

async function pickPhotos(app, photos) {
  app.device.pickers.pickPhotos.mockResolvedValue({ status: 'picked', photos });
  await pressButtons('Choose from library');
}

test('a camera photo is saved with its caption, as the cover', async () => {
  const app = await openAddPhotos();

  await pressButtons('Take a photo', 'Take photo');
  await fillFields({ Caption: 'On the grid' });
  await pressControl('radio', 'Use as cover');
  await pressButtons('Save 1 photo');

  await app.expectServerRecords('photos', [{ caption: 'On the grid' }]);
  await app.expectServerRecords('vehicles', [
    { coverPhotoId: app.listServerRecords('photos')[0].id },
  ]);
});

test('a camera photo is resized to a long edge of 2048 px', async () => {
  const app = await openAddPhotos();

  await pressButtons('Take a photo', 'Take photo', 'Save 1 photo');

  await screen.findByText('1 of 50');
  expect(app.device.images.cropAndResize.mock.lastCall[1].size).toEqual({
    width: 2048,
    height: 1536,
  });
});

test('a square crop is applied and keeps the typed caption', async () => {
  const app = await openAddPhotos();
  await pickPhotos(app, [PORTRAIT]);
  await fillFields({ Caption: 'Cage' });

  await pressButtons('Crop');
  await pressControl('radio', 'Square');
  await pressButtons('Done', 'Save 1 photo');

  await app.expectServerRecords('photos', [{ caption: 'Cage' }]);
  expect(app.device.images.cropAndResize).toHaveBeenCalledWith(PORTRAIT.uri, {
    crop: { originX: 0, originY: 504, width: 3024, height: 3024 },
    size: { width: 2048, height: 2048 },
  });
});

test('after one of several photos fails, a second Save adds only that one', async () => {
  const app = await openAddPhotos();
  const { cropAndResize } = app.device.images;
  cropAndResize
    .mockImplementationOnce(cropAndResize.getMockImplementation())
    .mockRejectedValueOnce(new Error('decoding failed'));
  await pickPhotos(app, [PORTRAIT, SMALL]);

  await pressButtons('Save 2 photos');
  expect(await screen.findByText(/be read as a photo/)).toBeOnTheScreen();
  await pressButtons('Save 1 photo');

  expect(await screen.findByText('2 of 50')).toBeOnTheScreen();
  expect(cropAndResize.mock.calls.map(([uri]) => uri)).toEqual([
    PORTRAIT.uri,
    SMALL.uri,
    SMALL.uri,
  ]);
});

test('an unreadable file is left out of a selection, with a message', async () => {
  const app = await openAddPhotos();

  await pickPhotos(app, [{ uri: 'file:///library/broken.jpg', width: 0, height: 0 }, SMALL]);

  expect(await screen.findByText('Left out 1 file that could not be read.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 photo' })).toBeOnTheScreen();
});

test('closing with an unsaved photo asks first', async () => {
  const app = await openAddPhotos();
  await pickPhotos(app, [SMALL]);
  await screen.findByLabelText('Caption');

  await pressButtons('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test.each([
  ['Take a photo', /needs the camera/],
  ['Choose from library', /needs your photo library/],
])('"%s" without permission says why and links to settings', async (buttonName, explanation) => {
  const app = await openAddPhotos();
  app.device.camera.requestPermission.mockResolvedValue(false);
  app.device.pickers.pickPhotos.mockResolvedValue({ status: 'denied', photos: [] });

  await pressButtons(buttonName, 'Open Settings');

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(app.device.openSettings).toHaveBeenCalledTimes(1);
});

test('the library offers only as many photos as the gallery has room for', async () => {
  const app = await openAddPhotos({ photoCount: 48 });

  await pressButtons('Choose from library');

  expect(app.device.pickers.pickPhotos).toHaveBeenCalledWith({ limit: 2 });
});

test('a gallery of 50 photos takes no more', async () => {
  await openAddPhotos({ photoCount: 50 });

  expect(await screen.findByText(/holds 50 photos at most/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

test('a receipt shows on its entry and not in the gallery', async () => {
  const app = await renderVehicleTab('Service History', { records });
  await pressButtons(/Oil change/);

  await pressButtons('Add photos');
  await pickPhotos(app, [SMALL]);
  await pressButtons('Save 1 photo');

  expect(await screen.findByRole('button', { name: /^Photo from/ })).toBeOnTheScreen();
  await app.expectServerRecords('photos', [{ serviceEntryId: entry.id }]);
  await pressButtons('Back');
  await openTab('Photos');
  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});
