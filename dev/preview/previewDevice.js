import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { getCurrency } from '../../src/device/getCurrency.js';
import { images } from '../../src/device/images.js';
import { lifecycle } from '../../src/device/lifecycle.js';
import { pickers } from '../../src/device/pickers.js';
import { CameraView } from './CameraView.js';
import { DatePicker } from './DatePicker.js';
import { files, sharing } from './files.js';
import { links } from './links.js';
import { network } from './network.js';
import { secrets, storage } from './storage.js';
import { SETTING_KEYS } from './storageNames.js';

function isPermissionGranted() {
  return localStorage.getItem(SETTING_KEYS.isPermissionDenied) !== 'true';
}

/** The phone's adapters where their library supports browsers, and stand-ins for the rest. */
export const previewDevice = {
  camera: { CameraView, requestPermission: async () => isPermissionGranted() },
  components: { DatePicker, SheetTextInput: TextInput },
  createId: randomUUID,
  files,
  getCurrency,
  haptics: { notifyTick() {}, notifySuccess() {} },
  images,
  lifecycle,
  links,
  network,
  // Simulates a user who grants the permission in the phone's settings.
  openSettings: async () => localStorage.removeItem(SETTING_KEYS.isPermissionDenied),
  pickers: {
    ...pickers,
    pickPhotos: async (options) =>
      isPermissionGranted() ? pickers.pickPhotos(options) : { status: 'denied', photos: [] },
  },
  secrets,
  sharing,
  splash: { hide() {} },
  storage,
};
