import { addPhoto, logService } from '../support/offlineChanges.js';
import { createBlueStreak, listRecords } from '../support/records.js';

const WITH_CHANGES = {
  name: 'Pending changes',
  garage: 'empty',
  roles: ['admin'],
  arrange: ({ garage }) => createBlueStreak(garage),
};

async function openFromBanner(page, name) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('heading', { name: 'Pending changes' }).waitFor();
}

/** Runs `saveChange` offline, and deletes its vehicle before the phone reconnects. */
async function openWithRejectedChange({ phone, garage }, saveChange) {
  await phone.setAirplaneMode(true);
  await saveChange();
  await phone.page.getByRole('button', { name: '1 change pending' }).waitFor();
  const [vehicle] = await listRecords(garage, 'vehicles');
  await garage.api.delete(`/vehicles/${vehicle.id}`);
  await phone.setAirplaneMode(false);
  await phone.page.getByRole('button', { name: '1 change not saved' }).waitFor();
  // The restart clears the toast.
  await phone.restartApp();
  await openFromBanner(phone.page, '1 change not saved');
}

export const screens = [
  {
    name: 'Pending changes',
    state: 'empty',
    async open(page, { phone }) {
      await phone.setAirplaneMode(true);
      await openFromBanner(page, 'Offline');
    },
  },
  {
    ...WITH_CHANGES,
    state: 'offline',
    async open(page, { phone }) {
      await phone.setAirplaneMode(true);
      await logService(page, 'Bleed brakes');
      await logService(page, 'Swap the left front hub, rotor and pads between the two stints');
      await addPhoto(phone);
      await page.getByRole('button', { name: '3 changes pending' }).waitFor();
      await phone.restartApp();
      await openFromBanner(page, '3 changes pending');
    },
  },
  {
    ...WITH_CHANGES,
    state: 'uploading',
    async open(page, { phone }) {
      await page.route(`${phone.apiUrl}/vehicles/*/photos`, () => {});
      await addPhoto(phone);
      await openFromBanner(page, 'pending');
    },
  },
  {
    ...WITH_CHANGES,
    state: 'not saved',
    open: (page, context) =>
      openWithRejectedChange(context, () => logService(page, 'Bleed brakes')),
  },
  {
    ...WITH_CHANGES,
    state: 'photo not saved',
    open: (page, context) => openWithRejectedChange(context, () => addPhoto(context.phone)),
  },
];
