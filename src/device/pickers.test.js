import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { pickers } from './pickers.js';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

beforeEach(() => {
  jest.clearAllMocks();
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

test('pickDocument returns the chosen file', async () => {
  const file = { uri: 'file:///parts.csv', name: 'parts.csv', size: 120 };
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...file, mimeType: 'text/csv' }],
  });

  expect(await pickers.pickDocument()).toEqual(file);
});

test('pickDocument returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocument()).toBeNull();
});

test('pickPhotos reports a denied permission without opening the library', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickers.pickPhotos({ limit: 5 })).toEqual({ status: 'denied', photos: [] });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('pickPhotos reports a cancelled selection', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickPhotos({ limit: 5 })).toEqual({ status: 'cancelled', photos: [] });
});

test('pickPhotos enforces the limit when the system picker ignores it', async () => {
  const [first, second, third] = ['a', 'b', 'c'].map((name) => ({
    uri: `file:///${name}.jpg`,
    width: 4032,
    height: 3024,
  }));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [first, second, third] });

  expect(await pickers.pickPhotos({ limit: 2 })).toEqual({
    status: 'picked',
    photos: [first, second],
  });
});
