import { renderTrackPhoto } from '../../dev/artwork/renderPhotos.js';

// A big-endian TIFF structure. Each directory entry is: tag, type, count, value or offset.
const EXIF_HEX = [
  '457869660000 4d4d 002a 00000008', // "Exif" and the TIFF header
  '0002 0112 0003 00000001 00060000', // Orientation 6: rotate 90° clockwise
  '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
  '0004 0001 0002 00000002 4e000000 0002 0005 00000003 0000005c', // North, latitude offset
  '0003 0002 00000002 57000000 0004 0005 00000003 00000074 00000000', // West, longitude offset
  '00000024 00000001 00000023 00000001 00000003 00000001', // 36° 35′ 3″
  '00000079 00000001 0000002d 00000001 0000000d 00000001', // 121° 45′ 13″
];

/**
 * Returns a 4032 × 3024 JPEG with EXIF orientation 6 and a GPS position. Upright, its top half is
 * white and its bottom half black.
 */
export async function createRotatedJpeg(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width / 2, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const exif = Buffer.from(EXIF_HEX.join('').replaceAll(' ', ''), 'hex');
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
}

/** Decodes `bytes` to its size and the brightness (0 to 255) of its right-hand corners. */
export function inspectImage(page, bytes) {
  return page.evaluate(
    async (byteValues) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(byteValues)]));
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const readBrightness = (y) => context.getImageData(width - 1, y, 1, 1).data[0];
      return {
        width,
        height,
        topRight: readBrightness(0),
        bottomRight: readBrightness(height - 1),
      };
    },
    [...bytes],
  );
}

/** A 1440 × 1080 PNG for `phone.pickFiles`. `lighting` is noon, sunset or night. */
export function createTrackPhotoFile(lighting) {
  const buffer = renderTrackPhoto(
    { bodyStyle: 'roadster', paintColor: '#3D8BE0', raceNumber: '42' },
    lighting,
  );
  return { name: `${lighting}.png`, mimeType: 'image/png', buffer };
}
