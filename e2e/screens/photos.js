import { getButton, tapButtons, waitForHeading } from '../support/controls.js';
import { closeChangedForm, createVehicleTabOpener } from '../support/openers.js';
import { createTrackPhotoFile } from '../support/photoFiles.js';
import { createBlueStreak } from '../support/records.js';

const createPhotosOpener = (...buttonNames) => createVehicleTabOpener('Photos', buttonNames);
const openAddPhotos = createPhotosOpener('Add photos');

async function openReview({ page, pickFiles }, lightings) {
  await openAddPhotos(page);
  await pickFiles(getButton(page, 'Choose from library'), lightings.map(createTrackPhotoFile));
  await getButton(page, /^Save/).waitFor();
}

export const screens = [
  { name: 'Photos', open: createPhotosOpener() },
  {
    name: 'Photos',
    state: 'empty',
    garage: 'empty',
    arrange: ({ garage }) => createBlueStreak(garage),
    open: createPhotosOpener(),
  },
  {
    name: 'Photos',
    state: 'pending',
    roles: ['admin'],
    async open(page, { phone }) {
      await openReview(phone, ['night', 'sunset']);
      await phone.setAirplaneMode(true);
      await page.getByRole('radio', { name: 'Use as cover' }).last().click();
      await tapButtons(page, 'Save 2 photos');
      await getButton(page, 'Cover photo').waitFor();
    },
  },
  { name: 'Add photos', roles: ['admin'], open: openAddPhotos },
  {
    name: 'Add photos',
    state: 'permission denied',
    roles: ['admin'],
    async open(page, { phone }) {
      await phone.denyPermissions();
      await openAddPhotos(page);
      await tapButtons(page, 'Take a photo');
      await getButton(page, 'Open Settings').waitFor();
    },
  },
  {
    name: 'Add photos',
    state: 'camera',
    roles: ['admin'],
    open: createPhotosOpener('Add photos', 'Take a photo'),
  },
  {
    name: 'Add photos',
    state: 'one photo',
    roles: ['admin'],
    open: (_page, { phone }) => openReview(phone, ['noon']),
  },
  {
    name: 'Add photos',
    state: 'several photos',
    roles: ['admin'],
    open: (_page, { phone }) => openReview(phone, ['noon', 'sunset', 'night']),
  },
  {
    name: 'Add photos',
    state: 'discard',
    roles: ['admin'],
    async open(page, { phone }) {
      await openReview(phone, ['noon']);
      await closeChangedForm(page, { Caption: 'On the grid' });
    },
  },
  {
    name: 'Crop photo',
    roles: ['admin'],
    async open(page, { phone }) {
      await openReview(phone, ['sunset']);
      await tapButtons(page, 'Crop');
      await page.getByRole('radio', { name: '16:9' }).click();
    },
  },
  { name: 'Photo viewer', open: createPhotosOpener('Photo: Cool-down lap') },
  {
    name: 'Photo viewer',
    state: 'options',
    roles: ['admin'],
    open: createPhotosOpener('Photo: Cool-down lap', 'Photo options'),
  },
  {
    name: 'Photo viewer',
    state: 'caption',
    roles: ['admin'],
    open: createPhotosOpener('Photo: Cool-down lap', 'Photo options', 'Edit caption'),
  },
  {
    name: 'Photo viewer',
    state: 'delete',
    roles: ['admin'],
    async open(page) {
      await createPhotosOpener('Photo: Cool-down lap', 'Photo options', 'Delete photo')(page);
      await waitForHeading(page, 'Delete this photo?');
    },
  },
  {
    name: 'Photo viewer',
    state: 'removed',
    garage: 'empty',
    async open(page, { garage }) {
      const vehicle = await createBlueStreak(garage);
      const { id } = await garage.api.uploadPhoto(vehicle.id, createTrackPhotoFile('noon').buffer);
      await createPhotosOpener(/^Photo from/)(page);
      await waitForHeading(page, '1 of 1');
      await garage.api.delete(`/photos/${id}`);
      await waitForHeading(page, 'No longer here');
    },
  },
];
