import { ImageManipulator } from 'expo-image-manipulator';

import { images } from './images.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CROP = { originX: 504, originY: 0, width: 3024, height: 3024 };
const SIZE = { width: 2048, height: 2048 };

function mockManipulator(saveAsync) {
  const image = { saveAsync, release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('cropAndResize saves the cropped and resized image as a JPEG', async () => {
  const { context, image } = mockManipulator(
    jest.fn(async () => ({ uri: 'file:///b.jpg', ...SIZE })),
  );

  const result = await images.cropAndResize('file:///a.heic', { crop: CROP, size: SIZE });

  expect(context.crop).toHaveBeenCalledWith(CROP);
  expect(context.resize).toHaveBeenCalledWith(SIZE);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(result).toEqual({ uri: 'file:///b.jpg', width: 2048, height: 2048 });
});

test('cropAndResize releases native memory when saving fails', async () => {
  const { context, image } = mockManipulator(jest.fn().mockRejectedValue(new Error('Disk full')));

  await expect(images.cropAndResize('file:///a.jpg', { crop: CROP, size: SIZE })).rejects.toThrow(
    'Disk full',
  );

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
