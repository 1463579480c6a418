import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { files } from './files.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PHOTO_URL = 'https://api.example.com/photos/1/file';
const HEADERS = { Authorization: 'Bearer token' };

async function readByteList(uri) {
  return [...(await files.readBytes(uri))];
}

async function storeFile(path, bytes = [1]) {
  return files.copyFile(await files.writeCacheFile('source.jpg', Uint8Array.from(bytes)), path);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deletePath('photos');
});

test('copyFile creates the parent directories', async () => {
  await storeFile('photos/garage/a.jpg', [1, 2, 3]);

  expect(await readByteList(await files.getFileUri('photos/garage/a.jpg'))).toEqual([1, 2, 3]);
});

test('copyFile replaces an existing file', async () => {
  await storeFile('photos/a.jpg', [1, 2, 3]);

  const uri = await storeFile('photos/a.jpg', [4]);

  expect(await readByteList(uri)).toEqual([4]);
});

test('downloadFile sends the headers and stores the response at the path', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write(Uint8Array.of(7)));

  await files.downloadFile(PHOTO_URL, 'photos/a.jpg', { headers: HEADERS });

  expect(download).toHaveBeenCalledWith(
    PHOTO_URL,
    expect.any(File),
    expect.objectContaining({ headers: HEADERS }),
  );
  expect(await readByteList(await files.getFileUri('photos/a.jpg'))).toEqual([7]);
});

test('an interrupted download leaves no file at the path', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write(Uint8Array.of(7));
    throw new Error('Connection reset');
  });

  await expect(files.downloadFile(PHOTO_URL, 'photos/a.jpg', { headers: HEADERS })).rejects.toThrow(
    'Connection reset',
  );

  expect(await files.getFileUri('photos/a.jpg')).toBeNull();
});

test('deletePath removes one file and keeps its siblings', async () => {
  await storeFile('photos/a.jpg');
  await storeFile('photos/b.jpg');

  await files.deletePath('photos/a.jpg');

  expect(await files.listFiles('photos')).toEqual(['b.jpg']);
});

test('deletePath removes a directory with its contents', async () => {
  await storeFile('photos/garage/a.jpg');

  await files.deletePath('photos');

  expect(await files.getFileUri('photos/garage/a.jpg')).toBeNull();
});

test('a missing directory has no entries', async () => {
  expect(await files.listFiles('photos')).toEqual([]);
});

test('createUploadPart describes the file as React Native’s FormData expects', async () => {
  expect(await files.createUploadPart('photos/a.jpg')).toEqual({
    uri: `${Paths.document.uri}photos/a.jpg`,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('readAssetBytes reads the local copy of a bundled asset', async () => {
  const localUri = await files.writeCacheFile('font.ttf', Uint8Array.of(0, 1));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });

  expect([...(await files.readAssetBytes(1))]).toEqual([0, 1]);
});
