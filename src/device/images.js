import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

export const images = {
  /**
   * Writes a JPEG to the cache directory and resolves to `{ uri, width, height }`.
   * `crop` is `{ originX, originY, width, height }` in source pixels; `size` is `{ width, height }`.
   */
  async cropAndResize(uri, { crop, size }) {
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
      image = await context.crop(crop).resize(size).renderAsync();
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: result.uri, width: result.width, height: result.height };
    } finally {
      // Decoded bitmaps are native memory, which a batch of photos exhausts before garbage collection.
      image?.release();
      context.release();
    }
  },
};
