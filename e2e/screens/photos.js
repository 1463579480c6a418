import { getButton, tapButtons } from '../support/controls.js';
import { createTrackPhotoFile } from '../support/photoFiles.js';
import { createMiata, defineTabOpener } from '../support/vehicleScreens.js';

const EDITING = { roles: ['admin'] };

const definePhotosOpener = (...buttonNames) => defineTabOpener('Photos', buttonNames);
const openAddPhotos = definePhotosOpener('Add photos');

async function openReview({ page, pickFiles }, lightings) {
  await openAddPhotos(page);
  await pickFiles(getButton(page, 'Choose from library'), lightings.map(createTrackPhotoFile));
  await getButton(page, /^Save/).waitFor();
}

export const screens = [
  { name: 'Photos', open: definePhotosOpener() },
  {
    name: 'Photos',
    state: 'empty',
    garage: 'empty',
    arrange: ({ garage }) => createMiata(garage),
    open: definePhotosOpener(),
  },
  {
    name: 'Photos',
    state: 'pending',
    ...EDITING,
    async open(page, { phone }) {
      await openReview(phone, ['night', 'sunset']);
      await phone.setAirplaneMode(true);
      await page.getByRole('radio', { name: 'Use as cover' }).last().click();
      await tapButtons(page, 'Save 2 photos');
      await getButton(page, 'Cover photo').waitFor();
    },
  },
  { name: 'Add photos', ...EDITING, open: openAddPhotos },
  {
    name: 'Add photos',
    state: 'permission denied',
    ...EDITING,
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
    ...EDITING,
    open: definePhotosOpener('Add photos', 'Take a photo'),
  },
  {
    name: 'Add photos',
    state: 'one photo',
    ...EDITING,
    open: (_page, { phone }) => openReview(phone, ['noon']),
  },
  {
    name: 'Add photos',
    state: 'several photos',
    ...EDITING,
    open: (_page, { phone }) => openReview(phone, ['noon', 'sunset', 'night']),
  },
  {
    name: 'Crop photo',
    ...EDITING,
    async open(page, { phone }) {
      await openReview(phone, ['sunset']);
      await tapButtons(page, 'Crop');
      await page.getByRole('radio', { name: '16:9' }).click();
    },
  },
  { name: 'Photo viewer', open: definePhotosOpener('Photo: Cool-down lap') },
  {
    name: 'Photo viewer',
    state: 'options',
    ...EDITING,
    open: definePhotosOpener('Photo: Cool-down lap', 'Photo options'),
  },
  {
    name: 'Photo viewer',
    state: 'caption',
    ...EDITING,
    open: definePhotosOpener('Photo: Cool-down lap', 'Photo options', 'Edit caption'),
  },
];
