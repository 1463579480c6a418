import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// Bit depth 1, grayscale, then the default compression, filter and interlace methods.
const PIXEL_FORMAT = Buffer.of(1, 0, 0, 0, 0);

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildChunk(type, ...data) {
  const content = Buffer.concat([Buffer.from(type), ...data]);
  const length = encodeUint32(content.length - type.length);
  return Buffer.concat([length, content, encodeUint32(crc32(content))]);
}

/** A valid black PNG. At one bit a pixel, even 400 megapixels are cheap to build. */
export function buildPng(width = 8, height = 8) {
  const rowByteCount = 1 + Math.ceil(width / 8);
  return Buffer.concat([
    SIGNATURE,
    buildChunk('IHDR', encodeUint32(width), encodeUint32(height), PIXEL_FORMAT),
    buildChunk('IDAT', deflateSync(Buffer.alloc(rowByteCount * height))),
    buildChunk('IEND'),
  ]);
}
