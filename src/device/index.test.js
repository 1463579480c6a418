import { Camera } from 'expo-camera';
import { addEventListener } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { createScreenDevice } from '../../tests/support/createScreenDevice.js';
import { device } from './index.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function listFunctionPaths(adapters) {
  return Object.entries(adapters).flatMap(([name, adapter]) => {
    if (typeof adapter === 'function') return [name];
    return Object.keys(adapter)
      .filter((key) => adapter[key])
      .map((key) => `${name}.${key}`);
  });
}

test('the phone has every adapter function that the screen tests rely on', () => {
  const { controls, ...testAdapters } = createScreenDevice();

  expect(listFunctionPaths(device)).toEqual(
    expect.arrayContaining(listFunctionPaths(testAdapters)),
  );
});

test.each([true, false])('camera.requestPermission resolves to granted = %s', async (granted) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

  expect(await device.camera.requestPermission()).toBe(granted);
});

test.each([
  ['PLN', 'PLN'],
  [null, 'USD'],
])('getCurrency maps the locale’s currency %s to %s', (currencyCode, expected) => {
  getLocales.mockReturnValue([{ currencyCode }]);

  expect(device.getCurrency()).toBe(expected);
});

test('a secret is stored so that a backup cannot move it to another phone', async () => {
  await device.secrets.setSecret('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this device only',
  });
});

test('shareFile passes the type and the title to the share sheet', async () => {
  await device.sharing.shareFile('file:///a.pdf', { mimeType: 'application/pdf', title: 'Miata' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Miata',
  });
});

test('links.subscribe reports the URL of an opened link', () => {
  const listener = jest.fn();
  device.links.subscribe(listener);
  const [, emitLink] = addEventListener.mock.lastCall;

  emitLink({ url: 'pitcart://invite?token=abc' });

  expect(listener).toHaveBeenCalledWith('pitcart://invite?token=abc');
});
