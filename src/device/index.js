import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { camera } from './camera.js';
import { DatePicker } from './DatePicker.js';
import { files } from './files.js';
import { getCurrency } from './getCurrency.js';
import { haptics } from './haptics.js';
import { images } from './images.js';
import { lifecycle } from './lifecycle.js';
import { links } from './links.js';
import { network } from './network.js';
import { pickers } from './pickers.js';
import { secrets } from './secrets.js';
import { sharing } from './sharing.js';
import { splash } from './splash.js';

/** The native capabilities that the app uses. The preview and the tests supply the same shape. */
export const device = {
  camera,
  components: { DatePicker, SheetTextInput: BottomSheetTextInput },
  createId: randomUUID,
  files,
  getCurrency,
  haptics,
  images,
  lifecycle,
  links,
  network,
  openSettings,
  pickers,
  secrets,
  sharing,
  splash,
  storage: AsyncStorage,
};
