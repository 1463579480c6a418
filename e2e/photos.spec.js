import { fillFields, getButton, tapButtons } from './support/controls.js';
import { dragFingers } from './support/dragFingers.js';
import { expect, test } from './support/fixtures.js';
import { createRotatedJpeg, createTrackPhotoFile, inspectImage } from './support/photoFiles.js';
import { createBlueStreak } from './support/records.js';
import { openVehicleTab } from './support/vehicleScreens.js';

/** Creates the Miata with one photo for each of `lightings`, which is also its caption. */
async function seedGallery(garage, lightings = []) {
  const vehicle = await createBlueStreak(garage);
  for (const lighting of lightings) {
    await garage.api.uploadPhoto(vehicle.id, createTrackPhotoFile(lighting).buffer, {
      caption: lighting,
    });
  }
  const vehiclePath = `/vehicles/${vehicle.id}`;
  return { vehiclePath, listPhotos: () => garage.api.get(`${vehiclePath}/photos`) };
}

async function chooseFromLibrary({ page, pickFiles }, files) {
  await tapButtons(page, 'Add photos');
  await pickFiles(getButton(page, 'Choose from library'), files);
}

/** Waits until the image inside `control` has been decoded at `expectedWidth` pixels. */
function expectImageWidth(control, expectedWidth) {
  return expect(control.locator('img').last()).toHaveJSProperty('naturalWidth', expectedWidth);
}

test('photos added offline survive a restart and upload on reconnect', async ({
  page,
  phone,
  garage,
}) => {
  const { vehiclePath, listPhotos } = await seedGallery(garage);
  await openVehicleTab(page, 'Photos');
  await phone.setAirplaneMode(true);

  await chooseFromLibrary(phone, ['noon', 'night'].map(createTrackPhotoFile));
  const secondCard = page.getByRole('group', { name: 'Photo 2' });
  await fillFields(secondCard, { Caption: 'Night stint' });
  await secondCard.getByRole('radio', { name: 'Use as cover' }).click();
  await tapButtons(page, 'Save 2 photos');
  await expect(getButton(page, 'Offline · 3 changes pending')).toBeVisible();
  await phone.restartApp();
  await openVehicleTab(page, 'Photos');
  await expect(getButton(page, 'Photo: Night stint')).toContainText('Pending');
  await expectImageWidth(getButton(page, 'Photo: Night stint'), 1440);
  await phone.setAirplaneMode(false);

  await expect.poll(listPhotos).toHaveLength(2);
  const cover = (await listPhotos()).find((photo) => photo.caption === 'Night stint');
  await expect.poll(() => garage.api.get(vehiclePath)).toMatchObject({ coverPhotoId: cover.id });
  await expect(getButton(page, 'Photo: Night stint')).not.toContainText('Pending');
});

test('a JPEG with EXIF orientation 6 and GPS is stored upright, 1536 × 2048, without EXIF', async ({
  page,
  phone,
  garage,
  server,
}) => {
  const { listPhotos } = await seedGallery(garage);
  const buffer = await createRotatedJpeg(page);
  await openVehicleTab(page, 'Photos');

  await chooseFromLibrary(phone, [{ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer }]);
  await tapButtons(page, 'Save 1 photo');

  await expect.poll(listPhotos).toHaveLength(1);
  const [{ url }] = await listPhotos();
  const response = await fetch(server.apiUrl + url, {
    headers: { Authorization: `Bearer ${garage.admin.accessToken}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(await inspectImage(page, bytes)).toEqual({
    width: 1536,
    height: 2048,
    topRight: 255,
    bottomRight: 0,
  });
  expect(bytes.includes('Exif')).toBe(false);
});

test('a camera photo is cropped by dragging a corner', async ({ page, garage }) => {
  const { listPhotos } = await seedGallery(garage);
  await openVehicleTab(page, 'Photos');
  await tapButtons(page, 'Add photos', 'Take a photo', 'Take photo', 'Crop');
  const handle = await page.getByTestId('crop-handle-bottom-right').boundingBox();
  const from = { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 };

  // Dragging to the screen's left edge stops at the minimum width: a fifth of the 3024 px height.
  await dragFingers(page, [{ from, to: { x: 0, y: from.y } }]);
  await tapButtons(page, 'Done', 'Save 1 photo');

  await expect.poll(listPhotos).toMatchObject([{ width: 410, height: 2048 }]);
});

test('an upload shows its progress until the server responds', async ({ page, phone, garage }) => {
  const { vehiclePath } = await seedGallery(garage);
  const heldRoutes = [];
  await page.route(`${phone.apiUrl}${vehiclePath}/photos`, (route) => heldRoutes.push(route));
  await openVehicleTab(page, 'Photos');

  await chooseFromLibrary(phone, [createTrackPhotoFile('noon')]);
  await tapButtons(page, 'Save 1 photo');

  await expect(getButton(page, /^Photo from/).getByLabel('Uploading')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expect(getButton(page, /^Photo from/).getByLabel('Uploading')).toBeHidden();
});

test('a file that is not an image gets a clear message and is not queued', async ({
  page,
  phone,
  garage,
}) => {
  const { listPhotos } = await seedGallery(garage);
  await openVehicleTab(page, 'Photos');

  await chooseFromLibrary(phone, [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
  ]);

  await expect(page.getByText(/could not be read as a photo/)).toBeVisible();
  expect(await listPhotos()).toEqual([]);
});

test("a teammate's cover and thumbnails show after a restart offline", async ({
  page,
  phone,
  garage,
}) => {
  const { vehiclePath, listPhotos } = await seedGallery(garage, ['noon', 'night']);
  const cover = (await listPhotos()).find((photo) => photo.caption === 'noon');
  await garage.api.patch(vehiclePath, { coverPhotoId: cover.id });
  async function expectCoverAndThumbnail() {
    await expectImageWidth(getButton(page, /Blue Streak/), 1440);
    await openVehicleTab(page, 'Photos');
    await expectImageWidth(getButton(page, 'Photo: night'), 640);
  }
  await expectCoverAndThumbnail();

  await phone.setAirplaneMode(true);
  await phone.restartApp();

  await expectCoverAndThumbnail();
});

test('a caption and a delete made offline sync on reconnect', async ({ page, phone, garage }) => {
  const { listPhotos } = await seedGallery(garage, ['noon', 'night']);
  await openVehicleTab(page, 'Photos');
  await tapButtons(page, 'Photo: night');
  await phone.setAirplaneMode(true);

  await tapButtons(page, 'Photo options', 'Edit caption');
  await fillFields(page, { Caption: 'Hour 13' });
  await tapButtons(page, 'Save', 'Next photo');
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await tapButtons(page, 'Photo options', 'Delete photo', 'Delete');
  await expect(getButton(page, 'Offline · 2 changes pending')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(listPhotos).toMatchObject([{ caption: 'Hour 13' }]);
});

test('the viewer swipes to the next photo and zooms with a pinch', async ({ page, garage }) => {
  await seedGallery(garage, ['noon', 'night']);
  await openVehicleTab(page, 'Photos');
  await tapButtons(page, 'Photo: night');
  await expect(page.getByRole('img', { name: 'Photo: night' }).last()).toBeVisible();
  const buildPath = (fromX, toX) => ({ from: { x: fromX, y: 420 }, to: { x: toX, y: 420 } });

  await dragFingers(page, [buildPath(340, 20)]);
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();

  await dragFingers(page, [buildPath(170, 50), buildPath(220, 340)]);
  const image = page.getByRole('img', { name: 'Photo: noon' }).last();
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * 390);
});
